from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from fieldteller.admin.forms.filters import ExportForm
from fieldteller.admin.templating import create_download_headers
from fieldteller.admin.views import SignedInView
from fieldteller.clock import get_business_date, get_utc_now
from fieldteller.exports.service import ExportKind, start_export

router = APIRouter(prefix="/exports")


@router.get("")
def show_exports(view: SignedInView) -> Response:
    form = ExportForm(None, view.bank)
    form.date_from.data = form.date_to.data = get_business_date(get_utc_now(), view.bank.time_zone)
    return view.render("exports.html", form=form)


@router.get("/{kind}.csv")
def download_export(view: SignedInView, kind: ExportKind) -> Response:
    form = ExportForm(view.request.query_params, view.bank)
    if not (form.validate() and form.date_from.data and form.date_to.data):
        return view.render("exports.html", form=form)
    export = start_export(
        view.context.database, kind, form.date_from.data, form.date_to.data, view.administrator.id
    )
    headers = create_download_headers(export.file_name)
    return StreamingResponse(export.chunks, media_type="text/csv", headers=headers)
