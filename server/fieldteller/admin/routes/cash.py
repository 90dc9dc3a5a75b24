from fastapi import APIRouter, Response

from fieldteller.admin.views import SignedInView
from fieldteller.bank.branches import list_branches
from fieldteller.reports.cash import create_cash_report
from fieldteller.snapshots import read_snapshot

router = APIRouter(prefix="/cash")


@router.get("")
def show_cash(view: SignedInView) -> Response:
    with read_snapshot(view.context.database) as db:
        return view.render("cash.html", report=create_cash_report(db, list_branches(db)))
