import pytest
import time_machine

from fieldteller.clock import get_utc_now
from fieldteller.invitations.service import INVITATION_LIFETIME
from tests.support.back_office import Browser, get_field_errors, receive_invitation_path, receive_mail
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD


@pytest.fixture
def agent(factory):
    return factory.create_agent(password_hash=None)


@pytest.fixture
def invitation_path(browser, agent, context):
    browser.post(f"/agents/{agent.id}/reset-password")
    return receive_invitation_path(context)


def set_password(browser, path, password=PASSWORD):
    return browser.post(path, new_password=password, repeated_password=password)


def correct_email(browser, agent):
    fields = {"name": agent.name, "role": "agent", "branch_id": agent.branch_id}
    browser.post(f"/agents/{agent.id}/edit", email="corrected@bank.example", **fields)


def test_link_sets_the_agent_password(anonymous_browser, invitation_path, agent, client):
    set_password(anonymous_browser, invitation_path)

    assert client.post("/auth/login", json={"email": agent.email, "password": PASSWORD}).status_code == 200


def test_link_sets_the_administrator_password(browser, anonymous_browser, context):
    browser.post("/administrators/new", name="Peter Langat", email="peter@bank.example")
    set_password(anonymous_browser, receive_invitation_path(context))

    response = anonymous_browser.post("/sign-in", email="peter@bank.example", password=PASSWORD)

    assert response.url.path == "/admin/sign-in/code"


def test_mail_gives_the_install_link(browser, agent, factory, context):
    factory.update_bank(app_install_url="https://bank.example/app")

    browser.post(f"/agents/{agent.id}/reset-password")

    assert "https://bank.example/app" in receive_mail(context)[-1].text


def test_opening_the_link_does_not_use_it(anonymous_browser, invitation_path):
    anonymous_browser.get(invitation_path)

    assert anonymous_browser.get(invitation_path).status_code == 200


def test_link_works_once_under_concurrency(client, invitation_path):
    responses = run_concurrently(lambda _: set_password(Browser(client.app), invitation_path), range(3))

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


def test_link_expires(anonymous_browser, invitation_path):
    with time_machine.travel(get_utc_now() + INVITATION_LIFETIME):
        assert set_password(anonymous_browser, invitation_path).status_code == 404


@pytest.mark.parametrize("action", ["reset-password", "deactivate", "phone-lost"])
def test_action_voids_the_open_link(browser, anonymous_browser, invitation_path, agent, action):
    browser.post(f"/agents/{agent.id}/{action}")

    assert anonymous_browser.get(invitation_path).status_code == 404


def test_corrected_email_address_gets_a_new_link(browser, invitation_path, agent, context):
    correct_email(browser, agent)

    assert receive_mail(context)[-1].to == "corrected@bank.example"


def test_corrected_email_address_revokes_the_earlier_link(browser, invitation_path, agent):
    correct_email(browser, agent)

    assert browser.get(invitation_path).status_code == 404


def test_short_password_is_refused(anonymous_browser, invitation_path):
    assert "new_password" in get_field_errors(set_password(anonymous_browser, invitation_path, "short"))


def test_mismatched_passwords_are_refused(anonymous_browser, invitation_path):
    response = anonymous_browser.post(invitation_path, new_password=PASSWORD, repeated_password="another")

    assert list(get_field_errors(response)) == ["repeated_password"]
