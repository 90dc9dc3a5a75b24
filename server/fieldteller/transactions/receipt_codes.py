"""The code in a receipt's QR address: a format byte and fixed-width fields, in unpadded base64url.

A collection's code holds its signed fields and signature, and the device can build it offline.
A transfer's code holds its id and a random secret.
"""

from base64 import urlsafe_b64encode
from uuid import UUID

from fieldteller.transactions.signatures import SignedFields

COLLECTION_FORMAT = b"\x01"
TRANSFER_FORMAT = b"\x02"
INTEGER_BYTE_COUNT = 6


def encode_collection_code(fields: SignedFields, signature: str) -> str:
    ids = (fields.id, fields.enrolment_id, fields.session_id, fields.account_id)
    return _encode_parts(
        COLLECTION_FORMAT,
        *(UUID(record_id).bytes for record_id in ids),
        fields.amount_minor.to_bytes(INTEGER_BYTE_COUNT),
        fields.signed_at_ms.to_bytes(INTEGER_BYTE_COUNT),
        bytes.fromhex(signature),
        UUID(fields.original_transaction_id).bytes if fields.original_transaction_id else b"",
    )


def encode_transfer_code(transaction_id: str, receipt_secret: str) -> str:
    return _encode_parts(TRANSFER_FORMAT, UUID(transaction_id).bytes, bytes.fromhex(receipt_secret))


def format_receipt_number(transaction_id: str) -> str:
    """Return the short number that the app prints on a receipt, such as `7F3A-91C2-4BD0`."""
    digits = UUID(transaction_id).hex.upper()
    return f"{digits[:4]}-{digits[4:8]}-{digits[8:12]}"


def _encode_parts(*parts: bytes) -> str:
    return urlsafe_b64encode(b"".join(parts)).rstrip(b"=").decode()
