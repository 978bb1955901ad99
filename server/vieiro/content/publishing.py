"""Publishes the working copy, or an earlier package, as a new immutable version."""

import datetime as dt
import hashlib
import time
from typing import NamedTuple

from sqlalchemy.orm import Session

from vieiro.cache import Cache
from vieiro.changes import announce_change
from vieiro.content.archive import (
    compress_package,
    compute_content_digest,
    decompress_package,
    find_latest_package,
)
from vieiro.content.building import build_events, build_package, list_public_holidays
from vieiro.content.locking import lock_content
from vieiro.content.models import PackageRow
from vieiro.content.package_cache import VERSION_TTL_S
from vieiro.content.photo_retention import remove_expired_photos
from vieiro.content.schemas import ContentPackage
from vieiro.content.validation import find_problems
from vieiro.database import run_after_commit
from vieiro.errors import InvalidInputError, NotFoundError
from vieiro.garbage_collection import pause_garbage_collection

MAX_REPORTED_PROBLEMS = 20


class Publication(NamedTuple):
    package: PackageRow
    is_new: bool


@pause_garbage_collection()
def publish_content_package(session: Session, now: dt.datetime) -> Publication:
    """Returns the latest version, with is_new False, when the content is unchanged."""
    lock_content(session)
    package = build_package(session, get_next_version(session), now)
    if problems := find_problems(package):
        raise InvalidInputError(
            "\n".join(["The content cannot be published:", *problems[:MAX_REPORTED_PROBLEMS]]),
            code="invalid_content",
        )
    return store_package(session, package)


def restore_content_package(session: Session, version: int, now: dt.datetime) -> Publication:
    """Publishes an earlier version again. The working copy stays as it is.

    Events and holidays are the current ones: clients fetch only the event changes made after
    publishedAt, so an old list would bring cancelled events back for good.
    """
    lock_content(session)
    earlier_row = session.get(PackageRow, version)
    if earlier_row is None:
        raise NotFoundError(f"Content package version={version} does not exist")
    package = decompress_package(earlier_row.archive)
    remove_expired_photos(session, package, now)
    package.version = get_next_version(session)
    package.published_at = now
    package.events = build_events(session, package.stages, package.resources, now)
    package.public_holidays = list_public_holidays(now)
    return store_package(session, package, restored_from_version=version)


def announce_publication(session: Session, cache: Cache, publication: Publication) -> None:
    if publication.is_new:
        announce_change(session, cache, "content")
        # An offer is listed only while its business is published.
        announce_change(session, cache, "offers")


def get_next_version(session: Session) -> int:
    latest_row = find_latest_package(session)
    return latest_row.version + 1 if latest_row else 1


def store_package(
    session: Session, package: ContentPackage, restored_from_version: int | None = None
) -> Publication:
    content_sha256 = compute_content_digest(package)
    latest_row = find_latest_package(session)
    if latest_row and latest_row.content_sha256 == content_sha256:
        return Publication(latest_row, is_new=False)

    archive = compress_package(package)
    row = PackageRow(
        version=package.version,
        schema_version=package.schema_version,
        published_at=package.published_at,
        size_bytes=len(archive),
        sha256=hashlib.sha256(archive).hexdigest(),
        content_sha256=content_sha256,
        restored_from_version=restored_from_version,
        archive=archive,
    )
    session.add(row)
    session.flush()
    # After this delay no API process serves the previous version, so a client that learns of the
    # publication from the response or from a change notice cannot read a stale one.
    run_after_commit(session, lambda: time.sleep(VERSION_TTL_S))
    return Publication(row, is_new=True)
