"""Bad input on every route causes no server error, and no response repeats a secret that was sent.

BAD_INPUT_EXAMPLE_COUNT sets the number of generated requests for each route.
"""

import json
import os
import re
from base64 import urlsafe_b64encode
from copy import deepcopy
from dataclasses import replace
from functools import reduce
from operator import getitem

import hypothesis
import pytest
from fastapi import WebSocketDisconnect
from hypothesis import strategies as st

from fieldteller.admin.cookies import SESSION_COOKIE
from fieldteller.clock import EPOCH, convert_from_epoch_ms, convert_to_epoch_ms
from fieldteller.live.routes import CloseCode
from fieldteller.receipts import service as receipts_service
from fieldteller.schemas import MAX_AMOUNT_MINOR
from fieldteller.transactions.receipt_codes import COLLECTION_FORMAT, TRANSFER_FORMAT
from tests.support.api_requests import API_REQUESTS
from tests.support.bad_values import ARBITRARY_VALUES, UNKNOWN_ID, list_edge_values
from tests.support.page_requests import PAGE_REQUESTS
from tests.support.receipts import create_receipt_path
from tests.support.route_requests import (
    add_access_token,
    add_session_cookie,
    create_empty_request,
    get_route,
    send_request,
)
from tests.support.scenario import Scenario

# Pages come first, because they list the agents and branches that every scenario adds.
REQUESTS = PAGE_REQUESTS | API_REQUESTS
NAMES_WITH_FIELDS = [name for name, create in REQUESTS.items() if create is not create_empty_request]
MUTABLE_PARTS = ("path", "query", "json", "form", "files", "cookies")
SECRET_FIELD_PATTERN = re.compile(r"(?i)password|pin|token|signature|^code$")
MALFORMED_JSON_BODIES = [
    ("application/json", b"\xff\x00{"),
    ("application/json", b"[" * 5000),
    ("application/json", b"[1]"),
    ("text/plain", b"\xff"),
]
# In UTF-7, the value is a lone surrogate.
CSRF_PART = b'--a\r\nContent-Disposition: form-data; name="csrf_token"\r\n\r\n+2AA-\r\n--a--\r\n'
MALFORMED_FORM_BODIES = [
    ("application/json", b"[1]"),
    ("multipart/form-data; boundary=a", b"--a\r\n\xff"),
    ("multipart/form-data; boundary=a; charset=undefined", CSRF_PART),
    ("multipart/form-data; boundary=a; charset=utf-7", CSRF_PART),
]
MAX_SIGNED_AT_MS = convert_to_epoch_ms(EPOCH.replace(year=9999)) - 1
PROPERTY_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("BAD_INPUT_EXAMPLE_COUNT", "5")),
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture(autouse=True)
def raise_receipt_rate_limit(monkeypatch):
    """A rate-limited request would never reach the code under test."""
    rate_limit = replace(receipts_service.ADDRESS_LIMIT, max_attempt_count=10**9)
    monkeypatch.setattr(receipts_service, "ADDRESS_LIMIT", rate_limit)


class MutatedRequests:
    """Sends a route's valid request, authenticated, with one field replaced."""

    def __init__(self, factory, name):
        self._factory = factory
        self._name = name
        self._secrets = set()
        self._renew_valid_request()

    @property
    def has_json_body(self):
        return bool(self._valid_request.json)

    def get_valid_value(self, location):
        return reduce(getitem, location, vars(self._valid_request))

    def find_field_fault(self, location, value):
        request = deepcopy(self._valid_request)
        reduce(getitem, location[:-1], vars(request))[location[-1]] = value
        fault = self._find_fault(request)
        return fault and f"{fault} for {location} = {value!a:.80}"

    def find_body_fault(self, content_type, content):
        request = deepcopy(self._valid_request)
        request.headers["Content-Type"] = content_type
        fault = self._find_fault(request, content)
        return fault and f"{fault} for {content_type}"

    def _find_fault(self, request, content=None):
        response = send_request(self._factory.client, self._name, request, content)
        if response.status_code >= 500:
            return f"status {response.status_code}"
        if any(secret in response.text for secret in self._secrets):
            return "echoed secret"
        # Any other response may have used up the request's id, PIN proof or remaining attempts.
        is_refused = response.status_code in (400, 404, 422) or (content and response.is_client_error)
        if not self._name.startswith("GET") and not is_refused:
            self._renew_valid_request()
        return None

    def _renew_valid_request(self):
        scenario = Scenario(self._factory)
        if "/approvals" in self._name:
            scenario.caller = self._factory.create_supervisor_device(branch=scenario.branch)
        self._valid_request = request = REQUESTS[self._name](scenario)
        self.locations = [
            location for part in MUTABLE_PARTS for location in list_locations(getattr(request, part), (part,))
        ]
        self._secrets |= {
            self.get_valid_value(location)
            for location in self.locations
            if SECRET_FIELD_PATTERN.search(str(location[-1]))
        }
        if self._name in API_REQUESTS:
            token = scenario.caller.access_token
            add_access_token(request, token)
        else:
            token = scenario.create_administrator_session()
            add_session_cookie(request, scenario.context.settings, token)
        self._secrets.add(token)


