"""Builds the receipt check, a separate application with HTML errors that is mounted at /r."""

from fastapi import FastAPI, Request, Response
from starlette.exceptions import HTTPException

from fieldteller.errors import ApiError, ErrorCode
from fieldteller.receipts.pages import INVALID, TOO_MANY_REQUESTS, UNAVAILABLE, render_outcome
from fieldteller.receipts.routes import load_bank, router
from fieldteller.receipts.service import ADDRESS_LIMIT
from fieldteller.storage_errors import register_unavailable_handler
from fieldteller.telemetry import DISABLED_TELEMETRY


def create_receipts_app(parent: FastAPI) -> FastAPI:
    app = FastAPI(openapi_url=None, telemetry=DISABLED_TELEMETRY)
    app.state = parent.state
    app.include_router(router)

    @app.exception_handler(ApiError)
    def handle_rate_limit(request: Request, error: ApiError) -> Response:
        if error.code != ErrorCode.RATE_LIMITED:
            raise error
        response = render_outcome(TOO_MANY_REQUESTS, load_bank(request.app.state.context))
        response.headers["Retry-After"] = str(ADDRESS_LIMIT.window.seconds)
        return response

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        return render_outcome(INVALID._replace(status_code=error.status_code))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return render_outcome(UNAVAILABLE._replace(status_code=500))

    register_unavailable_handler(app, lambda: render_outcome(UNAVAILABLE))
    return app
