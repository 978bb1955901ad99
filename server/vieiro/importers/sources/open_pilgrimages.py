"""The Open Pilgrimages files: lodging, services and waypoints along one route each."""

import re

from vieiro.content.schemas import Season
from vieiro.content.vocabulary import Facility, ResourceCategory
from vieiro.importers.formats import Format, Place
from vieiro.importers.rows import Row
from vieiro.importers.sources import publishers
from vieiro.importers.sources.osm import clean_osm_name, get_osm_key
from vieiro.importers.sources.values import build_place, parse_hours, parse_website
from vieiro.resources.phones import parse_phones
from vieiro.resources.schemas import Dataset
from vieiro.resources.seasons import WHOLE_YEAR, build_season
from vieiro.resources.text import fold_text

_CATEGORIES: dict[str, ResourceCategory] = {
    "hostel": "private_hostel",
    "hotel": "hotel",
    "motel": "hotel",
    "guesthouse": "guesthouse",
    "campsite": "campsite",
    "restaurant": "restaurant",
    "cafe": "cafe",
    "bar": "bar",
    "fast_food": "fast_food",
    "bakery": "bakery",
    "supermarket": "groceries",
    "convenience_store": "groceries",
    "greengrocer": "groceries",
    "deli": "groceries",
    "fountain": "water",
    "spring": "water",
    "atm": "cash_machine",
    "toilet": "toilet",
    "bus_stop": "bus",
    "train_station": "train",
    "pharmacy": "pharmacy",
    "viewpoint": "viewpoint",
    "church": "church",
    "wayside_cross": "monument",
}
_FACILITIES: dict[str, Facility] = {
    "wifi": "wifi",
    "wheelchair": "step_free",
    "kitchen": "kitchen",
    "laundry": "laundry",
    "breakfast": "meals",
    "dinner": "meals",
}
_CLOSURE_NOTICE_PATTERN = re.compile(r"lists it as closed|has closed|closed for renovation")


def _get_category(row: Row) -> ResourceCategory | None:
    """Health centres are left to SERGAS, which says which of them treat emergencies."""
    category = _CATEGORIES.get(row.get_text("subtype"))
    is_public = fold_text(row.get_text("host")) in ("public", "municipal")
    return "public_hostel" if category == "private_hostel" and is_public else category


def _get_season(row: Row) -> Season | None:
    """Return the open months if they are consecutive, across New Year too."""
    match row.values.get("seasonalavailability"):
        case {"openMonths": [*months]} if all(month in range(1, 13) for month in months):
            starts = [month for month in months if (month - 2) % 12 + 1 not in months]
            ends = [month for month in months if month % 12 + 1 not in months]
            if len(starts) == 1:
                return build_season(starts[0], 0, ends[0], 0)
            return WHOLE_YEAR if months and not starts else None
    return None


def _convert_row(row: Row) -> Place | None:
    category = _get_category(row)
    if category is None or not row.get_text("osm_id"):
        return None
    contact_values = row.values.get("contact")
    contact = Row(row.location, contact_values if isinstance(contact_values, dict) else {})
    amenities = re.findall(r"\w+", row.get_text("amenities"))
    notice = row.get_text("notice")
    return build_place(
        row,
        [get_osm_key(row)],
        category=category,
        name=clean_osm_name(row.get_text("name"), category),
        description=notice and {"en": notice},
        town=row.get_text("locality"),
        phones=parse_phones(contact.get_text("phone")),
        website=parse_website(contact.get_text("url")),
        facilities=list(dict.fromkeys(filter(None, map(_FACILITIES.get, amenities)))),
        bed_count=row.get_count("capacity"),
        reported_closed=row.values.get("closed") is True
        or bool(_CLOSURE_NOTICE_PATTERN.search(notice.lower())),
        **{"season": _get_season(row)} | parse_hours(row.get_text("hours")),
    )


OPEN_PILGRIMAGES_FORMAT = Format(
    name="Open Pilgrimages",
    publisher=publishers.OPEN_PILGRIMAGES,
    required_columns=("feature_id", "routeid", "osm_id", "subtype", "latitude", "longitude"),
    column_aliases={"osmid": "osm_id"},
    get_key=lambda row: f"{row.require_text('routeid')}/{row.require_text('feature_id')}",
    convert_row=_convert_row,
    dataset=Dataset("osm-waypoints", "survey"),
)
