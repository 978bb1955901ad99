from dataclasses import asdict

from sqlalchemy.orm import Session

from vieiro.mail.mailer import Mail
from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload, enqueue_after_commit

SEND_MAIL_TASK = "send_mail"


def enqueue_mail(session: Session, services: Services, mail: Mail) -> None:
    enqueue_after_commit(session, services.task_queue, SEND_MAIL_TASK, asdict(mail))


def send_mail(services: Services, payload: TaskPayload) -> None:
    services.mailer.send(Mail(**payload))
