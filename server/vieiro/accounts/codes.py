"""Random codes that prove access to a mailbox. Each works once."""

import datetime as dt
import hmac
import secrets

from sqlalchemy import delete
from sqlalchemy.orm import Session

from vieiro.accounts.models import CodePurpose, EmailCodeRow
from vieiro.accounts.schemas import CODE_LENGTH, CodeConfirmation
from vieiro.errors import InvalidInputError
from vieiro.settings import Settings

CODE_LIFETIME_MIN = 15


def compute_code_digest(settings: Settings, purpose: CodePurpose, email: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{email}:{code}".encode(), "sha256").hex()


def issue_code(
    session: Session, settings: Settings, purpose: CodePurpose, email: str, now: dt.datetime
) -> str:
    """Replaces the address's earlier code."""
    session.execute(
        delete(EmailCodeRow).where((EmailCodeRow.email == email) | (EmailCodeRow.expires_at <= now))
    )
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    session.add(
        EmailCodeRow(
            digest=compute_code_digest(settings, purpose, email, code),
            email=email,
            expires_at=now + dt.timedelta(minutes=CODE_LIFETIME_MIN),
        )
    )
    return code


def consume_code(
    session: Session,
    settings: Settings,
    purpose: CodePurpose,
    confirmation: CodeConfirmation,
    now: dt.datetime,
) -> None:
    digest = compute_code_digest(settings, purpose, confirmation.email, confirmation.code)
    deleted_digest = session.scalar(
        delete(EmailCodeRow)
        .where(EmailCodeRow.digest == digest, EmailCodeRow.expires_at > now)
        .returning(EmailCodeRow.digest)
    )
    if deleted_digest is None:
        raise InvalidInputError("The code is wrong, expired or already used", code="invalid_code")
