"""Groups have one item each, and `BlockingCommit` blocks the second group at a chosen step."""

import asyncio
from contextlib import asynccontextmanager
from threading import Event

import pytest

from fieldteller.group_execution import PipelinedGroupExecutor
from tests.support.concurrency import TIMEOUT_SECONDS


class BlockingCommit:
    def __init__(self):
        self.has_started = Event()
        self.can_start_commit = Event()
        self.can_end_commit = Event()

    def __call__(self, items, on_commit_start):
        if items == ["second"]:
            self.has_started.set()
            self.can_start_commit.wait()
            on_commit_start()
            self.can_end_commit.wait()
        return items


@asynccontextmanager
async def run_two_groups(commit):
    """Yield both tasks once the first group has committed and the second has started."""
    executor = PipelinedGroupExecutor(commit, 1)
    tasks = [asyncio.create_task(executor.execute_item(item)) for item in ("first", "second")]
    try:
        await asyncio.to_thread(commit.has_started.wait, TIMEOUT_SECONDS)
        yield tasks
    finally:
        commit.can_start_commit.set()
        commit.can_end_commit.set()
        await asyncio.gather(*tasks)


@pytest.fixture
def unbounded_result_delay(monkeypatch):
    monkeypatch.setattr("fieldteller.group_execution.MAX_RESULT_DELAY_SECONDS", None)


@pytest.mark.usefixtures("unbounded_result_delay")
def test_only_group_returns_its_result():
    executor = PipelinedGroupExecutor(BlockingCommit(), 1)

    assert asyncio.run(asyncio.wait_for(executor.execute_item("first"), TIMEOUT_SECONDS)) == "first"


@pytest.mark.usefixtures("unbounded_result_delay")
def test_result_waits_for_next_commit():
    async def is_first_done():
        async with run_two_groups(BlockingCommit()) as (first, _second):
            return first.done()

    assert not asyncio.run(is_first_done())


@pytest.mark.usefixtures("unbounded_result_delay")
def test_next_commit_releases_only_the_committed_result():
    commit = BlockingCommit()

    async def start_second_commit():
        async with run_two_groups(commit) as (first, second):
            commit.can_start_commit.set()
            return await asyncio.wait_for(first, TIMEOUT_SECONDS), second.done()

    assert asyncio.run(start_second_commit()) == ("first", False)


def test_result_is_returned_while_next_group_waits_for_a_lock():
    async def wait_for_first_result():
        async with run_two_groups(BlockingCommit()) as (first, _second):
            return await asyncio.wait_for(first, TIMEOUT_SECONDS)

    assert asyncio.run(wait_for_first_result()) == "first"
