from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Double, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key, PrimaryId
from fieldteller.errors import ErrorCode

# The sort columns, then the filter columns, so that totals and filter sums read only the index.
_HISTORY_INDEX_COLUMNS = (
    "business_date",
    "created_at",
    "id",
    "type",
    "status",
    "reversed_at",
    "amount_minor",
)
# Literals, because SQLite uses a partial index only when the query repeats its condition.
IS_OWED = text("owed_minor > 0")
IS_FAILED = text("status = 'failed'")
_IS_REVERSED = text("reversed_at IS NOT NULL")


class TransactionType(StrEnum):
    COLLECTION = auto()
    TRANSFER = auto()


class TransactionStatus(StrEnum):
    POSTED = auto()
    FAILED = auto()


class Transaction(Base):
    __tablename__ = "transactions"
    __table_args__ = (
        Index("ix_transactions_agent_history", "agent_id", *_HISTORY_INDEX_COLUMNS),
        Index("ix_transactions_branch_history", "branch_id", *_HISTORY_INDEX_COLUMNS, "agent_id"),
        Index("ix_transactions_bank_history", *_HISTORY_INDEX_COLUMNS),
        # An account's other transactions are found through its ledger entries.
        Index("ix_transactions_failed", "to_account_id", sqlite_where=IS_FAILED, postgresql_where=IS_FAILED),
        Index(
            "ix_transactions_branch_reversed",
            *("branch_id", "business_date", "created_at", "id"),
            sqlite_where=_IS_REVERSED,
            postgresql_where=_IS_REVERSED,
        ),
        Index(None, "reversed_at", "id", sqlite_where=_IS_REVERSED, postgresql_where=_IS_REVERSED),
        Index(
            "ix_transactions_owed", "agent_id", "created_at", sqlite_where=IS_OWED, postgresql_where=IS_OWED
        ),
    )

    id: Mapped[PrimaryId]
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    failure_reason: Mapped[ErrorCode | None]
    agent_id: Mapped[Key] = mapped_column(ForeignKey("agents.id"))
    branch_id: Mapped[Key] = mapped_column(ForeignKey("branches.id"))
    # The customer who paid the cash, or who holds the source account of a transfer.
    customer_id: Mapped[Key] = mapped_column(ForeignKey("customers.id"))
    from_account_id: Mapped[Key | None] = mapped_column(ForeignKey("accounts.id"))
    to_account_id: Mapped[Key] = mapped_column(ForeignKey("accounts.id"))
    amount_minor: Mapped[int]
    reference: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    # When the agent approved it, clamped to the session's lifetime.
    created_at: Mapped[datetime]
    business_date: Mapped[date]
    # When the server stored it, which is later than `created_at` after an offline period.
    recorded_at: Mapped[datetime] = mapped_column(index=True)
    reversed_at: Mapped[datetime | None]
    # The cash of a failed or reversed collection that the agent may still hold for the customer.
    owed_minor: Mapped[int] = mapped_column(server_default="0")
    # The later collection that took that cash again.
    recollection_id: Mapped[Key | None]
    # True from when a customer submits their receipt until the device supplies the unsigned fields.
    is_awaiting_device: Mapped[bool] = mapped_column(server_default="0")

    # The remaining signed fields of a collection, as the device sent them.
    enrolment_id: Mapped[Key | None] = mapped_column(ForeignKey("device_enrolments.id"))
    session_id: Mapped[Key | None]
    signed_at_ms: Mapped[int | None]
    original_transaction_id: Mapped[Key | None]
    # Hexadecimal: a collection's signature, or random bytes for a transfer.
    receipt_secret: Mapped[str]


HISTORY_SORT_COLUMNS = (Transaction.business_date, Transaction.created_at, Transaction.id)
# The transactions that count toward totals and daily limits.
IS_IN_EFFECT = and_(Transaction.status == TransactionStatus.POSTED, Transaction.reversed_at.is_(None))
