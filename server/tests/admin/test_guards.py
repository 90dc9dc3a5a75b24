"""Rules that hold for every route. They are listed from the routers, so a new page is covered too."""

import re
from html.parser import HTMLParser
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from fieldteller.admin.app import PAGE_ROUTERS, PUBLIC_ROUTERS
from fieldteller.admin.cookies import SESSION_COOKIE, create_csrf_token
from tests.support.back_office import Browser, add_administrator, get_text

MARKUP = "<i>Ada</i>"
FIELD_NAMES = [
    *("q", "cursor", "token", "preview", "event", "actor_id", "agent_id", "branch_id", "role", "type"),
    *("status", "date_from", "date_to", "date_of_birth", "account_number", "min_amount", "name", "email"),
    *("password", "code", "full_name", "phone", "id_type", "id_number", "address", "covering_supervisor_id"),
    *("approval_limit_minor", "transaction_limit_minor", "primary_color", "logo", "app_install_url"),
    *("currency", "minor_units", "time_zone", "annual_rate_pct", "spreadsheet", "new_password"),
    "current_password",
]


def list_paths(routers, method, ids=None):
    def get_parameter(match):
        return (ids or {}).get(match.group(1), str(uuid4()))

    routes = [route for router in routers for route in router.routes if method in route.methods]
    return [re.sub(r"\{(\w+)\}", get_parameter, route.path) for route in routes]


def list_attribute_names(markup):
    names = []
    parser = HTMLParser()
    parser.handle_starttag = lambda _tag, attributes: names.extend(name for name, _value in attributes)
    parser.feed(markup)
    return names


@pytest.fixture
def record_ids(factory):
    """Path parameters for records whose every text field holds markup."""
    factory.update_bank(name=MARKUP)
    factory.update_record(factory.default_branch, name=MARKUP)
    device = factory.create_supervisor_device(name=MARKUP)
    account = factory.create_account(full_name=MARKUP, address=MARKUP)
    return {
        "agent_id": device.agent.id,
        "branch_id": factory.default_branch.id,
        "customer_id": account.customer_id,
        "account_id": account.id,
        "transaction_id": device.collect_cash(account, reference=MARKUP).json()["id"],
        "administrator_id": add_administrator(factory).id,
    }


@pytest.fixture
def pages(browser, record_ids):
    paths = [path for path in list_paths(PAGE_ROUTERS, "GET", record_ids) if "." not in path]
    return {path: browser.get(path).raise_for_status() for path in paths}


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_every_page_redirects_an_agent_token_to_sign_in(device, method):
    final_paths = {
        device.request(method, f"/admin{path}").url.path for path in list_paths(PAGE_ROUTERS, method)
    }

    assert final_paths == {"/admin/sign-in"}


def test_administrator_session_is_refused_by_the_api(browser):
    headers = {"Authorization": f"Bearer {browser.client.cookies[SESSION_COOKIE]}"}

    assert browser.client.get("/approvals", headers=headers).status_code == 401


def test_every_post_needs_the_csrf_token(browser):
    paths = list_paths([*PAGE_ROUTERS, *PUBLIC_ROUTERS], "POST")

    assert {browser.client.post(f"/admin{path}").status_code for path in paths} == {403}


def test_csrf_token_of_another_session_is_refused(browser, client, administrator, settings):
    other_token = create_csrf_token(
        settings, Browser(client.app, administrator).client.cookies[SESSION_COOKIE]
    )

    assert browser.post("/branches/new", name="Old Town", csrf_token=other_token).status_code == 403


def test_every_post_form_holds_the_csrf_token(pages):
    for path, page in pages.items():
        assert page.text.count('method="post"') == page.text.count('name="csrf_token"'), path


def test_every_page_has_a_strict_content_security_policy(pages):
    for path, page in pages.items():
        assert page.headers["content-security-policy"].startswith("default-src 'none'"), path


def test_no_page_is_cached(pages):
    assert {page.headers["cache-control"] for page in pages.values()} == {"no-store"}


def test_no_page_has_inline_code_or_another_origin(pages):
    for path, page in pages.items():
        assert not re.search(r'<style|<script(?![^>]* src=)|(src|href)="(https?:)?//', page.text), path
        assert not [name for name in list_attribute_names(page.text) if re.fullmatch("style|on.+", name)], (
            path
        )


def test_every_page_escapes_stored_text(pages):
    assert [path for path, page in pages.items() if "<i>" in page.text] == []


def test_every_linked_static_file_is_served(browser):
    paths = re.findall(r'"/admin(/static/[^"]+)"', browser.get("/").text)

    assert {browser.get(path).status_code for path in paths} == {200}


@pytest.mark.parametrize(
    "value", [" ", "a\x00b", "9" * 400, "9999-12-31", "0001-01-01", "😀'\"%_"], ids=range(6)
)
def test_bad_input_never_causes_a_server_error(browser, record_ids, value):
    fields = dict.fromkeys(FIELD_NAMES, value)
    routers = [*PAGE_ROUTERS, *PUBLIC_ROUTERS]
    ids = {**record_ids, "kind": "transactions"}
    filters = {name: value for name in fields if name != "cursor"}

    responses = [browser.get(path, **filters) for path in list_paths(routers, "GET", ids)]
    responses += [browser.get(path, cursor=value) for path in list_paths(routers, "GET", ids)]
    responses += [browser.post(path, **fields) for path in list_paths(routers, "POST", ids)]

    assert max(response.status_code for response in responses) < 500


def test_file_in_a_text_field_is_a_field_error(browser):
    assert browser.post("/branches/new", files={"name": ("name.txt", b"Old Town")}).status_code == 422


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_unknown_record_is_not_found(browser, method):
    paths = [
        path for path in list_paths(PAGE_ROUTERS, method) if re.search(r"[0-9a-f-]{36}(?!/confirm)", path)
    ]
    send_request = browser.get if method == "GET" else browser.post

    assert {send_request(path).status_code for path in paths} == {404}


@pytest.mark.parametrize("path", ["/missing", "/agents/not-an-id", "/agents/%00"])
def test_unknown_address_shows_an_html_page(browser, path):
    assert "We can’t find that page" in get_text(browser.get(path))


def test_storage_failure_shows_an_html_page(browser, context, monkeypatch):
    def raise_operational_error():
        raise OperationalError("SELECT 1", None, OSError())

    monkeypatch.setattr(context.database, "read", raise_operational_error)

    assert "system is unavailable" in get_text(browser.get("/"))


def test_openapi_file_omits_the_back_office(client):
    assert [path for path in client.app.openapi()["paths"] if path.startswith("/admin")] == []
