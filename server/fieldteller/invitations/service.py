"""Single-use e-mailed links that set a password."""

import secrets
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from fieldteller.administrators.models import Administrator
from fieldteller.agents.models import Agent
from fieldteller.audit.service import record_audit_event
from fieldteller.auth.challenges import User
from fieldteller.auth.hashing import hash_secret, hash_token
from fieldteller.auth.models import Audience
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import NotFoundError
from fieldteller.invitations.models import Invitation
from fieldteller.mail.mailer import Mail
from fieldteller.mail.outbox import enqueue_mail
from fieldteller.settings import Settings

INVITATION_LIFETIME = timedelta(days=3)


def send_invitation(db: Session, settings: Settings, invitee: User) -> None:
    """Queue a new link, which replaces any earlier one."""
    token = secrets.token_urlsafe()
    db.merge(
        Invitation(
            user_id=invitee.id,
            audience=Audience.APP if isinstance(invitee, Agent) else Audience.BACK_OFFICE,
            token_hash=hash_token(token),
            expires_at=get_utc_now() + INVITATION_LIFETIME,
        )
    )
    # The token is in the query string, which is never logged.
    link = f"{settings.public_url.rstrip('/')}/admin/invitation?token={token}"
    enqueue_mail(db, _create_mail(get_bank(db), invitee, link))


def revoke_invitation(db: Session, user_id: str) -> None:
    db.execute(delete(Invitation).where(Invitation.user_id == user_id))


def list_invited_user_ids(db: Session, user_ids: Collection[str]) -> set[str]:
    """Return those of `user_ids` who have an unexpired invitation."""
    is_open = Invitation.expires_at > get_utc_now()
    return set(db.scalars(select(Invitation.user_id).where(Invitation.user_id.in_(user_ids), is_open)))


def find_invitee(db: Session, token: str) -> User | None:
    invitation = db.scalar(
        select(Invitation).where(
            Invitation.token_hash == hash_token(token), Invitation.expires_at > get_utc_now()
        )
    )
    if invitation is None:
        return None
    if invitation.audience == Audience.APP:
        return db.get_one(Agent, invitation.user_id)
    return db.get_one(Administrator, invitation.user_id)


def accept_invitation(context: AppContext, token: str, password: str) -> None:
    password_hash = hash_secret(password)
    with context.database.write() as db:
        invitee = find_invitee(db, token)
        if invitee is not None:
            db.refresh(invitee, with_for_update={"key_share": True})
        # A concurrent request may have used or revoked the link before the lock was granted.
        if invitee is None or find_invitee(db, token) is None:
            raise NotFoundError("invitation", "token")
        invitee.password_hash = password_hash
        revoke_invitation(db, invitee.id)
        if isinstance(invitee, Agent):
            record_audit_event(db, "agent.password_set", actor_id=invitee.id, branch_id=invitee.branch_id)
        else:
            record_audit_event(db, "administrator.password_set", actor_id=invitee.id)


def _create_mail(bank: Bank, invitee: User, link: str) -> Mail:
    if isinstance(invitee, Administrator):
        destination = f"the {bank.name} back office"
        next_step = "Then sign in with this e-mail address."
    else:
        destination = f"the {bank.name} agent app"
        next_step = (
            f"Then install the app and sign in with this e-mail address:\n{bank.app_install_url}"
            if bank.app_install_url
            else "Then sign in with this e-mail address. Your supervisor will help you install the app."
        )
    return Mail(
        to=invitee.email,
        subject=f"Choose your password for {destination}",
        text=(
            f"Hello {invitee.name},\n\n"
            f"Choose your password for {destination}:\n{link}\n\n"
            f"The link works once, for the next {INVITATION_LIFETIME.days} days. Don't forward it.\n\n"
            f"{next_step}\n"
        ),
    )
