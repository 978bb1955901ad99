"""Keeps editors' corrections when the catalog is loaded again.

A row stores its current values in columns and, in catalog_values, what the catalog last said about
the editable ones. A value that differs from catalog_values is a correction.
"""

from typing import Any, ClassVar

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.content.revisions import RevisedRow
from vieiro.schemas import ApiModel

JsonObject = dict[str, Any]


class EditableFields(ApiModel):
    # Fields that are only valid together: correcting one keeps the others of its group too.
    linked_fields: ClassVar[tuple[tuple[str, ...], ...]] = ()


class CorrectableRow(RevisedRow):
    __abstract__ = True

    catalog_values: Mapped[JsonObject] = mapped_column(JSON, default=dict)


def merge_catalog_fields(row: CorrectableRow, catalog_fields: EditableFields) -> JsonObject:
    """Returns the column values that apply catalog_fields to row, except where it is corrected."""
    schema = type(catalog_fields)
    incoming = catalog_fields.model_dump(mode="json")
    if not row.catalog_values:
        return {**catalog_fields.model_dump(), "catalog_values": incoming}

    current = schema.model_validate(row).model_dump(mode="json")
    merged = merge_values(current, row.catalog_values, incoming)
    for names in schema.linked_fields:
        if any(current[name] != row.catalog_values.get(name) for name in names):
            merged |= {name: current[name] for name in names}
    return {**schema.model_validate(merged).model_dump(), "catalog_values": incoming}


def merge_values(current: JsonObject, previous: JsonObject, incoming: JsonObject) -> JsonObject:
    """Three-way merge. It recurses, so that correcting one language leaves the others updatable."""
    merged = {}
    for key in incoming | current:
        if isinstance(current.get(key), dict):
            merged[key] = merge_values(current[key], previous.get(key, {}), incoming.get(key, {}))
            continue
        winner = incoming if current.get(key) == previous.get(key) else current
        if key in winner:
            merged[key] = winner[key]
    return merged
