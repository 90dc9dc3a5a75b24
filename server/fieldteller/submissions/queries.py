"""Reading the fields that every kind of submission shares."""

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session, aliased

from fieldteller.agents.models import Agent
from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import list_supervised_branch_ids
from fieldteller.bank.models import Branch
from fieldteller.errors import NotFoundError
from fieldteller.submissions.models import Submission
from fieldteller.submissions.schemas import SubmissionFields

_Requester = aliased(Agent)
_Decider = aliased(Agent)
_Correction = aliased(Submission)

# Each row validates as `SubmissionFields`.
SELECT_SUBMISSION_FIELDS = (
    select(
        *Submission.__table__.columns,
        Agent.name.label("agent_name"),
        _Requester.name.label("requester_name"),
        _Decider.name.label("decided_by_name"),
        Branch.name.label("branch_name"),
        _Correction.id.label("correction_id"),
    )
    .select_from(Submission)
    .join(Agent, Agent.id == Submission.agent_id)
    .join(_Requester, _Requester.id == Submission.requester_id)
    .join(Branch, Branch.id == Submission.branch_id)
    .outerjoin(_Decider, _Decider.id == Submission.decided_by)
    .outerjoin(_Correction, _Correction.correction_of == Submission.id)
)

IS_CORRECTED = select(_Correction.id).where(_Correction.correction_of == Submission.id).exists()


def match_supervised_submissions(db: Session, viewer: Profile) -> ColumnElement[bool]:
    return Submission.branch_id.in_(list_supervised_branch_ids(db, viewer))


def match_visible_submissions(db: Session, viewer: Profile) -> ColumnElement[bool]:
    return or_(Submission.agent_id == viewer.id, match_supervised_submissions(db, viewer))


def get_submission_fields(
    db: Session, submission_id: str, *conditions: ColumnElement[bool]
) -> SubmissionFields:
    """Raise `NotFoundError` unless the submission exists and matches `conditions`."""
    row = db.execute(SELECT_SUBMISSION_FIELDS.where(Submission.id == submission_id, *conditions)).first()
    if row is None:
        raise NotFoundError("submission", submission_id)
    return SubmissionFields.model_validate(row)
