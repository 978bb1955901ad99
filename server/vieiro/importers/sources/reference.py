"""Files that describe no resource: boundaries, settlements and links between identifiers."""

import json
import re

import shapely

from vieiro.geo.region import REGION_BOUNDS
from vieiro.importers.errors import RowError
from vieiro.importers.formats import Format
from vieiro.importers.rows import Row
from vieiro.importers.sources import publishers
from vieiro.importers.sources.values import move_article_to_front, parse_osm_id
from vieiro.resources.models import IdentifierLinkRow, MunicipalityRow, SettlementRow


def _convert_boundary_row(row: Row) -> MunicipalityRow:
    code = row.get_text("codigo_ine")
    if not re.fullmatch(r"\d{5}", code):
        raise RowError(f"codigo_ine={code[:30]!r} is not five digits")
    try:
        boundary = shapely.from_geojson(json.dumps(row.values.get("boundary")))
    except shapely.errors.GEOSException as error:
        raise RowError("geometry is not a valid polygon") from error
    west, south, east, north = boundary.bounds
    if not (REGION_BOUNDS.contains(south, west) and REGION_BOUNDS.contains(north, east)):
        raise RowError("geometry is outside Galicia, or is not in degrees")
    name = move_article_to_front(row.require_text("nome"))
    return MunicipalityRow(id=code, name=name, boundary=boundary.wkb)


def _convert_settlement_row(row: Row) -> SettlementRow:
    lat, lng = row.get_position()
    return SettlementRow(is_from_catalog=False, name=row.require_text("name"), lat=lat, lng=lng)


def _convert_link_row(row: Row) -> IdentifierLinkRow:
    return IdentifierLinkRow(
        external_id=parse_osm_id(row.require_text("osm_id")),
        linked_external_id=f"reat:{row.require_text('reat_feature_id').lower()}",
    )


BOUNDARY_FORMAT = Format(
    name="Municipal boundaries",
    publisher=publishers.BOUNDARIES,
    required_columns=("codigo_ine", "nome", "boundary"),
    get_key=lambda row: row.require_text("codigo_ine"),
    convert_row=_convert_boundary_row,
)
SETTLEMENT_FORMAT = Format(
    name="Settlements",
    publisher=publishers.OPENSTREETMAP,
    required_columns=("name", "kind", "track_id", "latitude", "longitude"),
    column_aliases={"lat": "latitude", "lon": "longitude"},
    get_key=lambda row: f"{row.get_text('name')} {row.get_position()}",
    convert_row=_convert_settlement_row,
)
HOSTEL_LINK_FORMAT = Format(
    name="Official hostel links",
    publisher=None,
    required_columns=("reat_feature_id", "osm_id"),
    get_key=lambda row: parse_osm_id(row.require_text("osm_id")),
    convert_row=_convert_link_row,
)
