"""Converts OpenStreetMap `opening_hours` text to the package's schedule rules.

The libraries for this syntax evaluate a timestamp but expose no rules, and the phone needs rules.
"""

import re

from vieiro.content.schemas import ScheduleRule, Season, TimeInterval
from vieiro.resources.seasons import DATE_RANGE_PATTERN, normalize_dashes, parse_season

_MINUTES_PER_DAY = 1440
_DAY_NAMES = ["mo", "tu", "we", "th", "fr", "sa", "su", "ph"]
_EVERY_DAY = list(range(7))

_DAY_RANGE = r"(?:(?:mo|tu|we|th|fr|sa|su)(?:-(?:mo|tu|we|th|fr|sa|su))?|ph)"
_TIME_RANGE = r"\d\d?:[0-5]\d-\d\d?:[0-5]\d"
_RULE_PATTERN = re.compile(
    rf"(?P<dates>{DATE_RANGE_PATTERN}(?:,{DATE_RANGE_PATTERN})*)?:? ?"
    rf"(?P<days>{_DAY_RANGE}(?:,{_DAY_RANGE})*)?:? ?"
    rf"(?:(?P<times>{_TIME_RANGE}(?:[, ]{_TIME_RANGE})*)(?: open)?|off|closed)"
)
# A comma between a time and a selector starts an additional rule.
_ADDITIONAL_RULE_PATTERN = re.compile(r"(?:(?<=:\d\d)|(?<=off)|(?<=closed)),(?=[a-z])")


class _UnsupportedSyntaxError(ValueError):
    pass


def parse_opening_hours(text: str) -> list[ScheduleRule] | None:
    """Return None unless every part of `text` has an exact equivalent in the schedule."""
    text = re.sub(r" ?([,;]) ?", r"\1", normalize_dashes(text)).replace("24/7", "00:00-24:00")
    schedule: list[ScheduleRule] = []
    try:
        for sequence_text in filter(None, text.split(";")):
            first_text, *additional_texts = _ADDITIONAL_RULE_PATTERN.split(sequence_text)
            schedule += _parse_rules(first_text)
            for additional_text in additional_texts:
                for rule in _parse_rules(additional_text):
                    schedule += _combine_additional_rule(schedule, rule)
    except _UnsupportedSyntaxError:
        return None
    return schedule or None


def _parse_rules(text: str) -> list[ScheduleRule]:
    match = _RULE_PATTERN.fullmatch(text)
    if match is None:
        raise _UnsupportedSyntaxError(text)
    days = _parse_days(match["days"]) if match["days"] else _EVERY_DAY
    intervals = [_parse_interval(item) for item in re.findall(_TIME_RANGE, match["times"] or "")]
    seasons = _parse_seasons(match["dates"]) if match["dates"] else [None]
    return [ScheduleRule(days=days, intervals=intervals, season=season) for season in seasons]


def _parse_seasons(text: str) -> list[Season | None]:
    seasons = [parse_season(item) for item in text.split(",")]
    if None in seasons:
        raise _UnsupportedSyntaxError(text)
    return seasons


def _parse_days(text: str) -> list[int]:
    days: set[int] = set()
    for item in text.split(","):
        first, last = _DAY_NAMES.index(item[:2]), _DAY_NAMES.index(item[-2:])
        days.add(first)
        days.update((first + offset) % 7 for offset in range(1, (last - first) % 7 + 1))
    return sorted(days)


def _parse_interval(text: str) -> TimeInterval:
    start_hour, start_minute, end_hour, end_minute = map(int, re.split("[:-]", text))
    start_min, end_min = start_hour * 60 + start_minute, end_hour * 60 + end_minute
    # "20:00-20:00" is more often a typing error than a whole day.
    if end_min == start_min != 0:
        raise _UnsupportedSyntaxError(text)
    if end_min <= start_min:
        end_min += _MINUTES_PER_DAY
    if start_min >= _MINUTES_PER_DAY or end_min > 2 * _MINUTES_PER_DAY:
        raise _UnsupportedSyntaxError(text)
    return TimeInterval(start_min=start_min, end_min=end_min)


def _combine_additional_rule(
    schedule: list[ScheduleRule], rule: ScheduleRule
) -> list[ScheduleRule]:
    """Return override rules that add the intervals of `rule` to those already in `schedule`."""
    if not rule.intervals:
        return [rule]
    days_by_rule_index: dict[int | None, list[int]] = {}
    for day in rule.days:
        indexes = [index for index, earlier in enumerate(schedule) if day in earlier.days]
        days_by_rule_index.setdefault(max(indexes, default=None), []).append(day)

    combined_rules = []
    for index, days in days_by_rule_index.items():
        intervals = list(rule.intervals)
        if index is not None and schedule[index].season == rule.season:
            intervals += [item for item in schedule[index].intervals if item not in intervals]
        elif index is not None and None in (schedule[index].season, rule.season):
            raise _UnsupportedSyntaxError("an additional rule overlaps part of the year")
        intervals.sort(key=lambda interval: interval.start_min)
        combined_rules.append(ScheduleRule(days=days, intervals=intervals, season=rule.season))
    return combined_rules
