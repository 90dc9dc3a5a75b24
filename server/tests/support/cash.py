"""Requests handovers, reversals and cash returns through the API."""

from uuid import uuid4


def post_cash_request(device, path, **fields):
    return device.post(path, {"id": str(uuid4()), "pinProof": device.create_pin_proof(), **fields})


def request_handover(device, amount_minor, **overrides):
    return post_cash_request(device, "/handovers", amountMinor=amount_minor, **overrides)


def request_reversal(device, transaction, reason="Wrong account", **overrides):
    return post_cash_request(
        device, "/reversals", transactionId=transaction["id"], reason=reason, **overrides
    )


def request_cash_return(device, transaction, outcome="returned", **overrides):
    return post_cash_request(
        device, "/cash-returns", transactionId=transaction["id"], outcome=outcome, **overrides
    )


def get_cash(device, **params):
    return device.get("/cash", **params).json()
