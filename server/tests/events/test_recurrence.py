import pytest

from vieiro.catalog.entries import RecurrenceRule
from vieiro.events.recurrence import expand_rule

HOLY_YEAR_RULE = RecurrenceRule(date="12-31", duration_days=366, holy_years_only=True)


@pytest.mark.parametrize(
    ("rule", "expected_days"),
    [
        ({"date": "10-04", "duration_days": 9}, ["2027-10-04", "2027-10-12"]),
        ({"date": "easter", "offset_days": -49, "duration_days": 3}, ["2027-02-07", "2027-02-09"]),
        ({"date": "03-01", "weekday": "sunday"}, ["2027-03-07", "2027-03-07"]),
        ({"date": "08-01", "weekday": "sunday"}, ["2027-08-01", "2027-08-01"]),
    ],
)
def test_rule_gives_the_first_and_last_day(rule, expected_days):
    assert [day.isoformat() for day in expand_rule(RecurrenceRule(**rule), 2027)] == expected_days


def test_holy_year_starts_on_the_last_day_of_the_year_before():
    start_years = [year for year in range(2025, 2034) if expand_rule(HOLY_YEAR_RULE, year)]
    assert start_years == [2026, 2031]
