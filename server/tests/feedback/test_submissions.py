import datetime as dt
import json

import pytest
from sqlalchemy import select

from vieiro.feedback.models import FeedbackRow, SurveyResponseRow
from vieiro.feedback.router import SUBMISSION_LIMIT

SUBMISSION_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7"
FEEDBACK = {"topic": "content", "text": "The fountain is dry."}
SURVEY = {"appVersion": "1.0.0", "answers": [5, 4, 3, 2, 1]}


def list_rows(database, model):
    with database.begin_transaction() as session:
        return session.scalars(select(model)).all()


def count_earlier_submissions(services, count):
    for _ in range(count):
        SUBMISSION_LIMIT.count_attempt(services.cache, "testclient")


def test_feedback_is_stored_with_its_resource_and_email(client, database):
    client.post("/feedback", json=FEEDBACK | {"resourceId": "cafe", "email": "ana@example.com"})
    [row] = list_rows(database, FeedbackRow)
    assert (row.text, row.resource_id, row.email) == (FEEDBACK["text"], "cafe", "ana@example.com")


def test_survey_is_stored_with_its_answers_in_order(client, database):
    client.post("/survey", json=SURVEY)
    assert [row.answers for row in list_rows(database, SurveyResponseRow)] == [[5, 4, 3, 2, 1]]


@pytest.mark.parametrize(
    ("path", "body", "model"),
    [("/feedback", FEEDBACK, FeedbackRow), ("/survey", SURVEY, SurveyResponseRow)],
)
def test_repeated_submission_succeeds_and_is_stored_once(client, database, path, body, model):
    statuses = [client.post(path, json=body | {"id": SUBMISSION_ID}).status_code for _ in range(2)]
    assert (statuses, len(list_rows(database, model))) == ([204, 204], 1)


def test_send_time_in_the_future_becomes_the_time_of_arrival(client, database):
    client.post("/feedback", json=FEEDBACK | {"sentAt": "2040-01-01T00:00:00Z"})
    assert list_rows(database, FeedbackRow)[0].sent_at == dt.datetime(
        2027, 5, 18, 10, tzinfo=dt.UTC
    )


@pytest.mark.parametrize(
    ("text", "status"),
    [
        ("🥾" * 5, 422),
        ("🥾" * 10, 204),
        ("🥾" * 2000, 204),
        ("a" * 2001, 422),
        ("a" + " " * 9, 422),
    ],
    ids=["5 emoji", "10 emoji", "2000 emoji", "2001 letters", "padded"],
)
def test_feedback_length_is_counted_in_code_points(client, text, status):
    body, headers = json.dumps(FEEDBACK | {"text": text}), {"Content-Type": "application/json"}
    assert client.post("/feedback", content=body, headers=headers).status_code == status


@pytest.mark.parametrize("fields", [{"topic": "other"}, {"email": "ana"}, {"text": "\x00" * 10}])
def test_invalid_feedback_is_rejected(client, fields):
    assert client.post("/feedback", json=FEEDBACK | fields).status_code == 422


@pytest.mark.parametrize("answers", [[5] * 4, [5] * 6, [0, 1, 1, 1, 1], [6, 1, 1, 1, 1]])
def test_survey_needs_five_ratings_from_1_to_5(client, answers):
    assert client.post("/survey", json=SURVEY | {"answers": answers}).status_code == 422


def test_oversized_body_is_refused(client):
    assert client.post("/feedback", json=FEEDBACK | {"text": "a" * 40_000}).status_code == 413


def test_full_hostel_stays_under_the_rate_limit(client, services):
    count_earlier_submissions(services, 800)
    assert client.post("/survey", json=SURVEY).status_code == 204


def test_submissions_beyond_the_rate_limit_are_refused(client, services):
    count_earlier_submissions(services, 2000)
    assert client.post("/feedback", json=FEEDBACK).status_code == 429
