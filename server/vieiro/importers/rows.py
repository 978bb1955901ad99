"""One row of a table or one GeoJSON feature, with typed access to its values."""

import datetime as dt
import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from dateutil import parser as date_parser

from vieiro.geo.region import REGION_BOUNDS
from vieiro.importers.errors import RowError
from vieiro.importers.limits import MAX_TEXT_LENGTH
from vieiro.resources.text import fold_text

_MISSING_VALUES = frozenset(["", "-", "na", "n/a", "#n/a", "null", "none", "nan"])
_DECIMAL_PATTERN = re.compile(r"[+-]?\d+([.,]\d+)?([eE][+-]?\d\d?)?")
_GROUPED_INTEGER_PATTERN = re.compile(r"\d{1,3}([., ]\d{3})+")
_INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
_DATE_READINGS = [
    (dt.datetime(2000, 1, 1, tzinfo=dt.UTC), True),
    (dt.datetime(2001, 3, 3, tzinfo=dt.UTC), False),
]


def normalize_column_name(name: str) -> str:
    return fold_text(name).replace(" ", "_")


def clean_text(value: object) -> str:
    """Return `value` as one line of text; empty for None and the spellings of a missing value."""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    text = " ".join(_INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", str(value))).split())
    return "" if text.lower() in _MISSING_VALUES else text


@dataclass(frozen=True, slots=True)
class Row:
    """`values` is keyed by normalised column name. `problem` rejects the row unread."""

    location: str
    values: Mapping[str, Any]
    problem: str | None = None

    def get_text(self, column: str) -> str:
        value = self.values.get(column)
        text = "" if value is None else clean_text(value)
        if len(text) > MAX_TEXT_LENGTH:
            raise RowError(f"{column} has {len(text)} characters; the limit is {MAX_TEXT_LENGTH}")
        return text

    def require_text(self, column: str) -> str:
        if text := self.get_text(column):
            return text
        raise RowError(f"{column} is empty")

    def get_decimal(self, column: str) -> float | None:
        """Accepts a decimal point or a decimal comma."""
        text = self.get_text(column).replace("−", "-").strip("€° ")
        if not text:
            return None
        if not _DECIMAL_PATTERN.fullmatch(text):
            raise RowError(f"{column}={text[:30]!r} is not a decimal number")
        return float(text.replace(",", "."))

    def get_count(self, column: str) -> int | None:
        """Returns None for 0, which the registers write for an unknown count."""
        text = self.get_text(column)
        if _GROUPED_INTEGER_PATTERN.fullmatch(text):
            return int(re.sub(r"\D", "", text)) or None
        number = self.get_decimal(column) or 0.0
        if number < 0 or not number.is_integer():
            raise RowError(f"{column}={text[:30]!r} is not a count")
        return int(number) or None

    def get_date(self, column: str) -> dt.date | None:
        """Accepts any spelling that has one reading, so not 01/02/2027."""
        text = self.get_text(column)
        if not text:
            return None
        is_year_first = bool(re.match(r"\d{4}", text))
        try:
            # The defaults differ so that a missing day, month or year gives two readings too.
            readings = {
                date_parser.parse(
                    text, default=default, dayfirst=is_day_first and not is_year_first
                ).date()
                for default, is_day_first in _DATE_READINGS
            }
        except (ValueError, OverflowError):
            readings = set()
        if len(readings) != 1:
            raise RowError(f"{column}={text[:30]!r} is not one date; write it like 2027-03-31")
        return readings.pop()

    def get_position(self) -> tuple[float, float]:
        lat, lng = self.get_decimal("latitude"), self.get_decimal("longitude")
        if not lat or not lng:
            raise RowError("latitude or longitude is missing")
        if not REGION_BOUNDS.contains(lat, lng):
            hint = "; the two appear swapped" if REGION_BOUNDS.contains(lng, lat) else ""
            raise RowError(f"latitude={lat}, longitude={lng} is outside Galicia{hint}")
        return round(lat, 6), round(lng, 6)
