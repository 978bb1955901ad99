"""The provider's endpoints, relative to METEOGALICIA_URL."""

import datetime as dt

from vieiro.weather.meteogalicia import meteosix, mgrss, stations
from vieiro.weather.meteogalicia.client import Endpoint, Fetched
from vieiro.weather.schemas import DayForecast, HourForecast, WeatherWarning

DAYS = Endpoint(
    "mgrss/predicion/jsonPredConcellos.action", Fetched[list[DayForecast]], mgrss.parse_days
)
HOURS = Endpoint(
    "mgrss/predicion/jsonPredHorariaConcellos.action",
    Fetched[list[HourForecast]],
    mgrss.parse_hours,
)
OBSERVATIONS = Endpoint(
    "mgrss/observacion/observacionConcellos.action",
    Fetched[list[mgrss.Observation]],
    mgrss.parse_observations,
)
WARNINGS = Endpoint(
    "mgrss/predicion/adversos/jsonAvisosConcellos.action",
    Fetched[list[WeatherWarning]],
    mgrss.parse_warnings,
)
STATION_POSITIONS = Endpoint(
    "mgrss/observacion/listaEstacionsMeteo.action",
    Fetched[stations.StationPositions],
    stations.parse_station_positions,
    cache_period=dt.timedelta(days=1),
)
LATEST_READINGS = Endpoint(
    "mgrss/observacion/ultimos10minEstacionsMeteo.action",
    Fetched[list[stations.StationReading]],
    stations.parse_latest_readings,
)
HOURLY_READINGS = Endpoint(
    "mgrss/observacion/ultimosHorariosEstacions.action",
    Fetched[list[stations.StationReading]],
    stations.parse_hourly_readings,
)
POINT_HOURS = Endpoint(
    "apiv5/getNumericForecastInfo", Fetched[list[HourForecast]], meteosix.parse_point_hours
)
