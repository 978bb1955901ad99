"""Public endpoints for the published content."""

from typing import Annotated

from fastapi import APIRouter, Path, Response

from vieiro.content.schemas import ContentPackage, ContentVersion
from vieiro.errors import NotFoundError

router = APIRouter(prefix="/content", tags=["content"])

NOT_PUBLISHED = "No content package has been published"


@router.get("/version")
def get_content_version() -> ContentVersion:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/package", response_class=Response)
def download_content_package() -> Response:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/routes")
def get_routes_section() -> ContentPackage:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/routes/{routeId}")
def get_route_stages_section(route_id: Annotated[str, Path(alias="routeId")]) -> ContentPackage:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/stages/{stageId}/resources")
def get_stage_resources_section(stage_id: Annotated[str, Path(alias="stageId")]) -> ContentPackage:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/resources")
def get_resources_section() -> ContentPackage:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/resources/{resourceId}")
def get_resource_section(resource_id: Annotated[str, Path(alias="resourceId")]) -> ContentPackage:
    raise NotFoundError(NOT_PUBLISHED)


@router.get("/events")
def get_events_section() -> ContentPackage:
    raise NotFoundError(NOT_PUBLISHED)
