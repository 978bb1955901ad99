"""State and messages that all server processes share."""

import logging
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol, cast

import redis
import redis.asyncio

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_S = 2
REDIS_HEALTH_CHECK_INTERVAL_S = 30


class Cache(Protocol):
    def get(self, key: str) -> str | None: ...

    def set(self, key: str, value: str, ttl_s: int) -> None: ...

    def set_if_absent(self, key: str, value: str, ttl_s: int) -> bool:
        """Returns whether the value was stored."""

    def delete(self, key: str) -> None: ...

    def increment(self, key: str, ttl_s: int) -> int:
        """Returns the new count. The counter expires ttl_s after its first increment."""

    def publish(self, channel: str, message: str) -> None: ...

    def subscribe(self, channel: str) -> AbstractAsyncContextManager[AsyncIterator[str]]:
        """Yields the messages that are published on channel while the context is open."""


class RedisCache:
    def __init__(self, redis_url: str, namespace: str = "vieiro") -> None:
        self._redis_url = redis_url
        self._client = redis.Redis.from_url(
            redis_url,
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )
        # Redis channels ignore the database number, so the prefix includes it.
        self._prefix = f"{namespace}:{self._client.get_connection_kwargs().get('db', 0)}:"

    def get(self, key: str) -> str | None:
        return cast(str | None, self._client.get(self._prefix + key))

    def set(self, key: str, value: str, ttl_s: int) -> None:
        self._client.set(self._prefix + key, value, ex=ttl_s)

    def set_if_absent(self, key: str, value: str, ttl_s: int) -> bool:
        return bool(self._client.set(self._prefix + key, value, ex=ttl_s, nx=True))

    def delete(self, key: str) -> None:
        self._client.delete(self._prefix + key)

    def increment(self, key: str, ttl_s: int) -> int:
        with self._client.pipeline() as pipeline:
            pipeline.set(self._prefix + key, 0, ex=ttl_s, nx=True)
            pipeline.incr(self._prefix + key)
            return int(pipeline.execute()[-1])

    def publish(self, channel: str, message: str) -> None:
        try:
            self._client.publish(self._prefix + channel, message)
        except (redis.ConnectionError, redis.TimeoutError) as error:
            # Messages are hints: a client fetches anyway when it reconnects.
            logger.warning("Clients were not notified, because REDIS_URL is unreachable: %s", error)

    @asynccontextmanager
    async def subscribe(self, channel: str) -> AsyncIterator[AsyncIterator[str]]:
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            decode_responses=True,
            socket_timeout=None,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            health_check_interval=REDIS_HEALTH_CHECK_INTERVAL_S,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self._prefix + channel)
            # The first reply confirms the subscription; no later message can be missed.
            await subscription.get_message(timeout=REDIS_TIMEOUT_S)
            yield (
                message["data"]
                async for message in subscription.listen()
                if message["type"] == "message"
            )
