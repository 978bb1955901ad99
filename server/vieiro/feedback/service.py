import datetime as dt

from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from vieiro.feedback.models import SubmissionRow
from vieiro.feedback.schemas import Submission


def store_submission(
    session: Session, model: type[SubmissionRow], submission: Submission, now: dt.datetime
) -> None:
    """Ignores an id that is already stored, even by a concurrent transaction."""
    values = submission.model_dump() | {
        "sent_at": min(submission.sent_at or now, now),
        "received_at": now,
    }
    dialect = sqlite if session.get_bind().dialect.name == "sqlite" else postgresql
    session.execute(dialect.insert(model).values(values).on_conflict_do_nothing())
