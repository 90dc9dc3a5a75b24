from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key, PrimaryId, SequenceId

# The counterpart of imported opening balances. A migration inserts it.
OPENING_BALANCES_ACCOUNT_ID = "00000000-0000-0000-0000-000000000000"


class LedgerAccountKind(StrEnum):
    CUSTOMER = auto()
    AGENT_CASH = auto()
    BRANCH_CASH = auto()
    OPENING_BALANCES = auto()


class JournalKind(StrEnum):
    COLLECTION = auto()
    TRANSFER = auto()
    REVERSAL = auto()
    HANDOVER = auto()
    OPENING_BALANCE = auto()


class LedgerAccount(Base):
    """`id` is the id of the customer account, agent or branch that owns it.

    Credits are positive, so an agent who holds cash has a negative `balance_minor`.
    """

    __tablename__ = "ledger_accounts"
    __table_args__ = (
        CheckConstraint("kind != 'customer' OR balance_minor >= 0", name="no_overdraft"),
        {"sqlite_with_rowid": False},
    )

    id: Mapped[PrimaryId]
    kind: Mapped[LedgerAccountKind]
    balance_minor: Mapped[int] = mapped_column(default=0)


class LedgerEntry(Base):
    """Append-only. The entries that share `journal_kind` and `source_id` sum to zero."""

    __tablename__ = "ledger_entries"

    id: Mapped[SequenceId]
    journal_kind: Mapped[JournalKind]
    source_id: Mapped[Key]
    ledger_account_id: Mapped[Key] = mapped_column(ForeignKey("ledger_accounts.id"), index=True)
    amount_minor: Mapped[int]
    created_at: Mapped[datetime]
