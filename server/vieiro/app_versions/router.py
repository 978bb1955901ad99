from fastapi import APIRouter

from vieiro.app_versions.schemas import AppReleases
from vieiro.app_versions.service import list_app_releases
from vieiro.dependencies import SessionDependency

router = APIRouter(tags=["app version"])


@router.get("/app-version", response_model_exclude_none=True)
def get_app_version(session: SessionDependency) -> AppReleases:
    """The latest app version and its store address, per platform."""
    return list_app_releases(session)
