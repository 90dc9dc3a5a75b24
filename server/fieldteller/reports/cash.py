"""The cash that agents hold, grouped by branch, with what each branch has received from them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.approvals.queries import list_agent_submissions
from fieldteller.approvals.schemas import SubmissionListQuery
from fieldteller.bank.models import Branch
from fieldteller.cash import handovers
from fieldteller.cash.models import Handover
from fieldteller.cash.positions import list_agent_cash
from fieldteller.cash.schemas import AgentCash, HandoverDetail
from fieldteller.ledger.service import get_balances
from fieldteller.submissions.models import SubmissionKind
from fieldteller.submissions.queries import get_submission_fields


class AgentCashRow(AgentCash):
    open_handover_minor: int | None


@dataclass(frozen=True)
class CashTotals:
    """A negative balance is `owed_to_agents_minor`, and never offsets the cash that another agent holds."""

    cash_on_hand_minor: int
    owed_to_agents_minor: int
    owed_to_customers_minor: int
    open_handover_minor: int
    holder_count: int
    held_since: datetime | None


@dataclass(frozen=True)
class BranchCash:
    branch: Branch
    rows: list[AgentCashRow]
    totals: CashTotals
    handed_over_minor: int


@dataclass(frozen=True)
class CashReport:
    branches: list[BranchCash]
    totals: CashTotals
    handed_over_minor: int


def create_cash_report(db: Session, branches: Sequence[Branch]) -> CashReport:
    """A deactivated agent is listed only while their cash is unsettled."""
    branch_ids = [branch.id for branch in branches]
    rows = [
        row
        for row in _add_handover_amounts(db, list_agent_cash(db, Agent.branch_id.in_(branch_ids)))
        if row.is_active or row.cash_on_hand_minor or row.owed_to_customers_minor or row.open_handover_id
    ]
    rows_by_branch_id = defaultdict(list)
    for row in rows:
        rows_by_branch_id[row.branch_id].append(row)
    # A handover debits the branch's account, and debits are negative.
    balances = get_balances(db, branch_ids)
    return CashReport(
        branches=[
            BranchCash(
                branch,
                rows_by_branch_id[branch.id],
                _calculate_totals(rows_by_branch_id[branch.id]),
                -balances[branch.id],
            )
            for branch in branches
        ],
        totals=_calculate_totals(rows),
        handed_over_minor=-sum(balances.values()),
    )


def get_agent_cash(db: Session, agent_id: str) -> AgentCashRow:
    [row] = _add_handover_amounts(db, list_agent_cash(db, Agent.id == agent_id))
    return row


def list_latest_handovers(db: Session, agent_id: str, count: int) -> list[HandoverDetail]:
    page = list_agent_submissions(
        db, agent_id, SubmissionListQuery(kind=SubmissionKind.HANDOVER, limit=count)
    )
    return [handovers.load_detail(db, get_submission_fields(db, summary.id)) for summary in page.items]


def _add_handover_amounts(db: Session, items: Sequence[AgentCash]) -> list[AgentCashRow]:
    handover_ids = [item.open_handover_id for item in items if item.open_handover_id]
    statement = select(Handover.id, Handover.amount_minor).where(Handover.id.in_(handover_ids))
    amounts_by_id: dict[str | None, int] = dict(db.execute(statement).all())
    return [
        AgentCashRow(**dict(item), open_handover_minor=amounts_by_id.get(item.open_handover_id))
        for item in items
    ]


def _calculate_totals(rows: Sequence[AgentCashRow]) -> CashTotals:
    return CashTotals(
        cash_on_hand_minor=sum(max(row.cash_on_hand_minor, 0) for row in rows),
        owed_to_agents_minor=sum(max(-row.cash_on_hand_minor, 0) for row in rows),
        owed_to_customers_minor=sum(row.owed_to_customers_minor for row in rows),
        open_handover_minor=sum(row.open_handover_minor or 0 for row in rows),
        holder_count=sum(row.cash_on_hand_minor > 0 for row in rows),
        held_since=min((row.held_since for row in rows if row.held_since), default=None),
    )
