"""Reads GeoJSON feature collections, and JSON objects that wrap one list of rows."""

import datetime as dt
import json
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any

from vieiro.importers import limits
from vieiro.importers.errors import FileError, UnrecognisedFileError
from vieiro.importers.formats import Format, Table
from vieiro.importers.rows import Row
from vieiro.importers.spreadsheets import read_text

_LIST_KEYS = ("features", "albergues")
_DATE_KEY = "generado"
_SAMPLE_SIZE = 50


def read_json(path: Path, formats: Sequence[Format]) -> Table:
    limits.check_file_size(path, limits.MAX_JSON_BYTES)
    try:
        document = json.loads(read_text(path))
    except (json.JSONDecodeError, RecursionError) as error:
        raise FileError(f"the file is not valid JSON: {error}") from error
    lists = [document.get(key) for key in _LIST_KEYS] if isinstance(document, dict) else []
    items = next((value for value in lists if isinstance(value, list)), [])
    header = {name for item in items[:_SAMPLE_SIZE] for name in _flatten_item(item)}
    for file_format in formats:
        if not file_format.list_missing_columns(header):
            return Table(file_format, _build_rows(file_format, items), _get_date(document))
    raise UnrecognisedFileError("no importer knows its properties")


def _get_date(document: dict[str, Any]) -> dt.date | None:
    try:
        return dt.date.fromisoformat(str(document[_DATE_KEY])) if _DATE_KEY in document else None
    except ValueError as error:
        raise FileError(f"{_DATE_KEY}: {error}") from error


def _flatten_item(item: object) -> dict[str, Any]:
    """Return a feature's properties with its id and position or boundary; a plain row as it is."""
    if not isinstance(item, dict):
        return {}
    if not isinstance(item.get("properties"), dict):
        return item
    values = {"feature_id": item.get("id"), **item["properties"]}
    match item.get("geometry"):
        case {"type": "Point", "coordinates": [lng, lat, *_]}:
            values.update(longitude=lng, latitude=lat)
        case {"type": "Polygon" | "MultiPolygon"} as boundary:
            values.update(boundary=boundary)
    return values


def _build_rows(file_format: Format, items: list[object]) -> Iterator[Row]:
    for number, item in enumerate(items, start=1):
        values = _flatten_item(item).items()
        yield Row(
            f"feature {number}", {file_format.resolve_column(name): value for name, value in values}
        )
