"""Adding and editing branches, and their covering supervisors."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.agents.service import lock_agent
from fieldteller.audit.changes import apply_changes
from fieldteller.audit.service import record_audit_event
from fieldteller.bank.models import Branch
from fieldteller.bank.service import create_branch
from fieldteller.customers.normalisation import fold_label
from fieldteller.errors import InvalidFieldError
from fieldteller.records import get_record


def list_branches(db: Session) -> list[Branch]:
    return list(db.scalars(select(Branch).order_by(Branch.name)))


def can_cover_branch(agent: Agent, branch_id: str) -> bool:
    return agent.is_active and agent.role == AgentRole.SUPERVISOR and agent.branch_id != branch_id


def add_branch(db: Session, name: str, actor_id: str) -> Branch:
    _check_name_is_unused(db, name, None)
    branch = create_branch(db, name)
    record_audit_event(db, "branch.created", actor_id=actor_id, subject_id=branch.id, branch_id=branch.id)
    return branch


def update_branch(
    db: Session, branch_id: str, name: str, covering_supervisor_id: str | None, actor_id: str
) -> None:
    branch = get_record(db, Branch, branch_id)
    _check_name_is_unused(db, name, branch_id)
    if covering_supervisor_id and not can_cover_branch(lock_agent(db, covering_supervisor_id), branch_id):
        raise InvalidFieldError(
            "coveringSupervisorId",
            "cannot_cover",
            f"agent {covering_supervisor_id} is not an active supervisor of another branch",
        )
    _change_branch(db, branch, {"name": name, "covering_supervisor_id": covering_supervisor_id}, actor_id)


def remove_ineligible_assignments(db: Session, agent: Agent, actor_id: str) -> None:
    """Unassign `agent` from the branches that their new role, branch or active state cannot cover."""
    for branch in db.scalars(select(Branch).where(Branch.covering_supervisor_id == agent.id)).all():
        if not can_cover_branch(agent, branch.id):
            _change_branch(db, branch, {"covering_supervisor_id": None}, actor_id)


def _change_branch(db: Session, branch: Branch, values: dict[str, str | None], actor_id: str) -> None:
    if changes := apply_changes(branch, values):
        record_audit_event(
            db,
            "branch.updated",
            actor_id=actor_id,
            subject_id=branch.id,
            branch_id=branch.id,
            details={"changes": changes},
        )


def _check_name_is_unused(db: Session, name: str, own_branch_id: str | None) -> None:
    """Compare folded names, because an import file names each customer's branch in free text."""
    for branch in list_branches(db):
        if branch.id != own_branch_id and fold_label(branch.name) == fold_label(name):
            raise InvalidFieldError("name", "branch_name_taken", f"branch {branch.id} has this name")
