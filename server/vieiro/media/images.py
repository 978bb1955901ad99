"""Converts untrusted image files to the JPEGs that the server stores."""

import io

from PIL import Image, ImageOps

from vieiro.errors import InvalidInputError

MAX_EDGE_PX = 1600
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 82


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


def convert_image(original: bytes) -> bytes:
    """Returns an upright JPEG of at most MAX_EDGE_PX, without metadata."""
    try:
        with Image.open(io.BytesIO(original), formats=["JPEG", "PNG", "WEBP"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise InvalidImageError(f"the image has more than {MAX_PIXEL_COUNT} pixels")
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except InvalidImageError:
        raise
    except Exception as error:
        # Pillow reports corrupt data with many exception types, IndexError among them.
        raise InvalidImageError("the file is not a readable JPEG, PNG or WebP image") from error
    upright_image.thumbnail((MAX_EDGE_PX, MAX_EDGE_PX))
    output = io.BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()
