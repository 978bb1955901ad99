from collections.abc import Sequence

from sqlalchemy.orm import Session

from vieiro.editor.events.schemas import EventDraft
from vieiro.editor.resources.search import summarize_linked_resources
from vieiro.editor.translations import list_missing_languages
from vieiro.events.models import EventRow
from vieiro.events.schemas import EventFields


def build_event_drafts(session: Session, rows: Sequence[EventRow]) -> list[EventDraft]:
    resources = summarize_linked_resources(session, (row.resource_id for row in rows))
    return [
        EventDraft(
            id=row.id,
            revision=row.revision,
            fields=EventFields.model_validate(row),
            source_fields=(
                EventFields.model_validate(row.catalog_values) if row.catalog_values else None
            ),
            resource=resources.get(row.resource_id),
            missing_languages=list_missing_languages(row.title, row.description),
        )
        for row in rows
    ]
