import asyncio
from contextlib import contextmanager
from unittest.mock import Mock

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from fieldteller.app import create_app
from fieldteller.auth.models import AgentSession
from fieldteller.auth.tokens import TokenKind, create_token
from fieldteller.clock import get_utc_now
from fieldteller.live import hub, routes, service
from fieldteller.live.routes import CloseCode

COLLECTION_UPDATE = {"topics": ["cash", "transactions"]}


@pytest.fixture(autouse=True)
def shorten_poll_interval(monkeypatch):
    monkeypatch.setattr(hub, "POLL_INTERVAL_SECONDS", 0.01)


@contextmanager
def open_subscription(client, device):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": device.access_token})
        assert socket.receive_json() == {"topics": []}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_text()
    return disconnect.value.code


def send_token(client, access_token):
    """Return the code with which the server closes the socket."""
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": access_token})
        return receive_close_code(socket)


def test_supervisor_receives_only_topics_for_collection(client, factory, device, account):
    with open_subscription(client, factory.create_supervisor_device()) as socket:
        device.collect_cash(account)

        assert socket.receive_json() == COLLECTION_UPDATE


def test_update_crosses_app_instances(settings, mailer, factory, device, account):
    with (
        TestClient(create_app(settings, mailer)) as other_client,
        open_subscription(other_client, factory.create_supervisor_device()) as socket,
    ):
        device.collect_cash(account)

        assert socket.receive_json() == COLLECTION_UPDATE


def test_two_sockets_of_one_session_both_receive_update(client, device, account):
    with (
        open_subscription(client, device) as first_socket,
        open_subscription(client, device) as second_socket,
    ):
        device.collect_cash(account)

        assert [first_socket.receive_json(), second_socket.receive_json()] == [COLLECTION_UPDATE] * 2


def test_idle_socket_receives_heartbeat(monkeypatch, client, device):
    monkeypatch.setattr(routes, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with open_subscription(client, device) as socket:
        assert socket.receive_json() == {"topics": []}


def test_socket_closes_at_sign_out(client, device):
    with open_subscription(client, device) as socket:
        device.post("/auth/logout")

        assert receive_close_code(socket) == CloseCode.SESSION_ENDED


def test_socket_closes_at_deactivation(client, factory, device):
    with open_subscription(client, device) as socket:
        factory.update_record(device.agent, is_active=False)

        assert receive_close_code(socket) == CloseCode.SESSION_ENDED


def test_socket_closes_at_session_expiry(client, factory, device):
    with open_subscription(client, device) as socket:
        factory.update_record(AgentSession(id=device.session_id), ends_at=get_utc_now())

        assert receive_close_code(socket) == CloseCode.SESSION_ENDED


def test_malformed_token_is_refused(client):
    assert send_token(client, "not-a-token") == CloseCode.SESSION_ENDED


def test_expired_token_is_refused(client, settings, device):
    expired_token = create_token(settings, TokenKind.ACCESS, device.session_id, get_utc_now())

    assert send_token(client, expired_token) == CloseCode.SESSION_ENDED


def test_token_of_ended_session_is_refused(client, device):
    device.post("/auth/logout")

    assert send_token(client, device.access_token) == CloseCode.SESSION_ENDED


def test_binary_first_message_is_refused(client):
    with client.websocket_connect("/live") as socket:
        socket.send_bytes(b"\x00")

        assert receive_close_code(socket) == CloseCode.INVALID_MESSAGE


def test_silent_client_times_out(monkeypatch, client):
    monkeypatch.setattr(routes, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/live") as socket:
        assert receive_close_code(socket) == CloseCode.AUTHENTICATION_TIMEOUT


def test_polling_continues_after_failed_poll(monkeypatch, client, device, account):
    list_session_channels = service.list_session_channels
    errors = [ConnectionError("the database is unavailable")]

    def fail_once(db, session_ids):
        if errors:
            raise errors.pop()
        return list_session_channels(db, session_ids)

    monkeypatch.setattr(service, "list_session_channels", fail_once)

    with open_subscription(client, device) as socket:
        device.collect_cash(account)

        assert socket.receive_json() == COLLECTION_UPDATE


def test_polling_stops_with_last_subscription(context, device):
    database = Mock(wraps=context.database)

    async def subscribe_once():
        with hub.LiveHub(database).subscribe(device.session_id) as subscription:
            await subscription.wait_for_topics(10)
        database.reset_mock()
        await asyncio.wait_for(asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()}), 10)

    asyncio.run(subscribe_once())

    database.read.assert_not_called()
