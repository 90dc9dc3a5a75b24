from fastapi import APIRouter, Response

from fieldteller.admin.views import SignedInView
from fieldteller.bank.branches import list_branches
from fieldteller.reports.cash import create_cash_report

router = APIRouter(prefix="/cash")


@router.get("")
def show_cash(view: SignedInView) -> Response:
    with view.context.database.read() as db:
        return view.render("cash.html", report=create_cash_report(db, list_branches(db)))
