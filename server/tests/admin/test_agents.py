from datetime import UTC, datetime

import pytest
import time_machine

from fieldteller.agents.models import Agent
from fieldteller.audit.models import AuditEvent
from tests.support.back_office import (
    Browser,
    get_field_errors,
    get_row_titles,
    get_text,
    receive_mail,
    reload_record,
)
from tests.support.factories import PASSWORD


def invite_agent(browser, factory, **overrides):
    fields = {"name": "Joy Mwende", "email": "Joy@bank.example", "role": "agent", **overrides}
    return browser.post("/agents/new", **{"branch_id": factory.default_branch.id, **fields})


def edit_agent(browser, agent, **overrides):
    fields = {
        "name": agent.name,
        "email": agent.email,
        "role": agent.role.value,
        "branch_id": agent.branch_id,
    }
    return browser.post(f"/agents/{agent.id}/edit", **{**fields, **overrides})


def test_invitation_goes_to_the_new_agent(browser, factory, context):
    invite_agent(browser, factory)

    assert [mail.to for mail in receive_mail(context)] == ["joy@bank.example"]


def test_invited_supervisor_has_the_typed_approval_limit(browser, factory):
    invite_agent(browser, factory, role="supervisor", approval_limit_minor="USD 10,000")

    assert factory.count_rows(Agent, Agent.approval_limit_minor == 10_000_00) == 1


def test_agent_role_has_no_approval_limit(browser, factory):
    invite_agent(browser, factory, approval_limit_minor="10,000")

    assert factory.count_rows(Agent, Agent.approval_limit_minor == 0) == 1


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("email", "joy"),
        ("branch_id", "unknown"),
        *(("transaction_limit_minor", text) for text in ("0", "-5", "1.500")),
    ],
)
def test_invalid_field_is_shown_beside_it(browser, factory, field_name, value):
    assert list(get_field_errors(invite_agent(browser, factory, **{field_name: value}))) == [field_name]


def test_refused_form_keeps_what_was_typed(browser, factory):
    assert 'value="1.500"' in invite_agent(browser, factory, transaction_limit_minor="1.500").text


def test_taken_email_address_is_refused(browser, factory):
    response = invite_agent(browser, factory, email=factory.create_agent().email)

    assert get_field_errors(response) == {"email": "Someone already has this e-mail address."}


def test_form_asks_for_a_branch_first(browser):
    assert "Add a branch first" in get_text(browser.get("/agents/new"))


def test_new_limit_applies_at_once(browser, device):
    edit_agent(browser, device.agent, transaction_limit_minor="150,50")

    assert device.get("/auth/me").json()["transactionLimitMinor"] == 150_50


def test_blank_limit_restores_the_default(browser, factory):
    device = factory.create_device(transaction_limit_minor=100)

    edit_agent(browser, device.agent, transaction_limit_minor="")

    assert device.get("/auth/me").json()["transactionLimitMinor"] == 500_000_00


def test_change_of_branch_ends_the_session(browser, device, factory):
    edit_agent(browser, device.agent, branch_id=factory.create_branch().id)

    assert device.get("/auth/me").status_code == 401


def test_edit_is_audited_with_both_values(browser, factory):
    edit_agent(browser, factory.create_agent(transaction_limit_minor=100_00), transaction_limit_minor="250")

    assert "Transaction limit: from 100.00 to 250.00" in get_text(browser.get("/audit"))


@pytest.mark.parametrize("action", ["deactivate", "reset-password", "reset-pin", "phone-lost"])
def test_action_ends_the_session(browser, device, action):
    browser.post(f"/agents/{device.agent.id}/{action}")

    assert device.get("/auth/me").status_code == 401


