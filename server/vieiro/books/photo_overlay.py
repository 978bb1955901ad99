"""Usage: python -m vieiro.books.photo_overlay PDF_PATH < FRAMES_JSON

Draws the photos into the frames that the typesetter left empty. Typst would need over twice the
memory for them. The process is a separate one so that the worker does not keep that memory.
"""

import json
import sys
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

from pypdf import PdfReader, PdfWriter, Transformation


class PhotoFrame(NamedTuple):
    """Lengths are in points. x and y are measured from the top left corner of the page."""

    file_name: str
    page_number: int
    x: float
    y: float
    width: float
    height: float


def overlay_photos(pdf_path: Path, frames: Sequence[PhotoFrame]) -> None:
    """Rewrites pdf_path. Each frame's file is a one-page PDF in the same directory."""
    writer = PdfWriter(clone_from=pdf_path, keep_initial_header=True)
    for frame in frames:
        page = writer.pages[frame.page_number - 1]
        [photo] = PdfReader(pdf_path.with_name(frame.file_name)).pages
        transformation = (
            Transformation()
            .scale(frame.width / photo.mediabox.width, frame.height / photo.mediabox.height)
            .translate(frame.x, page.mediabox.height - frame.y - frame.height)
        )
        page.merge_transformed_page(photo, transformation)
    for page_number in {frame.page_number for frame in frames}:
        writer.pages[page_number - 1].compress_content_streams()
    writer.write(pdf_path)


if __name__ == "__main__":
    overlay_photos(Path(sys.argv[1]), [PhotoFrame(**frame) for frame in json.load(sys.stdin)])
