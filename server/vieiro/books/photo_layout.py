"""Arranges photos in rows that fill the width of the text, without cropping or reordering."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from vieiro.diary.models import DiaryPhotoRow

# book.typ reads these two from the document.
TEXT_WIDTH_MM = 118.0
PHOTO_GAP_MM = 2.0
MAX_ROW_HEIGHT_MM = 110.0
TARGET_ROW_HEIGHT_MM = 58.0
MAX_ROW_LENGTH = 3


@dataclass(frozen=True)
class PlacedPhoto:
    media_key: str
    file_name: str
    width_mm: float
    height_mm: float


def compute_row_height_mm(aspect_ratios: Sequence[float]) -> float:
    return (TEXT_WIDTH_MM - PHOTO_GAP_MM * (len(aspect_ratios) - 1)) / sum(aspect_ratios)


def choose_row_lengths(aspect_ratios: Sequence[float]) -> list[int]:
    """Returns the photo count of each row, such that the heights are nearest to the target."""
    # best_splits[n] is the cost and the row lengths of the first n photos.
    best_splits: list[tuple[float, list[int]]] = [(0.0, [])]
    for end in range(1, len(aspect_ratios) + 1):
        candidates = []
        for start in range(max(0, end - MAX_ROW_LENGTH), end):
            cost, row_lengths = best_splits[start]
            height_mm = compute_row_height_mm(aspect_ratios[start:end])
            row_cost = (end - start) * math.log(height_mm / TARGET_ROW_HEIGHT_MM) ** 2
            candidates.append((cost + row_cost, [*row_lengths, end - start]))
        # Among equal costs the fuller rows come first, where they fit under the day's text.
        best_splits.append(min(candidates, key=lambda split: (round(split[0], 6), split[1][-1])))
    return best_splits[-1][1]


def get_aspect_ratio(photo: DiaryPhotoRow) -> float:
    return (photo.width or 1) / (photo.height or 1)


def place_photo(photo: DiaryPhotoRow, height_mm: float, file_prefix: str = "") -> PlacedPhoto:
    return PlacedPhoto(
        media_key=photo.media_key or "",
        file_name=f"{file_prefix}{photo.entry_id}-{photo.order_index}.pdf",
        width_mm=height_mm * get_aspect_ratio(photo),
        height_mm=height_mm,
    )


def arrange_photos(photos: Sequence[DiaryPhotoRow]) -> list[list[PlacedPhoto]]:
    aspect_ratios = [get_aspect_ratio(photo) for photo in photos]
    rows = []
    start = 0
    for row_length in choose_row_lengths(aspect_ratios):
        end = start + row_length
        height_mm = min(compute_row_height_mm(aspect_ratios[start:end]), MAX_ROW_HEIGHT_MM)
        rows.append([place_photo(photo, height_mm) for photo in photos[start:end]])
        start = end
    return rows
