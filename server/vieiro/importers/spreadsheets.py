"""Reads CSV and XLSX files: finds the header below any title rows and picks the format."""

import csv
import datetime as dt
import io
import re
import zipfile
import zlib
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from pathlib import Path
from typing import NamedTuple
from xml.etree.ElementTree import ParseError

import openpyxl

from vieiro.importers import limits
from vieiro.importers.errors import FileError, UnrecognisedFileError
from vieiro.importers.formats import Format, Table
from vieiro.importers.rows import Row, clean_text

DELIMITERS = ";,\t|"
MAX_TITLE_ROW_COUNT = 50

_ISO_DATE_PATTERN = re.compile(r"referencia\D{0,5}(\d{4}-\d\d-\d\d)", re.IGNORECASE)


class _Line(NamedTuple):
    number: int
    cells: list[str]


def read_csv(path: Path, formats: Sequence[Format]) -> Table:
    limits.check_file_size(path, limits.MAX_TABLE_BYTES)
    text = read_text(path)
    return _find_table([_read_csv_lines(text, delimiter) for delimiter in DELIMITERS], formats)


def read_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise FileError(
            f"the encoding is not UTF-8 (byte {error.start}); save the file as UTF-8"
        ) from error


def read_xlsx(path: Path, formats: Sequence[Format]) -> Table:
    """Reads the first sheet that has a known header."""
    limits.check_archive_size(path, limits.MAX_TABLE_BYTES)
    try:
        workbook = openpyxl.load_workbook(
            io.BytesIO(path.read_bytes()), read_only=True, data_only=True
        )
        sheets = [
            _read_sheet_lines(sheet.iter_rows(max_col=limits.MAX_COLUMN_COUNT, values_only=True))
            for sheet in workbook.worksheets
        ]
        table = _find_table(sheets, formats, is_grid=True)
        return table._replace(rows=list(table.rows))
    except FileError:
        raise
    except (KeyError, ValueError, ParseError, zipfile.BadZipFile, zlib.error) as error:
        raise FileError("the file is not a valid XLSX workbook") from error


def _read_csv_lines(text: str, delimiter: str) -> Iterator[_Line]:
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    try:
        for cells in reader:
            yield _Line(line_number, cells)
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise FileError(f"line {line_number}: {error}; check for an unclosed quote") from error


def _read_sheet_lines(rows: Iterable[tuple[object, ...]]) -> Iterator[_Line]:
    for number, values in enumerate(islice(rows, limits.MAX_ROW_COUNT * 3), start=1):
        cells = ["" if value is None else clean_text(value) for value in values]
        while cells and not cells[-1]:
            cells.pop()
        yield _Line(number, cells)


def _find_table(
    readings: Iterable[Iterator[_Line]], formats: Sequence[Format], *, is_grid: bool = False
) -> Table:
    """`readings` are the alternatives in which the header may be: delimiters or sheets."""
    reason = "no importer knows its columns"
    for lines in readings:
        title = ""
        for line in islice(lines, MAX_TITLE_ROW_COUNT):
            for file_format in formats:
                missing_columns = file_format.list_missing_columns(line.cells)
                if not missing_columns:
                    rows = _build_rows(file_format, line.cells, lines, is_grid)
                    return Table(file_format, rows, _find_reference_date(title))
                if len(missing_columns) == 1 and len(file_format.required_columns) > 3:
                    reason = f"it lacks the column {missing_columns[0]} of {file_format.name}"
            title += " ".join(line.cells)
    raise UnrecognisedFileError(reason)


def _find_reference_date(title: str) -> dt.date | None:
    match = _ISO_DATE_PATTERN.search(title)
    try:
        return dt.date.fromisoformat(match[1]) if match else None
    except ValueError as error:
        raise FileError(f"the reference date in the title is invalid: {error}") from error


def _build_rows(
    file_format: Format, header: list[str], lines: Iterator[_Line], is_grid: bool
) -> Iterator[Row]:
    columns = [file_format.resolve_column(cell) for cell in header]
    for column, count in Counter(filter(None, columns)).items():
        if count > 1:
            raise FileError(f"the header has the column {column} {count} times")
    named_column_count = max(index for index, column in enumerate(columns) if column) + 1
    for number, cells in lines:
        if not any(cell.strip() for cell in cells) or cells == header:
            continue
        has_extra_values = any(cell.strip() for cell in cells[named_column_count:])
        is_misaligned = not is_grid and len(cells) not in (len(columns), named_column_count)
        if has_extra_values or is_misaligned:
            # The values are withheld: shifted fields can put personal data in any column.
            problem = f"the row has {len(cells)} fields and the header has {len(columns)}"
            yield Row(f"line {number}", {}, problem)
        else:
            yield Row(f"line {number}", dict(zip(columns, cells, strict=False)))
