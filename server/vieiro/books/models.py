import datetime as dt
from typing import Literal

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.accounts.models import OwnerId, generate_id, get_user_media_prefix
from vieiro.database import Base
from vieiro.schemas import Language

BookStatus = Literal["queued", "rendering", "ready", "failed"]
BookFailure = Literal["no_entries", "rendering_failed", "timeout"]


class BookRow(Base):
    """A request for a PDF of diary entries, and the state of its job."""

    __tablename__ = "books"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[OwnerId]
    title: Mapped[str]
    author: Mapped[str]
    language: Mapped[Language] = mapped_column(String)
    entry_ids: Mapped[list[str]] = mapped_column(JSON)
    status: Mapped[BookStatus] = mapped_column(String)
    failure: Mapped[BookFailure | None] = mapped_column(String)
    progress_percent: Mapped[int]
    # A job writes only while this equals the number that it was queued with.
    attempt_number: Mapped[int]
    size_bytes: Mapped[int | None]
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]

    @property
    def media_key(self) -> str:
        return f"{get_user_media_prefix(self.user_id)}/books/{self.id}.pdf"

    @property
    def entry_count(self) -> int:
        return len(self.entry_ids)

    @property
    def is_unfinished(self) -> bool:
        return self.status in ("queued", "rendering")
