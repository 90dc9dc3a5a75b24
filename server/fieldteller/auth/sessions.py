"""The lifetime of an agent's sessions."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, bindparam, update
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.agents.service import SELECT_PROFILES
from fieldteller.auth.models import AgentSession
from fieldteller.auth.schemas import Caller
from fieldteller.clock import get_utc_now
from fieldteller.errors import ApiError, ErrorCode

SESSION_LIFETIME = timedelta(hours=12)

# A statement that uses this joins `Agent`, and binds `now`.
IS_SESSION_OPEN = and_(AgentSession.ends_at > bindparam("now"), ~AgentSession.is_revoked, Agent.is_active)

_SELECT_CALLERS = (
    SELECT_PROFILES.add_columns(AgentSession.id.label("session_id"))
    .join(AgentSession, AgentSession.agent_id == Agent.id)
    .where(AgentSession.id.in_(bindparam("session_ids", expanding=True)), IS_SESSION_OPEN)
)


def create_session(db: Session, agent_id: str) -> AgentSession:
    now = get_utc_now()
    session = AgentSession(agent_id=agent_id, created_at=now, ends_at=now + SESSION_LIFETIME)
    db.add(session)
    db.flush()
    return session


def find_callers(db: Session, session_ids: Sequence[str]) -> list[Caller | None]:
    """Return the agent of each session, in order, or None for a session that has ended."""
    rows = db.connection().execute(_SELECT_CALLERS, {"session_ids": session_ids, "now": get_utc_now()}).all()
    callers = {row.session_id: Caller.model_validate(row._asdict()) for row in rows}
    return [callers.get(session_id) for session_id in session_ids]


def require_open_session(caller: Caller | None, session_id: str) -> Caller:
    if caller is None:
        raise ApiError(ErrorCode.SESSION_ENDED, f"session {session_id} has ended")
    return caller


def get_caller(db: Session, session_id: str) -> Caller:
    return require_open_session(find_callers(db, [session_id])[0], session_id)


def end_sessions(db: Session, agent_id: str, *conditions: ColumnElement[bool]) -> None:
    """End the agent's open sessions that match `conditions`, or all of them."""
    now = get_utc_now()
    db.execute(
        update(AgentSession)
        .where(
            AgentSession.agent_id == agent_id,
            AgentSession.created_at > now - SESSION_LIFETIME,
            ~AgentSession.is_revoked,
            *conditions,
        )
        .values(is_revoked=True, ends_at=now)
    )
