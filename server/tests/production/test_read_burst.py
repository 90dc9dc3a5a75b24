"""More reads than the server has threads, each blocked in its query until the test ends."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

import pytest

from fieldteller.app import THREAD_COUNT
from fieldteller.read_slots import SQLITE_SLOT_COUNT
from tests.support.concurrency import TIMEOUT_SECONDS, CountingSemaphore, wait_for_count


@pytest.fixture
def blocked_reads(client, device, monkeypatch):
    """Yield the pending responses once every read has reached the server."""
    blocked_calls = Semaphore(0)
    is_released = Event()

    def block_until_released(*_arguments):
        blocked_calls.release()
        is_released.wait(TIMEOUT_SECONDS)
        return []

    monkeypatch.setattr("fieldteller.customers.routes.search_customer_ids", block_until_released)
    client.app.state.read_semaphore = read_semaphore = CountingSemaphore(SQLITE_SLOT_COUNT)
    read_count = THREAD_COUNT + 1
    with ThreadPoolExecutor(read_count) as executor:
        futures = [executor.submit(device.get, "/customers", q="Amina") for _ in range(read_count)]
        try:
            wait_for_count(read_semaphore.acquire_calls, read_count)
            wait_for_count(blocked_calls, SQLITE_SLOT_COUNT)
            yield futures
        finally:
            is_released.set()
    assert {future.result().status_code for future in futures} == {200}


def test_collection_posts_while_every_read_is_blocked(device, account, blocked_reads):
    response = device.collect_cash(account)

    assert response.status_code == 201
    assert not any(future.done() for future in blocked_reads)


def test_anonymous_read_is_refused_without_waiting(client, blocked_reads):
    response = client.get("/customers")

    assert response.status_code == 401
    assert not any(future.done() for future in blocked_reads)


def test_failed_read_releases_its_slot(client, device):
    client.app.state.read_semaphore = read_semaphore = CountingSemaphore(1)

    response = device.get("/transactions", cursor="not-a-cursor")

    assert response.status_code == 422
    wait_for_count(read_semaphore.acquire_calls, 1)
    assert not read_semaphore.locked()
