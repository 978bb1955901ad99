"""Reads the catalog's hostels, health centres, sights and places to eat and stay."""

import datetime as dt
from collections.abc import Iterator
from pathlib import Path

from vieiro.catalog.entries import ResourceEntry, ResourceFile, SourceEntry
from vieiro.catalog.files import (
    CatalogError,
    list_files,
    read_file,
    require_known_ids,
    validate_document,
)
from vieiro.catalog.schemas import CatalogResource
from vieiro.resources.categories import RESOURCE_TYPES
from vieiro.resources.opening_hours import parse_opening_hours
from vieiro.schemas import LocalizedText


def read_resources(directory: Path, sources: list[SourceEntry]) -> list[CatalogResource]:
    source_dates = {source.id: source.date for source in sources}
    resources: dict[str, CatalogResource] = {}
    for path in list_files(directory / "resources"):
        for field_prefix, entry in read_resource_entries(path):
            if entry.id in resources:
                raise CatalogError(path, f"{field_prefix}id", f"duplicate id {entry.id}")
            require_known_ids(path, f"{field_prefix}source_ids", entry.source_ids, source_dates)
            resources[entry.id] = build_resource(entry, source_dates[entry.source_ids[0]])

    for path in list_files(directory / "texts" / "sights"):
        for resource_id, description in read_file(path, dict[str, LocalizedText]).items():
            require_known_ids(path, resource_id, [resource_id], resources)
            resources[resource_id].description = description
    return list(resources.values())


def read_resource_entries(path: Path) -> Iterator[tuple[str, ResourceEntry]]:
    """Yields each entry with the file's defaults applied, and its prefix for error messages."""
    resource_file = read_file(path, ResourceFile)
    for index, fields in enumerate(resource_file.resources):
        field_prefix = f"resources.{fields.get('id', index)}."
        document = resource_file.defaults | fields
        yield field_prefix, validate_document(path, document, ResourceEntry, field_prefix)


def build_resource(entry: ResourceEntry, source_date: dt.date) -> CatalogResource:
    return CatalogResource(
        **entry.model_dump(exclude={"name", "phones", "opening_hours"}),
        type=RESOURCE_TYPES[entry.category],
        name={"gl": entry.name},
        description={},
        phone=entry.phones[0] if entry.phones else None,
        other_phones=entry.phones[1:] or None,
        opening_hours={},
        schedule=parse_opening_hours(entry.opening_hours) if entry.opening_hours else None,
        photo_urls=[],
        placements=[],
        updated_at=dt.datetime.combine(source_date, dt.time(), dt.UTC),
    )
