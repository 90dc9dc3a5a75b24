"""Reads each new audit event once, whichever worker wrote it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldteller.audit.models import AuditEvent
from fieldteller.clock import get_utc_now

MAX_EVENT_COUNT = 20_000
MAX_MISSING_ID_COUNT = 10_000
# An id that is still missing after this time belongs to a transaction that was rolled back.
MISSING_ID_TIMEOUT = timedelta(minutes=1)
# How many ids below the newest one a new feed searches for uncommitted events.
LOOKBACK_ID_COUNT = 1_000


class FeedEvent(NamedTuple):
    id: int
    action: str
    actor_id: str | None
    subject_id: str | None
    branch_id: str | None
    details: dict[str, Any] | None


_SELECT_EVENTS = select(*(AuditEvent.__table__.c[name] for name in FeedEvent._fields))


class AuditFeed:
    """PostgreSQL assigns an id at insert, so a lower id can commit after a higher one. The feed
    keeps the ids that it skipped, and queries them again until they appear or time out.
    """

    def __init__(self, db: Session) -> None:
        """Start after the events that are already committed."""
        newest_id = db.scalar(select(func.max(AuditEvent.id))) or 0
        self._last_id = max(newest_id - LOOKBACK_ID_COUNT, 0)
        self._deadlines_by_missing_id: dict[int, datetime] = {}
        self.read_events(db)

    def read_events(self, db: Session) -> list[FeedEvent]:
        late_events = self._read_late_events(db)
        statement = _SELECT_EVENTS.where(AuditEvent.id > self._last_id).order_by(AuditEvent.id)
        new_events = [FeedEvent(*row) for row in db.connection().execute(statement.limit(MAX_EVENT_COUNT))]
        self._advance_position(late_events, new_events)
        return late_events + new_events

    def _read_late_events(self, db: Session) -> list[FeedEvent]:
        if not self._deadlines_by_missing_id:
            return []
        statement = _SELECT_EVENTS.where(AuditEvent.id.in_(self._deadlines_by_missing_id))
        return [FeedEvent(*row) for row in db.connection().execute(statement)]

    def _advance_position(self, late_events: Sequence[FeedEvent], new_events: Sequence[FeedEvent]) -> None:
        now = get_utc_now()
        deadlines = self._deadlines_by_missing_id
        for event in late_events:
            del deadlines[event.id]
        for event in new_events:
            for missing_id in range(self._last_id + 1, event.id)[-MAX_MISSING_ID_COUNT:]:
                deadlines[missing_id] = now + MISSING_ID_TIMEOUT
            self._last_id = event.id
        unexpired = [(missing_id, deadline) for missing_id, deadline in deadlines.items() if deadline > now]
        self._deadlines_by_missing_id = dict(unexpired[-MAX_MISSING_ID_COUNT:])
