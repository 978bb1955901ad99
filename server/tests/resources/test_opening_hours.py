import pytest

from vieiro.resources.opening_hours import parse_opening_hours

EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]


def parse_to_tuples(text):
    return [
        (
            rule.days,
            [(interval.start_min, interval.end_min) for interval in rule.intervals],
            rule.season and (rule.season.start, rule.season.end),
        )
        for rule in parse_opening_hours(text)
    ]


def test_a_midday_break_gives_two_intervals():
    assert parse_to_tuples("Mo-Sa 09:00-14:00,17:00-20:00; Su off") == [
        ([0, 1, 2, 3, 4, 5], [(540, 840), (1020, 1200)], None),
        ([6], [], None),
    ]


def test_a_winter_closure_alone_states_no_hours_for_the_other_months():
    assert parse_to_tuples("Nov-Mar off") == [(EVERY_DAY, [], ("11-01", "03-31"))]


def test_hours_without_days_apply_every_day():
    assert parse_to_tuples("13:00–22:00") == [(EVERY_DAY, [(780, 1320)], None)]


def test_always_open_is_one_whole_day_interval():
    assert parse_to_tuples("24/7") == [(EVERY_DAY, [(0, 1440)], None)]


def test_closing_after_midnight_ends_on_the_next_day():
    assert parse_to_tuples("Fr 20:00-02:30") == [([4], [(1200, 1590)], None)]


def test_a_day_range_wraps_around_the_weekend():
    assert parse_to_tuples("Sa-Mo,PH 9:00-14:00") == [([0, 5, 6, 7], [(540, 840)], None)]


def test_a_rule_after_a_comma_adds_to_the_earlier_hours():
    assert parse_to_tuples("Mo-Tu 13:00-16:00, Tu-We 20:00-23:00") == [
        ([0, 1], [(780, 960)], None),
        ([1], [(780, 960), (1200, 1380)], None),
        ([2], [(1200, 1380)], None),
    ]


def test_a_list_of_dates_gives_one_rule_each():
    assert parse_to_tuples("Jan 01,Dec 25 off") == [
        (EVERY_DAY, [], ("01-01", "01-01")),
        (EVERY_DAY, [], ("12-25", "12-25")),
    ]


def test_a_month_range_is_not_confused_with_the_hour_after_it():
    assert parse_to_tuples("Apr-Oct 13:00-22:00") == [
        (EVERY_DAY, [(780, 1320)], ("04-01", "10-31"))
    ]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Mo-Fr",
        "18:00+",
        "sunrise-sunset",
        'Mo 09:00-14:00; Tu "ring"',
        "25:00-26:00",
        "20:00-20:00",
    ],
)
def test_text_without_an_exact_schedule_is_not_parsed(text):
    assert parse_opening_hours(text) is None