@pytest.mark.parametrize(
    ("action", "expected_event"),
    [
        ("deactivate", "agent.deactivated"),
        ("reactivate", "agent.reactivated"),
        ("reset-password", "agent.password_reset"),
        ("reset-pin", "agent.pin_reset"),
        ("phone-lost", "agent.phone_lost"),
    ],
)
def test_action_is_audited(browser, factory, action, expected_event):
    agent = factory.create_agent()

    browser.post(f"/agents/{agent.id}/{action}")

    conditions = (AuditEvent.actor_id == browser.administrator.id, AuditEvent.branch_id == agent.branch_id)
    assert factory.count_rows(AuditEvent, AuditEvent.action == expected_event, *conditions) == 1


@pytest.mark.parametrize("action", ["deactivate", "reset-password", "phone-lost"])
def test_action_invalidates_the_password(browser, factory, client, action):
    agent = factory.create_agent()

    browser.post(f"/agents/{agent.id}/{action}")

    assert client.post("/auth/login", json={"email": agent.email, "password": PASSWORD}).status_code == 401


@pytest.mark.parametrize("action", ["deactivate", "reset-password", "reset-pin", "phone-lost"])
def test_action_invalidates_an_emailed_code(browser, factory, client, mailer, action):
    agent = factory.create_agent()
    challenge = client.post("/auth/login", json={"email": agent.email, "password": PASSWORD}).json()
    code = mailer.get_last_code()

    browser.post(f"/agents/{agent.id}/{action}")

    assert client.post("/auth/verify", json={**challenge, "code": code}).status_code == 401


@pytest.mark.parametrize("action", ["reset-pin", "phone-lost"])
def test_action_voids_the_pin(browser, device, factory, action):
    browser.post(f"/agents/{device.agent.id}/{action}")

    assert reload_record(factory, device.agent).pin_hash is None


@pytest.mark.parametrize("action", ["reset-pin", "phone-lost"])
def test_action_fails_a_queued_collection(browser, device, account, client, action):
    collection = device.sign_collection(account)

    browser.post(f"/agents/{device.agent.id}/{action}")

    [result] = client.post("/transactions/batch", json={"items": [collection]}).json()["items"]
    assert result["transaction"]["failureReason"] == "enrolment_revoked"


def test_phone_lost_sends_no_mail(browser, device, context):
    browser.post(f"/agents/{device.agent.id}/phone-lost")

    assert receive_mail(context) == []


@time_machine.travel(datetime(2027, 3, 1, 21, 30, tzinfo=UTC), tick=False)
def test_phone_lost_shows_the_last_sync_in_the_bank_time_zone(client, administrator, factory, account):
    factory.update_bank(time_zone="Africa/Nairobi")
    device = factory.create_device()
    device.collect_cash(account)

    response = Browser(client.app, administrator).post(f"/agents/{device.agent.id}/phone-lost")

    assert "mailbox is safe. Last sync: 2 Mar 2027, 00:30." in get_text(response)


def test_deactivated_agent_gets_no_invitation(browser, factory):
    response = browser.post(f"/agents/{factory.create_agent(is_active=False).id}/reset-password")

    assert "Reactivate this person first." in get_text(response)


def test_reactivated_agent_can_sign_in(browser, factory, client):
    agent = factory.create_agent(is_active=False)

    browser.post(f"/agents/{agent.id}/reactivate")

    assert client.post("/auth/login", json={"email": agent.email, "password": PASSWORD}).status_code == 200


def test_list_filters_by_text_branch_and_role(browser, factory):
    factory.create_agent(name="Joy Mwende", role="supervisor")
    factory.create_agent(name="Joy Agent")
    factory.create_agent(name="Sam Supervisor", role="supervisor")
    factory.create_agent(factory.create_branch(), name="Joy Elsewhere", role="supervisor")

    response = browser.get("/agents", q="JOY", role="supervisor", branch_id=factory.default_branch.id)

    assert get_row_titles(response) == ["Joy Mwende"]


def test_list_continues_on_the_next_page(browser, factory, monkeypatch):
    monkeypatch.setattr("fieldteller.admin.views.PAGE_ROW_COUNT", 2)
    for name in ("Cara", "Abel", "Bela"):
        factory.create_agent(name=name)

    assert get_row_titles(browser.follow_next_link(browser.get("/agents"))) == ["Cara"]
