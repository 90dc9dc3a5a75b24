from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.clock import get_utc_now
from fieldteller.columns import Base, Key, PrimaryId


class SubmissionKind(StrEnum):
    LOAN = auto()
    ACCOUNT_OPENING = auto()
    MERCHANT = auto()
    HANDOVER = auto()
    REVERSAL = auto()
    CASH_RETURN = auto()


class SubmissionStatus(StrEnum):
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()


class Submission(Base):
    """A request that a supervisor decides. Each kind has a detail table with the same `id`."""

    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "branch_id", "status", "created_at", "id"),
        Index(None, "branch_id", "decided_at", "id"),
        Index(None, "agent_id", "created_at", "id"),
        Index(None, "agent_id", "status", "created_at", "id"),
        Index(None, "decided_at", "id"),
    )

    id: Mapped[PrimaryId]
    kind: Mapped[SubmissionKind]
    status: Mapped[SubmissionStatus] = mapped_column(default=SubmissionStatus.SUBMITTED)
    agent_id: Mapped[Key] = mapped_column(ForeignKey("agents.id"))
    # The agent, or a supervisor who made the request for them.
    requester_id: Mapped[Key] = mapped_column(ForeignKey("agents.id"))
    branch_id: Mapped[Key] = mapped_column(ForeignKey("branches.id"))
    # The rejected submission that this one replaces.
    correction_of: Mapped[Key | None] = mapped_column(ForeignKey("submissions.id"), unique=True)
    # Hashes of the create and decision requests, which their replays must match.
    request_hash: Mapped[str]
    decision_hash: Mapped[str | None]
    # The supervisor's reason for the decision.
    reason: Mapped[str | None]
    decided_by: Mapped[Key | None] = mapped_column(ForeignKey("agents.id"))
    decided_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class SubmissionUpload(Base):
    """Whoever may see the submission may see the upload."""

    __tablename__ = "submission_uploads"

    upload_id: Mapped[Key] = mapped_column(ForeignKey("uploads.id"), primary_key=True)
    submission_id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
