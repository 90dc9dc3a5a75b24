"""The code in a receipt's QR address: a format byte and fixed-width fields, in unpadded base64url.

A collection's code holds its signed fields and signature, and the device can build it offline.
A transfer's code holds its id and a random secret.
"""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from struct import Struct
from typing import NamedTuple
from uuid import UUID

from fieldteller.clock import convert_from_epoch_ms
from fieldteller.transactions.schemas import CollectionRequest
from fieldteller.transactions.signatures import SignedFields

COLLECTION_FORMAT = b"\x01"
TRANSFER_FORMAT = b"\x02"
INTEGER_BYTE_COUNT = 6
ID_BYTE_COUNT = 16

# Four ids, the amount, the time and the signature. The original transaction's id may follow.
_COLLECTION_FIELDS = Struct(f"{ID_BYTE_COUNT}s" * 4 + f"{INTEGER_BYTE_COUNT}s" * 2 + "32s")


class TransferReference(NamedTuple):
    id: str
    receipt_secret: str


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


def decode_receipt_code(code: str) -> CollectionRequest | TransferReference | None:
    """Return None when `code` is malformed. The signature or secret is not verified."""
    try:
        content = urlsafe_b64decode(code + "==")
        # The decoder skips foreign characters and unused bits, so altered codes can share their content.
        if _encode_parts(content) != code:
            return None
        code_format, body = content[:1], content[1:]
        if code_format == COLLECTION_FORMAT and len(body) >= _COLLECTION_FIELDS.size:
            return _decode_collection(body)
        if code_format == TRANSFER_FORMAT:
            return TransferReference(_decode_id(body[:ID_BYTE_COUNT]), body[ID_BYTE_COUNT:].hex())
    except (ValueError, OverflowError):
        return None
    return None


def format_receipt_number(transaction_id: str) -> str:
    """Return the short number that the app prints on a receipt, such as `7F3A-91C2-4BD0`.

    It is the end of the id, because the start is a time.
    """
    digits = UUID(transaction_id).hex[-12:].upper()
    return f"{digits[:4]}-{digits[4:8]}-{digits[8:]}"


def _decode_collection(body: bytes) -> CollectionRequest:
    *ids, amount, signed_at, signature = _COLLECTION_FIELDS.unpack_from(body)
    transaction_id, enrolment_id, session_id, account_id = map(_decode_id, ids)
    original_id = body[_COLLECTION_FIELDS.size :]
    return CollectionRequest(
        type="collection",
        id=transaction_id,
        enrolment_id=enrolment_id,
        session_id=session_id,
        account_id=account_id,
        amount_minor=int.from_bytes(amount),
        created_at=convert_from_epoch_ms(int.from_bytes(signed_at)),
        original_transaction_id=_decode_id(original_id) if original_id else None,
        signature=signature.hex(),
    )


def _decode_id(content: bytes) -> str:
    return str(UUID(bytes=content))


def _encode_parts(*parts: bytes) -> str:
    return urlsafe_b64encode(b"".join(parts)).rstrip(b"=").decode()
