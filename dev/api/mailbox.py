"""The mail stand-in: prints each mail and serves an address's latest at /dev/mail."""

import json
from dataclasses import asdict

import typer
from fastapi import APIRouter

from vieiro.cache import Cache
from vieiro.dependencies import ServicesDependency
from vieiro.errors import NotFoundError
from vieiro.mail.mailer import Mail

MAIL_TTL_S = 60 * 60

router = APIRouter(tags=["stand-in"])


def build_mail_key(recipient: str) -> str:
    return f"dev-mail:{recipient.lower()}"


class ConsoleMailer:
    """Keeps the mail in the cache, which the API shares with a worker in another process."""

    def __init__(self, cache: Cache) -> None:
        self._cache = cache

    def send(self, mail: Mail) -> None:
        self._cache.set(build_mail_key(mail.recipient), json.dumps(asdict(mail)), MAIL_TTL_S)
        typer.echo(f"Mail to {mail.recipient}: {mail.subject}")


@router.get("/dev/mail")
def get_latest_mail(recipient: str, services: ServicesDependency) -> Mail:
    mail_json = services.cache.get(build_mail_key(recipient))
    if mail_json is None:
        raise NotFoundError(f"recipient={recipient} has no mail")
    return Mail(**json.loads(mail_json))
