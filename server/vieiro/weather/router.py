from typing import Annotated, cast

from fastapi import APIRouter, Depends, Query, Request

from vieiro.content.package_cache import PublishedContentDependency
from vieiro.dependencies import ServicesDependency
from vieiro.errors import InvalidInputError
from vieiro.rate_limits import RateLimit, get_client_address
from vieiro.weather.locator_cache import LocatorCache
from vieiro.weather.places import PlaceLocator
from vieiro.weather.schemas import WeatherSnapshot

# Each new position can cost a MeteoSIX call. This allows 15 requests per bed of a 400-bed hostel.
REQUEST_LIMIT = RateLimit("weather", max_count=6000, window_s=1800)


def count_request(request: Request, services: ServicesDependency) -> None:
    REQUEST_LIMIT.count_attempt(services.cache, get_client_address(request))


router = APIRouter(tags=["weather"], dependencies=[Depends(count_request)])


async def get_place_locator(request: Request, content: PublishedContentDependency) -> PlaceLocator:
    return await cast(LocatorCache, request.app.state.locator_cache).get_locator(content)


@router.get("/weather")
async def get_weather(
    locator: Annotated[PlaceLocator, Depends(get_place_locator)],
    services: ServicesDependency,
    town: Annotated[str | None, Query(max_length=200, description="A town on a stage.")] = None,
    lat: Annotated[float | None, Query(ge=-90, le=90)] = None,
    lng: Annotated[float | None, Query(ge=-180, le=180)] = None,
) -> WeatherSnapshot:
    """The weather for `town`, or for `lat` and `lng`. Outside Galicia: 404 `outside_coverage`."""
    if town is not None:
        place = locator.locate_town(town)
    elif lat is not None and lng is not None:
        place = locator.locate_position(lat, lng)
    else:
        raise InvalidInputError("Either town, or both lat and lng, is required")
    return await services.weather_source.fetch_snapshot(place)
