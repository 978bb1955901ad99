"""Rebuilds the resources from the active source records."""

from collections.abc import Iterator, Mapping
from typing import Any

import numpy as np
from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from vieiro.garbage_collection import pause_garbage_collection
from vieiro.resources.candidates import Candidate
from vieiro.resources.identifiers import assign_resource_ids
from vieiro.resources.matching import match_candidates
from vieiro.resources.merging import merge_fields, sort_by_priority
from vieiro.resources.models import IdentifierLinkRow, PhotoRow, RecordRow, ResourceRow
from vieiro.resources.schemas import ResourceFields
from vieiro.resources.text import Speller, fold_text
from vieiro.resources.towns import TownLocator

Clusters = Mapping[str, list[Candidate]]


@pause_garbage_collection()
def rebuild_resources(session: Session) -> Clusters:
    """Match and merge every record, write what changed, and return the records by resource id.

    The caller holds `lock_content`.
    """
    candidates = _load_candidates(session)
    links = {row.external_id: row.linked_external_id for row in session.query(IdentifierLinkRow)}
    rows = {row.id: row for row in session.scalars(select(ResourceRow))}
    clusters = assign_resource_ids(
        match_candidates(candidates, links), rows, _load_retired_ids(session)
    )

    new_rows = []
    for resource_id, fields in _merge_clusters(session, clusters):
        values = _build_row_values(clusters[resource_id], fields)
        if row := rows.get(resource_id):
            _update_row(row, values)
        else:
            query_values = build_query_values(fields)
            new_rows.append({"id": resource_id, **values, **query_values})
    if new_rows:
        session.execute(insert(ResourceRow), new_rows)
    _retire_resources(session, rows, clusters)
    _store_record_assignments(session, clusters)
    session.flush()
    return clusters


def build_query_values(fields: ResourceFields) -> dict[str, Any]:
    """Return the values of the columns by which resources are filtered and searched."""
    texts = [fields.signposted_name, *(fields.aliases or []), fields.town or ""]
    return {"category": fields.category, "search_text": fold_text(" ".join(texts))}


def refresh_query_columns(row: ResourceRow) -> None:
    for column_name, value in build_query_values(row.build_fields()).items():
        setattr(row, column_name, value)


def _load_candidates(session: Session) -> list[Candidate]:
    columns = [getattr(RecordRow, name) for name in Candidate.__dataclass_fields__]
    query = select(*columns).where(~RecordRow.is_retired).execution_options(yield_per=5000)
    candidates = []
    for row in session.execute(query):
        values = row._asdict()
        values["fields"] = ResourceFields.model_validate(row.fields)
        candidates.append(Candidate(**values))
    return sorted(candidates, key=lambda candidate: (candidate.dataset_id, candidate.key))


def _load_retired_ids(session: Session) -> dict[str, str]:
    """Return the resource id of each retired record, by external id."""
    query = select(RecordRow.external_ids, RecordRow.resource_id).where(RecordRow.is_retired)
    return {
        external_id: row.resource_id
        for row in session.execute(query.order_by(RecordRow.date, RecordRow.key))
        for external_id in row.external_ids
        if row.resource_id
    }


def _merge_clusters(session: Session, clusters: Clusters) -> Iterator[tuple[str, ResourceFields]]:
    locator = TownLocator(session)
    names = (item.fields.signposted_name for cluster in clusters.values() for item in cluster)
    speller = Speller(locator.list_place_names(), (name for name in names if not name.isupper()))
    merged_fields = [merge_fields(cluster, speller) for cluster in clusters.values()]
    coordinates = np.array([(item.lat, item.lng) for item in merged_fields]).reshape(-1, 2)
    towns = locator.find_towns(coordinates)
    for (resource_id, cluster), fields, town in zip(
        clusters.items(), merged_fields, towns, strict=True
    ):
        is_curated = any(item.authority == "curated" and item.fields.town for item in cluster)
        is_surveyed = any(item.authority in ("curated", "survey") for item in cluster)
        if not is_surveyed and locator.is_far_from_municipality(
            fields.lat, fields.lng, fields.town or ""
        ):
            # The register geocoded a namesake elsewhere: the app must not give directions to it.
            fields.approximate_position = True
        elif not is_curated:
            # A register states only the municipality, which a close village refines.
            fields.town = town or fields.town
        yield resource_id, fields


def _build_row_values(cluster: list[Candidate], fields: ResourceFields) -> dict[str, Any]:
    source_ids = [source_id for item in sort_by_priority(cluster) for source_id in item.source_ids]
    return {
        "merged_fields": fields.to_json(),
        "source_ids": list(dict.fromkeys(source_ids)),
        "source_date": max(item.date for item in cluster),
        "is_curated": any(item.authority == "curated" for item in cluster),
        "is_retired": False,
        "merged_into_id": None,
    }


def _update_row(row: ResourceRow, values: dict[str, Any]) -> None:
    if any(getattr(row, column_name) != value for column_name, value in values.items()):
        for column_name, value in values.items():
            setattr(row, column_name, value)
        refresh_query_columns(row)


def _retire_resources(
    session: Session, rows: Mapping[str, ResourceRow], clusters: Clusters
) -> None:
    """Retire the resources that have no record left, or whose records joined another."""
    successor_ids = {
        item.resource_id: resource_id
        for resource_id, cluster in clusters.items()
        for item in cluster
    }
    for row in rows.values():
        if row.id in clusters or row.is_retired:
            continue
        row.is_retired = True
        row.merged_into_id = successor_ids.get(row.id)
        if row.merged_into_id:
            successor = session.get_one(ResourceRow, row.merged_into_id)
            _transfer_edits(session, row, successor)
            # An editor who hid one of two visible duplicates meant to keep the other.
            if row.is_hidden and successor.id not in rows:
                successor.is_hidden = True
    # Readers follow merged_into_id only once, so it names the last successor.
    for row in rows.values():
        while (earlier := rows.get(row.merged_into_id or "")) and earlier.merged_into_id:
            row.merged_into_id = earlier.merged_into_id


def _transfer_edits(session: Session, row: ResourceRow, successor: ResourceRow) -> None:
    _transfer_photos(session, row, successor)
    if row.corrected_at is None:
        return
    successor.corrections = row.corrections | successor.corrections
    successor.corrected_at = max(row.corrected_at, successor.corrected_at or row.corrected_at)
    successor.revision += 1
    refresh_query_columns(successor)


def _transfer_photos(session: Session, row: ResourceRow, successor: ResourceRow) -> None:
    """A gallery holds each photo once, so one that the successor already has is dropped."""
    is_in_gallery = PhotoRow.resource_id == row.id
    successor_keys = select(PhotoRow.media_key).where(PhotoRow.resource_id == successor.id)
    session.execute(delete(PhotoRow).where(is_in_gallery, PhotoRow.media_key.in_(successor_keys)))
    session.execute(update(PhotoRow).where(is_in_gallery).values(resource_id=successor.id))


def _store_record_assignments(session: Session, clusters: Clusters) -> None:
    assignments = [
        {"dataset_id": item.dataset_id, "key": item.key, "resource_id": resource_id}
        for resource_id, cluster in clusters.items()
        for item in cluster
        if item.resource_id != resource_id
    ]
    if assignments:
        session.execute(update(RecordRow), assignments)
