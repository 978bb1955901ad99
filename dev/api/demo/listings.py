"""Offers and events of the invented businesses. Their dates move to today on each start."""

import datetime as dt

from sqlalchemy.orm import Session

from vieiro.clock import LOCAL_TIME_ZONE, to_local_date
from vieiro.content.revisions import save_row
from vieiro.events.models import EventRow
from vieiro.events.schemas import EventFields
from vieiro.events.service import save_event
from vieiro.offers.models import OfferRow
from vieiro.schemas import LocalizedText
from vieiro.services import Services

DEMO_TEXT: LocalizedText = {
    "es": "Contenido de demostración: ni el negocio ni esta propuesta existen.",
    "en": "Demo content: neither the business nor this listing exists.",
}
# Each offer's business, last day relative to today, and title.
OFFERS: dict[str, tuple[str, int, LocalizedText]] = {
    "demo-breakfast": ("demo-hostel", 0, {"es": "Desayuno incluido", "en": "Free breakfast"}),
    "demo-dinner": ("demo-restaurant", 14, {"es": "Cena por 10 €", "en": "Dinner for €10"}),
    "demo-laundry": ("demo-rural-house", 30, {"es": "Colada gratis", "en": "Free laundry"}),
    "demo-expired": ("demo-hostel", -1, {"es": "Oferta caducada", "en": "Expired offer"}),
}


def seed_offers(session: Session, services: Services) -> None:
    now = services.clock.now()
    today = to_local_date(now)
    for offer_id, (resource_id, last_day_offset, title) in OFFERS.items():
        values = {
            "resource_id": resource_id,
            "title": title,
            "text": DEMO_TEXT,
            "valid_from": today - dt.timedelta(days=7),
            "valid_to": today + dt.timedelta(days=last_day_offset),
        }
        save_row(session, session.get(OfferRow, offer_id) or OfferRow(id=offer_id), values, now)


def seed_event(session: Session, services: Services) -> None:
    now = services.clock.now()
    tomorrow = to_local_date(now) + dt.timedelta(days=1)
    starts_at = dt.datetime.combine(tomorrow, dt.time(19), LOCAL_TIME_ZONE)
    fields = EventFields(
        resource_id="demo-hostel",
        title={"es": "Concierto de gaita (demo)", "en": "Bagpipe concert (demo)"},
        description=DEMO_TEXT,
        kind="concert",
        starts_at=starts_at,
        ends_at=starts_at + dt.timedelta(hours=2),
        lat=42.8075,
        lng=-7.6158,
        town="Portomarín",
    )
    event = session.get(EventRow, "demo-concert") or EventRow(id="demo-concert")
    save_event(session, event, fields, now)
