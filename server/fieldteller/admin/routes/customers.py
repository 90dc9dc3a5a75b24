from fastapi import APIRouter, Response

from fieldteller.admin.forms.base import create_record_choices
from fieldteller.admin.forms.customers import CustomerForm, CustomerSearchForm
from fieldteller.admin.views import FORM_METHODS, SignedInView
from fieldteller.agents.models import Agent
from fieldteller.bank.branches import list_branches
from fieldteller.bank.models import Branch
from fieldteller.customers import administration
from fieldteller.customers.models import Account, AccountStatus, Customer
from fieldteller.customers.schemas import CustomerFields
from fieldteller.customers.search import MAX_RESULT_COUNT
from fieldteller.ledger.service import get_balances
from fieldteller.pagination import PageQuery
from fieldteller.records import get_record
from fieldteller.reports.statements import fetch_statement_page
from fieldteller.schemas import Id
from fieldteller.transactions.filters import create_filter_conditions
from fieldteller.transactions.queries import fetch_transaction_page
from fieldteller.transactions.schemas import TransactionFilter

RECENT_TRANSACTION_COUNT = 8

router = APIRouter(prefix="/customers")


@router.get("")
def list_customers(view: SignedInView) -> Response:
    form = CustomerSearchForm(view.request.query_params, view.bank)
    customers: list[Customer] = []
    next_cursor = None
    with view.context.database.read() as db:
        if not form.search_text.data:
            customers, next_cursor = administration.fetch_customer_page(db, view.get_page_query())
        elif form.validate():
            customers = administration.search_all_branches(db, form.search_text.data)
        return view.render(
            "customers/list.html",
            form=form,
            customers=customers,
            next_cursor=next_cursor,
            has_more_matches=len(customers) == MAX_RESULT_COUNT,
            branches={branch.id: branch for branch in list_branches(db)},
            accounts=administration.get_accounts_by_customer_id(db, [customer.id for customer in customers]),
        )


@router.get("/{customer_id}")
def show_customer(view: SignedInView, customer_id: Id) -> Response:
    conditions = create_filter_conditions(TransactionFilter(customer_id=customer_id))
    with view.context.database.read() as db:
        customer = get_record(db, Customer, customer_id)
        accounts = administration.get_accounts_by_customer_id(db, [customer_id])[customer_id]
        return view.render(
            "customers/detail.html",
            customer=customer,
            branch=get_record(db, Branch, customer.branch_id),
            registering_agent=db.get(Agent, customer.created_by) if customer.created_by else None,
            accounts=accounts,
            balances=get_balances(db, [account.id for account in accounts]),
            transactions=fetch_transaction_page(
                db, PageQuery(limit=RECENT_TRANSACTION_COUNT), *conditions
            ).items,
        )


@router.api_route("/{customer_id}/edit", methods=FORM_METHODS)
def correct_customer(view: SignedInView, customer_id: Id) -> Response:
    with view.context.database.read() as db:
        customer = get_record(db, Customer, customer_id)
        form = CustomerForm(view.form_data, view.bank, customer)
        form.branch_id.choices = create_record_choices(list_branches(db), "Choose a branch")
    if form.validate_submission():
        with form.catch_api_error(), view.context.database.write() as db:
            administration.correct_customer(
                db, customer_id, CustomerFields(**form.data), form.branch_id.data, view.administrator.id
            )
            return view.redirect(f"/customers/{customer_id}", "saved")
    return view.render("customers/form.html", form=form, customer=customer)


@router.get("/accounts/{account_id}/statement")
def show_statement(view: SignedInView, account_id: Id) -> Response:
    with view.context.database.read() as db:
        account = get_record(db, Account, account_id)
        lines, next_cursor = fetch_statement_page(db, account_id, view.get_page_query())
        return view.render(
            "customers/statement.html",
            account=account,
            customer=get_record(db, Customer, account.customer_id),
            balance_minor=get_balances(db, [account_id])[account_id],
            lines=lines,
            next_cursor=next_cursor,
        )


@router.post("/accounts/{account_id}/freeze")
def freeze_account(view: SignedInView, account_id: Id) -> Response:
    with view.context.database.write() as db:
        account = administration.set_account_status(
            db, account_id, AccountStatus.FROZEN, view.administrator.id
        )
    return view.redirect(f"/customers/{account.customer_id}", "account_frozen")


@router.post("/accounts/{account_id}/unfreeze")
def unfreeze_account(view: SignedInView, account_id: Id) -> Response:
    with view.context.database.write() as db:
        account = administration.set_account_status(
            db, account_id, AccountStatus.ACTIVE, view.administrator.id
        )
    return view.redirect(f"/customers/{account.customer_id}", "account_unfrozen")
