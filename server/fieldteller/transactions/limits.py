"""An agent's per-transaction and daily limits."""

from datetime import date

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fieldteller.errors import ApiError, ErrorCode
from fieldteller.transactions.models import IS_IN_EFFECT, Transaction, TransactionType

_SELECT_DAILY_TOTAL = select(func.coalesce(func.sum(Transaction.amount_minor), 0)).where(
    Transaction.agent_id == bindparam("agent_id"),
    Transaction.business_date == bindparam("business_date"),
    Transaction.type == bindparam("type"),
    IS_IN_EFFECT,
)


def get_daily_total(
    db: Session, agent_id: str, business_date: date, transaction_type: TransactionType
) -> int:
    parameters = {"agent_id": agent_id, "business_date": business_date, "type": transaction_type}
    return int(db.connection().execute(_SELECT_DAILY_TOTAL, parameters).scalar_one())


def find_limit_error(
    amount_minor: int, *, transaction_limit_minor: int, daily_limit_minor: int, daily_total_minor: int
) -> ApiError | None:
    if amount_minor > transaction_limit_minor:
        return ApiError(
            ErrorCode.TRANSACTION_LIMIT_EXCEEDED,
            f"amountMinor must be at most {transaction_limit_minor}, got {amount_minor}",
            limit_minor=transaction_limit_minor,
        )
    remaining_minor = max(daily_limit_minor - daily_total_minor, 0)
    if amount_minor > remaining_minor:
        return ApiError(
            ErrorCode.DAILY_LIMIT_EXCEEDED,
            f"amountMinor must be at most the {remaining_minor} left of the daily limit, got {amount_minor}",
            limit_minor=daily_limit_minor,
            remaining_minor=remaining_minor,
        )
    return None
