"""Shows an editor what publishing the working copy would change."""

import datetime as dt
from typing import Literal, get_args

from pydantic import Field, JsonValue
from sqlalchemy.orm import Session

from vieiro.content.archive import compute_content_digest, decompress_package, find_latest_package
from vieiro.content.building import build_package
from vieiro.content.corrections import JsonObject
from vieiro.content.publishing import get_next_version
from vieiro.content.schemas import ContentPackage
from vieiro.content.validation import find_problems
from vieiro.garbage_collection import pause_garbage_collection
from vieiro.schemas import ApiModel

PackageList = Literal["routes", "stages", "resources", "events", "municipalities", "sources"]

MAX_DESCRIBED_ITEMS = 100
# The values of these fields are too long to read, so only their names are reported.
BULKY_FIELDS = ("geometry", "elevationsM", "villages", "placements", "boundary")


class FieldChange(ApiModel):
    name: str
    before: JsonValue = None
    after: JsonValue = None


class ItemChange(ApiModel):
    id: str
    label: str = Field(description="Empty if the item is unnamed.")
    kind: Literal["added", "changed", "removed"]
    fields: list[FieldChange]


class ListChanges(ApiModel):
    name: PackageList
    added_ids: list[str]
    changed_ids: list[str]
    removed_ids: list[str]
    items: list[ItemChange] = Field(
        description=f"At most {MAX_DESCRIBED_ITEMS}, the most recently updated first."
    )


class DraftReview(ApiModel):
    published_version: int | None
    draft_sha256: str
    has_changes: bool
    changes: list[ListChanges]
    problems: list[str]


@pause_garbage_collection()
def review_draft(session: Session, now: dt.datetime) -> DraftReview:
    """Builds the next package without publishing it, and compares it with the latest version.

    It reads without the content lock, so editors can save meanwhile. If one does, the digest no
    longer matches and publishing asks for a new review.
    """
    draft = build_package(session, get_next_version(session), now)
    row = find_latest_package(session)
    draft_sha256 = compute_content_digest(draft)
    has_changes = row is None or row.content_sha256 != draft_sha256
    changes = []
    if has_changes:
        published = decompress_package(row.archive) if row else None
        changes = [compare_lists(name, published, draft) for name in get_args(PackageList)]
    return DraftReview(
        draft_sha256=draft_sha256,
        published_version=row.version if row else None,
        has_changes=has_changes,
        changes=changes,
        problems=find_problems(draft),
    )


def compare_lists(
    name: PackageList, published: ContentPackage | None, draft: ContentPackage
) -> ListChanges:
    old_items = index_items(published, name) if published else {}
    new_items = index_items(draft, name)
    kept_ids = old_items.keys() & new_items.keys()
    changed_ids = {key for key in kept_ids if old_items[key] != new_items[key]}
    items = old_items | new_items
    described_ids = sorted(changed_ids | (items.keys() - kept_ids))
    described_ids.sort(key=lambda key: items[key].get("updatedAt", ""), reverse=True)
    return ListChanges(
        name=name,
        added_ids=sorted(new_items.keys() - kept_ids),
        changed_ids=sorted(changed_ids),
        removed_ids=sorted(old_items.keys() - kept_ids),
        items=[
            describe_change(old_items.get(key, {}), new_items.get(key, {}))
            for key in described_ids[:MAX_DESCRIBED_ITEMS]
        ],
    )


def index_items(package: ContentPackage, name: PackageList) -> dict[str, JsonObject]:
    """Returns the items as JSON by id. A stage includes its photos, as a resource does."""
    values = package.model_dump(mode="json", by_alias=True, exclude_none=True, include={str(name)})
    items = {item["id"]: item for item in values[name]}
    if name == "stages":
        for photo in package.stage_photos:
            items[photo.stage_id].setdefault("photoUrls", []).append(photo.url)
            items[photo.stage_id].setdefault("photoCredits", []).append(photo.credit)
    return items


def describe_change(old_item: JsonObject, new_item: JsonObject) -> ItemChange:
    """An empty old_item means added, and an empty new_item removed."""
    item = new_item or old_item
    if not (old_item and new_item):
        kind: Literal["added", "removed"] = "added" if new_item else "removed"
        return ItemChange(id=item["id"], label=get_label(item), kind=kind, fields=[])
    fields = [
        FieldChange(name=name)
        if name in BULKY_FIELDS
        else FieldChange(name=name, before=old_item.get(name), after=new_item.get(name))
        for name in new_item | old_item
        if name != "updatedAt" and old_item.get(name) != new_item.get(name)
    ]
    return ItemChange(id=item["id"], label=get_label(item), kind="changed", fields=fields)


def get_label(item: JsonObject) -> str:
    if "routeId" in item:
        return f"{item['fromName']} – {item['toName']}"
    name = item.get("name") or item.get("title") or ""
    return str((name.get("en") or next(iter(name.values()))) if isinstance(name, dict) else name)
