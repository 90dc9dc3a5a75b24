"""The steps that creating any kind of submission shares. The caller holds `lock_agent` for its agent."""

from collections.abc import Iterable
from hashlib import sha256

from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.audit.service import record_audit_event
from fieldteller.errors import ApiError, ErrorCode, IdConflictError, InvalidFieldError
from fieldteller.schemas import ApiModel
from fieldteller.submissions.models import Submission, SubmissionKind, SubmissionStatus, SubmissionUpload
from fieldteller.submissions.queries import get_submission_fields
from fieldteller.submissions.schemas import CorrectableRequest, SubmissionRequest
from fieldteller.uploads.service import reference_upload


def hash_request(request: ApiModel) -> str:
    """The PIN proof is not content: a retry carries a new one."""
    return sha256(request.model_dump_json(exclude={"pin_proof"}, exclude_none=True).encode()).hexdigest()


def is_replay(db: Session, kind: SubmissionKind, requester_id: str, request: SubmissionRequest) -> bool:
    """Raise `IdConflictError` when `request.id` is stored with another kind, requester or content."""
    stored = db.get(Submission, request.id)
    if stored is None:
        return False
    if (stored.kind, stored.requester_id, stored.request_hash) != (kind, requester_id, hash_request(request)):
        raise IdConflictError(request.id)
    return True


def add_submission(
    db: Session,
    kind: SubmissionKind,
    requester: Profile,
    request: SubmissionRequest,
    *,
    agent_id: str | None = None,
    branch_id: str | None = None,
) -> Submission:
    """Store the shared row and its audit event. `agent_id` and `branch_id` default to the requester's."""
    submission = Submission(
        id=request.id,
        kind=kind,
        agent_id=agent_id or requester.id,
        requester_id=requester.id,
        branch_id=branch_id or requester.branch_id,
        request_hash=hash_request(request),
    )
    if isinstance(request, CorrectableRequest) and request.correction_of:
        _validate_correction(db, submission, request.correction_of)
        submission.correction_of = request.correction_of
    db.add(submission)
    db.flush()
    record_status_event(db, submission, requester.id)
    return submission


def attach_uploads(db: Session, submission: Submission, field: str, urls: Iterable[str]) -> None:
    """Accept only the requester's own uploads. `field` is the request field that holds `urls`."""
    for url in urls:
        upload_id = reference_upload(db, submission.requester_id, url, field)
        db.merge(SubmissionUpload(upload_id=upload_id, submission_id=submission.id))


def record_status_event(db: Session, submission: Submission, actor_id: str) -> None:
    record_audit_event(
        db,
        f"submission.{submission.status}",
        actor_id=actor_id,
        subject_id=submission.id,
        branch_id=submission.branch_id,
        details={"kind": submission.kind, "agentId": submission.agent_id},
    )


def _validate_correction(db: Session, correction: Submission, original_id: str) -> None:
    original = db.get(Submission, original_id)
    if (
        original is None
        or original.kind != correction.kind
        or original.agent_id != correction.agent_id
        or original.status != SubmissionStatus.REJECTED
    ):
        raise InvalidFieldError(
            "correctionOf",
            "not_correctable",
            f"correctionOf is not a rejected {correction.kind} of agent {correction.agent_id}",
        )
    if get_submission_fields(db, original_id).correction_id:
        raise ApiError(ErrorCode.ALREADY_CORRECTED, f"submission {original_id} already has a correction")
