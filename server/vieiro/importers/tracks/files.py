"""Reads one track from a KML, KMZ or GPX file."""

import math
import re
import zipfile
import zlib
from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError

import numpy as np
from defusedxml import DefusedXmlException, ElementTree

from vieiro.geo.distance import haversine_m
from vieiro.geo.region import REGION_BOUNDS
from vieiro.geo.track import Track, join_tracks
from vieiro.importers import limits
from vieiro.importers.errors import FileError, UnrecognisedFileError
from vieiro.importers.tracks.service import MAX_JOIN_GAP_M

MIN_ELEVATION_M = -20
MAX_ELEVATION_M = 2500
MAX_SEGMENT_LENGTH_M = 20_000

# The field's name for an error message, then latitude, longitude and an optional elevation.
_PointText = tuple[str, list[str]]


def read_track_file(path: Path) -> Track:
    """Implausible elevations are dropped, for the whole track."""
    root = _parse_xml(_read_xml_bytes(path))
    lines = _list_gpx_lines(root) if root.tag.endswith("gpx") else _list_kml_lines(root)
    parts = [Track.from_points(map(_parse_point, line)) for line in lines if len(line) > 1]
    if not parts:
        raise FileError("coordinates: the file has no line with at least 2 points")
    for number, (previous, part) in enumerate(pairwise(parts), start=2):
        gap_m = haversine_m(previous.coordinates[-1], part.coordinates[0])
        if gap_m > MAX_JOIN_GAP_M:
            raise FileError(f"coordinates: line {number} starts {gap_m:.0f} m from the one before")
    track = join_tracks(parts)
    _check_coordinates(track)
    if not np.all(
        (track.elevations_m >= MIN_ELEVATION_M) & (track.elevations_m <= MAX_ELEVATION_M)
    ):
        return Track.from_points(track.coordinates.tolist())
    return track


def _check_coordinates(track: Track) -> None:
    if not any(REGION_BOUNDS.contains(lat, lng) for lat, lng in track.coordinates.tolist()):
        raise UnrecognisedFileError("coordinates: the track lies outside Galicia")
    segment_lengths_m = np.diff(track.distances_m)
    if segment_lengths_m.max() > MAX_SEGMENT_LENGTH_M:
        raise FileError(
            f"coordinates: point {segment_lengths_m.argmax() + 2} is "
            f"{segment_lengths_m.max() / 1000:.0f} km from the one before"
        )


def _read_xml_bytes(path: Path) -> bytes:
    limits.check_file_size(path, limits.MAX_TRACK_BYTES)
    if path.suffix.lower() != ".kmz":
        return path.read_bytes()
    limits.check_archive_size(path, limits.MAX_TRACK_BYTES)
    try:
        with zipfile.ZipFile(path) as archive:
            for name in archive.namelist():
                if name.lower().endswith(".kml"):
                    with archive.open(name) as member:
                        return member.read(limits.MAX_TRACK_BYTES)
    except (zipfile.BadZipFile, zlib.error, RuntimeError) as error:
        raise FileError(f"the archive cannot be read: {error}") from error
    raise FileError("the archive has no KML file")


def _parse_xml(content: bytes) -> Element:
    try:
        return ElementTree.fromstring(content)
    except DefusedXmlException as error:
        raise FileError("XML entity declarations are not accepted") from error
    except (ParseError, LookupError, ValueError) as error:
        raise FileError(f"the file is not valid XML: {error}") from error


def _list_kml_lines(root: Element) -> Iterator[list[_PointText]]:
    for element in root.iterfind(".//{*}LineString/{*}coordinates"):
        tuples = re.sub(r"\s*,\s*", ",", element.text or "").split()
        yield [_reorder_kml_point("coordinates", text.split(",")) for text in tuples]
    for element in root.iterfind(".//{*}Track"):
        yield [
            _reorder_kml_point("gx:coord", (item.text or "").split())
            for item in element.iterfind("{*}coord")
        ]


def _reorder_kml_point(field_name: str, values: list[str]) -> _PointText:
    return field_name, [*reversed(values[:2]), *values[2:]]


def _list_gpx_lines(root: Element) -> Iterator[list[_PointText]]:
    has_track = root.find(".//{*}trkpt") is not None
    line_tag, point_tag = ("trkseg", "trkpt") if has_track else ("rte", "rtept")
    for element in root.iterfind(f".//{{*}}{line_tag}"):
        yield [
            (
                point_tag,
                [point.get("lat", ""), point.get("lon", "")]
                + [item.text for item in point.iterfind("{*}ele") if item.text],
            )
            for point in element.iterfind(f"{{*}}{point_tag}")
        ]


def _parse_point(point_text: _PointText) -> list[float]:
    field_name, texts = point_text
    try:
        values = [float(text) for text in texts]
    except ValueError:
        values = []
    if len(values) not in (2, 3) or not all(map(math.isfinite, values)):
        raise FileError(
            f"{field_name}: {' '.join(texts)[:60]!r} is not a latitude, a longitude and an "
            "optional elevation"
        )
    return values
