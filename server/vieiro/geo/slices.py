"""The catalog's notation for the parts of publishers' track files that make up a stage."""

import re
from typing import NamedTuple

_SLICE_PATTERN = re.compile(r"(-?)(\w+):(\d+(?:\.\d+)?):(\d+(?:\.\d+)?)")


class TrackSlice(NamedTuple):
    """A km range along a source track, measured after reversal when `is_reversed`."""

    track_id: str
    start_km: float
    end_km: float
    is_reversed: bool = False


def parse_track_slices(text: str) -> list[TrackSlice]:
    """Parse space-separated `ID:from:to` items. A leading `-` reverses the track."""
    return [_parse_track_slice(item) for item in text.split()]


def _parse_track_slice(item: str) -> TrackSlice:
    match = _SLICE_PATTERN.fullmatch(item)
    if match is None or float(match[3]) >= float(match[4]):
        raise ValueError(f"track slice {item!r} is not ID:from:to with from < to")
    return TrackSlice(match[2], float(match[3]), float(match[4]), is_reversed=match[1] == "-")
