import asyncio
import queue

from dev.api.in_process import InProcessCache, InProcessTaskQueue


class FakeTimer:
    time_s = 0

    def get_time_s(self):
        return self.time_s


def test_counter_expires_after_its_first_increment():
    timer = FakeTimer()
    cache = InProcessCache(timer.get_time_s)
    counts = []
    for timer.time_s in (0, 59, 60):
        counts.append(cache.increment("attempts", ttl_s=60))

    assert counts == [1, 2, 1]


def test_subscriber_receives_a_message_published_from_another_thread():
    cache = InProcessCache()

    async def receive_message():
        async with cache.subscribe("offers") as messages:
            await asyncio.to_thread(cache.publish, "offers", "changed")
            return await anext(messages)

    assert asyncio.run(receive_message()) == "changed"


def test_failed_task_does_not_stop_later_tasks():
    completed_names = queue.Queue()

    def run_task(task_name, payload):
        if task_name == "failing":
            raise RuntimeError(task_name)
        completed_names.put(task_name)

    task_queue = InProcessTaskQueue(run_task)
    task_queue.enqueue("failing", {})
    task_queue.enqueue("later", {})

    assert completed_names.get(timeout=10) == "later"
