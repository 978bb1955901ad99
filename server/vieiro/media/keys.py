"""The keys and URLs of the guide's public photos."""

import hashlib

CONTENT_PHOTO_PREFIX = "content"
MEDIA_URL_PREFIX = "/media/"


def build_content_photo_key(original: bytes) -> str:
    """Names a public photo after its digest, so that the same file is stored once."""
    return f"{CONTENT_PHOTO_PREFIX}/{hashlib.sha256(original).hexdigest()[:20]}.jpg"
