"""OpenStreetMap: the operator's extract, and a GeoJSON export of shops and services."""

import re

from vieiro.content.vocabulary import ResourceCategory
from vieiro.importers.formats import Format, Place
from vieiro.importers.rows import Row
from vieiro.importers.sources import publishers
from vieiro.importers.sources.osm_tags import CATEGORIES_BY_TAG, EXCLUDING_TAGS, FACILITIES_BY_TAG
from vieiro.importers.sources.values import build_place, parse_hours, parse_osm_id, parse_website
from vieiro.resources.categories import RESOURCE_TYPES
from vieiro.resources.phones import parse_phones
from vieiro.resources.schemas import Dataset

_ONE_WORD_PHARMACY_PATTERN = re.compile(
    r"farmacia( (d[eoa]s?|[oa]s?|la|el))? \w{4,}", re.IGNORECASE
)


def get_osm_key(row: Row) -> str:
    return parse_osm_id(row.require_text("osm_id"))


def clean_osm_name(name: str, category: ResourceCategory) -> str:
    """Returns the first name, except a placeholder or what could be a pharmacist's full name."""
    if category == "pharmacy" and not _ONE_WORD_PHARMACY_PATTERN.fullmatch(name):
        return ""
    return "" if name.lower() == "unnamed" else name.partition(";")[0].strip()


def _get_first_text(row: Row, *columns: str) -> str:
    return next(filter(None, map(row.get_text, columns)), "")


def _convert_extract_row(row: Row) -> Place | None:
    tags = row.values.items()
    category = next((value for tag, value in CATEGORIES_BY_TAG.items() if tag in tags), None)
    if category is None or any(tag in tags for tag in EXCLUDING_TAGS):
        return None
    name = clean_osm_name(_get_first_text(row, "name", "name:gl", "brand"), category)
    if not name and RESOURCE_TYPES[category] == "attraction":
        return None
    street = _get_first_text(row, "addr:street", "addr:place")
    beds = _get_first_text(row, "beds", "capacity") if category == "private_hostel" else ""
    phones = [row.get_text(key) for key in ("phone", "contact:phone", "contact:mobile")]
    return build_place(
        row,
        [get_osm_key(row)],
        category=category,
        name=name,
        address=street and f"{street}, {row.get_text('addr:housenumber')}".strip(", "),
        phones=parse_phones(";".join(phones)),
        website=parse_website(_get_first_text(row, "website", "contact:website")),
        facilities=[facility for tag, facility in FACILITIES_BY_TAG.items() if tag in tags],
        bed_count=int(beds) or None if beds.isdecimal() else None,
        **parse_hours(row.get_text("opening_hours")),
    )


def _convert_shop_row(row: Row) -> Place | None:
    key, _, value = row.get_text("tag").partition("=")
    category = CATEGORIES_BY_TAG.get((key, value))
    if category is None:
        return None
    return build_place(
        row,
        [get_osm_key(row)],
        category=category,
        name=clean_osm_name(_get_first_text(row, "nome", "marca"), category),
        website=parse_website(row.get_text("web")),
        **parse_hours(row.get_text("horario")),
    )


EXTRACT_FORMAT = Format(
    name="OpenStreetMap extract",
    publisher=publishers.OPENSTREETMAP,
    required_columns=("osm_id",),
    get_key=get_osm_key,
    convert_row=_convert_extract_row,
    dataset=Dataset("osm-extract", "survey"),
    lists_every_place=True,
)
SHOPS_FORMAT = Format(
    name="OpenStreetMap shops",
    publisher=publishers.OPENSTREETMAP,
    required_columns=("osm_id", "tag", "latitude", "longitude"),
    get_key=get_osm_key,
    convert_row=_convert_shop_row,
    dataset=Dataset("osm-shops", "survey"),
    lists_every_place=True,
)
