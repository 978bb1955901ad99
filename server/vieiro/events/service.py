"""Events reach clients at once through GET /events, and offline through the next package."""

import datetime as dt
import uuid
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vieiro.content.locking import lock_content
from vieiro.content.models import PackageRow
from vieiro.content.revisions import get_row_at_revision, save_row
from vieiro.content.schemas import Stage
from vieiro.content.service import check_resource_exists
from vieiro.content.stages import build_stages
from vieiro.events.models import EventRow
from vieiro.events.schemas import EventFields
from vieiro.resources.placements import compute_placements

EVENTS_BY_START = select(EventRow).order_by(EventRow.starts_at, EventRow.id)


def list_upcoming_events(session: Session, now: dt.datetime) -> Sequence[EventRow]:
    """Includes the events in progress and the cancelled ones."""
    return session.scalars(EVENTS_BY_START.where(EventRow.ends_at >= now)).all()


def list_changed_events(session: Session, since: dt.datetime) -> Sequence[EventRow]:
    return session.scalars(EVENTS_BY_START.where(EventRow.updated_at >= since)).all()


def create_event(session: Session, fields: EventFields, now: dt.datetime) -> EventRow:
    changed_at = begin_event_change(session, now)
    return save_event(session, EventRow(id=str(uuid.uuid4())), fields, changed_at)


def update_event(
    session: Session, event_id: str, fields: EventFields, expected_revision: int, now: dt.datetime
) -> EventRow:
    changed_at = begin_event_change(session, now)
    event = get_row_at_revision(session, EventRow, event_id, expected_revision)
    return save_event(session, event, fields, changed_at)


def begin_event_change(session: Session, now: dt.datetime) -> dt.datetime:
    """Takes the content lock and returns the updated_at for this transaction's events.

    It is no earlier than any publishedAt or updatedAt that a client may already hold as `since`,
    even if this transaction waited for the lock or another host's clock is ahead.
    """
    lock_content(session)
    return max(
        now,
        session.scalar(select(func.max(PackageRow.published_at))) or now,
        session.scalar(select(func.max(EventRow.updated_at))) or now,
    )


def save_event(
    session: Session, event: EventRow, fields: EventFields, changed_at: dt.datetime
) -> EventRow:
    if fields.resource_id is not None:
        check_resource_exists(session, fields.resource_id)
    values = fields.model_dump()
    if (event.lat, event.lng) != (fields.lat, fields.lng):
        [values["stage_ids"]] = find_stage_ids(build_stages(session), [(fields.lat, fields.lng)])
    save_row(session, event, values, changed_at)
    return event


def find_stage_ids(stages: list[Stage], positions: list[tuple[float, float]]) -> list[list[str]]:
    """Returns, for each (lat, lng), the stages that pass within 2 km."""
    return [
        [placement.stage_id for placement in placements]
        for placements in compute_placements(stages, positions)
    ]
