"""Reads the tagged objects of an OpenStreetMap extract as rows."""

import datetime as dt
from collections.abc import Iterator, Sequence
from pathlib import Path
from statistics import fmean

import osmium
import osmium.filter

from vieiro.importers import limits
from vieiro.importers.errors import FileError
from vieiro.importers.formats import Format, Table
from vieiro.importers.rows import Row
from vieiro.importers.sources.osm import EXTRACT_FORMAT
from vieiro.importers.sources.osm_tags import CATEGORIES_BY_TAG


def read_osm_extract(path: Path, _formats: Sequence[Format]) -> Table:
    limits.check_file_size(path, limits.MAX_OSM_BYTES)
    file = osmium.io.File(str(path), path.suffix.lower().removeprefix("."))
    try:
        timestamp = osmium.FileProcessor(file).header.get("osmosis_replication_timestamp")
        date = dt.datetime.fromisoformat(timestamp).date() if timestamp else None
        return Table(EXTRACT_FORMAT, list(_build_rows(file)), date)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise FileError(f"the file is not a valid OpenStreetMap extract: {error}") from error


def _build_rows(file: osmium.io.File) -> Iterator[Row]:
    tag_filter = osmium.filter.TagFilter(*CATEGORIES_BY_TAG)
    processor = osmium.FileProcessor(file).with_areas(tag_filter).with_filter(tag_filter)
    for item in processor:
        if isinstance(item, osmium.osm.Node):
            osm_id, locations = f"node/{item.id}", [item.location]
        elif isinstance(item, osmium.osm.Way):
            osm_id, locations = f"way/{item.id}", [node.location for node in item.nodes]
        elif isinstance(item, osmium.osm.Area) and not item.from_way():
            osm_id = f"relation/{item.orig_id()}"
            locations = [node.location for ring in item.outer_rings() for node in ring]
        else:
            continue
        values: dict[str, object] = {**dict(item.tags), "osm_id": osm_id}
        if points := {(location.lat, location.lon) for location in locations if location.valid()}:
            values["latitude"] = fmean(lat for lat, _ in points)
            values["longitude"] = fmean(lng for _, lng in points)
        yield Row(osm_id, values)
