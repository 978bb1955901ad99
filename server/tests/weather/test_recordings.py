"""Replays recordings of the live service from OPEN_DATA_DIR/meteogalicia."""

import datetime as dt
import json
import os
from pathlib import Path

import pytest

from vieiro.weather.meteogalicia import meteosix, mgrss, stations
from vieiro.weather.source import WeatherPlace

pytestmark = pytest.mark.skipif(
    not os.environ.get("OPEN_DATA_DIR"), reason="OPEN_DATA_DIR is not set"
)

SANTIAGO = WeatherPlace("Santiago de Compostela", "15078", 42.88, -8.54)


def read_recording(name):
    return json.loads(
        Path(os.environ["OPEN_DATA_DIR"], "meteogalicia", f"{name}.json").read_bytes()
    )


def test_snapshot_of_santiago(fetch_snapshot, provider, clock):
    clock.current_time = dt.datetime(2026, 9, 26, 9, 10, tzinfo=dt.UTC)
    names = ["jsonPredConcellos", "jsonPredHorariaConcellos", "observacionConcellos"]
    provider.responses = {name: read_recording(f"mgrss/{name}_15078") for name in names}
    snapshot = fetch_snapshot(place=SANTIAGO)
    assert (snapshot.current.temp_c, snapshot.current.symbol) == (15.8, "overcast")
    assert [(day.min_c, day.max_c) for day in snapshot.days[:2]] == [(13, 28), (15, 24)]
    assert len(snapshot.hours) == 72


def test_wind_of_santiago_comes_from_its_station():
    positions = stations.parse_station_positions(read_recording("mgrss/listaEstacionsMeteo"))
    readings = stations.parse_latest_readings(read_recording("mgrss/ultimos10minEstacionsMeteo"))
    assert stations.find_nearest_reading(readings, positions, SANTIAGO).station_id == 10124


def test_recorded_sensor_dropout_is_unknown():
    response = read_recording("mgrss/ultimos10minEstacionsMeteo_14000")
    assert stations.parse_latest_readings(response)[0].wind_ms is None


def test_hourly_readings_start_with_the_newest():
    newest = stations.parse_hourly_readings(read_recording("mgrss/ultimosHorariosEstacions_14000"))[
        0
    ]
    assert (newest.time.isoformat(), newest.precip_mm) == ("2026-10-07T08:00:00+00:00", 0)


def test_every_recorded_sky_code_is_known():
    response = read_recording("mgrss/observacionConcellos_all_20261122")
    assert "unknown" not in {item.symbol for item in mgrss.parse_observations(response)}


def test_overlapping_warnings_are_all_kept():
    warnings = mgrss.parse_warnings(read_recording("mgrss/jsonAvisosConcellos_15023_rss"))
    assert (len(warnings), {warning.level for warning in warnings}) == (5, {"yellow", "orange"})


def test_point_forecast():
    hour = meteosix.parse_point_hours(read_recording("meteosix/meteosix_forecast"))[0]
    assert (hour.time.isoformat(), hour.symbol) == ("2026-09-27T10:00:00+00:00", "partly_cloudy")


def test_point_forecast_skips_a_day_without_variables():
    hours = meteosix.parse_point_hours(read_recording("meteosix/meteosix_last_hour_of_day"))
    assert hours[0].time.isoformat() == "2026-09-27T22:00:00+00:00"


@pytest.mark.parametrize(("name", "code"), [("invalid_key", "006"), ("out_of_bounds", "217")])
def test_meteosix_exception_is_an_error(name, code):
    with pytest.raises(ValueError, match=f"code={code}"):
        meteosix.parse_point_hours(read_recording(f"meteosix/meteosix_{name}"))
