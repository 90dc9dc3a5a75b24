from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from fieldteller.customers.fields import Address, Email, FullName, Identifier, Phone
from fieldteller.customers.models import AccountStatus, IdType, Product
from fieldteller.errors import ErrorBody
from fieldteller.schemas import ApiModel, Id, UserText

SearchText = Annotated[UserText, StringConstraints(max_length=100)]


class AccountSummary(ApiModel):
    id: str
    account_number: str
    product: Product
    status: AccountStatus


class CustomerSummary(ApiModel):
    """`phone` and `idNumber` are null for a customer of another branch."""

    id: str
    full_name: str
    phone: str | None
    id_number: str | None
    accounts: list[AccountSummary]


class CustomerCache(ApiModel):
    items: list[CustomerSummary]
    recent_count: int = Field(description="How many leading items the agent served recently.")


class CustomerDetails(ApiModel):
    id_type: IdType
    date_of_birth: date
    address: str
    email: str | None
    photo_url: str | None
    created_at: datetime
    balances_minor: dict[str, int] = Field(description="Balances by account id.")


class CustomerDetail(CustomerSummary):
    branch_name: str
    details: CustomerDetails | None = Field(description="Null for a customer of another branch.")


class IdDocument(ApiModel):
    id_type: IdType
    id_number: Identifier


class CustomerFields(IdDocument):
    full_name: FullName
    phone: Phone
    date_of_birth: date
    address: Address
    email: Email | None = None


class CustomerRequest(CustomerFields):
    id: Id


class CustomerMatch(ApiModel):
    customer: CustomerSummary | None


class DuplicateCustomerBody(ErrorBody):
    customer: CustomerSummary | None = None


class AccountHolder(ApiModel):
    account_number: str
    holder_name: str
    status: AccountStatus
