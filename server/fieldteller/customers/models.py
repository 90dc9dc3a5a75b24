from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.clock import get_utc_now
from fieldteller.columns import Base, Key, PrimaryId


class IdType(StrEnum):
    NATIONAL_ID = auto()
    PASSPORT = auto()


class Product(StrEnum):
    SAVINGS = auto()
    CURRENT = auto()
    BUSINESS = auto()


class AccountStatus(StrEnum):
    ACTIVE = auto()
    FROZEN = auto()


class Customer(Base):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("id_number", "id_type"),
        Index(None, "branch_id", "created_at", "id"),
        Index(None, "branch_id", "phone_key", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryId]
    branch_id: Mapped[Key] = mapped_column(ForeignKey("branches.id"))
    full_name: Mapped[str]
    # Digits only.
    phone: Mapped[str]
    # See `normalisation.create_phone_key`.
    phone_key: Mapped[Key] = mapped_column(index=True)
    id_type: Mapped[IdType]
    # Upper case, without spaces or hyphens.
    id_number: Mapped[Key]
    date_of_birth: Mapped[date]
    address: Mapped[str]
    email: Mapped[str | None]
    photo_url: Mapped[str | None]
    # Null for an imported customer.
    created_by: Mapped[Key | None] = mapped_column(ForeignKey("agents.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class CustomerNameWord(Base):
    """The search index: one row for each folded word of a customer's name."""

    __tablename__ = "customer_name_words"
    __table_args__ = (Index(None, "branch_id", "word", "customer_id"), {"sqlite_with_rowid": False})

    customer_id: Mapped[Key] = mapped_column(ForeignKey("customers.id"), primary_key=True)
    word: Mapped[Key] = mapped_column(primary_key=True)
    branch_id: Mapped[Key]


class Account(Base):
    """A customer's bank account. Its balance is in the ledger account with the same `id`."""

    __tablename__ = "accounts"
    # Holds every column of a summary, so that the customer cache's download reads no account row.
    __table_args__ = (
        Index(
            "ix_accounts_summary", "customer_id", "created_at", "account_number", "id", "product", "status"
        ),
    )

    id: Mapped[Key] = mapped_column(ForeignKey("ledger_accounts.id"), primary_key=True)
    # Upper case, without spaces or hyphens.
    account_number: Mapped[Key] = mapped_column(unique=True)
    customer_id: Mapped[Key] = mapped_column(ForeignKey("customers.id"))
    product: Mapped[Product]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
