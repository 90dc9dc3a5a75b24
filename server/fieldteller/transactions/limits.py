"""An agent's per-transaction and daily limits."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fieldteller.errors import ApiError, ErrorCode
from fieldteller.transactions.models import IS_IN_EFFECT, Transaction, TransactionType

_SELECT_DAILY_TOTALS = (
    select(Transaction.agent_id, func.sum(Transaction.amount_minor))
    .where(
        Transaction.agent_id.in_(bindparam("agent_ids", expanding=True)),
        Transaction.business_date == bindparam("business_date"),
        Transaction.type == bindparam("type"),
        IS_IN_EFFECT,
    )
    .group_by(Transaction.agent_id)
)


def sum_daily_amounts(
    db: Session, agent_ids: Sequence[str], business_date: date, transaction_type: TransactionType
) -> Counter[str]:
    """Return the amount that counts toward each agent's daily limit, by agent id."""
    parameters = {"agent_ids": agent_ids, "business_date": business_date, "type": transaction_type}
    rows = db.connection().execute(_SELECT_DAILY_TOTALS, parameters)
    return Counter({agent_id: int(total_minor) for agent_id, total_minor in rows})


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
