from collections.abc import Sequence

from sqlalchemy.orm import Session

from vieiro.editor.offers.schemas import OfferDraft
from vieiro.editor.resources.search import summarize_linked_resources
from vieiro.editor.translations import list_missing_languages
from vieiro.offers.models import OfferRow
from vieiro.offers.schemas import OfferFields


def build_offer_drafts(session: Session, rows: Sequence[OfferRow]) -> list[OfferDraft]:
    resources = summarize_linked_resources(session, (row.resource_id for row in rows))
    return [
        OfferDraft(
            id=row.id,
            revision=row.revision,
            fields=OfferFields.model_validate(row),
            resource=resources[row.resource_id],
            missing_languages=list_missing_languages(row.title, row.text),
        )
        for row in rows
    ]
