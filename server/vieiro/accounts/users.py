"""Finds, creates, locks and deletes users."""

import asyncio
import datetime as dt

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vieiro.accounts.models import EmailCodeRow, Role, UserRow, get_user_media_prefix
from vieiro.accounts.passwords import hash_password
from vieiro.accounts.schemas import NewCredentials
from vieiro.errors import ConflictError, UnauthorizedError
from vieiro.media.store import MediaStore
from vieiro.schemas import Language

DEFAULT_LANGUAGE: Language = "es"


def find_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.scalar(select(UserRow).where(UserRow.email == email))


def create_user(
    session: Session,
    credentials: NewCredentials,
    now: dt.datetime,
    role: Role = "pilgrim",
    language: Language | None = None,
) -> UserRow:
    if find_user_by_email(session, credentials.email) is not None:
        raise ConflictError(f"email={credentials.email} already has an account")
    user = UserRow(
        email=credentials.email,
        password_hash=hash_password(credentials.password),
        role=role,
        language=language or DEFAULT_LANGUAGE,
        created_at=now,
    )
    session.add(user)
    session.flush()
    return user


def lock_user(session: Session, user_id: str) -> None:
    """Serializes the user's writes with each other and with the account's deletion.

    Call it before saving a file under the user's media prefix.
    """
    if session.scalar(select(UserRow.id).where(UserRow.id == user_id).with_for_update()) is None:
        raise UnauthorizedError(f"user_id={user_id} was deleted", code="account_deleted")


def lock_unchanged_password(session: Session, user: UserRow) -> bool:
    """Returns False if a password change or a deletion was committed since user was loaded.

    Otherwise a sign-in with the old password could outlive the reset that ends all sessions.
    """
    query = select(UserRow.password_hash).where(UserRow.id == user.id).with_for_update()
    return session.scalar(query) == user.password_hash


def delete_user(session: Session, media_store: MediaStore, user: UserRow) -> None:
    """Deletes the files before the commit: after a failure, the account remains for a retry."""
    session.execute(delete(EmailCodeRow).where(EmailCodeRow.email == user.email))
    session.execute(delete(UserRow).where(UserRow.id == user.id))
    asyncio.run(media_store.delete_directory(get_user_media_prefix(user.id)))
