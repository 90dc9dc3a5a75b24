from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from fieldteller.audit.models import AuditEvent
from fieldteller.auth import challenges
from fieldteller.clock import get_utc_now
from tests.support.factories import PASSWORD


@pytest.fixture
def agent(factory):
    return factory.create_agent()


@pytest.fixture
def challenge_id(client, agent):
    return post_login(client, agent.email).json()["challengeId"]


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_code(client, challenge_id, code):
    return client.post("/auth/verify", json={"challengeId": challenge_id, "code": code})


def get_wrong_code(mailer):
    return "000001" if mailer.get_last_code() == "000000" else "000000"


def test_code_returns_working_access_token(client, mailer, agent, challenge_id):
    access_token = post_code(client, challenge_id, mailer.get_last_code()).json()["accessToken"]

    profile = client.get("/auth/me", headers={"Authorization": f"Bearer {access_token}"}).json()

    assert profile["id"] == agent.id


def test_sign_in_writes_audit_event(client, factory, mailer, challenge_id):
    post_code(client, challenge_id, mailer.get_last_code())

    assert factory.count_rows(AuditEvent, AuditEvent.action == "agent.signed_in") == 1


def test_email_is_matched_without_case_or_outer_spaces(client, agent):
    assert post_login(client, f" {agent.email.upper()} ").status_code == 200


def test_unknown_email_and_wrong_password_get_same_response(client, agent):
    unknown_email_response = post_login(client, "nobody@bank.example")
    wrong_password_response = post_login(client, agent.email, "wrong")

    assert unknown_email_response.status_code == wrong_password_response.status_code == 401
    assert unknown_email_response.json() == wrong_password_response.json()


def test_deactivated_agent_cannot_sign_in(client, factory):
    assert post_login(client, factory.create_agent(is_active=False).email).status_code == 401


def test_agent_deactivated_before_code_entry_gets_no_session(client, factory, mailer, agent, challenge_id):
    factory.update_record(agent, is_active=False)

    assert post_code(client, challenge_id, mailer.get_last_code()).status_code == 401


def test_validation_error_does_not_echo_password(client):
    assert PASSWORD not in client.post("/auth/login", json={"password": PASSWORD}).text


def test_unavailable_mail_server_is_reported(client, mailer, agent):
    mailer.is_available = False

    assert post_login(client, agent.email).json()["errorCode"] == "code_not_sent"


def test_code_is_accepted_with_spaces(client, mailer, challenge_id):
    code = mailer.get_last_code()

    assert post_code(client, challenge_id, f"{code[:3]} {code[3:]} ").status_code == 200


def test_code_works_once(client, mailer, challenge_id):
    post_code(client, challenge_id, mailer.get_last_code())

    assert post_code(client, challenge_id, mailer.get_last_code()).json()["errorCode"] == "code_expired"


def test_code_expires_after_5_minutes(client, mailer, challenge_id):
    with time_machine.travel(get_utc_now() + timedelta(minutes=5, seconds=1)):
        response = post_code(client, challenge_id, mailer.get_last_code())

    assert response.json()["errorCode"] == "code_expired"


def test_wrong_code_reports_attempts_left(client, mailer, challenge_id):
    assert post_code(client, challenge_id, get_wrong_code(mailer)).json()["attemptsLeft"] == 4


def test_correct_code_is_refused_after_5_guesses(client, mailer, challenge_id):
    for _ in range(5):
        post_code(client, challenge_id, get_wrong_code(mailer))

    assert post_code(client, challenge_id, mailer.get_last_code()).status_code == 401


def test_resend_keeps_earlier_code_valid(client, mailer, challenge_id):
    first_code = mailer.get_last_code()
    client.post("/auth/resend", json={"challengeId": challenge_id})

    assert post_code(client, challenge_id, first_code).status_code == 200


def test_fourth_resend_is_rate_limited(client, challenge_id):
    responses = [client.post("/auth/resend", json={"challengeId": challenge_id}) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_account_is_rate_limited_after_10_failures(client, agent):
    for _ in range(10):
        post_login(client, agent.email, "wrong")

    assert post_login(client, agent.email).status_code == 429


def test_address_is_rate_limited_across_accounts(client, agent, monkeypatch):
    rate_limit = replace(challenges.ADDRESS_FAILURE_LIMIT, max_attempt_count=2)
    monkeypatch.setattr(challenges, "ADDRESS_FAILURE_LIMIT", rate_limit)
    post_login(client, "first@bank.example")
    post_login(client, "second@bank.example")

    assert post_login(client, agent.email).status_code == 429


def test_successful_sign_ins_are_not_rate_limited(client, agent):
    assert {post_login(client, agent.email).status_code for _ in range(12)} == {200}
