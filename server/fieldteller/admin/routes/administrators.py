from fastapi import APIRouter, Response

from fieldteller.admin import cookies
from fieldteller.admin.forms.credentials import PasswordChangeForm
from fieldteller.admin.forms.team import PersonForm
from fieldteller.admin.views import FORM_METHODS, SIGN_IN_DEPENDENCIES, SignedInView
from fieldteller.administrators import service
from fieldteller.administrators.schemas import AdministratorFields
from fieldteller.context import ClientAddress
from fieldteller.invitations.service import list_invited_user_ids
from fieldteller.schemas import Id

router = APIRouter(prefix="/administrators")


@router.get("")
def list_administrators(view: SignedInView) -> Response:
    with view.context.database.read() as db:
        administrators = service.list_administrators(db)
        invited_ids = list_invited_user_ids(db, [administrator.id for administrator in administrators])
    return view.render("administrators/list.html", administrators=administrators, invited_ids=invited_ids)


@router.api_route("/new", methods=FORM_METHODS)
def invite_administrator(view: SignedInView) -> Response:
    form = PersonForm(view.form_data, view.bank)
    if form.validate_submission():
        with form.catch_api_error(), view.context.database.write() as db:
            service.invite_administrator(
                db, view.context.settings, AdministratorFields(**form.data), view.administrator.id
            )
            return view.redirect("/administrators", "invited")
    return view.render("administrators/form.html", form=form)


@router.api_route("/password", methods=FORM_METHODS, dependencies=SIGN_IN_DEPENDENCIES)
def change_password(view: SignedInView, client_address: ClientAddress) -> Response:
    form = PasswordChangeForm(view.form_data, view.bank)
    if form.validate_submission():
        with form.catch_api_error():
            session_token = service.change_password(
                view.context,
                view.administrator,
                form.current_password.data,
                form.new_password.data,
                client_address,
            )
            response = view.redirect("/administrators", "password_changed")
            view.set_cookie(response, cookies.SESSION_COOKIE, session_token)
            return response
    return view.render("administrators/password.html", form=form)


@router.post("/{administrator_id}/reset-password")
def reset_password(view: SignedInView, administrator_id: Id) -> Response:
    with view.context.database.write() as db:
        service.reset_password(db, view.context.settings, administrator_id, view.administrator.id)
    return view.redirect("/administrators", "invited")


@router.post("/{administrator_id}/deactivate")
def deactivate_administrator(view: SignedInView, administrator_id: Id) -> Response:
    with view.context.database.write() as db:
        service.deactivate_administrator(db, administrator_id, view.administrator.id)
    return view.redirect("/administrators", "deactivated")


@router.post("/{administrator_id}/reactivate")
def reactivate_administrator(view: SignedInView, administrator_id: Id) -> Response:
    with view.context.database.write() as db:
        service.reactivate_administrator(db, administrator_id, view.administrator.id)
    return view.redirect("/administrators", "reactivated")
