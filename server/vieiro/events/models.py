import datetime as dt

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.content.corrections import CorrectableRow, JsonObject
from vieiro.content.vocabulary import EventKind
from vieiro.database import Base
from vieiro.schemas import LocalizedText


class EventRow(CorrectableRow):
    """An event is cancelled instead of deleted, so that clients learn of it from GET /events.

    catalog_values is empty for an event that an editor created.
    """

    __tablename__ = "events"

    resource_id: Mapped[str | None] = mapped_column(ForeignKey("resources.id"))
    title: Mapped[LocalizedText] = mapped_column(JSON)
    description: Mapped[LocalizedText] = mapped_column(JSON)
    kind: Mapped[EventKind] = mapped_column(String)
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime] = mapped_column(index=True)
    all_day: Mapped[bool]
    date_confirmed: Mapped[bool]
    cancelled: Mapped[bool]
    lat: Mapped[float]
    lng: Mapped[float]
    town: Mapped[str]
    stage_ids: Mapped[list[str]] = mapped_column(JSON, default=list)


class FestivalRow(Base):
    """A catalog FestivalEntry, kept so that publishing can add the events of later years."""

    __tablename__ = "festivals"

    id: Mapped[str] = mapped_column(primary_key=True)
    entry: Mapped[JsonObject] = mapped_column(JSON)
