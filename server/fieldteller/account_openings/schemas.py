from datetime import date
from typing import Literal

from pydantic import Field

from fieldteller.customers.models import IdType, Product
from fieldteller.customers.schemas import CustomerFields, CustomerSummary
from fieldteller.schemas import ApiModel, Id
from fieldteller.submissions.models import SubmissionKind
from fieldteller.submissions.schemas import CorrectableRequest, SubmissionFields
from fieldteller.uploads.schemas import UploadUrl


class AccountOpeningRequest(CorrectableRequest):
    customer_id: Id
    product: Product
    id_front_url: UploadUrl
    id_back_url: UploadUrl
    photo_url: UploadUrl | None = Field(default=None, description="The customer's photo.")
    customer: CustomerFields | None = Field(
        default=None,
        description="Corrected details, for a correction whose original has `canCorrectCustomer`. "
        "The stored e-mail address is kept.",
    )


class PersonalDetails(ApiModel):
    full_name: str
    phone: str
    id_type: IdType
    id_number: str
    date_of_birth: date
    address: str
    email: str | None


class AccountOpeningDetail(SubmissionFields):
    kind: Literal[SubmissionKind.ACCOUNT_OPENING]
    customer_id: str
    product: Product
    id_front_url: str
    id_back_url: str
    photo_url: str | None
    account_number: str | None
    customer: CustomerSummary
    personal_details: PersonalDetails | None = Field(description="Null for a customer of another branch.")
    can_correct_customer: bool
