"""The catalog's file formats, as an editor writes them. docs/catalog.md explains each field."""

import datetime as dt
from itertools import pairwise
from typing import Annotated, Any, Literal, Self, get_args

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator

from vieiro.content import vocabulary
from vieiro.content.schemas import MonthDay, Season
from vieiro.geo.region import REGION_BOUNDS
from vieiro.resources.opening_hours import parse_opening_hours
from vieiro.schemas import Language, LocalizedText

COMMON_YEAR = 2027


def require_all_languages(text: LocalizedText) -> LocalizedText:
    missing_languages = [language for language in get_args(Language) if not text.get(language)]
    if missing_languages:
        raise ValueError(f"missing languages: {', '.join(missing_languages)}")
    return text


def require_yearly_date(month_day: str) -> str:
    dt.date.fromisoformat(f"{COMMON_YEAR}-{month_day}")
    return month_day


def require_parsable_hours(text: str) -> str:
    if parse_opening_hours(text) is None:
        raise ValueError(f"{text!r} is not supported OpenStreetMap opening_hours syntax")
    return text


OpeningHours = Annotated[str, AfterValidator(require_parsable_hours)]
YearlyDate = Annotated[MonthDay, AfterValidator(require_yearly_date)]
Weekday = Literal["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
TranslatedText = Annotated[LocalizedText, AfterValidator(require_all_languages)]
Identifier = Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
Name = Annotated[str, Field(min_length=1)]
MunicipalityId = Annotated[str, Field(pattern=r"^\d{5}$")]
Phone = Annotated[str, Field(pattern=r"^(\+\d{8,15}|\d{3})$")]
ExternalId = Annotated[str, Field(pattern=r"^[a-z]+:\S+$")]
RegionLatitude = Annotated[float, Field(ge=REGION_BOUNDS.south, le=REGION_BOUNDS.north)]
RegionLongitude = Annotated[float, Field(ge=REGION_BOUNDS.west, le=REGION_BOUNDS.east)]


class Entry(BaseModel):
    """Rejects unknown keys, so that a misspelt field is an error instead of a lost value."""

    model_config = ConfigDict(extra="forbid")


class VariantEntry(Entry):
    id: Identifier
    name: TranslatedText
    stage_ids: list[Identifier] = Field(min_length=1)


class RouteEntry(Entry):
    order: int
    name: TranslatedText
    color: str = Field(pattern=r"^#[0-9A-F]{6}$")
    official: bool = True
    reversible: bool = False
    source_ids: list[Identifier] = Field(min_length=1)
    stage_ids: list[Identifier] = Field(min_length=1)
    variants: list[VariantEntry] = []


class TrackSlice(Entry):
    """A km range of the file whose name starts with track_id, measured after any reversal."""

    track_id: Name
    from_km: float = Field(ge=0)
    to_km: float
    reversed: bool = False

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if self.to_km <= self.from_km:
            raise ValueError(f"to_km={self.to_km} is not greater than from_km={self.from_km}")
        return self


class WaypointEntry(Entry):
    km: float = Field(ge=0)
    lat: RegionLatitude
    lng: RegionLongitude
    elevation_m: int | None = None


class VillageEntry(WaypointEntry):
    name: Name
    municipality_id: MunicipalityId | None = None
    aliases: list[Name] | None = None


class OfficialFigures(Entry):
    km: float | None = Field(default=None, gt=0)
    duration_min: int | None = Field(default=None, gt=0)
    difficulty: vocabulary.Difficulty | None = None


class MeasuredFigures(Entry):
    km: float = Field(gt=0)
    ascent_m: int = Field(ge=0)
    descent_m: int = Field(ge=0)
    max_elevation_m: int


class StageEntry(Entry):
    mode: vocabulary.TravelMode = "foot"
    to_name: Name | None = Field(default=None, description="Defaults to the last village.")
    official: OfficialFigures = OfficialFigures()
    measured: MeasuredFigures | None = None
    track_slices: list[TrackSlice] = []
    villages: list[VillageEntry] = Field(min_length=2)
    waypoints: list[WaypointEntry] = []

    @property
    def track_km(self) -> float:
        return self.villages[-1].km

    @model_validator(mode="after")
    def check_km_marks(self) -> Self:
        length_km = self.measured.km if self.measured else self.official.km
        if length_km is None:
            raise ValueError("official.km or measured.km is required")
        if (self.villages[0].km, self.track_km) != (0, length_km):
            raise ValueError(f"villages must start at km=0 and end at km={length_km}")
        for previous, village in pairwise(self.villages):
            if village.km <= previous.km:
                raise ValueError(f"villages: km={village.km} of {village.name} is out of order")
        for waypoint in self.waypoints:
            if waypoint.km >= length_km:
                raise ValueError(f"waypoints: km={waypoint.km} is not before km={length_km}")
        return self


class SharedStageEntry(Entry):
    """A stage that repeats the stage same_as, except for the fields that it states."""

    same_as: Identifier
    joins_at_km: float = Field(default=0, ge=0, description="The km mark of same_as at km 0.")
    official: OfficialFigures | None = None
    measured: MeasuredFigures | None = None
    track_slices: list[TrackSlice] | None = None


class RouteTexts(Entry):
    description: LocalizedText = {}
    notes: LocalizedText = {}


class StageTexts(Entry):
    description: LocalizedText = {}


class ResourceEntry(Entry):
    id: Identifier
    category: vocabulary.ResourceCategory
    name: Name
    town: Name
    lat: RegionLatitude
    lng: RegionLongitude
    source_ids: list[Identifier] = Field(min_length=1)
    external_ids: list[ExternalId] = []
    official: bool = False
    aliases: list[Name] | None = None
    address: str = ""
    phones: list[Phone] = []
    website: str | None = Field(default=None, pattern=r"^https?://\S+$")
    opening_hours: OpeningHours | None = None
    season: Season | None = None
    facilities: list[vocabulary.Facility] = []
    rules: list[vocabulary.HostelRule] | None = None
    bed_count: int | None = Field(default=None, gt=0)
    price_eur: float | None = Field(default=None, ge=0)
    price_date: dt.date | None = None
    reported_closed: bool | None = None
    closed_until: dt.date | None = None
    approximate_position: bool | None = None


class ResourceFile(Entry):
    defaults: dict[str, Any] = Field(default={}, description="Fields of every entry in the file.")
    resources: list[dict[str, Any]]


class RecurrenceRule(Entry):
    """The first day is `date` or Easter Sunday, moved to `weekday` and then by `offset_days`."""

    date: YearlyDate | Literal["easter"]
    weekday: Weekday | None = Field(default=None, description="The first one on or after date.")
    offset_days: int = 0
    duration_days: int = Field(default=1, ge=1, le=366)
    end_date: YearlyDate | None = Field(default=None, description="Replaces duration_days.")
    holy_years_only: bool = False


class FestivalEntry(Entry):
    id: Identifier
    title: TranslatedText
    description: TranslatedText
    town: Name
    lat: RegionLatitude
    lng: RegionLongitude
    source_ids: list[Identifier] = Field(min_length=1)
    rule: RecurrenceRule | None = Field(description="None when the date is decided each year.")


class MunicipalityEntry(Entry):
    id: MunicipalityId
    name: Name


class SourceEntry(Entry):
    id: Identifier
    name: Name
    licence: Name
    credit: Name
    date: dt.date
    url: str | None = None


class EmergencyNumberEntry(Entry):
    service: vocabulary.EmergencyService
    phone: Phone
    source_id: Identifier
