"""Finds the tracks that pass near a position."""

from collections.abc import Mapping
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import ArrayLike

from vieiro.geo.distance import FloatArray, build_planar_points, haversine_m, project_to_plane
from vieiro.geo.track import Track, interpolate_points

# The planar prefilter is wider than the haversine limit by more than the projection's error.
_PREFILTER_MARGIN = 1.02


class TrackProjection(NamedTuple):
    track_id: str
    distance_along_m: float
    distance_from_track_m: float


def project_onto_track(track: Track, coordinates: ArrayLike) -> tuple[FloatArray, FloatArray]:
    """Return, for each (lat, lng), the distance along `track` and the distance from it."""
    vertices = project_to_plane(track.coordinates)
    planar_distances = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(vertices, axis=0).T))])
    points = build_planar_points(coordinates)
    planar_marks = shapely.line_locate_point(shapely.LineString(vertices), points)
    distances_along_m = np.interp(planar_marks, planar_distances, track.distances_m)
    nearest_coordinates = interpolate_points(track, distances_along_m)[:, :2]
    return distances_along_m, haversine_m(coordinates, nearest_coordinates)


class TrackIndex:
    def __init__(self, tracks: Mapping[str, Track]) -> None:
        self._tracks = tracks

    def find_nearby_tracks(
        self, coordinates: ArrayLike, max_distance_m: float
    ) -> list[list[TrackProjection]]:
        """Return, for each (lat, lng), its projection onto every track within `max_distance_m`."""
        positions = np.asarray(coordinates, dtype=np.float64).reshape(-1, 2)
        tree = shapely.STRtree(build_planar_points(positions))
        projections: list[list[TrackProjection]] = [[] for _ in positions]
        for track_id, track in self._tracks.items():
            line = shapely.LineString(project_to_plane(track.coordinates))
            indexes = tree.query(line, "dwithin", distance=max_distance_m * _PREFILTER_MARGIN)
            marks_m, offsets_m = project_onto_track(track, positions[indexes])
            for index, mark_m, offset_m in zip(indexes, marks_m, offsets_m, strict=True):
                if offset_m <= max_distance_m:
                    projection = TrackProjection(track_id, float(mark_m), float(offset_m))
                    projections[index].append(projection)
        return projections
