"""Reads the bank's agents for the back office."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.audit.models import AuditEvent
from fieldteller.auth.models import AgentSession
from fieldteller.pagination import PageQuery, fetch_page

_SYNC_ACTIONS = ("transaction.posted", "transaction.failed")


@dataclass(frozen=True)
class AgentFilter:
    search_text: str | None = None
    branch_id: str | None = None
    role: AgentRole | None = None


def list_agents(db: Session) -> list[Agent]:
    return list(db.scalars(select(Agent).order_by(Agent.name)))


def fetch_agent_page(
    db: Session, filters: AgentFilter, page_query: PageQuery
) -> tuple[list[Agent], str | None]:
    statement = select(Agent)
    if filters.search_text:
        statement = statement.where(
            or_(
                Agent.name.icontains(filters.search_text, autoescape=True),
                Agent.email.icontains(filters.search_text, autoescape=True),
            )
        )
    if filters.branch_id:
        statement = statement.where(Agent.branch_id == filters.branch_id)
    if filters.role:
        statement = statement.where(Agent.role == filters.role)
    rows, next_cursor = fetch_page(db, statement, (Agent.name, Agent.id), page_query, is_descending=False)
    return [row.Agent for row in rows], next_cursor


def get_last_sign_in_times(db: Session, agent_ids: Collection[str]) -> dict[str, datetime | None]:
    last_signed_in_at = (
        select(func.max(AgentSession.created_at)).where(AgentSession.agent_id == Agent.id).scalar_subquery()
    )
    return dict(db.execute(select(Agent.id, last_signed_in_at).where(Agent.id.in_(agent_ids))).all())


def get_last_sync_time(db: Session, agent_id: str) -> datetime | None:
    """Return when the server last stored a transaction of this agent. The audit log is indexed by that."""
    return db.scalar(
        select(AuditEvent.created_at)
        .where(AuditEvent.actor_id == agent_id, AuditEvent.action.in_(_SYNC_ACTIONS))
        .order_by(AuditEvent.created_at.desc())
        .limit(1)
    )
