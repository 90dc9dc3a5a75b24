from fastapi import APIRouter, Response

from fieldteller.admin.forms.credentials import NewPasswordForm
from fieldteller.admin.views import FORM_METHODS, SIGN_IN_DEPENDENCIES, PublicView
from fieldteller.administrators.models import Administrator
from fieldteller.invitations import service

router = APIRouter(prefix="/invitation")


@router.api_route("", methods=FORM_METHODS, dependencies=SIGN_IN_DEPENDENCIES)
def accept_invitation(view: PublicView, token: str = "") -> Response:
    """Only the POST uses the link, because mail scanners open every address in a message."""
    with view.context.database.read() as db:
        invitee = service.find_invitee(db, token)
    if invitee is None:
        return view.render("invitation/expired.html", 404)
    form = NewPasswordForm(view.form_data, view.bank)
    if not form.validate_submission():
        return view.render("invitation/password.html", form=form, invitee=invitee)
    service.accept_invitation(view.context, token, form.new_password.data)
    if isinstance(invitee, Administrator):
        return view.redirect("/sign-in", "password_set")
    return view.redirect("/invitation/accepted")


@router.get("/accepted")
def show_next_steps(view: PublicView) -> Response:
    return view.render("invitation/accepted.html")
