import asyncio
import datetime as dt

import pytest

from tests.books.builders import create_finished_book, write_entry
from vieiro.media.pruning import prune_user_media


@pytest.fixture
def prune_after(database, settings):
    """File times come from the system clock, so the fake clock cannot age them."""

    def prune_after(**duration):
        now = dt.datetime.now(dt.UTC) + dt.timedelta(**duration)
        with database.begin_transaction() as session:
            return prune_user_media(session, settings.media_directory, now)

    return prune_after


def save_file(services, key):
    asyncio.run(services.media_store.save(key, b"photo"))


def test_old_file_without_a_row_is_deleted(services, settings, pilgrim, prune_after):
    save_file(services, f"users/{pilgrim.id}/diary/a.jpg")
    assert prune_after(days=2) == 1
    assert list(settings.media_directory.rglob("*.jpg")) == []


def test_recent_file_without_a_row_stays(services, pilgrim, prune_after):
    save_file(services, f"users/{pilgrim.id}/diary/a.jpg")
    assert prune_after(hours=23) == 0


def test_photos_and_books_stay(client, services, pilgrim, prune_after):
    client.headers.update(pilgrim.headers)
    write_entry(client, photo_sizes=[(80, 60)])
    create_finished_book(client, services)
    assert prune_after(days=2) == 0


def test_files_of_another_database_and_of_the_content_stay(services, prune_after):
    save_file(services, "users/unknown/diary/a.jpg")
    save_file(services, "content/a.jpg")
    assert prune_after(days=2) == 0
