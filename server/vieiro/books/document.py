"""Turns diary entries into the data that assets/book.typ typesets."""

import datetime as dt
import re
import unicodedata
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import groupby

from babel import Locale
from babel.dates import format_date, format_skeleton
from babel.numbers import format_decimal

from vieiro.books.labels import LABELS, BookLabels
from vieiro.books.models import BookRow
from vieiro.books.photo_layout import (
    PHOTO_GAP_MM,
    TEXT_WIDTH_MM,
    PlacedPhoto,
    arrange_photos,
    get_aspect_ratio,
    place_photo,
)
from vieiro.books.walk_map import MapStop, WalkMap, build_walk_map
from vieiro.content.schemas import Route, Stage
from vieiro.diary.models import DiaryEntryRow, DiaryPhotoRow
from vieiro.geo.region import REGION_BOUNDS
from vieiro.schemas import Language

COVER_WIDTH_MM = 148.0
COVER_PHOTO_HEIGHT_MM = 124.0
MAX_PROFILE_SAMPLE_COUNT = 80
REGIONAL_LOCALES = {"en": "en_GB", "pt": "pt_PT"}
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")
# Latin, Greek and Cyrillic characters, when at least ten more follow without a space.
LONG_WORD_PART = re.compile(r"[!-~\u00c0-\u052f]{20}(?=[!-~\u00c0-\u02ff\u0370-\u052f]{10})")
ZERO_WIDTH_SPACE = "\u200b"


@dataclass(frozen=True)
class Paragraph:
    text: str
    is_right_to_left: bool


@dataclass(frozen=True)
class BookEntry:
    paragraphs: list[Paragraph]
    photo_rows: list[list[PlacedPhoto]]


@dataclass(frozen=True)
class BookDay:
    number: int
    date: str
    short_date: str
    # The day's stages; empty when its entries name none.
    stage_names: str
    distance: str
    climb: str
    color: str | None
    elevations_m: list[int]
    entries: list[BookEntry]


@dataclass(frozen=True)
class BookDocument:
    title: str
    author: str
    language: Language
    labels: BookLabels
    dates: str
    cover_photo: PlacedPhoto | None
    # Pairs of a value and its label.
    totals: list[tuple[str, str]]
    map: WalkMap | None
    days: list[BookDay]
    text_width_mm: float = TEXT_WIDTH_MM
    photo_gap_mm: float = PHOTO_GAP_MM

    def list_photos(self) -> list[PlacedPhoto]:
        rows = [row for day in self.days for entry in day.entries for row in entry.photo_rows]
        photos = [photo for row in rows for photo in row]
        return [self.cover_photo, *photos] if self.cover_photo else photos


def prepare_text(text: str) -> str:
    """Replaces control characters, and lets a word that may be wider than the page break."""
    text = CONTROL_CHARACTERS.sub(" ", text).strip()
    return LONG_WORD_PART.sub(rf"\g<0>{ZERO_WIDTH_SPACE}", text)


def is_right_to_left(text: str) -> bool:
    """The first letter decides, as in the Unicode bidirectional algorithm."""
    classes = map(unicodedata.bidirectional, text)
    return next((name for name in classes if name in ("L", "R", "AL")), "L") != "L"


def split_paragraphs(text: str) -> list[Paragraph]:
    """Blank lines separate paragraphs; a single line break stays inside its paragraph."""
    lines = map(prepare_text, text.splitlines())
    texts = ["\n".join(group) for has_text, group in groupby(lines, key=bool) if has_text]
    return [Paragraph(text, is_right_to_left(text)) for text in texts]


def list_uploaded_photos(entries: Iterable[DiaryEntryRow]) -> list[DiaryPhotoRow]:
    return [photo for entry in entries for photo in entry.photos if photo.media_key]


def list_stages(entries: Iterable[DiaryEntryRow], stages_by_id: Mapping[str, Stage]) -> list[Stage]:
    """Returns each of the entries' published stages once."""
    stage_ids = dict.fromkeys(entry.stage_id for entry in entries if entry.stage_id)
    return [stages_by_id[stage_id] for stage_id in stage_ids if stage_id in stages_by_id]


def format_stage_names(entries: Iterable[DiaryEntryRow], stages_by_id: Mapping[str, Stage]) -> str:
    """An entry whose stage has left the guide keeps the name that it was written with."""
    names = []
    for entry in entries:
        stage = stages_by_id.get(entry.stage_id or "")
        names.append(f"{stage.from_name} – {stage.to_name}" if stage else entry.stage_name or "")
    return prepare_text(" · ".join(filter(None, dict.fromkeys(names))))


def format_distance(stages: Sequence[Stage], locale: Locale) -> str:
    length_km = sum(stage.km for stage in stages)
    return f"{format_decimal(length_km, '#,##0.0', locale)} km" if stages else ""


