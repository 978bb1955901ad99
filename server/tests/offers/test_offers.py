import datetime as dt

import pytest
from pydantic import ValidationError

from tests.content.builders import build_resource
from vieiro.errors import ConflictError, InvalidInputError
from vieiro.offers.schemas import OfferFields
from vieiro.offers.service import create_offer, delete_offer, update_offer
from vieiro.resources.models import ResourceRow


@pytest.fixture(autouse=True)
def publish_businesses(guide):
    guide.load_and_publish()


def build_fields(**fields):
    values = {
        "resource_id": "cafe-alba",
        "title": {"es": "Menú"},
        "text": {"es": "Con credencial."},
        "valid_from": "2027-05-18",
        "valid_to": "2027-05-20",
    }
    return OfferFields.model_validate(values | fields)


def test_active_offer_carries_its_business(guide, client):
    offer = guide.run(create_offer, build_fields())
    assert client.get("/offers").json() == [
        {
            "id": offer.id,
            "resourceId": "cafe-alba",
            "title": {"es": "Menú"},
            "text": {"es": "Con credencial."},
            "validFrom": "2027-05-18",
            "validTo": "2027-05-20",
            "updatedAt": "2027-05-18T10:00:00Z",
            "resourceName": {"gl": "Café Alba"},
            "town": "Alba",
            "lat": 42.801,
            "lng": -7.599,
        }
    ]


@pytest.mark.parametrize(
    ("current_time", "expected_count"),
    [
        ("2027-05-17T21:59:59Z", 0),
        ("2027-05-17T22:00:00Z", 1),
        ("2027-05-20T21:59:59Z", 1),
        ("2027-05-20T22:00:00Z", 0),
    ],
)
def test_dates_are_inclusive_in_madrid(guide, client, clock, current_time, expected_count):
    guide.run(create_offer, build_fields())
    clock.current_time = dt.datetime.fromisoformat(current_time)
    assert len(client.get("/offers").json()) == expected_count


def test_offer_appears_when_its_business_is_published(guide, client):
    guide.resources.append(build_resource(id="bar-deza", name={"gl": "Bar Deza"}, lng=-7.46))
    guide.load()
    guide.run(create_offer, build_fields(resource_id="bar-deza"))
    assert client.get("/offers").json() == []
    guide.publish()
    assert len(client.get("/offers").json()) == 1


def test_offer_follows_a_business_that_was_merged(guide, client, database):
    guide.run(create_offer, build_fields())
    guide.resources = [build_resource(id="bar-deza", name={"gl": "Bar Deza"}, lng=-7.46)]
    guide.load_and_publish()
    with database.begin_transaction() as session:
        session.get(ResourceRow, "cafe-alba").merged_into_id = "bar-deza"
    assert client.get("/offers").json()[0]["resourceId"] == "bar-deza"


def test_deleted_offer_is_not_listed(guide, client, database):
    offer = guide.run(create_offer, build_fields())
    with database.begin_transaction() as session:
        delete_offer(session, offer.id, 1)
    assert client.get("/offers").json() == []


def test_update_from_a_stale_revision_is_a_conflict(guide):
    offer = guide.run(create_offer, build_fields())
    guide.run(update_offer, offer.id, build_fields(valid_to="2027-05-21"), 1)
    with pytest.raises(ConflictError):
        guide.run(update_offer, offer.id, build_fields(), 1)


def test_unknown_business_is_rejected(guide):
    with pytest.raises(InvalidInputError, match="resourceId='moon'"):
        guide.run(create_offer, build_fields(resource_id="moon"))


def test_offer_cannot_end_before_it_starts():
    with pytest.raises(ValidationError, match="validTo=2027-05-17 is before validFrom=2027-05-18"):
        build_fields(valid_to="2027-05-17")
