"""An administrator's sign-in and cookie sessions."""

import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.orm import Session

from fieldteller.administrators.models import Administrator, AdministratorSession
from fieldteller.audit.service import record_audit_event
from fieldteller.auth import challenges
from fieldteller.auth.hashing import hash_token
from fieldteller.auth.models import Audience
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import ApiError, ErrorCode

IDLE_TIMEOUT = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(hours=12)
# Activity is stored at most this often, so that reading a page rarely needs the write lock.
ACTIVITY_RESOLUTION = timedelta(seconds=30)


def complete_sign_in(context: AppContext, challenge_id: str, code: str) -> str:
    """Return the token of a new session."""
    with challenges.complete_challenge(context, Audience.BACK_OFFICE, challenge_id, code) as (db, user_id):
        db.get_one(Administrator, user_id).last_signed_in_at = get_utc_now()
        db.execute(delete(AdministratorSession).where(~_create_open_condition()))
        record_audit_event(db, "administrator.signed_in", actor_id=user_id)
        return create_session(db, user_id)


def create_session(db: Session, administrator_id: str) -> str:
    token = secrets.token_urlsafe()
    now = get_utc_now()
    db.add(
        AdministratorSession(
            token_hash=hash_token(token),
            administrator_id=administrator_id,
            created_at=now,
            last_active_at=now,
        )
    )
    return token


def authenticate_session(context: AppContext, token: str) -> Administrator:
    """Return the session's administrator, and restart the idle timeout."""
    has_token = AdministratorSession.token_hash == hash_token(token)
    with context.database.read() as db:
        row = db.execute(
            select(Administrator, AdministratorSession.last_active_at)
            .join(AdministratorSession)
            .where(has_token, _create_open_condition(), Administrator.is_active)
        ).first()
    if row is None:
        raise ApiError(ErrorCode.SESSION_ENDED, "token names no open administrator session")
    administrator, last_active_at = row
    if get_utc_now() - last_active_at > ACTIVITY_RESOLUTION:
        with context.database.write() as db:
            db.execute(update(AdministratorSession).where(has_token).values(last_active_at=get_utc_now()))
    return administrator


def end_session(db: Session, token: str) -> None:
    db.execute(delete(AdministratorSession).where(AdministratorSession.token_hash == hash_token(token)))


def end_all_sessions(db: Session, administrator_id: str) -> None:
    """End the administrator's sessions, and any sign-in that waits for its code."""
    db.execute(delete(AdministratorSession).where(AdministratorSession.administrator_id == administrator_id))
    challenges.delete_user_challenges(db, administrator_id)


def _create_open_condition() -> ColumnElement[bool]:
    now = get_utc_now()
    return and_(
        AdministratorSession.last_active_at > now - IDLE_TIMEOUT,
        AdministratorSession.created_at > now - SESSION_LIFETIME,
    )
