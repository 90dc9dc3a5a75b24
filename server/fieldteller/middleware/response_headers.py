"""Adds the security headers, and a default cache policy, to every response."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

STATIC_PATH_PREFIX = "/admin/static/"

_HSTS_HEADER = (b"strict-transport-security", b"max-age=31536000")
_NOSNIFF_HEADER = (b"x-content-type-options", b"nosniff")


class ResponseHeadersMiddleware:
    """A header that the route has set is kept."""

    def __init__(self, app: ASGIApp, *, is_https: bool) -> None:
        self.app = app
        security_headers = [_NOSNIFF_HEADER, _HSTS_HEADER] if is_https else [_NOSNIFF_HEADER]
        self._private_headers = [*security_headers, (b"cache-control", b"no-store")]
        self._static_headers = [*security_headers, (b"cache-control", b"no-cache")]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_static = scope["path"].startswith(STATIC_PATH_PREFIX)
        default_headers = self._static_headers if is_static else self._private_headers

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                names = {name for name, _value in message["headers"]}
                missing_headers = [header for header in default_headers if header[0] not in names]
                message["headers"] = [*message["headers"], *missing_headers]
            await send(message)

        await self.app(scope, receive, send_with_headers)
