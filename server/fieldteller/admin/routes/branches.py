from fastapi import APIRouter, Response

from fieldteller.admin.forms.base import create_record_choices
from fieldteller.admin.forms.team import BranchForm, NewBranchForm
from fieldteller.admin.views import FORM_METHODS, SignedInView
from fieldteller.agents.directory import list_agents
from fieldteller.bank import branches
from fieldteller.bank.models import Branch
from fieldteller.bank.service import get_current_business_date
from fieldteller.records import get_record
from fieldteller.reports.collections import get_totals_by_branch_id
from fieldteller.schemas import Id

router = APIRouter(prefix="/branches")


@router.get("")
def list_branches(view: SignedInView) -> Response:
    with view.context.database.read() as db:
        return view.render(
            "branches/list.html",
            branches=branches.list_branches(db),
            agents={agent.id: agent for agent in list_agents(db)},
            totals=get_totals_by_branch_id(db, get_current_business_date(db)),
        )


@router.api_route("/new", methods=FORM_METHODS)
def add_branch(view: SignedInView) -> Response:
    form = NewBranchForm(view.form_data, view.bank)
    if form.validate_submission():
        with form.catch_api_error(), view.context.database.write() as db:
            branches.add_branch(db, form.name.data, view.administrator.id)
            return view.redirect("/branches", "branch_added")
    return view.render("branches/form.html", form=form, branch=None)


@router.api_route("/{branch_id}", methods=FORM_METHODS)
def edit_branch(view: SignedInView, branch_id: Id) -> Response:
    with view.context.database.read() as db:
        branch = get_record(db, Branch, branch_id)
        supervisors = [agent for agent in list_agents(db) if branches.can_cover_branch(agent, branch_id)]
    form = BranchForm(view.form_data, view.bank, branch)
    form.covering_supervisor_id.choices = create_record_choices(supervisors, "Nobody")
    if form.validate_submission():
        with form.catch_api_error(), view.context.database.write() as db:
            branches.update_branch(
                db, branch_id, form.name.data, form.covering_supervisor_id.data, view.administrator.id
            )
            return view.redirect("/branches", "saved")
    return view.render("branches/form.html", form=form, branch=branch)
