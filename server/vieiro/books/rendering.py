"""Typesets a BookDocument with Typst."""

import asyncio
import io
import json
import math
import shutil
import subprocess
import sys
import tempfile
from collections.abc import Callable
from dataclasses import asdict
from pathlib import Path

from PIL import Image

from vieiro.books.document import BookDocument
from vieiro.books.photo_layout import PlacedPhoto
from vieiro.media.images import JPEG_QUALITY
from vieiro.media.store import MediaStore

ASSET_DIRECTORY = Path(__file__).parent / "assets"
PROCESS_TIMEOUT_S = 240
PRINT_PX_PER_MM = 240 / 25.4
# The part of the progress bar that the photos take; the typesetting reports no progress.
PHOTO_PROGRESS_PERCENT = 85
PHOTOS_PER_PROGRESS_REPORT = 5


def write_print_photo(content: bytes, photo: PlacedPhoto, path: Path) -> None:
    """Writes a one-page PDF of the photo, at no more than 240 dpi at its printed size."""
    width_px = math.ceil(photo.width_mm * PRINT_PX_PER_MM)
    height_px = math.ceil(photo.height_mm * PRINT_PX_PER_MM)
    with Image.open(io.BytesIO(content)) as image:
        image.thumbnail((width_px, height_px), reducing_gap=1.0)
        image.save(path, "PDF", quality=JPEG_QUALITY)


async def write_photos(
    photos: list[PlacedPhoto],
    media_store: MediaStore,
    directory: Path,
    report_progress: Callable[[int], None],
) -> None:
    for index, photo in enumerate(photos):
        if index % PHOTOS_PER_PROGRESS_REPORT == 0:
            report_progress(PHOTO_PROGRESS_PERCENT * index // len(photos))
        content = await media_store.read(photo.media_key)
        write_print_photo(content, photo, directory / photo.file_name)


def run_module(name: str, *paths: Path, stdin: bytes = b"") -> bytes:
    """Runs a Python module in a child process and returns its standard output."""
    command = [sys.executable, "-m", name, *map(str, paths)]
    return subprocess.check_output(command, input=stdin, timeout=PROCESS_TIMEOUT_S)


def render_pdf(
    document: BookDocument, media_store: MediaStore, report_progress: Callable[[int], None]
) -> bytes:
    """The user's text reaches Typst only as JSON strings, which it never evaluates as markup."""
    with tempfile.TemporaryDirectory(prefix="vieiro-book-") as directory_name:
        directory = Path(directory_name)
        asyncio.run(write_photos(document.list_photos(), media_store, directory, report_progress))
        report_progress(PHOTO_PROGRESS_PERCENT)
        shutil.copytree(ASSET_DIRECTORY, directory, dirs_exist_ok=True)
        (directory / "document.json").write_text(json.dumps(asdict(document)), encoding="utf-8")
        pdf_path = directory / "book.pdf"
        frames_json = run_module("vieiro.books.typesetter", directory / "book.typ", pdf_path)
        run_module("vieiro.books.photo_overlay", pdf_path, stdin=frames_json)
        return pdf_path.read_bytes()
