"""Cash returns: a supervisor confirms that the cash of a failed or reversed collection is not held."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.auth.schemas import Caller
from fieldteller.cash.access import lock_accessible_transaction
from fieldteller.cash.models import CashReturn
from fieldteller.cash.schemas import CashReturnDetail, CashReturnRequest
from fieldteller.cash.transaction_requests import add_transaction_request, select_request_titles
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.submissions.models import Submission, SubmissionKind
from fieldteller.submissions.schemas import SubmissionFields
from fieldteller.submissions.service import is_replay
from fieldteller.transactions.models import Transaction
from fieldteller.transactions.queries import get_transaction


def request_cash_return(db: Session, caller: Caller, request: CashReturnRequest) -> None:
    """Store the request, unless it is a replay of a stored one."""
    transaction = lock_accessible_transaction(db, caller, request.transaction_id)
    if is_replay(db, SubmissionKind.CASH_RETURN, caller.id, request):
        return
    if transaction.owed_minor == 0:
        raise ApiError(ErrorCode.CASH_ALREADY_SETTLED, f"no cash is owed for transaction {transaction.id}")
    add_transaction_request(db, SubmissionKind.CASH_RETURN, caller, request, transaction)
    db.add(CashReturn(**request.model_dump(exclude={"pin_proof"}), amount_minor=transaction.owed_minor))


def list_blockers(db: Session, submission: Submission, _supervisor: Profile) -> list[ApiError]:
    """A collection that was queued offline may have settled the cash since the request."""
    cash_return = db.get_one(CashReturn, submission.id)
    owed_minor = db.get_one(Transaction, cash_return.transaction_id).owed_minor
    if owed_minor == cash_return.amount_minor:
        return []
    message = (
        f"transaction {cash_return.transaction_id} now owes {owed_minor}, not {cash_return.amount_minor}"
    )
    return [ApiError(ErrorCode.CASH_ALREADY_SETTLED, message)]


def settle_owed_cash(db: Session, submission: Submission) -> None:
    db.get_one(Transaction, db.get_one(CashReturn, submission.id).transaction_id).owed_minor = 0


def select_summaries(submission_ids: Sequence[str]) -> Select[*tuple[Any, ...]]:
    return select_request_titles(CashReturn, submission_ids).add_columns(CashReturn.amount_minor)


def load_detail(db: Session, fields: SubmissionFields) -> CashReturnDetail:
    cash_return = db.get_one(CashReturn, fields.id)
    return CashReturnDetail(
        **dict(fields),
        amount_minor=cash_return.amount_minor,
        outcome=cash_return.outcome,
        note=cash_return.note,
        transaction=get_transaction(db, cash_return.transaction_id),
    )
