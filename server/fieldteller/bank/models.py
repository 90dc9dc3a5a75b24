from datetime import datetime

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key, PrimaryId

BANK_ID = 1


class Bank(Base):
    """The single row of branding and bank-wide defaults. A migration inserts it."""

    __tablename__ = "bank"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    primary_color: Mapped[str]
    logo_png: Mapped[bytes | None] = mapped_column(LargeBinary, deferred=True)
    logo_hash: Mapped[str | None]
    currency: Mapped[str]
    minor_units: Mapped[int]
    time_zone: Mapped[str]
    transaction_limit_minor: Mapped[int]
    daily_collection_limit_minor: Mapped[int]
    daily_transfer_limit_minor: Mapped[int]
    # A decimal string, because SQLite would store a numeric column as a float.
    annual_rate_pct: Mapped[str]
    app_install_url: Mapped[str | None]
    # Null until an administrator has saved these settings, which completes a step of the checklist.
    region_saved_at: Mapped[datetime | None]
    limits_saved_at: Mapped[datetime | None]


class Branch(Base):
    __tablename__ = "branches"

    id: Mapped[PrimaryId]
    name: Mapped[str] = mapped_column(unique=True)
    covering_supervisor_id: Mapped[Key | None] = mapped_column(
        ForeignKey("agents.id", use_alter=True), index=True
    )
