"""Translates history filters and the caller's role into SQL conditions."""

from sqlalchemy import ColumnElement, false, or_, select

from fieldteller.agents.models import AgentRole
from fieldteller.agents.schemas import Profile
from fieldteller.customers.models import Account
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.ledger.models import LedgerEntry
from fieldteller.transactions.models import IS_FAILED, IS_IN_EFFECT, Transaction, TransactionStatus
from fieldteller.transactions.schemas import StatusFilter, TransactionFilter

_STATUS_CONDITIONS: dict[StatusFilter, ColumnElement[bool]] = {
    # A pending collection exists only on the device.
    StatusFilter.PENDING_SYNC: false(),
    StatusFilter.POSTED: IS_IN_EFFECT,
    StatusFilter.FAILED: Transaction.status == TransactionStatus.FAILED,
    StatusFilter.REVERSED: Transaction.reversed_at.is_not(None),
}


def create_visibility_condition(agent: Profile) -> ColumnElement[bool]:
    """An agent reads their own transactions, and a supervisor also the branch's."""
    is_own = Transaction.agent_id == agent.id
    return (
        or_(is_own, Transaction.branch_id == agent.branch_id)
        if agent.role == AgentRole.SUPERVISOR
        else is_own
    )


def create_scope_condition(agent: Profile, filters: TransactionFilter) -> ColumnElement[bool]:
    if filters.scope != "branch" and filters.agent_id in (None, agent.id):
        condition = Transaction.agent_id == agent.id
    elif agent.role == AgentRole.SUPERVISOR:
        condition = Transaction.branch_id == agent.branch_id
    else:
        raise ApiError(ErrorCode.FORBIDDEN, f"agent {agent.id} may list only their own transactions")
    # `IS true` cannot use an index, so the database starts from the accounts' few transactions.
    return condition.is_(True) if filters.customer_id or filters.account_id else condition


def create_filter_conditions(filters: TransactionFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.agent_id:
        conditions.append(Transaction.agent_id == filters.agent_id)
    if filters.type:
        conditions.append(Transaction.type == filters.type)
    if filters.status:
        conditions.append(_STATUS_CONDITIONS[filters.status])
    if filters.date_from:
        conditions.append(Transaction.business_date >= filters.date_from)
    if filters.date_to:
        conditions.append(Transaction.business_date <= filters.date_to)
    if filters.min_amount_minor is not None:
        conditions.append(Transaction.amount_minor >= filters.min_amount_minor)
    if filters.max_amount_minor is not None:
        conditions.append(Transaction.amount_minor <= filters.max_amount_minor)
    if filters.customer_id:
        conditions.append(_match_accounts(Account.customer_id == filters.customer_id))
    if filters.account_id:
        conditions.append(_match_accounts(Account.id == filters.account_id))
    return conditions


def _match_accounts(account_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """A posted transaction has an entry on each of its accounts, and a failed one has none."""
    account_ids = select(Account.id).where(account_condition).correlate(None)
    posted_ids = select(LedgerEntry.source_id).where(LedgerEntry.ledger_account_id.in_(account_ids))
    failed_ids = select(Transaction.id).where(IS_FAILED, Transaction.to_account_id.in_(account_ids))
    return Transaction.id.in_(posted_ids.union_all(failed_ids.correlate(None)))
