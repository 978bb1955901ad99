"""Offers are online only: they are not part of the content package."""

import datetime as dt
import uuid
from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.clock import to_local_date
from vieiro.content.revisions import get_row_at_revision, save_row
from vieiro.content.schemas import Resource
from vieiro.content.service import check_resource_exists
from vieiro.offers.models import OfferRow
from vieiro.offers.schemas import Offer, OfferFields
from vieiro.resources.models import ResourceRow


def list_active_offers(
    session: Session, published_resources: Mapping[str, Resource], now: dt.datetime
) -> list[Offer]:
    """Sorts by expiry. An offer is listed only while its business is published."""
    today = to_local_date(now)
    rows = session.execute(
        select(OfferRow, ResourceRow.merged_into_id)
        .join(ResourceRow)
        .where(OfferRow.valid_from <= today, OfferRow.valid_to >= today)
        .order_by(OfferRow.valid_to, OfferRow.id)
    )
    offers = []
    for row, merged_into_id in rows:
        # An import may have merged the business into another record since the offer was posted.
        business = published_resources.get(row.resource_id) or published_resources.get(
            merged_into_id or row.resource_id
        )
        if business is not None:
            offers.append(build_offer(row, business))
    return offers


def build_offer(row: OfferRow, business: Resource) -> Offer:
    return Offer(
        id=row.id,
        resource_id=business.id,
        title=row.title,
        text=row.text,
        valid_from=row.valid_from,
        valid_to=row.valid_to,
        updated_at=row.updated_at,
        resource_name=business.name,
        town=business.town,
        lat=business.lat,
        lng=business.lng,
    )


def create_offer(session: Session, fields: OfferFields, now: dt.datetime) -> OfferRow:
    check_resource_exists(session, fields.resource_id)
    offer = OfferRow(id=str(uuid.uuid4()))
    save_row(session, offer, fields.model_dump(), now)
    return offer


def update_offer(
    session: Session, offer_id: str, fields: OfferFields, expected_revision: int, now: dt.datetime
) -> OfferRow:
    check_resource_exists(session, fields.resource_id)
    offer = get_row_at_revision(session, OfferRow, offer_id, expected_revision)
    save_row(session, offer, fields.model_dump(), now)
    return offer


def delete_offer(session: Session, offer_id: str, expected_revision: int) -> None:
    session.delete(get_row_at_revision(session, OfferRow, offer_id, expected_revision))
    session.flush()
