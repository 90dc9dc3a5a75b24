from datetime import datetime
from typing import Any

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key, SequenceId


class AuditEvent(Base):
    """Append-only. `action` is `entity.verb`, such as `transaction.posted`."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "action", "created_at"), Index(None, "actor_id", "created_at"))

    id: Mapped[SequenceId]
    created_at: Mapped[datetime] = mapped_column(index=True)
    action: Mapped[Key]
    actor_id: Mapped[Key | None]
    subject_id: Mapped[Key | None]
    branch_id: Mapped[Key | None]
    details: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
