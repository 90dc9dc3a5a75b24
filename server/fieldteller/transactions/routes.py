from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from fastapi.concurrency import run_in_threadpool

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.clock import get_utc_now
from fieldteller.context import Context
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Id, Page
from fieldteller.transactions import queries, service, transfers
from fieldteller.transactions.schemas import (
    BatchRequest,
    BatchResponse,
    DailyTotals,
    RefusedTransactionBody,
    Transaction,
    TransactionListQuery,
    TransactionRequest,
    TransactionSummary,
    TransactionSummaryQuery,
    TransferCheck,
    TransferFields,
    TransferRequest,
)

router = APIRouter(tags=["transactions"])


async def get_committers(request: Request) -> service.CollectionCommitters:
    committers: service.CollectionCommitters = request.app.state.collection_committers
    return committers


Committers = Annotated[service.CollectionCommitters, Depends(get_committers)]


@router.post("/transactions", status_code=201, responses={422: {"model": RefusedTransactionBody}})
async def post_transaction(
    context: Context, committers: Committers, caller: CurrentAgent, request: TransactionRequest
) -> Transaction:
    """Post a collection or transfer. `id` is the idempotency key: a replay returns the stored result."""
    if isinstance(request, TransferRequest):
        return await run_in_threadpool(service.commit_transfer, context, caller, request)
    return await committers.post_collection(caller.id, request)


@router.post("/transactions/batch")
async def post_batch(committers: Committers, batch: BatchRequest) -> BatchResponse:
    """Post queued collections. Each item's signature authorises it, so the route needs no token."""
    return BatchResponse(items=await committers.post_batch(batch))


@router.post("/transfers/check")
def check_transfer(context: Context, caller: CurrentAgent, fields: TransferFields) -> TransferCheck:
    """Apply a transfer's rules without posting it."""
    with context.database.read() as db:
        accounts = transfers.check_transfer(db, caller, fields, get_utc_now())
    return TransferCheck(holder_name=accounts.destination_holder_name)


@router.get("/transactions", dependencies=[READ_SLOT])
def list_transactions(
    context: Context, caller: CurrentAgent, query: Annotated[TransactionListQuery, Query()]
) -> Page[Transaction]:
    with context.database.read() as db:
        return queries.list_transactions(db, caller, query)


@router.get("/transactions/summary", dependencies=[READ_SLOT])
def summarise_transactions(
    context: Context, caller: CurrentAgent, query: Annotated[TransactionSummaryQuery, Query()]
) -> TransactionSummary:
    with context.database.read() as db:
        return queries.summarise_transactions(db, caller, query)


@router.get("/transactions/totals", dependencies=[READ_SLOT])
def get_daily_totals(context: Context, caller: CurrentAgent) -> DailyTotals:
    with context.database.read() as db:
        return queries.get_daily_totals(db, caller.id)


@router.get("/transactions/{transaction_id}", dependencies=[READ_SLOT])
def get_transaction(context: Context, caller: CurrentAgent, transaction_id: Id) -> Transaction:
    with context.database.read() as db:
        return queries.get_visible_transaction(db, caller, transaction_id)
