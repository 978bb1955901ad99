"""Serves the photos of the published content. Other media need their owner's token."""

import mimetypes
from typing import Annotated

from fastapi import APIRouter, Path, Response

from vieiro.dependencies import ServicesDependency
from vieiro.media.keys import CONTENT_PHOTO_PREFIX

router = APIRouter(prefix="/media", tags=["media"])

PHOTO_NAME_PATTERN = r"^[A-Za-z0-9_-]{1,128}\.(jpg|png)$"
PHOTO_HEADERS = {
    # A photo is named after its digest, so the content of a name never changes.
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


@router.get(
    "/content/{name}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def get_content_photo(
    name: Annotated[str, Path(pattern=PHOTO_NAME_PATTERN)], services: ServicesDependency
) -> Response:
    photo = await services.media_store.read(f"{CONTENT_PHOTO_PREFIX}/{name}")
    return Response(photo, headers=PHOTO_HEADERS, media_type=mimetypes.guess_type(name)[0])
