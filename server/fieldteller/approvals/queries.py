"""Lists and details across every kind of submission."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.approvals.kinds import FUNCTIONS_BY_KIND
from fieldteller.approvals.schemas import (
    ApprovalCounts,
    ApprovalListQuery,
    SubmissionDetail,
    SubmissionListQuery,
    SubmissionSummary,
)
from fieldteller.pagination import fetch_page
from fieldteller.schemas import Page
from fieldteller.submissions.models import Submission, SubmissionStatus
from fieldteller.submissions.queries import (
    SELECT_SUBMISSION_FIELDS,
    get_submission_fields,
    match_supervised_submissions,
)


def get_submission_detail(
    db: Session, submission_id: str, *conditions: ColumnElement[bool]
) -> SubmissionDetail:
    fields = get_submission_fields(db, submission_id, *conditions)
    return FUNCTIONS_BY_KIND[fields.kind].load_detail(db, fields)


def list_approvals(db: Session, supervisor: Profile, query: ApprovalListQuery) -> Page[SubmissionSummary]:
    statement = SELECT_SUBMISSION_FIELDS.where(match_supervised_submissions(db, supervisor))
    if query.kind:
        statement = statement.where(Submission.kind == query.kind)
    if query.is_decided:
        statement = statement.where(Submission.decided_at.is_not(None))
        rows, next_cursor = fetch_page(db, statement, [Submission.decided_at, Submission.id], query)
    else:
        statement = statement.where(Submission.status == SubmissionStatus.SUBMITTED)
        rows, next_cursor = fetch_page(
            db, statement, [Submission.created_at, Submission.id], query, is_descending=False
        )
    return Page(items=load_summaries(db, rows), next_cursor=next_cursor)


def list_agent_submissions(db: Session, agent_id: str, query: SubmissionListQuery) -> Page[SubmissionSummary]:
    statement = SELECT_SUBMISSION_FIELDS.where(Submission.agent_id == agent_id)
    if query.kind:
        statement = statement.where(Submission.kind == query.kind)
    if query.status:
        statement = statement.where(Submission.status == query.status)
    rows, next_cursor = fetch_page(db, statement, [Submission.created_at, Submission.id], query)
    return Page(items=load_summaries(db, rows), next_cursor=next_cursor)


def count_approvals(db: Session, supervisor: Profile) -> ApprovalCounts:
    rows = db.execute(
        select(Submission.kind, func.count())
        .where(match_supervised_submissions(db, supervisor), Submission.status == SubmissionStatus.SUBMITTED)
        .group_by(Submission.kind)
    )
    counts_by_kind = {kind.value: count for kind, count in rows}
    return ApprovalCounts(total_count=sum(counts_by_kind.values()), counts_by_kind=counts_by_kind)


def load_summaries(db: Session, rows: Sequence[Row[*tuple[Any, ...]]]) -> list[SubmissionSummary]:
    """Complete rows of `SELECT_SUBMISSION_FIELDS`, with one query for each kind among them."""
    kind_values_by_id = {}
    for kind in {row.kind for row in rows}:
        statement = FUNCTIONS_BY_KIND[kind].select_summaries([row.id for row in rows if row.kind == kind])
        kind_values_by_id.update({row.id: row._asdict() for row in db.execute(statement)})
    return [SubmissionSummary.model_validate(row._asdict() | kind_values_by_id[row.id]) for row in rows]
