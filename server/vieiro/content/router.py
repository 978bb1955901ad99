"""Public endpoints for the latest published content."""

from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from vieiro.content.package_cache import PublishedContentDependency, get_published_content
from vieiro.content.responses import (
    ARCHIVE_MEDIA_TYPE,
    build_json_response,
    build_resumable_response,
)
from vieiro.content.schemas import ContentPackage, ContentVersion

router = APIRouter(prefix="/content", tags=["content"])

ARCHIVE_CONTENT = {ARCHIVE_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}


@router.get("/version", response_model=ContentVersion)
async def get_content_version(request: Request) -> Response:
    """Describes the latest package. Every launch of the app calls this."""
    content = await get_published_content(request)
    return Response(
        content.version_json, headers={"Cache-Control": "no-cache"}, media_type="application/json"
    )


@router.get(
    "/package",
    response_class=Response,
    responses={
        200: {"description": "The whole file", "content": ARCHIVE_CONTENT},
        206: {"description": "The requested range", "content": ARCHIVE_CONTENT},
        304: {"description": "If-None-Match names the latest package"},
    },
)
async def download_content_package(
    request: Request, content: PublishedContentDependency
) -> Response:
    """A gzipped ContentPackage as an opaque file.

    The ETag is the quoted sha256. To resume, send Range, and the ETag in If-Range.
    """
    return build_resumable_response(request, content.archive, f'"{content.version.sha256}"')


@router.get("/routes", response_model=ContentPackage)
def get_routes_section(request: Request, content: PublishedContentDependency) -> Response:
    """Fills routes, sources, municipalities, emergencyNumbers and publicHolidays."""
    return build_json_response(request, content.get_routes_section())


@router.get("/routes/{routeId}", response_model=ContentPackage)
def get_route_stages_section(
    route_id: Annotated[str, Path(alias="routeId")],
    request: Request,
    content: PublishedContentDependency,
) -> Response:
    """Fills stages and stagePhotos with those of one route, variants included."""
    return build_json_response(request, content.get_route_stages_section(route_id))


@router.get("/stages/{stageId}/resources", response_model=ContentPackage)
def get_stage_resources_section(
    stage_id: Annotated[str, Path(alias="stageId")],
    request: Request,
    content: PublishedContentDependency,
) -> Response:
    """Fills resources with those within 2 km of one stage."""
    return build_json_response(request, content.get_stage_resources_section(stage_id))


@router.get("/resources", response_model=ContentPackage)
def get_resources_section(request: Request, content: PublishedContentDependency) -> Response:
    """Fills resources."""
    return build_json_response(request, content.get_resources_section())


@router.get("/resources/{resourceId}", response_model=ContentPackage)
def get_resource_section(
    resource_id: Annotated[str, Path(alias="resourceId")],
    request: Request,
    content: PublishedContentDependency,
) -> Response:
    """Fills resources with one resource."""
    return build_json_response(request, content.get_resource_section(resource_id))


@router.get("/events", response_model=ContentPackage)
def get_events_section(request: Request, content: PublishedContentDependency) -> Response:
    """Fills events as published. GET /events has the later changes."""
    return build_json_response(request, content.get_events_section())
