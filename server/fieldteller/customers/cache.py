"""Chooses the customers that a device keeps for offline search."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.chunks import split_into_chunks
from fieldteller.customers.models import Customer
from fieldteller.customers.summaries import load_customer_summaries
from fieldteller.transactions.models import HISTORY_SORT_COLUMNS, Transaction

MAX_CUSTOMER_COUNT = 2000
MAX_RECENT_COUNT = 50
SCANNED_TRANSACTION_COUNT = 1000
CHUNK_SIZE = 200


def encode_customer_cache(db: Session, agent: Profile) -> str:
    """Return a `CustomerCache` as JSON. Only one chunk's models are in memory at a time."""
    customer_ids, recent_count = _choose_customer_ids(db, agent)
    items = ",".join(
        summary.model_dump_json(by_alias=True)
        for chunk in split_into_chunks(customer_ids, CHUNK_SIZE)
        for summary in load_customer_summaries(db, chunk, agent.branch_id)
    )
    return f'{{"items":[{items}],"recentCount":{recent_count}}}'


def _choose_customer_ids(db: Session, agent: Profile) -> tuple[list[str], int]:
    """Return the agent's recent customers followed by the branch's newest, and the number of recent ones."""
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
    return list(dict.fromkeys([*recent_ids, *newest_ids]))[:MAX_CUSTOMER_COUNT], len(recent_ids)
