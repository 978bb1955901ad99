"""The production adapters on the Redis server at REDIS_URL, under a unique name per test."""

import asyncio
import queue
import socket
import time

import pytest

from tests.celery_worker import start_test_worker
from tests.conftest import REDIS_URL
from vieiro.cache import RedisCache
from vieiro.changes import CHANGES_CHANNEL, announce_change
from vieiro.tasks.queue import CeleryTaskQueue, create_celery_app
from vieiro.tasks.worker import register_task

TIMEOUT_S = 20


@pytest.fixture
def cache(namespace):
    return RedisCache(REDIS_URL, namespace)


def test_value_is_read_until_it_is_deleted(cache):
    cache.set("town", "Arzúa", 60)
    assert cache.get("town") == "Arzúa"
    cache.delete("town")
    assert cache.get("town") is None


def test_only_the_first_conditional_write_succeeds(cache):
    assert [cache.set_if_absent("lock", owner, 60) for owner in "ab"] == [True, False]


def test_message_to_an_unreachable_server_logs_one_warning(caplog):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        RedisCache(f"redis://127.0.0.1:{closed_socket.getsockname()[1]}").publish("changes", "{}")
    assert [record.levelname for record in caplog.records] == ["WARNING"]


def test_counter_expires_after_its_first_increment(cache):
    counts = [cache.increment("attempts", 1), cache.increment("attempts", 60)]
    time.sleep(1.1)
    assert [*counts, cache.increment("attempts", 60)] == [1, 2, 1]


def test_change_notice_reaches_a_subscriber_on_another_connection(cache, namespace, database):
    async def receive_notice():
        async with RedisCache(REDIS_URL, namespace).subscribe(CHANGES_CHANNEL) as messages:
            with database.begin_transaction() as session:
                announce_change(session, cache, "offers")
            return await asyncio.wait_for(anext(messages), TIMEOUT_S)

    assert asyncio.run(receive_notice()) == '{"topic":"offers","userId":null}'


def test_worker_retries_a_failed_task_with_its_payload(namespace, services):
    payloads = queue.Queue()
    failures = [ConnectionError("first attempt fails")]

    def record_payload(services, payload):
        if failures:
            raise failures.pop()
        payloads.put(payload)

    celery_app = create_celery_app(REDIS_URL)
    celery_app.conf.broker_transport_options["global_keyprefix"] = namespace
    register_task(celery_app, "record_payload", record_payload, services)
    with start_test_worker(celery_app, TIMEOUT_S):
        CeleryTaskQueue(celery_app).enqueue("record_payload", {"town": "Arzúa"})
        assert payloads.get(timeout=TIMEOUT_S) == {"town": "Arzúa"}
