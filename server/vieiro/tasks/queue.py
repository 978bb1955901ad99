"""Sends background tasks to the worker."""

from typing import Protocol

from celery import Celery
from sqlalchemy.orm import Session

from vieiro.database import run_after_commit

TaskPayload = dict[str, str]


class TaskQueue(Protocol):
    def enqueue(self, task_name: str, payload: TaskPayload) -> None: ...


def enqueue_after_commit(
    session: Session, task_queue: TaskQueue, task_name: str, payload: TaskPayload
) -> None:
    """Queues the task once the rows that it reads are committed."""
    run_after_commit(session, lambda: task_queue.enqueue(task_name, payload))


def create_celery_app(redis_url: str) -> Celery:
    celery_app = Celery("vieiro", broker=redis_url)
    celery_app.conf.update(
        task_acks_late=True,
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
    )
    return celery_app


class CeleryTaskQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def enqueue(self, task_name: str, payload: TaskPayload) -> None:
        # argsrepr keeps addresses and sign-in codes out of the worker's log.
        self._celery_app.send_task(task_name, args=[payload], argsrepr="(payload)")
