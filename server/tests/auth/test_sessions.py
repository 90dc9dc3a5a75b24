import secrets
from datetime import timedelta

import pytest
import time_machine

from fieldteller.clock import get_utc_now
from tests.support.factories import PASSWORD


@pytest.fixture
def grant(client, factory, mailer):
    challenge = client.post("/auth/login", json={"email": factory.create_agent().email, "password": PASSWORD})
    return client.post("/auth/verify", json={**challenge.json(), "code": mailer.get_last_code()}).json()


def get_profile(client, token):
    return client.get("/auth/me", headers={"Authorization": f"Bearer {token}"})


def post_refresh(client, grant):
    return client.post("/auth/refresh", json={"refreshToken": grant["refreshToken"]})


def change_password(device, current_password=PASSWORD, new_password=None):
    body = {"currentPassword": current_password, "newPassword": new_password or secrets.token_urlsafe()}
    return device.post("/auth/password", body)


def test_access_token_expires_after_15_minutes(client, grant):
    with time_machine.travel(get_utc_now() + timedelta(minutes=15, seconds=1)):
        assert get_profile(client, grant["accessToken"]).status_code == 401


def test_refresh_token_is_not_an_access_token(client, grant):
    assert get_profile(client, grant["refreshToken"]).status_code == 401


def test_refresh_can_be_repeated_after_lost_response(client, grant):
    post_refresh(client, grant)

    assert get_profile(client, post_refresh(client, grant).json()["accessToken"]).status_code == 200


def test_session_ends_after_12_hours(device):
    with time_machine.travel(get_utc_now() + timedelta(hours=12, seconds=1)):
        assert device.get("/auth/me").status_code == 401


def test_logout_ends_refresh_token(client, grant):
    client.post("/auth/logout", headers={"Authorization": f"Bearer {grant['accessToken']}"})

    assert post_refresh(client, grant).status_code == 401


def test_logout_keeps_other_session(factory, device):
    factory.create_device(device.agent).post("/auth/logout")

    assert device.get("/auth/me").status_code == 200


def test_deactivation_ends_session_immediately(factory, device):
    factory.update_record(device.agent, is_active=False)

    assert device.get("/auth/me").status_code == 401


def test_agent_limit_overrides_bank_default(factory):
    profile = factory.create_device(transaction_limit_minor=7_00).get("/auth/me").json()

    assert (profile["transactionLimitMinor"], profile["dailyCollectionLimitMinor"]) == (7_00, 2_000_000_00)


def test_changed_password_signs_in(client, device):
    new_password = secrets.token_urlsafe()
    change_password(device, new_password=new_password)

    response = client.post("/auth/login", json={"email": device.agent.email, "password": new_password})

    assert response.status_code == 200


def test_password_change_needs_current_password(device):
    assert change_password(device, current_password="wrong").json()["errorCode"] == "wrong_password"


def test_short_new_password_is_refused(device):
    assert change_password(device, new_password="short").json()["fieldErrors"][0]["field"] == "newPassword"


def test_password_change_ends_other_sessions(factory, device):
    change_password(factory.create_device(device.agent))

    assert device.get("/auth/me").status_code == 401
