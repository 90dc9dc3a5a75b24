"""Each agent's cash on hand, its age, and the cash that they owe to customers."""

from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.bank.models import Branch
from fieldteller.cash.models import CashReturn, Reversal
from fieldteller.cash.schemas import AgentCash, CashPosition, OwedCollection, TransactionCashState
from fieldteller.ledger.models import LedgerAccount
from fieldteller.ledger.service import get_balances
from fieldteller.submissions.models import Submission, SubmissionKind, SubmissionStatus
from fieldteller.transactions.models import (
    HISTORY_SORT_COLUMNS,
    IS_IN_EFFECT,
    IS_OWED,
    Transaction,
    TransactionType,
)
from fieldteller.transactions.queries import SELECT_TRANSACTIONS, convert_to_schema

MAX_OWED_COLLECTION_COUNT = 200
FETCH_ROW_COUNT = 50

_IS_OPEN = Submission.status == SubmissionStatus.SUBMITTED
_OPEN_HANDOVER_ID = (
    select(Submission.id)
    .where(
        Submission.agent_id == Agent.id,
        Submission.kind == SubmissionKind.HANDOVER,
        _IS_OPEN,
    )
    .scalar_subquery()
)
_OWED_TOTAL = (
    select(func.coalesce(func.sum(Transaction.owed_minor), 0))
    .where(Transaction.agent_id == Agent.id, IS_OWED)
    .scalar_subquery()
)
_SELECT_COLLECTIONS = (
    select(Transaction.created_at, Transaction.amount_minor)
    .where(
        Transaction.agent_id == bindparam("agent_id"),
        Transaction.type == TransactionType.COLLECTION,
        IS_IN_EFFECT,
    )
    .order_by(*(column.desc() for column in HISTORY_SORT_COLUMNS))
    .execution_options(yield_per=FETCH_ROW_COUNT)
)
_SELECT_AGENT_CASH = (
    select(
        Agent.id.label("agent_id"),
        Agent.name.label("agent_name"),
        Agent.is_active,
        Agent.branch_id,
        Branch.name.label("branch_name"),
        (-LedgerAccount.balance_minor).label("cash_on_hand_minor"),
        _OWED_TOTAL.label("owed_to_customers_minor"),
        _OPEN_HANDOVER_ID.label("open_handover_id"),
    )
    .join(Branch, Branch.id == Agent.branch_id)
    .join(LedgerAccount, LedgerAccount.id == Agent.id)
    .order_by(LedgerAccount.balance_minor, Agent.name)
)


def get_cash_on_hand(db: Session, agent_id: str) -> int:
    return -get_balances(db, [agent_id])[agent_id]


def find_open_handover_id(db: Session, agent_id: str) -> str | None:
    return db.scalar(select(_OPEN_HANDOVER_ID).select_from(Agent).where(Agent.id == agent_id))


def find_open_request_id(db: Session, transaction_id: str) -> str | None:
    """Return the reversal or cash return of this transaction that awaits its decision."""
    reversals, cash_returns = (
        select(model.id)
        .join(Submission, Submission.id == model.id)
        .where(model.transaction_id == transaction_id, _IS_OPEN)
        for model in (Reversal, CashReturn)
    )
    request_id: str | None = db.scalar(reversals.union_all(cash_returns))
    return request_id


def list_agent_cash(db: Session, *conditions: ColumnElement[bool]) -> list[AgentCash]:
    """Return the agents that match `conditions`, those who hold most first."""
    return [
        AgentCash(**row._asdict(), held_since=_find_held_since(db, row.agent_id, row.cash_on_hand_minor))
        for row in db.execute(_SELECT_AGENT_CASH.where(*conditions)).all()
    ]


def get_cash_position(db: Session, agent_id: str, queued_ids: list[str]) -> CashPosition:
    [agent_cash] = list_agent_cash(db, Agent.id == agent_id)
    owed_rows = db.execute(
        SELECT_TRANSACTIONS.where(Transaction.agent_id == agent_id, IS_OWED)
        .order_by(Transaction.created_at)
        .limit(MAX_OWED_COLLECTION_COUNT)
    ).all()
    owed_collections = [
        OwedCollection(
            **dict(get_cash_state(db, row.id, row.owed_minor, row.recollection_id)),
            transaction=convert_to_schema(row._asdict()),
        )
        for row in owed_rows
    ]
    stored_ids = db.scalars(
        select(Transaction.id).where(Transaction.id.in_(queued_ids), Transaction.agent_id == agent_id)
    )
    return CashPosition(
        **dict(agent_cash), owed_collections=owed_collections, stored_queued_ids=list(stored_ids)
    )


def get_cash_state(
    db: Session, transaction_id: str, owed_minor: int, recollection_id: str | None
) -> TransactionCashState:
    open_request_id = find_open_request_id(db, transaction_id)
    return TransactionCashState(
        owed_minor=owed_minor,
        recollection_id=recollection_id,
        can_collect_again=owed_minor > 0 and recollection_id is None and open_request_id is None,
        open_request_id=open_request_id,
    )


def _find_held_since(db: Session, agent_id: str, cash_on_hand_minor: int) -> datetime | None:
    """A handover takes the oldest cash first, so the newest collections make up what is left."""
    if cash_on_hand_minor <= 0:
        return None
    remaining_minor = cash_on_hand_minor
    with db.connection().execute(_SELECT_COLLECTIONS, {"agent_id": agent_id}) as rows:
        for created_at, amount_minor in rows:
            remaining_minor -= amount_minor
            if remaining_minor <= 0:
                return created_at
    return None
