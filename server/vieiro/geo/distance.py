"""Great-circle distances and a local planar projection."""

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float64]

EARTH_RADIUS_M = 6_371_008.8
_CENTRAL_MERIDIAN = -8.0


def haversine_m(start: ArrayLike, end: ArrayLike) -> FloatArray:
    """Return the distances between (lat, lng) pairs. `start` and `end` broadcast."""
    start_rad = np.radians(np.asarray(start, dtype=np.float64))
    end_rad = np.radians(np.asarray(end, dtype=np.float64))
    half_delta = (end_rad - start_rad) / 2
    haversine = (
        np.sin(half_delta[..., 0]) ** 2
        + np.cos(start_rad[..., 0]) * np.cos(end_rad[..., 0]) * np.sin(half_delta[..., 1]) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversine)))


def project_to_plane(coordinates: ArrayLike) -> FloatArray:
    """Convert (lat, lng) pairs to sinusoidal (x, y) metres. Galicia is distorted by under 1%."""
    lat, lng = np.asarray(coordinates, dtype=np.float64).reshape(-1, 2).T
    x = np.radians(lng - _CENTRAL_MERIDIAN) * np.cos(np.radians(lat))
    return np.column_stack([x * EARTH_RADIUS_M, np.radians(lat) * EARTH_RADIUS_M])


def build_planar_points(coordinates: ArrayLike) -> NDArray[np.object_]:
    """Return a Shapely point, in metres, for each (lat, lng) pair."""
    return np.asarray(shapely.points(project_to_plane(coordinates)))


def project_to_degrees(points: ArrayLike) -> FloatArray:
    """Invert `project_to_plane`."""
    x, y = np.asarray(points, dtype=np.float64).reshape(-1, 2).T / EARTH_RADIUS_M
    return np.column_stack([np.degrees(y), np.degrees(x / np.cos(y)) + _CENTRAL_MERIDIAN])
