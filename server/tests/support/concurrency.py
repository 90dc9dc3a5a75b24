import asyncio
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Semaphore

# Bounds only a failing test.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


class CountingSemaphore(asyncio.Semaphore):
    """Releases `acquire_calls` for each request that reaches it, whether or not that request must wait."""

    def __init__(self, slot_count):
        super().__init__(slot_count)
        self.acquire_calls = Semaphore(0)

    async def acquire(self):
        self.acquire_calls.release()
        return await super().acquire()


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
