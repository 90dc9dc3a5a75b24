"""Merchant onboarding."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.customers.accounts import find_account
from fieldteller.customers.models import AccountStatus, Customer
from fieldteller.customers.summaries import load_customer_summaries
from fieldteller.errors import ApiError, ErrorCode, InvalidFieldError
from fieldteller.merchants.models import Merchant
from fieldteller.merchants.schemas import MerchantDetail, MerchantRequest
from fieldteller.merchants.search import create_search_name, find_merchant_by_registration_no
from fieldteller.submissions.models import Submission, SubmissionKind
from fieldteller.submissions.schemas import DecisionFields, SubmissionFields
from fieldteller.submissions.service import add_submission, attach_uploads, is_replay


def submit_merchant(db: Session, agent: Profile, request: MerchantRequest) -> None:
    """Store the merchant, unless `request` is a replay of a stored one."""
    lock_agent(db, agent.id)
    if is_replay(db, SubmissionKind.MERCHANT, agent.id, request):
        return
    _validate_settlement_account(db, request)
    submission = add_submission(db, SubmissionKind.MERCHANT, agent, request)
    attach_uploads(db, submission, "shopPhotoUrl", [request.shop_photo_url])
    merchant = Merchant(
        **request.model_dump(exclude={"correction_of"}),
        branch_id=submission.branch_id,
        search_name=create_search_name(request.business_name),
        reserved_registration_no=request.registration_no,
    )
    _insert_unique_merchant(db, merchant)


def release_registration_no(db: Session, submission: Submission, _decision: DecisionFields) -> None:
    db.get_one(Merchant, submission.id).reserved_registration_no = None


def select_summaries(submission_ids: Sequence[str]) -> Select[*tuple[Any, ...]]:
    return select(Merchant.id, Merchant.business_name.label("title")).where(Merchant.id.in_(submission_ids))


def load_detail(db: Session, fields: SubmissionFields) -> MerchantDetail:
    merchant = db.get_one(Merchant, fields.id)
    return MerchantDetail(
        **dict(fields),
        business_name=merchant.business_name,
        registration_no=merchant.registration_no,
        category=merchant.category,
        owner_customer_id=merchant.owner_customer_id,
        settlement_account=merchant.settlement_account,
        shop_photo_url=merchant.shop_photo_url,
        lat=merchant.lat,
        lng=merchant.lng,
        accuracy_metres=merchant.accuracy_metres,
        owner=load_customer_summaries(db, [merchant.owner_customer_id], fields.branch_id)[0],
    )


def _validate_settlement_account(db: Session, request: MerchantRequest) -> None:
    owner_id = request.owner_customer_id
    if db.get(Customer, owner_id) is None:
        raise InvalidFieldError("ownerCustomerId", "not_found", f"customer {owner_id} was not found")
    account, _ = find_account(db, request.settlement_account) or (None, None)
    if account is None or account.customer_id != owner_id:
        raise InvalidFieldError(
            "settlementAccount", "not_owner_account", f"settlementAccount is not held by customer {owner_id}"
        )
    if account.status != AccountStatus.ACTIVE:
        raise InvalidFieldError("settlementAccount", "account_frozen", f"account {account.id} is frozen")


def _insert_unique_merchant(db: Session, merchant: Merchant) -> None:
    """The unique constraint decides, so two agents who submit one number at once make one merchant."""
    try:
        with db.begin_nested():
            db.add(merchant)
    except IntegrityError:
        existing = find_merchant_by_registration_no(db, merchant.registration_no, merchant.branch_id)
        if existing is None:
            raise
        raise ApiError(
            ErrorCode.DUPLICATE_MERCHANT, f"merchant {existing.id} has this registrationNo", merchant=existing
        ) from None
