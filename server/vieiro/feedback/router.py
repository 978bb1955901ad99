from fastapi import APIRouter, Depends, Request

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.feedback.models import FeedbackRow, SurveyResponseRow
from vieiro.feedback.schemas import FeedbackSubmission, SurveySubmission
from vieiro.feedback.service import store_submission
from vieiro.rate_limits import RateLimit, get_client_address

# Fits 2,000 code points even when each is a surrogate pair in JSON escapes, 12 bytes long.
MAX_BODY_SIZE_BYTES = 32 * 1024

# Allows five submissions from each pilgrim of a 400-bed hostel behind one address.
SUBMISSION_LIMIT = RateLimit("submissions", max_count=2000, window_s=3600)


def count_submission(request: Request, services: ServicesDependency) -> None:
    SUBMISSION_LIMIT.count_attempt(services.cache, get_client_address(request))


router = APIRouter(tags=["feedback"], dependencies=[Depends(count_submission)])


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
