"""Loan applications."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.bank.service import get_bank
from fieldteller.errors import ApiError, ErrorCode, InvalidFieldError
from fieldteller.loans.instalments import calculate_quote
from fieldteller.loans.models import LoanApplication
from fieldteller.loans.schemas import (
    CustomerBusiness,
    LoanDetail,
    LoanQuote,
    LoanRequest,
    LoanSummary,
    LoanTerms,
)
from fieldteller.merchants.models import Merchant
from fieldteller.merchants.schemas import MerchantSummary
from fieldteller.merchants.search import select_merchants
from fieldteller.submissions.limits import list_limit_blockers
from fieldteller.submissions.models import Submission, SubmissionKind, SubmissionStatus
from fieldteller.submissions.queries import IS_CORRECTED
from fieldteller.submissions.schemas import SubmissionFields
from fieldteller.submissions.service import add_submission, attach_uploads, is_replay

MAX_REVENUE_MULTIPLE = 12


def quote_loan(db: Session, terms: LoanTerms) -> LoanQuote:
    return calculate_quote(terms.amount_minor, terms.term_months, get_bank(db).annual_rate_pct)


def submit_loan(db: Session, agent: Profile, request: LoanRequest) -> None:
    """Store the application at the bank's current rate, unless `request` is a replay of a stored one."""
    lock_agent(db, agent.id)
    if is_replay(db, SubmissionKind.LOAN, agent.id, request):
        return
    _validate_amount(request)
    _validate_merchant(db, request.merchant_id, agent.branch_id)
    submission = add_submission(db, SubmissionKind.LOAN, agent, request)
    attach_uploads(db, submission, "documentUrls", request.document_urls)
    annual_rate_pct = get_bank(db).annual_rate_pct
    quote = calculate_quote(request.amount_minor, request.term_months, annual_rate_pct)
    db.add(
        LoanApplication(
            **request.model_dump(exclude={"correction_of"}),
            annual_rate_pct=annual_rate_pct,
            instalment_minor=quote.instalment_minor,
        )
    )


def list_blockers(db: Session, submission: Submission, supervisor: Profile) -> list[ApiError]:
    loan = db.get_one(LoanApplication, submission.id)
    blockers = list_limit_blockers(supervisor, loan.amount_minor)
    merchant_status = db.get_one(Submission, loan.merchant_id).status
    if merchant_status != SubmissionStatus.APPROVED:
        message = f"merchant {loan.merchant_id} is {merchant_status}"
        blockers.append(ApiError(ErrorCode.MERCHANT_NOT_APPROVED, message))
    return blockers


def select_summaries(submission_ids: Sequence[str]) -> Select[*tuple[Any, ...]]:
    return (
        select(LoanApplication.id, Merchant.business_name.label("title"), LoanApplication.amount_minor)
        .join(Merchant, Merchant.id == LoanApplication.merchant_id)
        .where(LoanApplication.id.in_(submission_ids))
    )


def load_detail(db: Session, fields: SubmissionFields) -> LoanDetail:
    loan = db.get_one(LoanApplication, fields.id)
    merchant = db.execute(select_merchants(fields.branch_id).where(Merchant.id == loan.merchant_id)).one()
    return LoanDetail(
        **dict(fields),
        **dict(calculate_quote(loan.amount_minor, loan.term_months, loan.annual_rate_pct)),
        merchant_id=loan.merchant_id,
        purpose=loan.purpose,
        monthly_revenue_minor=loan.monthly_revenue_minor,
        document_urls=loan.document_urls,
        merchant=MerchantSummary.model_validate(merchant),
    )


def get_customer_business(db: Session, customer_id: str, branch_id: str) -> CustomerBusiness:
    """Return the customer's merchants and loans in one branch, newest first, without corrected ones."""
    conditions = [Merchant.owner_customer_id == customer_id, Submission.branch_id == branch_id, ~IS_CORRECTED]
    merchants = db.execute(
        select_merchants(branch_id).where(*conditions).order_by(Submission.created_at.desc())
    )
    loans = db.execute(
        select(
            *LoanApplication.__table__.columns,
            Merchant.business_name,
            Submission.status,
            Submission.agent_id,
            Submission.created_at,
        )
        .select_from(Merchant)
        .join(LoanApplication, LoanApplication.merchant_id == Merchant.id)
        .join(Submission, Submission.id == LoanApplication.id)
        .where(*conditions)
        .order_by(Submission.created_at.desc())
    )
    return CustomerBusiness(
        merchants=[MerchantSummary.model_validate(row) for row in merchants],
        loans=[LoanSummary.model_validate(row) for row in loans],
    )


def _validate_amount(request: LoanRequest) -> None:
    if request.amount_minor > MAX_REVENUE_MULTIPLE * request.monthly_revenue_minor:
        raise InvalidFieldError(
            "amountMinor",
            "exceeds_revenue_limit",
            f"amountMinor must be at most {MAX_REVENUE_MULTIPLE} times monthlyRevenueMinor",
        )


def _validate_merchant(db: Session, merchant_id: str, branch_id: str) -> None:
    merchant = db.get(Submission, merchant_id)
    if merchant is None or merchant.kind != SubmissionKind.MERCHANT or merchant.branch_id != branch_id:
        raise InvalidFieldError(
            "merchantId", "not_found", f"merchant {merchant_id} is not in branch {branch_id}"
        )
    if merchant.status == SubmissionStatus.REJECTED:
        raise InvalidFieldError("merchantId", "merchant_rejected", f"merchant {merchant_id} is rejected")
