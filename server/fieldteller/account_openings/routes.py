from fastapi import APIRouter

from fieldteller.account_openings import service
from fieldteller.account_openings.schemas import AccountOpeningDetail, AccountOpeningRequest
from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.context import Context
from fieldteller.customers.schemas import DuplicateCustomerBody
from fieldteller.submissions.queries import get_submission_fields

router = APIRouter(tags=["account openings"])


@router.post("/account-openings", status_code=201, responses={409: {"model": DuplicateCustomerBody}})
def submit_account_opening(
    context: Context, caller: CurrentAgent, request: AccountOpeningRequest
) -> AccountOpeningDetail:
    with context.database.write() as db:
        service.submit_account_opening(db, caller, request)
        return service.load_detail(db, get_submission_fields(db, request.id))
