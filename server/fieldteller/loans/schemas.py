from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from fieldteller.merchants.schemas import MerchantSummary
from fieldteller.schemas import AmountMinor, ApiModel, Id, UserText
from fieldteller.submissions.models import SubmissionKind, SubmissionStatus
from fieldteller.submissions.schemas import CorrectableRequest, SubmissionFields
from fieldteller.uploads.schemas import UploadUrl

MIN_TERM_MONTHS = 3
MAX_TERM_MONTHS = 60
MAX_DOCUMENT_COUNT = 10


class LoanTerms(ApiModel):
    amount_minor: AmountMinor
    term_months: int = Field(strict=True, ge=MIN_TERM_MONTHS, le=MAX_TERM_MONTHS)


class LoanRequest(CorrectableRequest, LoanTerms):
    merchant_id: Id
    purpose: Annotated[UserText, StringConstraints(min_length=1, max_length=200)]
    monthly_revenue_minor: AmountMinor
    document_urls: list[UploadUrl] = Field(min_length=1, max_length=MAX_DOCUMENT_COUNT)


class ScheduledPayment(ApiModel):
    month: int = Field(description="Counts from 1.")
    payment_minor: int
    principal_minor: int
    interest_minor: int
    balance_minor: int = Field(description="The principal outstanding after this payment.")


class LoanQuote(ApiModel):
    amount_minor: int
    term_months: int
    annual_rate_pct: float
    instalment_minor: int
    total_interest_minor: int
    total_repayment_minor: int
    schedule: list[ScheduledPayment]


class LoanDetail(SubmissionFields, LoanQuote):
    kind: Literal[SubmissionKind.LOAN]
    merchant_id: str
    purpose: str
    monthly_revenue_minor: int
    document_urls: list[str]
    merchant: MerchantSummary


class LoanSummary(ApiModel):
    id: str
    merchant_id: str
    business_name: str
    amount_minor: int
    term_months: int
    instalment_minor: int
    status: SubmissionStatus
    agent_id: str
    created_at: datetime


class CustomerBusiness(ApiModel):
    merchants: list[MerchantSummary]
    loans: list[LoanSummary]
