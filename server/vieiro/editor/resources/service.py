"""Saves an editor's form as corrections, visibility and photos, under one revision."""

from typing import Any

from sqlalchemy.orm import Session

from vieiro.content.schemas import Source
from vieiro.editor.photos.service import list_gallery, replace_gallery
from vieiro.editor.resources.schemas import (
    ResourceChanges,
    ResourceCreation,
    ResourceDraft,
    ResourceUpdate,
)
from vieiro.editor.resources.search import get_resource_status
from vieiro.resources.editing import (
    correct_resource,
    create_resource,
    get_resource,
    set_resource_hidden,
)
from vieiro.resources.models import ResourceRow, SourceRow
from vieiro.resources.schemas import ResourceFields
from vieiro.services import Services


def build_resource_draft(session: Session, row: ResourceRow) -> ResourceDraft:
    source_rows = [session.get(SourceRow, source_id) for source_id in row.source_ids]
    return ResourceDraft(
        id=row.id,
        revision=row.revision,
        status=get_resource_status(row),
        is_hidden=row.is_hidden,
        fields=row.build_fields(),
        source_fields=ResourceFields.model_validate(row.merged_fields),
        sources=[Source.model_validate(source) for source in source_rows if source],
        photos=list_gallery(session, resource_id=row.id),
    )


def add_resource(session: Session, services: Services, creation: ResourceCreation) -> ResourceRow:
    row = create_resource(session, list_values(creation.changes, {}), services.clock.now())
    replace_gallery(session, services.media_store, creation.photos or [], resource_id=row.id)
    return row


def save_resource(
    session: Session, services: Services, resource_id: str, update: ResourceUpdate
) -> ResourceRow:
    now = services.clock.now()
    values = list_values(update.changes, get_resource(session, resource_id).merged_fields)
    row = correct_resource(session, resource_id, update.revision, values, now)
    if update.is_hidden is not None:
        set_resource_hidden(session, row.id, row.revision, update.is_hidden, now)
    if update.photos is not None:
        replace_gallery(session, services.media_store, update.photos, resource_id=row.id)
    return row


def list_values(changes: ResourceChanges, source_values: dict[str, Any]) -> dict[str, Any]:
    """A blank input where the sources are blank too takes their value, so is no correction."""
    values = changes.model_dump(mode="json", exclude_unset=True)
    for name, value in values.items():
        if is_blank(value):
            source_value = source_values.get(name)
            values[name] = source_value if is_blank(source_value) else None
    return values


def is_blank(value: object) -> bool:
    """A price of 0 is a value: the hostel takes donations."""
    return value is False or value in (None, "", [], {})
