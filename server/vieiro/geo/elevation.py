"""Ascent, descent and elevation profiles."""

from collections.abc import Iterable
from typing import NamedTuple

import numpy as np

from vieiro.geo.track import Track, interpolate_points

CLIMB_THRESHOLD_M = 5.0


class Climb(NamedTuple):
    ascent_m: int
    descent_m: int


def compute_climb(elevations_m: Iterable[float]) -> Climb:
    """Sum the elevation changes, ignoring noise of less than CLIMB_THRESHOLD_M."""
    ascent_m = descent_m = 0.0
    reference_m: float | None = None
    for elevation_m in elevations_m:
        if reference_m is None:
            reference_m = elevation_m
        change_m = elevation_m - reference_m
        if abs(change_m) >= CLIMB_THRESHOLD_M:
            ascent_m += max(change_m, 0)
            descent_m += max(-change_m, 0)
            reference_m = elevation_m
    return Climb(round(ascent_m), round(descent_m))


def sample_elevations(track: Track, sample_count: int) -> list[int]:
    """Return evenly spaced elevations, both ends included; empty if `track` has none."""
    if not track.has_elevations:
        return []
    points = interpolate_points(track, np.linspace(0, track.length_m, sample_count))
    return [round(elevation_m) for elevation_m in points[:, 2].tolist()]
