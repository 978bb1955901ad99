import json
import uuid

import pytest

ROUTE_ID = "11111111-1111-4111-8111-111111111111"
ROUTE_PATH = f"/personal-routes/{ROUTE_ID}"
PHONE_ID = "aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa"
STOP = {"name": "Alba", "lat": 42.8, "lng": -7.6, "stageId": "french-1", "restDayCount": 0}
PLAN = {
    "routeId": "french",
    "variantId": None,
    "isReversed": False,
    "startDate": "2027-05-18",
    "stops": [STOP, STOP | {"name": "Cea", "lng": -7.56}],
}


@pytest.fixture(autouse=True)
def sign_in(client, pilgrim):
    client.headers.update(pilgrim.headers)


def save_route(client, path=ROUTE_PATH, **fields):
    return client.put(path, json={"name": "Spring", "stageIds": ["french-1"]} | fields)


def list_names(client, **params):
    return [route["name"] for route in client.get("/personal-routes", params=params).json()]


def test_lists_a_saved_route(client, pilgrim):
    save_route(client, plan=PLAN)

    assert client.get("/personal-routes").json() == [
        {
            "id": ROUTE_ID,
            "userId": pilgrim.id,
            "name": "Spring",
            "stageIds": ["french-1"],
            "customGeometry": None,
            "customProfile": None,
            "plan": PLAN,
            "updatedAt": "2027-05-18T10:00:00Z",
            "revision": 1,
            "deleted": False,
        }
    ]


def test_repeated_write_keeps_the_revision(client):
    save_route(client, baseRevision=0)

    assert save_route(client, baseRevision=0).json()["revision"] == 1


def test_refuses_an_edit_of_an_outdated_revision(client):
    save_route(client)
    save_route(client, name="Summer", baseRevision=1)

    assert save_route(client, name="Autumn", baseRevision=1).status_code == 409
    assert list_names(client) == ["Summer"]


def test_accepts_the_next_edit_of_a_device_that_lost_a_response(client):
    save_route(client, baseRevision=0, deviceId=PHONE_ID, deviceRevision=1)
    save_route(client, name="Summer", baseRevision=0, deviceId=PHONE_ID, deviceRevision=2)

    assert list_names(client) == ["Summer"]


def test_ignores_a_write_that_its_device_has_overtaken(client):
    save_route(client, name="Summer", baseRevision=0, deviceId=PHONE_ID, deviceRevision=2)
    save_route(client, baseRevision=0, deviceId=PHONE_ID, deviceRevision=1)

    assert list_names(client) == ["Summer"]


def test_late_write_does_not_revive_a_deleted_route(client):
    client.delete(ROUTE_PATH)

    assert save_route(client).status_code == 410
    assert list_names(client) == []


def test_repeated_deletion_succeeds(client):
    save_route(client)
    client.delete(ROUTE_PATH, params={"baseRevision": 1})

    assert client.delete(ROUTE_PATH, params={"baseRevision": 1}).status_code == 204


def test_refuses_to_delete_a_route_that_changed_meanwhile(client):
    save_route(client)
    save_route(client, name="Summer")

    assert client.delete(ROUTE_PATH, params={"baseRevision": 1}).status_code == 409


def test_changes_include_a_deletion_without_its_content(client):
    save_route(client)
    client.delete(ROUTE_PATH)

    [change] = client.get("/personal-routes", params={"since": 1}).json()
    assert (change["id"], change["deleted"], change["name"]) == (ROUTE_ID, True, "")


def test_changes_leave_out_routes_up_to_the_cursor(client):
    save_route(client)
    save_route(client, f"/personal-routes/{uuid.uuid4()}", name="Summer")

    assert list_names(client, since=1) == ["Summer"]


def test_another_account_cannot_read_the_route(client, other_pilgrim):
    save_route(client)
    client.headers.update(other_pilgrim.headers)

    assert client.get(ROUTE_PATH).status_code == 404
    assert list_names(client, since=0) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_account_cannot_change_the_route(client, other_pilgrim, method):
    save_route(client)
    body = {"name": "Other", "stageIds": ["french-2"]}
    client.request(method, ROUTE_PATH, json=body, headers=other_pilgrim.headers)

    assert list_names(client) == ["Spring"]


def test_announces_a_change_to_the_owner_only(client, services, pilgrim):
    save_route(client)

    [(_, message)] = services.cache.published_messages
    assert json.loads(message) == {"topic": "personal_routes", "userId": pilgrim.id}


def test_refuses_the_101st_route(client):
    for _ in range(100):
        save_route(client, f"/personal-routes/{uuid.uuid4()}")

    assert save_route(client).json()["code"] == "too_many_routes"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"name": "x" * 81},
        {"stageIds": []},
        {"stageIds": ["../french-1"]},
        {"customGeometry": "not a polyline"},
        {"customGeometry": "_p~iF~ps|U_"},
        {"customGeometry": "_p~iF~ps|U"},
        {"customGeometry": "~" * 400 + "???"},
        {"customGeometry": "_cidP?_cidP?"},
        {"plan": PLAN | {"stops": [STOP]}},
    ],
)
def test_refuses_invalid_content(client, fields):
    assert save_route(client, **fields).status_code == 422
