"""What the holder of a receipt may learn about it, and the submission of one that the bank lacks."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy.orm import Session

from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.customers.models import Account
from fieldteller.pin.models import DeviceEnrolment
from fieldteller.rate_limits.service import RateLimit, check_rate_limit, record_attempt
from fieldteller.settings import Settings
from fieldteller.transactions.collections import post_collections
from fieldteller.transactions.models import TransactionStatus
from fieldteller.transactions.queries import find_transaction
from fieldteller.transactions.receipt_codes import decode_receipt_code
from fieldteller.transactions.schemas import CollectionRequest, Transaction
from fieldteller.transactions.signatures import get_signed_fields, verify_signature

# Mobile carriers put many phones behind one address.
ADDRESS_LIMIT = RateLimit("receipt checks per address", 120, timedelta(minutes=1))
VISIBLE_DIGIT_COUNT = 4


class ReceiptStatus(StrEnum):
    RECEIVED = auto()
    FAILED = auto()
    REVERSED = auto()
    NOT_RECEIVED = auto()


@dataclass(frozen=True)
class Receipt:
    """Everything that the public page shows about a transaction."""

    status: ReceiptStatus
    amount_minor: int
    created_at: datetime
    account_last_digits: str


def enforce_rate_limit(context: AppContext, client_address: str) -> None:
    """A refused request only reads, so a flood cannot hold the write connection that postings need."""
    with context.database.read() as db:
        check_rate_limit(db, ADDRESS_LIMIT, client_address)
    with context.database.write() as db:
        record_attempt(db, ADDRESS_LIMIT, client_address)


def find_receipt(context: AppContext, code: str) -> Receipt | None:
    """Return None when `code` is malformed, forged or altered."""
    content = decode_receipt_code(code)
    if content is None:
        return None
    with context.database.read() as db:
        if transaction := find_transaction(db, content.id):
            is_authentic = hmac.compare_digest(transaction.receipt_code, code)
            return _create_stored_receipt(transaction) if is_authentic else None
        if isinstance(content, CollectionRequest):
            return _find_provisional_receipt(db, context.settings, content)
    return None


def submit_receipt(context: AppContext, code: str) -> bool:
    """Return whether `code` is an authentic collection, which is then stored exactly once."""
    content = decode_receipt_code(code)
    if not isinstance(content, CollectionRequest) or not _is_signed(context.settings, content):
        return False
    with context.database.write() as db:
        [result] = post_collections(db, context.settings, [content], get_utc_now(), is_from_receipt=True)
    return result.error_code is None


def _create_stored_receipt(transaction: Transaction) -> Receipt:
    if transaction.reversed_at:
        status = ReceiptStatus.REVERSED
    elif transaction.status == TransactionStatus.FAILED:
        status = ReceiptStatus.FAILED
    else:
        status = ReceiptStatus.RECEIVED
    last_digits = transaction.to_account[-VISIBLE_DIGIT_COUNT:]
    return Receipt(status, transaction.amount_minor, transaction.created_at, last_digits)


def _find_provisional_receipt(db: Session, settings: Settings, request: CollectionRequest) -> Receipt | None:
    if not _is_signed(settings, request):
        return None
    account = db.get(Account, request.account_id)
    if account is None or db.get(DeviceEnrolment, request.enrolment_id) is None:
        return None
    last_digits = account.account_number[-VISIBLE_DIGIT_COUNT:]
    return Receipt(ReceiptStatus.NOT_RECEIVED, request.amount_minor, request.created_at, last_digits)


def _is_signed(settings: Settings, request: CollectionRequest) -> bool:
    return verify_signature(settings, get_signed_fields(request), request.signature)
