import datetime as dt
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.accounts.models import OwnerId
from vieiro.database import Base


class PersonalRouteRow(Base):
    """A deleted route remains as a tombstone without content, so that other devices learn of it."""

    __tablename__ = "personal_routes"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    id: Mapped[str] = mapped_column(primary_key=True)
    # A PersonalRouteContent; empty in a tombstone.
    content: Mapped[dict[str, Any]] = mapped_column(JSON)
    is_deleted: Mapped[bool]
    updated_at: Mapped[dt.datetime]
    # Increases with each change to any route of the user, so it is also the sync cursor.
    revision: Mapped[int]
    # The client that wrote this revision, and its own count of edits.
    device_id: Mapped[str | None]
    device_revision: Mapped[int | None]
    # The last device_revision of each earlier writer, by device_id.
    superseded_revisions: Mapped[dict[str, int] | None] = mapped_column(JSON)
