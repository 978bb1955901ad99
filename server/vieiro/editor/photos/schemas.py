from typing import Annotated

from pydantic import AfterValidator, Field

from vieiro.schemas import ApiModel, ShortText

MAX_GALLERY_SIZE = 20


class UploadedPhoto(ApiModel):
    url: str = Field(
        pattern=r"^/media/content/[A-Za-z0-9_-]{1,128}\.jpg$",
        description="Relative to the API address.",
    )


class GalleryPhoto(UploadedPhoto):
    credit: ShortText = Field(min_length=1, description="The author and the licence.")


def reject_duplicate_photos(photos: list[GalleryPhoto]) -> list[GalleryPhoto]:
    if len({photo.url for photo in photos}) < len(photos):
        raise ValueError("the gallery lists the same photo twice")
    return photos


Gallery = Annotated[
    list[GalleryPhoto], Field(max_length=MAX_GALLERY_SIZE), AfterValidator(reject_duplicate_photos)
]
