"""Imports a bank's existing customers and accounts, all or nothing."""

import gc
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from operator import itemgetter

from sqlalchemy import insert
from sqlalchemy.orm import Session

from fieldteller.audit.service import record_audit_event
from fieldteller.bank.branches import list_branches
from fieldteller.bank.models import BANK_ID, Bank
from fieldteller.bank.service import get_bank, get_current_business_date
from fieldteller.chunks import split_into_chunks
from fieldteller.clock import get_utc_now
from fieldteller.columns import create_id
from fieldteller.customers.models import Account, Customer, CustomerNameWord
from fieldteller.customers.service import create_customer_values, create_name_word_values
from fieldteller.database import Database
from fieldteller.imports.planning import CHUNK_SIZE, check_repeated_rows, plan_import
from fieldteller.imports.report import FileError, ImportReport, ImportRow
from fieldteller.imports.rows import ReferenceData, create_cell_parsers, parse_record
from fieldteller.imports.tables import read_table
from fieldteller.ledger.models import (
    OPENING_BALANCES_ACCOUNT_ID,
    JournalKind,
    LedgerAccount,
    LedgerAccountKind,
)
from fieldteller.ledger.service import Journal, post_journals

SAMPLE_ROW_COUNT = 10
# Keeps the opening-balances account far inside a 64-bit integer.
MAX_OPENING_BALANCE_TOTAL_MINOR = 10**16

# Receives a stage's name, the number of items done, and the stage's total.
ProgressCallback = Callable[[str, int, int], None]


def ignore_progress(_stage: str, _done_count: int, _total_count: int) -> None:
    pass


@contextmanager
def _pause_garbage_collector() -> Iterator[None]:
    """Each collection would traverse every parsed row, free none of them and pause other requests."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@_pause_garbage_collector()
def preview_import(
    database: Database, content: bytes, report_progress: ProgressCallback = ignore_progress
) -> ImportReport:
    """Report what `import_customers` would do with a CSV or XLSX file."""
    report = ImportReport()
    rows = _parse_file(_load_reference_data(database), content, report, report_progress)
    with database.read() as db:
        plan_import(db, rows, report)
    return report


@_pause_garbage_collector()
def import_customers(
    database: Database,
    content: bytes,
    actor_id: str | None,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    """Store the file's new customers and accounts, unless the report holds a problem."""
    report = ImportReport()
    reference_data = _load_reference_data(database)
    rows = _parse_file(reference_data, content, report, report_progress)
    with database.write_in_bulk() as db:
        _check_currency_is_unchanged(db, reference_data.bank, report)
        plan = plan_import(db, rows, report)
        if report.problem_count or not plan.new_accounts:
            return report
        now = get_utc_now()
        done_count = 0
        for insert_chunk, items in (
            (_insert_customers, plan.new_customers),
            (_insert_accounts, plan.new_accounts),
        ):
            # In id order, the indexes on customer ids are written page by page instead of at random.
            for chunk in split_into_chunks(sorted(items, key=itemgetter(0)), CHUNK_SIZE):
                insert_chunk(db, chunk, now)
                done_count += len(chunk)
                report_progress("Saving", done_count, report.new_customer_count + report.new_account_count)
        counts = {"customerCount": report.new_customer_count, "accountCount": report.new_account_count}
        record_audit_event(db, "customer.imported", actor_id=actor_id, details=counts)
    return report


def _load_reference_data(database: Database) -> ReferenceData:
    with database.read() as db:
        return ReferenceData(get_bank(db), list_branches(db), get_current_business_date(db))


def _check_currency_is_unchanged(db: Session, bank_at_start: Bank, report: ImportReport) -> None:
    """The shared lock makes a later change wait, and then find the opening balances."""
    bank = db.get_one(Bank, BANK_ID, with_for_update={"read": True})
    if (bank.currency, bank.minor_units) != (bank_at_start.currency, bank_at_start.minor_units):
        report.add_problem(None, None, "The currency changed while the file was checked. Import it again.")


def _parse_file(
    reference_data: ReferenceData, content: bytes, report: ImportReport, report_progress: ProgressCallback
) -> list[ImportRow]:
    try:
        table = read_table(content)
        if not table.records:
            raise FileError("The file has no rows below its header.")
        parsers = create_cell_parsers(table.records, reference_data)
    except FileError as error:
        report.add_problem(None, None, str(error))
        return []
    rows = []
    for chunk in split_into_chunks(table.records, CHUNK_SIZE):
        rows += [row for record in chunk if (row := parse_record(record, parsers, report))]
        report.row_count += len(chunk)
        report_progress("Checking", report.row_count, len(table.records))
    check_repeated_rows(rows, report)
    if sum(row.opening_balance_minor for row in rows) > MAX_OPENING_BALANCE_TOTAL_MINOR:
        report.add_problem(None, None, "The opening balances add up to more than the ledger can hold.")
    report.sample_rows = rows[:SAMPLE_ROW_COUNT]
    report.ignored_headings = table.ignored_headings
    return rows


def _insert_customers(db: Session, items: Sequence[tuple[str, ImportRow]], now: datetime) -> None:
    customers = [
        {
            **create_customer_values(row.customer),
            "id": customer_id,
            "branch_id": row.branch_id,
            "created_at": now,
        }
        for customer_id, row in items
    ]
    name_words = [
        values
        for customer_id, row in items
        for values in create_name_word_values(customer_id, row.branch_id, row.customer.full_name)
    ]
    db.connection().execute(insert(Customer), customers)
    if name_words:
        db.connection().execute(insert(CustomerNameWord), name_words)


def _insert_accounts(db: Session, items: Sequence[tuple[str, ImportRow]], now: datetime) -> None:
    accounts = []
    journals = []
    for customer_id, row in items:
        account_id = create_id()
        accounts.append(
            {
                "id": account_id,
                "account_number": row.account_number,
                "customer_id": customer_id,
                "product": row.product,
                "status": row.status,
                "created_at": now,
            }
        )
        if row.opening_balance_minor:
            journals.append(
                Journal(
                    JournalKind.OPENING_BALANCE,
                    source_id=account_id,
                    debit_account_id=OPENING_BALANCES_ACCOUNT_ID,
                    credit_account_id=account_id,
                    amount_minor=row.opening_balance_minor,
                )
            )
    ledger_accounts = [{"id": account["id"], "kind": LedgerAccountKind.CUSTOMER} for account in accounts]
    db.connection().execute(insert(LedgerAccount), ledger_accounts)
    db.connection().execute(insert(Account), accounts)
    post_journals(db, journals, now)
