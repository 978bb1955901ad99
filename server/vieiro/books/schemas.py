import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from vieiro.books.models import BookFailure, BookStatus
from vieiro.schemas import NO_NULL_CHARACTER, ApiModel, Language

MAX_COVER_TEXT_LENGTH = 80
MAX_ENTRY_COUNT = 300
MAX_PHOTO_COUNT = 600
# Above MAX_ENTRY_COUNT, so that an oversized book gets the error code book_too_large.
MAX_REQUESTED_ID_COUNT = 5000

CoverText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_COVER_TEXT_LENGTH, pattern=NO_NULL_CHARACTER
    ),
]


class BookRequest(ApiModel):
    title: Annotated[CoverText, Field(min_length=1)]
    author: CoverText = ""
    language: Language | None = Field(default=None, description="Defaults to the account's.")
    first_date: dt.date | None = None
    last_date: dt.date | None = None
    entry_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_REQUESTED_ID_COUNT,
        description="Defaults to every entry. firstDate and lastDate apply in both cases.",
    )

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.first_date and self.last_date and self.first_date > self.last_date:
            raise ValueError(f"firstDate={self.first_date} is after lastDate={self.last_date}")
        return self


class Book(ApiModel):
    id: str
    title: str
    author: str
    language: Language
    entry_count: int
    status: BookStatus
    failure: BookFailure | None
    progress_percent: int
    size_bytes: int | None
    created_at: dt.datetime
