"""A sign-in that overlaps a change of its credentials must not end in a session."""

from contextlib import contextmanager

import pytest

from fieldteller.auth import challenges
from fieldteller.auth.hashing import hash_secret
from tests.support.back_office import Browser, add_administrator
from tests.support.factories import PASSWORD

OTHER_PASSWORD_HASH = hash_secret(PASSWORD[::-1])


def update_during_password_check(monkeypatch, factory, user, **values):
    def update_and_accept(_password, _password_hash):
        factory.update_record(user, **values)
        return True

    monkeypatch.setattr(challenges, "verify_secret", update_and_accept)


def run_after_next_write(monkeypatch, database, callback):
    write = database.write

    @contextmanager
    def write_then_run_callback():
        monkeypatch.setattr(database, "write", write)
        with write() as db:
            yield db
        callback()

    monkeypatch.setattr(database, "write", write_then_run_callback)


@pytest.mark.parametrize(
    "values",
    [{"password_hash": OTHER_PASSWORD_HASH}, {"email": "new@bank.example"}, {"is_active": False}],
    ids=lambda values: next(iter(values)),
)
def test_agent_changed_during_password_check_gets_no_code(client, factory, mailer, monkeypatch, values):
    agent = factory.create_agent()
    update_during_password_check(monkeypatch, factory, agent, **values)

    response = client.post("/auth/login", json={"email": agent.email, "password": PASSWORD})

    assert (response.status_code, mailer.sent) == (401, [])


def test_administrator_changed_during_password_check_gets_no_code(client, factory, mailer, monkeypatch):
    administrator = add_administrator(factory)
    update_during_password_check(monkeypatch, factory, administrator, password_hash=OTHER_PASSWORD_HASH)

    Browser(client.app).post("/sign-in", email=administrator.email, password=PASSWORD)

    assert mailer.sent == []


def test_password_change_just_after_code_check_ends_that_session(
    client, factory, device, mailer, monkeypatch
):
    challenge = client.post("/auth/login", json={"email": device.agent.email, "password": PASSWORD}).json()
    change = {"currentPassword": PASSWORD, "newPassword": PASSWORD[::-1]}
    run_after_next_write(monkeypatch, factory.database, lambda: device.post("/auth/password", change))

    grant = client.post("/auth/verify", json={**challenge, "code": mailer.get_last_code()}).json()

    assert client.post("/auth/refresh", json={"refreshToken": grant["refreshToken"]}).status_code == 401
