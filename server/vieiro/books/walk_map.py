"""Projects the outline of Galicia and the walked stages onto the book's map, in millimetres."""

import json
import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
import polyline
import shapely

from vieiro.books.photo_layout import TEXT_WIDTH_MM
from vieiro.content.schemas import Stage
from vieiro.geo.distance import FloatArray, project_to_plane

Coordinate = tuple[float, float]
Point = tuple[float, float]

OUTLINE_PATH = Path(__file__).parent / "assets" / "outline.generated.json"
MAP_CREDITS = (
    "Líneas límite municipales © Instituto Geográfico Nacional (CC BY 4.0). "
    "Coastline © OpenStreetMap contributors (ODbL 1.0)."
)
MAP_SIZE_MM = np.array([TEXT_WIDTH_MM, 84.0])
PADDING_MM = 12.0
MAX_MM_PER_M = 0.004
SIMPLIFY_TOLERANCE_MM = 0.1
SCALE_BAR_LENGTHS_KM = (100, 50, 20, 10, 5)
MAX_SCALE_BAR_MM = 25.0
MARKER_SIZE_MM = 4.6
# A label's box is estimated from its length; book.typ sets it at 6.5 pt.
LABEL_CHARACTER_WIDTH_MM = 1.3
LABEL_HEIGHT_MM = 3.0


@dataclass(frozen=True)
class MapStop:
    """Where a day ended or, without day_number, where one began."""

    coordinate: Coordinate
    name: str
    day_number: int | None


@dataclass(frozen=True)
class MapLine:
    points: list[Point]
    color: str
    is_dashed: bool


@dataclass(frozen=True)
class MapText:
    center: Point
    text: str


@dataclass(frozen=True)
class WalkMap:
    height_mm: float
    land: list[list[Point]]
    borders: list[list[Point]]
    lines: list[MapLine]
    markers: list[MapText]
    labels: list[MapText]
    scale_bar_km: int
    scale_bar_mm: float
    credits: str = MAP_CREDITS


@cache
def load_outline() -> dict[str, list[list[Coordinate]]]:
    layers = json.loads(OUTLINE_PATH.read_text(encoding="utf-8"))
    return {name: [polyline.decode(line) for line in lines] for name, lines in layers.items()}


class Projection:
    """Centres the given coordinates on the map, as large as the padding allows."""

    def __init__(self, coordinates: Sequence[Coordinate]) -> None:
        points = project_to_plane(coordinates)
        self._center = (points.min(axis=0) + points.max(axis=0)) / 2
        span_m = np.maximum(np.ptp(points, axis=0), 1)
        self.mm_per_m = min(float(np.min((MAP_SIZE_MM - 2 * PADDING_MM) / span_m)), MAX_MM_PER_M)

    def project_point(self, coordinate: Coordinate) -> Point:
        x, y = self._project([coordinate]).ravel()
        return float(x), float(y)

    def project_line(self, coordinates: Sequence[Coordinate]) -> list[Point]:
        line = shapely.LineString(self._project(coordinates)).simplify(SIMPLIFY_TOLERANCE_MM)
        return [(round(x, 2), round(y, 2)) for x, y in line.coords]

    def project_visible_lines(self, lines: Sequence[Sequence[Coordinate]]) -> list[list[Point]]:
        frame = shapely.box(0, 0, *MAP_SIZE_MM)
        projected_lines = (self.project_line(line) for line in lines if len(line) > 1)
        return [
            line for line in projected_lines if shapely.LineString(line).envelope.intersects(frame)
        ]

    def _project(self, coordinates: Sequence[Coordinate]) -> FloatArray:
        offsets_mm = (project_to_plane(coordinates) - self._center) * self.mm_per_m * (1, -1)
        return np.asarray(MAP_SIZE_MM / 2 + offsets_mm)


def place_markers(stops: Sequence[MapStop], projection: Projection) -> list[MapText]:
    """Leaves out a marker that would cover an earlier one. A day's start has no text."""
    markers: list[MapText] = []
    for stop in stops:
        center = projection.project_point(stop.coordinate)
        if all(math.dist(center, marker.center) >= MARKER_SIZE_MM for marker in markers):
            markers.append(MapText(center, str(stop.day_number or "")))
    return markers


def place_labels(
    stops: Sequence[MapStop], projection: Projection, obstacles: list[shapely.Geometry]
) -> list[MapText]:
    """Puts each name on the first free side of its stop, and leaves it out if none is free."""
    frame = shapely.box(0, 0, *MAP_SIZE_MM)
    labels = []
    for name, stop in {stop.name: stop for stop in stops if stop.name}.items():
        x, y = projection.project_point(stop.coordinate)
        half_width, half_height = len(name) * LABEL_CHARACTER_WIDTH_MM / 2, LABEL_HEIGHT_MM / 2
        dx, dy = half_width + MARKER_SIZE_MM * 0.6, half_height + MARKER_SIZE_MM * 0.6
        offsets = [(0, -dy), (0, dy), (dx, 0), (-dx, 0)]
        offsets += [(sx * half_width, sy * dy) for sy in (-1, 1) for sx in (1, -1)]
        for offset_x, offset_y in offsets:
            left, top = x + offset_x - half_width, y + offset_y - half_height
            box = shapely.box(left, top, left + 2 * half_width, top + 2 * half_height)
            if frame.contains(box) and not shapely.intersects(box, obstacles).any():
                obstacles = [*obstacles, box]
                labels.append(MapText((x + offset_x, y + offset_y), name))
                break
    return labels


def build_walk_map(
    stages: Sequence[Stage], stops: Sequence[MapStop], colors_by_route: Mapping[str, str]
) -> WalkMap | None:
    """Returns None when there is nothing to show."""
    if not stops:
        return None
    tracks = [polyline.decode(stage.geometry) for stage in stages]
    projection = Projection(
        [point for track in tracks for point in track] + [stop.coordinate for stop in stops]
    )
    lines = [
        MapLine(
            points=projection.project_line(track),
            color=colors_by_route[stage.route_id],
            is_dashed=stage.mode == "boat" or stage.track_quality == "approximate",
        )
        for stage, track in zip(stages, tracks, strict=True)
    ]
    markers = place_markers(stops, projection)
    obstacles: list[shapely.Geometry] = [shapely.LineString(line.points) for line in lines]
    obstacles += [shapely.Point(marker.center).buffer(MARKER_SIZE_MM / 2) for marker in markers]
    mm_per_km = 1000 * projection.mm_per_m
    scale_bar_km = next(km for km in SCALE_BAR_LENGTHS_KM if km * mm_per_km <= MAX_SCALE_BAR_MM)
    return WalkMap(
        height_mm=float(MAP_SIZE_MM[1]),
        land=projection.project_visible_lines(load_outline()["land"]),
        borders=projection.project_visible_lines(load_outline()["municipalBorders"]),
        lines=lines,
        markers=markers,
        labels=place_labels(stops, projection, obstacles),
        scale_bar_km=scale_bar_km,
        scale_bar_mm=scale_bar_km * mm_per_km,
    )
