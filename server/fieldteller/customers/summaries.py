"""Loads customers with their accounts, in the form that lists and the device's cache use."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.customers.models import Account, Customer
from fieldteller.customers.schemas import AccountSummary, CustomerSummary


def load_customer_summaries(
    db: Session, customer_ids: Sequence[str], viewer_branch_id: str
) -> list[CustomerSummary]:
    """Return the customers in the order of `customer_ids`, skipping unknown ids."""
    accounts_by_customer_id = defaultdict(list)
    for customer_id, account_id, account_number, product, status in db.execute(
        select(Account.customer_id, Account.id, Account.account_number, Account.product, Account.status)
        .where(Account.customer_id.in_(customer_ids))
        .order_by(Account.created_at, Account.account_number)
    ):
        accounts_by_customer_id[customer_id].append(
            AccountSummary(id=account_id, account_number=account_number, product=product, status=status)
        )
    summaries_by_id = {
        customer_id: CustomerSummary(
            id=customer_id,
            full_name=full_name,
            phone=phone if branch_id == viewer_branch_id else None,
            id_number=id_number if branch_id == viewer_branch_id else None,
            accounts=accounts_by_customer_id[customer_id],
        )
        for customer_id, branch_id, full_name, phone, id_number in db.execute(
            select(
                Customer.id, Customer.branch_id, Customer.full_name, Customer.phone, Customer.id_number
            ).where(Customer.id.in_(customer_ids))
        )
    }
    return [summaries_by_id[customer_id] for customer_id in customer_ids if customer_id in summaries_by_id]
