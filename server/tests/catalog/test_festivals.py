import datetime as dt

import pytest

from tests.catalog.builders import build_text
from vieiro.catalog.entries import RecurrenceRule
from vieiro.catalog.festivals import expand_rule


def expand_festival(guidebook, festival_id, year):
    festival = next(festival for festival in guidebook.festivals if festival.id == festival_id)
    days = expand_rule(festival.rule, year)
    return days and [day.isoformat() for day in days]


@pytest.mark.parametrize(
    ("festival_id", "expected_first_day", "expected_last_day"),
    [
        ("holy-year", "2026-12-31", "2027-12-31"),
        ("entroido-laza", "2027-02-07", "2027-02-09"),
        ("entroido-verin", "2027-02-07", "2027-02-09"),
        ("entroido-xinzo", "2027-02-07", "2027-02-09"),
        ("festa-do-queixo", "2027-03-07", "2027-03-07"),
        ("festa-do-congro", "2027-03-26", "2027-03-26"),
        ("san-telmo", "2027-04-05", "2027-04-05"),
        ("ascension", "2027-05-06", "2027-05-06"),
        ("festa-do-melindre", "2027-05-09", "2027-05-09"),
        ("festa-da-coca", "2027-05-27", "2027-05-27"),
        ("san-xoan", "2027-06-24", "2027-06-24"),
        ("apostolo", "2027-07-25", "2027-07-25"),
        ("festa-do-albarino", "2027-07-31", "2027-08-01"),
        ("romaria-viquinga", "2027-08-01", "2027-08-01"),
        ("festas-de-monforte", "2027-08-11", "2027-08-16"),
        ("festa-da-auga", "2027-08-16", "2027-08-16"),
        ("san-ramon", "2027-08-31", "2027-09-01"),
        ("feira-franca", "2027-09-04", "2027-09-05"),
        ("santo-milagre", "2027-09-08", "2027-09-09"),
        ("virxe-do-faro", "2027-09-08", "2027-09-08"),
        ("santa-maria-do-campo", "2027-09-08", "2027-09-08"),
        ("romaria-da-barca", "2027-09-12", "2027-09-12"),
        ("san-froilan", "2027-10-04", "2027-10-12"),
        ("as-san-lucas", "2027-10-18", "2027-10-18"),
        ("san-martino-ourense", "2027-11-11", "2027-11-11"),
        ("san-martino-quiroga", "2027-11-11", "2027-11-11"),
    ],
)
def test_festival_dates_in_2027(guidebook, festival_id, expected_first_day, expected_last_day):
    assert expand_festival(guidebook, festival_id, 2027) == [expected_first_day, expected_last_day]


def test_holy_year_has_no_edition_in_an_ordinary_year(guidebook):
    assert expand_festival(guidebook, "holy-year", 2028) is None


def test_holy_year_covers_a_whole_leap_year(guidebook):
    assert expand_festival(guidebook, "holy-year", 2032) == ["2031-12-31", "2032-12-31"]


def test_sunday_after_8_september_skips_a_sunday_on_the_8th(guidebook):
    assert expand_festival(guidebook, "romaria-da-barca", 2030) == ["2030-09-15", "2030-09-15"]


def test_end_date_before_the_first_day_falls_in_the_next_year():
    rule = RecurrenceRule(date="12-24", end_date="01-06")

    assert expand_rule(rule, 2027) == (dt.date(2027, 12, 24), dt.date(2028, 1, 6))


def test_date_that_some_years_lack_is_an_error(files):
    festival = {
        "title": build_text("Fair"),
        "description": build_text("A fair."),
        "town": "Alba",
        "lat": 42.8,
        "lng": -7.6,
        "source_ids": ["survey"],
        "rule": {"date": "02-29"},
    }
    files.write("festivals/fair.yaml", festival)

    assert files.read_error().startswith("festivals/fair.yaml: rule.date")
