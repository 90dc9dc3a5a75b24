"""Runs the requests that arrive during one unit of work together in the next, to share its cost."""

import asyncio
from collections import deque
from collections.abc import Callable, Sequence
from contextlib import suppress
from typing import Generic, NamedTuple, TypeVar

from fastapi.concurrency import run_in_threadpool

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")
Callback = Callable[[], object]

MAX_RESULT_DELAY_SECONDS = 0.2


class _Entry(NamedTuple, Generic[ItemT, ResultT]):
    item: ItemT
    future: asyncio.Future[ResultT]


class GroupExecutor(Generic[ItemT, ResultT]):
    """`execute_items` is one idempotent unit of work that returns a result for each item, in order.

    It runs in the thread pool. An item never waits for a group to fill, and its result is
    returned only after the unit of work has ended.
    """

    def __init__(
        self, execute_items: Callable[[Sequence[ItemT]], Sequence[ResultT]], max_group_size: int
    ) -> None:
        self._execute_items = execute_items
        self._max_group_size = max_group_size
        self._queue: deque[_Entry[ItemT, ResultT]] = deque()
        self._task: asyncio.Task[None] | None = None

    async def execute_item(self, item: ItemT) -> ResultT:
        entry: _Entry[ItemT, ResultT] = _Entry(item, asyncio.get_running_loop().create_future())
        self._queue.append(entry)
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._execute_queue())
        # Cancelling one request must not cancel a future that its group is about to resolve.
        return await asyncio.shield(entry.future)

    async def _execute_queue(self) -> None:
        while group_size := min(len(self._queue), self._max_group_size):
            await self._execute_group([self._queue.popleft() for _ in range(group_size)])

    async def _execute_group(self, group: list[_Entry[ItemT, ResultT]]) -> None:
        try:
            results = await run_in_threadpool(self._execute_items, [entry.item for entry in group])
        except Exception as error:
            if len(group) == 1:
                group[0].future.set_exception(error)
            else:
                # The cause may be one item, which must not fail the others.
                await asyncio.gather(*(self._execute_group([entry]) for entry in group))
        else:
            for entry, result in zip(group, results, strict=True):
                entry.future.set_result(result)


class PipelinedGroupExecutor(GroupExecutor[ItemT, ResultT]):
    """While groups follow one another, returns each group's results during the next group's commit.

    A commit waits for the disk without the interpreter lock, so responses that are encoded then do
    not slow the writer. `commit_items` calls its second argument just before it commits.
    """

    _loop: asyncio.AbstractEventLoop

    def __init__(
        self, commit_items: Callable[[Sequence[ItemT], Callback], Sequence[ResultT]], max_group_size: int
    ) -> None:
        super().__init__(lambda items: commit_items(items, self._signal_commit_start), max_group_size)
        self._can_return_results = asyncio.Event()

    async def execute_item(self, item: ItemT) -> ResultT:
        result = await super().execute_item(item)
        # The timeout applies when the next group waits for a lock, and so starts no commit.
        with suppress(TimeoutError):
            async with asyncio.timeout(MAX_RESULT_DELAY_SECONDS):
                await self._can_return_results.wait()
        return result

    async def _execute_group(self, group: list[_Entry[ItemT, ResultT]]) -> None:
        self._loop = asyncio.get_running_loop()
        self._can_return_results.clear()
        await super()._execute_group(group)
        self._can_return_results.set()

    def _signal_commit_start(self) -> None:
        self._loop.call_soon_threadsafe(self._can_return_results.set)
