"""Lists the application's routes, and sends requests that may hold any value in any field."""

import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote

from fastapi.routing import iter_route_contexts
from starlette.routing import Mount

from fieldteller.admin.cookies import SESSION_COOKIE, create_csrf_token


@dataclass
class RouteRequest:
    """`private_text` occurs in a successful response only when it discloses the scenario's record."""

    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    json: dict = field(default_factory=dict)
    form: dict = field(default_factory=dict)
    files: dict = field(default_factory=dict)
    cookies: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    private_text: str | None = None


def create_empty_request(_scenario):
    return RouteRequest()


def list_routes(app, prefix=""):
    """Return `METHOD /path` for every route of `app` and of the applications that it mounts."""
    routes = set()
    for route in iter_route_contexts(app.routes):
        if not isinstance(route.original_route, Mount):
            path = route.path_format or route.original_route.path_format
            routes |= {f"{method} {prefix}{path}" for method in route.methods or ["WEBSOCKET"]}
        elif hasattr(route.app, "routes"):
            routes |= list_routes(route.app, prefix + route.path)
        else:
            routes.add(f"GET {prefix}{route.path}/{{path}}")
    return routes


def get_route(name):
    """A request's name is its route, followed by a variant in brackets when the route has several."""
    return re.sub(r" \(.*", "", name)


def add_access_token(request, access_token):
    request.headers["Authorization"] = f"Bearer {access_token}"


def add_session_cookie(request, settings, session_token):
    """Also add the matching CSRF token, so that only the session decides the outcome."""
    request.cookies[SESSION_COOKIE] = session_token
    request.form["csrf_token"] = create_csrf_token(settings, session_token)


def send_request(client, name, request, content=None):
    """`content` replaces the encoded body. Redirects are not followed, and no cookie is kept."""
    method, path_template = get_route(name).split()
    url = path_template.format_map({key: _escape_value(value) for key, value in request.path.items()})
    if request.query:
        url += f"?{_encode_fields(request.query)}"
    headers = {"Cookie": _encode_fields(request.cookies, "; ")}
    options = {}
    if request.json:
        headers["Content-Type"] = "application/json"
        options = {"content": json.dumps(request.json)}
    elif request.files:
        fields = {key: _encode_value(value) for key, value in request.form.items()}
        options = {"data": fields, "files": request.files}
    elif method == "POST" and request.form:
        headers["Content-Type"] = "application/x-www-form-urlencoded"
        options = {"content": _encode_fields(request.form)}
    if content is not None:
        options = {"content": content}
    client.cookies.clear()
    return client.request(method, url, headers=headers | request.headers, follow_redirects=False, **options)


def _encode_value(value):
    return (value if isinstance(value, str) else json.dumps(value)).encode(errors="surrogatepass")


def _escape_value(value):
    return quote(_encode_value(value), safe="")


def _encode_fields(fields, separator="&"):
    """A list repeats its field, and None leaves it out."""
    return separator.join(
        f"{key}={_escape_value(item)}"
        for key, value in fields.items()
        for item in (value if isinstance(value, list) else [value])
        if item is not None
    )
