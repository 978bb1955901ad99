"""The catalog as the reader returns it: validated, with references and texts resolved."""

import datetime as dt

from pydantic import BaseModel, Field

from vieiro.catalog.entries import FestivalEntry, TrackSlice
from vieiro.content import vocabulary
from vieiro.content.schemas import (
    EmergencyNumber,
    Municipality,
    Resource,
    RouteVariant,
    Source,
    Village,
)
from vieiro.schemas import Latitude, LocalizedText, Longitude


class CatalogRoute(BaseModel):
    id: str
    order: int
    name: LocalizedText
    description: LocalizedText
    notes: LocalizedText
    from_name: str
    to_name: str
    length_km: float
    stage_ids: list[str]
    variants: list[RouteVariant]
    color: str
    official: bool
    reversible: bool
    source_ids: list[str]


class CatalogStage(BaseModel):
    """A stage of one route. Fields have the meaning of the package's Stage."""

    id: str
    route_id: str
    variant_id: str | None
    order: int
    from_name: str
    to_name: str
    mode: vocabulary.TravelMode
    km: float
    km_source: vocabulary.FigureSource
    track_km: float
    start_km: float
    duration_min: int | None
    duration_source: vocabulary.FigureSource | None
    difficulty: vocabulary.Difficulty | None
    ascent_m: int | None
    descent_m: int | None
    max_elevation_m: int | None
    description: LocalizedText
    track_slices: list[TrackSlice]
    villages: list[Village]
    approximate_line: list[tuple[Latitude, Longitude]]
    approximate_profile: list[tuple[float, int]] = Field(description="(km, elevation_m) pairs.")


class CatalogResource(Resource):
    """A package Resource without placements, with its publishers' identifiers."""

    external_ids: list[str]
    closed_until: dt.date | None = None


class Catalog(BaseModel):
    routes: list[CatalogRoute]
    stages: list[CatalogStage]
    resources: list[CatalogResource]
    festivals: list[FestivalEntry]
    municipalities: list[Municipality]
    sources: list[Source]
    emergency_numbers: list[EmergencyNumber]
