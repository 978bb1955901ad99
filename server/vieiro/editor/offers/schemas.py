from vieiro.editor.parameters import Revision
from vieiro.editor.resources.schemas import ResourceSummary
from vieiro.offers.schemas import OfferFields
from vieiro.schemas import ApiModel, Language


class OfferDraft(ApiModel):
    id: str
    revision: int
    fields: OfferFields
    resource: ResourceSummary
    missing_languages: list[Language]


class OfferUpdate(ApiModel):
    revision: Revision
    fields: OfferFields
