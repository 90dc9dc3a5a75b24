"""Chooses the customers that a device keeps for offline search."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.customers.models import Customer
from fieldteller.customers.schemas import CustomerCache
from fieldteller.customers.summaries import load_customer_summaries
from fieldteller.transactions.models import HISTORY_SORT_COLUMNS, Transaction

MAX_CUSTOMER_COUNT = 2000
MAX_RECENT_COUNT = 50
SCANNED_TRANSACTION_COUNT = 1000


def get_customer_cache(db: Session, agent: Profile) -> CustomerCache:
    """Return the agent's recent customers, then the branch's newest."""
    served_ids = db.scalars(
        select(Transaction.customer_id)
        .where(Transaction.agent_id == agent.id)
        .order_by(*(column.desc() for column in HISTORY_SORT_COLUMNS))
        .limit(SCANNED_TRANSACTION_COUNT)
    )
    recent_ids = list(dict.fromkeys(served_ids))[:MAX_RECENT_COUNT]
    newest_ids = db.scalars(
        select(Customer.id)
        .where(Customer.branch_id == agent.branch_id)
        .order_by(Customer.created_at.desc())
        .limit(MAX_CUSTOMER_COUNT)
    )
    customer_ids = list(dict.fromkeys([*recent_ids, *newest_ids]))[:MAX_CUSTOMER_COUNT]
    return CustomerCache(
        items=load_customer_summaries(db, customer_ids, agent.branch_id), recent_count=len(recent_ids)
    )
