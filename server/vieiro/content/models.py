"""The working copy of the routes and stages, and the published packages."""

import datetime as dt

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.content import vocabulary
from vieiro.content.corrections import CorrectableRow, JsonObject
from vieiro.database import Base
from vieiro.schemas import LocalizedText


class CatalogRow(CorrectableRow):
    """A row that leaves the catalog is retired, so that its corrections return if it does."""

    __abstract__ = True

    sort_index: Mapped[int]
    retired: Mapped[bool]


class RouteRow(CatalogRow):
    __tablename__ = "routes"

    name: Mapped[LocalizedText] = mapped_column(JSON)
    description: Mapped[LocalizedText] = mapped_column(JSON)
    notes: Mapped[LocalizedText] = mapped_column(JSON)
    color: Mapped[str]
    official: Mapped[bool]
    reversible: Mapped[bool]
    stage_ids: Mapped[list[str]] = mapped_column(JSON)
    variants: Mapped[list[JsonObject]] = mapped_column(JSON)


class StageRow(CatalogRow):
    __tablename__ = "stages"

    route_id: Mapped[str] = mapped_column(ForeignKey("routes.id"), index=True)
    variant_id: Mapped[str | None]
    order: Mapped[int]
    from_name: Mapped[str]
    to_name: Mapped[str]
    description: Mapped[LocalizedText] = mapped_column(JSON)
    mode: Mapped[vocabulary.TravelMode] = mapped_column(String)
    official_km: Mapped[float | None]
    official_duration_min: Mapped[int | None]
    difficulty: Mapped[vocabulary.Difficulty | None] = mapped_column(String)
    track_slices: Mapped[list[JsonObject]] = mapped_column(JSON)
    # The columns below describe the stage until its track slices are imported.
    track_km: Mapped[float]
    ascent_m: Mapped[int | None]
    descent_m: Mapped[int | None]
    max_elevation_m: Mapped[int | None]
    villages: Mapped[list[JsonObject]] = mapped_column(JSON)
    approximate_line: Mapped[list[list[float]]] = mapped_column(JSON)
    approximate_profile: Mapped[list[list[float]]] = mapped_column(JSON)


class EmergencyNumberRow(Base):
    __tablename__ = "emergency_numbers"

    sort_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    service: Mapped[vocabulary.EmergencyService] = mapped_column(String)
    phone: Mapped[str]


class PackageRow(Base):
    """A published version. It is never updated."""

    __tablename__ = "content_packages"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    schema_version: Mapped[int]
    published_at: Mapped[dt.datetime]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    # The digest without version and publishedAt, which detects unchanged content.
    content_sha256: Mapped[str]
    restored_from_version: Mapped[int | None]
    archive: Mapped[bytes] = mapped_column(deferred=True)
