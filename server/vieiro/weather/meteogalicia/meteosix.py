"""Parses MeteoSIX v5, the hourly forecast for an exact point."""

import datetime as dt
from collections import defaultdict

from vieiro.weather.meteogalicia.values import Json, parse_number, parse_symbol
from vieiro.weather.schemas import HourForecast

METRES_PER_SECOND_BY_UNIT = {"kmh": 1 / 3.6, "ms": 1.0}


def reject_exception(node: Json) -> None:
    """MeteoSIX reports errors with HTTP 200, for the whole request or for one point."""
    if node.get("exception"):
        raise ValueError(f"MeteoSIX exception code={node['exception'].get('code')}")


def read_value(variable: Json, value: Json) -> Json:
    if variable["name"] != "wind":
        return value.get("value")
    speed = parse_number(value.get("moduleValue"))
    factor = METRES_PER_SECOND_BY_UNIT.get(variable.get("moduleUnits"))
    return None if speed is None or factor is None else round(speed * factor, 1)


def parse_point_hours(response: Json) -> list[HourForecast]:
    reject_exception(response)
    feature = response["features"][0]
    reject_exception(feature)
    values_by_time: dict[dt.datetime, dict[str, Json]] = defaultdict(dict)
    for day in feature["properties"]["days"]:
        for variable in day["variables"] or []:
            for value in variable["values"] or []:
                time = dt.datetime.fromisoformat(value["timeInstant"]).astimezone(dt.UTC)
                values_by_time[time][variable["name"]] = read_value(variable, value)
    return [
        HourForecast(
            time=time,
            temp_c=parse_number(values.get("temperature")),
            symbol=parse_symbol(values.get("sky_state")),
            wind_ms=values.get("wind"),
            precip_mm=parse_number(values.get("precipitation_amount")),
        )
        for time, values in sorted(values_by_time.items())
    ]
