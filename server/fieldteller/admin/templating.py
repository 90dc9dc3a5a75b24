"""The Jinja environment, and the headers of every page."""

from collections.abc import Mapping
from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from fieldteller.admin.filters import FILTERS
from fieldteller.admin.navigation import NAVIGATION
from fieldteller.administrators.sessions import IDLE_TIMEOUT

PAGE_HEADERS = {
    # `blob:` shows a logo before it is uploaded.
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self' blob:; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

environment = Environment(
    loader=PackageLoader("fieldteller.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(FILTERS)
environment.globals.update(navigation=NAVIGATION, idle_timeout_seconds=IDLE_TIMEOUT.seconds)


def create_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


def render_page(template_name: str, values: Mapping[str, Any], status_code: int) -> HTMLResponse:
    return HTMLResponse(environment.get_template(template_name).render(values), status_code, PAGE_HEADERS)
