from fastapi import APIRouter, UploadFile

from vieiro.dependencies import ServicesDependency
from vieiro.editor.photos.schemas import UploadedPhoto
from vieiro.editor.photos.service import store_photo
from vieiro.importers.limits import MAX_PHOTO_BYTES

router = APIRouter()


@router.post("/photos", status_code=201, max_body_size=MAX_PHOTO_BYTES)
def upload_content_photo(file: UploadFile, services: ServicesDependency) -> UploadedPhoto:
    """Stores a converted copy. Saving a resource or a stage then adds its URL to a gallery."""
    return store_photo(services.media_store, file.file.read())
