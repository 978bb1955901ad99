"""Creates, lists and deletes a user's books. tasks.py renders them."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from vieiro.accounts.models import UserRow
from vieiro.accounts.users import lock_user
from vieiro.books.models import BookRow
from vieiro.books.schemas import MAX_ENTRY_COUNT, MAX_PHOTO_COUNT, BookRequest
from vieiro.diary.models import DiaryEntryRow
from vieiro.errors import ConflictError, InvalidInputError, NotFoundError
from vieiro.media.tasks import enqueue_media_deletion
from vieiro.services import Services
from vieiro.tasks.queue import enqueue_after_commit

RENDER_BOOK_TASK = "render_book"
MAX_BOOK_COUNT = 10
# A job that has reported nothing for this long has lost its worker or its queue message.
JOB_TIMEOUT = dt.timedelta(minutes=10)


def select_entries(user_id: str) -> Select[DiaryEntryRow]:
    """Selects the user's entries in the order of the book."""
    return (
        select(DiaryEntryRow)
        .where(DiaryEntryRow.user_id == user_id, ~DiaryEntryRow.is_deleted)
        .order_by(DiaryEntryRow.local_date, DiaryEntryRow.created_at, DiaryEntryRow.id)
    )


def check_book_size(entries: Sequence[DiaryEntryRow]) -> None:
    if not entries:
        raise InvalidInputError("No diary entry matches the request", code="no_entries")
    photo_count = sum(len(entry.photos) for entry in entries)
    if len(entries) > MAX_ENTRY_COUNT or photo_count > MAX_PHOTO_COUNT:
        raise InvalidInputError(
            f"A book holds at most {MAX_ENTRY_COUNT} entries and {MAX_PHOTO_COUNT} photos",
            code="book_too_large",
        )


@dataclass(frozen=True)
class BookService:
    session: Session
    services: Services
    user: UserRow

    def list_books(self) -> Sequence[BookRow]:
        """Returns the newest first, after marking the jobs that have timed out as failed."""
        books = self.session.scalars(
            select(BookRow)
            .where(BookRow.user_id == self.user.id)
            .order_by(BookRow.created_at.desc(), BookRow.id)
        ).all()
        for book in books:
            if book.is_unfinished and self.services.clock.now() - book.updated_at > JOB_TIMEOUT:
                book.status, book.failure = "failed", "timeout"
        return books

    def get_book(self, book_id: str) -> BookRow:
        for book in self.list_books():
            if book.id == book_id:
                return book
        raise NotFoundError(f"Book {book_id} does not exist")

    def create_book(self, request: BookRequest) -> BookRow:
        lock_user(self.session, self.user.id)
        if len(self.list_books()) >= MAX_BOOK_COUNT:
            raise InvalidInputError(
                f"An account holds at most {MAX_BOOK_COUNT} books", code="too_many_books"
            )
        entries = self._list_requested_entries(request)
        check_book_size(entries)
        book = BookRow(
            user_id=self.user.id,
            title=request.title,
            author=request.author,
            language=request.language or self.user.language,
            entry_ids=[entry.id for entry in entries],
            attempt_number=0,
            created_at=self.services.clock.now(),
        )
        self._queue_job(book)
        return book

    def retry_book(self, book_id: str) -> BookRow:
        lock_user(self.session, self.user.id)
        book = self.get_book(book_id)
        if book.status == "failed":
            self._queue_job(book)
        return book

    def delete_book(self, book_id: str) -> None:
        lock_user(self.session, self.user.id)
        book = self.get_book(book_id)
        self.session.delete(book)
        enqueue_media_deletion(self.session, self.services, book.media_key)

    def _list_requested_entries(self, request: BookRequest) -> list[DiaryEntryRow]:
        query = select_entries(self.user.id)
        if request.entry_ids is not None:
            query = query.where(DiaryEntryRow.id.in_(map(str, request.entry_ids)))
            found_ids = self.session.scalars(query.with_only_columns(DiaryEntryRow.id))
            if missing_ids := set(map(str, request.entry_ids)) - set(found_ids):
                raise NotFoundError(f"Diary entry {min(missing_ids)} does not exist")
        if request.first_date:
            query = query.where(DiaryEntryRow.local_date >= request.first_date)
        if request.last_date:
            query = query.where(DiaryEntryRow.local_date <= request.last_date)
        return list(self.session.scalars(query.limit(MAX_ENTRY_COUNT + 1)))

    def _queue_job(self, book: BookRow) -> None:
        """One job per user at a time, so that nobody can occupy every worker."""
        if any(other.is_unfinished for other in self.list_books()):
            raise ConflictError("Another book is being rendered", code="book_in_progress")
        book.status, book.failure, book.progress_percent = "queued", None, 0
        book.attempt_number += 1
        book.updated_at = self.services.clock.now()
        self.session.add(book)
        self.session.flush()
        payload = {"book_id": book.id, "attempt_number": str(book.attempt_number)}
        enqueue_after_commit(self.session, self.services.task_queue, RENDER_BOOK_TASK, payload)
