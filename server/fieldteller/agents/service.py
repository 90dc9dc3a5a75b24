"""Agents, their effective limits and the branches that they may see."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.agents.schemas import AgentSummary, Profile
from fieldteller.bank.models import BANK_ID, Bank, Branch
from fieldteller.ledger.models import LedgerAccountKind
from fieldteller.ledger.service import create_ledger_account

# A statement that selects these columns joins `Bank` on `Bank.id == BANK_ID`.
EFFECTIVE_LIMIT_COLUMNS = [
    func.coalesce(agent_column, bank_column).label(agent_column.key)
    for agent_column, bank_column in (
        (Agent.transaction_limit_minor, Bank.transaction_limit_minor),
        (Agent.daily_collection_limit_minor, Bank.daily_collection_limit_minor),
        (Agent.daily_transfer_limit_minor, Bank.daily_transfer_limit_minor),
    )
]

SELECT_PROFILES = (
    select(
        Agent.id,
        Agent.name,
        Agent.email,
        Agent.role,
        Agent.branch_id,
        Branch.name.label("branch_name"),
        Agent.approval_limit_minor,
        Agent.pin_hash.is_not(None).label("has_pin"),
        Agent.pin_version,
        *EFFECTIVE_LIMIT_COLUMNS,
    )
    .select_from(Agent)
    .join(Branch, Branch.id == Agent.branch_id)
    .join(Bank, Bank.id == BANK_ID)
)


def add_agent(db: Session, agent: Agent) -> Agent:
    """Store `agent` together with the ledger account for the cash that they hold."""
    db.add(agent)
    db.flush()
    create_ledger_account(db, agent.id, LedgerAccountKind.AGENT_CASH)
    return agent


def get_profile(db: Session, agent_id: str) -> Profile:
    return Profile.model_validate(db.execute(SELECT_PROFILES.where(Agent.id == agent_id)).one())


def lock_agent(db: Session, agent_id: str) -> Agent:
    """Serialise the writes that check this agent's limits, cash or credentials."""
    return db.get_one(Agent, agent_id, with_for_update={"key_share": True})


def list_branch_agents(db: Session, branch_id: str) -> list[AgentSummary]:
    agents = db.scalars(select(Agent).where(Agent.branch_id == branch_id).order_by(Agent.name))
    return [AgentSummary.model_validate(agent) for agent in agents]


def list_supervised_branch_ids(db: Session, agent: Profile) -> list[str]:
    """Return the branches whose approvals `agent` sees: their own and those that they cover."""
    if agent.role != AgentRole.SUPERVISOR:
        return []
    return [agent.branch_id, *db.scalars(select(Branch.id).where(Branch.covering_supervisor_id == agent.id))]
