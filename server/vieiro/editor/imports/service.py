"""Keeps an upload between its dry run and its application, which both run as tasks."""

import uuid
from collections.abc import Sequence

from anyio import from_thread
from sqlalchemy import select
from sqlalchemy.orm import Session, defer
from starlette.datastructures import UploadFile

from vieiro.cache import Cache
from vieiro.editor.imports.models import ImportJobRow
from vieiro.editor.imports.schemas import ImportJob, ImportProgress
from vieiro.errors import ConflictError, InvalidInputError, NotFoundError
from vieiro.services import Services
from vieiro.tasks.queue import enqueue_after_commit

RUN_IMPORT_TASK = "run_import_job"
MAX_FILE_NAME_BYTES = 255
LISTED_JOB_COUNT = 50


def create_import_job(
    session: Session, services: Services, uploads: Sequence[UploadFile]
) -> ImportJobRow:
    file_names = [upload.filename or "" for upload in uploads]
    check_file_names(file_names)
    job = ImportJobRow(status="checking", file_names=file_names, created_at=services.clock.now())
    session.add(job)
    session.flush()
    for index, upload in enumerate(uploads):
        from_thread.run(services.media_store.save, job.get_media_key(index), upload.file.read())
    enqueue_after_commit(session, services.task_queue, RUN_IMPORT_TASK, {"job_id": str(job.id)})
    return job


def check_file_names(file_names: list[str]) -> None:
    """The importers read the format and the track id from a name, so files keep theirs."""
    if not file_names:
        raise InvalidInputError("files is empty")
    for name in file_names:
        if (
            not name
            or not name.isprintable()
            or name.startswith(".")
            or any(separator in name for separator in "/\\")
            or len(name.encode()) > MAX_FILE_NAME_BYTES
        ):
            raise InvalidInputError(f"{name[:80]!r} is not a plain file name; rename the file")
    if len({name.casefold() for name in file_names}) < len(file_names):
        raise InvalidInputError("Two files have the same name; rename one")


def get_import_job(session: Session, job_id: uuid.UUID, *, lock: bool = False) -> ImportJobRow:
    job = session.get(ImportJobRow, job_id, with_for_update=lock or None)
    if job is None:
        raise NotFoundError(f"Import {job_id} does not exist")
    return job


def list_recent_jobs(session: Session) -> Sequence[ImportJobRow]:
    query = select(ImportJobRow).options(defer(ImportJobRow.report))
    return session.scalars(
        query.order_by(ImportJobRow.created_at.desc()).limit(LISTED_JOB_COUNT)
    ).all()


def start_applying(session: Session, services: Services, job_id: uuid.UUID) -> ImportJobRow:
    job = get_import_job(session, job_id, lock=True)
    if job.status != "checked":
        raise ConflictError(f"Import {job_id} has status={job.status}, not status=checked")
    job.status = "applying"
    enqueue_after_commit(session, services.task_queue, RUN_IMPORT_TASK, {"job_id": str(job.id)})
    return job


def discard_import_job(session: Session, services: Services, job_id: uuid.UUID) -> None:
    job = get_import_job(session, job_id, lock=True)
    if job.status == "applied":
        raise ConflictError(f"Import {job_id} has been applied")
    session.delete(job)
    from_thread.run(services.media_store.delete_directory, job.media_directory)


def describe_import_job(job: ImportJobRow, cache: Cache) -> ImportJob:
    description = ImportJob.model_validate(job)
    if progress := cache.get(job.progress_cache_key):
        description.progress = ImportProgress.model_validate_json(progress)
    return description
