"""The clock is at 2027-05-18 10:00 UTC, which is 12:00 in Galicia."""

import datetime as dt
import logging

import pytest

from tests.weather.provider import (
    build_days,
    build_hours,
    build_observation,
    build_reading,
    build_warning,
    build_warnings,
)
from vieiro.errors import ServiceUnavailableError
from vieiro.weather.meteogalicia.mgrss import parse_hours

FETCH_TIME = dt.datetime(2027, 5, 18, 10, tzinfo=dt.UTC)


def set_readings(provider, *readings):
    provider.responses["ultimos10minEstacionsMeteo"] = {"listUltimos10min": list(readings)}


def test_current_weather_is_measured(fetch_snapshot):
    expected = {"temp_c": 14.2, "symbol": "rain", "wind_ms": 3.3, "precip_mm": 0.4}
    assert fetch_snapshot().current.model_dump() == expected


def test_forecast_has_three_days_from_today(fetch_snapshot):
    days = fetch_snapshot().days
    assert [(day.date.day, day.min_c, day.max_c, day.rain_probability) for day in days] == [
        (18, 9, 19, 55),
        (19, 9, 19, 55),
        (20, 9, 19, 55),
    ]


def test_past_hours_are_dropped(fetch_snapshot):
    assert [hour.time.hour for hour in fetch_snapshot().hours] == [10, 11]


def test_each_service_gets_its_own_id_parameter(fetch_snapshot, provider):
    fetch_snapshot()
    assert provider.queries["jsonPredConcellos"] == {"idConc": "27049"}
    assert provider.queries["jsonAvisosConcellos"] == {"idConcello": "27049", "dia": "-1"}


def test_repeated_hour_of_the_clock_change_is_an_hour_later():
    hours = parse_hours(build_hours(f"2027-10-31T0{hour}:00:00" for hour in (1, 2, 2, 3)))
    assert [hour.time.hour for hour in hours] == [23, 0, 1, 2]


def test_missing_value_marker_is_unknown(fetch_snapshot, provider):
    provider.responses["jsonPredConcellos"] = build_days(
        tMin=-9999, ceoDia=-9999, pchoiva={"manha": -9999}
    )
    day = fetch_snapshot().days[0]
    assert (day.min_c, day.symbol, day.rain_probability) == (None, "unknown", None)


@pytest.mark.parametrize("fields", [{"temperatura": -9999}, {"dataUTC": "2027-05-17T09:50:00"}])
def test_unusable_observation_gives_way_to_the_forecast(fetch_snapshot, provider, fields):
    provider.responses["observacionConcellos"] = build_observation(**fields)
    assert fetch_snapshot().current.temp_c == 16


@pytest.mark.parametrize(
    "reading",
    [
        pytest.param(build_reading({"VV_AVG_10m": -9999}), id="missing"),
        pytest.param(build_reading({"VV_AVG_10m": 4}, "2027-05-09T09:50:00"), id="nine days old"),
        pytest.param(build_reading({"VV_AVG_10m": 4}, validation_code=2), id="suspect"),
        pytest.param(build_reading({"VV_AVG_10m": 4}, station_id=3), id="too far"),
        pytest.param(build_reading({"VV_AVG_10m": 4}, station_id=9), id="no coordinates"),
        pytest.param(
            build_reading({"VV_AVG_10m": 0, "VV_RACHA_10m": 0, "DV_SD_10m": 0}), id="dropout"
        ),
    ],
)
def test_unusable_station_reading_is_unknown(fetch_snapshot, provider, reading):
    set_readings(provider, reading)
    current = fetch_snapshot().current
    assert (current.wind_ms, current.precip_mm) == (None, None)


def test_wind_comes_from_the_nearest_station_that_measures_it(fetch_snapshot, provider):
    far_reading = build_reading({"VV_AVG_2m": 5}, station_id=2)
    set_readings(provider, build_reading({"PP_SUM_1.5m": 0}), far_reading)
    assert fetch_snapshot().current.wind_ms == 5


def test_warning_times_are_local(fetch_snapshot, provider):
    provider.responses["jsonAvisosConcellos"] = build_warnings(build_warning(idNivel=3))
    [warning] = fetch_snapshot().warnings
    assert (warning.level, warning.kind, warning.starts_at.hour) == ("red", "heavy_rain", 13)


