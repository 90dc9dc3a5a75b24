"""The HMAC with which an enrolled device authorises one collection."""

import hmac
from typing import NamedTuple

from fieldteller.clock import convert_to_epoch_ms
from fieldteller.pin.enrolments import derive_signing_key
from fieldteller.settings import Settings
from fieldteller.transactions.schemas import CollectionRequest

SIGNATURE_VERSION = "v1"


class SignedFields(NamedTuple):
    """The content of a collection, in signing order. A replay must match all of it."""

    id: str
    enrolment_id: str
    session_id: str
    account_id: str
    amount_minor: int
    signed_at_ms: int
    original_transaction_id: str | None


def get_signed_fields(request: CollectionRequest) -> SignedFields:
    return SignedFields(
        request.id,
        request.enrolment_id,
        request.session_id,
        request.account_id,
        request.amount_minor,
        convert_to_epoch_ms(request.created_at),
        request.original_transaction_id,
    )


def calculate_signature(signing_key: bytes, fields: SignedFields) -> str:
    message = (
        f"{SIGNATURE_VERSION}|{fields.id}|{fields.enrolment_id}|{fields.session_id}|{fields.account_id}"
        f"|{fields.amount_minor}|{fields.signed_at_ms}|{fields.original_transaction_id or ''}"
    )
    return hmac.digest(signing_key, message.encode(), "sha256").hex()


def verify_signature(settings: Settings, fields: SignedFields, signature: str) -> bool:
    """Accept a key derived from the current enrolment secret or from any previous one."""
    return any(
        hmac.compare_digest(
            calculate_signature(derive_signing_key(secret, fields.enrolment_id), fields), signature
        )
        for secret in (settings.enrolment_secret, *settings.previous_enrolment_secrets)
    )
