import datetime as dt

from sqlalchemy import JSON, BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vieiro.accounts.models import OwnerId
from vieiro.database import Base


class DiaryPhotoRow(Base):
    """An entry lists a photo before it is uploaded; until then the file's columns are null."""

    __tablename__ = "diary_photos"

    entry_id: Mapped[str] = mapped_column(
        ForeignKey("diary_entries.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    order_index: Mapped[int]
    media_key: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    size_bytes: Mapped[int | None]

    @property
    def remote_url(self) -> str | None:
        return f"/diary/{self.entry_id}/photos/{self.id}" if self.media_key else None


class DiaryEntryRow(Base):
    """A deleted entry remains as a tombstone without content, so a late write cannot revive it."""

    __tablename__ = "diary_entries"
    __table_args__ = (UniqueConstraint("user_id", "change_number"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    text: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    stage_id: Mapped[str | None]
    # The stage's name and the writer's calendar date when the entry was written.
    stage_name: Mapped[str | None]
    local_date: Mapped[dt.date]
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # Counts the edits of this entry.
    revision: Mapped[int]
    # Orders all changes of the user's diary, photo uploads included.
    change_number: Mapped[int] = mapped_column(BigInteger)
    # The installation that wrote this revision, and its own count of edits.
    device_id: Mapped[str | None]
    device_revision: Mapped[int | None]
    # The last device_revision of each earlier writer, by device_id.
    superseded_revisions: Mapped[dict[str, int] | None] = mapped_column(JSON)

    photos: Mapped[list[DiaryPhotoRow]] = relationship(
        order_by=DiaryPhotoRow.order_index,
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
    )
