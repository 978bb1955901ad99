import datetime as dt
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field

from vieiro.content import vocabulary
from vieiro.content.fields import LocalizedProse, drop_blank_translations
from vieiro.content.schemas import ScheduleRule, Season, Source
from vieiro.editor.parameters import PageQuery, Revision
from vieiro.editor.photos.schemas import Gallery, GalleryPhoto
from vieiro.geo.region import REGION_BOUNDS
from vieiro.resources.phones import parse_phones
from vieiro.resources.schemas import ResourceFields
from vieiro.schemas import NO_NULL_CHARACTER, ApiModel, Language, PlaceName, ShortText

ResourceStatus = Literal["visible", "hidden", "retired"]


def check_phone(text: str) -> str:
    if not parse_phones(text):
        raise ValueError(f"{text!r} is not a valid phone number")
    return text


def check_schedule_rule(rule: ScheduleRule) -> ScheduleRule:
    if not rule.days:
        raise ValueError("days is empty")
    for interval in rule.intervals:
        if interval.end_min <= interval.start_min:
            raise ValueError(f"endMin={interval.end_min} is not after startMin")
    return rule


Phone = Annotated[ShortText, AfterValidator(check_phone)]
CheckedScheduleRule = Annotated[ScheduleRule, AfterValidator(check_schedule_rule)]
LocalizedName = Annotated[dict[Language, ShortText], AfterValidator(drop_blank_translations)]


class ResourceChanges(ApiModel):
    """ResourceFields with the limits of typed input. Absent keeps a value and null clears it."""

    model_config = ConfigDict(extra="forbid")

    category: vocabulary.ResourceCategory | None = None
    lat: float | None = Field(default=None, ge=REGION_BOUNDS.south, le=REGION_BOUNDS.north)
    lng: float | None = Field(default=None, ge=REGION_BOUNDS.west, le=REGION_BOUNDS.east)
    approximate_position: bool | None = None
    name: LocalizedName | None = None
    aliases: list[PlaceName] | None = Field(default=None, max_length=20)
    description: LocalizedProse | None = None
    address: ShortText | None = None
    town: ShortText | None = None
    phones: list[Phone] | None = Field(default=None, max_length=5)
    website: str | None = Field(default=None, max_length=2000, pattern=NO_NULL_CHARACTER)
    opening_hours: LocalizedProse | None = None
    schedule: list[CheckedScheduleRule] | None = Field(default=None, max_length=50)
    season: Season | None = None
    facilities: list[vocabulary.Facility] | None = None
    rules: list[vocabulary.HostelRule] | None = None
    bed_count: int | None = Field(default=None, gt=0, le=10_000)
    price_eur: float | None = Field(default=None, ge=0, le=10_000)
    price_date: dt.date | None = None
    official: bool | None = None
    reported_closed: bool | None = None
    closed_until: dt.date | None = None


class ResourceCreation(ApiModel):
    changes: ResourceChanges = Field(description="category, lat and lng are required.")
    photos: Gallery | None = None


class ResourceUpdate(ApiModel):
    revision: Revision
    changes: ResourceChanges = Field(description="The source's own value removes a correction.")
    is_hidden: bool | None = None
    photos: Gallery | None = Field(default=None, description="Absent keeps the gallery.")


class ResourceSummary(ApiModel):
    id: str
    name: str = Field(description="Empty if the place is unnamed.")
    type: vocabulary.ResourceType
    category: vocabulary.ResourceCategory
    town: str | None
    lat: float
    lng: float
    status: ResourceStatus = Field(description="No source lists a retired resource any more.")
    corrected_at: dt.datetime | None
    correction_count: int
    missing_languages: list[Language]


class ResourceDraft(ApiModel):
    id: str
    revision: int
    status: ResourceStatus
    is_hidden: bool
    fields: ResourceFields
    source_fields: ResourceFields = Field(description="The merged sources, without corrections.")
    sources: list[Source]
    photos: list[GalleryPhoto]


class ResourceQuery(PageQuery):
    search: ShortText = Field(default="", description="Words of the name or the town, or an id.")
    type: vocabulary.ResourceType | None = None
    subset: Literal["corrected", "untranslated", "hidden", "retired"] | None = None
    sort: Literal["name", "category", "correctedAt"] | None = None
    descending: bool = False


class ResourcePage(ApiModel):
    items: list[ResourceSummary]
    total_count: int
