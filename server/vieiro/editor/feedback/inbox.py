"""The messages that pilgrims sent from "Help us improve"."""

import uuid

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from vieiro.editor.feedback.schemas import FeedbackMessage, FeedbackPage, FeedbackQuery
from vieiro.editor.parameters import fetch_page
from vieiro.editor.resources.search import summarize_linked_resources
from vieiro.errors import NotFoundError
from vieiro.feedback.models import FeedbackRow
from vieiro.resources.models import ResourceRow

NEWEST_FEEDBACK = select(FeedbackRow).order_by(FeedbackRow.received_at.desc(), FeedbackRow.id)


def search_feedback(session: Session, query: FeedbackQuery) -> FeedbackPage:
    statement = NEWEST_FEEDBACK
    if query.status:
        is_open = FeedbackRow.resolved_at.is_(None)
        statement = statement.where(is_open if query.status == "open" else ~is_open)
    if query.topic:
        statement = statement.where(FeedbackRow.topic == query.topic)
    if query.resource_id:
        merged_ids = select(ResourceRow.id).where(ResourceRow.merged_into_id == query.resource_id)
        statement = statement.where(
            or_(
                FeedbackRow.resource_id == query.resource_id,
                FeedbackRow.resource_id.in_(merged_ids),
            )
        )
    rows, total_count = fetch_page(session, statement, query)
    resources = summarize_linked_resources(session, (row.resource_id for row in rows))
    messages = [FeedbackMessage.model_validate(row) for row in rows]
    for message, row in zip(messages, rows, strict=True):
        message.resource = resources.get(row.resource_id)
    return FeedbackPage(items=messages, total_count=total_count)


def get_feedback(session: Session, feedback_id: uuid.UUID) -> FeedbackRow:
    row = session.get(FeedbackRow, feedback_id)
    if row is None:
        raise NotFoundError(f"Feedback {feedback_id} does not exist")
    return row
