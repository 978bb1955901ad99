"""Evaluates the catalog's recurrence rules."""

import calendar
import datetime as dt
from typing import get_args

from dateutil.easter import easter
from dateutil.relativedelta import relativedelta

from vieiro.catalog.entries import RecurrenceRule, Weekday


def expand_rule(rule: RecurrenceRule, year: int) -> tuple[dt.date, dt.date] | None:
    """Returns the first and last day, or None when rule has no occurrence in year."""
    if rule.date == "easter":
        first_day = easter(year)
    else:
        month, day = map(int, rule.date.split("-"))
        first_day = dt.date(year, month, day)
    if rule.weekday:
        first_day += relativedelta(weekday=get_args(Weekday).index(rule.weekday))
    first_day += dt.timedelta(days=rule.offset_days)
    last_day = first_day + dt.timedelta(days=rule.duration_days - 1)
    if rule.holy_years_only and not is_holy_year(last_day.year):
        return None
    return first_day, last_day


def is_holy_year(year: int) -> bool:
    return dt.date(year, 7, 25).weekday() == calendar.SUNDAY