def test_no_warnings_is_an_empty_list(fetch_snapshot):
    assert fetch_snapshot().warnings == []


@pytest.mark.parametrize(
    "response", [500, b"<html>", {}, build_warnings(build_warning(idNivel=-9999))]
)
def test_failed_warnings_are_unknown(fetch_snapshot, provider, response):
    provider.responses["jsonAvisosConcellos"] = response
    assert fetch_snapshot().warnings is None


def test_stored_warnings_do_not_join_a_newer_forecast(fetch_snapshot, provider, clock):
    fetch_snapshot()
    clock.advance(minutes=30)
    provider.responses["jsonAvisosConcellos"] = 500
    assert fetch_snapshot().warnings is None


@pytest.mark.parametrize("response", [500, b"<html>", {"predConcello": None}])
def test_failed_forecast_without_a_stored_one_is_an_error(fetch_snapshot, provider, response):
    provider.responses["jsonPredConcellos"] = response
    with pytest.raises(ServiceUnavailableError):
        fetch_snapshot()


def test_cached_snapshot_keeps_the_provider_fetch_time(fetch_snapshot, provider, clock):
    fetch_snapshot()
    clock.advance(minutes=25)
    assert fetch_snapshot().fetched_at == FETCH_TIME
    assert provider.count_requests()["jsonPredConcellos"] == 1


def test_cache_expires_after_30_minutes(fetch_snapshot, clock):
    fetch_snapshot()
    clock.advance(minutes=30)
    assert fetch_snapshot().fetched_at == clock.now()


def test_concurrent_requests_cause_one_call_per_endpoint(fetch_snapshots, provider):
    snapshots = fetch_snapshots(12)
    assert set(provider.count_requests().values()) == {1}
    assert {snapshot.current.temp_c for snapshot in snapshots} == {14.2}


def test_outage_serves_the_stored_snapshot_without_its_past_days(fetch_snapshot, provider, clock):
    fetch_snapshot()
    clock.advance(days=2)
    provider.responses = {}
    snapshot = fetch_snapshot()
    assert (snapshot.fetched_at, [day.date.day for day in snapshot.days]) == (FETCH_TIME, [20, 21])


def test_slow_provider_serves_the_stored_snapshot(fetch_snapshot, provider, clock):
    fetch_snapshot()
    clock.advance(hours=1)
    provider.can_respond.clear()
    assert fetch_snapshot(timeout_s=0.2).fetched_at == FETCH_TIME


def test_failed_endpoint_is_called_again_only_after_a_cooldown(fetch_snapshot, provider, clock):
    provider.responses["jsonAvisosConcellos"] = 500
    call_counts = []
    for _ in range(3):
        fetch_snapshot()
        call_counts.append(provider.count_requests()["jsonAvisosConcellos"])
        clock.advance(seconds=40)
    assert call_counts == [1, 1, 2]


def test_meteosix_is_not_called_without_a_key(fetch_snapshot, provider):
    fetch_snapshot()
    assert "getNumericForecastInfo" not in provider.queries


def test_meteosix_gets_longitude_first_and_the_current_hour(fetch_snapshot, provider):
    fetch_snapshot(api_key="test-key")
    assert provider.queries["getNumericForecastInfo"] == {
        "coords": "-7.60,42.80",
        "startTime": "2027-05-18T12:00:00",
        "API_KEY": "test-key",
    }


def test_hours_come_from_meteosix_with_a_key(fetch_snapshot):
    [hour] = fetch_snapshot(api_key="test-key").hours
    assert (hour.temp_c, hour.symbol, hour.wind_ms, hour.precip_mm) == (11, "drizzle", 5, 1.5)


def test_meteosix_error_with_status_200_falls_back_to_the_keyless_hours(fetch_snapshot, provider):
    provider.responses["getNumericForecastInfo"] = {"exception": {"code": "006"}}
    hour = fetch_snapshot(api_key="test-key").hours[0]
    assert (hour.temp_c, hour.precip_mm) == (16, None)


def test_api_key_is_not_logged(fetch_snapshot, provider, caplog):
    caplog.set_level(logging.DEBUG)
    provider.responses["getNumericForecastInfo"] = 500
    fetch_snapshot(api_key="test-key")
    assert "API_KEY=***" in caplog.text
    assert "test-key" not in caplog.text
