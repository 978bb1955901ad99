from pydantic import Field

from vieiro.editor.parameters import Revision
from vieiro.editor.resources.schemas import ResourceSummary
from vieiro.events.schemas import EventFields
from vieiro.schemas import ApiModel, Language


class EventDraft(ApiModel):
    id: str
    revision: int
    fields: EventFields
    source_fields: EventFields | None = Field(description="Null unless it is a catalog festival.")
    resource: ResourceSummary | None
    missing_languages: list[Language]


class EventUpdate(ApiModel):
    revision: Revision
    fields: EventFields
