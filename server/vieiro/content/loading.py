"""Copies the catalog into the database."""

import datetime as dt
from collections.abc import Mapping

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vieiro.catalog.schemas import Catalog, CatalogRoute, CatalogStage
from vieiro.content.corrections import EditableFields, JsonObject, merge_catalog_fields
from vieiro.content.fields import RouteFields, StageFields
from vieiro.content.locking import lock_content
from vieiro.content.models import CatalogRow, EmergencyNumberRow, RouteRow, StageRow
from vieiro.content.revisions import save_row
from vieiro.content.stages import build_stages
from vieiro.events.festivals import refresh_events, replace_festivals
from vieiro.resources.catalog import load_catalog_resources

# The editable fields of a row, and the values of the columns that only the catalog sets.
CatalogEntry = tuple[EditableFields, JsonObject]

ROUTE_CATALOG_COLUMNS = {"stage_ids", "variants"}
STAGE_CATALOG_COLUMNS = {
    "route_id", "variant_id", "order", "mode", "track_slices", "track_km", "ascent_m", "descent_m",
    "max_elevation_m", "villages", "approximate_line", "approximate_profile",
}  # fmt: skip


def load_catalog(session: Session, catalog: Catalog, now: dt.datetime) -> None:
    """Keeps editors' corrections and imported data. Loading the same catalog changes nothing."""
    lock_content(session)
    sync_rows(session, RouteRow, {route.id: split_route(route) for route in catalog.routes}, now)
    sync_rows(session, StageRow, {stage.id: split_stage(stage) for stage in catalog.stages}, now)
    session.execute(delete(EmergencyNumberRow))
    session.add_all(
        EmergencyNumberRow(sort_index=index, service=number.service, phone=number.phone)
        for index, number in enumerate(catalog.emergency_numbers)
    )
    load_catalog_resources(session, catalog)
    replace_festivals(session, catalog.festivals)
    refresh_events(session, build_stages(session), now)


def split_route(route: CatalogRoute) -> CatalogEntry:
    columns = route.model_dump(mode="json", include=ROUTE_CATALOG_COLUMNS)
    return RouteFields.model_validate(route), columns


def split_stage(stage: CatalogStage) -> CatalogEntry:
    fields = StageFields(
        from_name=stage.from_name,
        to_name=stage.to_name,
        description=stage.description,
        official_km=stage.km if stage.km_source == "official" else None,
        official_duration_min=stage.duration_min if stage.duration_source == "official" else None,
        difficulty=stage.difficulty,
    )
    return fields, stage.model_dump(mode="json", include=STAGE_CATALOG_COLUMNS)


def sync_rows(
    session: Session, model: type[CatalogRow], entries: Mapping[str, CatalogEntry], now: dt.datetime
) -> None:
    rows = {row.id: row for row in session.scalars(select(model))}
    for index, (row_id, (fields, columns)) in enumerate(entries.items()):
        row = rows.pop(row_id, None) or model(id=row_id)
        values = merge_catalog_fields(row, fields) | columns
        save_row(session, row, values | {"sort_index": index, "retired": False}, now)
    for row in rows.values():
        save_row(session, row, {"retired": True}, now)
