import pytest
from pydantic import ValidationError

from vieiro.errors import ConflictError, InvalidInputError
from vieiro.events.schemas import EventFields
from vieiro.events.service import create_event, update_event


def build_fields(title="Concerto", **fields):
    values = {
        "title": {"gl": title},
        "kind": "concert",
        "starts_at": "2027-05-20T21:00:00+02:00",
        "ends_at": "2027-05-20T23:00:00+02:00",
        "lat": 42.8,
        "lng": -7.6,
        "town": "Alba",
    }
    return EventFields.model_validate(values | fields)


def list_titles(client, **params):
    return [event["title"]["gl"] for event in client.get("/events", params=params).json()]


def test_events_are_sorted_by_start(guide, client):
    guide.run(create_event, build_fields("Second"))
    guide.run(create_event, build_fields("First", starts_at="2027-05-19T10:00:00Z"))
    assert list_titles(client) == ["First", "Second"]


def test_event_is_listed_until_it_ends(guide, client, clock):
    guide.run(create_event, build_fields())
    clock.advance(days=2, hours=10)
    assert list_titles(client) == ["Concerto"]
    clock.advance(hours=2)
    assert list_titles(client) == []


def test_since_selects_the_later_changes(guide, client, clock):
    guide.run(create_event, build_fields("Old"))
    clock.advance(hours=2)
    guide.run(create_event, build_fields("New"))
    assert list_titles(client, since="2027-05-18T13:00:00+02:00") == ["New"]


def test_cancellation_is_a_change(guide, client, clock):
    event = guide.run(create_event, build_fields())
    clock.advance(hours=2)
    guide.run(update_event, event.id, build_fields(cancelled=True), 1)
    [change] = client.get("/events", params={"since": "2027-05-18T11:00:00Z"}).json()
    assert (change["id"], change["cancelled"]) == (event.id, True)


def test_change_from_a_slow_clock_still_follows_the_package(guide, client, clock):
    published_at = guide.load_and_publish().published_at
    clock.advance(minutes=-5)
    guide.run(create_event, build_fields())
    assert list_titles(client, since=published_at.isoformat()) == ["Concerto"]


@pytest.mark.parametrize("since", ["yesterday", "2027-05-18T10:00:00", "0001-01-01T00:00:00+05:00"])
def test_invalid_since_names_the_parameter(client, since):
    response = client.get("/events", params={"since": since})
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "since")


def test_moved_event_gets_the_stages_of_its_new_position(guide):
    guide.load()
    event = guide.run(create_event, build_fields())
    moved_event = guide.run(update_event, event.id, build_fields(lng=-7.46), 1)
    assert (event.stage_ids, moved_event.stage_ids) == (["coast-1"], ["coast-2", "coast-hill-1"])


def test_editor_event_survives_loading_the_catalog(guide):
    event = guide.run(create_event, build_fields())
    assert [item.id for item in guide.load_and_publish().events] == [event.id]


def test_packaged_event_drops_its_link_to_a_removed_resource(guide):
    guide.load()
    guide.run(create_event, build_fields(resource_id="cafe-alba"))
    guide.resources = []
    assert guide.load_and_publish().events[0].resource_id is None


def test_update_from_a_stale_revision_is_a_conflict(guide):
    event = guide.run(create_event, build_fields())
    guide.run(update_event, event.id, build_fields("Changed"), 1)
    with pytest.raises(ConflictError):
        guide.run(update_event, event.id, build_fields("Overwritten"), 1)


def test_unknown_resource_is_rejected(guide):
    with pytest.raises(InvalidInputError, match="resourceId='moon'"):
        guide.run(create_event, build_fields(resource_id="moon"))


def test_event_cannot_end_before_it_starts():
    with pytest.raises(ValidationError, match="is before startsAt"):
        build_fields(ends_at="2027-05-19T00:00:00Z")
