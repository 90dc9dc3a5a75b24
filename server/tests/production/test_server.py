"""`fieldteller serve` as a real process."""

import json
from contextlib import closing
from uuid import uuid4

import pytest
from sqlalchemy import func, select
from websockets.sync.client import connect

from fieldteller.database import Database
from fieldteller.rate_limits.models import RateLimitAttempt
from tests.support.certificates import create_certificate
from tests.support.production import create_environment, run_server


@pytest.fixture(scope="module")
def server_settings(open_settings):
    with open_settings() as settings:
        yield settings


@pytest.fixture(scope="module")
def tls_server(server_settings, tmp_path_factory):
    certificate = create_certificate(tmp_path_factory.mktemp("certificate"))
    environment = create_environment(
        server_settings.data_directory,
        server_settings.get_database_url(),
        TLS_CERTIFICATE_FILE=certificate.certificate_path,
        TLS_KEY_FILE=certificate.key_path,
        TRUSTED_PROXIES="",
    )
    with run_server(environment, "--workers", "2") as server:
        yield server


@pytest.fixture(scope="module")
def proxied_server(server_settings):
    environment = create_environment(server_settings.data_directory, server_settings.get_database_url())
    with run_server(environment) as server:
        yield server


def count_rate_limit_keys(settings):
    with closing(Database(settings.get_database_url())) as database, database.read() as db:
        return db.scalar(select(func.count(RateLimitAttempt.key_hash.distinct())))


def count_distinguished_addresses(server, settings):
    """Fail to sign in as one account from three forwarded addresses; each new address adds a key."""
    credentials = {"email": f"{uuid4()}@bank.example", "password": "wrong"}
    key_counts = set()
    for address in ("192.0.2.1", "192.0.2.2", "192.0.2.3"):
        server.client.post("/auth/login", json=credentials, headers={"X-Forwarded-For": address})
        key_counts.add(count_rate_limit_keys(settings))
    return len(key_counts)


def test_workers_are_ready_over_verified_tls(tls_server):
    response = tls_server.client.get("/ready")

    assert (response.url.scheme, response.json()) == ("https", {"status": "ready"})


def test_request_is_logged_under_the_id_in_its_response(tls_server):
    request_id = tls_server.client.get("/branding").headers["X-Request-ID"]

    record = tls_server.wait_for_log_record(request_id=request_id)

    assert (record["method"], record["route"], record["status"]) == ("GET", "/branding", 200)
    assert record["duration_ms"] >= 0


def test_every_log_line_of_every_worker_is_json(tls_server):
    events = {json.loads(line)["event"] for line in tls_server.read_log().splitlines()}

    assert events >= {"server_starting", "worker_started"}


def test_log_holds_no_address_of_a_request_or_websocket(proxied_server):
    url = proxied_server.client.base_url.copy_with(scheme="ws", path="/live", query=b"q=Wanjiru")
    with connect(str(url), proxy=None):
        response = proxied_server.client.get("/r/Wanjiru", params={"q": "Wanjiru"})

    proxied_server.wait_for_log_record(request_id=response.headers["X-Request-ID"])

    assert "Wanjiru" not in proxied_server.read_log()


def test_forwarded_address_is_used_behind_a_trusted_proxy(proxied_server, server_settings):
    assert count_distinguished_addresses(proxied_server, server_settings) == 3


def test_forwarded_address_is_ignored_without_a_trusted_proxy(tls_server, server_settings):
    assert count_distinguished_addresses(tls_server, server_settings) == 1
