import io
import uuid

from pypdf import PdfReader

from tests.diary.builders import draw_photo


def write_entry(client, text="Fog at dawn.", photo_sizes=(), **fields):
    entry_id = str(uuid.uuid4())
    client.post(f"/diary/{entry_id}", json={"text": text, **fields}).raise_for_status()
    for index, size in enumerate(photo_sizes):
        file = ("photo.jpg", draw_photo(size, color=(20 * index, 120, 120)), "image/jpeg")
        client.post(f"/diary/{entry_id}/photos", files={"file": file}).raise_for_status()
    return entry_id


def request_book(client, **fields):
    return client.post("/books", json={"title": "My Camino"} | fields)


def create_finished_book(client, services, **fields):
    """Returns the book's path once its job has run."""
    book_id = request_book(client, **fields).raise_for_status().json()["id"]
    services.task_queue.run_pending_tasks(services)
    return f"/books/{book_id}"


def read_pages(client, services, **fields):
    response = client.get(f"{create_finished_book(client, services, **fields)}/pdf")
    return PdfReader(io.BytesIO(response.raise_for_status().content)).pages


def read_text(client, services, **fields):
    """Returns the text of every page, with each run of white space as one space."""
    pages = read_pages(client, services, **fields)
    return " ".join(word for page in pages for word in page.extract_text().split())
