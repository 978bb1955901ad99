"""What a source declares, and what reading one file yields."""

import datetime as dt
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple

from vieiro.content.schemas import Source
from vieiro.database import Base
from vieiro.importers.rows import Row, normalize_column_name
from vieiro.importers.schemas import FileReport
from vieiro.resources.schemas import Dataset, Record, ResourceFields


class Publisher(NamedTuple):
    id: str
    name: str
    licence: str
    credit: str
    url: str | None = None

    def build_source(self, date: dt.date) -> Source:
        return Source(**self._asdict(), date=date)


class Place(NamedTuple):
    fields: ResourceFields
    external_ids: tuple[str, ...] = ()


class PhotoEntry(NamedTuple):
    """A row of a photo manifest. `subject` locates a photo that has no resource or stage."""

    location: str
    file_name: str
    credit: str
    resource_id: str
    stage_id: str
    subject: str


@dataclass(frozen=True, kw_only=True)
class Format:
    """A file is in this format when it has all of `required_columns`.

    `convert_row` returns None for a row of no use to a pilgrim and raises RowError for a bad one.
    """

    name: str
    publisher: Publisher | None
    required_columns: tuple[str, ...]
    # Declared for a file that a person writes, where any other column may be a misspelt one.
    optional_columns: tuple[str, ...] | None = None
    column_aliases: Mapping[str, str] = field(default_factory=dict)
    get_key: Callable[[Row], str]
    convert_row: Callable[[Row], Place | PhotoEntry | Base | None]
    # The dataset of the places that `convert_row` returns.
    dataset: Dataset | None = None
    # The publisher's file lists every place, so a row that leaves it has closed.
    lists_every_place: bool = False

    def resolve_column(self, name: str) -> str:
        column = normalize_column_name(name)
        return self.column_aliases.get(column, column)

    def list_missing_columns(self, header: Iterable[str]) -> list[str]:
        columns = set(map(self.resolve_column, header))
        return [column for column in self.required_columns if column not in columns]

    def list_unknown_columns(self, columns: Iterable[str]) -> list[str]:
        if self.optional_columns is None:
            return []
        return sorted(set(columns) - {"", *self.required_columns, *self.optional_columns})


class Table(NamedTuple):
    format: Format
    rows: Iterable[Row]
    # The edition's date, when the file states one.
    stated_date: dt.date | None = None


@dataclass(kw_only=True)
class FileContent:
    report: FileReport
    source: Source | None
    format: Format | None = None
    stated_date: dt.date | None = None
    records: list[Record] = field(default_factory=list)
    # Tracks, boundaries, settlements and identifier links, as unsaved model instances.
    reference_rows: list[Base] = field(default_factory=list)
    photos: list[PhotoEntry] = field(default_factory=list)
    rejected_keys: set[str] = field(default_factory=set)
    has_unidentified_rows: bool = False
