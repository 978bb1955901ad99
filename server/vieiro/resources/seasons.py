"""Parses the yearly date ranges in which a place is open."""

import calendar
import re

from vieiro.content.schemas import Season

MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
WHOLE_YEAR = Season(start="01-01", end="12-31")

_LEAP_YEAR = 2028
_MONTH = "|".join(MONTH_NAMES)
DATE_RANGE_PATTERN = (
    rf"({_MONTH})(?: ?(\d\d?)(?!:?\d))?(?:-(?=[a-z\d])({_MONTH})? ?(\d\d?(?!:?\d))?)?"
)
_NUMERIC_RANGE_PATTERN = re.compile(r"(\d\d?|\?)/(\d\d?)-(\d\d?|\?)/(\d\d?)")
_WHOLE_YEAR_TEXTS = {"todo el año", "todo o ano", "all year"}


def normalize_dashes(text: str) -> str:
    """Lower-case `text` and write each dash as a hyphen without surrounding spaces."""
    return re.sub(r"\s*[-–—]\s*", "-", " ".join(text.lower().split()))


def parse_season(text: str) -> Season | None:
    """Parse `01/03-31/10`, `Mar-Oct`, `Mar 15-Oct 31` or `todo el año`; None for other text.

    An unknown day, written `00` or `?`, includes its whole month.
    """
    text = normalize_dashes(text)
    if text in _WHOLE_YEAR_TEXTS:
        return WHOLE_YEAR
    if match := _NUMERIC_RANGE_PATTERN.fullmatch(text):
        start_day, start_month, end_day, end_month = (
            int(number.replace("?", "0")) for number in match.groups()
        )
        return build_season(start_month, start_day, end_month, end_day)
    if match := re.fullmatch(DATE_RANGE_PATTERN, text):
        start_name, start_text, end_name, end_text = match.groups()
        is_single_date = end_name is None and end_text is None
        return build_season(
            MONTH_NAMES.index(start_name) + 1,
            int(start_text or 0),
            MONTH_NAMES.index(end_name or start_name) + 1,
            int((start_text if is_single_date else end_text) or 0),
        )
    return None


def build_season(start_month: int, start_day: int, end_month: int, end_day: int) -> Season | None:
    """Day 0 stands for the whole month. Returns None for a date that does not exist."""
    if not (1 <= start_month <= 12 and 1 <= end_month <= 12):
        return None
    end_month_length = calendar.monthrange(_LEAP_YEAR, end_month)[1]
    if start_day > calendar.monthrange(_LEAP_YEAR, start_month)[1] or end_day > end_month_length:
        return None
    return Season(
        start=f"{start_month:02}-{start_day or 1:02}",
        end=f"{end_month:02}-{end_day or end_month_length:02}",
    )
