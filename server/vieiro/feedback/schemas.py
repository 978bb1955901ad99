import uuid
from typing import Annotated, Literal

from pydantic import EmailStr, Field, StringConstraints

from vieiro.app_versions.schemas import Platform
from vieiro.schemas import NO_NULL_CHARACTER, ApiModel, Language, ShortText, UtcTimestamp

# The order of a response's answers. common/src/feedback.ts repeats these for the clients.
SURVEY_QUESTIONS = ("finding", "accuracy", "offline", "map", "recommendation")
MIN_FEEDBACK_LENGTH = 10
MAX_MESSAGE_LENGTH = 2000

FeedbackTopic = Literal["bug", "content", "idea"]
InstalledVersion = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z.+-]{1,40}$")]
MessageText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH, pattern=NO_NULL_CHARACTER
    ),
]


class Submission(ApiModel):
    id: uuid.UUID = Field(
        default_factory=uuid.uuid4,
        description="Chosen by the client. A repeated id is acknowledged and not stored again.",
    )
    sent_at: UtcTimestamp | None = Field(
        default=None, description="When the pilgrim pressed Send, which may have been offline."
    )
    platform: Platform | None = None
    lang: Language | None = None


class SurveySubmission(Submission):
    app_version: InstalledVersion
    answers: list[Annotated[int, Field(strict=True, ge=1, le=5)]] = Field(
        min_length=len(SURVEY_QUESTIONS),
        max_length=len(SURVEY_QUESTIONS),
        description=f"Ratings in this order: {', '.join(SURVEY_QUESTIONS)}.",
    )
    comment: MessageText | None = None


class FeedbackSubmission(Submission):
    topic: FeedbackTopic
    text: MessageText = Field(
        min_length=MIN_FEEDBACK_LENGTH, description="Its length is counted in code points."
    )
    email: EmailStr | None = None
    resource_id: ShortText | None = Field(default=None, description="The resource it is about.")
    app_version: InstalledVersion | None = None
