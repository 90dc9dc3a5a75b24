"""An account's ledger entries, each with the balance that it left."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldteller.ledger.models import JournalKind, LedgerEntry
from fieldteller.pagination import PageQuery, fetch_page
from fieldteller.transactions.models import Transaction


@dataclass(frozen=True)
class StatementLine:
    posted_at: datetime
    kind: JournalKind
    transaction_id: str | None
    reference: str | None
    amount_minor: int
    balance_minor: int


def fetch_statement_page(
    db: Session, account_id: str, page_query: PageQuery
) -> tuple[list[StatementLine], str | None]:
    """Return the newest entries first."""
    is_own_entry = LedgerEntry.ledger_account_id == account_id
    statement = (
        select(LedgerEntry, Transaction.id, Transaction.reference)
        .outerjoin(Transaction, Transaction.id == LedgerEntry.source_id)
        .where(is_own_entry)
    )
    rows, next_cursor = fetch_page(db, statement, (LedgerEntry.id,), page_query)
    if not rows:
        return [], None
    is_up_to_page = LedgerEntry.id <= rows[0].LedgerEntry.id
    balance_minor = int(
        db.execute(select(func.sum(LedgerEntry.amount_minor)).where(is_own_entry, is_up_to_page)).scalar_one()
    )
    lines = []
    for entry, transaction_id, reference, *_sort_values in rows:
        lines.append(
            StatementLine(
                entry.created_at,
                entry.journal_kind,
                transaction_id,
                reference,
                entry.amount_minor,
                balance_minor,
            )
        )
        balance_minor -= entry.amount_minor
    return lines, next_cursor
