"""Gives each request an id, and logs one line for it."""

import secrets
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Wraps the whole application, so that it also sees the 500 response to an unhandled exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        start_seconds = perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("unhandled_exception")
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    route=_get_route_template(scope),
                    status=status_code,
                    duration_ms=round((perf_counter() - start_seconds) * 1000, 1),
                )


def _get_route_template(scope: Scope) -> str | None:
    """Never return the path itself, which can hold an account number or a receipt code."""
    mount_path = scope.get("root_path", "")
    if "route" in scope:
        return f"{mount_path}{scope['route'].path}"
    return f"{mount_path}/{{path}}" if mount_path else None
