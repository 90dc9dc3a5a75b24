"""An agent acts on their own cash, and a supervisor also on that of the branches they supervise."""

from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import list_supervised_branch_ids, lock_agent
from fieldteller.errors import NotFoundError
from fieldteller.transactions.models import Transaction


def get_accessible_agent(db: Session, caller: Profile, agent_id: str | None) -> Agent:
    """Return the caller when `agent_id` is None."""
    agent = db.get(Agent, agent_id or caller.id)
    if agent is None or not _can_access(db, caller, agent.id, agent.branch_id):
        raise NotFoundError("agent", str(agent_id))
    return agent


def get_accessible_transaction(db: Session, caller: Profile, transaction_id: str) -> Transaction:
    transaction = db.get(Transaction, transaction_id)
    if transaction is None or not _can_access(db, caller, transaction.agent_id, transaction.branch_id):
        raise NotFoundError("transaction", transaction_id)
    return transaction


def lock_accessible_transaction(db: Session, caller: Profile, transaction_id: str) -> Transaction:
    """Every change to a stored transaction holds its agent's lock."""
    transaction = get_accessible_transaction(db, caller, transaction_id)
    lock_agent(db, transaction.agent_id)
    db.refresh(transaction)
    return transaction


def _can_access(db: Session, caller: Profile, agent_id: str, branch_id: str) -> bool:
    return agent_id == caller.id or branch_id in list_supervised_branch_ids(db, caller)
