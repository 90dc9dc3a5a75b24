import asyncio

from fieldteller.group_execution import GroupExecutor


class RecordingCommit:
    """Doubles each number, and fails a whole group that holds a negative one."""

    def __init__(self):
        self.committed_groups = []

    def __call__(self, numbers):
        if min(numbers) < 0:
            raise ValueError("numbers must not be negative")
        self.committed_groups.append(list(numbers))
        return [number * 2 for number in numbers]


def commit_concurrently(commit, numbers, max_group_size=10):
    async def gather_results():
        executor = GroupExecutor(commit, max_group_size)
        return await asyncio.gather(*map(executor.execute_item, numbers), return_exceptions=True)

    return asyncio.run(gather_results())


def test_each_item_gets_its_own_result():
    assert commit_concurrently(RecordingCommit(), [1, 2, 3]) == [2, 4, 6]


def test_concurrent_items_share_commits_up_to_the_group_size():
    commit = RecordingCommit()

    commit_concurrently(commit, [1, 2, 3, 4, 5], max_group_size=3)

    assert commit.committed_groups == [[1, 2, 3], [4, 5]]


def test_failing_item_does_not_fail_its_group():
    first, second, third = commit_concurrently(RecordingCommit(), [1, -2, 3])

    assert (first, type(second), third) == (2, ValueError, 6)


def test_item_is_committed_after_an_earlier_failure():
    async def commit_after_failure():
        executor = GroupExecutor(RecordingCommit(), 10)
        await asyncio.gather(executor.execute_item(-1), return_exceptions=True)
        return await executor.execute_item(1)

    assert asyncio.run(commit_after_failure()) == 2


def test_cancelled_request_does_not_affect_its_group():
    async def cancel_first_request():
        executor = GroupExecutor(RecordingCommit(), 10)
        first, second = (asyncio.create_task(executor.execute_item(number)) for number in (1, 2))
        await asyncio.sleep(0)
        first.cancel()
        return await second

    assert asyncio.run(cancel_first_request()) == 4
