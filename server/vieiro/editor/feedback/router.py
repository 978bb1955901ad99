import uuid
from typing import Annotated, Literal

from fastapi import APIRouter, Path, Query, Response

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.feedback.exports import export_feedback, export_survey
from vieiro.editor.feedback.inbox import get_feedback, search_feedback
from vieiro.editor.feedback.schemas import (
    FeedbackPage,
    FeedbackQuery,
    FeedbackUpdate,
    SurveyCommentPage,
    SurveyCommentQuery,
    SurveyResult,
)
from vieiro.editor.feedback.survey import search_comments, summarize_survey

router = APIRouter()

FeedbackId = Annotated[uuid.UUID, Path(alias="id")]


@router.get("/feedback")
def list_feedback_messages(
    query: Annotated[FeedbackQuery, Query()], session: SessionDependency
) -> FeedbackPage:
    return search_feedback(session, query)


@router.patch("/feedback/{id}", status_code=204)
def update_feedback_message(
    feedback_id: FeedbackId,
    update: FeedbackUpdate,
    session: SessionDependency,
    services: ServicesDependency,
) -> None:
    row = get_feedback(session, feedback_id)
    row.resolved_at = services.clock.now() if update.is_resolved else None


@router.delete("/feedback/{id}", status_code=204)
def delete_feedback_message(feedback_id: FeedbackId, session: SessionDependency) -> None:
    session.delete(get_feedback(session, feedback_id))


@router.get("/survey")
def list_survey_results(session: SessionDependency) -> list[SurveyResult]:
    return summarize_survey(session)


@router.get("/survey/comments")
def list_survey_comments(
    query: Annotated[SurveyCommentQuery, Query()], session: SessionDependency
) -> SurveyCommentPage:
    return search_comments(session, query)


@router.get(
    "/exports/{table}", response_class=Response, responses={200: {"content": {"text/csv": {}}}}
)
def export_submissions(
    table: Literal["feedback", "survey"], session: SessionDependency
) -> Response:
    content = export_feedback(session) if table == "feedback" else export_survey(session)
    headers = {
        "Content-Disposition": f'attachment; filename="vieiro-{table}.csv"',
        "Cache-Control": "no-store",
    }
    return Response(content, headers=headers, media_type="text/csv")
