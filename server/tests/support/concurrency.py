import asyncio
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event, Semaphore

# Bounds only a failing test.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


class CountingSemaphore(asyncio.Semaphore):
    """Releases `acquire_calls` for each request that reaches it, whether or not that request must wait."""

    def __init__(self, slot_count):
        super().__init__(slot_count)
        self.slot_count = slot_count
        self.acquire_calls = Semaphore(0)

    async def acquire(self):
        self.acquire_calls.release()
        return await super().acquire()


class BlockingStub:
    """Blocks each call until `is_released` is set, and then returns `return_value`."""

    def __init__(self, return_value=None):
        self.blocked_calls = Semaphore(0)
        self.is_released = Event()
        self._return_value = return_value

    def __call__(self, *_arguments):
        self.blocked_calls.release()
        self.is_released.wait(TIMEOUT_SECONDS)
        return self._return_value


@contextmanager
def send_blocked_requests(send_request, arguments, semaphore, stub):
    """Yield the pending responses once each request has reached `semaphore`, and `stub` blocks every slot.

    Every response must be a 200 after the block exits.
    """
    with ThreadPoolExecutor(len(arguments)) as executor:
        futures = [executor.submit(send_request, argument) for argument in arguments]
        try:
            wait_for_count(semaphore.acquire_calls, len(arguments))
            wait_for_count(stub.blocked_calls, semaphore.slot_count)
            yield futures
        finally:
            stub.is_released.set()
    assert {future.result().status_code for future in futures} == {200}


def wait_for_count(semaphore, expected_count):
    assert all(semaphore.acquire(timeout=TIMEOUT_SECONDS) for _ in range(expected_count))


def wait_until(is_satisfied):
    """Return whether `is_satisfied` returned true before the timeout."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        if time.monotonic() > deadline:
            return False
        time.sleep(POLL_INTERVAL_SECONDS)
    return True


def run_concurrently(function, arguments):
    """Call `function` with each argument, each in its own thread, and return the results in order."""
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
