"""The job that renders a book."""

import asyncio
import gzip
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.accounts.models import UserRow
from vieiro.books.document import build_document
from vieiro.books.models import BookFailure, BookRow
from vieiro.books.rendering import render_pdf
from vieiro.books.service import select_entries
from vieiro.content.archive import find_latest_package
from vieiro.content.schemas import Route, Stage
from vieiro.diary.models import DiaryEntryRow
from vieiro.schemas import ApiModel
from vieiro.services import Services
from vieiro.tasks.queue import TaskPayload

logger = logging.getLogger(__name__)


class JobCancelledError(Exception):
    """The book was deleted, has finished, or belongs to a later attempt."""


class PublishedLines(ApiModel):
    """The part of a ContentPackage that a book needs. Skipping the rest saves memory."""

    routes: list[Route]
    stages: list[Stage]


def load_guide(session: Session) -> tuple[list[Route], list[Stage]]:
    row = find_latest_package(session)
    if row is None:
        return [], []
    lines = PublishedLines.model_validate_json(gzip.decompress(row.archive))
    return lines.routes, lines.stages


@dataclass(frozen=True)
class BookJob:
    services: Services
    book_id: str
    attempt_number: int

    def run(self) -> None:
        try:
            self._render()
        except JobCancelledError:
            raise
        except Exception:
            logger.exception("Rendering of book_id=%s failed", self.book_id)
            self._record_failure("rendering_failed")

    def _render(self) -> None:
        with self._edit_book() as book:
            book.status = "rendering"
        with self.services.database.begin_transaction() as session:
            query = select_entries(book.user_id).where(DiaryEntryRow.id.in_(book.entry_ids))
            entries = session.scalars(query).all()
            routes, stages = load_guide(session)
        if not entries:
            self._record_failure("no_entries")
            return
        document = build_document(book, entries, routes, stages)
        pdf = render_pdf(document, self.services.media_store, self._record_progress)
        with self._edit_book() as book:
            asyncio.run(self.services.media_store.save(book.media_key, pdf))
            book.status, book.progress_percent, book.size_bytes = "ready", 100, len(pdf)

    def _record_progress(self, progress_percent: int) -> None:
        with self._edit_book() as book:
            book.progress_percent = progress_percent

    def _record_failure(self, failure: BookFailure) -> None:
        with self._edit_book() as book:
            book.status, book.failure = "failed", failure

    @contextmanager
    def _edit_book(self) -> Iterator[BookRow]:
        """Locks the owner, so that neither the book nor the account is deleted meanwhile."""
        with self.services.database.begin_transaction() as session:
            owner_query = select(UserRow.id).join(BookRow).where(BookRow.id == self.book_id)
            session.execute(owner_query.with_for_update(of=UserRow))
            book = session.get(BookRow, self.book_id)
            if not (book and book.is_unfinished and book.attempt_number == self.attempt_number):
                raise JobCancelledError(f"book_id={self.book_id}")
            book.updated_at = self.services.clock.now()
            yield book


def render_book(services: Services, payload: TaskPayload) -> None:
    with suppress(JobCancelledError):
        BookJob(services, payload["book_id"], int(payload["attempt_number"])).run()
