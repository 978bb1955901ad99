"""The content package. Fields whose value is None are omitted from the JSON."""

import datetime as dt
from typing import Annotated

from pydantic import Field

from vieiro.content import vocabulary
from vieiro.schemas import ApiModel, Latitude, LocalizedText, Longitude

PACKAGE_SCHEMA_VERSION = 1

MonthDay = Annotated[str, Field(pattern=r"^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$")]


class RouteVariant(ApiModel):
    id: str
    name: LocalizedText
    stage_ids: list[str] = Field(description="The whole walk in order, main-line stages included.")


class Route(ApiModel):
    id: str
    name: LocalizedText
    description: LocalizedText
    notes: LocalizedText
    from_name: str
    to_name: str
    length_km: float
    stage_ids: list[str] = Field(description="The main line in order.")
    variants: list[RouteVariant]
    geometry: str = Field(description="Simplified main line; encoded polyline, precision 5.")
    color: str
    official: bool
    reversible: bool = Field(description="The route is waymarked in both directions.")


class Village(ApiModel):
    name: str
    lat: Latitude
    lng: Longitude
    km: float = Field(description="Distance from the stage start, from 0 to the stage's trackKm.")
    elevation_m: int | None = None
    municipality_id: str | None = Field(default=None, description="INE code.")
    aliases: list[str] | None = None


class Stage(ApiModel):
    id: str
    route_id: str
    variant_id: str | None = None
    order: int
    from_name: str
    to_name: str
    mode: vocabulary.TravelMode
    km: float = Field(description="The length shown to pilgrims; official where one exists.")
    km_source: vocabulary.FigureSource
    track_km: float = Field(description="Measured length: the scale of every km mark.")
    start_km: float = Field(description="Sum of trackKm over the stages walked before this one.")
    duration_min: int | None = None
    duration_source: vocabulary.FigureSource | None = None
    difficulty: vocabulary.Difficulty | None = None
    ascent_m: int | None = None
    descent_m: int | None = None
    max_elevation_m: int | None = None
    description: LocalizedText
    geometry: str = Field(description="Encoded polyline, precision 5.")
    track_quality: vocabulary.TrackQuality
    elevations_m: list[int] = Field(description="Evenly spaced from km 0 to trackKm; may be empty.")
    villages: list[Village] = Field(description="In walking order, both end towns included.")


class Season(ApiModel):
    """Inclusive MM-DD range that repeats yearly. It spans New Year when start > end."""

    start: MonthDay
    end: MonthDay


class TimeInterval(ApiModel):
    """Minutes after midnight in Europe/Madrid. end_min above 1440 ends on the next day."""

    start_min: int = Field(ge=0, lt=1440)
    end_min: int = Field(gt=0, le=2880)


class ScheduleRule(ApiModel):
    """The last rule that matches a date applies; empty intervals mean closed.

    A date that matches no rule is closed if any rule has intervals, and otherwise unknown.
    """

    days: list[Annotated[int, Field(ge=0, le=7)]] = Field(
        description="0 is Monday, 6 is Sunday and 7 is a public holiday."
    )
    intervals: list[TimeInterval]
    season: Season | None = None


class Placement(ApiModel):
    """Position of a resource relative to one stage whose track passes within 2 km."""

    stage_id: str
    distance_along_route_km: float = Field(description="The stage's startKm plus its km mark.")
    distance_from_track_m: int


class Resource(ApiModel):
    id: str
    type: vocabulary.ResourceType
    category: vocabulary.ResourceCategory
    name: LocalizedText = Field(description="The signposted name, under gl; empty if unnamed.")
    description: LocalizedText
    lat: Latitude
    lng: Longitude
    address: str
    phone: str | None = Field(default=None, description="E.164, or a short number such as 112.")
    opening_hours: LocalizedText = Field(description="Source text that has no parsed schedule.")
    facilities: list[vocabulary.Facility]
    photo_urls: list[str] = Field(description="Relative to the API address.")
    official: bool
    updated_at: dt.datetime
    source_ids: list[str]
    placements: list[Placement]
    town: str | None = None
    aliases: list[str] | None = None
    other_phones: list[str] | None = None
    website: str | None = None
    photo_credits: list[str] | None = Field(default=None, description="Parallel to photoUrls.")
    bed_count: int | None = None
    price_eur: float | None = None
    price_date: dt.date | None = Field(default=None, description="When priceEur was last seen.")
    rules: list[vocabulary.HostelRule] | None = None
    season: Season | None = Field(default=None, description="Closed outside this range.")
    schedule: list[ScheduleRule] | None = None
    reported_closed: bool | None = None
    approximate_position: bool | None = None
    former_ids: list[str] | None = Field(
        default=None, description="The ids of the resources that were merged into this one."
    )


class StagePhoto(ApiModel):
    stage_id: str
    url: str
    credit: str


class Event(ApiModel):
    id: str
    resource_id: str | None = None
    title: LocalizedText
    description: LocalizedText
    kind: vocabulary.EventKind
    starts_at: dt.datetime
    ends_at: dt.datetime
    all_day: bool
    date_confirmed: bool
    cancelled: bool
    lat: Latitude
    lng: Longitude
    town: str
    stage_ids: list[str]
    updated_at: dt.datetime


class Municipality(ApiModel):
    id: str = Field(description="INE code.")
    name: str
    boundary: list[str] | None = Field(default=None, description="Rings as encoded polylines.")


class Source(ApiModel):
    id: str
    name: str
    licence: str
    credit: str
    date: dt.date
    url: str | None = None


class EmergencyNumber(ApiModel):
    service: vocabulary.EmergencyService
    phone: str


class ContentPackage(ApiModel):
    """A whole published version, or one section of it with the other lists empty."""

    schema_version: int
    version: int
    published_at: dt.datetime
    routes: list[Route]
    stages: list[Stage]
    stage_photos: list[StagePhoto]
    resources: list[Resource]
    events: list[Event]
    municipalities: list[Municipality]
    sources: list[Source]
    emergency_numbers: list[EmergencyNumber]
    public_holidays: list[dt.date]


class ContentVersion(ApiModel):
    version: int
    schema_version: int
    published_at: dt.datetime
    size_bytes: int
    sha256: str
