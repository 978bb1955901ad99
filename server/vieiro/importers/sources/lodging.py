"""The tourism register (REAT) in its three shapes, and the Camino Ahora hostel list."""

import re

from vieiro.content.vocabulary import ResourceCategory
from vieiro.importers.errors import RowError
from vieiro.importers.formats import Format, Place
from vieiro.importers.rows import Row
from vieiro.importers.sources import publishers
from vieiro.importers.sources.addresses import clean_address
from vieiro.importers.sources.values import build_place, parse_hours
from vieiro.resources.phones import parse_phones
from vieiro.resources.schemas import Dataset
from vieiro.resources.seasons import parse_season
from vieiro.resources.text import fold_text

_PRIVATE_HOME_PATTERN = re.compile(r"\bvivi?endas?\b")
_CATEGORY_PATTERNS: dict[ResourceCategory, str] = {
    "private_hostel": "albergue",
    "campsite": "camping|campamento",
    "rural_house": "rural",
    "guesthouse": "pension",
    "hotel": "hotel|hoteis|moteis|parador|pousada",
    "apartment": "apartamento",
}
_COLUMN_ALIASES = {
    "sinatura": "signatura",
    "nome": "denominacion",
    "nombre": "denominacion",
    "tipoloxia": "tipo",
    "especialidade": "especialidad",
    "prazas": "plazas",
    "enderezo": "direccion",
    "concello": "municipio",
    "longitud": "longitude",
    "lonxitude": "longitude",
    "latitud": "latitude",
}


def _get_key(row: Row) -> str:
    """Official hostels have no signatura; the register's map derives an id from their name."""
    if signatura := row.get_text("signatura"):
        return signatura.upper()
    slug = fold_text(f"{row.get_text('municipio')} {row.require_text('denominacion')}")
    return row.get_text("feature_id") or f"sen-signatura-{slug.replace(' ', '-')}"


def _get_category(row: Row, default: ResourceCategory | None = None) -> ResourceCategory | None:
    kind = fold_text(row.require_text("tipo"))
    if "xacobeo" in f"{kind} {fold_text(row.get_text('especialidad'))}":
        return "public_hostel"
    if _PRIVATE_HOME_PATTERN.search(kind):
        return None
    for category, pattern in _CATEGORY_PATTERNS.items():
        if re.search(pattern, kind):
            return category
    if default is None:
        raise RowError("tipo is not a known type of lodging")
    return default


def _build_lodging(row: Row, category: ResourceCategory, **values: object) -> Place:
    return build_place(
        row,
        [f"reat:{_get_key(row)}"],
        category=category,
        name=row.require_text("denominacion").upper(),
        bed_count=row.get_count("plazas"),
        phones=parse_phones(row.get_text("telefono")),
        address=clean_address(row.get_text("direccion"), row.get_text("lugar")),
        town=row.get_text("municipio").upper(),
        **values,
    )


def _convert_register_row(row: Row) -> Place | None:
    category = _get_category(row)
    if category is None:
        return None
    return _build_lodging(row, category, official=category == "public_hostel")


def _convert_contact_row(row: Row) -> Place | None:
    """The list puts some lodgings' speciality, such as "Rústicos", in place of their type."""
    category = _get_category(row, default="guesthouse")
    return _build_lodging(row, category) if category else None


def _convert_hostel_row(row: Row) -> Place:
    return _build_lodging(
        row,
        "private_hostel" if row.get_text("signatura") else "public_hostel",
        official=row.get_text("red_xunta") == "1",
        **parse_hours(row.get_text("horario_admision"))
        | {"season": parse_season(row.get_text("apertura"))},
        reported_closed=bool(row.get_text("cierre_desde")),
        closed_until=row.get_date("cierre_hasta"),
    )


REAT_DIRECTORY_FORMAT = Format(
    name="REAT directory",
    publisher=publishers.REAT,
    required_columns=("signatura", "denominacion", "tipo", "telefono", "latitude", "longitude"),
    column_aliases=_COLUMN_ALIASES,
    get_key=_get_key,
    convert_row=_convert_register_row,
    dataset=Dataset("reat-directory", "register"),
    lists_every_place=True,
)
REAT_MAP_FORMAT = Format(
    name="REAT map",
    publisher=publishers.REAT,
    required_columns=("feature_id", "signatura", "denominacion", "tipo", "latitude", "longitude"),
    column_aliases=_COLUMN_ALIASES,
    get_key=_get_key,
    convert_row=_convert_register_row,
    dataset=Dataset("reat-map", "register"),
    lists_every_place=True,
)
REAT_CONTACTS_FORMAT = Format(
    name="REAT contacts",
    publisher=publishers.REAT,
    required_columns=("g", "signatura", "denominacion", "tipo", "latitude", "longitude"),
    column_aliases={
        "reat": "signatura",
        "n": "denominacion",
        "t": "tipo",
        "tel": "telefono",
        "pl": "plazas",
        "d": "direccion",
        "c": "municipio",
    },
    get_key=_get_key,
    convert_row=_convert_contact_row,
    dataset=Dataset("reat-contacts", "secondary"),
)
HOSTEL_LIST_FORMAT = Format(
    name="Camino Ahora hostels",
    publisher=publishers.CAMINO_AHORA,
    required_columns=("red_xunta", "signatura", "denominacion", "latitude", "longitude"),
    column_aliases=_COLUMN_ALIASES
    | {"id_reat": "signatura", "lat": "latitude", "lon": "longitude"},
    get_key=_get_key,
    convert_row=_convert_hostel_row,
    dataset=Dataset("camino-ahora", "secondary"),
    lists_every_place=True,
)
