from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.clock import get_utc_now
from fieldteller.columns import Base, Key, PrimaryId


class DeviceEnrolment(Base):
    """One device's right to sign collections for one agent. The signing key is derived, not stored."""

    __tablename__ = "device_enrolments"

    id: Mapped[PrimaryId]
    agent_id: Mapped[Key] = mapped_column(ForeignKey("agents.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    revoked_at: Mapped[datetime | None]


class PinProof(Base):
    __tablename__ = "pin_proofs"

    token_hash: Mapped[Key] = mapped_column(primary_key=True)
    session_id: Mapped[Key] = mapped_column(ForeignKey("agent_sessions.id"))
    expires_at: Mapped[datetime]
