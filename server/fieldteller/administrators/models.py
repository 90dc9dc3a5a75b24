from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.clock import get_utc_now
from fieldteller.columns import Base, Key, PrimaryId


class Administrator(Base):
    """A back-office user. No API route accepts one, so an administrator cannot move money."""

    __tablename__ = "administrators"

    id: Mapped[PrimaryId]
    name: Mapped[str]
    email: Mapped[Key] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    last_signed_in_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class AdministratorSession(Base):
    __tablename__ = "administrator_sessions"

    token_hash: Mapped[Key] = mapped_column(primary_key=True)
    administrator_id: Mapped[Key] = mapped_column(ForeignKey("administrators.id"), index=True)
    created_at: Mapped[datetime]
    last_active_at: Mapped[datetime]
