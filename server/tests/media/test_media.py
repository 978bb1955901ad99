import asyncio

import pytest

from vieiro.errors import NotFoundError
from vieiro.media.store import FileMediaStore


@pytest.fixture
def store(tmp_path):
    return FileMediaStore(tmp_path / "media")


def test_saving_replaces_the_file_and_leaves_no_temporary_one(store, tmp_path):
    asyncio.run(store.save("content/a.jpg", b"old"))
    asyncio.run(store.save("content/a.jpg", b"new"))
    files = {path.name: path.read_bytes() for path in (tmp_path / "media/content").iterdir()}
    assert files == {"a.jpg": b"new"}


def test_deleted_file_is_not_found(store):
    asyncio.run(store.save("content/a.jpg", b"photo"))
    asyncio.run(store.delete("content/a.jpg"))
    with pytest.raises(NotFoundError):
        asyncio.run(store.read("content/a.jpg"))


def test_deleting_a_directory_keeps_its_siblings(store, tmp_path):
    asyncio.run(store.save("users/1/a.jpg", b"photo"))
    asyncio.run(store.save("users/12/a.jpg", b"photo"))
    asyncio.run(store.delete_directory("users/1"))
    assert [path.name for path in (tmp_path / "media/users").iterdir()] == ["12"]


@pytest.mark.parametrize("key", ["", "../a.jpg", "content/../../a.jpg", "content//a.jpg"])
def test_key_cannot_leave_the_media_directory(store, key):
    with pytest.raises(ValueError, match="is not a relative path"):
        asyncio.run(store.read(key))


def test_content_photo_is_public_and_cacheable(client, services):
    asyncio.run(services.media_store.save("content/abc.jpg", b"photo"))
    response = client.get("/media/content/abc.jpg")
    assert (response.content, response.headers["Content-Type"]) == (b"photo", "image/jpeg")
    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize(
    "path", ["diary/abc.jpg", "content/..%2Fdiary%2Fabc.jpg", "content/abc.jpg"]
)
def test_other_media_is_not_served(client, services, path):
    asyncio.run(services.media_store.save("diary/abc.jpg", b"private"))
    assert client.get(f"/media/{path}").status_code == 404
