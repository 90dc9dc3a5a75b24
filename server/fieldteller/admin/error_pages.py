"""Maps exceptions to HTML pages. They read no data, since the database may be the cause."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from starlette.exceptions import HTTPException

from fieldteller.admin import cookies
from fieldteller.admin.messages import find_error_message
from fieldteller.admin.templating import render_page
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.storage_errors import register_conflict_handler, register_unavailable_handler

DEFAULT_TEXTS = ("That didn’t work", "Nothing was changed. Go back, reload the page and try again.")
TEXTS_BY_STATUS = {
    403: ("This form has expired", "Nothing was changed. Go back, reload the page and try again."),
    404: ("We can’t find that page", "Check the address, or start again from the overview."),
    409: ("Someone else just saved that", "Nothing was changed. Go back and reload the page to see it."),
    413: ("That file is too large", "Nothing was changed. Go back and choose a smaller file."),
    500: ("Something went wrong", "Try again. If it keeps happening, tell the people who run this server."),
    503: ("The bank’s system is unavailable", "Try again shortly."),
}


def render_error_page(status_code: int, message: str | None = None) -> Response:
    heading, default_message = TEXTS_BY_STATUS.get(status_code, DEFAULT_TEXTS)
    return render_page("error.html", {"heading": heading, "message": message or default_message}, status_code)


def redirect_to_sign_in(request: Request, notice_key: str) -> Response:
    response = RedirectResponse(f"{cookies.BASE_PATH}/sign-in", 303)
    if cookies.SESSION_COOKIE in request.cookies:
        cookies.set_cookie(response, request.app.state.context.settings, cookies.NOTICE_COOKIE, notice_key)
    return response


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        if error.code in (ErrorCode.SESSION_ENDED, ErrorCode.CODE_EXPIRED):
            return redirect_to_sign_in(request, error.code)
        return render_error_page(error.status_code, find_error_message(error))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_address(_request: Request, _error: RequestValidationError) -> Response:
        return render_error_page(404)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        return render_error_page(error.status_code)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return render_error_page(500)

    register_conflict_handler(app, lambda: render_error_page(409))
    register_unavailable_handler(app, lambda: render_error_page(503))
