from datetime import timedelta

import pytest
import time_machine

from fieldteller.admin.cookies import SESSION_COOKIE
from fieldteller.administrators.sessions import IDLE_TIMEOUT, SESSION_LIFETIME
from fieldteller.audit.models import AuditEvent
from fieldteller.auth.challenges import ACCOUNT_FAILURE_LIMIT
from fieldteller.clock import get_utc_now
from tests.support.back_office import Browser, get_field_errors, get_text
from tests.support.factories import PASSWORD


@pytest.fixture
def challenged_browser(anonymous_browser, administrator):
    anonymous_browser.post("/sign-in", email=administrator.email.upper(), password=PASSWORD)
    return anonymous_browser


def test_password_and_code_open_the_overview(challenged_browser, mailer):
    response = challenged_browser.post("/sign-in/code", code=mailer.get_last_code())

    assert response.url.path == "/admin/"


def test_password_alone_creates_no_session(challenged_browser):
    assert not challenged_browser.is_signed_in


def test_sign_in_is_audited(challenged_browser, mailer, factory):
    challenged_browser.post("/sign-in/code", code=mailer.get_last_code())

    assert factory.count_rows(AuditEvent, AuditEvent.action == "administrator.signed_in") == 1


def test_sign_in_replaces_the_anonymous_cookie(challenged_browser, mailer):
    anonymous_token = challenged_browser.client.cookies[SESSION_COOKIE]

    challenged_browser.post("/sign-in/code", code=mailer.get_last_code())

    assert challenged_browser.client.cookies[SESSION_COOKIE] != anonymous_token


def test_session_cookie_is_secure_and_hidden_from_scripts(challenged_browser, mailer):
    [redirect] = challenged_browser.post("/sign-in/code", code=mailer.get_last_code()).history

    attributes = redirect.headers.get_list("set-cookie")[0].split("; ")[1:]
    assert set(attributes) == {"HttpOnly", "Path=/admin", "SameSite=lax", "Secure"}


def test_cookie_is_not_secure_when_the_public_url_is_http(client, settings):
    settings.public_url = "http://127.0.0.1:8000"

    assert "Secure" not in Browser(client.app).get("/sign-in").headers["set-cookie"]


def test_wrong_password_is_refused(anonymous_browser, administrator):
    response = anonymous_browser.post("/sign-in", email=administrator.email, password="wrong")

    assert "Wrong e-mail or password." in get_text(response)


def test_agent_password_is_refused(anonymous_browser, factory):
    response = anonymous_browser.post("/sign-in", email=factory.create_agent().email, password=PASSWORD)

    assert "Wrong e-mail or password." in get_text(response)


def test_deactivated_administrator_is_refused(anonymous_browser, administrator, factory):
    factory.update_record(administrator, is_active=False)

    response = anonymous_browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert "Wrong e-mail or password." in get_text(response)


def test_administrator_cannot_sign_in_to_the_api(client, administrator):
    response = client.post("/auth/login", json={"email": administrator.email, "password": PASSWORD})

    assert response.status_code == 401


def test_repeated_failures_are_rate_limited(anonymous_browser, administrator):
    for _ in range(ACCOUNT_FAILURE_LIMIT.max_attempt_count):
        anonymous_browser.post("/sign-in", email=administrator.email, password="wrong")

    response = anonymous_browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert "Too many attempts" in get_text(response)


def test_mail_failure_is_shown(anonymous_browser, administrator, mailer):
    mailer.is_available = False

    response = anonymous_browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert "couldn’t e-mail your code" in get_text(response)


def test_wrong_code_is_shown_beside_its_field(challenged_browser, mailer):
    wrong_code = f"{(int(mailer.get_last_code()) + 1) % 1_000_000:06d}"

    assert list(get_field_errors(challenged_browser.post("/sign-in/code", code=wrong_code))) == ["code"]


def test_expired_code_returns_to_sign_in(challenged_browser, mailer):
    with time_machine.travel(get_utc_now() + timedelta(minutes=6)):
        response = challenged_browser.post("/sign-in/code", code=mailer.get_last_code())

    assert "That code has expired" in get_text(response)


def test_code_page_needs_a_challenge(anonymous_browser):
    assert anonymous_browser.get("/sign-in/code").url.path == "/admin/sign-in"


def test_resend_mails_another_code(challenged_browser, mailer):
    challenged_browser.post("/sign-in/resend")

    assert len(mailer.sent) == 2


def test_session_ends_after_the_idle_timeout(browser):
    with time_machine.travel(get_utc_now() + IDLE_TIMEOUT):
        assert "Your session has ended" in get_text(browser.get("/"))


def test_activity_restarts_the_idle_timeout(browser):
    with time_machine.travel(get_utc_now() + IDLE_TIMEOUT * 0.9) as clock:
        browser.get("/exports")
        clock.shift(IDLE_TIMEOUT * 0.9)

        assert browser.is_signed_in


def test_active_session_ends_after_its_lifetime(client, administrator, monkeypatch):
    monkeypatch.setattr("fieldteller.administrators.sessions.IDLE_TIMEOUT", 2 * SESSION_LIFETIME)
    browser = Browser(client.app, administrator)

    with time_machine.travel(get_utc_now() + SESSION_LIFETIME):
        assert not browser.is_signed_in


def test_sign_out_voids_the_token(browser, client):
    token = browser.client.cookies[SESSION_COOKIE]

    browser.post("/sign-out")

    assert client.get("/admin/", headers={"Cookie": f"{SESSION_COOKIE}={token}"}).url.path == "/admin/sign-in"
