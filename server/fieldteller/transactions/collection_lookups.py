"""Loads everything that posting a list of collections checks, with one statement for each table."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Row, Select, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from fieldteller.agents.models import Agent
from fieldteller.agents.service import EFFECTIVE_LIMIT_COLUMNS
from fieldteller.auth.models import AgentSession
from fieldteller.bank.models import BANK_ID, Bank
from fieldteller.customers.models import Account, AccountStatus, Customer
from fieldteller.pin.models import DeviceEnrolment
from fieldteller.transactions.models import Transaction
from fieldteller.transactions.notices import Recipient, Recipients
from fieldteller.transactions.schemas import CollectionRequest


class Signer(NamedTuple):
    """An enrolment, with its agent's state and limits."""

    id: str
    agent_id: str
    revoked_at: datetime | None
    branch_id: str
    is_active: bool
    time_zone: str
    transaction_limit_minor: int
    daily_collection_limit_minor: int
    daily_transfer_limit_minor: int


class SigningSession(NamedTuple):
    id: str
    agent_id: str
    created_at: datetime
    ends_at: datetime
    pin_failure_count: int


class CreditedAccount(NamedTuple):
    id: str
    customer_id: str
    status: AccountStatus
    account_number: str
    holder_email: str | None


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
_SELECT_ACCOUNTS = (
    select(Account.id, Account.customer_id, Account.status, Account.account_number, Customer.email)
    .join(Customer, Customer.id == Account.customer_id)
    .where(_match_ids(Account.id))
)
_SELECT_TRANSACTIONS = select(Transaction.__table__).where(_match_ids(Transaction.id))


@dataclass(frozen=True)
class CollectionLookups:
    """Each mapping is keyed by id."""

    signers: dict[str, Signer]
    sessions: dict[str, SigningSession]
    accounts: dict[str, CreditedAccount]
    transactions: dict[str, dict[str, Any]]

    @property
    def recipients(self) -> Recipients:
        return {
            account.id: Recipient(account.account_number, account.holder_email)
            for account in self.accounts.values()
            if account.holder_email
        }


def load_collection_lookups(db: Session, requests: Sequence[CollectionRequest]) -> CollectionLookups:
    """Lock the signing agents first, so that the stored transactions and totals cannot change."""
    signers = _fetch_rows(db, _LOCK_SIGNERS, (request.enrolment_id for request in requests))
    original_ids = [
        request.original_transaction_id for request in requests if request.original_transaction_id
    ]
    stored = _fetch_rows(db, _SELECT_TRANSACTIONS, [*(request.id for request in requests), *original_ids])
    sessions = _fetch_rows(db, _SELECT_SESSIONS, (request.session_id for request in requests))
    accounts = _fetch_rows(db, _SELECT_ACCOUNTS, (request.account_id for request in requests))
    return CollectionLookups(
        signers={row.id: Signer(*row) for row in signers},
        sessions={row.id: SigningSession(*row) for row in sessions},
        accounts={account.id: account for account in map(CreditedAccount._make, accounts)},
        transactions={row.id: row._asdict() for row in stored},
    )


def _fetch_rows(
    db: Session, statement: Select[*tuple[Any, ...]], ids: Iterable[str]
) -> Sequence[Row[*tuple[Any, ...]]]:
    unique_ids = list(set(ids))
    return db.connection().execute(statement, {"ids": unique_ids}).all() if unique_ids else []
