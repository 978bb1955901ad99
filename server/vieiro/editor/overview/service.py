import datetime as dt

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vieiro.clock import to_local_date
from vieiro.content.service import list_routes, list_stages
from vieiro.editor.events.service import build_event_drafts
from vieiro.editor.guide.service import build_route_draft, build_stage_summary
from vieiro.editor.offers.service import build_offer_drafts
from vieiro.editor.overview.schemas import EditorOverview, UntranslatedCounts
from vieiro.editor.resources.search import list_untranslated_resource_ids
from vieiro.events.service import list_upcoming_events
from vieiro.feedback.models import FeedbackRow
from vieiro.offers.models import OfferRow

CONFIRMATION_PERIOD = dt.timedelta(days=60)


def build_overview(session: Session, now: dt.datetime) -> EditorOverview:
    events = [row for row in list_upcoming_events(session, now) if not row.cancelled]
    offers = session.scalars(select(OfferRow).where(OfferRow.valid_to >= to_local_date(now))).all()
    routes = map(build_route_draft, list_routes(session))
    stages = map(build_stage_summary, list_stages(session))
    open_count = session.scalar(select(func.count()).where(FeedbackRow.resolved_at.is_(None)))
    return EditorOverview(
        open_feedback_count=open_count or 0,
        unconfirmed_event_count=sum(
            not row.date_confirmed and row.starts_at <= now + CONFIRMATION_PERIOD for row in events
        ),
        untranslated_counts=UntranslatedCounts(
            routes=sum(bool(item.missing_languages) for item in routes),
            stages=sum(bool(item.missing_languages) for item in stages),
            resources=len(list_untranslated_resource_ids(session)),
            events=sum(
                bool(item.missing_languages) for item in build_event_drafts(session, events)
            ),
            offers=sum(
                bool(item.missing_languages) for item in build_offer_drafts(session, offers)
            ),
        ),
    )
