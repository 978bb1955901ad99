"""Conversions that several sources share."""

import re
from typing import Any

from vieiro.importers.errors import RowError
from vieiro.importers.formats import Place
from vieiro.importers.rows import Row
from vieiro.resources.opening_hours import parse_opening_hours
from vieiro.resources.schemas import ResourceFields
from vieiro.resources.seasons import parse_season

MAX_WEBSITE_LENGTH = 200

_TRAILING_ARTICLE_PATTERN = re.compile(r"(.+?),? (?:\((OS?|AS?)\)|(OS?|AS?))", re.IGNORECASE)
_WEBSITE_PATTERN = re.compile(r"(https?://)?[\w-]+(\.[\w-]+)+([/?#]\S*)?", re.IGNORECASE)
_OSM_ID_PATTERN = re.compile(r"(n|w|r)(?:ode/|ay/|elation/)?(\d+)")
_OSM_TYPES = {"n": "node", "w": "way", "r": "relation"}


def build_place(row: Row, external_ids: list[str], *, name: str, **values: Any) -> Place:  # noqa: ANN401
    """Build a place at the position of `row`. Empty and false `values` count as not stated."""
    lat, lng = row.get_position()
    values.update(lat=lat, lng=lng, name=name and {"gl": name.replace("´", "’")})
    stated_values = {key: value for key, value in values.items() if _is_stated(value)}
    return Place(ResourceFields.model_validate(stated_values), tuple(external_ids))


def parse_hours(text: str) -> dict[str, Any]:
    """Return the field values for hours in OpenStreetMap syntax. Months alone are a season."""
    if season := parse_season(text):
        return {"season": season}
    return {"opening_hours": {"es": text}, "schedule": parse_opening_hours(text)} if text else {}


def parse_website(text: str) -> str | None:
    """Return the first address in `text` if it is an HTTP one."""
    address = text.partition(";")[0].strip()
    match = _WEBSITE_PATTERN.fullmatch(address) if len(address) <= MAX_WEBSITE_LENGTH else None
    if match is None:
        return None
    return address if match[1] else f"https://{address}"


def parse_osm_id(text: str) -> str:
    """Return `osm:node/123` for `n123` or `node/123`."""
    match = _OSM_ID_PATTERN.fullmatch(text.lower())
    if match is None:
        raise RowError(f"osm_id={text[:30]!r} is not like n123 or node/123")
    return f"osm:{_OSM_TYPES[match[1]]}/{match[2]}"


def move_article_to_front(name: str) -> str:
    """Return `O PINO` for `PINO (O)`."""
    match = _TRAILING_ARTICLE_PATTERN.fullmatch(name)
    return f"{match[2] or match[3]} {match[1]}" if match else name


def _is_stated(value: object) -> bool:
    return value is not False and value not in (None, "", [], {})
