from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse

from fieldteller.admin.templating import PAGE_HEADERS
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.context import AppContext, ClientAddress, Context
from fieldteller.receipts import service
from fieldteller.receipts.pages import INVALID, OUTCOMES_BY_STATUS, render_outcome


def enforce_rate_limit(context: Context, client_address: ClientAddress) -> None:
    service.enforce_rate_limit(context, client_address)


router = APIRouter(dependencies=[Depends(enforce_rate_limit)])


@router.get("/{code:path}")
def show_receipt(context: Context, code: str) -> Response:
    """Never posts, because link previews and scanners open an address without the customer."""
    receipt = service.find_receipt(context, code)
    return render_outcome(
        OUTCOMES_BY_STATUS[receipt.status] if receipt else INVALID, load_bank(context), receipt
    )


@router.post("/{code:path}")
def submit_receipt(request: Request, context: Context, code: str) -> Response:
    """Needs no CSRF token: the code is the only credential, and a repeat changes nothing."""
    if service.submit_receipt(context, code):
        return RedirectResponse(request.url.path, 303, PAGE_HEADERS)
    return render_outcome(INVALID, load_bank(context))


def load_bank(context: AppContext) -> Bank:
    with context.database.read() as db:
        return get_bank(db)
