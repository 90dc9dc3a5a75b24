import pytest
from fastapi.testclient import TestClient

from fieldteller.app import create_app

PATHS = ["/auth/me", "/customers/cache", "/missing", "/admin/sign-in"]


@pytest.mark.parametrize("path", PATHS)
def test_response_is_not_stored_by_default(device, path):
    assert device.get(path).headers.get_list("Cache-Control") == ["no-store"]


@pytest.mark.parametrize("path", PATHS)
def test_response_has_each_security_header_once(device, path):
    headers = device.get(path).headers

    assert headers.get_list("Strict-Transport-Security") == ["max-age=31536000"]
    assert headers.get_list("X-Content-Type-Options") == ["nosniff"]


def test_route_keeps_its_own_cache_policy(client, factory):
    factory.update_bank(logo_png=b"logo")

    assert client.get("/branding/logo").headers.get_list("Cache-Control") == ["public, max-age=86400"]


def test_static_file_is_revalidated(client):
    assert client.get("/admin/static/favicon.svg").headers["Cache-Control"] == "no-cache"


def test_server_with_an_http_address_sends_no_hsts(settings, mailer):
    app = create_app(settings.model_copy(update={"public_url": "http://testserver"}), mailer)

    with TestClient(app) as client:
        assert "Strict-Transport-Security" not in client.get("/health").headers
