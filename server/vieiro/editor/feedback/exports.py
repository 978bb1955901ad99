"""CSV exports in which pilgrims' text stays text."""

import csv
import datetime as dt
import io
import re
from collections.abc import Iterable, Sequence

from sqlalchemy.orm import Session

from vieiro.editor.feedback.inbox import NEWEST_FEEDBACK
from vieiro.editor.feedback.survey import NEWEST_RESPONSES
from vieiro.feedback.schemas import SURVEY_QUESTIONS

SUBMISSION_COLUMNS = ("sent_at", "app_version", "platform", "lang")
FEEDBACK_COLUMNS = (*SUBMISSION_COLUMNS, "topic", "resource_id", "email", "resolved_at", "text")

# A spreadsheet whose list separator is ";" ignores the quotes, and starts a cell after every
# semicolon and line break.
FORMULA_START_PATTERN = re.compile(r'(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])')


def export_feedback(session: Session) -> bytes:
    rows = session.scalars(NEWEST_FEEDBACK)
    return write_csv(
        FEEDBACK_COLUMNS, ([getattr(row, name) for name in FEEDBACK_COLUMNS] for row in rows)
    )


def export_survey(session: Session) -> bytes:
    return write_csv(
        (*SUBMISSION_COLUMNS, *SURVEY_QUESTIONS, "comment"),
        (
            [*(getattr(row, name) for name in SUBMISSION_COLUMNS), *row.answers, row.comment]
            for row in session.scalars(NEWEST_RESPONSES)
        ),
    )


def write_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows([format_cell(value) for value in row] for row in rows)
    # Without the byte order mark, Excel does not read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")


def format_cell(value: object) -> object:
    if isinstance(value, dt.datetime):
        return value.isoformat(timespec="seconds")
    if isinstance(value, str):
        return FORMULA_START_PATTERN.sub(r"\1'", value)
    return value
