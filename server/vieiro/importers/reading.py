"""Turns one file into its content, without touching the database."""

import datetime as dt
from collections.abc import Callable, Sequence
from pathlib import Path

from pydantic import ValidationError

from vieiro.importers.errors import FileError, RowError, UnrecognisedFileError
from vieiro.importers.formats import FileContent, Format, PhotoEntry, Place, Table
from vieiro.importers.json_files import read_json
from vieiro.importers.limits import MAX_ROW_COUNT
from vieiro.importers.osm_extracts import read_osm_extract
from vieiro.importers.rows import Row
from vieiro.importers.schemas import FileReport, RejectedRow
from vieiro.importers.sources.publishers import CNIG
from vieiro.importers.sources.registry import FORMATS
from vieiro.importers.spreadsheets import read_csv, read_xlsx
from vieiro.importers.tracks.files import read_track_file
from vieiro.importers.tracks.models import SourceTrackRow
from vieiro.importers.tracks.service import encode_points, get_track_id
from vieiro.resources.schemas import Record

_TRACK_SUFFIXES = (".kml", ".kmz", ".gpx")
_TABLE_READERS: dict[str, Callable[[Path, Sequence[Format]], Table]] = {
    ".csv": read_csv,
    ".tsv": read_csv,
    ".xlsx": read_xlsx,
    ".json": read_json,
    ".geojson": read_json,
    ".osm": read_osm_extract,
    ".pbf": read_osm_extract,
}
SUPPORTED_SUFFIXES = (*_TRACK_SUFFIXES, *_TABLE_READERS)


def read_file(path: Path, file_name: str) -> FileContent:
    """A file that states no date is dated by its modification time. Raises FileError."""
    suffix = path.suffix.lower()
    if suffix not in SUPPORTED_SUFFIXES:
        raise UnrecognisedFileError(f"the extension is not one of {' '.join(SUPPORTED_SUFFIXES)}")
    if path.stat().st_size == 0:
        raise FileError("the file is empty")
    modified_date = dt.datetime.fromtimestamp(path.stat().st_mtime, dt.UTC).date()
    if suffix in _TRACK_SUFFIXES:
        return _read_track(path, file_name, modified_date)
    table = _TABLE_READERS[suffix](path, FORMATS)
    return _read_table(table, file_name, table.stated_date or modified_date)


def _read_track(path: Path, file_name: str, date: dt.date) -> FileContent:
    track = read_track_file(path)
    report = FileReport(file_name=file_name, format_name="Track")
    if not track.has_elevations:
        report.warnings.append("the elevations are missing or implausible and were left out")
    row = SourceTrackRow(id=get_track_id(path.stem), points=encode_points(track))
    return FileContent(report=report, source=CNIG.build_source(date), reference_rows=[row])


def _read_table(table: Table, file_name: str, date: dt.date) -> FileContent:
    publisher = table.format.publisher
    content = FileContent(
        report=FileReport(file_name=file_name, format_name=table.format.name),
        source=publisher.build_source(date) if publisher else None,
        format=table.format,
        stated_date=table.stated_date,
    )
    locations_by_key: dict[str, str] = {}
    columns: set[str] = set()
    row_count = 0
    for row_count, row in enumerate(table.rows, start=1):
        if row_count > MAX_ROW_COUNT:
            raise FileError(f"the file has more than {MAX_ROW_COUNT} rows")
        _read_row(row, table.format, content, locations_by_key)
        columns.update(row.values)
    for column in table.format.list_unknown_columns(columns):
        content.report.warnings.append(f"the column {column} is unknown and was left out")
    rejected_rows = content.report.rejected_rows
    if row_count == 0:
        content.report.warnings.append("the file has no rows")
    elif len(rejected_rows) == row_count:
        first_row = rejected_rows[0]
        raise FileError(f"every row is rejected; {first_row.location}: {first_row.reason}")
    return content


def _read_row(
    row: Row, file_format: Format, content: FileContent, locations_by_key: dict[str, str]
) -> None:
    key = None
    try:
        if row.problem:
            raise RowError(row.problem)
        key = file_format.get_key(row)
        item = file_format.convert_row(row)
        if isinstance(item, Place) and key in locations_by_key:
            raise RowError(f"the row has the same identifier as {locations_by_key[key]}")
    except (RowError, ValidationError) as error:
        reason = _describe_error(error)
        content.report.rejected_rows.append(RejectedRow(location=row.location, reason=reason))
        if key is None:
            content.has_unidentified_rows = True
        else:
            content.rejected_keys.add(key)
        return

    if item is None or key in locations_by_key:
        content.report.ignored_count += 1
        return
    locations_by_key[key] = row.location
    if isinstance(item, Place):
        assert content.source is not None
        source = content.source
        content.records.append(
            Record(key, item.fields, (source.id,), source.date, item.external_ids)
        )
    elif isinstance(item, PhotoEntry):
        content.photos.append(item)
    else:
        content.reference_rows.append(item)


def _describe_error(error: RowError | ValidationError) -> str:
    if isinstance(error, RowError):
        return str(error)
    first_error = error.errors()[0]
    return f"{first_error['loc'][0]}: {first_error['msg']}"
