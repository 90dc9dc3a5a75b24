"""Builds the receipt address that a device prints while it is offline."""

from fieldteller.transactions.receipt_codes import encode_collection_code
from fieldteller.transactions.schemas import CollectionRequest
from fieldteller.transactions.signatures import get_signed_fields


def create_receipt_code(signed_collection):
    request = CollectionRequest.model_validate(signed_collection)
    return encode_collection_code(get_signed_fields(request), request.signature)


def create_receipt_path(signed_collection):
    return f"/r/{create_receipt_code(signed_collection)}"
