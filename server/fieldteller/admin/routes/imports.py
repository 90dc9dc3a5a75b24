from fastapi import APIRouter, Response

from fieldteller.admin.forms.imports import ImportForm
from fieldteller.admin.templating import create_download_headers
from fieldteller.admin.views import FORM_METHODS, SignedInView
from fieldteller.bank.administration import is_currency_fixed
from fieldteller.bank.branches import list_branches
from fieldteller.imports import pending, service, templates
from fieldteller.imports.columns import COLUMNS
from fieldteller.imports.tables import MAX_FILE_BYTE_COUNT
from fieldteller.schemas import Id
from fieldteller.uploads.routes import UploadRoute

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class ImportRoute(UploadRoute):
    # Above the file limit, so that an oversized file is reported on the page.
    max_body_byte_count = 2 * MAX_FILE_BYTE_COUNT


router = APIRouter(prefix="/import", route_class=ImportRoute)


@router.api_route("", methods=FORM_METHODS)
def preview_import(view: SignedInView) -> Response:
    database = view.context.database
    form = ImportForm(view.form_data, view.bank)
    with database.read() as db:
        branches = list_branches(db)
        fixes_currency = not is_currency_fixed(db)
    if not form.validate_submission():
        return view.render("imports/upload.html", form=form, columns=COLUMNS, branches=branches)
    upload = form.files["spreadsheet"]
    content = upload.file.read()
    report = service.preview_import(database, content)
    if report.problem_count:
        return view.render("imports/problems.html", 422, report=report)
    if not report.new_account_count:
        return view.render("imports/result.html", report=report)
    with database.write() as db:
        import_id = pending.store_pending_import(db, view.administrator.id, content)
    return view.render(
        "imports/preview.html",
        report=report,
        file_name=upload.filename,
        import_id=import_id,
        fixes_currency=fixes_currency,
    )


@router.post("/{import_id}/confirm")
def confirm_import(view: SignedInView, import_id: Id) -> Response:
    database = view.context.database
    with database.read() as db:
        content = pending.find_pending_content(db, view.administrator.id, import_id)
    if content is None:
        return view.redirect("/import", "import_expired")
    report = service.import_customers(database, content, view.administrator.id)
    with database.write() as db:
        pending.delete_pending_import(db, view.administrator.id)
    if report.problem_count:
        return view.render("imports/problems.html", 422, report=report)
    return view.render("imports/result.html", report=report)


@router.get("/template.csv")
def download_csv_template() -> Response:
    headers = create_download_headers("customer_import.csv")
    return Response(templates.create_csv_template(), media_type="text/csv", headers=headers)


@router.get("/template.xlsx")
def download_xlsx_template() -> Response:
    headers = create_download_headers("customer_import.xlsx")
    return Response(templates.create_xlsx_template(), media_type=XLSX_MEDIA_TYPE, headers=headers)
