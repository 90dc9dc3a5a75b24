"""Reads the audit log."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldteller.administrators.models import Administrator
from fieldteller.agents.models import Agent
from fieldteller.audit.models import AuditEvent
from fieldteller.bank.models import Branch
from fieldteller.customers.models import Account, Customer
from fieldteller.pagination import PageQuery, fetch_page

_NAME_COLUMNS = (
    (Agent.id, Agent.name),
    (Administrator.id, Administrator.name),
    (Branch.id, Branch.name),
    (Customer.id, Customer.full_name),
    (Account.id, Account.account_number),
)


@dataclass(frozen=True)
class AuditFilter:
    action: str | None = None
    actor_id: str | None = None
    start_at: datetime | None = None
    end_at: datetime | None = None


def fetch_audit_page(
    db: Session, filters: AuditFilter, page_query: PageQuery
) -> tuple[list[AuditEvent], str | None]:
    statement = select(AuditEvent)
    if filters.action:
        statement = statement.where(AuditEvent.action == filters.action)
    if filters.actor_id:
        statement = statement.where(AuditEvent.actor_id == filters.actor_id)
    if filters.start_at:
        statement = statement.where(AuditEvent.created_at >= filters.start_at)
    if filters.end_at:
        statement = statement.where(AuditEvent.created_at < filters.end_at)
    rows, next_cursor = fetch_page(db, statement, (AuditEvent.created_at, AuditEvent.id), page_query)
    return [row.AuditEvent for row in rows], next_cursor


def list_actions(db: Session) -> list[str]:
    """Seek the index once for each action, where DISTINCT would read every event."""
    actions: list[str] = []
    action = ""
    while action := db.scalar(select(func.min(AuditEvent.action)).where(AuditEvent.action > action)) or "":
        actions.append(action)
    return actions


def get_record_names(db: Session, events: Collection[AuditEvent]) -> dict[str, str]:
    """Return, by id, the names of the people, branches and accounts that `events` refer to."""
    record_ids = set()
    for event in events:
        record_ids |= {event.actor_id, event.subject_id, event.branch_id}
        for column_name, values in (event.details or {}).get("changes", {}).items():
            if column_name.endswith("_id"):
                record_ids.update(values)
    return {
        record_id: name
        for id_column, name_column in _NAME_COLUMNS
        for record_id, name in db.execute(
            select(id_column, name_column).where(id_column.in_(record_ids - {None}))
        )
    }
