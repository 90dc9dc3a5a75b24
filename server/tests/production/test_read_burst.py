"""More reads than the server has threads, each blocked in its query until the test ends."""

import pytest

from fieldteller.app import THREAD_COUNT
from fieldteller.read_slots import SQLITE_SLOT_COUNT
from tests.support.concurrency import BlockingStub, CountingSemaphore, send_blocked_requests, wait_for_count


@pytest.fixture
def blocked_reads(client, device, monkeypatch):
    """Yield the pending responses once every read has reached the server."""
    stub = BlockingStub(return_value=[])
    monkeypatch.setattr("fieldteller.customers.routes.search_customer_ids", stub)
    client.app.state.read_semaphore = semaphore = CountingSemaphore(SQLITE_SLOT_COUNT)
    paths = ["/customers?q=Amina"] * (THREAD_COUNT + 1)
    with send_blocked_requests(device.get, paths, semaphore, stub) as futures:
        yield futures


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
