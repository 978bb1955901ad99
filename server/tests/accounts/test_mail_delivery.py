"""The real Celery worker on REDIS_URL and the real SMTP client, with a server on loopback."""

import email
import email.policy
import queue
import re
import socket
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException
from fastapi.testclient import TestClient

from tests.celery_worker import start_test_worker
from tests.conftest import REDIS_URL
from vieiro.app import create_app
from vieiro.mail.mailer import Mail, SmtpMailer, build_message
from vieiro.tasks.queue import CeleryTaskQueue
from vieiro.tasks.worker import create_worker

TIMEOUT_S = 20


class Inbox:
    def __init__(self):
        self.messages = queue.Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as free_socket:
        port = free_socket.getsockname()[1]
    controller = Controller(Inbox(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def smtp_settings(settings, smtp_server):
    return settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": smtp_server.port,
            "mail_from": "Vieiro <no-reply@example.com>",
        }
    )


def test_code_that_the_worker_mails_creates_the_account(
    services, smtp_settings, smtp_server, namespace
):
    mailer = SmtpMailer(smtp_settings.model_copy(update={"smtp_security": "none"}))
    worker = create_worker(REDIS_URL, replace(services, mailer=mailer))
    worker.conf.broker_transport_options["global_keyprefix"] = namespace
    app = create_app(smtp_settings, replace(services, task_queue=CeleryTaskQueue(worker)))
    with (
        start_test_worker(worker, TIMEOUT_S),
        TestClient(app) as client,
    ):
        client.post("/auth/register", json={"email": "sabela@example.com", "language": "gl"})
        message = smtp_server.handler.messages.get(timeout=TIMEOUT_S)
        code = re.fullmatch(r"(\d{6}) é o teu código de Vieiro", message["Subject"])[1]
        body = {"email": message["To"], "code": code, "password": "ultreia-et-suseia"}
        assert client.post("/auth/verify", json=body).status_code == 200


def test_mailer_refuses_a_server_without_tls_by_default(smtp_settings):
    with pytest.raises(SMTPException, match="STARTTLS"):
        SmtpMailer(smtp_settings).send(Mail(recipient="a@example.com", subject="Code", body=""))


def test_line_break_in_a_subject_adds_no_header():
    mail = Mail(recipient="a@example.com", subject="Hello\r\nBcc: b@example.com", body="")
    assert build_message(mail, "no-reply@example.com")["Subject"] == "Hello Bcc: b@example.com"
