"""More sign-ins than the server has threads, each blocked in the mail server until the test ends."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

import pytest
from anyio.to_thread import current_default_thread_limiter

from fieldteller.auth.dependencies import MAX_CONCURRENT_SIGN_IN_COUNT
from tests.support.concurrency import TIMEOUT_SECONDS, CountingSemaphore, wait_for_count
from tests.support.factories import PASSWORD


@pytest.fixture
def thread_limiter(client):
    return client.portal.call(current_default_thread_limiter)


@pytest.fixture
def blocked_sign_ins(client, factory, mailer, thread_limiter, monkeypatch):
    """Yield the pending responses once every sign-in has reached the server."""
    blocked_calls = Semaphore(0)
    is_released = Event()

    def block_until_released(_mail):
        blocked_calls.release()
        is_released.wait(TIMEOUT_SECONDS)

    monkeypatch.setattr(mailer, "send_mail", block_until_released)
    client.app.state.sign_in_semaphore = sign_in_semaphore = CountingSemaphore(MAX_CONCURRENT_SIGN_IN_COUNT)
    agents = [factory.create_agent() for _ in range(thread_limiter.total_tokens + 1)]
    with ThreadPoolExecutor(len(agents)) as executor:
        futures = [
            executor.submit(client.post, "/auth/login", json={"email": agent.email, "password": PASSWORD})
            for agent in agents
        ]
        try:
            wait_for_count(sign_in_semaphore.acquire_calls, len(agents))
            wait_for_count(blocked_calls, MAX_CONCURRENT_SIGN_IN_COUNT)
            yield futures
        finally:
            is_released.set()
    assert {future.result().status_code for future in futures} == {200}


def test_collection_posts_while_every_sign_in_is_blocked(device, account, blocked_sign_ins):
    response = device.collect_cash(account)

    assert response.status_code == 201
    assert not any(future.done() for future in blocked_sign_ins)


@pytest.mark.usefixtures("blocked_sign_ins")
def test_waiting_sign_ins_hold_no_thread(thread_limiter):
    assert thread_limiter.borrowed_tokens == MAX_CONCURRENT_SIGN_IN_COUNT
