"""Typesets a BookDocument with Typst."""

import asyncio
import io
import json
import shutil
import tempfile
from collections.abc import Callable
from dataclasses import asdict
from importlib.resources import files
from pathlib import Path

import typst
from PIL import Image

from vieiro.books.document import BookDocument
from vieiro.books.photo_layout import PlacedPhoto
from vieiro.media.store import MediaStore

ASSET_DIRECTORY = Path(__file__).parent / "assets"
FONT_PACKAGES = (
    "fontpkg_comfortaa",
    "fontpkg_literata",
    "manimgx_fonts",
    "noto_cjk_sans_jp_regular",
)
PRINT_PX_PER_MM = 300 / 25.4
JPEG_QUALITY = 85
# The part of the progress bar that the photos take; the typesetting reports no progress.
PHOTO_PROGRESS_PERCENT = 85
PHOTOS_PER_PROGRESS_REPORT = 5


def write_print_photo(content: bytes, photo: PlacedPhoto, path: Path) -> None:
    """Reduces the JPEG to 300 dpi at its printed size. A smaller one is copied unchanged."""
    size_px = [max(1, round(mm * PRINT_PX_PER_MM)) for mm in (photo.width_mm, photo.height_mm)]
    with Image.open(io.BytesIO(content)) as image:
        if image.width <= size_px[0]:
            path.write_bytes(content)
            return
        image.thumbnail((size_px[0], size_px[1]), reducing_gap=1.0)
        image.save(path, "JPEG", quality=JPEG_QUALITY)


def render_pdf(
    document: BookDocument, media_store: MediaStore, report_progress: Callable[[int], None]
) -> bytes:
    """The user's text reaches Typst only as JSON strings, which it never evaluates as markup."""
    with tempfile.TemporaryDirectory(prefix="vieiro-book-") as directory_name:
        directory = Path(directory_name)
        photos = document.list_photos()
        for index, photo in enumerate(photos):
            if index % PHOTOS_PER_PROGRESS_REPORT == 0:
                report_progress(PHOTO_PROGRESS_PERCENT * index // len(photos))
            content = asyncio.run(media_store.read(photo.media_key))
            write_print_photo(content, photo, directory / photo.file_name)
        report_progress(PHOTO_PROGRESS_PERCENT)
        shutil.copytree(ASSET_DIRECTORY, directory, dirs_exist_ok=True)
        (directory / "document.json").write_text(json.dumps(asdict(document)), encoding="utf-8")
        fonts = typst.Fonts(
            include_system_fonts=False,
            include_embedded_fonts=False,
            font_paths=[str(files(package)) for package in FONT_PACKAGES],
        )
        return typst.compile(directory / "book.typ", root=directory, font_paths=fonts)
