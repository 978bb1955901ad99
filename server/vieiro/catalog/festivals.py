"""Reads the festivals and turns their recurrence rules into dates."""

import calendar
import datetime as dt
from collections.abc import Collection
from pathlib import Path
from typing import Any, get_args

from dateutil.easter import easter
from dateutil.relativedelta import relativedelta

from vieiro.catalog.entries import FestivalEntry, RecurrenceRule, Weekday
from vieiro.catalog.files import list_files, read_file, require_known_ids, validate_document


def read_festivals(directory: Path, source_ids: Collection[str]) -> list[FestivalEntry]:
    festivals = []
    for path in list_files(directory / "festivals"):
        document = read_file(path, dict[str, Any]) | {"id": path.stem}
        festival = validate_document(path, document, FestivalEntry)
        require_known_ids(path, "source_ids", festival.source_ids, source_ids)
        festivals.append(festival)
    return festivals


def expand_rule(rule: RecurrenceRule, year: int) -> tuple[dt.date, dt.date] | None:
    """Returns the first and last day of the edition of `year`, or None if it has none."""
    if rule.holy_years_only and not is_holy_year(year):
        return None

    first_day = easter(year) if rule.date == "easter" else build_date(year, rule.date)
    if rule.weekday:
        first_day += relativedelta(weekday=get_args(Weekday).index(rule.weekday))
    first_day += dt.timedelta(days=rule.offset_days)

    if rule.end_date is None:
        return first_day, first_day + dt.timedelta(days=rule.duration_days - 1)
    last_day = build_date(year, rule.end_date)
    return first_day, last_day if last_day >= first_day else build_date(year + 1, rule.end_date)


def is_holy_year(year: int) -> bool:
    """A Holy Year has Saint James's Day, 25 July, on a Sunday."""
    return dt.date(year, 7, 25).weekday() == calendar.SUNDAY


def build_date(year: int, month_day: str) -> dt.date:
    return dt.date.fromisoformat(f"{year}-{month_day}")
