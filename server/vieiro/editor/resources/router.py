from typing import Annotated

from fastapi import APIRouter, Query

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.parameters import RowId
from vieiro.editor.resources.schemas import (
    ResourceCreation,
    ResourceDraft,
    ResourcePage,
    ResourceQuery,
    ResourceUpdate,
)
from vieiro.editor.resources.search import search_resources
from vieiro.editor.resources.service import add_resource, build_resource_draft, save_resource
from vieiro.resources.editing import get_resource

router = APIRouter(prefix="/resources")


@router.get("")
def search_resource_drafts(
    query: Annotated[ResourceQuery, Query()], session: SessionDependency
) -> ResourcePage:
    """Without sort, the catalog's and the editors' own resources come first."""
    return search_resources(session, query)


@router.post("", status_code=201)
def create_resource_draft(
    creation: ResourceCreation, session: SessionDependency, services: ServicesDependency
) -> ResourceDraft:
    return build_resource_draft(session, add_resource(session, services, creation))


@router.get("/{id}")
def get_resource_draft(resource_id: RowId, session: SessionDependency) -> ResourceDraft:
    """The id of a merged resource returns the one that it was merged into."""
    return build_resource_draft(session, get_resource(session, resource_id))


@router.patch("/{id}")
def update_resource_draft(
    resource_id: RowId,
    update: ResourceUpdate,
    session: SessionDependency,
    services: ServicesDependency,
) -> ResourceDraft:
    return build_resource_draft(session, save_resource(session, services, resource_id, update))
