"""Middleware that delays, refuses or drops requests on demand."""

import asyncio
from typing import Literal

from pydantic import Field
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldteller.error_handlers import create_error_response
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.schemas import ApiModel


class Fault(ApiModel):
    mode: Literal["none", "delay", "refuse", "drop_request", "drop_response"] = "none"
    delay_ms: int = Field(default=5000, ge=0, le=120_000, description="How long `delay` holds the response.")
    path_prefix: str = "/"
    method: str | None = None
    count: int | None = Field(default=None, description="How many requests it affects; all when null.")

    def matches(self, scope: Scope) -> bool:
        return (
            self.mode != "none"
            and self.count != 0
            and scope["type"] == "http"
            and scope["path"].startswith(self.path_prefix)
            and not scope["path"].startswith("/dev/")
            and self.method in (None, scope["method"])
        )


class FaultMiddleware:
    """Applies the `Fault` in `app.state.fault`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault: Fault = scope["app"].state.fault
        if not fault.matches(scope):
            await self._app(scope, receive, send)
            return
        if fault.count is not None:
            fault.count -= 1
        match fault.mode:
            case "refuse":
                error = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "refused by the dev server's fault mode")
                await create_error_response(error)(scope, receive, send)
            case "delay":
                messages = await self._capture_response(scope, receive)
                await asyncio.sleep(fault.delay_ms / 1000)
                for message in messages:
                    await send(message)
            case "drop_response":
                await self._capture_response(scope, receive)
                await _abort_response(send)
            case "drop_request":
                await _abort_response(send)

    async def _capture_response(self, scope: Scope, receive: Receive) -> list[Message]:
        messages: list[Message] = []

        async def append_message(message: Message) -> None:
            messages.append(message)

        await self._app(scope, receive, append_message)
        return messages


async def _abort_response(send: Send) -> None:
    """Uvicorn closes the connection when a started response has no body."""
    await send({"type": "http.response.start", "status": 200, "headers": [(b"content-length", b"1")]})
