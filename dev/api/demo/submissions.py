"""Invented feedback and survey responses, so that the editors' pages have something to show."""

import datetime as dt
import random
import uuid

from sqlalchemy.orm import Session

from vieiro.feedback.models import FeedbackRow, SurveyResponseRow
from vieiro.feedback.schemas import FeedbackSubmission, SurveySubmission
from vieiro.feedback.service import store_submission
from vieiro.services import Services

FEEDBACK = [
    {
        "topic": "content",
        "text": "The kitchen has no pots this week, and the door now closes at 22:00.",
        "resource_id": "demo-hostel",
        "email": "walker@example.com",
        "lang": "en",
    },
    {
        "topic": "idea",
        "text": "Estaría bien poder marcar las fuentes que tienen agua en verano.",
        "lang": "es",
    },
    {
        "topic": "content",
        "text": "Das Restaurant hat jetzt auch montags geöffnet.\nSehr gutes Pilgermenü!",
        "resource_id": "demo-restaurant",
        "lang": "de",
    },
    {
        "topic": "bug",
        "text": "La météo reste sur la ville d’hier tant que je ne rouvre pas l’onglet.",
        "email": "marcheuse@example.com",
        "lang": "fr",
    },
]

COMMENTS = [
    {"comment": "Found a bed in the rain with no signal. Thank you!", "lang": "en"},
    {"comment": "Moi útil, pero faltan os horarios dalgúns bares.", "lang": "gl"},
    {"comment": "Vorrei una mappa con più dettagli.", "lang": "it"},
]
RESPONSE_COUNTS = {"0.9.0": 18, "1.0.0": 46}
# The relative frequency of the ratings 1 to 5, for each question.
RATING_WEIGHTS = [
    (1, 1, 3, 8, 12),
    (1, 3, 6, 9, 5),
    (0, 1, 1, 5, 16),
    (2, 4, 7, 7, 4),
    (1, 1, 2, 7, 14),
]


def seed_submissions(session: Session, services: Services) -> None:
    """The seeded generator gives the same ids on every start, and a known id is ignored."""
    generator = random.Random(0)
    now = services.clock.now()
    for index, values in enumerate(FEEDBACK):
        feedback = FeedbackSubmission.model_validate(values | draw_sender(generator, "1.0.0"))
        store_submission(session, FeedbackRow, feedback, now - dt.timedelta(hours=2 + 19 * index))
    for app_version, response_count in RESPONSE_COUNTS.items():
        for index in range(response_count):
            answers = [generator.choices(range(1, 6), weights)[0] for weights in RATING_WEIGHTS]
            comment = COMMENTS[index] if index < len(COMMENTS) else {}
            response = SurveySubmission.model_validate(
                {"answers": answers, **comment, **draw_sender(generator, app_version)}
            )
            store_submission(session, SurveyResponseRow, response, now - dt.timedelta(days=index))


def draw_sender(generator: random.Random, app_version: str) -> dict[str, str]:
    return {
        "id": str(uuid.UUID(bytes=generator.randbytes(16), version=4)),
        "platform": generator.choice(["android", "ios"]),
        "app_version": app_version,
    }
