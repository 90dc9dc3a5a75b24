from fastapi import APIRouter, Response
from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import Session

from fieldteller.admin.forms.base import create_record_choices
from fieldteller.admin.forms.filters import TransactionFilterForm
from fieldteller.admin.views import SignedInView
from fieldteller.agents.directory import list_agents
from fieldteller.bank.branches import list_branches
from fieldteller.bank.models import Branch
from fieldteller.customers.accounts import find_account
from fieldteller.records import get_record
from fieldteller.schemas import Id
from fieldteller.transactions.filters import create_filter_conditions
from fieldteller.transactions.models import Transaction
from fieldteller.transactions.queries import fetch_transaction_page, get_transaction
from fieldteller.transactions.schemas import TransactionFilter

router = APIRouter(prefix="/transactions")


@router.get("")
def list_transactions(view: SignedInView) -> Response:
    form = TransactionFilterForm(view.request.query_params, view.bank)
    with view.context.database.read() as db:
        form.branch_id.choices = create_record_choices(list_branches(db), "Any branch")
        form.agent_id.choices = create_record_choices(list_agents(db), "Any agent")
        conditions = _create_conditions(db, form) if form.validate() else [false()]
        page = fetch_transaction_page(db, view.get_page_query(), *conditions)
    return view.render(
        "transactions/list.html", form=form, transactions=page.items, next_cursor=page.next_cursor
    )


@router.get("/{transaction_id}")
def show_transaction(view: SignedInView, transaction_id: Id) -> Response:
    with view.context.database.read() as db:
        transaction = get_transaction(db, transaction_id)
        record = db.get_one(Transaction, transaction_id)
        branch = get_record(db, Branch, record.branch_id)
        return view.render("transactions/detail.html", transaction=transaction, branch=branch, record=record)


def _create_conditions(db: Session, form: TransactionFilterForm) -> list[ColumnElement[bool]]:
    filters = TransactionFilter(**form.data)
    if form.account_number.data:
        account_and_holder = find_account(db, form.account_number.data)
        if account_and_holder is None:
            form.account_number.errors = ["No account has this number."]
            return [false()]
        account, _customer = account_and_holder
        filters.account_id = account.id
    conditions = create_filter_conditions(filters)
    if form.branch_id.data:
        conditions.append(Transaction.branch_id == form.branch_id.data)
    return conditions
