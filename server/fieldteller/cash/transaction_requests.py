"""Functions for reversals and cash returns, each of which refers to one stored transaction."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from fieldteller.auth.schemas import Caller
from fieldteller.cash.models import CashReturn, Reversal
from fieldteller.cash.positions import find_open_request_id
from fieldteller.cash.schemas import CashRequest
from fieldteller.customers.models import Customer
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.pin.proofs import consume_pin_proof
from fieldteller.submissions.models import SubmissionKind
from fieldteller.submissions.service import add_submission
from fieldteller.transactions.models import Transaction


def add_transaction_request(
    db: Session, kind: SubmissionKind, caller: Caller, request: CashRequest, transaction: Transaction
) -> None:
    """A transaction has at most one undecided request."""
    consume_pin_proof(db, caller.session_id, request.pin_proof)
    if open_id := find_open_request_id(db, transaction.id):
        raise ApiError(
            ErrorCode.REQUEST_ALREADY_OPEN, f"request {open_id} for transaction {transaction.id} is undecided"
        )
    add_submission(db, kind, caller, request, agent_id=transaction.agent_id, branch_id=transaction.branch_id)


def select_request_titles(
    model: type[Reversal] | type[CashReturn], submission_ids: Sequence[str]
) -> Select[*tuple[Any, ...]]:
    return (
        select(model.id, Customer.full_name.label("title"))
        .select_from(model)
        .join(Transaction, Transaction.id == model.transaction_id)
        .join(Customer, Customer.id == Transaction.customer_id)
        .where(model.id.in_(submission_ids))
    )
