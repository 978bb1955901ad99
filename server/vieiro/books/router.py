import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from vieiro.accounts.dependencies import CurrentUserDependency
from vieiro.books.schemas import Book, BookRequest
from vieiro.books.service import BookService
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.errors import ConflictError

PDF_MEDIA_TYPE = "application/pdf"
PDF_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Disposition": 'attachment; filename="vieiro.pdf"',
}

router = APIRouter(prefix="/books", tags=["books"])


async def create_book_service(
    user: CurrentUserDependency, session: SessionDependency, services: ServicesDependency
) -> BookService:
    return BookService(session, services, user)


BookServiceDependency = Annotated[BookService, Depends(create_book_service)]
BookId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_books(books: BookServiceDependency) -> list[Book]:
    return [Book.model_validate(book) for book in books.list_books()]


@router.post("", status_code=HTTPStatus.ACCEPTED)
def create_book(request: BookRequest, books: BookServiceDependency) -> Book:
    """Queues the rendering. 409: another book of the user is unfinished."""
    return Book.model_validate(books.create_book(request))


@router.get("/{id}")
def get_book(book_id: BookId, books: BookServiceDependency) -> Book:
    return Book.model_validate(books.get_book(str(book_id)))


@router.post("/{id}/retry")
def retry_book(book_id: BookId, books: BookServiceDependency) -> Book:
    """Queues a failed book again. Any other book is returned unchanged."""
    return Book.model_validate(books.retry_book(str(book_id)))


@router.get(
    "/{id}/pdf", response_class=Response, responses={200: {"content": {PDF_MEDIA_TYPE: {}}}}
)
def download_book(
    book_id: BookId, books: BookServiceDependency, services: ServicesDependency
) -> Response:
    book = books.get_book(str(book_id))
    if book.status != "ready":
        raise ConflictError(f"Book {book_id} has status={book.status}", code="book_not_ready")
    content = asyncio.run(services.media_store.read(book.media_key))
    return Response(content, headers=PDF_HEADERS, media_type=PDF_MEDIA_TYPE)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_book(book_id: BookId, books: BookServiceDependency) -> None:
    """Also cancels an unfinished job."""
    books.delete_book(str(book_id))
