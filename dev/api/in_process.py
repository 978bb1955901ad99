"""Stand-ins for Redis and the Celery worker."""

import asyncio
import logging
import threading
import time
from collections import defaultdict
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager

from vieiro.tasks.queue import TaskPayload

logger = logging.getLogger(__name__)


class InProcessCache:
    def __init__(self, get_time_s: Callable[[], float] = time.monotonic) -> None:
        self._get_time_s = get_time_s
        self._entries: dict[str, tuple[str, float]] = {}
        self._listeners: dict[str, list[Callable[[str], None]]] = defaultdict(list)
        self._lock = threading.RLock()

    def get(self, key: str) -> str | None:
        entry = self._entries.get(key)
        return entry[0] if entry and self._get_time_s() < entry[1] else None

    def set(self, key: str, value: str, ttl_s: int) -> None:
        with self._lock:
            self._entries[key] = (value, self._get_time_s() + ttl_s)

    def set_if_absent(self, key: str, value: str, ttl_s: int) -> bool:
        with self._lock:
            is_absent = self.get(key) is None
            if is_absent:
                self.set(key, value, ttl_s)
            return is_absent

    def delete(self, key: str) -> None:
        with self._lock:
            self._entries.pop(key, None)

    def increment(self, key: str, ttl_s: int) -> int:
        with self._lock:
            self.set_if_absent(key, "0", ttl_s)
            value, expiry_time_s = self._entries[key]
            self._entries[key] = (str(int(value) + 1), expiry_time_s)
            return int(value) + 1

    def publish(self, channel: str, message: str) -> None:
        for listener in list(self._listeners[channel]):
            listener(message)

    @asynccontextmanager
    async def subscribe(self, channel: str) -> AsyncIterator[AsyncIterator[str]]:
        loop = asyncio.get_running_loop()
        messages: asyncio.Queue[str] = asyncio.Queue()

        def deliver_message(message: str) -> None:
            loop.call_soon_threadsafe(messages.put_nowait, message)

        async def receive_messages() -> AsyncIterator[str]:
            while True:
                yield await messages.get()

        self._listeners[channel].append(deliver_message)
        try:
            yield receive_messages()
        finally:
            self._listeners[channel].remove(deliver_message)


class InProcessTaskQueue:
    """Runs tasks in order on one background thread. A failed task is logged and not retried."""

    def __init__(self, run_task: Callable[[str, TaskPayload], None]) -> None:
        self._run_task = run_task
        self._executor = ThreadPoolExecutor(max_workers=1)

    def enqueue(self, task_name: str, payload: TaskPayload) -> None:
        self._executor.submit(self._run_and_log_failure, task_name, payload)

    def _run_and_log_failure(self, task_name: str, payload: TaskPayload) -> None:
        try:
            self._run_task(task_name, payload)
        except Exception:
            logger.exception("Task %s failed", task_name)
