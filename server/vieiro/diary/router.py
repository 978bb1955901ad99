import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path, Query, Response, UploadFile

from vieiro.accounts.dependencies import CurrentUserDependency
from vieiro.concurrency_limits import ConcurrencyLimit
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.diary import queries
from vieiro.diary.images import normalize_photo
from vieiro.diary.schemas import (
    DiaryChanges,
    DiaryEntry,
    DiaryEntryInput,
    DiaryPhoto,
)
from vieiro.diary.service import DiaryWriter
from vieiro.write_conditions import MAX_COUNTER, WriteCondition

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# Also bounds the memory: a decoded photo can take 200 MB.
UPLOAD_LIMIT = ConcurrencyLimit("photo-uploads", max_count=3)
PHOTO_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/diary", tags=["diary"])


async def create_diary_writer(
    user: CurrentUserDependency, session: SessionDependency, services: ServicesDependency
) -> DiaryWriter:
    return DiaryWriter(session, services, user.id)


WriterDependency = Annotated[DiaryWriter, Depends(create_diary_writer)]
EntryId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_diary_changes(
    user: CurrentUserDependency,
    session: SessionDependency,
    since: Annotated[int, Query(ge=0, le=MAX_COUNTER)] = 0,
) -> DiaryChanges:
    """One page of the changes after the cursor `since`, oldest first; from 0, the whole diary."""
    return queries.list_changes(session, user.id, since)


@router.get("/{id}")
def get_diary_entry(
    entry_id: EntryId, user: CurrentUserDependency, session: SessionDependency
) -> DiaryEntry:
    return DiaryEntry.model_validate(queries.get_entry(session, user.id, str(entry_id)))


@router.post("/{id}", name="create_diary_entry")
@router.put("/{id}", name="update_diary_entry")
def save_diary_entry(
    entry_id: EntryId, fields: DiaryEntryInput, writer: WriterDependency
) -> DiaryEntry:
    """Creates or replaces the entry. 409: another device changed it. 410: it was deleted."""
    return DiaryEntry.model_validate(writer.save_entry(str(entry_id), fields))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_diary_entry(
    entry_id: EntryId, condition: Annotated[WriteCondition, Query()], writer: WriterDependency
) -> None:
    """Succeeds when repeated. 409: another device changed the entry after baseRevision."""
    writer.delete_entry(str(entry_id), condition)


@router.post(
    "/{id}/photos",
    max_body_size=MAX_UPLOAD_BYTES,
    dependencies=[Depends(UPLOAD_LIMIT.acquire_permit, scope="function")],
)
def upload_diary_photo(
    entry_id: EntryId,
    file: UploadFile,
    writer: WriterDependency,
    photo_id: Annotated[UUID | None, Form(alias="photoId")] = None,
) -> DiaryPhoto:
    """Stores the file of one of the entry's photoIds. Without photoId, appends a photo."""
    encoded = normalize_photo(file.file.read())
    return DiaryPhoto.model_validate(writer.store_photo(str(entry_id), photo_id, encoded))


@router.get(
    "/{id}/photos/{photoId}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_diary_photo(
    entry_id: EntryId,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    user: CurrentUserDependency,
    session: SessionDependency,
    services: ServicesDependency,
) -> Response:
    key = queries.get_photo_key(session, user.id, str(entry_id), str(photo_id))
    content = asyncio.run(services.media_store.read(key))
    return Response(content, headers=PHOTO_HEADERS, media_type="image/jpeg")
