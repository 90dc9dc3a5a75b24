"""Reads transactions for History, receipts and Home's totals."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from fieldteller.agents.models import Agent
from fieldteller.agents.schemas import Profile
from fieldteller.bank.service import get_current_business_date
from fieldteller.customers.models import Account, Customer
from fieldteller.errors import NotFoundError
from fieldteller.pagination import PageQuery, fetch_page
from fieldteller.schemas import Page
from fieldteller.transactions import schemas
from fieldteller.transactions.filters import (
    create_filter_conditions,
    create_scope_condition,
    create_visibility_condition,
)
from fieldteller.transactions.models import HISTORY_SORT_COLUMNS, IS_IN_EFFECT, Transaction, TransactionType
from fieldteller.transactions.receipt_codes import encode_collection_code, encode_transfer_code
from fieldteller.transactions.rows import TransactionRow, get_posted_at, get_stored_signed_fields

_from_account = aliased(Account)
_to_account = aliased(Account)
_to_customer = aliased(Customer)

SELECT_TRANSACTIONS = (
    select(
        Transaction.__table__,
        Customer.full_name.label("customer_name"),
        _from_account.account_number.label("from_account"),
        _to_account.account_number.label("to_account"),
        _to_customer.full_name.label("to_customer_name"),
        Agent.name.label("agent_name"),
    )
    .select_from(Transaction)
    .join(Customer, Customer.id == Transaction.customer_id)
    .join(Agent, Agent.id == Transaction.agent_id)
    .join(_to_account, _to_account.id == Transaction.to_account_id)
    .join(_to_customer, _to_customer.id == _to_account.customer_id)
    .outerjoin(_from_account, _from_account.id == Transaction.from_account_id)
)
_SELECT_BY_IDS = SELECT_TRANSACTIONS.where(Transaction.id.in_(bindparam("ids", expanding=True)))


def create_receipt_code(row: TransactionRow) -> str:
    if row["type"] == TransactionType.COLLECTION:
        return encode_collection_code(get_stored_signed_fields(row), row["receipt_secret"])
    return encode_transfer_code(row["id"], row["receipt_secret"])


def convert_to_schema(row: TransactionRow) -> schemas.Transaction:
    """`row` comes from `SELECT_TRANSACTIONS`."""
    derived_values = {
        "account_id": row["to_account_id"],
        "posted_at": get_posted_at(row),
        "receipt_code": create_receipt_code(row),
    }
    return schemas.Transaction.model_validate({**row, **derived_values})


def find_transaction(
    db: Session, transaction_id: str, *conditions: ColumnElement[bool]
) -> schemas.Transaction | None:
    row = db.execute(SELECT_TRANSACTIONS.where(Transaction.id == transaction_id, *conditions)).first()
    return None if row is None else convert_to_schema(row._asdict())


def get_transaction(
    db: Session, transaction_id: str, *conditions: ColumnElement[bool]
) -> schemas.Transaction:
    transaction = find_transaction(db, transaction_id, *conditions)
    if transaction is None:
        raise NotFoundError("transaction", transaction_id)
    return transaction


def get_transactions_by_id(db: Session, transaction_ids: Sequence[str]) -> dict[str, schemas.Transaction]:
    rows = db.connection().execute(_SELECT_BY_IDS, {"ids": transaction_ids}).all()
    return {row.id: convert_to_schema(row._asdict()) for row in rows}


def get_visible_transaction(db: Session, agent: Profile, transaction_id: str) -> schemas.Transaction:
    return get_transaction(db, transaction_id, create_visibility_condition(agent))


def fetch_transaction_page(
    db: Session, page_query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[schemas.Transaction]:
    rows, next_cursor = fetch_page(
        db, SELECT_TRANSACTIONS.where(*conditions), HISTORY_SORT_COLUMNS, page_query
    )
    return Page(items=[convert_to_schema(row._asdict()) for row in rows], next_cursor=next_cursor)


def list_transactions(
    db: Session, agent: Profile, query: schemas.TransactionListQuery
) -> Page[schemas.Transaction]:
    return fetch_transaction_page(
        db, query, create_scope_condition(agent, query), *create_filter_conditions(query)
    )


def summarise_transactions(
    db: Session, agent: Profile, query: schemas.TransactionSummaryQuery
) -> schemas.TransactionSummary:
    statement = select(func.count(), func.coalesce(func.sum(Transaction.amount_minor), 0)).where(
        create_scope_condition(agent, query), *create_filter_conditions(query)
    )
    if query.exclude_id:
        statement = statement.where(Transaction.id.not_in(query.exclude_id))
    count, amount_minor = db.execute(statement).one()
    return schemas.TransactionSummary(count=count, amount_minor=int(amount_minor))


def get_daily_totals(db: Session, agent_id: str) -> schemas.DailyTotals:
    """One statement reads the ids and the amounts, so that they describe the same instant."""
    business_date = get_current_business_date(db)
    rows = db.execute(
        select(
            Transaction.id, Transaction.type, Transaction.amount_minor, IS_IN_EFFECT.label("is_in_effect")
        ).where(Transaction.agent_id == agent_id, Transaction.business_date == business_date)
    ).all()
    collections = [row for row in rows if row.type == TransactionType.COLLECTION]
    transfers = [row for row in rows if row.type == TransactionType.TRANSFER]
    collected_amounts = [row.amount_minor for row in collections if row.is_in_effect]
    return schemas.DailyTotals(
        business_date=business_date,
        collection_amount_minor=sum(collected_amounts),
        collection_count=len(collected_amounts),
        transfer_amount_minor=sum(row.amount_minor for row in transfers if row.is_in_effect),
        transaction_ids=[row.id for row in collections],
    )
