import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from vieiro.schemas import NO_NULL_CHARACTER, ApiModel, Latitude, Longitude, ShortText
from vieiro.write_conditions import WriteCondition

MAX_TEXT_LENGTH = 5000
MAX_PHOTO_COUNT = 10

EntryText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH, pattern=NO_NULL_CHARACTER)]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=dt.datetime(1970, 1, 1, tzinfo=dt.UTC), lt=dt.datetime(3000, 1, 1, tzinfo=dt.UTC)),
]


class DiaryEntryInput(WriteCondition):
    text: EntryText = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    stage_id: ShortText | None = None
    stage_name: ShortText | None = None
    created_at: Timestamp | None = None
    local_date: dt.date | None = Field(
        default=None, description="Defaults to the date of createdAt in Europe/Madrid."
    )
    photo_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_PHOTO_COUNT,
        description="The photos in order; others are deleted. If absent, the photos stay.",
    )

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat={self.lat} and lng={self.lng} must be given together")
        if self.photo_ids and len(set(self.photo_ids)) < len(self.photo_ids):
            raise ValueError("photoIds contains a duplicate")
        return self


class DiaryPhoto(ApiModel):
    id: str
    remote_url: str | None = Field(description="Needs the owner's token. Null until uploaded.")


class DiaryEntry(ApiModel):
    id: str
    user_id: str
    text: str
    photos: list[DiaryPhoto]
    lat: float | None
    lng: float | None
    stage_id: str | None
    stage_name: str | None
    local_date: dt.date
    created_at: dt.datetime
    updated_at: dt.datetime
    revision: int


class DiaryChanges(ApiModel):
    entries: list[DiaryEntry]
    deleted_ids: list[str]
    cursor: int = Field(description="The `since` of the next request.")
    has_more: bool
