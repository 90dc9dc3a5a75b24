"""Route dependencies that authenticate a request, check its CSRF token and build its response."""

import hmac
import secrets
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse
from python_multipart.multipart import parse_options_header
from starlette.datastructures import FormData

from fieldteller.admin import cookies
from fieldteller.admin.messages import NOTICES
from fieldteller.admin.templating import render_page
from fieldteller.administrators.models import Administrator
from fieldteller.administrators.sessions import authenticate_session
from fieldteller.auth.dependencies import SIGN_IN_SLOT
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.context import AppContext, Context
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.pagination import PageQuery

PAGE_ROW_COUNT = 25
MAX_FORM_FIELD_COUNT = 50
FORM_METHODS = ["GET", "POST"]


@dataclass
class View:
    request: Request
    context: AppContext
    bank: Bank
    session_token: str
    # None unless the request is a POST with a valid CSRF token.
    form_data: FormData | None

    def render(self, template_name: str, status_code: int = 200, **values: Any) -> Response:
        """Respond with status 422 instead when the value named `form` has errors."""
        if "form" in values and values["form"].errors:
            status_code = 422
        notice_key = self.request.cookies.get(cookies.NOTICE_COOKIE)
        page_values = {
            "request": self.request,
            "bank": self.bank,
            "csrf_token": cookies.create_csrf_token(self.context.settings, self.session_token),
            "notice": NOTICES.get(notice_key or ""),
            **values,
        }
        response = render_page(template_name, page_values, status_code)
        if notice_key:
            cookies.delete_cookie(response, cookies.NOTICE_COOKIE)
        if cookies.SESSION_COOKIE not in self.request.cookies:
            self.set_cookie(response, cookies.SESSION_COOKIE, self.session_token)
        return response

    def redirect(self, path: str, notice_key: str | None = None) -> Response:
        """`path` is relative to /admin, and `notice_key` selects the next page's banner from `NOTICES`."""
        response = RedirectResponse(cookies.BASE_PATH + path, 303)
        if notice_key:
            self.set_cookie(response, cookies.NOTICE_COOKIE, notice_key)
        return response

    def set_cookie(self, response: Response, name: str, value: str) -> None:
        cookies.set_cookie(response, self.context.settings, name, value)

    def get_page_query(self) -> PageQuery:
        # `fetch_page` validates the cursor.
        return PageQuery.model_construct(cursor=self.request.query_params.get("cursor"), limit=PAGE_ROW_COUNT)


@dataclass
class AdministratorView(View):
    administrator: Administrator

    def render(self, template_name: str, status_code: int = 200, **values: Any) -> Response:
        return super().render(template_name, status_code, current_administrator=self.administrator, **values)


def _check_charset(request: Request) -> None:
    """Starlette decodes with any codec that the client names, and some yield text that cannot be stored."""
    _media_type, parameters = parse_options_header(request.headers.get("content-type"))
    if parameters.get(b"charset", b"utf-8").lower() != b"utf-8":
        raise ApiError(ErrorCode.INVALID_REQUEST, "the charset of a form must be utf-8")


async def read_form_data(request: Request, context: Context) -> AsyncIterator[FormData | None]:
    if request.method != "POST":
        yield None
        return
    _check_charset(request)
    async with request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT) as form_data:
        session_token = request.cookies.get(cookies.SESSION_COOKIE, "")
        expected_token = cookies.create_csrf_token(context.settings, session_token)
        submitted_token = str(form_data.get("csrf_token"))
        if not session_token or not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
            raise ApiError(ErrorCode.FORBIDDEN, "csrf_token does not match the session cookie")
        yield form_data


# The body is read first, so that a slow client cannot hold one of the few sign-in slots.
SIGN_IN_DEPENDENCIES = [Depends(read_form_data), SIGN_IN_SLOT]


def get_public_view(
    request: Request, context: Context, form_data: Annotated[FormData | None, Depends(read_form_data)]
) -> View:
    with context.database.read() as db:
        bank = get_bank(db)
    session_token = request.cookies.get(cookies.SESSION_COOKIE, secrets.token_urlsafe())
    return View(request, context, bank, session_token, form_data)


def authenticate_administrator(request: Request, context: Context) -> Administrator:
    return authenticate_session(context, request.cookies.get(cookies.SESSION_COOKIE, ""))


PublicView = Annotated[View, Depends(get_public_view)]


async def get_signed_in_view(
    administrator: Annotated[Administrator, Depends(authenticate_administrator)], view: PublicView
) -> AdministratorView:
    """`administrator` is resolved first, so an anonymous request's body is never read."""
    return AdministratorView(**vars(view), administrator=administrator)


SignedInView = Annotated[AdministratorView, Depends(get_signed_in_view)]
