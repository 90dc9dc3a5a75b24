from typing import Annotated

from fastapi import APIRouter, Query

from fieldteller.agents.models import Agent
from fieldteller.agents.service import list_supervised_branch_ids
from fieldteller.approvals.queries import list_agent_submissions
from fieldteller.approvals.schemas import SubmissionListQuery, SubmissionSummary
from fieldteller.auth.dependencies import CurrentAgent, CurrentSupervisor
from fieldteller.cash import handovers, positions, returns, reversals
from fieldteller.cash.access import get_accessible_agent, get_accessible_transaction
from fieldteller.cash.schemas import (
    AgentCash,
    CashPosition,
    CashPositionQuery,
    CashReturnDetail,
    CashReturnRequest,
    HandoverDetail,
    HandoverListQuery,
    HandoverRequest,
    ReversalDetail,
    ReversalRequest,
    TransactionCashState,
)
from fieldteller.context import Context
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Id, Page
from fieldteller.snapshots import read_snapshot
from fieldteller.submissions.models import SubmissionKind
from fieldteller.submissions.queries import get_submission_fields

router = APIRouter(tags=["cash"])


@router.get("/cash", dependencies=[READ_SLOT])
def get_cash_position(
    context: Context, caller: CurrentAgent, query: Annotated[CashPositionQuery, Query()]
) -> CashPosition:
    """The caller's cash, or with `agentId` that of an agent whom the caller supervises."""
    with read_snapshot(context.database) as db:
        agent = get_accessible_agent(db, caller, query.agent_id)
        return positions.get_cash_position(db, agent.id, query.queued_id)


@router.get("/cash/agents", dependencies=[READ_SLOT])
def list_agent_cash(context: Context, caller: CurrentSupervisor) -> Page[AgentCash]:
    """Every agent of the caller's branch and of the branches that they cover."""
    with context.database.read() as db:
        items = positions.list_agent_cash(db, Agent.branch_id.in_(list_supervised_branch_ids(db, caller)))
    return Page(items=items, next_cursor=None)


@router.get("/transactions/{transaction_id}/cash", dependencies=[READ_SLOT])
def get_cash_state(context: Context, caller: CurrentAgent, transaction_id: Id) -> TransactionCashState:
    with context.database.read() as db:
        transaction = get_accessible_transaction(db, caller, transaction_id)
        return positions.get_cash_state(
            db, transaction.id, transaction.owed_minor, transaction.recollection_id
        )


@router.get("/handovers", dependencies=[READ_SLOT])
def list_handovers(
    context: Context, caller: CurrentAgent, query: Annotated[HandoverListQuery, Query()]
) -> Page[SubmissionSummary]:
    list_query = SubmissionListQuery(kind=SubmissionKind.HANDOVER, cursor=query.cursor, limit=query.limit)
    with context.database.read() as db:
        return list_agent_submissions(db, get_accessible_agent(db, caller, query.agent_id).id, list_query)


@router.post("/handovers", status_code=201)
def request_handover(context: Context, caller: CurrentAgent, request: HandoverRequest) -> HandoverDetail:
    with context.database.write() as db:
        handovers.request_handover(db, caller, request)
        return handovers.load_detail(db, get_submission_fields(db, request.id))


@router.post("/reversals", status_code=201)
def request_reversal(context: Context, caller: CurrentAgent, request: ReversalRequest) -> ReversalDetail:
    with context.database.write() as db:
        reversals.request_reversal(db, caller, request)
        return reversals.load_detail(db, get_submission_fields(db, request.id))


@router.post("/cash-returns", status_code=201)
def request_cash_return(
    context: Context, caller: CurrentAgent, request: CashReturnRequest
) -> CashReturnDetail:
    with context.database.write() as db:
        returns.request_cash_return(db, caller, request)
        return returns.load_detail(db, get_submission_fields(db, request.id))
