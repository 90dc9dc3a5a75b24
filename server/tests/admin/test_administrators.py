import pytest

from fieldteller.administrators.models import Administrator
from tests.support.back_office import Browser, add_administrator, get_field_errors, get_text, receive_mail
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD

NEW_PASSWORD = PASSWORD[::-1]


@pytest.fixture
def other_browser(client, factory):
    return Browser(client.app, add_administrator(factory))


def post_action(browser, administrator, action):
    return browser.post(f"/administrators/{administrator.id}/{action}")


def change_password(browser, current_password=PASSWORD):
    fields = {"new_password": NEW_PASSWORD, "repeated_password": NEW_PASSWORD}
    return browser.post("/administrators/password", current_password=current_password, **fields)


def test_invited_administrator_is_listed(browser):
    response = browser.post("/administrators/new", name="Peter Langat", email="peter@bank.example")

    assert "peter@bank.example Never Invited" in get_text(response)


def test_taken_email_address_is_refused(browser, administrator):
    assert "email" in get_field_errors(
        browser.post("/administrators/new", name="Peter", email=administrator.email)
    )


@pytest.mark.parametrize("action", ["deactivate", "reset-password"])
def test_action_ends_the_session(browser, other_browser, action):
    post_action(browser, other_browser.administrator, action)

    assert not other_browser.is_signed_in


def test_password_reset_mails_a_link(browser, other_browser, context):
    post_action(browser, other_browser.administrator, "reset-password")

    assert [mail.to for mail in receive_mail(context)] == [other_browser.administrator.email]


def test_reactivation_restores_sign_in(browser, other_browser):
    post_action(browser, other_browser.administrator, "deactivate")

    post_action(browser, other_browser.administrator, "reactivate")

    response = other_browser.post("/sign-in", email=other_browser.administrator.email, password=PASSWORD)
    assert response.url.path == "/admin/sign-in/code"


@pytest.mark.parametrize("action", ["deactivate", "reset-password"])
def test_last_administrator_keeps_access(browser, administrator, action):
    assert "the only administrator who can sign in" in get_text(post_action(browser, administrator, action))


def test_invited_administrator_does_not_count_as_another(browser, administrator, factory):
    add_administrator(factory, password_hash=None)

    assert post_action(browser, administrator, "deactivate").status_code == 422


def test_two_administrators_cannot_deactivate_each_other(browser, other_browser, factory):
    pairs = [(browser, other_browser.administrator), (other_browser, browser.administrator)]

    run_concurrently(lambda pair: post_action(*pair, "deactivate"), pairs)

    assert factory.count_rows(Administrator, Administrator.is_active) == 1


def test_changed_password_signs_in(browser, anonymous_browser, administrator):
    change_password(browser)

    response = anonymous_browser.post("/sign-in", email=administrator.email, password=NEW_PASSWORD)

    assert response.url.path == "/admin/sign-in/code"


def test_password_change_ends_only_the_other_sessions(browser, client, administrator):
    second_browser = Browser(client.app, administrator)

    change_password(browser)

    assert (browser.is_signed_in, second_browser.is_signed_in) == (True, False)


def test_password_change_needs_the_current_password(browser):
    assert list(get_field_errors(change_password(browser, "wrong"))) == ["current_password"]
