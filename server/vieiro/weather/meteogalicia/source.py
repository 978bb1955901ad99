"""Assembles a snapshot from the provider's endpoints. Only the daily forecast is essential."""

import asyncio
import datetime as dt
from typing import TypeVar

import anyio
from pydantic import SecretStr

from vieiro.cache import Cache
from vieiro.clock import LOCAL_TIME_ZONE, Clock, to_local_date
from vieiro.errors import ServiceUnavailableError
from vieiro.weather.meteogalicia import endpoints
from vieiro.weather.meteogalicia.client import CACHE_PERIOD, Fetched, ProviderClient
from vieiro.weather.meteogalicia.mgrss import Observation
from vieiro.weather.meteogalicia.stations import find_nearest_reading
from vieiro.weather.schemas import CurrentWeather, HourForecast, WeatherSnapshot
from vieiro.weather.source import WeatherPlace

# Leaves time to deliver a stored snapshot within the app's 10 s.
PROVIDER_TIMEOUT_S = 8.0
# An offline station keeps reporting its last reading, for days.
MAX_MEASUREMENT_AGE = dt.timedelta(hours=2)
DAY_COUNT = 3
MAX_HOUR_COUNT = 72

Value = TypeVar("Value")


def get_recent_value(fetched: Fetched[Value] | None, snapshot_time: dt.datetime) -> Value | None:
    """Drops a stored response that is too old to pass as part of a snapshot of snapshot_time."""
    is_recent = fetched is not None and snapshot_time - fetched.fetched_at < CACHE_PERIOD
    return fetched.value if fetched and is_recent else None


def truncate_to_hour(time: dt.datetime) -> dt.datetime:
    return time.replace(minute=0, second=0, microsecond=0)


def build_current_weather(
    observations: list[Observation],
    hours: list[HourForecast],
    station_values: tuple[float | None, float | None],
    time: dt.datetime,
) -> CurrentWeather:
    """Takes each measured value, and where there is none, the forecast for the hour of `time`."""
    unknown_hour = HourForecast(time=time, temp_c=None, symbol="unknown")
    hour = next((hour for hour in hours if hour.time == truncate_to_hour(time)), unknown_hour)
    observed = next((o for o in observations if time - o.time <= MAX_MEASUREMENT_AGE), hour)
    wind_ms, precip_mm = station_values
    return CurrentWeather(
        temp_c=hour.temp_c if observed.temp_c is None else observed.temp_c,
        symbol=hour.symbol if observed.symbol == "unknown" else observed.symbol,
        wind_ms=hour.wind_ms if wind_ms is None else wind_ms,
        precip_mm=hour.precip_mm if precip_mm is None else precip_mm,
    )


class MeteoGaliciaSource:
    def __init__(
        self,
        base_url: str,
        api_key: SecretStr | None,
        cache: Cache,
        clock: Clock,
        timeout_s: float = PROVIDER_TIMEOUT_S,
    ) -> None:
        self._client = ProviderClient(base_url, cache, clock)
        self._api_key = api_key
        self._clock = clock
        self._timeout_s = timeout_s

    async def fetch_snapshot(self, place: WeatherPlace) -> WeatherSnapshot:
        deadline = anyio.current_time() + self._timeout_s
        fetch, code = self._client.fetch, place.municipality_id
        (
            days,
            area_hours,
            point_hours,
            observations,
            warnings,
            station_values,
        ) = await asyncio.gather(
            fetch(endpoints.DAYS, code, {"idConc": code}, deadline),
            fetch(endpoints.HOURS, code, {"idConc": code}, deadline),
            self._fetch_point_hours(place, deadline),
            fetch(endpoints.OBSERVATIONS, code, {"idConcello": code}, deadline),
            fetch(endpoints.WARNINGS, code, {"idConcello": code, "dia": -1}, deadline),
            self._fetch_station_values(place, deadline),
        )
        if days is None:
            raise ServiceUnavailableError(
                f"MeteoGalicia sent no forecast for municipality={code}", code="weather_unavailable"
            )
        now, time = self._clock.now(), days.fetched_at
        hours = get_recent_value(point_hours, time) or get_recent_value(area_hours, time) or []
        return WeatherSnapshot(
            place_key=place.key,
            place_name=place.name,
            lat=place.lat,
            lng=place.lng,
            fetched_at=time,
            current=build_current_weather(
                get_recent_value(observations, time) or [], hours, station_values, time
            ),
            hours=[hour for hour in hours if hour.time >= truncate_to_hour(now)][:MAX_HOUR_COUNT],
            days=[day for day in days.value if day.date >= to_local_date(now)][:DAY_COUNT],
            warnings=get_recent_value(warnings, time),
        )

    async def _fetch_point_hours(
        self, place: WeatherPlace, deadline: float
    ) -> Fetched[list[HourForecast]] | None:
        if self._api_key is None:
            return None
        params = {
            "coords": f"{place.lng:.2f},{place.lat:.2f}",
            # Without startTime, the first value is the next full hour.
            "startTime": f"{self._clock.now().astimezone(LOCAL_TIME_ZONE):%Y-%m-%dT%H}:00:00",
            "API_KEY": self._api_key.get_secret_value(),
        }
        return await self._client.fetch(endpoints.POINT_HOURS, place.key, params, deadline)

    async def _fetch_station_values(
        self, place: WeatherPlace, deadline: float
    ) -> tuple[float | None, float | None]:
        """Returns the wind speed and the last hour's rain, each from its nearest station."""
        positions, latest = await asyncio.gather(
            self._client.fetch(endpoints.STATION_POSITIONS, "all", {}, deadline),
            self._client.fetch(endpoints.LATEST_READINGS, "all", {}, deadline),
        )
        if positions is None or latest is None:
            return None, None
        min_time = self._clock.now() - MAX_MEASUREMENT_AGE
        readings = [reading for reading in latest.value if reading.time >= min_time]
        with_wind = (reading for reading in readings if reading.wind_ms is not None)
        with_rain = (reading for reading in readings if reading.precip_mm is not None)
        wind_reading = find_nearest_reading(with_wind, positions.value, place)
        rain_reading = find_nearest_reading(with_rain, positions.value, place)
        wind_ms = wind_reading.wind_ms if wind_reading else None
        if rain_reading is None:
            return wind_ms, None
        params = {"idEst": rain_reading.station_id, "numHoras": 1}
        hourly = await self._client.fetch(
            endpoints.HOURLY_READINGS, str(rain_reading.station_id), params, deadline
        )
        recent_hours = [hour for hour in hourly.value if hour.time >= min_time] if hourly else []
        return wind_ms, recent_hours[0].precip_mm if recent_hours else None
