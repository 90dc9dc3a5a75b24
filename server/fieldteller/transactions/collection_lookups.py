"""Loads everything that posting a list of collections checks, with one statement for each table."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from fieldteller.agents.models import Agent
from fieldteller.agents.service import EFFECTIVE_LIMIT_COLUMNS
from fieldteller.auth.models import AgentSession
from fieldteller.bank.models import BANK_ID, Bank
from fieldteller.customers.models import Account
from fieldteller.pin.models import DeviceEnrolment
from fieldteller.transactions.models import Transaction
from fieldteller.transactions.schemas import CollectionRequest

AnyRow = Row[*tuple[Any, ...]]


def _match_ids(column: InstrumentedAttribute[str]) -> ColumnElement[bool]:
    return column.in_(bindparam("ids", expanding=True))


_LOCK_SIGNERS = (
    select(
        DeviceEnrolment.id,
        DeviceEnrolment.agent_id,
        DeviceEnrolment.revoked_at,
        Agent.branch_id,
        Agent.is_active,
        Bank.time_zone,
        *EFFECTIVE_LIMIT_COLUMNS,
    )
    .select_from(DeviceEnrolment)
    .join(Agent, Agent.id == DeviceEnrolment.agent_id)
    .join(Bank, Bank.id == BANK_ID)
    .where(_match_ids(DeviceEnrolment.id))
    .order_by(Agent.id)
    .with_for_update(of=Agent, key_share=True)
)
_SELECT_SESSIONS = select(
    AgentSession.id,
    AgentSession.agent_id,
    AgentSession.created_at,
    AgentSession.ends_at,
    AgentSession.pin_failure_count,
).where(_match_ids(AgentSession.id))
_SELECT_ACCOUNTS = select(Account.id, Account.customer_id, Account.status).where(_match_ids(Account.id))
_SELECT_TRANSACTIONS = select(Transaction.__table__).where(_match_ids(Transaction.id))


@dataclass(frozen=True)
class CollectionLookups:
    """Each mapping is keyed by id. A signer is an enrolment with its agent's state and limits."""

    signers: dict[str, AnyRow]
    sessions: dict[str, AnyRow]
    accounts: dict[str, AnyRow]
    transactions: dict[str, dict[str, Any]]


def load_collection_lookups(db: Session, requests: Sequence[CollectionRequest]) -> CollectionLookups:
    """Lock the signing agents first, so that the stored transactions and totals cannot change."""
    signers = _fetch_by_id(db, _LOCK_SIGNERS, (request.enrolment_id for request in requests))
    original_ids = [
        request.original_transaction_id for request in requests if request.original_transaction_id
    ]
    stored = _fetch_by_id(db, _SELECT_TRANSACTIONS, [*(request.id for request in requests), *original_ids])
    return CollectionLookups(
        signers=signers,
        sessions=_fetch_by_id(db, _SELECT_SESSIONS, (request.session_id for request in requests)),
        accounts=_fetch_by_id(db, _SELECT_ACCOUNTS, (request.account_id for request in requests)),
        transactions={transaction_id: row._asdict() for transaction_id, row in stored.items()},
    )


def _fetch_by_id(db: Session, statement: Select[*tuple[Any, ...]], ids: Iterable[str]) -> dict[str, AnyRow]:
    unique_ids = list(set(ids))
    if not unique_ids:
        return {}
    return {row.id: row for row in db.connection().execute(statement, {"ids": unique_ids}).all()}
