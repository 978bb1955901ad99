"""Fans the change notices of all server processes out to this process's sockets."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from typing import get_args

from vieiro.cache import Cache
from vieiro.changes import CHANGES_CHANNEL, ChangeNotice, ChangeTopic

logger = logging.getLogger(__name__)

ALL_TOPICS: tuple[ChangeTopic, ...] = get_args(ChangeTopic)
RESUBSCRIBE_DELAY_S = 1


class Subscriber:
    """Holds a set of topics, not a queue, so a slow client takes no extra memory."""

    def __init__(self, user_id: str | None) -> None:
        self.user_id = user_id
        self._topics: set[ChangeTopic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[ChangeTopic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self, timeout_s: float) -> list[ChangeTopic]:
        """Returns and clears the pending topics; the list is empty after timeout_s."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_s):
                await self._has_topics.wait()
        topics, self._topics = sorted(self._topics), set()
        self._has_topics.clear()
        return topics


class ChangeHub:
    """Keeps one cache subscription open while it has subscribers."""

    def __init__(self, cache: Cache) -> None:
        self._cache = cache
        self._subscribers: set[Subscriber] = set()
        self._relay_task: asyncio.Task[None] | None = None

    @contextmanager
    def subscribe(self, user_id: str | None) -> Iterator[Subscriber]:
        """A subscriber first gets every topic, since it may have missed any notice."""
        subscriber = Subscriber(user_id)
        self._subscribers.add(subscriber)
        if self._relay_task is None:
            self._relay_task = asyncio.create_task(self._relay_notices())
        else:
            subscriber.add_topics(ALL_TOPICS)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)
            if not self._subscribers and self._relay_task is not None:
                self._relay_task.cancel()
                self._relay_task = None

    async def _relay_notices(self) -> None:
        while True:
            try:
                async with self._cache.subscribe(CHANGES_CHANNEL) as messages:
                    for subscriber in self._subscribers:
                        subscriber.add_topics(ALL_TOPICS)
                    async for message in messages:
                        self._deliver_notice(ChangeNotice.model_validate_json(message))
            except Exception as error:
                logger.warning("The subscription to channel=%s failed: %r", CHANGES_CHANNEL, error)
            await asyncio.sleep(RESUBSCRIBE_DELAY_S)

    def _deliver_notice(self, notice: ChangeNotice) -> None:
        for subscriber in self._subscribers:
            if notice.user_id in (None, subscriber.user_id):
                subscriber.add_topics([notice.topic])
