"""Who may call each API route on the records of one agent, the owner."""

from typing import NamedTuple

import pytest
from fastapi import WebSocketDisconnect

from fieldteller.live import hub
from fieldteller.live.routes import CloseCode
from tests.support.api_requests import API_REQUESTS, create_refresh_token
from tests.support.page_requests import PAGE_REQUESTS
from tests.support.route_requests import (
    add_access_token,
    add_session_cookie,
    get_route,
    list_routes,
    send_request,
)
from tests.support.scenario import Scenario

OK = "succeeds"
HIDDEN = "succeeds without the owner's record"


class Row(NamedTuple):
    """Each cell is `OK`, `HIDDEN` or the status code of the refusal."""

    owner: str | int
    other_agent: str | int
    other_branch_agent: str | int
    supervisor: str | int
    covering_supervisor: str | int
    other_branch_supervisor: str | int


ANY_AGENT = Row(OK, OK, OK, OK, OK, OK)
OWN_DATA = Row(OK, HIDDEN, HIDDEN, HIDDEN, HIDDEN, HIDDEN)
BRANCH_DATA = Row(OK, OK, HIDDEN, OK, HIDDEN, HIDDEN)
BRANCH_HISTORY = Row(OK, 403, 403, OK, HIDDEN, HIDDEN)
SUPERVISED_RECORD = Row(OK, 404, 404, OK, OK, 404)
SUPERVISORS_LIST = Row(403, 403, 403, OK, OK, HIDDEN)
SUPERVISORS_RECORD = Row(403, 403, 403, OK, OK, 404)

# These take no access token. The request itself holds any credential that they need.
PUBLIC_ROUTES = [
    "GET /health",
    "GET /ready",
    "GET /branding",
    "GET /branding/logo",
    "POST /auth/login",
    "POST /auth/resend",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /transactions/batch",
]
MATRIX = {
    "POST /auth/logout": ANY_AGENT,
    "GET /auth/me": OWN_DATA,
    "POST /auth/password": ANY_AGENT,
    "POST /auth/pin": ANY_AGENT,
    "POST /auth/pin/verify": ANY_AGENT,
    "POST /auth/pin/change": ANY_AGENT,
    "PUT /auth/pin/failures": ANY_AGENT,
    "GET /agents": Row(403, 403, 403, OK, HIDDEN, HIDDEN),
    "GET /customers": BRANCH_DATA,
    "GET /customers (by account number)": BRANCH_DATA,
    "POST /customers": ANY_AGENT,
    "POST /customers/match": BRANCH_DATA,
    "GET /customers/cache": BRANCH_DATA,
    "GET /customers/{customer_id}": BRANCH_DATA,
    "PUT /customers/{customer_id}": Row(OK, 422, 422, 422, 422, 422),
    "GET /customers/{customer_id}/business": BRANCH_DATA,
    "GET /accounts/{account_number}/holder": ANY_AGENT,
    "POST /transactions (collection)": Row(OK, 403, 403, 403, 403, 403),
    "POST /transactions (transfer)": Row(OK, OK, 422, OK, 422, 422),
    "POST /transfers/check": Row(OK, OK, 422, OK, 422, 422),
    "GET /transactions": OWN_DATA,
    "GET /transactions (by agent)": BRANCH_HISTORY,
    "GET /transactions/summary": BRANCH_HISTORY,
    "GET /transactions/totals": OWN_DATA,
    "GET /transactions/{transaction_id}": Row(OK, 404, 404, OK, 404, 404),
    "GET /transactions/{transaction_id}/cash": SUPERVISED_RECORD,
    "POST /uploads": ANY_AGENT,
    "GET /uploads/{upload_id}": SUPERVISED_RECORD,
    "POST /account-openings": ANY_AGENT,
    "POST /account-openings (correction)": Row(OK, 422, 422, 422, 422, 422),
    "POST /merchants": ANY_AGENT,
    "GET /merchants": BRANCH_DATA,
    "POST /merchants/match": BRANCH_DATA,
    "POST /loans": Row(OK, OK, 422, OK, 422, 422),
    "POST /loans/quote": ANY_AGENT,
    "GET /submissions": OWN_DATA,
    "GET /submissions/{submission_id}": SUPERVISED_RECORD,
    "GET /approvals": SUPERVISORS_LIST,
    "GET /approvals/counts": SUPERVISORS_LIST,
    "GET /approvals/{submission_id}": SUPERVISORS_RECORD,
    "POST /approvals/{submission_id}/decision": SUPERVISORS_RECORD,
    "GET /cash": SUPERVISED_RECORD,
    "GET /cash/agents": SUPERVISORS_LIST,
    "GET /handovers": SUPERVISED_RECORD,
    "POST /handovers": SUPERVISED_RECORD,
    "POST /reversals": SUPERVISED_RECORD,
    "POST /cash-returns": SUPERVISED_RECORD,
}
LIVE_ROUTE = "WEBSOCKET /live"


def create_other_branch_supervisor(scenario):
    return scenario.factory.create_supervisor_device(branch=scenario.factory.create_branch())


