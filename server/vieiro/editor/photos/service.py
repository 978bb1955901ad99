"""The photo galleries of resources and stages.

A file outlives its gallery row, because published packages link to it; pruning deletes it later.
"""

from collections.abc import Sequence

from anyio import from_thread
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vieiro.editor.photos.schemas import GalleryPhoto, UploadedPhoto
from vieiro.errors import InvalidInputError, NotFoundError
from vieiro.media.images import convert_image
from vieiro.media.keys import MEDIA_URL_PREFIX, build_content_photo_key
from vieiro.media.store import MediaStore
from vieiro.resources.models import PhotoRow
from vieiro.resources.publishing import get_photo_url


def store_photo(media_store: MediaStore, original: bytes) -> UploadedPhoto:
    media_key = build_content_photo_key(original)
    from_thread.run(media_store.save, media_key, convert_image(original))
    return UploadedPhoto(url=MEDIA_URL_PREFIX + media_key)


def list_gallery(session: Session, **owner: str) -> list[GalleryPhoto]:
    """owner is resource_id or stage_id."""
    rows = session.scalars(select(PhotoRow).filter_by(**owner).order_by(PhotoRow.id))
    # An imported credit need not meet the limits of a typed one, so it is not validated.
    return [GalleryPhoto.model_construct(url=get_photo_url(row), credit=row.credit) for row in rows]


def replace_gallery(
    session: Session, media_store: MediaStore, photos: Sequence[GalleryPhoto], **owner: str
) -> None:
    """Inserts the rows anew, because a gallery is in the order of its row ids."""
    session.execute(delete(PhotoRow).filter_by(**owner))
    for photo in photos:
        media_key = photo.url.removeprefix(MEDIA_URL_PREFIX)
        try:
            from_thread.run(media_store.read, media_key)
        except NotFoundError as error:
            raise InvalidInputError(f"url={photo.url} is not an uploaded photo") from error
        session.add(PhotoRow(media_key=media_key, credit=photo.credit, **owner))
        session.flush()
