"""CSV exports for the bank's core system."""

from collections.abc import Iterator
from datetime import date, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

from fieldteller.amounts import format_plain_amount
from fieldteller.audit.service import record_audit_event
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.clock import get_day_end, get_day_start, get_utc_now
from fieldteller.database import Database
from fieldteller.exports import files
from fieldteller.exports.batches import Period, Record
from fieldteller.exports.csv_writer import encode_csv

# A row is dated before it commits, and it may wait for a connection and for locks in between.
MAX_COMMIT_DELAY = timedelta(minutes=5)


class ExportKind(StrEnum):
    TRANSACTIONS = auto()
    CUSTOMERS = auto()
    ACCOUNTS = auto()
    LOANS = auto()


FILES_BY_KIND = {
    ExportKind.TRANSACTIONS: files.TRANSACTIONS_FILE,
    ExportKind.CUSTOMERS: files.CUSTOMERS_FILE,
    ExportKind.ACCOUNTS: files.ACCOUNTS_FILE,
    ExportKind.LOANS: files.LOANS_FILE,
}


class Export(NamedTuple):
    file_name: str
    chunks: Iterator[bytes]


def start_export(
    database: Database, kind: ExportKind, first_date: date, last_date: date, actor_id: str
) -> Export:
    """The dates are inclusive, in the bank's time zone. A file that can still gain rows is named partial."""
    with database.write() as db:
        bank = get_bank(db)
        details = {"file": kind, "first_day": str(first_date), "last_day": str(last_date)}
        record_audit_event(db, "export.downloaded", actor_id=actor_id, details=details)
    file = FILES_BY_KIND[kind]
    period = Period(get_day_start(first_date, bank.time_zone), get_day_end(last_date, bank.time_zone))
    records = (_add_decimal_amounts(record, bank) for record in file.stream_records(database, period))
    rows = ([record[column] for column in file.columns] for record in records)
    suffix = "_partial" if get_utc_now() < period.end_at + MAX_COMMIT_DELAY else ""
    return Export(f"{kind}_{first_date}_{last_date}{suffix}.csv", encode_csv(file.columns, rows))


def _add_decimal_amounts(record: Record, bank: Bank) -> Record:
    """Add `currency`, and `amount` in major units for `amount_minor`."""
    decimal_amounts = {
        name.removesuffix("_minor"): format_plain_amount(value, bank.minor_units)
        for name, value in record.items()
        if name.endswith("_minor")
    }
    return {**record, **decimal_amounts, "currency": bank.currency}
