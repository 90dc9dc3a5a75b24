from typing import Annotated

from pydantic import Field

from fieldteller.account_openings.schemas import AccountOpeningDetail
from fieldteller.cash.schemas import CashReturnDetail, HandoverDetail, ReversalDetail
from fieldteller.errors import ErrorBody
from fieldteller.loans.schemas import LoanDetail
from fieldteller.merchants.schemas import MerchantDetail
from fieldteller.pagination import PageQuery
from fieldteller.schemas import ApiModel
from fieldteller.submissions.models import SubmissionKind, SubmissionStatus
from fieldteller.submissions.schemas import SubmissionFields

SubmissionDetail = Annotated[
    LoanDetail | AccountOpeningDetail | MerchantDetail | HandoverDetail | ReversalDetail | CashReturnDetail,
    Field(discriminator="kind"),
]


class SubmissionSummary(SubmissionFields):
    title: str = Field(description="The name of the business or person that the submission is about.")
    amount_minor: int | None = None
    account_number: str | None = Field(default=None, description="The account that an approval opened.")


class Approval(ApiModel):
    submission: SubmissionDetail
    blockers: list[ErrorBody] = Field(description="Every error that the caller's approval would meet.")


class ApprovalCounts(ApiModel):
    total_count: int
    counts_by_kind: dict[str, int] = Field(description="Holds only the kinds that have submitted items.")


class ApprovalListQuery(PageQuery):
    kind: SubmissionKind | None = None
    is_decided: bool = False


class SubmissionListQuery(PageQuery):
    kind: SubmissionKind | None = None
    status: SubmissionStatus | None = None
