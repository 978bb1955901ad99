from fastapi import APIRouter
from sqlalchemy import select

from vieiro.changes import announce_change
from vieiro.content.revisions import get_row
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.offers.schemas import OfferDraft, OfferUpdate
from vieiro.editor.offers.service import build_offer_drafts
from vieiro.editor.parameters import Revision, RowId
from vieiro.offers.models import OfferRow
from vieiro.offers.schemas import OfferFields
from vieiro.offers.service import create_offer, delete_offer, update_offer

router = APIRouter(prefix="/offers")


@router.get("")
def list_offer_drafts(session: SessionDependency) -> list[OfferDraft]:
    """Every offer, the last to expire first."""
    rows = session.scalars(select(OfferRow).order_by(OfferRow.valid_to.desc(), OfferRow.id))
    return build_offer_drafts(session, rows.all())


@router.post("", status_code=201)
def create_offer_draft(
    fields: OfferFields, session: SessionDependency, services: ServicesDependency
) -> OfferDraft:
    row = create_offer(session, fields, services.clock.now())
    announce_change(session, services.cache, "offers")
    return build_offer_drafts(session, [row])[0]


@router.get("/{id}")
def get_offer_draft(offer_id: RowId, session: SessionDependency) -> OfferDraft:
    return build_offer_drafts(session, [get_row(session, OfferRow, offer_id)])[0]


@router.put("/{id}")
def update_offer_draft(
    offer_id: RowId, update: OfferUpdate, session: SessionDependency, services: ServicesDependency
) -> OfferDraft:
    row = update_offer(session, offer_id, update.fields, update.revision, services.clock.now())
    announce_change(session, services.cache, "offers")
    return build_offer_drafts(session, [row])[0]


@router.delete("/{id}", status_code=204)
def delete_offer_draft(
    offer_id: RowId, revision: Revision, session: SessionDependency, services: ServicesDependency
) -> None:
    delete_offer(session, offer_id, revision)
    announce_change(session, services.cache, "offers")
