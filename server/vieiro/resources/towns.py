"""Names the town in which a position lies."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.geo.distance import FloatArray, build_planar_points
from vieiro.resources.models import MunicipalityRow, SettlementRow
from vieiro.resources.text import fold_text

# The town that gives a municipality its name includes the hamlets on its outskirts.
MAIN_TOWN_RADIUS_M = 1200
CATALOG_VILLAGE_RADIUS_M = 700
IMPORTED_SETTLEMENT_RADIUS_M = 250
# About 5 km.
MAX_DISTANCE_FROM_MUNICIPALITY_DEG = 0.05


class TownLocator:
    def __init__(self, session: Session) -> None:
        municipalities = session.scalars(select(MunicipalityRow).order_by("id")).all()
        self._municipality_names = [row.name for row in municipalities]
        self._settlements = session.scalars(select(SettlementRow).order_by("lat", "lng")).all()
        self._boundaries = shapely.from_wkb(
            np.array([row.boundary for row in municipalities], object)
        )
        shapely.prepare(self._boundaries)
        self._boundaries_by_name = dict(
            zip(map(fold_text, self._municipality_names), self._boundaries, strict=True)
        )

    def list_place_names(self) -> list[str]:
        return self._municipality_names + [row.name for row in self._settlements]

    def find_towns(self, coordinates: FloatArray) -> list[str | None]:
        """Return for each (lat, lng) a close settlement, or else the municipality around it."""
        catalog_rows = [row for row in self._settlements if row.is_from_catalog]
        main_rows = [row for row in catalog_rows if row.name in self._municipality_names]
        points = build_planar_points(coordinates)
        alternatives = [
            _find_nearest_names(points, main_rows, MAIN_TOWN_RADIUS_M),
            _find_nearest_names(points, catalog_rows, CATALOG_VILLAGE_RADIUS_M),
            _find_nearest_names(points, self._settlements, IMPORTED_SETTLEMENT_RADIUS_M),
            self._find_municipalities(coordinates),
        ]
        return [next(filter(None, names), None) for names in zip(*alternatives, strict=True)]

    def is_far_from_municipality(self, lat: float, lng: float, name: str) -> bool:
        """Return False when `name` is not a municipality with a known boundary."""
        boundary = self._boundaries_by_name.get(fold_text(name))
        if boundary is None:
            return False
        return not shapely.dwithin(
            boundary, shapely.Point(lng, lat), MAX_DISTANCE_FROM_MUNICIPALITY_DEG
        )

    def _find_municipalities(self, coordinates: FloatArray) -> list[str | None]:
        names: list[str | None] = [None] * len(coordinates)
        point_tree = shapely.STRtree(np.asarray(shapely.points(coordinates[:, ::-1])))
        for index, position_index in point_tree.query(self._boundaries, "contains").T.tolist():
            names[position_index] = self._municipality_names[index]
        return names


def _find_nearest_names(
    points: NDArray[np.object_], settlements: Sequence[SettlementRow], radius_m: float
) -> list[str | None]:
    names: list[str | None] = [None] * len(points)
    tree = shapely.STRtree(build_planar_points([(row.lat, row.lng) for row in settlements]))
    for position_index, index in tree.query_nearest(points, radius_m, all_matches=False).T.tolist():
        names[position_index] = settlements[index].name
    return names
