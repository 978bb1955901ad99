"""Invented weather, so that development never calls MeteoGalicia unless it is configured to."""

import datetime as dt
import math

from vieiro.clock import LOCAL_TIME_ZONE, Clock, to_local_date
from vieiro.weather.schemas import (
    CurrentWeather,
    DayForecast,
    HourForecast,
    WeatherSnapshot,
    WeatherSymbol,
    WeatherWarning,
)
from vieiro.weather.source import WeatherPlace

HOURLY_SYMBOLS: list[WeatherSymbol] = [
    "light_showers", "showers", "cloudy", "partly_cloudy", "partly_cloudy", "clear",
]  # fmt: skip
# Each day's symbol, rain probability, and minimum and maximum relative to the place's mean.
DAILY_OUTLOOKS: list[tuple[WeatherSymbol, int, int, int]] = [
    ("light_showers", 55, -5, 5),
    ("rain", 90, -3, 2),
    ("clear", 5, -6, 8),
]
# Portomarín always has a warning for tomorrow afternoon.
WARNED_MUNICIPALITY_ID = "27049"


class StandInWeatherSource:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def fetch_snapshot(self, place: WeatherPlace) -> WeatherSnapshot:
        now = self._clock.now()
        today = to_local_date(now)
        mean_c = 12 + int(place.municipality_id) % 5
        first_hour = now.replace(minute=0, second=0, microsecond=0)
        hours = [build_hour(first_hour, index, mean_c) for index in range(48)]
        warning_start = dt.datetime.combine(today + dt.timedelta(1), dt.time(15), LOCAL_TIME_ZONE)
        warning = WeatherWarning(
            level="yellow",
            kind="heavy_rain",
            starts_at=warning_start,
            ends_at=warning_start + dt.timedelta(hours=6),
        )
        return WeatherSnapshot(
            place_key=place.key,
            place_name=place.name,
            lat=place.lat,
            lng=place.lng,
            fetched_at=now,
            current=CurrentWeather(
                temp_c=hours[0].temp_c, symbol=hours[0].symbol, wind_ms=3.3, precip_mm=0.4
            ),
            hours=hours,
            days=[
                DayForecast(
                    date=today + dt.timedelta(index),
                    min_c=mean_c + min_offset_c,
                    max_c=mean_c + max_offset_c,
                    symbol=symbol,
                    rain_probability=probability,
                )
                for index, (symbol, probability, min_offset_c, max_offset_c) in enumerate(
                    DAILY_OUTLOOKS
                )
            ],
            warnings=[warning] if place.municipality_id == WARNED_MUNICIPALITY_ID else [],
        )


def build_hour(first_hour: dt.datetime, index: int, mean_c: int) -> HourForecast:
    time = first_hour + dt.timedelta(hours=index)
    hours_from_peak = time.astimezone(LOCAL_TIME_ZONE).hour - 16
    return HourForecast(
        time=time,
        temp_c=round(mean_c + 5 * math.cos(hours_from_peak * math.pi / 12)),
        symbol=HOURLY_SYMBOLS[index % len(HOURLY_SYMBOLS)],
    )
