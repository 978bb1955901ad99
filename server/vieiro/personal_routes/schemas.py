import datetime as dt
from typing import Annotated, Self

import polyline
from pydantic import AfterValidator, Field, StringConstraints, model_validator

from vieiro.schemas import NO_NULL_CHARACTER, ApiModel, Latitude, Longitude, PlaceName
from vieiro.write_conditions import WriteCondition

MAX_NAME_LENGTH = 80
MAX_STAGE_COUNT = 100
MAX_STOP_COUNT = 300
MAX_REST_DAY_COUNT = 7
MAX_GEOMETRY_LENGTH = 100_000
MAX_ELEVATION_COUNT = 2000


def check_geometry(geometry: str) -> str:
    try:
        points = polyline.decode(geometry)
    except (IndexError, OverflowError) as error:
        raise ValueError("customGeometry is not an encoded polyline") from error
    if len(set(points)) < 2:
        raise ValueError("customGeometry has fewer than two distinct points")
    if any(abs(lat) > 90 or abs(lng) > 180 for lat, lng in points):
        raise ValueError("customGeometry has a latitude or longitude that is out of range")
    return geometry


RouteName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=NO_NULL_CHARACTER
    ),
]
# Not checked against the guide: a phone may have planned on an older content package.
ContentId = Annotated[str, StringConstraints(max_length=100, pattern=r"^[\w-]+$")]
Geometry = Annotated[
    str,
    StringConstraints(max_length=MAX_GEOMETRY_LENGTH, pattern=r"^[?-~]+$"),
    AfterValidator(check_geometry),
]
Climb = Annotated[int, Field(ge=0, le=1_000_000)]


class PlanStop(ApiModel):
    name: PlaceName
    lat: Latitude
    lng: Longitude
    stage_id: ContentId
    rest_day_count: int = Field(ge=0, le=MAX_REST_DAY_COUNT)


class DayPlan(ApiModel):
    route_id: ContentId
    variant_id: ContentId | None
    is_reversed: bool
    start_date: dt.date = Field(ge=dt.date(2000, 1, 1), lt=dt.date(3000, 1, 1))
    stops: list[PlanStop] = Field(
        min_length=2, max_length=MAX_STOP_COUNT, description="The start, then each day's end."
    )


class LineProfile(ApiModel):
    elevations_m: list[Annotated[int, Field(ge=-500, le=9000)]] = Field(
        min_length=2, max_length=MAX_ELEVATION_COUNT, description="Evenly spaced along the line."
    )
    ascent_m: Climb
    descent_m: Climb


class PersonalRouteContent(ApiModel):
    name: RouteName
    stage_ids: list[ContentId] = Field(default=[], max_length=MAX_STAGE_COUNT)
    custom_geometry: Geometry | None = Field(
        default=None, description="Encoded polyline, precision 5."
    )
    custom_profile: LineProfile | None = None
    plan: DayPlan | None = None

    @model_validator(mode="after")
    def check_has_course(self) -> Self:
        if not (self.stage_ids or self.custom_geometry or self.plan):
            raise ValueError("one of stageIds, customGeometry and plan is required")
        return self


class PersonalRouteInput(PersonalRouteContent, WriteCondition):
    pass


class PersonalRoute(ApiModel):
    id: str
    user_id: str
    name: str
    stage_ids: list[str]
    custom_geometry: str | None = None
    custom_profile: LineProfile | None = None
    plan: DayPlan | None = None
    updated_at: dt.datetime
    revision: int
    deleted: bool = Field(description="True only in a response to `since`; the content is empty.")
