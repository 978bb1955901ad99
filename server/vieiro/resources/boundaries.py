"""Selects and simplifies the municipality boundaries of the content package."""

from collections.abc import Sequence

import polyline
import shapely
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.schemas import Municipality, Stage
from vieiro.geo.track import decode_track
from vieiro.resources.models import MunicipalityRow

# About 150 m: enough to pick the weather forecast and to name the place in an emergency.
SIMPLIFICATION_TOLERANCE_DEG = 0.0015


def list_package_municipalities(session: Session, stages: Sequence[Stage]) -> list[Municipality]:
    """Return every municipality, with a boundary only where one of `stages` passes."""
    lines = [
        shapely.LineString(decode_track(stage.geometry).coordinates[:, ::-1]) for stage in stages
    ]
    tree = shapely.STRtree(lines)
    municipalities = []
    for row in session.scalars(select(MunicipalityRow).order_by(MunicipalityRow.id)):
        municipality = Municipality(id=row.id, name=row.name)
        if row.boundary is not None:
            boundary = shapely.from_wkb(row.boundary)
            if tree.query(boundary, "intersects").size:
                municipality.boundary = _encode_rings(boundary)
        municipalities.append(municipality)
    return municipalities


def _encode_rings(boundary: shapely.Geometry) -> list[str]:
    polygons = shapely.get_parts(shapely.simplify(boundary, SIMPLIFICATION_TOLERANCE_DEG))
    return [
        polyline.encode([(lat, lng) for lng, lat in ring.coords])
        for ring in shapely.get_rings(polygons)
        if shapely.Polygon(ring).area > SIMPLIFICATION_TOLERANCE_DEG**2
    ]
