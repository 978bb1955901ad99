from pydantic import Field

from vieiro.content.fields import RouteFields, StageFields
from vieiro.editor.parameters import Revision
from vieiro.editor.photos.schemas import Gallery, GalleryPhoto
from vieiro.schemas import ApiModel, Language


class RouteDraft(ApiModel):
    id: str
    revision: int
    fields: RouteFields
    source_fields: RouteFields = Field(description="What the catalog says.")
    stage_count: int = Field(description="Of the main line.")
    missing_languages: list[Language]


class RouteUpdate(ApiModel):
    revision: Revision
    fields: RouteFields


class StageSummary(ApiModel):
    id: str
    route_id: str
    variant_id: str | None
    order: int
    revision: int
    fields: StageFields
    missing_languages: list[Language]


class StageDraft(StageSummary):
    source_fields: StageFields = Field(description="What the catalog says.")
    photos: list[GalleryPhoto]


class StageUpdate(ApiModel):
    revision: Revision
    fields: StageFields
    photos: Gallery | None = Field(default=None, description="Absent keeps the gallery.")
