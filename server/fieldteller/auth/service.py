"""An agent's sign-in, token refresh, sign-out and password change."""

from datetime import timedelta

from fieldteller.agents.models import Agent
from fieldteller.agents.service import get_profile, lock_agent
from fieldteller.audit.service import record_audit_event
from fieldteller.auth import challenges
from fieldteller.auth.hashing import hash_secret
from fieldteller.auth.models import AgentSession, Audience
from fieldteller.auth.schemas import AccessGrant, Caller, PasswordChangeRequest, SessionGrant
from fieldteller.auth.sessions import create_session, end_sessions, get_caller
from fieldteller.auth.tokens import TokenKind, create_token, decode_session_id
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import ApiError, ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def complete_sign_in(context: AppContext, challenge_id: str, code: str) -> SessionGrant:
    with challenges.complete_challenge(context, Audience.APP, challenge_id, code) as (db, agent_id):
        agent = db.get_one(Agent, agent_id)
        agent.locked_at = None
        session = create_session(db, agent_id)
        record_audit_event(db, "agent.signed_in", actor_id=agent_id, branch_id=agent.branch_id)
        profile = get_profile(db, agent_id)
    return SessionGrant(
        **dict(create_access_grant(context, session.id)),
        refresh_token=create_token(context.settings, TokenKind.REFRESH, session.id, session.ends_at),
        session_id=session.id,
        server_time=get_utc_now(),
        agent=profile,
    )


def create_access_grant(context: AppContext, session_id: str) -> AccessGrant:
    expires_at = get_utc_now() + ACCESS_TOKEN_LIFETIME
    return AccessGrant(
        access_token=create_token(context.settings, TokenKind.ACCESS, session_id, expires_at),
        expires_in_seconds=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    )


def authenticate_refresh_token(context: AppContext, refresh_token: str) -> Caller:
    session_id = decode_session_id(context.settings, TokenKind.REFRESH, refresh_token)
    with context.database.read() as db:
        return get_caller(db, session_id)


def sign_out(context: AppContext, caller: Caller) -> None:
    with context.database.write() as db:
        end_sessions(db, caller.id, AgentSession.id == caller.session_id)


def change_password(
    context: AppContext, caller: Caller, request: PasswordChangeRequest, client_address: str
) -> None:
    """Replace the password and end the agent's other sessions."""
    with context.database.read() as db:
        current_hash = db.get_one(Agent, caller.id).password_hash
    if not challenges.check_password(
        context, caller.email, request.current_password, current_hash, client_address
    ):
        raise ApiError(ErrorCode.WRONG_PASSWORD, f"currentPassword does not match agent {caller.id}")
    new_hash = hash_secret(request.new_password)
    with context.database.write() as db:
        agent = lock_agent(db, caller.id)
        # An administrator may have ended the session while the hashes were calculated.
        get_caller(db, caller.session_id)
        agent.password_hash = new_hash
        end_sessions(db, caller.id, AgentSession.id != caller.session_id)
        challenges.delete_user_challenges(db, caller.id)
        record_audit_event(db, "agent.password_changed", actor_id=caller.id, branch_id=caller.branch_id)
