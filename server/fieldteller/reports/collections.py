"""Totals of the collections that are posted and not reversed. Each query reads only a history index."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from fieldteller.agents.models import Agent
from fieldteller.bank.models import Branch
from fieldteller.transactions.models import IS_IN_EFFECT, Transaction, TransactionStatus, TransactionType

_IS_COUNTED = and_(Transaction.type == TransactionType.COLLECTION, IS_IN_EFFECT)


@dataclass(frozen=True)
class Total:
    count: int = 0
    amount_minor: int = 0


def get_totals_by_date(
    db: Session, last_date: date, day_count: int, agent_id: str | None = None
) -> dict[date, Total]:
    """Return a total for each of the `day_count` days that end on `last_date`, oldest first."""
    dates = [last_date - timedelta(days=offset) for offset in reversed(range(day_count))]
    conditions = [_IS_COUNTED, Transaction.business_date.between(dates[0], last_date)]
    if agent_id:
        conditions.append(Transaction.agent_id == agent_id)
    totals = _group_totals(db, Transaction.business_date, *conditions)
    return {business_date: totals.get(business_date, Total()) for business_date in dates}


def get_totals_by_branch_id(db: Session, business_date: date) -> dict[str, Total]:
    return _group_day_totals(db, Transaction.branch_id, Branch.id, business_date)


def get_totals_by_agent_id(db: Session, business_date: date) -> dict[str, Total]:
    return _group_day_totals(db, Transaction.agent_id, Agent.id, business_date)


def create_failure_condition(first_date: date) -> ColumnElement[bool]:
    return and_(Transaction.status == TransactionStatus.FAILED, Transaction.business_date >= first_date)


def count_failures(db: Session, first_date: date) -> int:
    return db.execute(select(func.count()).where(create_failure_condition(first_date))).scalar_one()


def _group_day_totals(
    db: Session,
    group_column: InstrumentedAttribute[str],
    id_column: InstrumentedAttribute[str],
    business_date: date,
) -> dict[str, Total]:
    # Listing every id lets the database seek the index that starts with `group_column`.
    is_any_group = group_column.in_(select(id_column))
    return _group_totals(
        db, group_column, is_any_group, Transaction.business_date == business_date, _IS_COUNTED
    )


def _group_totals(
    db: Session, group_column: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> dict[Any, Total]:
    rows = db.execute(
        select(group_column, func.count(), func.sum(Transaction.amount_minor))
        .where(*conditions)
        .group_by(group_column)
    )
    return {key: Total(count, int(amount_minor)) for key, count, amount_minor in rows}
