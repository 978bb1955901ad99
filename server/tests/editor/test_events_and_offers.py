import json

import pytest

pytestmark = pytest.mark.usefixtures("published_guide")

EVENT = {
    "title": {"es": "Concierto"},
    "kind": "concert",
    "startsAt": "2027-05-20T20:00:00+02:00",
    "endsAt": "2027-05-20T22:00:00+02:00",
    "lat": 42.8,
    "lng": -7.6,
    "town": "Alba",
}
OFFER = {
    "resourceId": "cafe-alba",
    "title": {"es": "Desayuno"},
    "text": {},
    "validFrom": "2027-05-18",
    "validTo": "2027-05-19",
}


def list_announced_topics(services):
    return [json.loads(message)["topic"] for _, message in services.cache.published_messages]


def test_a_cancellation_reaches_the_app_without_a_publication(editor_client):
    event = editor_client.post("/editor/events", json=EVENT).json()
    update = {"revision": event["revision"], "fields": EVENT | {"cancelled": True}}
    editor_client.put(f"/editor/events/{event['id']}", json=update)
    assert [item["cancelled"] for item in editor_client.get("/events").json()] == [True]


def test_an_event_names_its_venue(editor_client):
    editor_client.post("/editor/events", json=EVENT | {"resourceId": "cafe-alba"})
    [event] = editor_client.get("/editor/events").json()
    assert event["resource"]["name"] == "Café Alba"


def test_a_posted_offer_reaches_the_app_without_a_publication(editor_client):
    editor_client.post("/editor/offers", json=OFFER)
    assert [item["title"] for item in editor_client.get("/offers").json()] == [{"es": "Desayuno"}]


def test_new_events_and_offers_are_announced(editor_client, services):
    editor_client.post("/editor/events", json=EVENT)
    editor_client.post("/editor/offers", json=OFFER)
    assert list_announced_topics(services) == ["events", "offers"]


def test_a_deleted_offer_leaves_the_list(editor_client):
    offer = editor_client.post("/editor/offers", json=OFFER).json()
    editor_client.delete(f"/editor/offers/{offer['id']}", params={"revision": 1})
    assert editor_client.get("/editor/offers").json() == []


def test_an_offer_that_another_editor_changed_is_not_deleted(editor_client):
    path = f"/editor/offers/{editor_client.post('/editor/offers', json=OFFER).json()['id']}"
    editor_client.put(path, json={"revision": 1, "fields": OFFER | {"validTo": "2027-06-01"}})
    assert editor_client.delete(path, params={"revision": 1}).status_code == 409
