"""Listed monuments and railway stations."""

import re

from vieiro.content.vocabulary import ResourceCategory
from vieiro.importers.formats import Format, Place
from vieiro.importers.rows import Row
from vieiro.importers.sources import publishers
from vieiro.importers.sources.values import build_place
from vieiro.resources.schemas import Dataset
from vieiro.resources.text import fold_text

_FIRST_WORDS_BY_CATEGORY: dict[ResourceCategory, str] = {
    "church": "igrexa|capela|catedral|colexiata|santuario|basilica|templo",
    "monastery": "mosteiro|convento",
    "castle": "castelo|torres?|torreon|fortaleza|bateria",
    "bridge": "ponte",
    "manor": "pazo",
    "museum": "museo",
    "nature": "parque|xardin|serra",
}


def _get_monument_category(row: Row, name: str) -> ResourceCategory:
    if row.get_text("interese").upper() == "ARQ":
        return "archaeological_site"
    for category, first_words in _FIRST_WORDS_BY_CATEGORY.items():
        if re.match(rf"({first_words})\b", fold_text(name)):
            return category
    return "monument"


def _convert_monument_row(row: Row) -> Place | None:
    name = row.require_text("nome")
    if fold_text(name).startswith(("arquivo", "biblioteca")):
        return None
    return build_place(
        row,
        [f"pba:{row.get_text('id')}"],
        category=_get_monument_category(row, name),
        name=name,
        town=row.get_text("concello"),
        approximate_position=row.get_text("localizacion_xeneralizada").lower() == "true",
    )


def _convert_station_row(row: Row) -> Place:
    name = row.require_text("nome").upper()
    return build_place(row, [f"renfe:{row.get_text('id')}"], category="train", name=name)


MONUMENT_FORMAT = Format(
    name="Listed monuments",
    publisher=publishers.HERITAGE,
    required_columns=("id", "nome", "localizacion_xeneralizada", "latitude", "longitude"),
    get_key=lambda row: row.require_text("id"),
    convert_row=_convert_monument_row,
    dataset=Dataset("monuments", "register"),
    lists_every_place=True,
)
STATION_FORMAT = Format(
    name="Railway stations",
    publisher=publishers.RENFE,
    required_columns=("id", "nome", "servizos_dia", "latitude", "longitude"),
    get_key=lambda row: row.require_text("id"),
    convert_row=_convert_station_row,
    dataset=Dataset("stations", "register"),
    lists_every_place=True,
)
