"""Derives a stage's line, profile and village km marks."""

from dataclasses import dataclass, replace

import numpy as np

from vieiro.content.models import StageRow
from vieiro.content.schemas import Village
from vieiro.content.vocabulary import TrackQuality
from vieiro.geo.elevation import compute_climb, sample_elevations
from vieiro.geo.index import project_onto_track
from vieiro.geo.track import Track, densify_track, encode_track, simplify_track, slice_track

SIMPLIFY_TOLERANCE_M = 2
# The limit is 100 m. Rounding to five decimals can lengthen a segment by 1.4 m.
MAX_VERTEX_SPACING_M = 98
ELEVATION_SAMPLE_SPACING_KM = 0.1
# A village is projected near its catalog km mark, because a track may pass it twice.
VILLAGE_SEARCH_RADIUS_M = 1500
KM_DECIMALS = 2


@dataclass(frozen=True, kw_only=True)
class StageLine:
    track_quality: TrackQuality
    geometry: str
    track_km: float
    villages: list[Village]
    elevations_m: list[int]
    ascent_m: int | None
    descent_m: int | None
    max_elevation_m: int | None


def build_approximate_line(stage: StageRow) -> StageLine:
    return StageLine(
        track_quality="approximate",
        geometry=encode_dense_track(Track.from_points(stage.approximate_line)),
        track_km=stage.track_km,
        villages=[Village.model_validate(village) for village in stage.villages],
        elevations_m=interpolate_profile(stage.approximate_profile, stage.track_km),
        ascent_m=stage.ascent_m,
        descent_m=stage.descent_m,
        max_elevation_m=stage.max_elevation_m,
    )


def build_surveyed_line(stage: StageRow, track: Track) -> StageLine:
    """A track without elevations keeps the catalog's profile and climb."""
    approximate_line = build_approximate_line(stage)
    track_km = round(track.length_m / 1000, KM_DECIMALS)
    line = replace(
        approximate_line,
        track_quality="surveyed",
        geometry=encode_dense_track(simplify_track(track, SIMPLIFY_TOLERANCE_M)),
        track_km=track_km,
        villages=project_villages(approximate_line.villages, track),
    )
    if not track.has_elevations:
        return line
    climb = compute_climb(track.elevations_m.tolist())
    return replace(
        line,
        elevations_m=sample_elevations(track, count_elevation_samples(track_km)),
        ascent_m=climb.ascent_m,
        descent_m=climb.descent_m,
        max_elevation_m=round(track.elevations_m.max()),
    )


def encode_dense_track(track: Track) -> str:
    return encode_track(densify_track(track, MAX_VERTEX_SPACING_M))


def count_elevation_samples(track_km: float) -> int:
    return max(2, round(track_km / ELEVATION_SAMPLE_SPACING_KM) + 1)


def interpolate_profile(profile: list[list[float]], track_km: float) -> list[int]:
    """Resamples (km, elevation_m) pairs evenly. Fewer than two pairs give no profile."""
    if len(profile) < 2:
        return []
    marks_km, elevations_m = np.transpose(profile)
    sample_marks_km = np.linspace(0, track_km, count_elevation_samples(track_km))
    return [round(value) for value in np.interp(sample_marks_km, marks_km, elevations_m).tolist()]


def project_villages(villages: list[Village], track: Track) -> list[Village]:
    """Moves the km marks onto track: from 0 to its length, and never decreasing."""
    metres_per_catalog_km = track.length_m / villages[-1].km
    marks_m = [0.0]
    for village in villages[1:-1]:
        expected_m = village.km * metres_per_catalog_km
        start_m = max(0.0, expected_m - VILLAGE_SEARCH_RADIUS_M)
        window = slice_track(track, start_m, expected_m + VILLAGE_SEARCH_RADIUS_M)
        distances_along_m, _ = project_onto_track(window, [(village.lat, village.lng)])
        marks_m.append(max(marks_m[-1], start_m + float(distances_along_m[0])))
    marks_m.append(track.length_m)
    return [
        village.model_copy(update={"km": round(mark_m / 1000, KM_DECIMALS)})
        for village, mark_m in zip(villages, marks_m, strict=True)
    ]
