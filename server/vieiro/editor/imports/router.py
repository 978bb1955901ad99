import uuid
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request
from starlette.datastructures import UploadFile

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.imports import service
from vieiro.editor.imports.schemas import ImportJob, ImportJobSummary
from vieiro.importers.limits import MEGABYTE

router = APIRouter(prefix="/imports")

MAX_UPLOAD_BYTES = 100 * MEGABYTE
MAX_UPLOAD_FILE_COUNT = 500
FILES_SCHEMA = {
    "type": "object",
    "required": ["files"],
    "properties": {"files": {"type": "array", "items": {"type": "string", "format": "binary"}}},
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": FILES_SCHEMA}}}

JobId = Annotated[uuid.UUID, Path(alias="id")]


async def read_uploads(request: Request) -> AsyncIterator[list[UploadFile]]:
    """Runs after the role check. FastAPI would store a declared body on disk before it."""
    async with request.form(max_files=MAX_UPLOAD_FILE_COUNT) as form:
        yield [item for item in form.getlist("files") if isinstance(item, UploadFile)]


@router.get("")
def list_import_jobs(session: SessionDependency) -> list[ImportJobSummary]:
    return [ImportJobSummary.model_validate(job) for job in service.list_recent_jobs(session)]


@router.post(
    "", status_code=202, max_body_size=MAX_UPLOAD_BYTES, openapi_extra={"requestBody": UPLOAD_BODY}
)
def upload_import_files(
    uploads: Annotated[list[UploadFile], Depends(read_uploads)],
    session: SessionDependency,
    services: ServicesDependency,
) -> ImportJob:
    """Stores the files and starts their dry run."""
    return ImportJob.model_validate(service.create_import_job(session, services, uploads))


@router.get("/{id}")
def get_import_job(
    job_id: JobId, session: SessionDependency, services: ServicesDependency
) -> ImportJob:
    return service.describe_import_job(service.get_import_job(session, job_id), services.cache)


@router.post("/{id}/apply", status_code=202)
def apply_import_job(
    job_id: JobId, session: SessionDependency, services: ServicesDependency
) -> ImportJob:
    return ImportJob.model_validate(service.start_applying(session, services, job_id))


@router.delete("/{id}", status_code=204)
def discard_import_job(
    job_id: JobId, session: SessionDependency, services: ServicesDependency
) -> None:
    """Deletes an upload that has not been applied."""
    service.discard_import_job(session, services, job_id)
