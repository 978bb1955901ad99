from pydantic import Field

from vieiro.app_versions.schemas import AppRelease
from vieiro.content.schemas import ContentVersion
from vieiro.schemas import ApiModel


class PackageSummary(ContentVersion):
    restored_from_version: int | None


class PublicationRequest(ApiModel):
    draft_sha256: str = Field(description="From the review. Content changed since gets a 409.")


class PublicationResult(ApiModel):
    package: PackageSummary
    is_new: bool = Field(description="False when the latest version already had this content.")


class AppReleaseUpdate(ApiModel):
    release: AppRelease | None = Field(description="Null withdraws the update notice.")
    previous_release: AppRelease | None = Field(description="A stale one gets a 409.")
