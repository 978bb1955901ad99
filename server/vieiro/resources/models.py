"""Source records, the resources merged from them, and their reference data."""

import datetime as dt
from typing import Any

from sqlalchemy import JSON, CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.content.vocabulary import ResourceCategory
from vieiro.database import Base
from vieiro.resources.schemas import Authority, ResourceFields


class SourceRow(Base):
    __tablename__ = "sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    licence: Mapped[str]
    credit: Mapped[str]
    date: Mapped[dt.date]
    url: Mapped[str | None]


class ResourceRow(Base):
    """A real place. Rows are never deleted, because offers and favourites hold their ids."""

    __tablename__ = "resources"

    id: Mapped[str] = mapped_column(primary_key=True)
    merged_fields: Mapped[dict[str, Any]] = mapped_column(JSON)
    source_ids: Mapped[list[str]] = mapped_column(JSON)
    source_date: Mapped[dt.date]
    is_curated: Mapped[bool]
    is_retired: Mapped[bool] = mapped_column(default=False)
    merged_into_id: Mapped[str | None]

    corrections: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(default=1)
    corrected_at: Mapped[dt.datetime | None]

    # Copies of corrected values, for queries.
    category: Mapped[ResourceCategory] = mapped_column(String)
    search_text: Mapped[str]

    def get_value(self, field_name: str) -> Any:  # noqa: ANN401
        """Return one field as JSON, with its correction applied."""
        return self.corrections.get(field_name, self.merged_fields.get(field_name))

    def build_fields(self) -> ResourceFields:
        """Return the merged fields with the editors' corrections applied."""
        return ResourceFields.model_validate(self.merged_fields | self.corrections)


class RecordRow(Base):
    """What one row of one dataset says. `resource_id` is None until the next merge."""

    __tablename__ = "source_records"

    dataset_id: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    source_ids: Mapped[list[str]] = mapped_column(JSON)
    authority: Mapped[Authority] = mapped_column(String)
    date: Mapped[dt.date]
    fields: Mapped[dict[str, Any]] = mapped_column(JSON)
    external_ids: Mapped[list[str]] = mapped_column(JSON)
    fixed_id: Mapped[str | None]
    is_retired: Mapped[bool]
    resource_id: Mapped[str | None] = mapped_column(index=True)


class IdentifierLinkRow(Base):
    """States that two publishers' identifiers denote the same place."""

    __tablename__ = "identifier_links"

    external_id: Mapped[str] = mapped_column(primary_key=True)
    linked_external_id: Mapped[str]


class PhotoRow(Base):
    __tablename__ = "content_photos"
    __table_args__ = (CheckConstraint("(resource_id IS NULL) != (stage_id IS NULL)", "one_owner"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[str]
    credit: Mapped[str]
    resource_id: Mapped[str | None] = mapped_column(ForeignKey("resources.id"), index=True)
    stage_id: Mapped[str | None]


class MunicipalityRow(Base):
    __tablename__ = "municipalities"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    # Well-known binary in longitude, latitude order.
    boundary: Mapped[bytes | None]


class SettlementRow(Base):
    __tablename__ = "settlements"

    is_from_catalog: Mapped[bool] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
