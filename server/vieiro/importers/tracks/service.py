"""Stores imported tracks and cuts the stages' lines from them."""

import re
from collections.abc import Mapping, Sequence

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.catalog.entries import TrackSlice
from vieiro.errors import InvalidInputError
from vieiro.geo.distance import haversine_m
from vieiro.geo.track import Track, join_tracks, reverse_track, slice_track
from vieiro.importers.tracks.models import SourceTrackRow

# Publishers measure on the ellipsoid, which differs from haversine by up to 0.3%.
SLICE_LENGTH_TOLERANCE = 0.01
MAX_JOIN_GAP_M = 500

_POINT_DTYPE = "<f8"
_CNIG_ID_PATTERN = re.compile(r"([a-z]{2})(\d\d[a-z])[_-](\d\d[a-z])", re.IGNORECASE)


class TrackMismatchError(InvalidInputError):
    """A track's line does not agree with the catalog's slices of it."""

    def __init__(self, track_ids: list[str], problem: str) -> None:
        super().__init__(f"track {track_ids[0]}: coordinates: {problem}")
        self.track_ids = track_ids


def get_track_id(file_stem: str) -> str:
    """Return the CNIG id that starts `file_stem`, such as ES01c_26a, or else the whole stem."""
    match = _CNIG_ID_PATTERN.match(file_stem)
    return f"{match[1].upper()}{match[2].lower()}_{match[3].lower()}" if match else file_stem


def load_source_tracks(session: Session) -> dict[str, Track]:
    return {
        row.id: Track(np.frombuffer(row.points, dtype=_POINT_DTYPE).reshape(-1, 3))
        for row in session.scalars(select(SourceTrackRow))
    }


def encode_points(track: Track) -> bytes:
    return track.points.astype(_POINT_DTYPE).tobytes()


def build_stage_track(tracks: Mapping[str, Track], slices: Sequence[TrackSlice]) -> Track | None:
    """Return the stage's line, or None unless the track of every slice is in `tracks`.

    Raises TrackMismatchError when a slice does not fit its track or does not meet the next slice.
    """
    if not slices or any(item.track_id not in tracks for item in slices):
        return None
    parts = [_cut_slice(tracks[item.track_id], item) for item in slices]
    for index in range(1, len(parts)):
        gap_m = haversine_m(parts[index - 1].coordinates[-1], parts[index].coordinates[0])
        if gap_m > MAX_JOIN_GAP_M:
            track_ids = [slices[index].track_id, slices[index - 1].track_id]
            raise TrackMismatchError(
                track_ids,
                f"the catalog's slice starts {gap_m:.0f} m from its slice of {track_ids[1]}",
            )
    return join_tracks(parts)


def _cut_slice(track: Track, track_slice: TrackSlice) -> Track:
    if track_slice.to_km * 1000 > track.length_m * (1 + SLICE_LENGTH_TOLERANCE):
        raise TrackMismatchError(
            [track_slice.track_id],
            f"the line is {track.length_m / 1000:.2f} km long, "
            f"but the catalog uses it up to km {track_slice.to_km}",
        )
    oriented_track = reverse_track(track) if track_slice.reversed else track
    return slice_track(oriented_track, track_slice.from_km * 1000, track_slice.to_km * 1000)