def format_climb(stages: Sequence[Stage], locale: Locale) -> str:
    """Returns an empty text unless the ascent of every stage is known."""
    ascents_m = [stage.ascent_m for stage in stages if stage.ascent_m is not None]
    is_known = stages and len(ascents_m) == len(stages)
    return f"{format_decimal(sum(ascents_m), locale=locale)} m" if is_known else ""


def list_map_stops(
    entries_by_day: Sequence[Sequence[DiaryEntryRow]], stages_by_id: Mapping[str, Stage]
) -> list[MapStop]:
    """A day's number marks the end of its last stage, or else its last position in Galicia."""
    starts, ends = [], []
    for number, entries in enumerate(entries_by_day, start=1):
        stages = list_stages(entries, stages_by_id)
        positions = [
            (entry.lat, entry.lng)
            for entry in entries
            if entry.lat and entry.lng and REGION_BOUNDS.contains(entry.lat, entry.lng)
        ]
        if stages:
            start, end = stages[0].villages[0], stages[-1].villages[-1]
            starts.append(MapStop((start.lat, start.lng), stages[0].from_name, None))
            ends.append(MapStop((end.lat, end.lng), stages[-1].to_name, number))
        elif positions:
            ends.append(MapStop(positions[-1], "", number))
    return ends + starts


def choose_cover_photo(photos: Sequence[DiaryPhotoRow]) -> PlacedPhoto | None:
    """Returns the first photo, at a size that covers its frame."""
    if not photos:
        return None
    height_mm = max(COVER_PHOTO_HEIGHT_MM, COVER_WIDTH_MM / get_aspect_ratio(photos[0]))
    return place_photo(photos[0], height_mm, file_prefix="cover-")


def format_date_range(first_date: dt.date, last_date: dt.date, locale: Locale) -> str:
    if first_date == last_date:
        return format_date(first_date, "long", locale)
    return " – ".join(format_date(date, "long", locale) for date in (first_date, last_date))


def thin_samples(elevations_m: list[int]) -> list[int]:
    return elevations_m[:: len(elevations_m) // MAX_PROFILE_SAMPLE_COUNT + 1]


def build_day(
    number: int,
    entries: Sequence[DiaryEntryRow],
    stages_by_id: Mapping[str, Stage],
    colors_by_route: Mapping[str, str],
    locale: Locale,
) -> BookDay:
    stages = list_stages(entries, stages_by_id)
    date = format_date(entries[0].local_date, "full", locale)
    return BookDay(
        number=number,
        date=date[0].upper() + date[1:],
        short_date=format_skeleton("MMMd", entries[0].local_date, locale=locale),
        stage_names=format_stage_names(entries, stages_by_id),
        distance=format_distance(stages, locale),
        climb=format_climb(stages, locale),
        color=colors_by_route[stages[0].route_id] if stages else None,
        elevations_m=thin_samples(stages[0].elevations_m) if len(stages) == 1 else [],
        entries=[
            BookEntry(split_paragraphs(entry.text), arrange_photos(list_uploaded_photos([entry])))
            for entry in entries
        ],
    )


def build_document(
    book: BookRow,
    entries: Sequence[DiaryEntryRow],
    routes: Sequence[Route],
    stages: Sequence[Stage],
) -> BookDocument:
    """entries is not empty and is sorted by local_date."""
    locale = Locale.parse(REGIONAL_LOCALES.get(book.language, book.language))
    labels = LABELS[book.language]
    stages_by_id = {stage.id: stage for stage in stages}
    colors_by_route = {route.id: route.color for route in routes}
    entries_by_day = [list(group) for _, group in groupby(entries, lambda entry: entry.local_date)]
    walked_stages = list_stages(entries, stages_by_id)
    photos = list_uploaded_photos(entries)
    # The labels are plurals, so a count of one is left out.
    counts = [(len(entries_by_day), labels.days), (len(photos), labels.photos)]
    totals = [
        (format_distance(walked_stages, locale), labels.distance),
        (format_climb(walked_stages, locale), labels.climb),
        *((str(count), label) for count, label in counts if count > 1),
    ]
    return BookDocument(
        title=prepare_text(book.title),
        author=prepare_text(book.author),
        language=book.language,
        labels=labels,
        dates=format_date_range(entries[0].local_date, entries[-1].local_date, locale),
        cover_photo=choose_cover_photo(photos),
        totals=[(value, label) for value, label in totals if value],
        map=build_walk_map(
            walked_stages, list_map_stops(entries_by_day, stages_by_id), colors_by_route
        ),
        days=[
            build_day(number, day_entries, stages_by_id, colors_by_route, locale)
            for number, day_entries in enumerate(entries_by_day, start=1)
        ],
    )
