"""Finding merchants by name and by registration number."""

from typing import Any

from sqlalchemy import Select, and_, case, or_, select
from sqlalchemy.orm import Session

from fieldteller.bank.models import Branch
from fieldteller.customers.models import Customer
from fieldteller.customers.normalisation import normalise_identifier, split_query_words
from fieldteller.merchants.models import Merchant
from fieldteller.merchants.schemas import MerchantSearchQuery, MerchantSummary
from fieldteller.pagination import fetch_page
from fieldteller.schemas import Page
from fieldteller.submissions.models import Submission, SubmissionStatus


def create_search_name(business_name: str) -> str:
    """Return the lower-case ASCII words of `business_name`, separated by single spaces."""
    return " ".join(split_query_words(business_name))


def select_merchants(viewer_branch_id: str) -> Select[*tuple[Any, ...]]:
    """Each row validates as `MerchantSummary`."""
    return (
        select(
            Merchant.id,
            Merchant.business_name,
            Merchant.registration_no,
            Merchant.category,
            Submission.status,
            Submission.agent_id,
            Branch.name.label("branch_name"),
            case((Merchant.branch_id == viewer_branch_id, Customer.full_name)).label("owner_name"),
        )
        .select_from(Merchant)
        .join(Submission, Submission.id == Merchant.id)
        .join(Branch, Branch.id == Merchant.branch_id)
        .join(Customer, Customer.id == Merchant.owner_customer_id)
    )


def search_merchants(db: Session, branch_id: str, query: MerchantSearchQuery) -> Page[MerchantSummary]:
    statement = select_merchants(branch_id).where(
        Merchant.branch_id == branch_id, Submission.status != SubmissionStatus.REJECTED
    )
    if words := split_query_words(query.q):
        is_name_match = and_(*((" " + Merchant.search_name).contains(f" {word}") for word in words))
        statement = statement.where(
            or_(is_name_match, Merchant.registration_no == normalise_identifier(query.q))
        )
    rows, next_cursor = fetch_page(
        db, statement, [Merchant.search_name, Merchant.id], query, is_descending=False
    )
    return Page(items=[MerchantSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


def find_merchant_by_registration_no(
    db: Session, registration_no: str, viewer_branch_id: str
) -> MerchantSummary | None:
    """Search the whole bank, ignoring rejected merchants."""
    statement = select_merchants(viewer_branch_id).where(Merchant.reserved_registration_no == registration_no)
    row = db.execute(statement).first()
    return None if row is None else MerchantSummary.model_validate(row)
