from fastapi import APIRouter, Response

from fieldteller.admin.forms.settings import BrandingForm, LimitsForm, RegionForm, TimeZoneForm
from fieldteller.admin.views import FORM_METHODS, SignedInView
from fieldteller.bank import administration
from fieldteller.bank.administration import BrandingFields, LimitFields, RegionFields
from fieldteller.bank.regions import get_currency_names
from fieldteller.errors import ErrorCode
from fieldteller.uploads.images import normalise_image
from fieldteller.uploads.routes import UploadRoute

LOGO_EDGE_PIXELS = 512

router = APIRouter(prefix="/settings", route_class=UploadRoute)


@router.get("")
def show_settings(view: SignedInView) -> Response:
    return view.redirect("/settings/branding")


@router.api_route("/branding", methods=FORM_METHODS)
def edit_branding(view: SignedInView) -> Response:
    form = BrandingForm(view.form_data, view.bank, view.bank)
    if form.validate_submission():
        with form.catch_api_error({ErrorCode.INVALID_IMAGE: "logo", ErrorCode.IMAGE_TOO_LARGE: "logo"}):
            logo = form.files.get("logo")
            logo_png = normalise_image(logo.file.read(), "PNG", LOGO_EDGE_PIXELS) if logo else None
            with view.context.database.write() as db:
                administration.update_branding(db, BrandingFields(**form.data), view.administrator.id)
                if logo_png:
                    administration.update_logo(db, logo_png, view.administrator.id)
            return view.redirect("/settings/branding", "saved")
    return view.render("settings/branding.html", form=form)


@router.post("/branding/remove-logo")
def remove_logo(view: SignedInView) -> Response:
    with view.context.database.write() as db:
        administration.update_logo(db, None, view.administrator.id)
    return view.redirect("/settings/branding", "logo_removed")


@router.api_route("/region", methods=FORM_METHODS)
def edit_region(view: SignedInView) -> Response:
    bank = view.bank
    with view.context.database.read() as db:
        is_currency_fixed = administration.is_currency_fixed(db)
    form = (TimeZoneForm if is_currency_fixed else RegionForm)(view.form_data, bank, bank)
    if form.validate_submission():
        fields = RegionFields(
            currency=form.data.get("currency", bank.currency),
            minor_units=int(form.data.get("minor_units", bank.minor_units)),
            time_zone=form.time_zone.data,
        )
        with form.catch_api_error(), view.context.database.write() as db:
            administration.update_region(db, fields, view.administrator.id)
            return view.redirect("/settings/region", "saved")
    return view.render(
        "settings/region.html",
        form=form,
        is_currency_fixed=is_currency_fixed,
        currency_names=get_currency_names(),
    )


@router.api_route("/limits", methods=FORM_METHODS)
def edit_limits(view: SignedInView) -> Response:
    form = LimitsForm(view.form_data, view.bank, view.bank)
    if form.validate_submission():
        with view.context.database.write() as db:
            administration.update_limits(db, LimitFields(**form.data), view.administrator.id)
        return view.redirect("/settings/limits", "saved")
    return view.render("settings/limits.html", form=form)
