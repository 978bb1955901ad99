import asyncio
import resource

import pytest

from vieiro.errors import NotFoundError, ServiceUnavailableError, StorageFullError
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


def test_full_disk_is_reported_as_storage_full(store):
    """A file size limit fails a write as a full disk does."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (10_000_000, limits[1]))
    try:
        with pytest.raises(StorageFullError):
            asyncio.run(store.save("content/a.jpg", bytes(10_000_001)))
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


def test_unusable_directory_names_the_setting(store, tmp_path):
    (tmp_path / "media").touch()
    with pytest.raises(ServiceUnavailableError, match="MEDIA_DIRECTORY is not writable"):
        asyncio.run(store.save("content/a.jpg", b"photo"))
