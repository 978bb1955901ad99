"""Binds the task handlers to a Celery application."""

from celery import Celery

from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload, create_celery_app
from vieiro.tasks.registry import TASK_HANDLERS, TaskHandler

MAX_TASK_RETRIES = 6


def create_worker(redis_url: str, services: Services) -> Celery:
    celery_app = create_celery_app(redis_url)
    for task_name, handler in TASK_HANDLERS.items():
        register_task(celery_app, task_name, handler, services)
    return celery_app


def register_task(
    celery_app: Celery, task_name: str, handler: TaskHandler, services: Services
) -> None:
    @celery_app.task(
        name=task_name,
        shared=False,
        autoretry_for=(Exception,),
        retry_backoff=True,
        max_retries=MAX_TASK_RETRIES,
    )
    def run_task(payload: TaskPayload) -> None:
        handler(services, payload)
