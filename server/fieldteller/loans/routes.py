from fastapi import APIRouter

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.context import Context
from fieldteller.loans import service
from fieldteller.loans.schemas import CustomerBusiness, LoanDetail, LoanQuote, LoanRequest, LoanTerms
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Id
from fieldteller.submissions.queries import get_submission_fields

router = APIRouter(tags=["loans"])


@router.post("/loans", status_code=201)
def submit_loan(context: Context, caller: CurrentAgent, request: LoanRequest) -> LoanDetail:
    with context.database.write() as db:
        service.submit_loan(db, caller, request)
        return service.load_detail(db, get_submission_fields(db, request.id))


@router.post("/loans/quote")
def quote_loan(context: Context, _caller: CurrentAgent, terms: LoanTerms) -> LoanQuote:
    """The instalment and schedule at the bank's current rate. It stores nothing."""
    with context.database.read() as db:
        return service.quote_loan(db, terms)


@router.get("/customers/{customer_id}/business", dependencies=[READ_SLOT])
def get_customer_business(context: Context, caller: CurrentAgent, customer_id: Id) -> CustomerBusiness:
    """The customer's merchants and loans in the caller's branch."""
    with context.database.read() as db:
        return service.get_customer_business(db, customer_id, caller.branch_id)
