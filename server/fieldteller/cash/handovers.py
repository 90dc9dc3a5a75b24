"""Handovers, which move an agent's cash to the branch once both sides approve the same figure."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.auth.schemas import Caller
from fieldteller.cash.access import get_accessible_agent
from fieldteller.cash.models import Handover
from fieldteller.cash.positions import find_open_handover_id, get_cash_on_hand
from fieldteller.cash.schemas import HandoverDetail, HandoverRequest
from fieldteller.clock import get_utc_now
from fieldteller.errors import ApiError, ErrorCode, InvalidFieldError
from fieldteller.ledger.models import JournalKind
from fieldteller.ledger.service import Journal, post_journals
from fieldteller.pin.proofs import consume_pin_proof
from fieldteller.submissions.models import Submission, SubmissionKind
from fieldteller.submissions.schemas import DecisionFields, SubmissionFields
from fieldteller.submissions.service import add_submission, is_replay


def request_handover(db: Session, caller: Caller, request: HandoverRequest) -> None:
    """Store the declaration, unless `request` is a replay of a stored one."""
    agent = lock_agent(db, get_accessible_agent(db, caller, request.agent_id).id)
    if is_replay(db, SubmissionKind.HANDOVER, caller.id, request):
        return
    consume_pin_proof(db, caller.session_id, request.pin_proof)
    if open_id := find_open_handover_id(db, agent.id):
        raise ApiError(ErrorCode.REQUEST_ALREADY_OPEN, f"handover {open_id} of agent {agent.id} is undecided")
    if errors := _list_amount_errors(db, agent.id, request.amount_minor):
        raise errors[0]
    add_submission(db, SubmissionKind.HANDOVER, caller, request, agent_id=agent.id, branch_id=agent.branch_id)
    db.add(Handover(id=request.id, amount_minor=request.amount_minor))


def list_blockers(db: Session, submission: Submission, _supervisor: Profile) -> list[ApiError]:
    """A reversal may have lowered the cash on hand since the declaration."""
    return _list_amount_errors(db, submission.agent_id, db.get_one(Handover, submission.id).amount_minor)


def post_handover(db: Session, submission: Submission) -> None:
    journal = Journal(
        JournalKind.HANDOVER,
        source_id=submission.id,
        debit_account_id=submission.branch_id,
        credit_account_id=submission.agent_id,
        amount_minor=db.get_one(Handover, submission.id).amount_minor,
    )
    post_journals(db, [journal], get_utc_now())


def record_counted_amount(db: Session, submission: Submission, fields: DecisionFields) -> None:
    if fields.counted_amount_minor is None:
        raise InvalidFieldError(
            "countedAmountMinor", "missing", "rejecting a handover needs the amount counted"
        )
    db.get_one(Handover, submission.id).counted_amount_minor = fields.counted_amount_minor


def select_summaries(submission_ids: Sequence[str]) -> Select[*tuple[Any, ...]]:
    return (
        select(Handover.id, Agent.name.label("title"), Handover.amount_minor)
        .join(Submission, Submission.id == Handover.id)
        .join(Agent, Agent.id == Submission.agent_id)
        .where(Handover.id.in_(submission_ids))
    )


def load_detail(db: Session, fields: SubmissionFields) -> HandoverDetail:
    handover = db.get_one(Handover, fields.id)
    return HandoverDetail(
        **dict(fields),
        amount_minor=handover.amount_minor,
        counted_amount_minor=handover.counted_amount_minor,
        cash_on_hand_minor=get_cash_on_hand(db, fields.agent_id),
    )


def _list_amount_errors(db: Session, agent_id: str, amount_minor: int) -> list[ApiError]:
    cash_on_hand_minor = get_cash_on_hand(db, agent_id)
    if amount_minor <= cash_on_hand_minor:
        return []
    message = f"amountMinor {amount_minor} exceeds the cash on hand {cash_on_hand_minor}"
    return [ApiError(ErrorCode.EXCEEDS_CASH_ON_HAND, message, limit_minor=max(cash_on_hand_minor, 0))]
