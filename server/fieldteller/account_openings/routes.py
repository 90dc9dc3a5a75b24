from fastapi import APIRouter

from fieldteller.account_openings import service
from fieldteller.account_openings.schemas import AccountOpeningDetail, AccountOpeningRequest
from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.context import Context
from fieldteller.customers.schemas import CustomerFields, CustomerSummary, DuplicateCustomerBody
from fieldteller.schemas import Id
from fieldteller.submissions.queries import get_submission_fields

router = APIRouter(tags=["account openings"])


@router.post("/account-openings", status_code=201, responses={409: {"model": DuplicateCustomerBody}})
def submit_account_opening(
    context: Context, caller: CurrentAgent, request: AccountOpeningRequest
) -> AccountOpeningDetail:
    with context.database.write() as db:
        service.submit_account_opening(db, caller, request)
        return service.load_detail(db, get_submission_fields(db, request.id))


@router.put("/customers/{customer_id}", responses={409: {"model": DuplicateCustomerBody}})
def amend_registration(
    context: Context, caller: CurrentAgent, customer_id: Id, fields: CustomerFields
) -> CustomerSummary:
    """For details edited between `POST /customers` and the customer's first account opening."""
    with context.database.write() as db:
        return service.amend_registration(db, caller, customer_id, fields)
