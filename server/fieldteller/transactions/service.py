"""The units of work behind the routes that create transactions."""

from fieldteller.auth.schemas import Caller
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.transactions.collections import post_collections
from fieldteller.transactions.queries import get_visible_transaction
from fieldteller.transactions.schemas import (
    BatchRequest,
    CollectionRequest,
    CollectionResult,
    Transaction,
    TransferRequest,
)
from fieldteller.transactions.transfers import post_transfer


def post_transaction(
    context: AppContext, caller: Caller, request: CollectionRequest | TransferRequest
) -> Transaction:
    """Return the stored transaction. A collection stored as failed is committed, then raised."""
    with context.database.write() as db:
        if isinstance(request, TransferRequest):
            post_transfer(db, caller, request, get_utc_now())
        else:
            [result] = post_collections(
                db, context.settings, [request], get_utc_now(), required_agent_id=caller.id
            )
            if result.error_code:
                raise ApiError(result.error_code, f"collection {request.id} was not stored")
        transaction = get_visible_transaction(db, caller, request.id)
    if transaction.failure_reason:
        raise ApiError(
            transaction.failure_reason,
            f"collection {request.id} is stored as failed",
            transaction=transaction,
        )
    return transaction


def post_batch(context: AppContext, batch: BatchRequest) -> list[CollectionResult]:
    """Return one result for each item, in order."""
    requests = [item for item in batch.items if isinstance(item, CollectionRequest)]
    with context.database.write() as db:
        results = iter(post_collections(db, context.settings, requests, get_utc_now()))
    return [
        next(results)
        if isinstance(item, CollectionRequest)
        else CollectionResult(id=item.id, transaction=None, error_code=ErrorCode.INVALID_REQUEST)
        for item in batch.items
    ]
