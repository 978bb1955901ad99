from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from vieiro.accounts.dependencies import CurrentUserDependency
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.personal_routes.models import PersonalRouteRow
from vieiro.personal_routes.schemas import PersonalRoute, PersonalRouteInput
from vieiro.personal_routes.service import PersonalRouteService
from vieiro.write_conditions import MAX_COUNTER, WriteCondition

router = APIRouter(prefix="/personal-routes", tags=["personal routes"])


async def create_route_service(
    user: CurrentUserDependency, session: SessionDependency, services: ServicesDependency
) -> PersonalRouteService:
    return PersonalRouteService(session, services, user.id)


RouteServiceDependency = Annotated[PersonalRouteService, Depends(create_route_service)]
RouteId = Annotated[UUID, Path(alias="id")]


def serialize_route(row: PersonalRouteRow) -> PersonalRoute:
    return PersonalRoute(
        id=row.id,
        user_id=row.user_id,
        updated_at=row.updated_at,
        revision=row.revision,
        deleted=row.is_deleted,
        **(row.content or {"name": "", "stage_ids": []}),
    )


@router.get("")
def list_personal_routes(
    routes: RouteServiceDependency,
    since: Annotated[int | None, Query(ge=0, le=MAX_COUNTER)] = None,
) -> list[PersonalRoute]:
    """The latest change first. With `since`: the routes with a higher revision, deleted or not."""
    return [serialize_route(row) for row in routes.list_routes(since)]


@router.get("/{id}")
def get_personal_route(route_id: RouteId, routes: RouteServiceDependency) -> PersonalRoute:
    return serialize_route(routes.get_route(str(route_id)))


@router.put("/{id}")
def save_personal_route(
    route_id: RouteId, fields: PersonalRouteInput, routes: RouteServiceDependency
) -> PersonalRoute:
    """Creates or replaces the route. 409: another device changed it. 410: it was deleted."""
    return serialize_route(routes.save_route(str(route_id), fields))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_personal_route(
    route_id: RouteId, condition: Annotated[WriteCondition, Query()], routes: RouteServiceDependency
) -> None:
    """Succeeds when repeated. 409: another device changed the route after baseRevision."""
    routes.delete_route(str(route_id), condition)
