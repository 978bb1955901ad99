"""Imports a file or a directory in one transaction."""

import asyncio
from collections.abc import Callable, Sequence
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vieiro.catalog.schemas import CatalogStage
from vieiro.content.locking import lock_content
from vieiro.garbage_collection import pause_garbage_collection
from vieiro.importers.errors import FileError, ImportFailedError, UnrecognisedFileError
from vieiro.importers.formats import FileContent
from vieiro.importers.limits import MAX_FILE_COUNT
from vieiro.importers.photos import store_photos
from vieiro.importers.reading import read_file
from vieiro.importers.schemas import FileReport, ImportReport, SkippedFile
from vieiro.importers.storing import count_merged_records, store_datasets, store_reference_rows
from vieiro.importers.tracks.checks import check_stage_track
from vieiro.importers.tracks.models import SourceTrackRow
from vieiro.importers.tracks.service import (
    TrackMismatchError,
    load_source_tracks,
)
from vieiro.media.store import MediaStore
from vieiro.resources.models import ResourceRow
from vieiro.resources.rebuilding import rebuild_resources
from vieiro.resources.records import store_source

# Receives the current step, the number of finished steps and the number of all steps.
ProgressCallback = Callable[[str, int, int], object]


@pause_garbage_collection()
def import_path(
    session: Session,
    path: Path,
    stages: Sequence[CatalogStage],
    media_store: MediaStore,
    *,
    dry_run: bool = False,
    report_progress: ProgressCallback = lambda step, finished_count, step_count: None,
) -> ImportReport:
    """Import the file or directory at `path`; the caller commits. Call it outside an event loop.

    A bad row is reported and left out. A bad file raises ImportFailedError and changes nothing.
    """
    root_directory = path if path.is_dir() else path.parent
    file_paths = _list_files(path)
    step_count = len(file_paths) + 2
    contents, skipped_files = [], []
    for index, file_path in enumerate(file_paths):
        file_name = file_path.relative_to(root_directory).as_posix()
        report_progress(f"Reading {file_name}", index, step_count)
        try:
            contents.append(read_file(file_path, file_name))
        except (FileError, OSError) as error:
            if not (isinstance(error, UnrecognisedFileError) and path.is_dir()):
                raise ImportFailedError(file_name, str(error)) from error
            skipped_files.append(SkippedFile(file_name=file_name, reason=str(error)))
    if not contents:
        raise ImportFailedError(str(path), "the directory has no file that an importer knows")

    report_progress("Storing and merging", len(file_paths), step_count)
    lock_content(session)
    with session.begin_nested() as savepoint:
        _store_contents(session, contents)
        surveyed_stage_count = _count_surveyed_stages(session, stages, contents)
        report_progress("Converting photos", step_count - 1, step_count)
        images: dict[str, bytes] = {}
        for content in contents:
            directory = (root_directory / content.report.file_name).parent
            images |= store_photos(session, content, directory, stages)
        resource_count = session.scalar(select(func.count()).where(~ResourceRow.is_retired))
        if dry_run:
            savepoint.rollback()
        else:
            for media_key, image in images.items():
                asyncio.run(media_store.save(media_key, image))

    photo_names = {
        (Path(content.report.file_name).parent / photo.file_name).as_posix()
        for content in contents
        for photo in content.photos
    }
    return ImportReport(
        dry_run=dry_run,
        files=[content.report for content in contents],
        skipped_files=[item for item in skipped_files if item.file_name not in photo_names],
        stage_count=len(stages),
        surveyed_stage_count=surveyed_stage_count,
        resource_count=resource_count or 0,
    )


def _list_files(path: Path) -> list[Path]:
    """List the files under `path`, without hidden ones and spreadsheets' lock files."""
    if path.is_file():
        return [path]
    if not path.is_dir():
        raise ImportFailedError(str(path), "no such file or directory")
    file_paths = []
    for item in path.rglob("*"):
        parts = item.relative_to(path).parts
        if item.is_file() and not any(part.startswith((".", "~$")) for part in parts):
            file_paths.append(item)
        if len(file_paths) > MAX_FILE_COUNT:
            raise ImportFailedError(str(path), f"the directory has over {MAX_FILE_COUNT} files")
    return sorted(file_paths)


def _has_changes(report: FileReport) -> bool:
    return bool(report.added_count or report.updated_count or report.retired_count)


def _store_contents(session: Session, contents: list[FileContent]) -> None:
    _find_track_files(contents)
    for content in contents:
        store_reference_rows(session, content)
    added_records = store_datasets(session, contents)
    changed_contents = [content for content in contents if _has_changes(content.report)]
    for content in changed_contents:
        if content.source:
            store_source(session, content.source)
    if any(content.format for content in changed_contents):
        count_merged_records(added_records, rebuild_resources(session))


def _find_track_files(contents: list[FileContent]) -> dict[str, str]:
    """Return the name of the file of each track id. Two files cannot supply one track."""
    file_names: dict[str, str] = {}
    for content in contents:
        for row in content.reference_rows:
            if isinstance(row, SourceTrackRow):
                file_name = content.report.file_name
                if file_names.setdefault(row.id, file_name) != file_name:
                    problem = f"track {row.id} is also in {file_names[row.id]}; keep one of them"
                    raise ImportFailedError(file_name, problem)
    return file_names


def _count_surveyed_stages(
    session: Session, stages: Sequence[CatalogStage], contents: list[FileContent]
) -> int:
    """Cut every stage, so that a track which does not fit fails now and not when publishing."""
    tracks = load_source_tracks(session)
    try:
        return sum(check_stage_track(tracks, stage) for stage in stages)
    except TrackMismatchError as error:
        file_names = _find_track_files(contents)
        names = [file_names[track_id] for track_id in error.track_ids if track_id in file_names]
        raise ImportFailedError(" and ".join(names) or "stored tracks", error.detail) from error
