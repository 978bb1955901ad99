from fastapi import APIRouter

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.feedback.models import FeedbackRow, SurveyResponseRow
from vieiro.feedback.schemas import FeedbackSubmission, SurveySubmission
from vieiro.feedback.service import store_submission

# Fits 2,000 code points even when each is a surrogate pair in JSON escapes, 12 bytes long.
MAX_BODY_SIZE_BYTES = 32 * 1024

router = APIRouter(tags=["feedback"])


@router.post("/survey", status_code=204, max_body_size=MAX_BODY_SIZE_BYTES)
def submit_survey(
    submission: SurveySubmission, session: SessionDependency, services: ServicesDependency
) -> None:
    store_submission(session, SurveyResponseRow, submission, services.clock.now())


@router.post("/feedback", status_code=204, max_body_size=MAX_BODY_SIZE_BYTES)
def submit_feedback(
    submission: FeedbackSubmission, session: SessionDependency, services: ServicesDependency
) -> None:
    store_submission(session, FeedbackRow, submission, services.clock.now())
