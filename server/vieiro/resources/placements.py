"""Places resources on the stages that pass within 2 km of them."""

from collections.abc import Sequence

import numpy as np

from vieiro.content.schemas import Placement, Stage
from vieiro.geo.distance import FloatArray
from vieiro.geo.index import TrackIndex, project_onto_track
from vieiro.geo.track import Track, decode_track

MAX_DISTANCE_FROM_TRACK_M = 2000


def compute_placements(
    stages: Sequence[Stage], coordinates: Sequence[tuple[float, float]]
) -> list[list[Placement]]:
    """Return the placements of each (lat, lng), in the order of `stages`."""
    tracks = {stage.id: decode_track(stage.geometry) for stage in stages}
    scales = {stage.id: _build_km_scale(stage, tracks[stage.id]) for stage in stages}
    return [
        [
            Placement(
                stage_id=stage_id,
                distance_along_route_km=round(float(np.interp(mark_m, *scales[stage_id])), 2),
                distance_from_track_m=round(offset_m),
            )
            for stage_id, mark_m, offset_m in projections
        ]
        for projections in TrackIndex(tracks).find_nearby_tracks(
            coordinates, MAX_DISTANCE_FROM_TRACK_M
        )
    ]


def _build_km_scale(stage: Stage, track: Track) -> tuple[FloatArray, FloatArray]:
    """Pair distances along `track` with km along the route.

    An approximate line is shorter than the walk, so its villages' km marks calibrate it.
    """
    villages = stage.villages[1:-1] if stage.track_quality == "approximate" else []
    coordinates = np.array([(village.lat, village.lng) for village in villages]).reshape(-1, 2)
    village_marks_m, _ = project_onto_track(track, coordinates)
    marks_m = np.maximum.accumulate([0, *village_marks_m, track.length_m])
    marks_km = np.array([0, *(village.km for village in villages), stage.track_km])
    return marks_m, stage.start_km + marks_km
