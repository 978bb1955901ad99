"""Parses the keyless per-municipality services."""

import datetime as dt

from pydantic import BaseModel

from vieiro.weather.meteogalicia.values import (
    WARNING_KINDS,
    WARNING_LEVELS,
    Json,
    parse_local_time,
    parse_number,
    parse_symbol,
    parse_utc_time,
)
from vieiro.weather.schemas import DayForecast, HourForecast, WeatherSymbol, WeatherWarning


class Observation(BaseModel):
    time: dt.datetime
    temp_c: float | None
    symbol: WeatherSymbol


def parse_day(day: Json) -> DayForecast:
    probabilities = map(parse_number, (day.get("pchoiva") or {}).values())
    symbol = parse_symbol(day.get("ceoDia"))
    if symbol == "unknown":
        symbol = parse_symbol((day.get("ceo") or {}).get("tarde"))
    return DayForecast(
        date=dt.datetime.fromisoformat(day["dataPredicion"]).date(),
        min_c=parse_number(day.get("tMin")),
        max_c=parse_number(day.get("tMax")),
        symbol=symbol,
        rain_probability=max((round(p) for p in probabilities if p is not None), default=None),
    )


def parse_days(response: Json) -> list[DayForecast]:
    days = [parse_day(day) for day in response["predConcello"]["listaPredDiaConcello"]]
    if not days:
        raise ValueError("listaPredDiaConcello is empty")
    return days


def parse_hours(response: Json) -> list[HourForecast]:
    days = response["predHoraria"]["listaPredDiaHoraria"]
    hours = [hour for day in days for hour in day["listaPredHora"]]
    previous_times = [None, *(hour["dataPredicion"] for hour in hours)]
    return [
        HourForecast(
            time=parse_local_time(
                hour["dataPredicion"], is_repeated_hour=hour["dataPredicion"] == previous_time
            ),
            temp_c=parse_number(hour.get("tMedia")),
            symbol=parse_symbol(hour.get("icoCeo")),
        )
        for hour, previous_time in zip(hours, previous_times, strict=False)
    ]


def parse_observations(response: Json) -> list[Observation]:
    return [
        Observation(
            time=parse_utc_time(observation["dataUTC"]),
            temp_c=parse_number(observation.get("temperatura")),
            symbol=parse_symbol(observation.get("icoEstadoCeo")),
        )
        for observation in response["listaObservacionConcellos"]
    ]


def parse_warnings(response: Json) -> list[WeatherWarning]:
    """An unknown level raises, so that a warning is never dropped and reported as none."""
    if not response["listaDiaConcellos"]:
        raise ValueError("listaDiaConcellos is empty")
    warnings: list[WeatherWarning] = []
    for day in response["listaDiaConcellos"]:
        for item in day["listaAvisosConcellos"]:
            if item["idNivel"] == 0:
                continue
            warning = WeatherWarning(
                level=WARNING_LEVELS[item["idNivel"]],
                kind=WARNING_KINDS.get(item["idTipoAlerta"], "other"),
                starts_at=parse_local_time(item["dataIni"]),
                ends_at=parse_local_time(item["dataFin"]),
            )
            if warning not in warnings:
                warnings.append(warning)
    return sorted(warnings, key=lambda warning: warning.starts_at)
