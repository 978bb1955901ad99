"""Assembles a package from the working copy."""

import datetime as dt
from collections.abc import Mapping

import holidays
from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.clock import to_local_date
from vieiro.content.archive import index_resources
from vieiro.content.models import EmergencyNumberRow, RouteRow
from vieiro.content.schemas import (
    PACKAGE_SCHEMA_VERSION,
    ContentPackage,
    EmergencyNumber,
    Event,
    Resource,
    Route,
    RouteVariant,
    Stage,
)
from vieiro.content.service import list_routes
from vieiro.content.stages import build_stages
from vieiro.events.festivals import refresh_events
from vieiro.events.service import list_upcoming_events
from vieiro.geo.track import decode_track, encode_track, join_tracks, simplify_track
from vieiro.resources.publishing import build_resource_content

ROUTE_SIMPLIFY_TOLERANCE_M = 40


def build_package(session: Session, version: int, now: dt.datetime) -> ContentPackage:
    """Also stores the festival events that have come into range since the last build."""
    stages = build_stages(session)
    stages_by_id = {stage.id: stage for stage in stages}
    resource_content = build_resource_content(session, stages, to_local_date(now))
    refresh_events(session, stages, now)
    emergency_numbers = session.scalars(
        select(EmergencyNumberRow).order_by(EmergencyNumberRow.sort_index)
    )
    return ContentPackage(
        schema_version=PACKAGE_SCHEMA_VERSION,
        version=version,
        published_at=now,
        routes=[build_route(route, stages_by_id) for route in list_routes(session)],
        stages=stages,
        stage_photos=resource_content.stage_photos,
        resources=resource_content.resources,
        events=build_events(session, stages, resource_content.resources, now),
        municipalities=resource_content.municipalities,
        sources=resource_content.sources,
        emergency_numbers=[EmergencyNumber.model_validate(row) for row in emergency_numbers],
        public_holidays=list_public_holidays(now),
    )


def build_route(route: RouteRow, stages_by_id: Mapping[str, Stage]) -> Route:
    main_line = [stages_by_id[stage_id] for stage_id in route.stage_ids]
    track = join_tracks([decode_track(stage.geometry) for stage in main_line])
    return Route(
        id=route.id,
        name=route.name,
        description=route.description,
        notes=route.notes,
        from_name=main_line[0].from_name,
        to_name=main_line[-1].to_name,
        length_km=round(sum(stage.km for stage in main_line), 1),
        stage_ids=route.stage_ids,
        variants=[RouteVariant.model_validate(variant) for variant in route.variants],
        geometry=encode_track(simplify_track(track, ROUTE_SIMPLIFY_TOLERANCE_M)),
        color=route.color,
        official=route.official,
        reversible=route.reversible,
    )


def build_events(
    session: Session, stages: list[Stage], resources: list[Resource], now: dt.datetime
) -> list[Event]:
    """Returns the events that will take place, without links to what the package lacks."""
    stage_ids = {stage.id for stage in stages}
    resources_by_id = index_resources(resources)
    rows = list_upcoming_events(session, now)
    events = [Event.model_validate(row) for row in rows if not row.cancelled]
    for event in events:
        event.stage_ids = [stage_id for stage_id in event.stage_ids if stage_id in stage_ids]
        resource = resources_by_id.get(event.resource_id or "")
        event.resource_id = resource.id if resource else None
    return events


def list_public_holidays(now: dt.datetime) -> list[dt.date]:
    """Returns the national and Galician holidays of this year and the next."""
    year = to_local_date(now).year
    # The observed calendar has the holidays moved to a Monday, but omits those on a Sunday.
    calendars = [
        holidays.country_holidays("ES", subdiv="GA", years=[year, year + 1], observed=observed)
        for observed in (True, False)
    ]
    return sorted({day for calendar in calendars for day in calendar})
