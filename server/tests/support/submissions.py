"""Builds submissions, and decides them, through the API."""

from uuid import uuid4

from tests.support.factories import serial_numbers
from tests.support.photos import upload_photo

PATHS_BY_KIND = {"account_opening": "/account-openings", "merchant": "/merchants", "loan": "/loans"}


def create_opening_body(device, customer_id, **overrides):
    return {
        "id": str(uuid4()),
        "customerId": customer_id,
        "product": "business",
        "idFrontUrl": upload_photo(device),
        "idBackUrl": upload_photo(device),
        "photoUrl": upload_photo(device),
        **overrides,
    }


def create_merchant_body(device, account, **overrides):
    return {
        "id": str(uuid4()),
        "businessName": "Corner Grocers",
        "registrationNo": f"BN{next(serial_numbers):06d}",
        "category": "grocery",
        "ownerCustomerId": account.customer_id,
        "settlementAccount": account.account_number,
        "shopPhotoUrl": upload_photo(device),
        "lat": -1.28333,
        "lng": 36.81667,
        **overrides,
    }


def create_loan_body(device, merchant_id, **overrides):
    return {
        "id": str(uuid4()),
        "merchantId": merchant_id,
        "amountMinor": 12_000_00,
        "termMonths": 12,
        "purpose": "Stock",
        "monthlyRevenueMinor": 9_500_00,
        "documentUrls": [upload_photo(device)],
        **overrides,
    }


def create_body(kind, device, account):
    """Return a valid request of any kind for the holder of `account`."""
    if kind == "account_opening":
        return create_opening_body(device, account.customer_id)
    if kind == "merchant":
        return create_merchant_body(device, account)
    return create_loan_body(device, submit_merchant(device, account)["id"])


def submit_opening(device, customer_id, **overrides):
    body = create_opening_body(device, customer_id, **overrides)
    return device.post("/account-openings", body).raise_for_status().json()


def submit_merchant(device, account, **overrides):
    body = create_merchant_body(device, account, **overrides)
    return device.post("/merchants", body).raise_for_status().json()


def submit_loan(device, merchant_id, **overrides):
    return device.post("/loans", create_loan_body(device, merchant_id, **overrides)).raise_for_status().json()


def post_decision(supervisor, submission, decision, **overrides):
    body = {"decision": decision, "pinProof": supervisor.create_pin_proof(), **overrides}
    return supervisor.post(f"/approvals/{submission['id']}/decision", body)


def approve_submission(supervisor, submission, **overrides):
    return post_decision(supervisor, submission, "approve", **overrides)


def reject_submission(supervisor, submission, reason="The photo is blurred.", **overrides):
    return post_decision(supervisor, submission, "reject", reason=reason, **overrides)
