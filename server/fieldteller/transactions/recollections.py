"""Collecting again the cash of a failed or reversed collection, which happens at most once."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import update
from sqlalchemy.orm import Session

from fieldteller.transactions.models import Transaction
from fieldteller.transactions.rows import TransactionRow
from fieldteller.transactions.schemas import CollectionRequest


def can_collect_again(original: TransactionRow | None, agent_id: str) -> bool:
    return (
        original is not None
        and original["agent_id"] == agent_id
        and original["owed_minor"] > 0
        and original["recollection_id"] is None
    )


def link_recollection(original: dict[str, Any], request: CollectionRequest) -> None:
    """A smaller amount leaves the rest owed. If `request` fails, its own row owes its amount."""
    original["recollection_id"] = request.id
    original["owed_minor"] = max(original["owed_minor"] - request.amount_minor, 0)


def store_recollection_links(db: Session, originals: Sequence[TransactionRow]) -> None:
    for original in originals:
        db.connection().execute(
            update(Transaction)
            .where(Transaction.id == original["id"])
            .values(recollection_id=original["recollection_id"], owed_minor=original["owed_minor"])
        )
