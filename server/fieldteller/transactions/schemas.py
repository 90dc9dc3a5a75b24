from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Any, Literal

from pydantic import AwareDatetime, Field, StringConstraints, ValidationError, WrapValidator
from pydantic.functional_validators import ModelWrapValidatorHandler

from fieldteller.clock import EPOCH
from fieldteller.customers.fields import Identifier
from fieldteller.errors import ErrorBody, ErrorCode
from fieldteller.pagination import PageQuery
from fieldteller.schemas import (
    MAX_AMOUNT_MINOR,
    AmountMinor,
    ApiModel,
    Id,
    Latitude,
    Longitude,
    Token,
    UserText,
)
from fieldteller.transactions.models import TransactionStatus, TransactionType

MAX_BATCH_SIZE = 100
MAX_REFERENCE_LENGTH = 140


def _discard_invalid_value(value: object, handler: ModelWrapValidatorHandler[Any]) -> Any:
    try:
        return handler(value)
    except ValidationError:
        return None


# Cash has changed hands, so an invalid unsigned field must not stop a collection from being recorded.
_DISCARD_IF_INVALID = WrapValidator(_discard_invalid_value)

Reference = Annotated[UserText, StringConstraints(max_length=MAX_REFERENCE_LENGTH)]
AmountFilter = Annotated[int, Field(ge=0, le=MAX_AMOUNT_MINOR)]


class CollectionRequest(ApiModel):
    type: Literal["collection"]
    id: Id
    enrolment_id: Id
    session_id: Id
    account_id: Id
    amount_minor: AmountMinor
    created_at: AwareDatetime = Field(ge=EPOCH, lt=EPOCH.replace(year=9999))
    original_transaction_id: Id | None = None
    signature: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
    reference: Annotated[Reference | None, _DISCARD_IF_INVALID] = None
    lat: Annotated[Latitude | None, _DISCARD_IF_INVALID] = None
    lng: Annotated[Longitude | None, _DISCARD_IF_INVALID] = None


class MalformedCollection(ApiModel):
    """A batch item that is not a valid collection. It gets its own result and blocks no other item."""

    id: Id


class BatchRequest(ApiModel):
    items: list[Annotated[CollectionRequest | MalformedCollection, Field(union_mode="left_to_right")]] = (
        Field(max_length=MAX_BATCH_SIZE)
    )


class CollectionOutcome(ApiModel):
    """A stored collection, without customer data."""

    id: str
    status: TransactionStatus
    failure_reason: ErrorCode | None
    amount_minor: int
    created_at: datetime
    posted_at: datetime | None
    business_date: date


class CollectionResult(ApiModel):
    """Holds `transaction` when the collection is stored, and `errorCode` when it is not."""

    id: str
    transaction: CollectionOutcome | None
    error_code: ErrorCode | None


class BatchResponse(ApiModel):
    items: list[CollectionResult]


class TransferFields(ApiModel):
    from_account: Identifier
    to_account: Identifier
    amount_minor: AmountMinor


class TransferRequest(TransferFields):
    type: Literal["transfer"]
    id: Id
    reference: Reference | None = None
    pin_proof: Token


class TransferCheck(ApiModel):
    holder_name: str


TransactionRequest = Annotated[CollectionRequest | TransferRequest, Field(discriminator="type")]


class Transaction(CollectionOutcome):
    type: TransactionType
    customer_id: str
    customer_name: str
    account_id: str = Field(description="The internal id of `toAccount`.")
    from_account: str | None
    to_account: str
    to_customer_name: str
    reference: str | None
    lat: float | None
    lng: float | None
    agent_id: str
    agent_name: str
    reversed_at: datetime | None
    original_transaction_id: str | None
    receipt_code: str


class RefusedTransactionBody(ErrorBody):
    transaction: Transaction | None = Field(default=None, description="A collection stored as failed.")


class StatusFilter(StrEnum):
    PENDING_SYNC = auto()
    POSTED = auto()
    FAILED = auto()
    REVERSED = auto()


class TransactionFilter(ApiModel):
    scope: Literal["own", "branch"] | None = None
    agent_id: Id | None = None
    type: TransactionType | None = None
    status: StatusFilter | None = None
    date_from: date | None = None
    date_to: date | None = None
    customer_id: Id | None = None
    account_id: Id | None = None
    min_amount_minor: AmountFilter | None = None
    max_amount_minor: AmountFilter | None = None


class TransactionListQuery(TransactionFilter, PageQuery):
    pass


class TransactionSummaryQuery(TransactionFilter):
    exclude_id: list[Id] = Field(
        default_factory=list, max_length=500, description="Queued items that the app counts itself."
    )


class TransactionSummary(ApiModel):
    count: int
    amount_minor: int


class DailyTotals(ApiModel):
    business_date: date
    collection_amount_minor: int
    collection_count: int
    transfer_amount_minor: int
    transaction_ids: list[str] = Field(
        description="The day's stored collections, so that the app never counts a queued item twice."
    )
