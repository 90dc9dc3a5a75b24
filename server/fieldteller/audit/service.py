"""Writes audit events in the caller's database transaction."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypedDict

from sqlalchemy.orm import Session

from fieldteller.audit.models import AuditEvent
from fieldteller.bulk_insert import insert_rows
from fieldteller.clock import get_utc_now


class AuditEventValues(TypedDict):
    created_at: datetime
    action: str
    actor_id: str | None
    subject_id: str | None
    branch_id: str | None
    details: dict[str, Any] | None


def record_audit_events(db: Session, events: Sequence[AuditEventValues]) -> None:
    insert_rows(db, AuditEvent, events)


def record_audit_event(
    db: Session,
    action: str,
    *,
    actor_id: str | None,
    subject_id: str | None = None,
    branch_id: str | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    """`actor_id` is an agent or administrator id, or None for the command line."""
    event = AuditEventValues(
        created_at=get_utc_now(),
        action=action,
        actor_id=actor_id,
        subject_id=subject_id,
        branch_id=branch_id,
        details=details,
    )
    record_audit_events(db, [event])
