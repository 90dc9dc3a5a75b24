from typing import Annotated

from fastapi import APIRouter, Query

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.context import Context
from fieldteller.merchants import search, service
from fieldteller.merchants.schemas import (
    DuplicateMerchantBody,
    MerchantDetail,
    MerchantMatch,
    MerchantMatchRequest,
    MerchantRequest,
    MerchantSearchQuery,
    MerchantSummary,
)
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Page
from fieldteller.submissions.queries import get_submission_fields

router = APIRouter(prefix="/merchants", tags=["merchants"])


@router.post("", status_code=201, responses={409: {"model": DuplicateMerchantBody}})
def submit_merchant(context: Context, caller: CurrentAgent, request: MerchantRequest) -> MerchantDetail:
    with context.database.write() as db:
        service.submit_merchant(db, caller, request)
        return service.load_detail(db, get_submission_fields(db, request.id))


@router.get("", dependencies=[READ_SLOT])
def search_merchants(
    context: Context, caller: CurrentAgent, query: Annotated[MerchantSearchQuery, Query()]
) -> Page[MerchantSummary]:
    """The branch's merchants that are not rejected, by name. `q` is a name or a registration number."""
    with context.database.read() as db:
        return search.search_merchants(db, caller.branch_id, query)


@router.post("/match")
def find_merchant_by_registration_no(
    context: Context, caller: CurrentAgent, request: MerchantMatchRequest
) -> MerchantMatch:
    """The duplicate check. It changes nothing."""
    with context.database.read() as db:
        merchant = search.find_merchant_by_registration_no(db, request.registration_no, caller.branch_id)
    return MerchantMatch(merchant=merchant)
