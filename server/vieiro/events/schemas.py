from typing import Self

from pydantic import Field, model_validator

from vieiro.content.corrections import EditableFields
from vieiro.content.fields import LocalizedProse, LocalizedTitle
from vieiro.content.vocabulary import EventKind
from vieiro.geo.region import REGION_BOUNDS
from vieiro.schemas import PlaceName, ShortText, UtcTimestamp


class EventFields(EditableFields):
    """What an editor may set. An all-day event runs from 00:00:00 to 23:59:59 in Europe/Madrid."""

    linked_fields = (
        ("starts_at", "ends_at", "all_day", "date_confirmed", "cancelled"),
        ("lat", "lng", "town"),
    )

    resource_id: ShortText | None = None
    title: LocalizedTitle
    description: LocalizedProse = Field(default_factory=dict)
    kind: EventKind
    starts_at: UtcTimestamp
    ends_at: UtcTimestamp
    all_day: bool = False
    date_confirmed: bool = True
    cancelled: bool = False
    lat: float = Field(ge=REGION_BOUNDS.south, le=REGION_BOUNDS.north)
    lng: float = Field(ge=REGION_BOUNDS.west, le=REGION_BOUNDS.east)
    town: PlaceName

    @model_validator(mode="after")
    def check_time_range(self) -> Self:
        if self.ends_at < self.starts_at:
            raise ValueError(f"endsAt={self.ends_at} is before startsAt={self.starts_at}")
        return self
