import pytest
from fastapi.testclient import TestClient
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from fieldteller.app import create_app
from fieldteller.middleware.request_log import RequestLogMiddleware


@pytest.fixture
def logged_client(settings, mailer):
    app = create_app(settings, mailer)

    @app.get("/failure")
    def raise_error():
        raise ValueError("Wanjiru")

    with TestClient(RequestLogMiddleware(app), follow_redirects=False) as client:
        yield client


@pytest.fixture
def records():
    with capture_logs(processors=[merge_contextvars]) as captured_records:
        yield captured_records


@pytest.mark.parametrize(
    ("address", "expected_route"),
    [
        ("/customers?q=Wanjiru", "/customers"),
        ("/accounts/Wanjiru/holder", "/accounts/{account_number}/holder"),
        ("/r/Wanjiru", "/r/{code:path}"),
        ("/admin/invitation?token=Wanjiru", "/admin/invitation"),
        ("/admin/customers/Wanjiru", "/admin/customers/{customer_id}"),
        ("/admin/static/Wanjiru.css", "/admin/static/{path}"),
        ("/admin/Wanjiru", "/admin/{path}"),
        ("/Wanjiru", None),
    ],
)
def test_request_is_logged_by_route_template(logged_client, records, address, expected_route):
    logged_client.get(address)

    assert [record["route"] for record in records] == [expected_route]
    assert "Wanjiru" not in str(records)


def test_request_id_is_never_taken_from_the_client(logged_client):
    response = logged_client.get("/health", headers={"X-Request-ID": "Wanjiru"})

    assert response.headers["X-Request-ID"] != "Wanjiru"


def test_unhandled_exception_is_logged_under_the_request_id(logged_client, records):
    request_id = logged_client.get("/failure").headers["X-Request-ID"]

    assert [(record["event"], record["request_id"], record.get("status")) for record in records] == [
        ("unhandled_exception", request_id, None),
        ("request", request_id, 500),
    ]


def test_unhandled_exception_is_a_500_without_its_text(logged_client):
    response = logged_client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"errorCode": "service_unavailable", "message": "unexpected server error"}
