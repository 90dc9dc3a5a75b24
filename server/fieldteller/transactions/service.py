"""The units of work behind the routes that create transactions."""

from collections.abc import Sequence
from functools import partial
from typing import NamedTuple

from fieldteller.auth.schemas import Caller
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.group_execution import Callback, PipelinedGroupExecutor
from fieldteller.transactions.collections import post_collections
from fieldteller.transactions.queries import get_transactions_by_id, get_visible_transaction
from fieldteller.transactions.schemas import (
    MAX_BATCH_SIZE,
    BatchRequest,
    CollectionRequest,
    CollectionResult,
    Transaction,
    TransferRequest,
)
from fieldteller.transactions.transfers import post_transfer

MAX_BATCH_COUNT_PER_COMMIT = 8


class AgentCollection(NamedTuple):
    """A collection, with the signed-in agent who sent it."""

    agent_id: str
    request: CollectionRequest


class CollectionCommitters:
    """One worker's queues of single collections and of batches."""

    def __init__(self, context: AppContext) -> None:
        self._singles = PipelinedGroupExecutor(partial(commit_collections, context), MAX_BATCH_SIZE)
        self._batches = PipelinedGroupExecutor(partial(commit_batches, context), MAX_BATCH_COUNT_PER_COMMIT)

    async def post_collection(self, agent_id: str, request: CollectionRequest) -> Transaction:
        """Return the stored transaction. A collection stored as failed is committed, then raised."""
        result = await self._singles.execute_item(AgentCollection(agent_id, request))
        if isinstance(result, ErrorCode):
            raise ApiError(result, f"collection {request.id} was not stored")
        if result.failure_reason:
            raise ApiError(
                result.failure_reason, f"collection {request.id} is stored as failed", transaction=result
            )
        return result

    async def post_batch(self, batch: BatchRequest) -> list[CollectionResult]:
        """Return one result for each item, in order."""
        return await self._batches.execute_item(batch)


def commit_collections(
    context: AppContext, items: Sequence[AgentCollection], on_commit_start: Callback
) -> list[Transaction | ErrorCode]:
    """Return each item's stored transaction, or the reason why it was not stored."""
    with context.database.write() as db:
        results = post_collections(
            db,
            context.settings,
            [item.request for item in items],
            get_utc_now(),
            required_agent_ids=[item.agent_id for item in items],
        )
        transactions_by_id = get_transactions_by_id(db, [result.id for result in results])
        on_commit_start()
    return [result.error_code or transactions_by_id[result.id] for result in results]


def commit_batches(
    context: AppContext, batches: Sequence[BatchRequest], on_commit_start: Callback
) -> list[list[CollectionResult]]:
    requests = [item for batch in batches for item in batch.items if isinstance(item, CollectionRequest)]
    with context.database.write() as db:
        results = iter(post_collections(db, context.settings, requests, get_utc_now()))
        on_commit_start()
    return [
        [
            next(results)
            if isinstance(item, CollectionRequest)
            else CollectionResult(id=item.id, transaction=None, error_code=ErrorCode.INVALID_REQUEST)
            for item in batch.items
        ]
        for batch in batches
    ]


def commit_transfer(context: AppContext, caller: Caller, request: TransferRequest) -> Transaction:
    with context.database.write() as db:
        post_transfer(db, caller, request, get_utc_now())
        return get_visible_transaction(db, caller, request.id)
