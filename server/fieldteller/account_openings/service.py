"""Account openings: submitting, correcting and approving them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session

from fieldteller.account_openings.models import AccountOpening
from fieldteller.account_openings.schemas import AccountOpeningDetail, AccountOpeningRequest, PersonalDetails
from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.audit.service import record_audit_event
from fieldteller.bank.service import get_current_business_date
from fieldteller.customers.accounts import create_account, generate_account_number
from fieldteller.customers.fields import validate_date_of_birth
from fieldteller.customers.models import Account, Customer
from fieldteller.customers.schemas import CustomerFields, CustomerSummary
from fieldteller.customers.service import DuplicateCustomerError, find_customer_by_document, update_customer
from fieldteller.customers.summaries import load_customer_summaries
from fieldteller.errors import ApiError, ErrorCode, InvalidFieldError
from fieldteller.records import has_rows
from fieldteller.submissions.models import Submission, SubmissionKind, SubmissionStatus
from fieldteller.submissions.schemas import SubmissionFields
from fieldteller.submissions.service import add_submission, attach_uploads, is_replay
from fieldteller.uploads.service import set_customer_photo


def submit_account_opening(db: Session, agent: Profile, request: AccountOpeningRequest) -> None:
    """Store the opening, unless `request` is a replay of a stored one."""
    lock_agent(db, agent.id)
    if is_replay(db, SubmissionKind.ACCOUNT_OPENING, agent.id, request):
        return
    customer = _lock_customer(db, request.customer_id)
    submission = add_submission(db, SubmissionKind.ACCOUNT_OPENING, agent, request)
    attach_uploads(db, submission, "idFrontUrl", [request.id_front_url])
    attach_uploads(db, submission, "idBackUrl", [request.id_back_url])
    if request.photo_url:
        attach_uploads(db, submission, "photoUrl", [request.photo_url])
    if request.customer:
        _correct_customer(db, submission, customer, request.customer)
    db.add(AccountOpening(**request.model_dump(exclude={"correction_of", "customer"})))


def amend_registration(
    db: Session, agent: Profile, customer_id: str, fields: CustomerFields
) -> CustomerSummary:
    """Replace the details of a customer whom `agent` registered and whose first opening is not stored yet."""
    lock_agent(db, agent.id)
    customer = _lock_customer(db, customer_id)
    has_opening = has_rows(db, AccountOpening, AccountOpening.customer_id == customer.id)
    if customer.created_by != agent.id or has_opening or not _is_correctable(db, customer, agent.branch_id):
        raise ApiError(
            ErrorCode.CUSTOMER_NOT_CORRECTABLE,
            f"customer {customer.id} must be the caller's registration, without an opening or an account",
        )
    _replace_details(db, customer, fields, agent.id)
    return load_customer_summaries(db, [customer.id], agent.branch_id)[0]


def open_account(db: Session, submission: Submission) -> None:
    opening = db.get_one(AccountOpening, submission.id)
    customer = _lock_customer(db, opening.customer_id)
    account = create_account(db, customer.id, opening.product, generate_account_number(db))
    opening.account_number = account.account_number
    # One branch never replaces the photo of another branch's customer.
    if opening.photo_url and customer.branch_id == submission.branch_id:
        set_customer_photo(db, customer, opening.photo_url)


def select_summaries(submission_ids: Sequence[str]) -> Select[*tuple[Any, ...]]:
    return (
        select(AccountOpening.id, Customer.full_name.label("title"), AccountOpening.account_number)
        .join(Customer, Customer.id == AccountOpening.customer_id)
        .where(AccountOpening.id.in_(submission_ids))
    )


def load_detail(db: Session, fields: SubmissionFields) -> AccountOpeningDetail:
    opening = db.get_one(AccountOpening, fields.id)
    customer = db.get_one(Customer, opening.customer_id)
    is_branch_customer = customer.branch_id == fields.branch_id
    is_rejected = fields.status == SubmissionStatus.REJECTED
    return AccountOpeningDetail(
        **dict(fields),
        customer_id=customer.id,
        product=opening.product,
        id_front_url=opening.id_front_url,
        id_back_url=opening.id_back_url,
        photo_url=opening.photo_url,
        account_number=opening.account_number,
        customer=load_customer_summaries(db, [customer.id], fields.branch_id)[0],
        personal_details=PersonalDetails.model_validate(customer) if is_branch_customer else None,
        can_correct_customer=is_rejected and _is_correctable(db, customer, fields.branch_id),
    )


def _lock_customer(db: Session, customer_id: str) -> Customer:
    """Serialise a correction of the customer's details with the approval of their first account."""
    customer = db.get(Customer, customer_id, with_for_update={"key_share": True})
    if customer is None:
        raise InvalidFieldError("customerId", "not_found", f"customer {customer_id} was not found")
    return customer


def _is_correctable(db: Session, customer: Customer, branch_id: str) -> bool:
    """A supervisor must approve the details that they saw, so an undecided opening prevents a change."""
    has_account = exists().where(Account.customer_id == customer.id)
    has_undecided_opening = exists().where(
        AccountOpening.customer_id == customer.id,
        Submission.id == AccountOpening.id,
        Submission.status == SubmissionStatus.SUBMITTED,
    )
    return customer.branch_id == branch_id and not db.scalar(select(has_account | has_undecided_opening))


def _correct_customer(
    db: Session, submission: Submission, customer: Customer, fields: CustomerFields
) -> None:
    original = db.get(AccountOpening, submission.correction_of) if submission.correction_of else None
    if not (
        original
        and original.customer_id == customer.id
        and _is_correctable(db, customer, submission.branch_id)
    ):
        raise ApiError(
            ErrorCode.CUSTOMER_NOT_CORRECTABLE,
            f"customer {customer.id} must be that of correctionOf, in the branch, "
            "without an account or an undecided opening",
        )
    # After registration, only the back office changes the e-mail address.
    _replace_details(db, customer, fields.model_copy(update={"email": customer.email}), submission.agent_id)


def _replace_details(db: Session, customer: Customer, fields: CustomerFields, actor_id: str) -> None:
    validate_date_of_birth(fields.date_of_birth, get_current_business_date(db))
    existing = find_customer_by_document(db, fields, customer.branch_id)
    if existing and existing.id != customer.id:
        raise DuplicateCustomerError(existing)
    update_customer(db, customer, fields)
    record_audit_event(
        db, "customer.corrected", actor_id=actor_id, subject_id=customer.id, branch_id=customer.branch_id
    )
