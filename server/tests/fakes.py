"""Test doubles that are handed to the application through Services."""

import asyncio
import datetime as dt
import threading
from collections import defaultdict
from contextlib import asynccontextmanager

from vieiro.tasks.registry import TASK_HANDLERS


class FakeClock:
    def __init__(self, current_time):
        self.current_time = current_time

    def now(self):
        return self.current_time

    def advance(self, **duration):
        self.current_time += dt.timedelta(**duration)


class RecordingTaskQueue:
    def __init__(self):
        self.pending_tasks = []

    def enqueue(self, task_name, payload):
        self.pending_tasks.append((task_name, payload))

    def run_pending_tasks(self, services):
        while self.pending_tasks:
            task_name, payload = self.pending_tasks.pop(0)
            TASK_HANDLERS[task_name](services, payload)


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []

    def send(self, mail):
        self.sent_mails.append(mail)


class FakeCache:
    """Expires keys by the injected clock and records what is published."""

    def __init__(self, clock):
        self.published_messages = []
        self._clock = clock
        self._entries = {}
        self._subscribers = defaultdict(list)
        self._lock = threading.RLock()

    def get(self, key):
        value, expires_at = self._entries.get(key, (None, self._clock.now()))
        return value if self._clock.now() < expires_at else None

    def set(self, key, value, ttl_s):
        self._entries[key] = (value, self._clock.now() + dt.timedelta(seconds=ttl_s))

    def set_if_absent(self, key, value, ttl_s):
        with self._lock:
            is_absent = self.get(key) is None
            if is_absent:
                self.set(key, value, ttl_s)
            return is_absent

    def delete(self, key):
        self._entries.pop(key, None)

    def increment(self, key, ttl_s):
        with self._lock:
            self.set_if_absent(key, "0", ttl_s)
            value, expires_at = self._entries[key]
            self._entries[key] = (str(int(value) + 1), expires_at)
            return int(value) + 1

    def publish(self, channel, message):
        self.published_messages.append((channel, message))
        for loop, queue in list(self._subscribers[channel]):
            loop.call_soon_threadsafe(queue.put_nowait, message)

    @asynccontextmanager
    async def subscribe(self, channel):
        subscriber = (asyncio.get_running_loop(), asyncio.Queue())

        async def iterate_messages():
            while True:
                yield await subscriber[1].get()

        self._subscribers[channel].append(subscriber)
        try:
            yield iterate_messages()
        finally:
            self._subscribers[channel].remove(subscriber)
