"""Creating administrators, and granting or removing their access."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.administrators.models import Administrator
from fieldteller.administrators.schemas import AdministratorFields
from fieldteller.administrators.sessions import create_session, end_all_sessions
from fieldteller.audit.service import record_audit_event
from fieldteller.auth.challenges import check_password
from fieldteller.auth.hashing import hash_secret
from fieldteller.context import AppContext
from fieldteller.errors import InvalidFieldError, NotFoundError
from fieldteller.invitations.service import revoke_invitation, send_invitation
from fieldteller.records import has_rows
from fieldteller.settings import Settings


def list_administrators(db: Session) -> list[Administrator]:
    return list(
        db.scalars(select(Administrator).order_by(Administrator.is_active.desc(), Administrator.name))
    )


def create_administrator(
    db: Session, fields: AdministratorFields, password_hash: str | None, *, actor_id: str | None = None
) -> Administrator:
    """`actor_id` is None for the command line."""
    if has_rows(db, Administrator, Administrator.email == fields.email):
        raise InvalidFieldError("email", "email_taken", "an administrator with this email exists")
    administrator = Administrator(name=fields.name, email=fields.email, password_hash=password_hash)
    db.add(administrator)
    db.flush()
    record_audit_event(db, "administrator.created", actor_id=actor_id, subject_id=administrator.id)
    return administrator


def invite_administrator(
    db: Session, settings: Settings, fields: AdministratorFields, actor_id: str
) -> Administrator:
    administrator = create_administrator(db, fields, None, actor_id=actor_id)
    send_invitation(db, settings, administrator)
    return administrator


def reset_password(db: Session, settings: Settings, administrator_id: str, actor_id: str) -> None:
    """Void the password, if there is one, and send a new invitation."""
    administrator = _lock_for_access_removal(db, administrator_id)
    if not administrator.is_active:
        raise InvalidFieldError("id", "deactivated", f"administrator {administrator_id} is deactivated")
    action = "administrator.password_reset" if administrator.password_hash else "administrator.invited"
    administrator.password_hash = None
    end_all_sessions(db, administrator_id)
    send_invitation(db, settings, administrator)
    record_audit_event(db, action, actor_id=actor_id, subject_id=administrator_id)


def deactivate_administrator(db: Session, administrator_id: str, actor_id: str) -> None:
    _lock_for_access_removal(db, administrator_id).is_active = False
    end_all_sessions(db, administrator_id)
    revoke_invitation(db, administrator_id)
    record_audit_event(db, "administrator.deactivated", actor_id=actor_id, subject_id=administrator_id)


def reactivate_administrator(db: Session, administrator_id: str, actor_id: str) -> None:
    _lock_administrator(db, administrator_id).is_active = True
    record_audit_event(db, "administrator.reactivated", actor_id=actor_id, subject_id=administrator_id)


def change_password(
    context: AppContext,
    administrator: Administrator,
    current_password: str,
    new_password: str,
    client_address: str,
) -> str:
    """Replace the password, end every session and return the token of a new one."""
    mismatch_error = InvalidFieldError(
        "currentPassword", "wrong_password", f"currentPassword does not match {administrator.id}"
    )
    if not check_password(
        context, administrator.email, current_password, administrator.password_hash, client_address
    ):
        raise mismatch_error
    new_hash = hash_secret(new_password)
    with context.database.write() as db:
        locked_administrator = _lock_administrator(db, administrator.id)
        # Another administrator may have reset the password while the hashes were calculated.
        if locked_administrator.password_hash != administrator.password_hash:
            raise mismatch_error
        locked_administrator.password_hash = new_hash
        end_all_sessions(db, administrator.id)
        record_audit_event(db, "administrator.password_changed", actor_id=administrator.id)
        return create_session(db, administrator.id)


def _lock_administrator(db: Session, administrator_id: str) -> Administrator:
    administrator = db.get(Administrator, administrator_id, with_for_update=True)
    if administrator is None:
        raise NotFoundError("administrator", administrator_id)
    return administrator


def _lock_for_access_removal(db: Session, administrator_id: str) -> Administrator:
    """Lock every row, so that two administrators cannot remove each other concurrently."""
    administrators = db.scalars(select(Administrator).order_by(Administrator.id).with_for_update()).all()
    ids_with_access = [other.id for other in administrators if other.is_active and other.password_hash]
    if ids_with_access == [administrator_id]:
        raise InvalidFieldError(
            "id", "last_administrator", f"administrator {administrator_id} is the last who can sign in"
        )
    return _lock_administrator(db, administrator_id)
