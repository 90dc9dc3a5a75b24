"""Limits the size of request bodies, and refuses a larger one in the application's error format."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldteller.admin.cookies import BASE_PATH
from fieldteller.admin.error_pages import render_error_page
from fieldteller.error_handlers import create_error_response
from fieldteller.errors import ApiError, ErrorCode


class BodyLimitMiddleware:
    """Starlette's limit sends a plain-text 413 that no exception handler sees, so it is replaced here."""

    def __init__(self, app: ASGIApp, max_byte_count: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_byte_count)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                await _create_413_response(scope["path"])(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == 413
        and Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")
    )


def _create_413_response(path: str) -> Response:
    if path.startswith(f"{BASE_PATH}/"):
        return render_error_page(413)
    return create_error_response(ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "the request body exceeds its limit"))
