"""Back-office changes to an agent. `actor_id` is the id of the administrator who makes one."""

from typing import Any

from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.agents.service import add_agent, lock_agent
from fieldteller.audit.changes import apply_changes
from fieldteller.audit.service import record_audit_event
from fieldteller.auth.challenges import delete_user_challenges
from fieldteller.auth.sessions import end_sessions
from fieldteller.bank.branches import remove_ineligible_assignments
from fieldteller.customers.fields import Email, FullName
from fieldteller.errors import InvalidFieldError, NotFoundError
from fieldteller.invitations.service import list_invited_user_ids, revoke_invitation, send_invitation
from fieldteller.pin.enrolments import revoke_enrolments
from fieldteller.records import has_rows
from fieldteller.schemas import AmountMinor, ApiModel, Id
from fieldteller.settings import Settings

# A signed-in phone caches data for one role and branch, so a change to these ends its session.
_SESSION_COLUMN_NAMES = {"email", "role", "branch_id"}


class AgentFields(ApiModel):
    """A null transaction or daily limit means that the bank's default applies."""

    name: FullName
    email: Email
    role: AgentRole
    branch_id: Id
    approval_limit_minor: AmountMinor | None = None
    transaction_limit_minor: AmountMinor | None = None
    daily_collection_limit_minor: AmountMinor | None = None
    daily_transfer_limit_minor: AmountMinor | None = None


def invite_agent(db: Session, settings: Settings, fields: AgentFields, actor_id: str) -> Agent:
    _check_email_is_unused(db, fields.email)
    values = _create_column_values(fields)
    agent = add_agent(db, Agent(**values))
    send_invitation(db, settings, agent)
    changes = {name: [None, value] for name, value in values.items() if value and name != "name"}
    _record_event(db, "agent.invited", agent, actor_id, {"changes": changes})
    return agent


def update_agent(db: Session, settings: Settings, agent_id: str, fields: AgentFields, actor_id: str) -> None:
    agent = _lock_existing_agent(db, agent_id)
    if fields.email != agent.email:
        _check_email_is_unused(db, fields.email)
    changes = apply_changes(agent, _create_column_values(fields))
    if not changes:
        return
    if changes.keys() & _SESSION_COLUMN_NAMES:
        _end_sessions_and_challenges(db, agent)
    if "email" in changes and list_invited_user_ids(db, [agent_id]):
        send_invitation(db, settings, agent)
    remove_ineligible_assignments(db, agent, actor_id)
    _record_event(db, "agent.updated", agent, actor_id, {"changes": changes})


def deactivate_agent(db: Session, agent_id: str, actor_id: str) -> None:
    agent = _lock_existing_agent(db, agent_id)
    agent.is_active = False
    _end_sessions_and_challenges(db, agent)
    revoke_invitation(db, agent_id)
    remove_ineligible_assignments(db, agent, actor_id)
    _record_event(db, "agent.deactivated", agent, actor_id)


def reactivate_agent(db: Session, agent_id: str, actor_id: str) -> None:
    agent = _lock_existing_agent(db, agent_id)
    agent.is_active = True
    _record_event(db, "agent.reactivated", agent, actor_id)


def reset_password(db: Session, settings: Settings, agent_id: str, actor_id: str) -> None:
    """Void the password, if there is one, and send a new invitation."""
    agent = _lock_existing_agent(db, agent_id)
    if not agent.is_active:
        raise InvalidFieldError("id", "deactivated", f"agent {agent_id} is deactivated")
    action = "agent.password_reset" if agent.password_hash else "agent.invited"
    agent.password_hash = None
    _end_sessions_and_challenges(db, agent)
    send_invitation(db, settings, agent)
    _record_event(db, action, agent, actor_id)


def reset_pin(db: Session, agent_id: str, actor_id: str) -> None:
    agent = _lock_existing_agent(db, agent_id)
    _clear_pin(db, agent)
    _end_sessions_and_challenges(db, agent)
    _record_event(db, "agent.pin_reset", agent, actor_id)


def report_phone_lost(db: Session, agent_id: str, actor_id: str) -> None:
    """Remove every credential. No invitation is sent, since the mailbox may be on that phone."""
    agent = _lock_existing_agent(db, agent_id)
    agent.password_hash = None
    _clear_pin(db, agent)
    _end_sessions_and_challenges(db, agent)
    revoke_invitation(db, agent_id)
    _record_event(db, "agent.phone_lost", agent, actor_id)


def _lock_existing_agent(db: Session, agent_id: str) -> Agent:
    if not has_rows(db, Agent, Agent.id == agent_id):
        raise NotFoundError("agent", agent_id)
    return lock_agent(db, agent_id)


def _check_email_is_unused(db: Session, email: str) -> None:
    if has_rows(db, Agent, Agent.email == email):
        raise InvalidFieldError("email", "email_taken", "an agent with this email exists")


def _create_column_values(fields: AgentFields) -> dict[str, Any]:
    approval_limit_minor = fields.approval_limit_minor if fields.role == AgentRole.SUPERVISOR else None
    return {**dict(fields), "approval_limit_minor": approval_limit_minor or 0}


def _end_sessions_and_challenges(db: Session, agent: Agent) -> None:
    end_sessions(db, agent.id)
    delete_user_challenges(db, agent.id)


def _clear_pin(db: Session, agent: Agent) -> None:
    agent.pin_hash = None
    agent.locked_at = None
    revoke_enrolments(db, agent.id)


def _record_event(
    db: Session, action: str, agent: Agent, actor_id: str, details: dict[str, Any] | None = None
) -> None:
    record_audit_event(
        db, action, actor_id=actor_id, subject_id=agent.id, branch_id=agent.branch_id, details=details
    )
