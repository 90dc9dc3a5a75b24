from fastapi import APIRouter, Response

from fieldteller.admin.forms.base import create_choices, create_record_choices
from fieldteller.admin.forms.filters import AuditFilterForm
from fieldteller.admin.views import SignedInView
from fieldteller.administrators.service import list_administrators
from fieldteller.agents.directory import list_agents
from fieldteller.audit import queries
from fieldteller.clock import get_day_end, get_day_start
from fieldteller.reports.submissions import get_submission_summaries

router = APIRouter(prefix="/audit")


@router.get("")
def list_audit_events(view: SignedInView) -> Response:
    form = AuditFilterForm(view.request.query_params, view.bank)
    with view.context.database.read() as db:
        form.action.choices = create_choices(queries.list_actions(db), "Any event")
        form.actor_id.choices = create_record_choices([*list_administrators(db), *list_agents(db)], "Anyone")
        events, next_cursor = (
            queries.fetch_audit_page(db, _create_filter(form), view.get_page_query())
            if form.validate()
            else ([], None)
        )
        submission_ids = [event.subject_id for event in events if event.action.startswith("submission.")]
        return view.render(
            "audit.html",
            form=form,
            events=events,
            next_cursor=next_cursor,
            names=queries.get_record_names(db, events),
            submissions=get_submission_summaries(db, submission_ids),
        )


def _create_filter(form: AuditFilterForm) -> queries.AuditFilter:
    time_zone = form.bank.time_zone
    return queries.AuditFilter(
        action=form.action.data,
        actor_id=form.actor_id.data,
        start_at=get_day_start(form.date_from.data, time_zone) if form.date_from.data else None,
        end_at=get_day_end(form.date_to.data, time_zone) if form.date_to.data else None,
    )
