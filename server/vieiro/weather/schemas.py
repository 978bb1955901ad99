"""A value that the provider lacks or marks as invalid is None, never zero."""

import datetime as dt
from typing import Literal

from pydantic import Field

from vieiro.schemas import ApiModel, Latitude, Longitude

WeatherSymbol = Literal[
    "clear", "high_clouds", "partly_cloudy", "cloudy", "overcast", "fog", "mist", "haze",
    "drizzle", "light_rain", "rain", "light_showers", "showers", "thunderstorm", "snow", "sleet",
    "hail", "unknown",
]  # fmt: skip
WarningLevel = Literal["yellow", "orange", "red"]
WarningKind = Literal[
    "heat", "cold", "heavy_rain", "prolonged_rain", "fog", "snow", "thunderstorm", "wind", "sea",
    "other",
]  # fmt: skip


class CurrentWeather(ApiModel):
    temp_c: float | None
    symbol: WeatherSymbol
    wind_ms: float | None
    precip_mm: float | None = Field(description="Rain in the last full hour.")


class HourForecast(ApiModel):
    time: dt.datetime
    temp_c: float | None
    symbol: WeatherSymbol
    wind_ms: float | None = None
    precip_mm: float | None = Field(default=None, description="Rain in the hour before time.")


class DayForecast(ApiModel):
    date: dt.date = Field(description="In Europe/Madrid.")
    min_c: float | None
    max_c: float | None
    symbol: WeatherSymbol
    rain_probability: int | None = Field(description="Percent, in the day's wettest period.")


class WeatherWarning(ApiModel):
    level: WarningLevel
    kind: WarningKind
    starts_at: dt.datetime
    ends_at: dt.datetime


class WeatherSnapshot(ApiModel):
    place_key: str
    place_name: str
    lat: Latitude
    lng: Longitude
    fetched_at: dt.datetime = Field(description="When the provider answered, not this server.")
    current: CurrentWeather
    hours: list[HourForecast]
    days: list[DayForecast]
    warnings: list[WeatherWarning] | None = Field(
        description="Null when they could not be fetched; an empty list means that there are none."
    )
