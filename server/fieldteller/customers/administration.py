"""Finding and correcting customers of any branch, and freezing their accounts."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.audit.service import record_audit_event
from fieldteller.bank.models import Branch
from fieldteller.bank.service import get_current_business_date
from fieldteller.customers.fields import validate_date_of_birth
from fieldteller.customers.models import Account, AccountStatus, Customer
from fieldteller.customers.schemas import CustomerFields
from fieldteller.customers.search import search_customer_ids
from fieldteller.customers.service import update_customer
from fieldteller.errors import InvalidFieldError
from fieldteller.pagination import PageQuery, fetch_page
from fieldteller.records import get_record, has_rows


def fetch_customer_page(db: Session, page_query: PageQuery) -> tuple[list[Customer], str | None]:
    """Return the newest customers first."""
    rows, next_cursor = fetch_page(db, select(Customer), (Customer.created_at, Customer.id), page_query)
    return [row.Customer for row in rows], next_cursor


def search_all_branches(db: Session, search_text: str) -> list[Customer]:
    customer_ids = search_customer_ids(db, search_text, db.scalars(select(Branch.id)).all())
    customers = db.scalars(select(Customer).where(Customer.id.in_(customer_ids)))
    return sorted(customers, key=lambda customer: customer_ids.index(customer.id))


def get_accounts_by_customer_id(
    db: Session, customer_ids: Collection[str]
) -> defaultdict[str, list[Account]]:
    accounts_by_customer_id = defaultdict(list)
    for account in db.scalars(
        select(Account)
        .where(Account.customer_id.in_(customer_ids))
        .order_by(Account.created_at, Account.account_number)
    ):
        accounts_by_customer_id[account.customer_id].append(account)
    return accounts_by_customer_id


def correct_customer(
    db: Session, customer_id: str, fields: CustomerFields, branch_id: str, actor_id: str
) -> None:
    """The audit event names the changed fields without their values, because it can never be erased."""
    customer = get_record(db, Customer, customer_id)
    db.refresh(customer, with_for_update={"key_share": True})
    values = {**dict(fields), "branch_id": branch_id}
    changed_names = [name for name, value in values.items() if getattr(customer, name) != value]
    if not changed_names:
        return
    if "date_of_birth" in changed_names:
        validate_date_of_birth(fields.date_of_birth, get_current_business_date(db))
    has_same_document = has_rows(
        db,
        Customer,
        Customer.id_number == fields.id_number,
        Customer.id_type == fields.id_type,
        Customer.id != customer_id,
    )
    if has_same_document:
        raise InvalidFieldError(
            "idNumber", "id_number_taken", "another customer has this idType and idNumber"
        )
    customer.branch_id = branch_id
    update_customer(db, customer, fields)
    record_audit_event(
        db,
        "customer.updated",
        actor_id=actor_id,
        subject_id=customer_id,
        branch_id=branch_id,
        details={"fields": changed_names},
    )


def set_account_status(db: Session, account_id: str, status: AccountStatus, actor_id: str) -> Account:
    account = get_record(db, Account, account_id)
    if account.status != status:
        account.status = status
        record_audit_event(
            db,
            "account.frozen" if status == AccountStatus.FROZEN else "account.unfrozen",
            actor_id=actor_id,
            subject_id=account_id,
            branch_id=get_record(db, Customer, account.customer_id).branch_id,
        )
    return account
