"""Builds the package's stages from the working copy and the imported tracks."""

from collections.abc import Mapping

from sqlalchemy.orm import Session

from vieiro.catalog.entries import TrackSlice
from vieiro.catalog.stages import estimate_duration_min
from vieiro.content.lines import (
    KM_DECIMALS,
    StageLine,
    build_approximate_line,
    build_surveyed_line,
)
from vieiro.content.models import RouteRow, StageRow
from vieiro.content.schemas import Stage
from vieiro.content.service import list_routes, list_stages
from vieiro.content.vocabulary import FigureSource
from vieiro.geo.track import Track
from vieiro.importers.tracks.service import build_stage_track, load_source_tracks


def build_stages(session: Session) -> list[Stage]:
    source_tracks = load_source_tracks(session)
    rows = list_stages(session)
    lines = {row.id: build_line(row, source_tracks) for row in rows}
    start_marks_km: dict[str, float] = {}
    for route in list_routes(session):
        start_marks_km |= compute_start_marks(route, lines)
    return [build_stage(row, lines[row.id], start_marks_km[row.id]) for row in rows]


def build_line(stage: StageRow, source_tracks: Mapping[str, Track]) -> StageLine:
    slices = [TrackSlice.model_validate(item) for item in stage.track_slices]
    track = build_stage_track(source_tracks, slices)
    return build_approximate_line(stage) if track is None else build_surveyed_line(stage, track)


def compute_start_marks(route: RouteRow, lines: Mapping[str, StageLine]) -> dict[str, float]:
    """A stage is measured along the first walk that lists it: the main line, then each variant."""
    start_marks_km: dict[str, float] = {}
    for stage_ids in [route.stage_ids, *(variant["stage_ids"] for variant in route.variants)]:
        start_km = 0.0
        for stage_id in stage_ids:
            start_marks_km.setdefault(stage_id, round(start_km, KM_DECIMALS))
            start_km += lines[stage_id].track_km
    return start_marks_km


def build_stage(row: StageRow, line: StageLine, start_km: float) -> Stage:
    length_km = row.official_km or round(line.track_km, 1)
    duration_min, duration_source = choose_duration(row, length_km, line.ascent_m)
    return Stage(
        id=row.id,
        route_id=row.route_id,
        variant_id=row.variant_id,
        order=row.order,
        from_name=row.from_name,
        to_name=row.to_name,
        mode=row.mode,
        km=length_km,
        km_source="official" if row.official_km else "measured",
        start_km=start_km,
        duration_min=duration_min,
        duration_source=duration_source,
        difficulty=row.difficulty,
        description=row.description,
        **vars(line),
    )


def choose_duration(
    stage: StageRow, length_km: float, ascent_m: int | None
) -> tuple[int | None, FigureSource | None]:
    if stage.official_duration_min:
        return stage.official_duration_min, "official"
    if stage.mode == "boat":
        return None, None
    return estimate_duration_min(length_km, ascent_m or 0), "estimated"
