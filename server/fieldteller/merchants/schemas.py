from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from fieldteller.customers.fields import Identifier
from fieldteller.customers.schemas import CustomerSummary, SearchText
from fieldteller.errors import ErrorBody
from fieldteller.merchants.models import MerchantCategory
from fieldteller.pagination import PageQuery
from fieldteller.schemas import ApiModel, Id, Latitude, Longitude, UserText
from fieldteller.submissions.models import SubmissionKind, SubmissionStatus
from fieldteller.submissions.schemas import CorrectableRequest, SubmissionFields
from fieldteller.uploads.schemas import UploadUrl


class MerchantRequest(CorrectableRequest):
    business_name: Annotated[UserText, StringConstraints(min_length=1, max_length=100)]
    registration_no: Identifier
    category: MerchantCategory
    owner_customer_id: Id
    settlement_account: Identifier = Field(description="The number of one of the owner's active accounts.")
    shop_photo_url: UploadUrl
    lat: Latitude
    lng: Longitude
    accuracy_metres: float | None = Field(default=None, ge=0, allow_inf_nan=False)


class MerchantSummary(ApiModel):
    id: str
    business_name: str
    registration_no: str
    category: MerchantCategory
    status: SubmissionStatus
    agent_id: str
    branch_name: str
    owner_name: str | None = Field(description="Null for a merchant of another branch.")


class MerchantDetail(SubmissionFields):
    kind: Literal[SubmissionKind.MERCHANT]
    business_name: str
    registration_no: str
    category: MerchantCategory
    owner_customer_id: str
    settlement_account: str
    shop_photo_url: str
    lat: float
    lng: float
    accuracy_metres: float | None
    owner: CustomerSummary


class MerchantSearchQuery(PageQuery):
    q: SearchText = ""


class MerchantMatchRequest(ApiModel):
    registration_no: Identifier


class MerchantMatch(ApiModel):
    merchant: MerchantSummary | None


class DuplicateMerchantBody(ErrorBody):
    merchant: MerchantSummary | None = None
