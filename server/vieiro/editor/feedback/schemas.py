import datetime as dt
import uuid
from typing import Literal

from pydantic import Field

from vieiro.app_versions.schemas import Platform
from vieiro.editor.parameters import PageQuery
from vieiro.editor.resources.schemas import ResourceSummary
from vieiro.feedback.schemas import FeedbackTopic, InstalledVersion
from vieiro.schemas import ApiModel, Language, ShortText


class FeedbackQuery(PageQuery):
    status: Literal["open", "resolved"] | None = None
    topic: FeedbackTopic | None = None
    resource_id: ShortText | None = None


class FeedbackMessage(ApiModel):
    id: uuid.UUID
    topic: FeedbackTopic
    text: str
    email: str | None
    app_version: str | None
    platform: Platform | None
    lang: Language | None
    sent_at: dt.datetime
    resolved_at: dt.datetime | None
    resource: ResourceSummary | None = None


class FeedbackPage(ApiModel):
    items: list[FeedbackMessage]
    total_count: int


class FeedbackUpdate(ApiModel):
    is_resolved: bool


class QuestionResult(ApiModel):
    rating_counts: list[int] = Field(description="The number of ratings of 1, 2, 3, 4 and 5.")
    mean_rating: float


class SurveyResult(ApiModel):
    app_version: str
    response_count: int
    questions: list[QuestionResult] = Field(description="In the order of a response's answers.")


class SurveyCommentQuery(PageQuery):
    app_version: InstalledVersion


class SurveyComment(ApiModel):
    id: uuid.UUID
    comment: str
    lang: Language | None
    sent_at: dt.datetime


class SurveyCommentPage(ApiModel):
    items: list[SurveyComment]
    total_count: int
