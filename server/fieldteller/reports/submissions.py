"""Submissions as the back office sees them: by id, and those that no supervisor may decide."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session, aliased

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.approvals.queries import load_summaries
from fieldteller.approvals.schemas import SubmissionSummary
from fieldteller.bank.models import Branch
from fieldteller.cash.models import Reversal
from fieldteller.loans.models import LoanApplication
from fieldteller.submissions.models import Submission, SubmissionStatus
from fieldteller.submissions.queries import SELECT_SUBMISSION_FIELDS
from fieldteller.transactions.models import Transaction

MAX_ROW_COUNT = 10

_Supervisor = aliased(Agent)

# The amount that an approval limit applies to, or 0 for a kind that has none.
_LIMITED_AMOUNT = func.coalesce(
    select(LoanApplication.amount_minor).where(LoanApplication.id == Submission.id).scalar_subquery(),
    select(Transaction.amount_minor)
    .join(Reversal, Reversal.transaction_id == Transaction.id)
    .where(Reversal.id == Submission.id)
    .scalar_subquery(),
    0,
)
# Null when the branch has no active supervisor besides the submission's agent and requester.
_HIGHEST_LIMIT = (
    select(func.max(_Supervisor.approval_limit_minor))
    .where(
        or_(_Supervisor.branch_id == Branch.id, _Supervisor.id == Branch.covering_supervisor_id),
        _Supervisor.role == AgentRole.SUPERVISOR,
        _Supervisor.is_active,
        _Supervisor.id.not_in([Submission.agent_id, Submission.requester_id]),
    )
    .scalar_subquery()
)


@dataclass(frozen=True)
class UndecidableSubmissions:
    total_count: int
    # The oldest ones, each with the highest approval limit available to it.
    items: list[tuple[SubmissionSummary, int | None]]


def get_submission_summaries(
    db: Session, submission_ids: Collection[str | None]
) -> dict[str, SubmissionSummary]:
    rows = db.execute(SELECT_SUBMISSION_FIELDS.where(Submission.id.in_(submission_ids))).all()
    return {summary.id: summary for summary in load_summaries(db, rows)}


def get_undecidable_submissions(db: Session) -> UndecidableSubmissions:
    rows = db.execute(
        SELECT_SUBMISSION_FIELDS.add_columns(
            _HIGHEST_LIMIT.label("highest_limit_minor"), func.count().over().label("total_count")
        )
        .where(
            # Listing every branch lets the database seek the index that starts with `branch_id`.
            Submission.branch_id.in_(select(Branch.id).correlate(None)),
            Submission.status == SubmissionStatus.SUBMITTED,
            func.coalesce(_HIGHEST_LIMIT, -1) < _LIMITED_AMOUNT,
        )
        .order_by(Submission.created_at)
        .limit(MAX_ROW_COUNT)
    ).all()
    items = list(zip(load_summaries(db, rows), (row.highest_limit_minor for row in rows), strict=True))
    return UndecidableSubmissions(rows[0].total_count if rows else 0, items)
