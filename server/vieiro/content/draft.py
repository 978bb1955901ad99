"""Shows an editor what publishing the working copy would change."""

import datetime as dt
from typing import Literal, get_args

from pydantic import BaseModel
from sqlalchemy.orm import Session

from vieiro.content.archive import compute_content_digest, decompress_package, find_latest_package
from vieiro.content.building import build_package
from vieiro.content.locking import lock_content
from vieiro.content.publishing import get_next_version
from vieiro.content.schemas import ContentPackage
from vieiro.content.validation import find_problems
from vieiro.schemas import ApiModel

PackageList = Literal["routes", "stages", "resources", "events", "municipalities", "sources"]


class ListChanges(ApiModel):
    name: PackageList
    added_ids: list[str]
    changed_ids: list[str]
    removed_ids: list[str]


class DraftReview(ApiModel):
    published_version: int | None
    has_changes: bool
    changes: list[ListChanges]
    problems: list[str]


def review_draft(session: Session, now: dt.datetime) -> DraftReview:
    """Builds the next package without publishing it, and compares it with the latest version."""
    lock_content(session)
    draft = build_package(session, get_next_version(session), now)
    row = find_latest_package(session)
    published = decompress_package(row.archive) if row else None
    return DraftReview(
        published_version=row.version if row else None,
        has_changes=row is None or row.content_sha256 != compute_content_digest(draft),
        changes=[compare_lists(name, published, draft) for name in get_args(PackageList)],
        problems=find_problems(draft),
    )


def compare_lists(
    name: PackageList, published: ContentPackage | None, draft: ContentPackage
) -> ListChanges:
    old_items = index_items(published, name) if published else {}
    new_items = index_items(draft, name)
    kept_ids = old_items.keys() & new_items.keys()
    return ListChanges(
        name=name,
        added_ids=sorted(new_items.keys() - kept_ids),
        changed_ids=sorted(key for key in kept_ids if old_items[key] != new_items[key]),
        removed_ids=sorted(old_items.keys() - kept_ids),
    )


def index_items(package: ContentPackage, name: PackageList) -> dict[str, BaseModel]:
    return {item.id: item for item in getattr(package, name)}
