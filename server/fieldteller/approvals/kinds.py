"""The functions that are specific to each kind of submission."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from fieldteller.account_openings import service as account_openings
from fieldteller.agents.schemas import Profile
from fieldteller.approvals.schemas import SubmissionDetail
from fieldteller.cash import handovers, returns, reversals
from fieldteller.errors import ApiError
from fieldteller.loans import service as loans
from fieldteller.merchants import service as merchants
from fieldteller.submissions.models import Submission, SubmissionKind
from fieldteller.submissions.schemas import DecisionFields, SubmissionFields


@dataclass(frozen=True)
class KindFunctions:
    """The two effects run in the decision's database transaction, with the submission's agent locked."""

    # Selects `id`, `title` and any optional field of `SubmissionSummary` for the given submission ids.
    select_summaries: Callable[[Sequence[str]], Select[*tuple[Any, ...]]]
    load_detail: Callable[[Session, SubmissionFields], SubmissionDetail]
    # Returns the errors that stop the given supervisor from approving.
    list_blockers: Callable[[Session, Submission, Profile], list[ApiError]] | None = None
    apply_approval: Callable[[Session, Submission], None] | None = None
    apply_rejection: Callable[[Session, Submission, DecisionFields], None] | None = None


FUNCTIONS_BY_KIND = {
    SubmissionKind.LOAN: KindFunctions(
        select_summaries=loans.select_summaries,
        load_detail=loans.load_detail,
        list_blockers=loans.list_blockers,
    ),
    SubmissionKind.ACCOUNT_OPENING: KindFunctions(
        select_summaries=account_openings.select_summaries,
        load_detail=account_openings.load_detail,
        apply_approval=account_openings.open_account,
    ),
    SubmissionKind.MERCHANT: KindFunctions(
        select_summaries=merchants.select_summaries,
        load_detail=merchants.load_detail,
        apply_rejection=merchants.release_registration_no,
    ),
    SubmissionKind.HANDOVER: KindFunctions(
        select_summaries=handovers.select_summaries,
        load_detail=handovers.load_detail,
        list_blockers=handovers.list_blockers,
        apply_approval=handovers.post_handover,
        apply_rejection=handovers.record_counted_amount,
    ),
    SubmissionKind.REVERSAL: KindFunctions(
        select_summaries=reversals.select_summaries,
        load_detail=reversals.load_detail,
        list_blockers=reversals.list_blockers,
        apply_approval=reversals.post_reversal,
    ),
    SubmissionKind.CASH_RETURN: KindFunctions(
        select_summaries=returns.select_summaries,
        load_detail=returns.load_detail,
        list_blockers=returns.list_blockers,
        apply_approval=returns.settle_owed_cash,
    ),
}
