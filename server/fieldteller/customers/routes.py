from fastapi import APIRouter, Response

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.context import Context
from fieldteller.customers import accounts, cache, service
from fieldteller.customers.fields import Identifier
from fieldteller.customers.schemas import (
    AccountHolder,
    CustomerCache,
    CustomerDetail,
    CustomerMatch,
    CustomerRequest,
    CustomerSummary,
    DuplicateCustomerBody,
    IdDocument,
    SearchText,
)
from fieldteller.customers.search import search_customer_ids
from fieldteller.customers.summaries import load_customer_summaries
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Id, Page

router = APIRouter(tags=["customers"])


@router.get("/customers", dependencies=[READ_SLOT])
def search_customers(context: Context, caller: CurrentAgent, q: SearchText = "") -> Page[CustomerSummary]:
    with context.database.read() as db:
        customer_ids = search_customer_ids(db, q, [caller.branch_id])
        return Page(items=load_customer_summaries(db, customer_ids, caller.branch_id), next_cursor=None)


@router.post("/customers", status_code=201, responses={409: {"model": DuplicateCustomerBody}})
def register_customer(context: Context, caller: CurrentAgent, request: CustomerRequest) -> CustomerSummary:
    with context.database.write() as db:
        return service.register_customer(db, caller, request)


@router.post("/customers/match")
def find_customer_by_document(context: Context, caller: CurrentAgent, document: IdDocument) -> CustomerMatch:
    """The duplicate check. It changes nothing; POST keeps the ID number out of the URL."""
    with context.database.read() as db:
        return CustomerMatch(customer=service.find_customer_by_document(db, document, caller.branch_id))


@router.get("/customers/cache", response_model=CustomerCache, dependencies=[READ_SLOT])
def get_customer_cache(context: Context, caller: CurrentAgent) -> Response:
    with context.database.read() as db:
        return Response(cache.encode_customer_cache(db, caller), media_type="application/json")


@router.get("/customers/{customer_id}", dependencies=[READ_SLOT])
def get_customer(context: Context, caller: CurrentAgent, customer_id: Id) -> CustomerDetail:
    with context.database.read() as db:
        return service.get_customer_detail(db, caller, customer_id)


@router.get("/accounts/{account_number}/holder", dependencies=[READ_SLOT])
def get_account_holder(context: Context, _caller: CurrentAgent, account_number: Identifier) -> AccountHolder:
    with context.database.read() as db:
        return accounts.get_account_holder(db, account_number)
