"""More sign-ins than the server has threads, each blocked in the mail server until the test ends."""

import pytest
from anyio.to_thread import current_default_thread_limiter

from fieldteller.auth.dependencies import MAX_CONCURRENT_SIGN_IN_COUNT
from tests.support.concurrency import BlockingStub, CountingSemaphore, send_blocked_requests
from tests.support.factories import PASSWORD


@pytest.fixture
def thread_limiter(client):
    return client.portal.call(current_default_thread_limiter)


@pytest.fixture
def blocked_sign_ins(client, factory, mailer, thread_limiter, monkeypatch):
    """Yield the pending responses once every sign-in has reached the server."""
    stub = BlockingStub()
    monkeypatch.setattr(mailer, "send_mail", stub)
    client.app.state.sign_in_semaphore = semaphore = CountingSemaphore(MAX_CONCURRENT_SIGN_IN_COUNT)
    agents = [factory.create_agent() for _ in range(thread_limiter.total_tokens + 1)]

    def post_login(agent):
        return client.post("/auth/login", json={"email": agent.email, "password": PASSWORD})

    with send_blocked_requests(post_login, agents, semaphore, stub) as futures:
        yield futures


def test_collection_posts_while_every_sign_in_is_blocked(device, account, blocked_sign_ins):
    response = device.collect_cash(account)

    assert response.status_code == 201
    assert not any(future.done() for future in blocked_sign_ins)


@pytest.mark.usefixtures("blocked_sign_ins")
def test_waiting_sign_ins_hold_no_thread(thread_limiter):
    assert thread_limiter.borrowed_tokens == MAX_CONCURRENT_SIGN_IN_COUNT
