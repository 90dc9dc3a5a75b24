"""Reversals, which undo a posted transaction with compensating entries."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.audit.service import record_audit_event
from fieldteller.auth.schemas import Caller
from fieldteller.cash.access import lock_accessible_transaction
from fieldteller.cash.models import Reversal
from fieldteller.cash.schemas import ReversalDetail, ReversalRequest
from fieldteller.cash.transaction_requests import add_transaction_request, select_request_titles
from fieldteller.clock import get_utc_now
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.ledger.models import JournalKind
from fieldteller.ledger.service import Journal, lock_balances, post_journals
from fieldteller.submissions.limits import list_limit_blockers
from fieldteller.submissions.models import Submission, SubmissionKind
from fieldteller.submissions.schemas import SubmissionFields
from fieldteller.submissions.service import is_replay
from fieldteller.transactions.models import Transaction, TransactionStatus, TransactionType
from fieldteller.transactions.notices import enqueue_notices, load_recipients
from fieldteller.transactions.queries import get_transaction


def request_reversal(db: Session, caller: Caller, request: ReversalRequest) -> None:
    """Store the request, unless it is a replay of a stored one."""
    transaction = lock_accessible_transaction(db, caller, request.transaction_id)
    if is_replay(db, SubmissionKind.REVERSAL, caller.id, request):
        return
    if transaction.status != TransactionStatus.POSTED or transaction.reversed_at is not None:
        raise ApiError(
            ErrorCode.NOT_REVERSIBLE, f"transaction {transaction.id} is failed or already reversed"
        )
    add_transaction_request(db, SubmissionKind.REVERSAL, caller, request, transaction)
    db.add(Reversal(id=request.id, transaction_id=transaction.id, request_reason=request.reason))


def list_blockers(db: Session, submission: Submission, supervisor: Profile) -> list[ApiError]:
    """Both balances stay locked until `db` ends, so an approval that passes cannot overdraw."""
    journal = _create_compensating_journal(_get_reversed_transaction(db, submission))
    blockers = list_limit_blockers(supervisor, journal.amount_minor)
    balances = lock_balances(db, [journal.debit_account_id, journal.credit_account_id])
    if balances[journal.debit_account_id] < journal.amount_minor:
        message = f"account {journal.debit_account_id} holds less than amountMinor {journal.amount_minor}"
        blockers.append(ApiError(ErrorCode.REVERSAL_WOULD_OVERDRAW, message))
    return blockers


def post_reversal(db: Session, submission: Submission) -> None:
    now = get_utc_now()
    transaction = _get_reversed_transaction(db, submission)
    transaction.reversed_at = now
    if transaction.type == TransactionType.COLLECTION:
        transaction.owed_minor = transaction.amount_minor
    journal = _create_compensating_journal(transaction)
    post_journals(db, [journal], now)
    recipients = load_recipients(db, [journal.debit_account_id, journal.credit_account_id])
    enqueue_notices(db, [journal], recipients, now)
    record_audit_event(
        db,
        "transaction.reversed",
        actor_id=submission.decided_by,
        subject_id=transaction.id,
        branch_id=transaction.branch_id,
        details={"agentId": transaction.agent_id},
    )


def select_summaries(submission_ids: Sequence[str]) -> Select[*tuple[Any, ...]]:
    return select_request_titles(Reversal, submission_ids).add_columns(Transaction.amount_minor)


def load_detail(db: Session, fields: SubmissionFields) -> ReversalDetail:
    reversal = db.get_one(Reversal, fields.id)
    transaction = get_transaction(db, reversal.transaction_id)
    return ReversalDetail(
        **dict(fields),
        amount_minor=transaction.amount_minor,
        request_reason=reversal.request_reason,
        transaction=transaction,
    )


def _get_reversed_transaction(db: Session, submission: Submission) -> Transaction:
    return db.get_one(Transaction, db.get_one(Reversal, submission.id).transaction_id)


def _create_compensating_journal(transaction: Transaction) -> Journal:
    return Journal(
        JournalKind.REVERSAL,
        source_id=transaction.id,
        debit_account_id=transaction.to_account_id,
        credit_account_id=transaction.from_account_id or transaction.agent_id,
        amount_minor=transaction.amount_minor,
    )
