"""A line on the ground and the operations that cut, join and resample it."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property, lru_cache

import numpy as np
import polyline
import shapely

from vieiro.geo.distance import FloatArray, haversine_m, project_to_degrees, project_to_plane


@dataclass(frozen=True, eq=False)
class Track:
    """`points` has one (lat, lng, elevation_m) row per vertex. An unknown elevation is NaN."""

    points: FloatArray

    @classmethod
    def from_points(cls, points: Iterable[Sequence[float | None]]) -> "Track":
        """Build a track from (lat, lng) or (lat, lng, elevation_m) items."""
        rows = [(*point, None)[:3] for point in points]
        if len(rows) < 2:
            raise ValueError(f"a track needs at least 2 points, got {len(rows)}")
        return cls(np.array(rows, dtype=np.float64))

    @property
    def coordinates(self) -> FloatArray:
        return self.points[:, :2]

    @property
    def elevations_m(self) -> FloatArray:
        return self.points[:, 2]

    @property
    def has_elevations(self) -> bool:
        return not np.isnan(self.elevations_m).any()

    @cached_property
    def distances_m(self) -> FloatArray:
        """Distance along the track from its start to each vertex."""
        segment_lengths_m = haversine_m(self.coordinates[:-1], self.coordinates[1:])
        return np.concatenate([[0.0], np.cumsum(segment_lengths_m)])

    @property
    def length_m(self) -> float:
        return float(self.distances_m[-1])


def interpolate_points(track: Track, distances_m: FloatArray) -> FloatArray:
    """Return the (lat, lng, elevation_m) rows at `distances_m` along `track`."""
    return np.column_stack(
        [np.interp(distances_m, track.distances_m, column) for column in track.points.T]
    )


def reverse_track(track: Track) -> Track:
    return Track(track.points[::-1])


def slice_track(track: Track, start_m: float, end_m: float) -> Track:
    """Return the part between two distances along `track`, with interpolated end points."""
    if not 0 <= start_m < end_m:
        raise ValueError(f"expected 0 <= start_m < end_m, got start_m={start_m}, end_m={end_m}")
    end_m = min(end_m, track.length_m)
    start_point, end_point = interpolate_points(track, np.array([start_m, end_m]))
    is_inside = (track.distances_m > start_m) & (track.distances_m < end_m)
    return Track(np.vstack([start_point, track.points[is_inside], end_point]))


def join_tracks(tracks: Sequence[Track]) -> Track:
    """Concatenate `tracks`. A gap between two of them becomes a straight segment."""
    return Track(np.vstack([track.points for track in tracks]))


def densify_track(track: Track, max_spacing_m: float) -> Track:
    """Insert evenly spaced vertices so that no segment is longer than `max_spacing_m`."""
    part_counts = np.ceil(np.diff(track.distances_m) / max_spacing_m).astype(int)
    # A position is a fractional vertex index: 2.5 is halfway between vertices 2 and 3.
    positions = [
        index + part / part_count
        for index, part_count in enumerate(part_counts.tolist())
        for part in range(1, part_count + 1)
    ]
    indexes = np.arange(len(track.points))
    columns = [np.interp([0, *positions], indexes, column) for column in track.points.T]
    return Track(np.column_stack(columns))


def simplify_track(track: Track, tolerance_m: float) -> Track:
    """Drop vertices with the Douglas-Peucker algorithm. The result has no elevations."""
    line = shapely.LineString(project_to_plane(track.coordinates))
    simplified = line.simplify(tolerance_m, preserve_topology=False)
    return Track.from_points(project_to_degrees(shapely.get_coordinates(simplified)).tolist())


def encode_track(track: Track) -> str:
    """Return the encoded polyline of `track`, at precision 5."""
    return str(polyline.encode(track.coordinates.tolist()))


@lru_cache(maxsize=256)
def decode_track(geometry: str) -> Track:
    """Building a package needs each stage's track five times. The points are read-only."""
    track = Track.from_points(polyline.decode(geometry))
    track.points.flags.writeable = False
    return track
