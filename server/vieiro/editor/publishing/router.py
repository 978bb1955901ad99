from typing import Annotated

from fastapi import APIRouter, Path

from vieiro.app_versions.schemas import AppReleases, Platform
from vieiro.app_versions.service import delete_app_release, list_app_releases, set_app_release
from vieiro.content.archive import list_packages
from vieiro.content.draft import DraftReview, review_draft
from vieiro.content.locking import lock_content
from vieiro.content.publishing import (
    announce_publication,
    publish_content_package,
    restore_content_package,
)
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.publishing.schemas import (
    AppReleaseUpdate,
    PackageSummary,
    PublicationRequest,
    PublicationResult,
)
from vieiro.errors import ConflictError

router = APIRouter()


@router.get("/review")
def review_content_draft(session: SessionDependency, services: ServicesDependency) -> DraftReview:
    """What publishing would change, and the problems that would prevent it."""
    return review_draft(session, services.clock.now())


@router.get("/packages")
def list_content_packages(session: SessionDependency) -> list[PackageSummary]:
    return [PackageSummary.model_validate(row) for row in list_packages(session)]


@router.post("/packages")
def publish_content_draft(
    request: PublicationRequest, session: SessionDependency, services: ServicesDependency
) -> PublicationResult:
    publication = publish_content_package(session, services.clock.now())
    if publication.package.content_sha256 != request.draft_sha256:
        # The exception rolls the publication back.
        raise ConflictError("The content has changed since the review with this draftSha256")
    announce_publication(session, services.cache, publication)
    return PublicationResult.model_validate(publication)


@router.post("/packages/{version}/restore")
def restore_package_version(
    version: Annotated[int, Path(ge=1, lt=2**31)],
    session: SessionDependency,
    services: ServicesDependency,
) -> PublicationResult:
    """Publishes an earlier package as a new version. The working copy stays as it is."""
    publication = restore_content_package(session, version, services.clock.now())
    announce_publication(session, services.cache, publication)
    return PublicationResult.model_validate(publication)


@router.put("/app-releases/{platform}", response_model_exclude_none=True)
def update_app_release(
    platform: Platform,
    update: AppReleaseUpdate,
    session: SessionDependency,
    services: ServicesDependency,
) -> AppReleases:
    lock_content(session)
    if getattr(list_app_releases(session), platform) != update.previous_release:
        raise ConflictError(f"previousRelease is not the current release of platform={platform}")
    if update.release is None:
        delete_app_release(session, platform)
    else:
        set_app_release(session, platform, update.release, services.clock.now())
    return list_app_releases(session)
