"""CSV exports for the bank's core system."""

from collections.abc import Iterator
from datetime import date
from enum import StrEnum, auto

from fieldteller.amounts import format_plain_amount
from fieldteller.audit.service import record_audit_event
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.clock import get_day_end, get_day_start
from fieldteller.database import Database
from fieldteller.exports import files
from fieldteller.exports.batches import Period, Record
from fieldteller.exports.csv_writer import encode_csv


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


def start_export(
    database: Database, kind: ExportKind, first_date: date, last_date: date, actor_id: str
) -> Iterator[bytes]:
    """Audit the export and return its chunks. Both dates are inclusive, in the bank's time zone."""
    with database.write() as db:
        bank = get_bank(db)
        details = {"file": kind, "first_day": str(first_date), "last_day": str(last_date)}
        record_audit_event(db, "export.downloaded", actor_id=actor_id, details=details)
    file = FILES_BY_KIND[kind]
    period = Period(get_day_start(first_date, bank.time_zone), get_day_end(last_date, bank.time_zone))
    records = (_add_decimal_amounts(record, bank) for record in file.stream_records(database, period))
    return encode_csv(file.columns, ([record[column] for column in file.columns] for record in records))


def _add_decimal_amounts(record: Record, bank: Bank) -> Record:
    """Add `currency`, and `amount` in major units for `amount_minor`."""
    decimal_amounts = {
        name.removesuffix("_minor"): format_plain_amount(value, bank.minor_units)
        for name, value in record.items()
        if name.endswith("_minor")
    }
    return {**record, **decimal_amounts, "currency": bank.currency}
