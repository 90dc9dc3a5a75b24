from fastapi import APIRouter, Response

from fieldteller.admin.chart import CHART_DAY_COUNT, create_chart
from fieldteller.admin.checklist import list_setup_steps
from fieldteller.admin.views import SignedInView
from fieldteller.agents.directory import list_agents
from fieldteller.bank.branches import list_branches
from fieldteller.bank.service import get_current_business_date
from fieldteller.pagination import PageQuery
from fieldteller.reports import collections
from fieldteller.reports.submissions import get_undecidable_submissions
from fieldteller.transactions.queries import fetch_transaction_page

FAILURE_ROW_COUNT = 5

router = APIRouter()


@router.get("/")
def show_overview(view: SignedInView) -> Response:
    with view.context.database.read() as db:
        today = get_current_business_date(db)
        totals_by_date = collections.get_totals_by_date(db, today, CHART_DAY_COUNT)
        first_date = min(totals_by_date)
        failure_page = fetch_transaction_page(
            db, PageQuery(limit=FAILURE_ROW_COUNT), collections.create_failure_condition(first_date)
        )
        return view.render(
            "overview/page.html",
            setup_steps=list_setup_steps(db),
            today=today,
            chart=create_chart(totals_by_date, view.bank.minor_units),
            branches={branch.id: branch for branch in list_branches(db)},
            agents={agent.id: agent for agent in list_agents(db)},
            branch_totals=collections.get_totals_by_branch_id(db, today),
            agent_totals=collections.get_totals_by_agent_id(db, today),
            failures=failure_page.items,
            failure_count=collections.count_failures(db, first_date),
            undecidable_submissions=get_undecidable_submissions(db),
        )
