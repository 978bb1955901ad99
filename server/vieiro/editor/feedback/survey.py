"""Aggregates the satisfaction survey."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from statistics import fmean

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.editor.feedback.schemas import (
    QuestionResult,
    SurveyComment,
    SurveyCommentPage,
    SurveyCommentQuery,
    SurveyResult,
)
from vieiro.editor.parameters import fetch_page
from vieiro.feedback.models import SurveyResponseRow

RATINGS = range(1, 6)
NEWEST_RESPONSES = select(SurveyResponseRow).order_by(
    SurveyResponseRow.received_at.desc(), SurveyResponseRow.id
)


def summarize_survey(session: Session) -> list[SurveyResult]:
    """Returns one result per app version, the highest version first."""
    responses: defaultdict[str, list[list[int]]] = defaultdict(list)
    query = select(SurveyResponseRow.app_version, SurveyResponseRow.answers)
    for app_version, answers in session.execute(query):
        responses[app_version].append(answers)
    return [
        SurveyResult(
            app_version=app_version,
            response_count=len(responses[app_version]),
            questions=[
                summarize_ratings(ratings) for ratings in zip(*responses[app_version], strict=True)
            ],
        )
        for app_version in sorted(responses, key=parse_version_numbers, reverse=True)
    ]


def summarize_ratings(ratings: Sequence[int]) -> QuestionResult:
    counts = Counter(ratings)
    return QuestionResult(
        rating_counts=[counts[rating] for rating in RATINGS], mean_rating=round(fmean(ratings), 2)
    )


def parse_version_numbers(app_version: str) -> list[int]:
    return [int(digits) for digits in re.findall(r"\d+", app_version)]


def search_comments(session: Session, query: SurveyCommentQuery) -> SurveyCommentPage:
    statement = NEWEST_RESPONSES.where(
        SurveyResponseRow.app_version == query.app_version, SurveyResponseRow.comment != ""
    )
    rows, total_count = fetch_page(session, statement, query)
    return SurveyCommentPage(
        items=[SurveyComment.model_validate(row) for row in rows], total_count=total_count
    )
