"""Every background task by name. A handler may run more than once, so it is idempotent."""

from collections.abc import Callable

from vieiro.books.service import RENDER_BOOK_TASK
from vieiro.books.tasks import render_book
from vieiro.editor.imports.service import RUN_IMPORT_TASK
from vieiro.editor.imports.tasks import run_import_job
from vieiro.mail.tasks import SEND_MAIL_TASK, send_mail
from vieiro.media.tasks import DELETE_MEDIA_TASK, delete_media
from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload

TaskHandler = Callable[[Services, TaskPayload], None]

TASK_HANDLERS: dict[str, TaskHandler] = {
    DELETE_MEDIA_TASK: delete_media,
    RENDER_BOOK_TASK: render_book,
    RUN_IMPORT_TASK: run_import_job,
    SEND_MAIL_TASK: send_mail,
}
