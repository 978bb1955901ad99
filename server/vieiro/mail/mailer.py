"""Sends plain-text mail."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from vieiro.settings import Settings

SMTP_TIMEOUT_S = 20


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Blocks until the mail is accepted, so only task handlers call it."""


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(mail.body)
    return message


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        if settings.smtp_host is None or settings.mail_from is None:
            raise ValueError("SMTP_HOST and MAIL_FROM are required to run the API or the worker")
        self._settings = settings
        self._sender = settings.mail_from

    def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        asyncio.run(
            aiosmtplib.send(
                build_message(mail, self._sender),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        )
