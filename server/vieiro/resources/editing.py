"""Editors' changes to resources. They overlay the merged fields, so imports never undo them."""

import datetime as dt
import uuid
from collections.abc import Mapping
from typing import Any

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.locking import lock_content
from vieiro.content.schemas import Source
from vieiro.errors import ConflictError, InvalidInputError, NotFoundError
from vieiro.geo.region import REGION_BOUNDS
from vieiro.resources.identifiers import generate_resource_id
from vieiro.resources.models import ResourceRow
from vieiro.resources.opening_hours import parse_opening_hours
from vieiro.resources.phones import parse_phones_strictly
from vieiro.resources.rebuilding import build_query_values, refresh_query_columns
from vieiro.resources.records import store_records, store_source
from vieiro.resources.schemas import Dataset, Record, ResourceFields

EDITOR_SOURCE = {
    "id": "editors",
    "name": "The guide's editors",
    "licence": "Published facts",
    "credit": "Vieiro",
}
_EDITOR_DATASET = Dataset("editor-portal", "curated")


def get_resource(session: Session, resource_id: str) -> ResourceRow:
    """Return the resource, or the one that it was merged into. It may be hidden or retired."""
    row = session.get(ResourceRow, resource_id)
    if row is None:
        raise NotFoundError(f"Resource {resource_id} does not exist")
    return get_resource(session, row.merged_into_id) if row.merged_into_id else row


def create_resource(
    session: Session, values: Mapping[str, Any], now: dt.datetime, resource_id: str | None = None
) -> ResourceRow:
    """Add a place that no source lists. `values` is keyed by ResourceFields attribute."""
    lock_content(session)
    fields = _validate_fields(_normalize_values(values))
    if resource_id is None:
        used_ids = set(session.scalars(select(ResourceRow.id)))
        resource_id = generate_resource_id(uuid.uuid4().hex, used_ids)
    source = Source.model_validate(EDITOR_SOURCE | {"date": now.date()})
    store_source(session, source)
    record = Record(resource_id, fields, (source.id,), source.date, fixed_id=resource_id)
    store_records(session, _EDITOR_DATASET, [record])
    row = ResourceRow(
        id=resource_id,
        merged_fields=fields.to_json(),
        source_ids=[source.id],
        source_date=source.date,
        is_curated=True,
        **build_query_values(fields),
    )
    session.add(row)
    session.flush()
    return row


def correct_resource(
    session: Session, resource_id: str, revision: int, values: Mapping[str, Any], now: dt.datetime
) -> ResourceRow:
    """Override the fields in `values`, which is keyed by ResourceFields attribute.

    None clears a field. A value equal to the sources' own removes the correction.
    """
    row = _begin_edit(session, resource_id, revision)
    corrections = row.corrections | _normalize_values(values)
    corrected_values = _validate_fields(row.merged_fields | corrections).to_json()
    row.corrections = {
        name: corrected_values.get(name)
        for name in corrections
        if corrected_values.get(name) != row.merged_fields.get(name)
    }
    refresh_query_columns(row)
    return _finish_edit(session, row, now)


def set_resource_hidden(
    session: Session, resource_id: str, revision: int, is_hidden: bool, now: dt.datetime
) -> ResourceRow:
    row = _begin_edit(session, resource_id, revision)
    row.is_hidden = is_hidden
    return _finish_edit(session, row, now)


def _begin_edit(session: Session, resource_id: str, revision: int) -> ResourceRow:
    lock_content(session)
    row = get_resource(session, resource_id)
    session.refresh(row)
    if row.id != resource_id or row.revision != revision:
        raise ConflictError(f"Resource {resource_id} has changed since revision {revision}")
    return row


def _finish_edit(session: Session, row: ResourceRow, now: dt.datetime) -> ResourceRow:
    row.revision += 1
    row.corrected_at = now
    session.flush()
    return row


def _normalize_values(values: Mapping[str, Any]) -> dict[str, Any]:
    """Put phones in E.164 and derive the schedule from new opening hours."""
    if unknown_names := values.keys() - ResourceFields.model_fields.keys():
        raise InvalidInputError(f"Unknown resource fields: {', '.join(sorted(unknown_names))}")
    normalized_values = dict(values)
    if values.get("phones"):
        phone_lists = [parse_phones_strictly(text) for text in values["phones"]]
        if not all(phone_lists):
            raise InvalidInputError(f"phones={values['phones']} has an invalid number")
        normalized_values["phones"] = [phone for phones in phone_lists for phone in phones]
    if "opening_hours" in values and "schedule" not in values:
        text = next(iter((values["opening_hours"] or {}).values()), "")
        normalized_values["schedule"] = parse_opening_hours(text)
    return normalized_values


def _validate_fields(values: Mapping[str, Any]) -> ResourceFields:
    try:
        fields = ResourceFields.model_validate(values)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise InvalidInputError(f"{first_error['loc'][0]}: {first_error['msg']}") from error
    if not REGION_BOUNDS.contains(fields.lat, fields.lng):
        raise InvalidInputError(f"lat={fields.lat}, lng={fields.lng} is outside Galicia")
    if fields.website and not fields.website.lower().startswith(("http://", "https://")):
        raise InvalidInputError("website must start with http:// or https://")
    return fields
