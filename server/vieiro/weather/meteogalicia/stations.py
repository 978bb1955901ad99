"""Parses the weather stations' readings and finds the nearest usable one."""

import datetime as dt
from collections.abc import Iterable

from pydantic import BaseModel

from vieiro.geo.distance import haversine_m
from vieiro.weather.meteogalicia.values import Json, parse_number, parse_utc_time
from vieiro.weather.source import WeatherPlace

MAX_STATION_DISTANCE_M = 20_000
# Not yet validated, valid and interpolated. The other codes still carry ordinary numbers.
ACCEPTED_VALIDATION_CODES = (0, 1, 5)
WIND_HEIGHTS = ("10m", "2m")

StationPositions = dict[int, tuple[float, float]]


class StationReading(BaseModel):
    station_id: int
    time: dt.datetime
    wind_ms: float | None
    precip_mm: float | None


def parse_station_positions(response: Json) -> StationPositions:
    return {
        int(station["idEstacion"]): (lat, lng)
        for station in response["listaEstacionsMeteo"]
        if (lat := parse_number(station.get("lat"))) and (lng := parse_number(station.get("lon")))
    }


def find_wind_speed(values: dict[str, float | None]) -> float | None:
    for height in WIND_HEIGHTS:
        speed, gust, deviation = (
            values.get(f"{parameter}_{height}") for parameter in ("VV_AVG", "VV_RACHA", "DV_SD")
        )
        is_sensor_dropout = speed == gust == deviation == 0
        if speed is not None and not is_sensor_dropout:
            return speed
    return None


def parse_reading(station_id: int, reading: Json) -> StationReading:
    values = {
        measure["codigoParametro"]: parse_number(measure.get("valor"))
        for measure in reading["listaMedidas"]
        if measure.get("lnCodigoValidacion") in ACCEPTED_VALIDATION_CODES
    }
    return StationReading(
        station_id=station_id,
        time=parse_utc_time(reading["instanteLecturaUTC"]),
        wind_ms=find_wind_speed(values),
        precip_mm=values.get("PP_SUM_1.5m"),
    )


def parse_latest_readings(response: Json) -> list[StationReading]:
    """Every station's last ten minutes."""
    return [parse_reading(item["idEstacion"], item) for item in response["listUltimos10min"]]


def parse_hourly_readings(response: Json) -> list[StationReading]:
    """One station's last full hours, newest first."""
    return [
        parse_reading(station["idEstacion"], reading)
        for station in response["listHorarios"]
        for reading in station["listaInstantes"]
    ]


def find_nearest_reading(
    readings: Iterable[StationReading], positions: StationPositions, place: WeatherPlace
) -> StationReading | None:
    located = [reading for reading in readings if reading.station_id in positions]
    if not located:
        return None
    coordinates = [positions[reading.station_id] for reading in located]
    distances_m = haversine_m(coordinates, (place.lat, place.lng))
    is_in_range = distances_m.min() <= MAX_STATION_DISTANCE_M
    return located[int(distances_m.argmin())] if is_in_range else None
