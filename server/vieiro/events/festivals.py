"""Turns the catalog's recurring festivals into dated events."""

import datetime as dt
from collections.abc import Iterator

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vieiro.catalog.entries import FestivalEntry
from vieiro.catalog.festivals import expand_rule
from vieiro.clock import LOCAL_TIME_ZONE
from vieiro.content.corrections import JsonObject, merge_catalog_fields
from vieiro.content.revisions import find_changed_values, save_row
from vieiro.content.schemas import Stage
from vieiro.events.models import EventRow, FestivalRow
from vieiro.events.schemas import EventFields
from vieiro.events.service import begin_event_change, find_stage_ids, list_upcoming_events

EXPANSION_PERIOD = relativedelta(months=18)
END_OF_DAY = dt.time(23, 59, 59)


def replace_festivals(session: Session, festivals: list[FestivalEntry]) -> None:
    session.execute(delete(FestivalRow))
    session.add_all(
        FestivalRow(id=festival.id, entry=festival.model_dump(mode="json"))
        for festival in festivals
    )


def refresh_events(session: Session, stages: list[Stage], now: dt.datetime) -> None:
    """Brings the festival events, and the stages of all upcoming events, up to date.

    Takes the content lock only if there is something to write.
    """
    if not any(find_changed_values(*update) for update in iterate_updates(session, stages, now)):
        return
    changed_at = begin_event_change(session, now)
    # The previous holder of the lock may have changed the rows that were just read.
    session.expire_all()
    for row, values in iterate_updates(session, stages, now):
        save_row(session, row, values, changed_at)


def iterate_updates(
    session: Session, stages: list[Stage], now: dt.datetime
) -> Iterator[tuple[EventRow, JsonObject]]:
    """Yields rows with their expected values. It is lazy, so saved festivals get their stages."""
    rows = {row.id: row for row in session.scalars(select(EventRow))}
    occurrences = {
        event_id: fields
        for festival in session.scalars(select(FestivalRow))
        for event_id, fields in expand_festival(FestivalEntry.model_validate(festival.entry), now)
    }
    for row in rows.values():
        if row.catalog_values and row.id not in occurrences:
            withdrawn_fields = EventFields.model_validate(row.catalog_values | {"cancelled": True})
            if withdrawn_fields.ends_at >= now:
                occurrences[row.id] = withdrawn_fields
    for event_id, fields in occurrences.items():
        row = rows.get(event_id) or EventRow(id=event_id)
        yield row, merge_catalog_fields(row, fields)

    events = list_upcoming_events(session, now)
    stage_id_lists = find_stage_ids(stages, [(event.lat, event.lng) for event in events])
    for event, stage_ids in zip(events, stage_id_lists, strict=True):
        yield event, {"stage_ids": stage_ids}


def expand_festival(festival: FestivalEntry, now: dt.datetime) -> Iterator[tuple[str, EventFields]]:
    """Yields the id and fields of each occurrence in progress or within EXPANSION_PERIOD."""
    if festival.rule is None:
        return
    period_end = now + EXPANSION_PERIOD
    for year in range(now.year - 1, period_end.year + 2):
        days = expand_rule(festival.rule, year)
        if days is None:
            continue
        starts_at = dt.datetime.combine(days[0], dt.time.min, LOCAL_TIME_ZONE)
        ends_at = dt.datetime.combine(days[1], END_OF_DAY, LOCAL_TIME_ZONE)
        if ends_at >= now and starts_at <= period_end:
            fields = EventFields(
                **festival.model_dump(include={"title", "description", "town", "lat", "lng"}),
                kind="festival",
                starts_at=starts_at,
                ends_at=ends_at,
                all_day=True,
                date_confirmed=False,
            )
            yield f"{festival.id}-{year}", fields
