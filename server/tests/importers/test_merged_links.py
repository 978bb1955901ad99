"""What refers to a place follows it when it is merged into another."""

import pytest

from tests.content.builders import build_resource
from tests.importers.source_rows import build_shop
from vieiro.events.schemas import EventFields
from vieiro.events.service import create_event
from vieiro.resources.models import PhotoRow


@pytest.fixture
def imported_id(importer, guide):
    """The id of an imported café, which is published beside the catalog's cafe-alba."""
    guide.resources = [build_resource()]
    guide.load()
    importer.run(importer.write_geojson("shops.geojson", [build_shop()]))
    return next(item.id for item in importer.publish_resources() if item.id != "cafe-alba")


def merge_cafes(guide):
    guide.resources = [build_resource(external_ids=["osm:node/1"])]
    guide.load()


def create_concert(guide, resource_id):
    fields = EventFields(
        resource_id=resource_id,
        title={"gl": "Concerto"},
        kind="concert",
        starts_at="2027-05-20T21:00:00+02:00",
        ends_at="2027-05-20T23:00:00+02:00",
        lat=42.8,
        lng=-7.6,
        town="Alba",
    )
    guide.run(create_event, fields)


def add_photo(guide, resource_id, media_key):
    with guide.database.begin_transaction() as session:
        session.add(PhotoRow(resource_id=resource_id, media_key=media_key, credit="Ana"))


def test_a_packaged_event_links_to_the_successor(guide, imported_id):
    create_concert(guide, imported_id)
    merge_cafes(guide)
    assert guide.publish().events[0].resource_id == "cafe-alba"


def test_a_listed_event_links_to_the_successor_once_that_is_published(guide, client, imported_id):
    create_concert(guide, imported_id)
    merge_cafes(guide)
    assert client.get("/events").json()[0]["resourceId"] == imported_id
    guide.publish()
    assert client.get("/events").json()[0]["resourceId"] == "cafe-alba"


def test_a_request_for_the_former_id_returns_the_successor(guide, client, imported_id):
    merge_cafes(guide)
    guide.publish()
    [resource] = client.get(f"/content/resources/{imported_id}").json()["resources"]
    assert resource["id"] == "cafe-alba"


def test_the_merged_gallery_has_each_photo_once(guide, imported_id):
    add_photo(guide, "cafe-alba", "content/door.jpg")
    add_photo(guide, imported_id, "content/door.jpg")
    add_photo(guide, imported_id, "content/bar.jpg")
    merge_cafes(guide)
    [resource] = guide.publish().resources
    assert resource.photo_urls == ["/media/content/door.jpg", "/media/content/bar.jpg"]
