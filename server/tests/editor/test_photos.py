import io

import pytest
from PIL import ExifTags, Image

from tests.editor.builders import CAFE_PATH, build_jpeg, publish_draft, update_cafe, upload_photo

pytestmark = pytest.mark.usefixtures("published_guide")


def upload_gallery(editor_client, *colors):
    return [
        upload_photo(editor_client, build_jpeg(color)).json() | {"credit": color}
        for color in colors
    ]


def test_an_upload_is_stored_upright_resized_and_without_metadata(editor_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    url = upload_photo(editor_client, build_jpeg(size=(2000, 1500), exif=exif)).json()["url"]
    image = Image.open(io.BytesIO(editor_client.get(url).content))
    assert (image.size, dict(image.getexif())) == ((1200, 1600), {})


def test_a_file_that_is_no_image_is_refused_and_not_stored(editor_client, settings):
    response = upload_photo(editor_client, b"<svg/>")
    assert response.json()["detail"] == "the file is not a readable JPEG, PNG or WebP image"
    assert list(settings.media_directory.rglob("*.jpg")) == []


def test_a_gallery_is_published_in_its_saved_order(editor_client):
    red, green, blue = upload_gallery(editor_client, "red", "green", "blue")
    update_cafe(editor_client, photos=[red, green, blue])
    update_cafe(editor_client, photos=[blue, red])
    publish_draft(editor_client)
    [resource] = editor_client.get("/content/resources/cafe-alba").json()["resources"]
    assert resource["photoCredits"] == ["blue", "red"]


def test_a_removed_photo_stays_available_to_earlier_packages(editor_client):
    [photo] = upload_gallery(editor_client, "red")
    update_cafe(editor_client, photos=[photo])
    update_cafe(editor_client, photos=[])
    assert editor_client.get(photo["url"]).status_code == 200


def test_a_photo_needs_a_credit(editor_client):
    [photo] = upload_gallery(editor_client, "red")
    response = update_cafe(editor_client, photos=[photo | {"credit": " "}])
    assert response.json()["fields"][0]["field"] == "photos.0.credit"


def test_a_photo_that_was_never_uploaded_fails_the_whole_save(editor_client):
    photo = {"url": "/media/content/absent.jpg", "credit": "Ana"}
    response = update_cafe(editor_client, changes={"town": "Brea"}, photos=[photo])
    town = editor_client.get(CAFE_PATH).json()["fields"]["town"]
    assert (response.status_code, town) == (422, "Alba")


def test_changing_only_a_stage_gallery_makes_the_earlier_revision_stale(editor_client):
    stage = editor_client.get("/editor/stages/coast-1").json()
    first_update = stage | {"photos": upload_gallery(editor_client, "red")}
    assert editor_client.put("/editor/stages/coast-1", json=first_update).status_code == 200
    assert editor_client.put("/editor/stages/coast-1", json=stage).status_code == 409
