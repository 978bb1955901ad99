"""Stores source records and their sources."""

from collections.abc import Collection, Iterable
from typing import Any, NamedTuple

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from vieiro.content.schemas import Source
from vieiro.resources.models import RecordRow, SourceRow
from vieiro.resources.schemas import Dataset, Record


class RecordChanges(NamedTuple):
    added_keys: set[str]
    updated_keys: set[str]
    # Active records of the dataset that were not among the stored ones.
    absent_keys: set[str]


def store_source(session: Session, source: Source) -> None:
    """Insert or update `source`. Its date never moves back."""
    row = session.get(SourceRow, source.id)
    date = max(source.date, row.date) if row else source.date
    url = source.url or (row.url if row else None)
    session.merge(SourceRow(**source.model_dump() | {"date": date, "url": url}))


def store_records(session: Session, dataset: Dataset, records: Iterable[Record]) -> RecordChanges:
    """Insert or update `records`. An unchanged record keeps its earlier date."""
    query = select(
        RecordRow.key,
        RecordRow.fields,
        RecordRow.external_ids,
        RecordRow.source_ids,
        RecordRow.is_retired,
    ).where(RecordRow.dataset_id == dataset.id)
    stored_rows = {row.key: row for row in session.execute(query)}
    absent_keys = {key for key, row in stored_rows.items() if not row.is_retired}
    inserts: list[dict[str, Any]] = []
    updates: list[dict[str, Any]] = []
    for record in records:
        absent_keys.discard(record.key)
        fields = record.fields.to_json()
        external_ids, source_ids = list(record.external_ids), list(record.source_ids)
        stored_row = stored_rows.get(record.key)
        if stored_row == (record.key, fields, external_ids, source_ids, False):
            continue
        (inserts if stored_row is None else updates).append(
            {
                "dataset_id": dataset.id,
                "key": record.key,
                "source_ids": source_ids,
                "authority": dataset.authority,
                "date": record.date,
                "fields": fields,
                "external_ids": external_ids,
                "fixed_id": record.fixed_id,
                "is_retired": False,
            }
        )
    if inserts:
        session.execute(insert(RecordRow), inserts)
    if updates:
        session.execute(update(RecordRow), updates)
    return RecordChanges(
        {row["key"] for row in inserts}, {row["key"] for row in updates}, absent_keys
    )


def retire_records(session: Session, dataset: Dataset, keys: Collection[str]) -> None:
    """Leave records out of the merge. A record that returns regains its resource id."""
    if keys:
        rows = [{"dataset_id": dataset.id, "key": key, "is_retired": True} for key in keys]
        session.execute(update(RecordRow), rows)
