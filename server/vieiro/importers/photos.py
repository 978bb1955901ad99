"""Attaches the photos of a manifest to resources and stages."""

from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.catalog.schemas import CatalogStage
from vieiro.errors import NotFoundError
from vieiro.geo.distance import haversine_m
from vieiro.importers import limits
from vieiro.importers.errors import FileError, RowError
from vieiro.importers.formats import FileContent, PhotoEntry
from vieiro.importers.schemas import RejectedRow
from vieiro.media.images import InvalidImageError, convert_image
from vieiro.media.keys import build_content_photo_key
from vieiro.resources.editing import get_resource
from vieiro.resources.models import PhotoRow
from vieiro.resources.text import fold_text

SAME_VILLAGE_RADIUS_M = 3000

# A resource id and a stage id, one of which is None.
_Owner = tuple[str | None, str | None]


def store_photos(
    session: Session, content: FileContent, directory: Path, stages: Sequence[CatalogStage]
) -> dict[str, bytes]:
    """Store the manifest's rows and return the images to save, by media key."""
    images = {}
    report = content.report
    for entry in content.photos:
        try:
            owners = _find_owners(session, entry, stages)
            original = _read_original(directory, entry.file_name)
            media_key = build_content_photo_key(original)
            images[media_key] = convert_image(original)
        except (RowError, FileError, InvalidImageError) as error:
            report.rejected_rows.append(RejectedRow(location=entry.location, reason=str(error)))
            continue
        rows = [_get_or_add_photo(session, media_key, owner) for owner in owners]
        if any(row in session.new for row in rows):
            report.added_count += 1
        elif any(row.credit != entry.credit for row in rows):
            report.updated_count += 1
        else:
            report.unchanged_count += 1
        for row in rows:
            row.credit = entry.credit
        session.flush()
    return images


def _get_or_add_photo(session: Session, media_key: str, owner: _Owner) -> PhotoRow:
    values = {"media_key": media_key, "resource_id": owner[0], "stage_id": owner[1]}
    with session.no_autoflush:
        row = session.scalars(select(PhotoRow).filter_by(**values)).first() or PhotoRow(**values)
    session.add(row)
    return row


def _find_owners(
    session: Session, entry: PhotoEntry, stages: Sequence[CatalogStage]
) -> list[_Owner]:
    owners: list[_Owner] = []
    if entry.resource_id:
        try:
            owners.append((get_resource(session, entry.resource_id).id, None))
        except NotFoundError as error:
            raise RowError(f"resource={entry.resource_id!r} does not exist") from error
    if entry.stage_id:
        if all(stage.id != entry.stage_id for stage in stages):
            raise RowError(f"stage={entry.stage_id!r} does not exist")
        owners.append((None, entry.stage_id))
    return owners or [(None, stage_id) for stage_id in _find_stage_ids(entry.subject, stages)]


def _find_stage_ids(subject: str, stages: Sequence[CatalogStage]) -> list[str]:
    """Return the stages that reach the one village which `subject` names."""
    matches = [
        (stage.id, (village.lat, village.lng))
        for stage in stages
        for village in stage.villages[1:]
        if f" {fold_text(village.name)} " in f" {fold_text(subject)} "
    ]
    positions = [position for _, position in matches]
    if not matches or haversine_m(positions, positions[0]).max() > SAME_VILLAGE_RADIUS_M:
        raise RowError("resource and stage are empty, and subject does not name one village")
    return list(dict.fromkeys(stage_id for stage_id, _ in matches))


def _read_original(directory: Path, file_name: str) -> bytes:
    path = (directory / file_name).resolve()
    if not path.is_relative_to(directory.resolve()) or not path.is_file():
        raise RowError(f"file={file_name!r} is not in the manifest's directory")
    limits.check_file_size(path, limits.MAX_PHOTO_BYTES)
    return path.read_bytes()