def list_locations(value, parent):
    """Return the keys and indexes that lead to each value nested in `value`."""
    if not isinstance(value, dict | list):
        return []
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [
        location
        for key, item in items
        for location in [(*parent, key), *list_locations(item, (*parent, key))]
    ]


def create_mutation_strategy(location):
    return st.tuples(st.just(location), st.binary() if location[0] == "files" else ARBITRARY_VALUES)


def list_documented_fields(openapi, operation):
    names = {parameter["name"] for parameter in operation.get("parameters", [])}
    for schema_name in re.findall(r'schemas/(\w+)"', json.dumps(operation.get("requestBody"))):
        names |= set(openapi["components"]["schemas"][schema_name]["properties"])
    return names


@pytest.mark.parametrize("name", NAMES_WITH_FIELDS)
def test_bad_value_in_one_field(factory, name):
    requests = MutatedRequests(factory, name)
    # A route without fields gets a parameter that it does not know.
    locations = requests.locations or [("query", "unknown")]

    @PROPERTY_SETTINGS
    @hypothesis.seed(name)
    @hypothesis.given(st.sampled_from(locations).flatmap(create_mutation_strategy))
    def check_mutation(mutation):
        assert requests.find_field_fault(*mutation) is None

    for location in requests.locations:
        for value in list_edge_values(location[-1], requests.get_valid_value(location)):
            check_mutation = hypothesis.example((location, value))(check_mutation)
    check_mutation()


@pytest.mark.parametrize("name", [name for name in REQUESTS if not name.startswith("GET")])
def test_malformed_body(factory, name):
    requests = MutatedRequests(factory, name)
    bodies = MALFORMED_JSON_BODIES if requests.has_json_body else MALFORMED_FORM_BODIES

    faults = [requests.find_body_fault(content_type, content) for content_type, content in bodies]

    assert [fault for fault in faults if fault] == []


def test_valid_requests_hold_every_documented_field(client, factory):
    openapi = client.app.openapi()
    missing_fields = {
        f"{method.upper()} {path}": list_documented_fields(openapi, operation)
        for path, operations in openapi["paths"].items()
        for method, operation in operations.items()
    }

    for name in API_REQUESTS:
        missing_fields[get_route(name)] -= {
            location[-1] for location in MutatedRequests(factory, name).locations
        }

    assert {route: fields for route, fields in missing_fields.items() if fields} == {}


@pytest.mark.parametrize("id_field_name", ["enrolmentId", "sessionId", "accountId", "originalTransactionId"])
@PROPERTY_SETTINGS
@hypothesis.given(st.integers(1, MAX_AMOUNT_MINOR), st.integers(0, MAX_SIGNED_AT_MS))
@hypothesis.example(MAX_AMOUNT_MINOR, MAX_SIGNED_AT_MS)
@hypothesis.example(1, 0)
def test_correctly_signed_bad_values(client, factory, id_field_name, amount_minor, signed_at_ms):
    """A mutated field fails at the signature, so these values are signed to reach the posting rules."""
    scenario = Scenario(factory)
    collection = scenario.owner.sign_collection(
        scenario.account,
        amount_minor,
        created_at=convert_from_epoch_ms(signed_at_ms),
        **{id_field_name: UNKNOWN_ID},
    )
    receipt_path = create_receipt_path(collection)

    responses = [
        client.get(receipt_path),
        client.post(receipt_path),
        scenario.owner.post("/transactions", collection),
    ]

    assert max(response.status_code for response in responses) < 500


@PROPERTY_SETTINGS
@hypothesis.given(
    st.sampled_from([COLLECTION_FORMAT, TRANSFER_FORMAT]), st.binary(min_size=100, max_size=130)
)
@hypothesis.example(COLLECTION_FORMAT, b"\xff" * 108)
def test_arbitrary_receipt_content_is_invalid(client, code_format, content):
    code = urlsafe_b64encode(code_format + content).rstrip(b"=").decode()

    assert client.get(f"/r/{code}").status_code == 404


@pytest.mark.parametrize("path", ["/auth/me", "/admin/", "/admin/sign-in"])
@PROPERTY_SETTINGS
@hypothesis.given(st.binary(max_size=40))
@hypothesis.example(b"\xff\x00.\xed\xa0\x80.")
def test_arbitrary_credential(client, path, credential):
    headers = {"Authorization": b"Bearer " + credential, "Cookie": f"{SESSION_COOKIE}=".encode() + credential}

    assert client.get(path, headers=headers, follow_redirects=False).status_code < 500


@PROPERTY_SETTINGS
@hypothesis.given(ARBITRARY_VALUES)
@hypothesis.example("a.b\ud800.\x00")
def test_arbitrary_token_closes_the_live_socket(client, access_token):
    with client.websocket_connect("/live") as socket:
        socket.send_text(json.dumps({"accessToken": access_token}))

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_text()

    assert disconnect.value.code in (CloseCode.INVALID_MESSAGE, CloseCode.SESSION_ENDED)
