"""Every background task by name. A handler may run more than once, so it is idempotent."""

from collections.abc import Callable

from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload

TaskHandler = Callable[[Services, TaskPayload], None]

TASK_HANDLERS: dict[str, TaskHandler] = {}
