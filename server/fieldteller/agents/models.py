from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.clock import get_utc_now
from fieldteller.columns import Base, Key, PrimaryId


class AgentRole(StrEnum):
    AGENT = auto()
    SUPERVISOR = auto()


class Agent(Base):
    __tablename__ = "agents"

    id: Mapped[PrimaryId]
    name: Mapped[str]
    email: Mapped[Key] = mapped_column(unique=True)
    role: Mapped[AgentRole]
    branch_id: Mapped[Key] = mapped_column(ForeignKey("branches.id"), index=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]
    pin_hash: Mapped[str | None]
    # Incremented with each new PIN, so that other devices know to enrol again.
    pin_version: Mapped[int] = mapped_column(default=0)
    locked_at: Mapped[datetime | None]
    approval_limit_minor: Mapped[int] = mapped_column(default=0)
    # A null limit means that the bank's default applies.
    transaction_limit_minor: Mapped[int | None]
    daily_collection_limit_minor: Mapped[int | None]
    daily_transfer_limit_minor: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
