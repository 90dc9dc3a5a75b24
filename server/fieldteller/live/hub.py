"""One worker's subscriptions, and the task that polls the database while there are any."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import structlog

from fieldteller.database import Database
from fieldteller.live.schemas import Topic
from fieldteller.live.service import TopicPoller

POLL_INTERVAL_SECONDS = 1.0

logger = structlog.get_logger()


class Subscription:
    """Holds topics as a set, so that a slow socket neither grows a backlog nor delays the others."""

    def __init__(self, session_id: str) -> None:
        self.session_id = session_id
        self.has_session_ended = False
        self.is_confirmed = False
        self._topics: set[Topic] = set()
        self._has_update = asyncio.Event()

    def add_topics(self, topics: set[Topic]) -> None:
        """The first call confirms the subscription: no later event can be missed."""
        if topics or not self.is_confirmed:
            self.is_confirmed = True
            self._topics |= topics
            self._has_update.set()

    def end_session(self) -> None:
        self.has_session_ended = True
        self._has_update.set()

    async def wait_for_topics(self, timeout_seconds: float) -> list[Topic]:
        """Return an empty list at the confirmation, at the session's end or after `timeout_seconds`."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_update.wait()
        self._has_update.clear()
        topics, self._topics = self._topics, set()
        return sorted(topics)


class LiveHub:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions: set[Subscription] = set()
        self._poll_task: asyncio.Task[None] | None = None

    @contextmanager
    def subscribe(self, session_id: str) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        self._subscriptions.add(subscription)
        if self._poll_task is None or self._poll_task.done():
            self._poll_task = asyncio.create_task(self._poll_while_subscribed())
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def close(self) -> None:
        if self._poll_task:
            self._poll_task.cancel()

    async def _poll_while_subscribed(self) -> None:
        poller = TopicPoller(self._database)
        while self._subscriptions:
            try:
                await self._publish_topics(poller)
            except Exception:
                logger.exception("live_poll_failed", socket_count=len(self._subscriptions))
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _publish_topics(self, poller: TopicPoller) -> None:
        subscriptions = list(self._subscriptions)
        session_ids = {subscription.session_id for subscription in subscriptions}
        topics_by_session_id = await asyncio.to_thread(poller.poll_topics, session_ids)
        for subscription in subscriptions:
            if subscription.session_id in topics_by_session_id:
                subscription.add_topics(topics_by_session_id[subscription.session_id])
            else:
                subscription.end_session()
