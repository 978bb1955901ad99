import dataclasses
import io
import threading
from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from fastapi.testclient import TestClient
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image

from tests.diary.builders import ENTRY_PATH, PHOTO_IDS, draw_photo, list_media_files, upload_photo
from vieiro.app import create_app
from vieiro.diary.images import normalize_photo
from vieiro.errors import VieiroError
from vieiro.media.store import FileMediaStore


@pytest.fixture
def entry(client):
    client.post(ENTRY_PATH, json={"text": "Fog"})


def store_and_download(client, content):
    photo_url = upload_photo(client, content).json()["remoteUrl"]
    return Image.open(io.BytesIO(client.get(photo_url).content))


def list_photo_ids(client):
    return [photo["id"] for photo in client.get(ENTRY_PATH).json()["photos"] if photo["remoteUrl"]]


def draw_camera_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (42.0, 48.0, 0.0)
    return draw_photo((4032, 3024), exif=exif, comment="Portomarín", xmp=b"<gps/>")


def test_camera_photo_is_stored_upright_at_1600_px(client, entry):
    assert store_and_download(client, draw_camera_photo()).size == (1200, 1600)


def test_stored_photo_has_no_metadata(client, entry):
    image = store_and_download(client, draw_camera_photo())
    assert [name for name in image.info if not name.startswith("jfif")] == []


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_small_photo_becomes_a_jpeg_of_the_same_size(client, entry, image_format):
    image = store_and_download(client, draw_photo((800, 600), image_format=image_format))
    assert (image.format, image.size) == ("JPEG", (800, 600))


def test_photos_keep_the_listed_order_through_repeated_uploads(client, services, settings):
    client.post(ENTRY_PATH, json={"photoIds": PHOTO_IDS})
    for photo_id in [PHOTO_IDS[1], PHOTO_IDS[0], PHOTO_IDS[1]]:
        upload_photo(client, photo_id=photo_id)
    assert (list_photo_ids(client), len(list_media_files(services, settings))) == (PHOTO_IDS, 2)


def test_repeated_upload_without_an_id_adds_one_photo(client, entry):
    upload_photo(client)
    upload_photo(client)
    assert len(list_photo_ids(client)) == 1


def test_edit_without_photo_ids_keeps_the_photos(client, entry):
    upload_photo(client)
    assert len(client.put(ENTRY_PATH, json={"text": "Edited"}).json()["photos"]) == 1


def test_upload_is_a_change_for_other_devices(client):
    client.post(ENTRY_PATH, json={"photoIds": PHOTO_IDS})
    upload_photo(client, photo_id=PHOTO_IDS[0])
    assert len(client.get("/diary", params={"since": 1}).json()["entries"]) == 1


def test_eleventh_photo_is_refused(client, entry):
    responses = [upload_photo(client, draw_photo((10 + index, 10))) for index in range(11)]
    assert [response.status_code for response in responses] == [200] * 10 + [422]


def test_late_upload_does_not_restore_a_removed_photo(client, entry):
    assert upload_photo(client, photo_id=PHOTO_IDS[0]).status_code == 409


def test_removing_a_photo_deletes_its_file(client, entry, services, settings):
    upload_photo(client)
    client.put(ENTRY_PATH, json={"text": "Fog", "photoIds": []})
    assert list_media_files(services, settings) == []


def test_deleting_an_entry_deletes_its_files(client, entry, services, settings):
    upload_photo(client)
    client.delete(ENTRY_PATH)
    assert list_media_files(services, settings) == []


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"<svg></svg>", (422, "invalid_image")),
        (draw_photo((800, 600))[:2000], (422, "invalid_image")),
        (draw_photo(image_format="GIF"), (422, "invalid_image")),
        (draw_photo((10_001, 5000)), (422, "invalid_image")),
        (bytes(10 * 1024 * 1024 + 1), (413, "content_too_large")),
    ],
    ids=["svg", "truncated", "gif", "too many pixels", "too many bytes"],
)
def test_invalid_upload_is_refused(client, entry, content, expected_error):
    response = upload_photo(client, content)
    assert (response.status_code, response.json()["code"]) == expected_error


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::RuntimeWarning")
@settings(derandomize=True, deadline=None, max_examples=300, database=None)
@given(
    strategies.sampled_from(["JPEG", "PNG", "WEBP"]),
    strategies.dictionaries(strategies.integers(0, 150), strategies.integers(0, 255), max_size=4),
)
def test_corrupt_image_is_decoded_or_refused(image_format, replaced_bytes):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = bytearray(draw_photo(image_format=image_format, exif=exif))
    for index, value in replaced_bytes.items():
        content[index % len(content)] = value
    try:
        assert normalize_photo(bytes(content)).content.startswith(b"\xff\xd8")
    except VieiroError as error:
        assert error.status_code == 422


def test_waiting_uploads_do_not_block_other_requests(settings, services, pilgrim):
    can_save = threading.Event()

    class BlockedMediaStore(FileMediaStore):
        async def save(self, key, content):
            can_save.wait()

    store = BlockedMediaStore(settings.media_directory)
    app = create_app(settings, dataclasses.replace(services, media_store=store))
    with TestClient(app, headers=pilgrim.headers) as client, ThreadPoolExecutor(13) as executor:
        client.post(ENTRY_PATH, json={})
        uploads = [executor.submit(upload_photo, client) for _ in range(12)]
        wait(uploads, timeout=1)
        try:
            assert executor.submit(client.get, "/health").result(timeout=10).status_code == 200
        finally:
            can_save.set()
