"""Who may open each route of the back office and the receipt check."""

import secrets

import pytest

from fieldteller.admin.cookies import NOTICE_COOKIE
from fieldteller.administrators.sessions import end_session
from tests.support.page_requests import PAGE_REQUESTS
from tests.support.route_requests import add_access_token, add_session_cookie, list_routes, send_request
from tests.support.scenario import Scenario

SIGN_IN_PATH = "/admin/sign-in"

# The request itself holds any credential that these need. Every other route needs an administrator.
PUBLIC_ROUTES = [
    "GET /r/{code}",
    "POST /r/{code}",
    "GET /admin/static/{path}",
    "GET /admin/brand.css",
    "GET /admin/sign-in",
    "POST /admin/sign-in",
    "GET /admin/sign-in/code",
    "POST /admin/sign-in/code",
    "POST /admin/sign-in/resend",
    "POST /admin/sign-out",
    "GET /admin/invitation",
    "POST /admin/invitation",
    "GET /admin/invitation/accepted",
]
ADMINISTRATOR_ROUTES = [name for name in PAGE_REQUESTS if name not in PUBLIC_ROUTES]


@pytest.fixture(scope="module")
def invalid_tokens(factory):
    """Session tokens that every route must refuse."""
    signed_out_token = Scenario(factory).create_administrator_session()
    with factory.database.write() as db:
        end_session(db, signed_out_token)
    deactivated = Scenario(factory)
    factory.update_record(deactivated.administrator, is_active=False)
    return {
        "anonymous": secrets.token_urlsafe(),
        "signed_out": signed_out_token,
        "deactivated": deactivated.create_administrator_session(),
        "agent": factory.create_device().access_token,
        "supervisor": factory.create_supervisor_device().access_token,
    }


def send_with_token(client, name, request, token):
    """Offer `token` both as the session cookie and as a bearer token."""
    add_session_cookie(request, client.app.state.context.settings, token)
    add_access_token(request, token)
    return send_request(client, name, request)


def test_every_page_route_has_a_row(client):
    page_routes = {route for route in list_routes(client.app) if " /admin/" in route or " /r/" in route}

    assert page_routes == {*PUBLIC_ROUTES, *ADMINISTRATOR_ROUTES}


@pytest.mark.parametrize("name", PUBLIC_ROUTES)
def test_public_route_needs_no_session(client, factory, name):
    response = send_with_token(client, name, PAGE_REQUESTS[name](Scenario(factory)), secrets.token_urlsafe())

    assert response.status_code in (200, 303)
    assert response.cookies.get(NOTICE_COOKIE) not in ("session_ended", "code_expired")


@pytest.mark.parametrize("name", ADMINISTRATOR_ROUTES)
def test_administrator_is_authorised(client, factory, name):
    scenario = Scenario(factory)

    response = send_with_token(
        client, name, PAGE_REQUESTS[name](scenario), scenario.create_administrator_session()
    )

    assert response.status_code in (200, 303)
    assert response.headers.get("location") != SIGN_IN_PATH


@pytest.mark.parametrize("name", ADMINISTRATOR_ROUTES)
def test_invalid_session_redirects_to_sign_in(client, factory, invalid_tokens, name):
    request = PAGE_REQUESTS[name](Scenario(factory))

    locations = {
        token_name: send_with_token(client, name, request, token).headers.get("location")
        for token_name, token in invalid_tokens.items()
    }

    assert locations == dict.fromkeys(invalid_tokens, SIGN_IN_PATH)
