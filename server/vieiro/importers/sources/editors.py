"""The files that editors write: a list of places and a photo manifest."""

import re
from typing import Any, get_args

from vieiro.content.vocabulary import Facility, ResourceCategory
from vieiro.importers.errors import RowError
from vieiro.importers.formats import Format, PhotoEntry, Place, Publisher
from vieiro.importers.rows import Row, normalize_column_name
from vieiro.importers.sources.values import build_place, parse_hours, parse_website
from vieiro.resources.editing import EDITOR_SOURCE
from vieiro.resources.phones import parse_phones_strictly
from vieiro.resources.schemas import Dataset
from vieiro.resources.seasons import parse_season
from vieiro.resources.text import fold_text
from vieiro.schemas import Language


def _get_place_key(row: Row) -> str:
    identity = [row.require_text("name"), row.get_text("category"), row.get_text("town")]
    return fold_text(row.get_text("reference") or " ".join(identity))


def _parse_choice(column: str, text: str, choices: tuple[str, ...]) -> str:
    choice = normalize_column_name(text)
    if choice not in choices:
        raise RowError(f"{column}={text[:30]!r} is not one of: {', '.join(choices)}")
    return choice


def _parse_checked_values(row: Row) -> dict[str, Any]:
    """Unlike a publisher, an editor can fix a value, so an unreadable one rejects the row."""
    values = {}
    for column, field_name, parse_value, example in [
        ("phone", "phones", parse_phones_strictly, "982 000 001"),
        ("website", "website", parse_website, "https://example.org"),
        ("season", "season", parse_season, "01/03-31/10"),
    ]:
        if text := row.get_text(column):
            values[field_name] = parse_value(text)
            if not values[field_name]:
                raise RowError(f"{column}={text[:30]!r} is not valid; write it like {example}")
    return values


def _convert_place_row(row: Row) -> Place:
    facility_texts = filter(str.strip, re.split(r"[,;|]", row.get_text("facilities")))
    descriptions = {code: row.get_text(f"description_{code}") for code in get_args(Language)}
    return build_place(
        row,
        [],
        category=_parse_choice(
            "category", row.require_text("category"), get_args(ResourceCategory)
        ),
        name=row.require_text("name"),
        description={language: text for language, text in descriptions.items() if text},
        address=row.get_text("address"),
        town=row.get_text("town"),
        facilities=[
            _parse_choice("facilities", text, get_args(Facility)) for text in facility_texts
        ],
        bed_count=row.get_count("beds"),
        price_eur=row.get_decimal("price"),
        price_date=row.get_date("price_date"),
        **parse_hours(row.get_text("opening_hours")) | _parse_checked_values(row),
    )


def _convert_photo_row(row: Row) -> PhotoEntry:
    return PhotoEntry(
        location=row.location,
        file_name=row.require_text("file"),
        credit=f"{row.require_text('author')}, {row.require_text('licence')}",
        resource_id=row.get_text("resource").lower(),
        stage_id=row.get_text("stage").lower(),
        subject=row.get_text("subject"),
    )


PLACE_LIST_FORMAT = Format(
    name="Editor's list",
    publisher=Publisher(**EDITOR_SOURCE),
    required_columns=("name", "category", "latitude", "longitude"),
    optional_columns=(
        "reference", "address", "town", "phone", "website", "opening_hours", "season", "beds",
        "price", "price_date", "facilities",
        *(f"description_{language}" for language in get_args(Language)),
    ),
    column_aliases={"lat": "latitude", "lng": "longitude", "lon": "longitude"},
    get_key=_get_place_key,
    convert_row=_convert_place_row,
    dataset=Dataset("editor-list", "curated"),
)  # fmt: skip
PHOTO_MANIFEST_FORMAT = Format(
    name="Photo manifest",
    publisher=None,
    required_columns=("file", "author", "licence"),
    column_aliases={"license": "licence", "resource_id": "resource", "stage_id": "stage"},
    get_key=lambda row: row.location,
    convert_row=_convert_photo_row,
)
