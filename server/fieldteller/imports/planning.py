"""Compares rows with each other and with the database, and decides what is new."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import Row, and_, func, select
from sqlalchemy.orm import Session

from fieldteller.chunks import split_into_chunks
from fieldteller.columns import create_id
from fieldteller.customers.models import Account, Customer, IdType
from fieldteller.imports.columns import HEADINGS
from fieldteller.imports.report import ImportReport, ImportRow
from fieldteller.ledger.models import JournalKind, LedgerEntry

CHUNK_SIZE = 2000

DocumentKey = tuple[IdType, str]
StoredRow = Row[*tuple[Any, ...]]


@dataclass
class ImportPlan:
    """Each item is a customer id with the row that describes the new customer or account."""

    new_customers: list[tuple[str, ImportRow]] = field(default_factory=list)
    new_accounts: list[tuple[str, ImportRow]] = field(default_factory=list)


def check_repeated_rows(rows: Sequence[ImportRow], report: ImportReport) -> None:
    """An account appears once. A customer's rows, one for each account, must agree."""
    first_rows_by_account: dict[str, ImportRow] = {}
    first_rows_by_document: dict[DocumentKey, ImportRow] = {}
    for row in rows:
        first_row = first_rows_by_account.setdefault(row.account_number, row)
        if first_row is not row:
            message = f"Row {first_row.row_number} has the same account number."
            report.add_problem(row.row_number, HEADINGS["account_number"], message)
        first_row = first_rows_by_document.setdefault(_get_document_key(row), row)
        if first_row is not row and (column_name := _find_differing_column(first_row, row)):
            message = f"Row {first_row.row_number} has the same ID number but a different value here."
            report.add_problem(row.row_number, HEADINGS[column_name], message)


def plan_import(db: Session, rows: Sequence[ImportRow], report: ImportReport) -> ImportPlan:
    """Stored customers and accounts are never changed, so a second run plans nothing."""
    plan = ImportPlan()
    new_customer_ids: dict[DocumentKey, str] = {}
    for chunk in split_into_chunks(rows, CHUNK_SIZE):
        stored_customers = _load_customers(db, chunk)
        stored_accounts = _load_accounts(db, chunk)
        for row in chunk:
            document_key = _get_document_key(row)
            stored_customer = stored_customers.get(document_key)
            if stored_account := stored_accounts.get(row.account_number):
                _check_stored_account(row, stored_account, stored_customer, report)
            elif stored_customer is None:
                if document_key not in new_customer_ids:
                    new_customer_ids[document_key] = create_id()
                    plan.new_customers.append((new_customer_ids[document_key], row))
                plan.new_accounts.append((new_customer_ids[document_key], row))
            elif stored_customer.date_of_birth == row.customer.date_of_birth:
                plan.new_accounts.append((stored_customer.id, row))
            else:
                message = "A customer with this ID number exists, with a different date of birth."
                report.add_problem(row.row_number, HEADINGS["id_number"], message)
    report.new_customer_count = len(plan.new_customers)
    report.new_account_count = len(plan.new_accounts)
    report.opening_balance_total_minor = sum(row.opening_balance_minor for _, row in plan.new_accounts)
    return plan


def _get_document_key(row: ImportRow) -> DocumentKey:
    return row.customer.id_type, row.customer.id_number


def _find_differing_column(first_row: ImportRow, row: ImportRow) -> str | None:
    if row.branch_id != first_row.branch_id:
        return "branch"
    return next((name for name, value in row.customer if value != getattr(first_row.customer, name)), None)


def _check_stored_account(
    row: ImportRow, account: StoredRow, customer: StoredRow | None, report: ImportReport
) -> None:
    if customer is None or account.customer_id != customer.id:
        message = "This account number already belongs to a customer with another ID number."
        report.add_problem(row.row_number, HEADINGS["account_number"], message)
    elif account.opening_balance_minor != row.opening_balance_minor:
        message = "This account already exists with a different opening balance, which cannot be changed."
        report.add_problem(row.row_number, HEADINGS["opening_balance"], message)
    else:
        report.unchanged_account_count += 1


def _load_customers(db: Session, rows: Sequence[ImportRow]) -> dict[DocumentKey, StoredRow]:
    statement = select(Customer.id, Customer.id_type, Customer.id_number, Customer.date_of_birth).where(
        Customer.id_number.in_([row.customer.id_number for row in rows])
    )
    return {(customer.id_type, customer.id_number): customer for customer in db.execute(statement)}


def _load_accounts(db: Session, rows: Sequence[ImportRow]) -> dict[str, StoredRow]:
    is_opening_entry = and_(
        LedgerEntry.ledger_account_id == Account.id, LedgerEntry.journal_kind == JournalKind.OPENING_BALANCE
    )
    opening_balance_minor = func.coalesce(LedgerEntry.amount_minor, 0).label("opening_balance_minor")
    statement = (
        select(Account.account_number, Account.customer_id, opening_balance_minor)
        .outerjoin(LedgerEntry, is_opening_entry)
        .where(Account.account_number.in_([row.account_number for row in rows]))
    )
    return {account.account_number: account for account in db.execute(statement)}
