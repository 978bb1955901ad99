"""Deletes the files that nothing refers to.

A process that dies between saving a file and committing leaves one, and so do a lost task and a
photo that leaves its gallery.
"""

import datetime as dt
from collections.abc import Container
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.accounts.models import UserRow, get_user_media_prefix
from vieiro.books.models import BookRow
from vieiro.content.archive import find_latest_package
from vieiro.content.locking import lock_content
from vieiro.content.photo_retention import list_retained_photo_urls
from vieiro.diary.models import DiaryEntryRow, DiaryPhotoRow
from vieiro.media.keys import CONTENT_PHOTO_PREFIX, MEDIA_URL_PREFIX

# A newer file may belong to a transaction that has not committed yet, or to an unsaved form.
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
    return sum(
        delete_unlisted_files(
            media_directory, get_user_media_prefix(user_id), list_media_keys(session, user_id), now
        )
        for user_id in session.scalars(select(UserRow.id)).all()
    )


def prune_content_photos(session: Session, media_directory: Path, now: dt.datetime) -> int:
    """Returns the number of deleted files.

    Deletes nothing before the first publication, so an empty database cannot empty the directory.
    """
    lock_content(session)
    if find_latest_package(session) is None:
        return 0
    keys = {url.removeprefix(MEDIA_URL_PREFIX) for url in list_retained_photo_urls(session, now)}
    return delete_unlisted_files(media_directory, CONTENT_PHOTO_PREFIX, keys, now)


def delete_unlisted_files(
    media_directory: Path, prefix: str, keys: Container[str | None], now: dt.datetime
) -> int:
    """Deletes the old files under prefix that are not in keys, and returns their number."""
    max_modified_at_s = (now - MIN_FILE_AGE).timestamp()
    deleted_count = 0
    for path in (media_directory / prefix).rglob("*"):
        is_listed = path.relative_to(media_directory).as_posix() in keys
        if not is_listed and path.is_file() and path.stat().st_mtime < max_modified_at_s:
            path.unlink(missing_ok=True)
            deleted_count += 1
    return deleted_count
