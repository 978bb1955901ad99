"""Reads one stage and derives the figures that have no official value."""

from pathlib import Path
from typing import Any

from vieiro.catalog.entries import SharedStageEntry, StageEntry, StageTexts
from vieiro.catalog.files import CatalogError, read_file, read_optional_file, validate_document
from vieiro.catalog.schemas import CatalogStage
from vieiro.content.schemas import Village
from vieiro.content.vocabulary import FigureSource

# Naismith's rule at a loaded walker's pace.
WALKING_SPEED_KMH = 4.5
ASCENT_RATE_M_PER_HOUR = 600
DURATION_STEP_MIN = 5


def read_stage(
    directory: Path,
    stage_id: str,
    *,
    route_id: str,
    variant_id: str | None,
    order: int,
    start_km: float,
) -> CatalogStage:
    defining_stage_id, entry = read_stage_entry(directory / "stages" / f"{stage_id}.yaml")
    texts_path = directory / "texts" / "stages" / f"{defining_stage_id}.yaml"
    duration_min, duration_source = get_duration(entry)
    line_points = sorted([*entry.villages, *entry.waypoints], key=lambda point: point.km)
    return CatalogStage(
        id=stage_id,
        route_id=route_id,
        variant_id=variant_id,
        order=order,
        from_name=entry.villages[0].name,
        to_name=entry.to_name or entry.villages[-1].name,
        mode=entry.mode,
        km=entry.official.km or entry.track_km,
        km_source="official" if entry.official.km else "measured",
        track_km=entry.track_km,
        start_km=start_km,
        duration_min=duration_min,
        duration_source=duration_source,
        difficulty=entry.official.difficulty,
        ascent_m=entry.measured.ascent_m if entry.measured else None,
        descent_m=entry.measured.descent_m if entry.measured else None,
        max_elevation_m=entry.measured.max_elevation_m if entry.measured else None,
        description=read_optional_file(texts_path, StageTexts).description,
        track_slices=entry.track_slices,
        villages=[Village.model_validate(village) for village in entry.villages],
        approximate_line=[(point.lat, point.lng) for point in line_points],
        approximate_profile=[
            (point.km, point.elevation_m)
            for point in line_points
            if entry.measured and point.elevation_m is not None
        ],
    )


def read_stage_entry(path: Path) -> tuple[str, StageEntry]:
    """Returns the id of the stage that defines the stretch, and the entry with its overrides."""
    document = read_file(path, dict[str, Any])
    if "same_as" not in document:
        return path.stem, validate_document(path, document, StageEntry)

    shared = validate_document(path, document, SharedStageEntry)
    defining_path = path.parent / f"{shared.same_as}.yaml"
    if not defining_path.exists():
        raise CatalogError(path, "same_as", f"unknown id {shared.same_as}")
    defining = read_file(defining_path, StageEntry)
    for point in [*defining.villages[1:], *defining.waypoints]:
        point.km = round(point.km - shared.joins_at_km, 1)
    overrides = shared.model_dump(exclude={"same_as", "joins_at_km"}, exclude_none=True)
    return shared.same_as, validate_document(path, defining.model_dump() | overrides, StageEntry)


def get_duration(entry: StageEntry) -> tuple[int | None, FigureSource | None]:
    if entry.official.duration_min:
        return entry.official.duration_min, "official"
    if entry.mode == "boat":
        return None, None
    length_km = entry.official.km or entry.track_km
    ascent_m = entry.measured.ascent_m if entry.measured else 0
    return estimate_duration_min(length_km, ascent_m), "estimated"


def estimate_duration_min(length_km: float, ascent_m: int) -> int:
    duration_min = 60 * (length_km / WALKING_SPEED_KMH + ascent_m / ASCENT_RATE_M_PER_HOUR)
    return round(duration_min / DURATION_STEP_MIN) * DURATION_STEP_MIN
