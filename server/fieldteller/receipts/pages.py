"""Renders the receipt check. Its styles are inline, so that one small response shows the whole page."""

import secrets
from typing import NamedTuple

from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, PackageLoader

from fieldteller.admin.templating import PAGE_HEADERS, environment
from fieldteller.bank.colors import ensure_contrast
from fieldteller.bank.models import Bank
from fieldteller.receipts.service import Receipt, ReceiptStatus


class Outcome(NamedTuple):
    """`icon` names one of the back office's icons, and `tone` one of its colours."""

    status_code: int
    icon: str
    tone: str
    heading: str
    message: str


OUTCOMES_BY_STATUS = {
    ReceiptStatus.RECEIVED: Outcome(
        200, "checkmark", "success", "Received", "The bank has this payment and added it to the account."
    ),
    ReceiptStatus.FAILED: Outcome(
        200,
        "alert",
        "danger",
        "Failed",
        "This payment was not added to the account. Ask the agent or your branch to return your cash "
        "or to give you a new receipt.",
    ),
    ReceiptStatus.REVERSED: Outcome(
        200,
        "arrow-undo",
        "neutral",
        "Reversed",
        "The bank cancelled this payment. If you have neither your money back nor a new receipt, "
        "take this one to your branch.",
    ),
    ReceiptStatus.NOT_RECEIVED: Outcome(
        200,
        "time",
        "warning",
        "Not yet received",
        "This receipt is genuine, but the agent’s phone has not sent it to the bank. "
        "You can send it yourself.",
    ),
}
INVALID = Outcome(
    404,
    "ban",
    "danger",
    "Invalid receipt",
    "The bank does not recognise this code. Scan it again. If you paid and still see this, "
    "take the receipt to your branch.",
)
TOO_MANY_REQUESTS = Outcome(
    429,
    "time",
    "neutral",
    "Too many checks",
    "Many receipts were just checked from your network. Wait a minute.",
)
UNAVAILABLE = Outcome(
    503,
    "sync",
    "neutral",
    "We can’t check right now",
    "The bank’s system is unavailable. Keep your receipt and try again shortly.",
)

_environment = environment.overlay(
    loader=ChoiceLoader(
        [
            PackageLoader("fieldteller.receipts"),
            PackageLoader("fieldteller.admin"),
            PackageLoader("fieldteller.admin", "static"),
        ]
    )
)


def render_outcome(
    outcome: Outcome, bank: Bank | None = None, receipt: Receipt | None = None
) -> HTMLResponse:
    """`bank` is None when the database cannot be read, and the page is then unbranded."""
    nonce = secrets.token_urlsafe(16)
    markup = _environment.get_template("receipt.html").render(
        outcome=outcome,
        bank=bank,
        receipt=receipt,
        brand_color=ensure_contrast(bank.primary_color) if bank else None,
        nonce=nonce,
    )
    policy = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )
    return HTMLResponse(markup, outcome.status_code, {**PAGE_HEADERS, "Content-Security-Policy": policy})
