"""Serializes packages, and reads the published ones."""

import gzip
import hashlib
from collections.abc import Iterable, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.models import PackageRow
from vieiro.content.schemas import ContentPackage, Resource


def serialize_package(package: ContentPackage) -> bytes:
    return package.model_dump_json(by_alias=True, exclude_none=True).encode()


def compress_package(package: ContentPackage) -> bytes:
    return gzip.compress(serialize_package(package), mtime=0)


def decompress_package(archive: bytes) -> ContentPackage:
    return ContentPackage.model_validate_json(gzip.decompress(archive))


def compute_content_digest(package: ContentPackage) -> str:
    content = package.model_dump_json(exclude={"version", "published_at"}, exclude_none=True)
    return hashlib.sha256(content.encode()).hexdigest()


def index_resources(resources: Iterable[Resource]) -> dict[str, Resource]:
    """Keys each resource by its id, and by the ids of the resources that were merged into it."""
    return {
        resource_id: resource
        for resource in resources
        for resource_id in [resource.id, *(resource.former_ids or [])]
    }


def find_latest_package(session: Session) -> PackageRow | None:
    return session.scalar(select(PackageRow).order_by(PackageRow.version.desc()).limit(1))


def list_packages(session: Session) -> Sequence[PackageRow]:
    """Returns every version, newest first, without loading the archives."""
    return session.scalars(select(PackageRow).order_by(PackageRow.version.desc())).all()
