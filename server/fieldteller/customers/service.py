"""Registering, reading and correcting customers."""

from typing import Any

from sqlalchemy import delete, insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.audit.service import record_audit_event
from fieldteller.bank.models import Branch
from fieldteller.bank.service import get_current_business_date
from fieldteller.customers.fields import validate_date_of_birth
from fieldteller.customers.models import Customer, CustomerNameWord
from fieldteller.customers.normalisation import create_phone_key, split_name_words
from fieldteller.customers.schemas import (
    CustomerDetail,
    CustomerDetails,
    CustomerFields,
    CustomerRequest,
    CustomerSummary,
    IdDocument,
)
from fieldteller.customers.summaries import load_customer_summaries
from fieldteller.errors import ApiError, ErrorCode, IdConflictError
from fieldteller.ledger.service import get_balances
from fieldteller.records import get_record


class DuplicateCustomerError(ApiError):
    def __init__(self, existing: CustomerSummary) -> None:
        message = f"customer {existing.id} has this idType and idNumber"
        super().__init__(ErrorCode.DUPLICATE_CUSTOMER, message, customer=existing)


def get_customer_detail(db: Session, agent: Profile, customer_id: str) -> CustomerDetail:
    customer = get_record(db, Customer, customer_id)
    [summary] = load_customer_summaries(db, [customer_id], agent.branch_id)
    details = None
    if customer.branch_id == agent.branch_id:
        details = CustomerDetails(
            id_type=customer.id_type,
            date_of_birth=customer.date_of_birth,
            address=customer.address,
            email=customer.email,
            photo_url=customer.photo_url,
            created_at=customer.created_at,
            balances_minor=get_balances(db, [account.id for account in summary.accounts]),
        )
    branch_name = db.get_one(Branch, customer.branch_id).name
    return CustomerDetail(**dict(summary), branch_name=branch_name, details=details)


def find_customer_by_document(
    db: Session, document: IdDocument, viewer_branch_id: str
) -> CustomerSummary | None:
    customer_id = db.scalar(
        select(Customer.id).where(
            Customer.id_number == document.id_number, Customer.id_type == document.id_type
        )
    )
    return None if customer_id is None else load_customer_summaries(db, [customer_id], viewer_branch_id)[0]


def register_customer(db: Session, agent: Profile, request: CustomerRequest) -> CustomerSummary:
    """Create the customer, or return the stored one when `request` is a replay."""
    lock_agent(db, agent.id)
    stored = db.get(Customer, request.id)
    if stored is None:
        validate_date_of_birth(request.date_of_birth, get_current_business_date(db))
        _insert_unique_customer(db, agent, request)
        record_audit_event(
            db, "customer.registered", actor_id=agent.id, subject_id=request.id, branch_id=agent.branch_id
        )
    elif stored.created_by != agent.id or any(getattr(stored, name) != value for name, value in request):
        raise IdConflictError(request.id)
    return load_customer_summaries(db, [request.id], agent.branch_id)[0]


def add_customer(db: Session, fields: CustomerFields, **column_values: Any) -> Customer:
    """Store a customer and its search index. `column_values` holds at least `branch_id`."""
    customer = Customer(**create_customer_values(fields), **column_values)
    db.add(customer)
    db.flush()
    _index_name(db, customer)
    return customer


def update_customer(db: Session, customer: Customer, fields: CustomerFields) -> None:
    """Replace the customer's fields and rebuild its search index, also after a change of branch."""
    for name, value in create_customer_values(fields).items():
        setattr(customer, name, value)
    db.execute(delete(CustomerNameWord).where(CustomerNameWord.customer_id == customer.id))
    _index_name(db, customer)


def create_customer_values(fields: CustomerFields) -> dict[str, Any]:
    """Return the `customers` column values that `fields` determines."""
    values = {name: getattr(fields, name) for name in CustomerFields.model_fields}
    return {**values, "phone_key": create_phone_key(fields.phone)}


def create_name_word_values(customer_id: str, branch_id: str, full_name: str) -> list[dict[str, str]]:
    return [
        {"customer_id": customer_id, "branch_id": branch_id, "word": word}
        for word in split_name_words(full_name)
    ]


def _index_name(db: Session, customer: Customer) -> None:
    if name_words := create_name_word_values(customer.id, customer.branch_id, customer.full_name):
        db.execute(insert(CustomerNameWord), name_words)


def _insert_unique_customer(db: Session, agent: Profile, request: CustomerRequest) -> None:
    """The unique constraint decides, so two agents who register one ID at once make one customer."""
    try:
        with db.begin_nested():
            add_customer(db, request, id=request.id, branch_id=agent.branch_id, created_by=agent.id)
    except IntegrityError:
        existing = find_customer_by_document(db, request, agent.branch_id)
        if existing is None:
            raise
        raise DuplicateCustomerError(existing) from None
