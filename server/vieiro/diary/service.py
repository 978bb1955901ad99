"""Writes a user's diary. Every write is idempotent."""

import asyncio
import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vieiro.accounts.models import generate_id, get_user_media_prefix
from vieiro.accounts.users import lock_user
from vieiro.clock import to_local_date
from vieiro.diary.images import EncodedPhoto
from vieiro.diary.models import DiaryEntryRow, DiaryPhotoRow
from vieiro.diary.queries import (
    find_entry,
    get_entry,
    get_next_change_number,
    reject_deleted_entry,
)
from vieiro.diary.schemas import MAX_PHOTO_COUNT, DiaryEntryInput
from vieiro.errors import ConflictError, ContentTooLargeError, InvalidInputError
from vieiro.media.tasks import enqueue_media_deletion
from vieiro.services import Services
from vieiro.write_conditions import (
    WriteCondition,
    check_base_revision,
    is_already_applied,
    record_writer,
    should_apply_write,
)

MAX_ENTRY_COUNT = 20_000
MAX_STORAGE_BYTES = 5 * 1024**3
CONTENT_FIELDS = ("text", "lat", "lng", "stage_id", "stage_name")


def has_same_content(entry: DiaryEntryRow, fields: DiaryEntryInput) -> bool:
    return (
        all(getattr(entry, name) == getattr(fields, name) for name in CONTENT_FIELDS)
        and fields.photo_ids in (None, [UUID(photo.id) for photo in entry.photos])
        and fields.local_date in (None, entry.local_date)
    )


@dataclass(frozen=True)
class DiaryWriter:
    session: Session
    services: Services
    user_id: str

    def save_entry(self, entry_id: str, fields: DiaryEntryInput) -> DiaryEntryRow:
        entry = self._lock_entry(entry_id)
        if entry is None:
            entry = self._build_entry(entry_id, fields)
        elif not should_apply_write(entry, fields, has_same_content(entry, fields)):
            return entry
        self._apply_revision(entry, fields, fields)
        return entry

    def delete_entry(self, entry_id: str, condition: WriteCondition) -> None:
        """Also records an unknown id, because its creation may still be in transit."""
        no_content = DiaryEntryInput(photo_ids=[])
        entry = self._lock_entry(entry_id)
        if entry is None:
            entry = self._build_entry(entry_id, no_content)
        elif entry.is_deleted or is_already_applied(entry, condition):
            return
        else:
            check_base_revision(entry, condition)
        entry.is_deleted = True
        self._apply_revision(entry, no_content, condition)

    def store_photo(
        self, entry_id: str, photo_id: UUID | None, encoded: EncodedPhoto
    ) -> DiaryPhotoRow:
        reject_deleted_entry(self._lock_entry(entry_id))
        entry = get_entry(self.session, self.user_id, entry_id)
        photo = (
            self._get_listed_photo(entry, photo_id)
            if photo_id
            else self._append_photo(entry, encoded)
        )
        if photo.media_key is None:
            self._check_storage_limit(len(encoded.content))
            photo.media_key = f"{get_user_media_prefix(self.user_id)}/diary/{generate_id()}.jpg"
            photo.width, photo.height = encoded.width, encoded.height
            photo.size_bytes = len(encoded.content)
            entry.change_number = get_next_change_number(self.session, self.user_id)
            asyncio.run(self.services.media_store.save(photo.media_key, encoded.content))
        return photo

    def _lock_entry(self, entry_id: str) -> DiaryEntryRow | None:
        lock_user(self.session, self.user_id)
        return find_entry(self.session, self.user_id, entry_id)

    def _build_entry(self, entry_id: str, fields: DiaryEntryInput) -> DiaryEntryRow:
        count_query = select(func.count()).where(DiaryEntryRow.user_id == self.user_id)
        if self.session.execute(count_query).scalar_one() >= MAX_ENTRY_COUNT:
            raise ContentTooLargeError(f"A diary holds at most {MAX_ENTRY_COUNT} entries")
        created_at = fields.created_at or self.services.clock.now()
        return DiaryEntryRow(
            id=entry_id,
            user_id=self.user_id,
            created_at=created_at,
            local_date=to_local_date(created_at),
            revision=0,
            photos=[],
        )

    def _apply_revision(
        self, entry: DiaryEntryRow, fields: DiaryEntryInput, condition: WriteCondition
    ) -> None:
        entry.change_number = get_next_change_number(self.session, self.user_id)
        for name in CONTENT_FIELDS:
            setattr(entry, name, getattr(fields, name))
        entry.local_date = fields.local_date or entry.local_date
        if fields.photo_ids is not None:
            self._replace_photos(entry, [str(photo_id) for photo_id in fields.photo_ids])
        entry.revision += 1
        entry.updated_at = self.services.clock.now()
        record_writer(entry, condition)
        self.session.add(entry)

    def _replace_photos(self, entry: DiaryEntryRow, photo_ids: list[str]) -> None:
        old_photos = {photo.id: photo for photo in entry.photos}
        entry.photos = [
            old_photos.pop(photo_id, DiaryPhotoRow(entry_id=entry.id, id=photo_id))
            for photo_id in photo_ids
        ]
        for index, photo in enumerate(entry.photos):
            photo.order_index = index
        for photo in old_photos.values():
            if photo.media_key:
                enqueue_media_deletion(self.session, self.services, photo.media_key)

    def _get_listed_photo(self, entry: DiaryEntryRow, photo_id: UUID) -> DiaryPhotoRow:
        for photo in entry.photos:
            if photo.id == str(photo_id):
                return photo
        raise ConflictError(f"photoId={photo_id} is not in the photoIds of entry {entry.id}")

    def _append_photo(self, entry: DiaryEntryRow, encoded: EncodedPhoto) -> DiaryPhotoRow:
        """Derives the id from the content, so that a repeated upload adds nothing."""
        photo_id = UUID(bytes=hashlib.sha256(encoded.content).digest()[:16], version=4)
        photo_ids = [photo.id for photo in entry.photos]
        if str(photo_id) not in photo_ids:
            if len(photo_ids) >= MAX_PHOTO_COUNT:
                raise InvalidInputError(f"An entry holds at most {MAX_PHOTO_COUNT} photos")
            self._replace_photos(entry, [*photo_ids, str(photo_id)])
            entry.revision += 1
            record_writer(entry, WriteCondition())
        return self._get_listed_photo(entry, photo_id)

    def _check_storage_limit(self, added_bytes: int) -> None:
        used_bytes = self.session.scalar(
            select(func.sum(DiaryPhotoRow.size_bytes))
            .join(DiaryEntryRow)
            .where(DiaryEntryRow.user_id == self.user_id)
        )
        if (used_bytes or 0) + added_bytes > MAX_STORAGE_BYTES:
            raise ContentTooLargeError(f"A diary holds at most {MAX_STORAGE_BYTES} bytes of photos")
