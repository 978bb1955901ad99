"""Names the town in which a position lies."""

from collections.abc import Sequence

import numpy as np
import shapely
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.geo.distance import FloatArray, build_planar_points
from vieiro.resources.models import MunicipalityRow, SettlementRow

CATALOG_VILLAGE_RADIUS_M = 1000
IMPORTED_SETTLEMENT_RADIUS_M = 400


class TownLocator:
    def __init__(self, session: Session) -> None:
        self._municipalities = session.scalars(select(MunicipalityRow).order_by("id")).all()
        self._settlements = session.scalars(select(SettlementRow).order_by("lat", "lng")).all()
        self._boundary_tree = shapely.STRtree(
            shapely.from_wkb(np.array([row.boundary for row in self._municipalities], dtype=object))
        )

    def list_place_names(self) -> list[str]:
        return [row.name for row in self._municipalities] + [row.name for row in self._settlements]

    def find_municipalities(self, coordinates: FloatArray) -> list[str | None]:
        """Return the name of the municipality that contains each (lat, lng)."""
        names: list[str | None] = [None] * len(coordinates)
        pairs = self._boundary_tree.query(shapely.points(coordinates[:, ::-1]), "within")
        for position_index, boundary_index in pairs.T:
            names[position_index] = self._municipalities[boundary_index].name
        return names

    def find_villages(self, coordinates: FloatArray) -> list[str | None]:
        """Return the name of a settlement close to each (lat, lng), a catalog village first."""
        catalog_rows = [row for row in self._settlements if row.is_from_catalog]
        imported_rows = [row for row in self._settlements if not row.is_from_catalog]
        catalog_names = _find_nearest_names(coordinates, catalog_rows, CATALOG_VILLAGE_RADIUS_M)
        other_names = _find_nearest_names(coordinates, imported_rows, IMPORTED_SETTLEMENT_RADIUS_M)
        return [first or second for first, second in zip(catalog_names, other_names, strict=True)]


def _find_nearest_names(
    coordinates: FloatArray, settlements: Sequence[SettlementRow], radius_m: float
) -> list[str | None]:
    names: list[str | None] = [None] * len(coordinates)
    settlement_coordinates = np.array([(row.lat, row.lng) for row in settlements])
    tree = shapely.STRtree(build_planar_points(settlement_coordinates))
    points = build_planar_points(coordinates)
    for position_index, index in tree.query_nearest(points, radius_m, all_matches=False).T:
        names[position_index] = settlements[index].name
    return names
