import datetime as dt
import uuid

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.app_versions.schemas import Platform
from vieiro.database import Base
from vieiro.feedback.schemas import FeedbackTopic
from vieiro.schemas import Language


class SubmissionRow(Base):
    """Submissions are anonymous: no column refers to an account or a network address."""

    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    platform: Mapped[Platform | None] = mapped_column(String)
    lang: Mapped[Language | None] = mapped_column(String)
    sent_at: Mapped[dt.datetime]
    received_at: Mapped[dt.datetime] = mapped_column(index=True)


class SurveyResponseRow(SubmissionRow):
    __tablename__ = "survey_responses"

    app_version: Mapped[str]
    answers: Mapped[list[int]] = mapped_column(JSON)
    comment: Mapped[str | None]


class FeedbackRow(SubmissionRow):
    __tablename__ = "feedback"

    topic: Mapped[FeedbackTopic] = mapped_column(String)
    text: Mapped[str]
    email: Mapped[str | None]
    # Not a foreign key: a report is accepted even if its resource is unknown to this server.
    resource_id: Mapped[str | None]
    app_version: Mapped[str | None]
    resolved_at: Mapped[dt.datetime | None]
