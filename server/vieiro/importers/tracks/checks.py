"""Checks imported tracks against the catalog."""

from collections.abc import Mapping

from vieiro.catalog.schemas import CatalogStage
from vieiro.content.validation import MAX_END_TOWN_OFFSET_M
from vieiro.geo.distance import haversine_m
from vieiro.geo.track import Track
from vieiro.importers.tracks.service import TrackMismatchError, build_stage_track


def check_stage_track(tracks: Mapping[str, Track], stage: CatalogStage) -> bool:
    """Return whether `tracks` cover `stage`. Raises TrackMismatchError if they do not fit it."""
    track = build_stage_track(tracks, stage.track_slices)
    if track is None:
        return False
    for index, verb in [(0, "start"), (-1, "end")]:
        town = stage.villages[index]
        offset_m = haversine_m(track.coordinates[index], (town.lat, town.lng))
        if offset_m > MAX_END_TOWN_OFFSET_M:
            raise TrackMismatchError(
                [stage.track_slices[index].track_id],
                f"stage {stage.id} would {verb} {offset_m / 1000:.1f} km from {town.name}",
            )
    return True
