"""The detail tables of the three kinds of submission that account for cash."""

from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key


class CashReturnOutcome(StrEnum):
    RETURNED = auto()
    NEVER_TAKEN = auto()


class Handover(Base):
    __tablename__ = "handovers"

    id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    amount_minor: Mapped[int]
    # What the supervisor counted, when they rejected the declared amount.
    counted_amount_minor: Mapped[int | None]


class Reversal(Base):
    __tablename__ = "reversals"

    id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    transaction_id: Mapped[Key] = mapped_column(ForeignKey("transactions.id"), index=True)
    request_reason: Mapped[str]


class CashReturn(Base):
    __tablename__ = "cash_returns"

    id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    transaction_id: Mapped[Key] = mapped_column(ForeignKey("transactions.id"), index=True)
    amount_minor: Mapped[int]
    outcome: Mapped[CashReturnOutcome]
    note: Mapped[str | None]
