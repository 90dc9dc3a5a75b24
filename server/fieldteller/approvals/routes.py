from typing import Annotated

from fastapi import APIRouter, Query

from fieldteller.approvals import decisions, queries
from fieldteller.approvals.schemas import (
    Approval,
    ApprovalCounts,
    ApprovalListQuery,
    SubmissionDetail,
    SubmissionListQuery,
    SubmissionSummary,
)
from fieldteller.auth.dependencies import CurrentAgent, CurrentSupervisor
from fieldteller.context import Context
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Id, Page
from fieldteller.submissions.queries import match_visible_submissions
from fieldteller.submissions.schemas import DecisionRequest

router = APIRouter(tags=["approvals"])


@router.get("/approvals", dependencies=[READ_SLOT])
def list_approvals(
    context: Context, caller: CurrentSupervisor, query: Annotated[ApprovalListQuery, Query()]
) -> Page[SubmissionSummary]:
    """Submitted items, oldest first. With `isDecided`, decided items, latest decision first."""
    with context.database.read() as db:
        return queries.list_approvals(db, caller, query)


@router.get("/approvals/counts", dependencies=[READ_SLOT])
def count_approvals(context: Context, caller: CurrentSupervisor) -> ApprovalCounts:
    with context.database.read() as db:
        return queries.count_approvals(db, caller)


@router.get("/approvals/{submission_id}", dependencies=[READ_SLOT])
def get_approval(context: Context, caller: CurrentSupervisor, submission_id: Id) -> Approval:
    with context.database.read() as db:
        return decisions.get_approval(db, caller, submission_id)


@router.post("/approvals/{submission_id}/decision")
def decide_submission(
    context: Context, caller: CurrentSupervisor, submission_id: Id, request: DecisionRequest
) -> SubmissionDetail:
    """A replay of the caller's own decision returns the stored result. Any other second decision is a 409."""
    with context.database.write() as db:
        decisions.decide_submission(db, caller, submission_id, request)
        return queries.get_submission_detail(db, submission_id)


@router.get("/submissions", dependencies=[READ_SLOT])
def list_submissions(
    context: Context, caller: CurrentAgent, query: Annotated[SubmissionListQuery, Query()]
) -> Page[SubmissionSummary]:
    """The caller's own submissions, newest first."""
    with context.database.read() as db:
        return queries.list_agent_submissions(db, caller.id, query)


@router.get("/submissions/{submission_id}", dependencies=[READ_SLOT])
def get_submission(context: Context, caller: CurrentAgent, submission_id: Id) -> SubmissionDetail:
    with context.database.read() as db:
        return queries.get_submission_detail(db, submission_id, match_visible_submissions(db, caller))
