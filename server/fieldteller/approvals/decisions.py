"""Approving and rejecting submissions."""

from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.approvals.kinds import FUNCTIONS_BY_KIND
from fieldteller.approvals.queries import get_submission_detail
from fieldteller.approvals.schemas import Approval
from fieldteller.auth.schemas import Caller
from fieldteller.clock import get_utc_now
from fieldteller.errors import ApiError, ErrorBody, ErrorCode, InvalidFieldError
from fieldteller.pin.proofs import consume_pin_proof
from fieldteller.submissions.models import Submission, SubmissionStatus
from fieldteller.submissions.queries import get_submission_fields, match_supervised_submissions
from fieldteller.submissions.schemas import Decision, DecisionFields, DecisionRequest
from fieldteller.submissions.service import hash_request, record_status_event


def get_approval(db: Session, supervisor: Profile, submission_id: str) -> Approval:
    detail = get_submission_detail(db, submission_id, match_supervised_submissions(db, supervisor))
    errors = []
    if detail.status == SubmissionStatus.SUBMITTED:
        submission = db.get_one(Submission, submission_id)
        errors = _list_blockers(db, submission, supervisor, Decision.APPROVE)
    blockers = [
        ErrorBody.model_validate({"error_code": error.code, "message": error.message, **error.details})
        for error in errors
    ]
    return Approval(submission=detail, blockers=blockers)


def decide_submission(db: Session, caller: Caller, submission_id: str, request: DecisionRequest) -> None:
    """Store the decision, unless `request` is a replay of the caller's stored one."""
    fields = get_submission_fields(db, submission_id, match_supervised_submissions(db, caller))
    # The agent's lock serialises concurrent decisions, so the row is read after taking it.
    lock_agent(db, fields.agent_id)
    submission = db.get_one(Submission, submission_id)
    if submission.status == SubmissionStatus.SUBMITTED:
        consume_pin_proof(db, caller.session_id, request.pin_proof)
        apply_decision(db, submission, caller, request)
    elif (submission.decided_by, submission.decision_hash) != (caller.id, hash_request(request)):
        raise ApiError(
            ErrorCode.ALREADY_DECIDED, f"submission {submission_id} is already {submission.status}"
        )


def apply_decision(db: Session, submission: Submission, supervisor: Profile, fields: DecisionFields) -> None:
    """Check the rules, then store the decision with its effect and its audit event."""
    is_approval = fields.decision == Decision.APPROVE
    if not is_approval and not fields.reason:
        raise InvalidFieldError("reason", "missing", "a rejection needs a reason")
    if blockers := _list_blockers(db, submission, supervisor, fields.decision):
        raise blockers[0]

    submission.status = SubmissionStatus.APPROVED if is_approval else SubmissionStatus.REJECTED
    submission.reason = fields.reason or None
    submission.decided_by = supervisor.id
    submission.decided_at = get_utc_now()
    submission.decision_hash = hash_request(fields)
    functions = FUNCTIONS_BY_KIND[submission.kind]
    if is_approval and functions.apply_approval:
        functions.apply_approval(db, submission)
    if not is_approval and functions.apply_rejection:
        functions.apply_rejection(db, submission, fields)
    record_status_event(db, submission, supervisor.id)


def _list_blockers(
    db: Session, submission: Submission, supervisor: Profile, decision: Decision
) -> list[ApiError]:
    """Nobody decides their own submission. The rules of its kind restrict only an approval."""
    blockers = []
    if supervisor.id in (submission.agent_id, submission.requester_id):
        message = f"supervisor {supervisor.id} is the agent or requester of submission {submission.id}"
        blockers.append(ApiError(ErrorCode.OWN_SUBMISSION, message))
    list_kind_blockers = FUNCTIONS_BY_KIND[submission.kind].list_blockers
    if decision == Decision.APPROVE and list_kind_blockers:
        blockers += list_kind_blockers(db, submission, supervisor)
    return blockers
