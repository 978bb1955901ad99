"""Reads and corrects the working copy of the routes and stages."""

import datetime as dt
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.fields import RouteFields, StageFields
from vieiro.content.models import RouteRow, StageRow
from vieiro.content.revisions import get_row_at_revision, save_row
from vieiro.errors import InvalidInputError
from vieiro.resources.models import ResourceRow


def list_routes(session: Session) -> Sequence[RouteRow]:
    query = select(RouteRow).filter_by(retired=False).order_by(RouteRow.sort_index)
    return session.scalars(query).all()


def list_stages(session: Session) -> Sequence[StageRow]:
    query = select(StageRow).filter_by(retired=False).order_by(StageRow.sort_index)
    return session.scalars(query).all()


def update_route(
    session: Session, route_id: str, fields: RouteFields, expected_revision: int, now: dt.datetime
) -> RouteRow:
    route = get_row_at_revision(session, RouteRow, route_id, expected_revision)
    save_row(session, route, fields.model_dump(), now)
    return route


def update_stage(
    session: Session, stage_id: str, fields: StageFields, expected_revision: int, now: dt.datetime
) -> StageRow:
    stage = get_row_at_revision(session, StageRow, stage_id, expected_revision)
    save_row(session, stage, fields.model_dump(), now)
    return stage


def check_resource_exists(session: Session, resource_id: str) -> None:
    if session.get(ResourceRow, resource_id) is None:
        raise InvalidInputError(f"resourceId={resource_id!r} is not the id of a resource")
