from fastapi import APIRouter

from vieiro.content.models import RouteRow, StageRow
from vieiro.content.revisions import get_row
from vieiro.content.service import list_routes, list_stages, update_route
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.guide.schemas import (
    RouteDraft,
    RouteUpdate,
    StageDraft,
    StageSummary,
    StageUpdate,
)
from vieiro.editor.guide.service import (
    build_route_draft,
    build_stage_draft,
    build_stage_summary,
    save_stage,
)
from vieiro.editor.parameters import RowId

router = APIRouter()


@router.get("/routes")
def list_route_drafts(session: SessionDependency) -> list[RouteDraft]:
    return [build_route_draft(row) for row in list_routes(session)]


@router.get("/routes/{id}")
def get_route_draft(route_id: RowId, session: SessionDependency) -> RouteDraft:
    return build_route_draft(get_row(session, RouteRow, route_id))


@router.put("/routes/{id}")
def update_route_draft(
    route_id: RowId, update: RouteUpdate, session: SessionDependency, services: ServicesDependency
) -> RouteDraft:
    row = update_route(session, route_id, update.fields, update.revision, services.clock.now())
    return build_route_draft(row)


@router.get("/stages")
def list_stage_drafts(session: SessionDependency) -> list[StageSummary]:
    return [build_stage_summary(row) for row in list_stages(session)]


@router.get("/stages/{id}")
def get_stage_draft(stage_id: RowId, session: SessionDependency) -> StageDraft:
    return build_stage_draft(session, get_row(session, StageRow, stage_id))


@router.put("/stages/{id}")
def update_stage_draft(
    stage_id: RowId, update: StageUpdate, session: SessionDependency, services: ServicesDependency
) -> StageDraft:
    return build_stage_draft(session, save_stage(session, services, stage_id, update))
