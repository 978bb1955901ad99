import io

import pytest
from PIL import ExifTags, Image

from tests.content.builders import build_resource


@pytest.fixture(autouse=True)
def photo_file(importer, guide):
    guide.resources = [build_resource()]
    guide.load()
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (2000, 1500), "teal").save(importer.directory / "front.jpg", exif=exif)


def write_manifest(importer, **values):
    row = {"file": "front.jpg", "author": "Author", "licence": "CC BY 4.0"} | values
    return importer.write_csv("credits.csv", [row])


def test_a_photo_is_published_with_its_resource_and_credit(importer):
    write_manifest(importer, resource="cafe-alba")
    assert importer.import_resource().photo_credits == ["Author, CC BY 4.0"]


def test_a_photo_is_served_upright_resized_and_without_metadata(importer, client):
    write_manifest(importer, resource="cafe-alba")
    [url] = importer.import_resource().photo_urls
    image = Image.open(io.BytesIO(client.get(url).content))
    assert (image.size, dict(image.getexif())) == ((1200, 1600), {})


@pytest.mark.parametrize("values", [{"stage": "coast-1"}, {"subject": "The bridge of Brea"}])
def test_a_stage_photo_names_its_stage_or_one_of_its_villages(importer, guide, values):
    importer.run(write_manifest(importer, **values))
    assert [photo.stage_id for photo in guide.publish().stage_photos] == ["coast-1"]


def test_importing_a_manifest_twice_adds_no_photo(importer):
    importer.run(write_manifest(importer, resource="cafe-alba"))
    assert len(importer.import_resource().photo_urls) == 1


def test_a_listed_photo_is_not_reported_as_skipped(importer):
    write_manifest(importer, resource="cafe-alba")
    assert importer.run().skipped_files == []


def test_a_dry_run_writes_no_image(importer, settings):
    importer.run(write_manifest(importer, resource="cafe-alba"), dry_run=True)
    assert not settings.media_directory.exists()


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"resource": "absent"}, "resource='absent' does not exist"),
        ({"stage": "coast-9"}, "stage='coast-9' does not exist"),
        ({"subject": "An arrow"}, "resource and stage are empty"),
        (
            {"stage": "coast-1", "file": "../catalog/sources.yaml"},
            "not in the manifest's directory",
        ),
        ({"stage": "coast-1", "file": "credits.csv"}, "not a readable JPEG, PNG or WebP image"),
    ],
)
def test_a_bad_manifest_row_is_rejected(importer, values, expected_reason):
    [row] = importer.run_file(write_manifest(importer, **values)).rejected_rows
    assert expected_reason in row.reason
