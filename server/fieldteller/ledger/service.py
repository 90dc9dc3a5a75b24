"""The double-entry ledger. Every balance changes through `post_journals`."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from fieldteller.bulk_insert import get_placeholder, insert_rows
from fieldteller.ledger.models import JournalKind, LedgerAccount, LedgerAccountKind, LedgerEntry

_SELECT_BALANCES = (
    select(LedgerAccount.id, LedgerAccount.balance_minor)
    .where(LedgerAccount.id.in_(bindparam("account_ids", expanding=True)))
    .order_by(LedgerAccount.id)
)
_LOCK_BALANCES = _SELECT_BALANCES.with_for_update(key_share=True)


class Journal(NamedTuple):
    """One movement of money. `source_id` is the transaction, handover or account that caused it."""

    kind: JournalKind
    source_id: str
    debit_account_id: str
    credit_account_id: str
    amount_minor: int


def create_ledger_account(db: Session, owner_id: str, kind: LedgerAccountKind) -> None:
    db.execute(insert(LedgerAccount).values(id=owner_id, kind=kind))


def get_balances(db: Session, account_ids: Collection[str]) -> dict[str, int]:
    return dict(db.connection().execute(_SELECT_BALANCES, {"account_ids": list(account_ids)}).all())


def lock_balances(db: Session, account_ids: Collection[str]) -> dict[str, int]:
    """Return the balances, locked until commit. Pass every account that the transaction will change."""
    return dict(db.connection().execute(_LOCK_BALANCES, {"account_ids": list(account_ids)}).all())


def post_journals(db: Session, journals: Sequence[Journal], posted_at: datetime) -> None:
    if not journals:
        return
    entries = []
    balance_changes: defaultdict[str, int] = defaultdict(int)
    for journal in journals:
        for account_id, amount_minor in (
            (journal.debit_account_id, -journal.amount_minor),
            (journal.credit_account_id, journal.amount_minor),
        ):
            balance_changes[account_id] += amount_minor
            entries.append(
                {
                    "journal_kind": journal.kind,
                    "source_id": journal.source_id,
                    "ledger_account_id": account_id,
                    "amount_minor": amount_minor,
                    "created_at": posted_at,
                }
            )
    _add_to_balances(db, balance_changes)
    insert_rows(db, LedgerEntry, entries)


def _add_to_balances(db: Session, changes_minor: Mapping[str, int]) -> None:
    """Updating in id order gives concurrent writers one lock order."""
    connection = db.connection()
    placeholder = get_placeholder(connection.dialect)
    connection.exec_driver_sql(
        f"UPDATE ledger_accounts SET balance_minor = balance_minor + {placeholder} WHERE id = {placeholder}",
        [(changes_minor[account_id], account_id) for account_id in sorted(changes_minor)],
    )
