"""Error codes, and the typed errors that services raise."""

from enum import StrEnum, auto

from fieldteller.schemas import ApiModel


class ErrorCode(StrEnum):
    # Any route
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    FORBIDDEN = auto()
    ID_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    # Sign-in and sessions
    INVALID_CREDENTIALS = auto()
    WRONG_CODE = auto()
    CODE_EXPIRED = auto()
    CODE_NOT_SENT = auto()
    SESSION_ENDED = auto()
    WRONG_PASSWORD = auto()
    # PIN
    PIN_REPEATED_DIGIT = auto()
    PIN_SEQUENCE = auto()
    PIN_NOT_SET = auto()
    WRONG_PIN = auto()
    PIN_LOCKED = auto()
    INVALID_PIN_PROOF = auto()
    # Collections and transfers
    INVALID_SIGNATURE = auto()
    ENROLMENT_REVOKED = auto()
    AGENT_DEACTIVATED = auto()
    ACCOUNT_NOT_FOUND = auto()
    ACCOUNT_FROZEN = auto()
    SOURCE_ACCOUNT_NOT_FOUND = auto()
    SOURCE_ACCOUNT_FROZEN = auto()
    SAME_ACCOUNT = auto()
    INSUFFICIENT_FUNDS = auto()
    TRANSACTION_LIMIT_EXCEEDED = auto()
    DAILY_LIMIT_EXCEEDED = auto()
    # Customers and submissions
    DUPLICATE_CUSTOMER = auto()
    DUPLICATE_MERCHANT = auto()
    CUSTOMER_NOT_CORRECTABLE = auto()
    ALREADY_CORRECTED = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    # Decisions
    ALREADY_DECIDED = auto()
    OWN_SUBMISSION = auto()
    APPROVAL_LIMIT_EXCEEDED = auto()
    MERCHANT_NOT_APPROVED = auto()
    # Handovers, reversals and cash returns
    REQUEST_ALREADY_OPEN = auto()
    EXCEEDS_CASH_ON_HAND = auto()
    NOT_REVERSIBLE = auto()
    REVERSAL_WOULD_OVERDRAW = auto()
    CASH_ALREADY_SETTLED = auto()


DEFAULT_STATUS_CODE = 422
STATUS_CODES = {
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.WRONG_CODE: 401,
    ErrorCode.CODE_EXPIRED: 401,
    ErrorCode.SESSION_ENDED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.WRONG_PASSWORD: 403,
    ErrorCode.WRONG_PIN: 403,
    ErrorCode.PIN_LOCKED: 403,
    ErrorCode.INVALID_PIN_PROOF: 403,
    ErrorCode.INVALID_SIGNATURE: 403,
    ErrorCode.OWN_SUBMISSION: 403,
    ErrorCode.APPROVAL_LIMIT_EXCEEDED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.PIN_NOT_SET: 409,
    ErrorCode.DUPLICATE_CUSTOMER: 409,
    ErrorCode.DUPLICATE_MERCHANT: 409,
    ErrorCode.ALREADY_CORRECTED: 409,
    ErrorCode.ALREADY_DECIDED: 409,
    ErrorCode.REQUEST_ALREADY_OPEN: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.INVALID_IMAGE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.CODE_NOT_SENT: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class FieldError(ApiModel):
    field: str
    code: str


class ErrorBody(ApiModel):
    error_code: ErrorCode
    message: str
    field_errors: list[FieldError] | None = None
    attempts_left: int | None = None
    limit_minor: int | None = None
    remaining_minor: int | None = None


class ApiError(Exception):
    """`details` are extra snake_case fields of the response body. `message` holds no personal data."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details

    @property
    def status_code(self) -> int:
        return STATUS_CODES.get(self.code, DEFAULT_STATUS_CODE)


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not see it."""

    def __init__(self, entity_name: str, record_id: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{entity_name} {record_id} was not found")


class IdConflictError(ApiError):
    def __init__(self, record_id: str) -> None:
        super().__init__(ErrorCode.ID_CONFLICT, f"id {record_id} is already stored with different content")


class InvalidFieldError(ApiError):
    """`field` is the camelCase name in the request, and `code` a stable snake_case cause."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(
            ErrorCode.INVALID_REQUEST, message, field_errors=[FieldError(field=field, code=code)]
        )
        self.field = field
        self.cause = code
