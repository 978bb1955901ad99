"""Runs the dry run or the application of an uploaded import."""

import asyncio
import logging
import os
import tempfile
import uuid
from pathlib import Path

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from vieiro.catalog.reader import read_catalog
from vieiro.editor.imports.models import ImportJobRow
from vieiro.editor.imports.schemas import ImportProgress
from vieiro.errors import VieiroError
from vieiro.importers.schemas import ImportReport
from vieiro.importers.service import import_path
from vieiro.media.store import MediaStore
from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload

logger = logging.getLogger(__name__)

PROGRESS_TTL_S = 3600


def run_import_job(services: Services, payload: TaskPayload) -> None:
    """The imported rows and the job's status commit together, so a repeat applies nothing twice."""
    with services.database.begin_transaction() as session:
        job = session.get(ImportJobRow, uuid.UUID(payload["job_id"]), with_for_update=True)
        if job is None or job.status not in ("checking", "applying"):
            return
        try:
            with session.begin_nested():
                report = import_job_files(session, services, job)
        except OperationalError:
            # The worker retries the task when the database is available again.
            raise
        except VieiroError as error:
            job.status, job.report, job.error = "failed", None, error.detail
        except Exception:
            logger.exception("Import job_id=%s failed", job.id)
            job.status, job.report = "failed", None
            job.error = f"Internal error; the worker's log has the cause under job_id={job.id}"
        else:
            job.status = "checked" if report.dry_run else "applied"
            job.report = report.model_dump(mode="json")
    if job.status != "checked":
        asyncio.run(services.media_store.delete_directory(job.media_directory))


def import_job_files(session: Session, services: Services, job: ImportJobRow) -> ImportReport:
    """The progress goes to the cache, because this transaction's writes are not yet visible."""
    cache_key = job.progress_cache_key

    def store_progress(step: str, finished_count: int, step_count: int) -> None:
        progress = ImportProgress(step=step, finished_count=finished_count, step_count=step_count)
        services.cache.set(cache_key, progress.model_dump_json(), PROGRESS_TTL_S)

    with tempfile.TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        paths = write_job_files(services.media_store, job, directory)
        try:
            return import_path(
                session,
                # A single file fails when no importer knows it; in a directory it is skipped.
                paths[0] if len(paths) == 1 else directory,
                read_catalog().stages,
                services.media_store,
                dry_run=job.status == "checking",
                report_progress=store_progress,
            )
        except VieiroError as error:
            error.detail = error.detail.replace(directory_name, "upload")
            raise


def write_job_files(media_store: MediaStore, job: ImportJobRow, directory: Path) -> list[Path]:
    paths = [directory / name for name in job.file_names]
    uploaded_at_s = job.created_at.timestamp()
    for index, path in enumerate(paths):
        path.write_bytes(asyncio.run(media_store.read(job.get_media_key(index))))
        # A file that states no date is dated by its modification time, in both runs alike.
        os.utime(path, (uploaded_at_s, uploaded_at_s))
    return paths
