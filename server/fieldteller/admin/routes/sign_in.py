from fastapi import APIRouter, Response
from pydantic import TypeAdapter, ValidationError

from fieldteller.admin import cookies
from fieldteller.admin.forms.credentials import CodeForm, SignInForm
from fieldteller.admin.views import FORM_METHODS, SIGN_IN_DEPENDENCIES, PublicView, View
from fieldteller.administrators import sessions
from fieldteller.auth import challenges
from fieldteller.auth.models import Audience
from fieldteller.context import ClientAddress
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.schemas import Id

router = APIRouter()

_ID_ADAPTER = TypeAdapter(Id)


@router.api_route("/sign-in", methods=FORM_METHODS, dependencies=SIGN_IN_DEPENDENCIES)
def start_sign_in(view: PublicView, client_address: ClientAddress) -> Response:
    form = SignInForm(view.form_data, view.bank)
    if form.validate_submission():
        with form.catch_api_error():
            challenge_id = challenges.start_sign_in(
                view.context, Audience.BACK_OFFICE, form.email.data, form.password.data, client_address
            )
            response = view.redirect("/sign-in/code")
            view.set_cookie(response, cookies.CHALLENGE_COOKIE, challenge_id)
            return response
    return view.render("sign_in/password.html", form=form)


@router.api_route("/sign-in/code", methods=FORM_METHODS)
def complete_sign_in(view: PublicView) -> Response:
    form = CodeForm(view.form_data, view.bank)
    challenge_id = _get_challenge_id(view)
    if form.validate_submission():
        with form.catch_api_error({ErrorCode.WRONG_CODE: "code"}):
            session_token = sessions.complete_sign_in(view.context, challenge_id, form.code.data)
            response = view.redirect("/")
            view.set_cookie(response, cookies.SESSION_COOKIE, session_token)
            cookies.delete_cookie(response, cookies.CHALLENGE_COOKIE)
            return response
    return view.render("sign_in/code.html", form=form)


@router.post("/sign-in/resend", dependencies=SIGN_IN_DEPENDENCIES)
def resend_code(view: PublicView) -> Response:
    form = CodeForm(None, view.bank)
    with form.catch_api_error():
        challenges.resend_code(view.context, Audience.BACK_OFFICE, _get_challenge_id(view))
    return (
        view.render("sign_in/code.html", form=form)
        if form.errors
        else view.redirect("/sign-in/code", "code_sent")
    )


@router.post("/sign-out")
def sign_out(view: PublicView) -> Response:
    with view.context.database.write() as db:
        sessions.end_session(db, view.session_token)
    response = view.redirect("/sign-in", "signed_out")
    cookies.delete_cookie(response, cookies.SESSION_COOKIE)
    return response


def _get_challenge_id(view: View) -> str:
    try:
        return _ID_ADAPTER.validate_python(view.request.cookies.get(cookies.CHALLENGE_COOKIE))
    except ValidationError:
        raise ApiError(ErrorCode.CODE_EXPIRED, "the challenge cookie holds no challenge id") from None
