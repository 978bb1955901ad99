import dataclasses

import pytest

from tests.books.builders import create_finished_book, request_book, write_entry
from tests.diary.builders import list_media_files
from vieiro.media.store import FileMediaStore


class ObservedMediaStore(FileMediaStore):
    """Calls on_read before each read, which happens while a job is running."""

    def __init__(self, root_directory, on_read):
        super().__init__(root_directory)
        self._on_read = on_read

    async def read(self, key):
        self._on_read()
        return await super().read(key)


def observe_reads(services, settings, on_read):
    media_store = ObservedMediaStore(settings.media_directory, on_read)
    return dataclasses.replace(services, media_store=media_store)


def raise_disk_error():
    raise OSError("Input/output error")


def get_state(client, book_path):
    book = client.get(book_path).json()
    return book["status"], book["failure"]


def test_book_is_not_downloadable_while_queued(client):
    write_entry(client)
    book = request_book(client).json()

    assert client.get(f"/books/{book['id']}/pdf").json()["code"] == "book_not_ready"


def test_finished_book_downloads_as_a_private_pdf(client, services):
    write_entry(client)

    response = client.get(f"{create_finished_book(client, services)}/pdf")

    assert response.content.startswith(b"%PDF-")
    assert response.headers["Cache-Control"] == "private, no-store"


def test_progress_is_visible_while_the_job_runs(client, services, settings):
    write_entry(client, photo_sizes=[(60, 80)] * 9)
    percentages = set()

    def record_progress():
        percentages.add(client.get("/books").json()[0]["progressPercent"])

    create_finished_book(client, observe_reads(services, settings, record_progress))

    assert percentages == {0, 42}


def test_refuses_an_empty_diary(client):
    assert request_book(client).json()["code"] == "no_entries"


def test_refuses_dates_in_the_wrong_order(client):
    response = request_book(client, firstDate="2027-05-19", lastDate="2027-05-18")

    assert "firstDate=2027-05-19 is after lastDate=2027-05-18" in response.json()["detail"]


def test_refuses_a_second_unfinished_book(client):
    write_entry(client)
    request_book(client)

    assert request_book(client).json()["code"] == "book_in_progress"


def test_refuses_the_eleventh_book(client, services, settings):
    write_entry(client, photo_sizes=[(80, 60)])
    for _ in range(10):
        create_finished_book(client, observe_reads(services, settings, raise_disk_error))

    assert request_book(client).json()["code"] == "too_many_books"


def test_job_fails_when_its_entries_were_deleted(client, services):
    entry_id = write_entry(client)
    book_id = request_book(client).json()["id"]
    client.delete(f"/diary/{entry_id}")
    services.task_queue.run_pending_tasks(services)

    assert get_state(client, f"/books/{book_id}") == ("failed", "no_entries")


def test_job_fails_when_a_photo_is_unreadable(client, services, settings):
    write_entry(client, photo_sizes=[(80, 60)])

    book_path = create_finished_book(client, observe_reads(services, settings, raise_disk_error))

    assert get_state(client, book_path) == ("failed", "rendering_failed")


def test_failed_job_succeeds_when_retried(client, services, settings):
    write_entry(client, photo_sizes=[(80, 60)])
    book_path = create_finished_book(client, observe_reads(services, settings, raise_disk_error))

    client.post(f"{book_path}/retry")
    services.task_queue.run_pending_tasks(services)

    assert get_state(client, book_path) == ("ready", None)


def test_job_without_a_worker_times_out(client, clock):
    write_entry(client)
    book_id = request_book(client).json()["id"]
    clock.advance(minutes=11)

    assert get_state(client, f"/books/{book_id}") == ("failed", "timeout")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/pdf"), ("POST", "/retry"), ("DELETE", "")]
)
def test_another_accounts_book_is_not_found(client, services, other_pilgrim, method, suffix):
    write_entry(client)
    url = create_finished_book(client, services) + suffix

    assert client.request(method, url, headers=other_pilgrim.headers).status_code == 404


def test_another_accounts_entry_cannot_enter_a_book(client, other_pilgrim):
    entry_id = write_entry(client)
    client.headers.update(other_pilgrim.headers)

    assert request_book(client, entryIds=[entry_id]).status_code == 404


def test_deleting_a_book_removes_its_file(client, services, settings):
    write_entry(client)

    client.delete(create_finished_book(client, services))

    assert list_media_files(services, settings) == []


def test_deleting_the_account_removes_its_books(client, services, settings):
    write_entry(client)
    create_finished_book(client, services)

    client.delete("/account")

    assert list_media_files(services, settings) == []


def test_job_leaves_no_file_when_the_account_is_deleted_meanwhile(client, services, settings):
    write_entry(client, photo_sizes=[(80, 60)])

    create_finished_book(
        client, observe_reads(services, settings, lambda: client.delete("/account"))
    )

    assert list_media_files(services, settings) == []
