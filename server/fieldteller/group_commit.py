"""Commits the requests that arrive during one commit together in the next, so that they share its cost."""

import asyncio
from collections import deque
from collections.abc import Callable, Sequence
from typing import Generic, NamedTuple, TypeVar

from fastapi.concurrency import run_in_threadpool

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class _Entry(NamedTuple, Generic[ItemT, ResultT]):
    item: ItemT
    future: asyncio.Future[ResultT]


class GroupCommitter(Generic[ItemT, ResultT]):
    """`commit_items` is one idempotent unit of work that returns a result for each item, in order.

    It runs in the thread pool. An item never waits for a group to fill, and its result is
    returned only after the commit.
    """

    def __init__(
        self, commit_items: Callable[[Sequence[ItemT]], Sequence[ResultT]], max_group_size: int
    ) -> None:
        self._commit_items = commit_items
        self._max_group_size = max_group_size
        self._queue: deque[_Entry[ItemT, ResultT]] = deque()
        self._task: asyncio.Task[None] | None = None

    async def commit_item(self, item: ItemT) -> ResultT:
        entry: _Entry[ItemT, ResultT] = _Entry(item, asyncio.get_running_loop().create_future())
        self._queue.append(entry)
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._commit_queue())
        # Cancelling one request must not cancel a future that its group is about to resolve.
        return await asyncio.shield(entry.future)

    async def _commit_queue(self) -> None:
        while group_size := min(len(self._queue), self._max_group_size):
            await self._commit_group([self._queue.popleft() for _ in range(group_size)])

    async def _commit_group(self, group: list[_Entry[ItemT, ResultT]]) -> None:
        try:
            results = await run_in_threadpool(self._commit_items, [entry.item for entry in group])
        except Exception as error:
            if len(group) == 1:
                group[0].future.set_exception(error)
            else:
                # The cause may be one item, which must not fail the others.
                await asyncio.gather(*(self._commit_group([entry]) for entry in group))
        else:
            for entry, result in zip(group, results, strict=True):
                entry.future.set_result(result)
