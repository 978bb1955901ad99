"""Deletes users' files that have no row.

A process that dies between saving a file and committing leaves one, and so does a lost task.
"""

import datetime as dt
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.accounts.models import UserRow, get_user_media_prefix
from vieiro.books.models import BookRow
from vieiro.diary.models import DiaryEntryRow, DiaryPhotoRow

# A newer file may belong to a transaction that has not committed yet.
MIN_FILE_AGE = dt.timedelta(days=1)


def list_media_keys(session: Session, user_id: str) -> set[str | None]:
    photo_keys = session.scalars(
        select(DiaryPhotoRow.media_key).join(DiaryEntryRow).where(DiaryEntryRow.user_id == user_id)
    ).all()
    books = session.scalars(select(BookRow).where(BookRow.user_id == user_id))
    return {*photo_keys, *(book.media_key for book in books)}


def prune_user_media(session: Session, media_directory: Path, now: dt.datetime) -> int:
    """Returns the number of deleted files.

    Visits only the database's own users, so a wrong DATABASE_URL cannot empty the directory.
    """
    max_modified_at_s = (now - MIN_FILE_AGE).timestamp()
    deleted_count = 0
    for user_id in session.scalars(select(UserRow.id)).all():
        keys = list_media_keys(session, user_id)
        for path in (media_directory / get_user_media_prefix(user_id)).rglob("*"):
            is_listed = path.relative_to(media_directory).as_posix() in keys
            if not is_listed and path.is_file() and path.stat().st_mtime < max_modified_at_s:
                path.unlink(missing_ok=True)
                deleted_count += 1
    return deleted_count
