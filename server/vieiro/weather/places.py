"""Resolves a town name or a position to the municipality that the provider forecasts for."""

from collections.abc import Sequence

import shapely
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.schemas import Stage, Village
from vieiro.errors import NotFoundError
from vieiro.geo.distance import haversine_m
from vieiro.resources.models import MunicipalityRow
from vieiro.resources.text import fold_text
from vieiro.weather.source import WeatherPlace

# Positions this close to a stage town share its forecast, and so its cache entries.
TOWN_RADIUS_M = 2000
# Applies only while no boundaries are imported.
MAX_VILLAGE_DISTANCE_M = 25_000
# About 2 km: a rounded position on the coast can fall in the sea.
MAX_BOUNDARY_DISTANCE_DEG = 0.02


def list_places(named_villages: Sequence[tuple[str, Village]]) -> list[WeatherPlace]:
    return [
        WeatherPlace(name, village.municipality_id, village.lat, village.lng)
        for name, village in named_villages
        if village.municipality_id is not None
    ]


def find_nearest_place(
    places: Sequence[WeatherPlace], lat: float, lng: float, max_distance_m: float
) -> WeatherPlace | None:
    if not places:
        return None
    distances_m = haversine_m([(place.lat, place.lng) for place in places], (lat, lng))
    return places[int(distances_m.argmin())] if distances_m.min() <= max_distance_m else None


class PlaceLocator:
    def __init__(self, session: Session, stages: Sequence[Stage]) -> None:
        stage_ends = [(stage.to_name, stage.villages[-1]) for stage in stages]
        stage_ends += [(stage.from_name, stage.villages[0]) for stage in stages]
        self._villages = list_places([(v.name, v) for stage in stages for v in stage.villages])
        towns_by_name = {fold_text(town.name): town for town in reversed(list_places(stage_ends))}
        self._towns = list(towns_by_name.values())
        self._places_by_name = {fold_text(v.name): v for v in self._villages} | towns_by_name

        rows = session.scalars(select(MunicipalityRow).where(MunicipalityRow.boundary.is_not(None)))
        self._municipalities = list(rows)
        self._boundary_tree = shapely.STRtree(
            [shapely.from_wkb(row.boundary) for row in self._municipalities if row.boundary]
        )

    def locate_town(self, name: str) -> WeatherPlace:
        """A stage town is preferred to a village of the same name."""
        place = self._places_by_name.get(fold_text(name))
        if place is None:
            raise NotFoundError(f"No forecast covers town={name!r}", code="outside_coverage")
        return place

    def locate_position(self, lat: float, lng: float) -> WeatherPlace:
        lat, lng = round(lat, 2), round(lng, 2)
        place = find_nearest_place(self._towns, lat, lng, TOWN_RADIUS_M)
        if place is None and self._municipalities:
            place = self._find_in_boundaries(lat, lng)
        elif place is None:
            place = find_nearest_place(self._villages, lat, lng, MAX_VILLAGE_DISTANCE_M)
        if place is None:
            raise NotFoundError(f"No forecast covers lat={lat}, lng={lng}", code="outside_coverage")
        return place

    def _find_in_boundaries(self, lat: float, lng: float) -> WeatherPlace | None:
        point = shapely.Point(lng, lat)
        indexes = self._boundary_tree.query_nearest(point, MAX_BOUNDARY_DISTANCE_DEG)
        if indexes.size == 0:
            return None
        municipality = self._municipalities[indexes[0]]
        return WeatherPlace(municipality.name, municipality.id, lat, lng)
