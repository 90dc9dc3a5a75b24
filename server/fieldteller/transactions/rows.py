"""Transaction rows as plain column values, which the posting path uses instead of ORM objects."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.orm import Session

from fieldteller.audit.service import AuditEventValues, record_audit_events
from fieldteller.bulk_insert import insert_rows
from fieldteller.ledger.models import JournalKind
from fieldteller.ledger.service import Journal, post_journals
from fieldteller.transactions.models import Transaction, TransactionStatus
from fieldteller.transactions.notices import Recipients, enqueue_notices
from fieldteller.transactions.signatures import SignedFields

TransactionRow = Mapping[str, Any]


def get_posted_at(row: TransactionRow) -> datetime | None:
    return row["recorded_at"] if row["status"] == TransactionStatus.POSTED else None


def get_stored_signed_fields(row: TransactionRow) -> SignedFields:
    return SignedFields(
        row["id"],
        row["enrolment_id"],
        row["session_id"],
        row["to_account_id"],
        row["amount_minor"],
        row["signed_at_ms"],
        row["original_transaction_id"],
    )


def create_journal(row: TransactionRow) -> Journal:
    """A collection debits the agent's cash, and a transfer the source account."""
    return Journal(
        kind=JournalKind(row["type"]),
        source_id=row["id"],
        debit_account_id=row["from_account_id"] or row["agent_id"],
        credit_account_id=row["to_account_id"],
        amount_minor=row["amount_minor"],
    )


def store_transactions(
    db: Session, rows: Sequence[TransactionRow], recipients: Recipients, now: datetime
) -> None:
    """Insert `rows` with their audit events, and the entries and notices of those that are posted."""
    if not rows:
        return
    insert_rows(db, Transaction, rows)
    journals = [create_journal(row) for row in rows if row["status"] == TransactionStatus.POSTED]
    post_journals(db, journals, now)
    enqueue_notices(db, journals, recipients, now)
    record_audit_events(
        db,
        [
            AuditEventValues(
                created_at=now,
                action=f"transaction.{row['status']}",
                actor_id=row["agent_id"],
                subject_id=row["id"],
                branch_id=row["branch_id"],
                details=None,
            )
            for row in rows
        ],
    )
