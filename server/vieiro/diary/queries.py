"""Reads a user's diary."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vieiro.diary.models import DiaryEntryRow
from vieiro.diary.schemas import DiaryChanges, DiaryEntry
from vieiro.errors import GoneError, NotFoundError

PAGE_SIZE = 200


def find_entry(session: Session, user_id: str, entry_id: str) -> DiaryEntryRow | None:
    """Returns None if entry_id is free. Another user's id is not, and raises NotFoundError."""
    entry = session.get(DiaryEntryRow, entry_id)
    if entry is not None and entry.user_id != user_id:
        raise NotFoundError(f"Diary entry {entry_id} does not exist")
    return entry


def get_entry(session: Session, user_id: str, entry_id: str) -> DiaryEntryRow:
    entry = find_entry(session, user_id, entry_id)
    if entry is None or entry.is_deleted:
        raise NotFoundError(f"Diary entry {entry_id} does not exist")
    return entry


def reject_deleted_entry(entry: DiaryEntryRow | None) -> None:
    if entry is not None and entry.is_deleted:
        raise GoneError(f"Diary entry {entry.id} was deleted")


def get_photo_key(session: Session, user_id: str, entry_id: str, photo_id: str) -> str:
    for photo in get_entry(session, user_id, entry_id).photos:
        if photo.id == photo_id and photo.media_key:
            return photo.media_key
    raise NotFoundError(f"Diary entry {entry_id} has no photo {photo_id}")


def get_next_change_number(session: Session, user_id: str) -> int:
    """The caller holds the user's lock, so the numbers are committed in order."""
    query = select(func.max(DiaryEntryRow.change_number)).where(DiaryEntryRow.user_id == user_id)
    return (session.scalar(query) or 0) + 1


def list_changes(session: Session, user_id: str, since: int) -> DiaryChanges:
    rows = session.scalars(
        select(DiaryEntryRow)
        .where(DiaryEntryRow.user_id == user_id, DiaryEntryRow.change_number > since)
        .order_by(DiaryEntryRow.change_number)
        .limit(PAGE_SIZE)
    ).all()
    return DiaryChanges(
        entries=[DiaryEntry.model_validate(row) for row in rows if not row.is_deleted],
        deleted_ids=[row.id for row in rows if row.is_deleted],
        cursor=rows[-1].change_number if rows else since,
        has_more=len(rows) == PAGE_SIZE,
    )