def create_covering_supervisor(scenario):
    device = create_other_branch_supervisor(scenario)
    scenario.factory.update_record(scenario.branch, covering_supervisor_id=device.agent.id)
    return device


CALLER_FACTORIES = {
    "owner": lambda scenario: scenario.owner,
    "other_agent": lambda scenario: scenario.factory.create_device(branch=scenario.branch),
    "other_branch_agent": lambda scenario: scenario.factory.create_device(
        branch=scenario.factory.create_branch()
    ),
    "supervisor": lambda scenario: scenario.factory.create_supervisor_device(branch=scenario.branch),
    "covering_supervisor": create_covering_supervisor,
    "other_branch_supervisor": create_other_branch_supervisor,
}


def send_as_caller(client, name, scenario):
    request = API_REQUESTS[name](scenario)
    add_access_token(request, scenario.caller.access_token)
    response = send_request(client, name, request)
    if not response.is_success:
        return response.status_code
    return HIDDEN if request.private_text and request.private_text not in response.text else OK


@pytest.fixture(autouse=True)
def shorten_poll_interval(monkeypatch):
    monkeypatch.setattr(hub, "POLL_INTERVAL_SECONDS", 0.01)


@pytest.fixture(scope="module")
def invalid_tokens(factory):
    """Bearer tokens that every route must refuse. Those of a session belong to a supervisor."""
    signed_out, deactivated, signed_in = (factory.create_supervisor_device() for _index in range(3))
    signed_out.post("/auth/logout").raise_for_status()
    factory.update_record(deactivated.agent, is_active=False)
    return {
        "anonymous": "",
        "signed_out": signed_out.access_token,
        "deactivated": deactivated.access_token,
        "refresh_token": create_refresh_token(signed_in),
        "administrator": Scenario(factory).create_administrator_session(),
    }


def subscribe_to_updates(client, access_token):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": access_token})
        try:
            socket.receive_json()
        except WebSocketDisconnect as disconnect:
            return disconnect.code
    return OK


def test_every_route_has_a_row(client):
    rows = {get_route(name) for name in [*PUBLIC_ROUTES, *MATRIX, LIVE_ROUTE]}

    assert list_routes(client.app) - set(PAGE_REQUESTS) == rows


def test_openapi_file_requires_a_token_exactly_where_the_matrix_does(client):
    needs_token_by_route = {
        f"{method.upper()} {path}": "security" in operation
        for path, operations in client.app.openapi()["paths"].items()
        for method, operation in operations.items()
    }

    assert needs_token_by_route == {get_route(name): name in MATRIX for name in API_REQUESTS}


@pytest.mark.parametrize("name", PUBLIC_ROUTES)
def test_public_route_needs_no_token(client, factory, name):
    assert send_request(client, name, API_REQUESTS[name](Scenario(factory))).is_success


@pytest.mark.parametrize("name", MATRIX)
def test_signed_in_callers_get_their_row(client, factory, name):
    scenario = Scenario(factory)
    outcomes = {}

    for caller_name, create_caller in CALLER_FACTORIES.items():
        # A write may use up the records, so each caller gets new ones.
        if not name.startswith("GET"):
            scenario = Scenario(factory)
        scenario.caller = create_caller(scenario)
        outcomes[caller_name] = send_as_caller(client, name, scenario)

    assert outcomes == MATRIX[name]._asdict()


@pytest.mark.parametrize("name", MATRIX)
def test_invalid_credentials_are_refused(client, factory, invalid_tokens, name):
    """Every request also carries a signed-in administrator's cookie."""
    request = API_REQUESTS[name](Scenario(factory))
    add_session_cookie(request, factory.context.settings, invalid_tokens["administrator"])
    status_codes = {}

    for token_name, token in invalid_tokens.items():
        add_access_token(request, token)
        status_codes[token_name] = send_request(client, name, request).status_code

    assert status_codes == dict.fromkeys(invalid_tokens, 401)


def test_refresh_token_is_refused_after_sign_out(client, device):
    device.post("/auth/logout")

    assert (
        client.post("/auth/refresh", json={"refreshToken": create_refresh_token(device)}).status_code == 401
    )


def test_refresh_token_is_refused_after_deactivation(client, factory, device):
    factory.update_record(device.agent, is_active=False)

    assert (
        client.post("/auth/refresh", json={"refreshToken": create_refresh_token(device)}).status_code == 401
    )


def test_live_socket_accepts_every_signed_in_caller(client, factory):
    outcomes = {
        caller_name: subscribe_to_updates(client, create_caller(Scenario(factory)).access_token)
        for caller_name, create_caller in CALLER_FACTORIES.items()
    }

    assert outcomes == ANY_AGENT._asdict()


def test_live_socket_refuses_invalid_credentials(client, invalid_tokens):
    close_codes = {name: subscribe_to_updates(client, token) for name, token in invalid_tokens.items()}

    assert close_codes == {
        **dict.fromkeys(invalid_tokens, CloseCode.SESSION_ENDED),
        "anonymous": CloseCode.INVALID_MESSAGE,
    }
