import asyncio

from sqlalchemy.orm import Session

from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload, enqueue_after_commit

DELETE_MEDIA_TASK = "delete_media"


def enqueue_media_deletion(session: Session, services: Services, key: str) -> None:
    """Deletes the file once the removal of its row is committed."""
    enqueue_after_commit(session, services.task_queue, DELETE_MEDIA_TASK, {"key": key})


def delete_media(services: Services, payload: TaskPayload) -> None:
    asyncio.run(services.media_store.delete(payload["key"]))
