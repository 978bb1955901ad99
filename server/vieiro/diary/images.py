import io
from dataclasses import dataclass

from PIL import Image

from vieiro.media.images import convert_image


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    width: int
    height: int


def normalize_photo(upload: bytes) -> EncodedPhoto:
    content = convert_image(upload)
    with Image.open(io.BytesIO(content)) as image:
        return EncodedPhoto(content, image.width, image.height)
