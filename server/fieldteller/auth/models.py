from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key, PrimaryId, SequenceId


class Audience(StrEnum):
    APP = auto()
    BACK_OFFICE = auto()


class SignInChallenge(Base):
    """A verified password that waits for its e-mailed code."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[PrimaryId]
    audience: Mapped[Audience]
    user_id: Mapped[Key]
    email: Mapped[str]
    guess_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[SequenceId]
    challenge_id: Mapped[Key] = mapped_column(
        ForeignKey("sign_in_challenges.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class AgentSession(Base):
    """Kept after it ends, because a collection that syncs late is dated within its session."""

    __tablename__ = "agent_sessions"
    __table_args__ = (Index(None, "agent_id", "created_at"),)

    id: Mapped[PrimaryId]
    agent_id: Mapped[Key] = mapped_column(ForeignKey("agents.id"))
    created_at: Mapped[datetime]
    # The end of the maximum lifetime, or the earlier time at which the session was ended.
    ends_at: Mapped[datetime]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    # Wrong PINs that the server checked. Only a correct PIN resets this count.
    pin_failure_count: Mapped[int] = mapped_column(default=0)
    # The device's own count, which includes the entries that it checked offline.
    reported_pin_failure_count: Mapped[int] = mapped_column(default=0)
