from fastapi import APIRouter, Response

from fieldteller.admin.chart import CHART_DAY_COUNT, create_chart
from fieldteller.admin.forms.base import create_record_choices
from fieldteller.admin.forms.team import AgentFilterForm, AgentForm
from fieldteller.admin.views import FORM_METHODS, SignedInView, View
from fieldteller.agents import administration, directory
from fieldteller.agents.administration import AgentFields
from fieldteller.agents.models import Agent
from fieldteller.agents.service import get_profile
from fieldteller.bank.branches import list_branches
from fieldteller.bank.service import get_current_business_date
from fieldteller.invitations.service import list_invited_user_ids
from fieldteller.pagination import PageQuery
from fieldteller.records import get_record
from fieldteller.reports import collections
from fieldteller.reports.cash import get_agent_cash, list_latest_handovers
from fieldteller.schemas import Id
from fieldteller.transactions.models import Transaction
from fieldteller.transactions.queries import fetch_transaction_page

RECENT_TRANSACTION_COUNT = 7
RECENT_HANDOVER_COUNT = 3

router = APIRouter(prefix="/agents")


@router.get("")
def list_agents(view: SignedInView) -> Response:
    form = AgentFilterForm(view.request.query_params, view.bank)
    with view.context.database.read() as db:
        branches = list_branches(db)
        form.branch_id.choices = create_record_choices(branches, "Any branch")
        agents, next_cursor = (
            directory.fetch_agent_page(db, directory.AgentFilter(**form.data), view.get_page_query())
            if form.validate()
            else ([], None)
        )
        agent_ids = [agent.id for agent in agents]
        return view.render(
            "agents/list.html",
            form=form,
            agents=agents,
            next_cursor=next_cursor,
            branches={branch.id: branch for branch in branches},
            invited_ids=list_invited_user_ids(db, agent_ids),
            sign_in_times=directory.get_last_sign_in_times(db, agent_ids),
            totals=collections.get_totals_by_agent_id(db, get_current_business_date(db)),
        )


@router.api_route("/new", methods=FORM_METHODS)
def invite_agent(view: SignedInView) -> Response:
    form = _create_agent_form(view, None)
    if form.validate_submission():
        with form.catch_api_error(), view.context.database.write() as db:
            agent = administration.invite_agent(
                db, view.context.settings, AgentFields(**form.data), view.administrator.id
            )
            return view.redirect(f"/agents/{agent.id}", "invited")
    return view.render("agents/form.html", form=form, agent=None)


@router.get("/{agent_id}")
def show_agent(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.read() as db:
        agent = get_record(db, Agent, agent_id)
        today = get_current_business_date(db)
        totals_by_date = collections.get_totals_by_date(db, today, CHART_DAY_COUNT, agent_id)
        recent_page = fetch_transaction_page(
            db, PageQuery(limit=RECENT_TRANSACTION_COUNT), Transaction.agent_id == agent_id
        )
        return view.render(
            "agents/detail.html",
            agent=agent,
            profile=get_profile(db, agent_id),
            covered_branches=[
                branch for branch in list_branches(db) if branch.covering_supervisor_id == agent_id
            ],
            invited_ids=list_invited_user_ids(db, [agent_id]),
            last_signed_in_at=directory.get_last_sign_in_times(db, [agent_id])[agent_id],
            last_synced_at=directory.get_last_sync_time(db, agent_id),
            chart=create_chart(totals_by_date, view.bank.minor_units),
            transactions=recent_page.items,
            cash=get_agent_cash(db, agent_id),
            handovers=list_latest_handovers(db, agent_id, RECENT_HANDOVER_COUNT),
        )


@router.api_route("/{agent_id}/edit", methods=FORM_METHODS)
def edit_agent(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.read() as db:
        agent = get_record(db, Agent, agent_id)
    form = _create_agent_form(view, agent)
    if form.validate_submission():
        with form.catch_api_error(), view.context.database.write() as db:
            administration.update_agent(
                db, view.context.settings, agent_id, AgentFields(**form.data), view.administrator.id
            )
            return view.redirect(f"/agents/{agent_id}", "saved")
    return view.render("agents/form.html", form=form, agent=agent)


@router.post("/{agent_id}/deactivate")
def deactivate_agent(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.write() as db:
        administration.deactivate_agent(db, agent_id, view.administrator.id)
    return view.redirect(f"/agents/{agent_id}", "deactivated")


@router.post("/{agent_id}/reactivate")
def reactivate_agent(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.write() as db:
        administration.reactivate_agent(db, agent_id, view.administrator.id)
    return view.redirect(f"/agents/{agent_id}", "reactivated")


@router.post("/{agent_id}/reset-password")
def reset_password(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.write() as db:
        administration.reset_password(db, view.context.settings, agent_id, view.administrator.id)
    return view.redirect(f"/agents/{agent_id}", "invited")


@router.post("/{agent_id}/reset-pin")
def reset_pin(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.write() as db:
        administration.reset_pin(db, agent_id, view.administrator.id)
    return view.redirect(f"/agents/{agent_id}", "pin_reset")


@router.post("/{agent_id}/phone-lost")
def report_phone_lost(view: SignedInView, agent_id: Id) -> Response:
    with view.context.database.write() as db:
        administration.report_phone_lost(db, agent_id, view.administrator.id)
    return view.redirect(f"/agents/{agent_id}", "phone_lost")


def _create_agent_form(view: View, agent: Agent | None) -> AgentForm:
    form = AgentForm(view.form_data, view.bank, agent)
    with view.context.database.read() as db:
        form.branch_id.choices = create_record_choices(list_branches(db), "Choose a branch")
    return form
