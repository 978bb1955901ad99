"""Decodes the numbers, timestamps and codes of MeteoGalicia's responses."""

import datetime as dt
import math
from typing import Any

from vieiro.clock import LOCAL_TIME_ZONE
from vieiro.weather.schemas import WarningKind, WarningLevel, WeatherSymbol

# A decoded response. A parser raises one of PARSE_ERRORS when its shape is not the expected one.
Json = Any
PARSE_ERRORS = (AttributeError, LookupError, TypeError, ValueError)

MISSING_VALUE = -9999

# Each symbol's mgrss codes (100 + n by day, 200 + n by night) and MeteoSIX sky_state values.
SKY_STATES: dict[WeatherSymbol, tuple[int | str, ...]] = {
    "clear": (1, "SUNNY"),
    "high_clouds": (2, "HIGH_CLOUDS"),
    "partly_cloudy": (3, "PARTLY_CLOUDY"),
    "cloudy": (4, 16, "CLOUDY", "MID_CLOUDS"),
    "overcast": (5, 25, "OVERCAST", "MOSTLY_CLOUDY"),
    "fog": (6, 15, "FOG", "FOG_BANK"),
    "mist": (14, "MIST"),
    "haze": (24, "HAZE"),
    "drizzle": (10, "DRIZZLE"),
    "light_rain": (17, "WEAK_RAIN"),
    "rain": (11, "RAIN"),
    "light_showers": (18, 22, "WEAK_SHOWERS", "CLOUDY_AND_WEAK_SHOWERS"),
    "showers": (7, 8, "SHOWERS", "OVERCAST_AND_SHOWERS"),
    "thunderstorm": (13, 19, "STORMS", "STORM_THEN_CLOUDY"),
    "snow": (9, 12, 23, "INTERMITENT_SNOW", "SNOW", "CLOUDY_AND_SNOW"),
    "sleet": (20, "MELTED_SNOW"),
    "hail": (21, "RAIN_HAIL"),
}
SYMBOLS = {state: symbol for symbol, states in SKY_STATES.items() for state in states}

WARNING_LEVELS: dict[int, WarningLevel] = {1: "yellow", 2: "orange", 3: "red"}
WARNING_KINDS: dict[int, WarningKind] = {
    1: "heat",
    2: "cold",
    3: "heavy_rain",
    4: "prolonged_rain",
    5: "fog",
    6: "snow",
    7: "thunderstorm",
    8: "wind",
    9: "sea",
    10: "sea",
}


def parse_number(value: Json) -> float | None:
    number = MISSING_VALUE if value is None else float(value)
    return number if number != MISSING_VALUE and math.isfinite(number) else None


def parse_symbol(sky_state: Json) -> WeatherSymbol:
    is_mgrss_code = isinstance(sky_state, int) and 100 < sky_state < 300
    return SYMBOLS.get(sky_state % 100 if is_mgrss_code else str(sky_state), "unknown")


def parse_utc_time(text: str) -> dt.datetime:
    return dt.datetime.fromisoformat(text).replace(tzinfo=dt.UTC)


def parse_local_time(text: str, *, is_repeated_hour: bool = False) -> dt.datetime:
    """is_repeated_hour selects the second 02:00 of the day on which summer time ends."""
    local_time = dt.datetime.fromisoformat(text)
    return local_time.replace(tzinfo=LOCAL_TIME_ZONE, fold=int(is_repeated_hour)).astimezone(dt.UTC)
