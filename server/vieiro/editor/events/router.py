from fastapi import APIRouter

from vieiro.changes import announce_change
from vieiro.content.revisions import get_row
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.events.schemas import EventDraft, EventUpdate
from vieiro.editor.events.service import build_event_drafts
from vieiro.editor.parameters import RowId
from vieiro.events.models import EventRow
from vieiro.events.schemas import EventFields
from vieiro.events.service import EVENTS_BY_START, create_event, update_event

router = APIRouter(prefix="/events")


@router.get("")
def list_event_drafts(session: SessionDependency) -> list[EventDraft]:
    """Every event by start, past and cancelled ones included."""
    return build_event_drafts(session, session.scalars(EVENTS_BY_START).all())


@router.post("", status_code=201)
def create_event_draft(
    fields: EventFields, session: SessionDependency, services: ServicesDependency
) -> EventDraft:
    row = create_event(session, fields, services.clock.now())
    announce_change(session, services.cache, "events")
    return build_event_drafts(session, [row])[0]


@router.get("/{id}")
def get_event_draft(event_id: RowId, session: SessionDependency) -> EventDraft:
    return build_event_drafts(session, [get_row(session, EventRow, event_id)])[0]


@router.put("/{id}")
def update_event_draft(
    event_id: RowId, update: EventUpdate, session: SessionDependency, services: ServicesDependency
) -> EventDraft:
    """Also confirms or cancels the event. Online apps get the change without a publication."""
    row = update_event(session, event_id, update.fields, update.revision, services.clock.now())
    announce_change(session, services.cache, "events")
    return build_event_drafts(session, [row])[0]
