import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.diary.builders import ENTRY_ID, ENTRY_PATH, PHOTO_IDS, upload_photo

DEVICE_A = "0a0a0a0a-0000-4000-8000-000000000000"
DEVICE_B = "0b0b0b0b-0000-4000-8000-000000000000"


def write_entry(client, text, device_id, base_revision, device_revision=1):
    condition = {"deviceId": device_id, "deviceRevision": device_revision}
    return client.put(ENTRY_PATH, json={"text": text, "baseRevision": base_revision, **condition})


def get_text(client):
    return client.get(ENTRY_PATH).json()["text"]


def test_entry_is_created_from_the_minimal_fields(client, pilgrim):
    body = {"text": "Fog", "photos": [], "createdAt": "2027-05-17T22:30:00Z", "deleted": False}
    client.post(ENTRY_PATH, json=body | {"lat": 42.8, "lng": -7.6, "stageId": "french-3"})
    assert client.get(ENTRY_PATH).json() == {
        "id": ENTRY_ID,
        "userId": pilgrim.id,
        "text": "Fog",
        "photos": [],
        "lat": 42.8,
        "lng": -7.6,
        "stageId": "french-3",
        "stageName": None,
        "localDate": "2027-05-18",
        "createdAt": "2027-05-17T22:30:00Z",
        "updatedAt": "2027-05-18T10:00:00Z",
        "revision": 1,
    }


def test_edit_keeps_the_local_date_of_the_writer(client):
    client.post(ENTRY_PATH, json={"createdAt": "2027-05-17T22:30:00Z", "localDate": "2027-05-17"})
    assert client.put(ENTRY_PATH, json={"text": "Edited"}).json()["localDate"] == "2027-05-17"


def test_repeated_write_adds_no_revision(client):
    responses = [write_entry(client, "Fog", DEVICE_A, 0) for _ in range(2)]
    assert [response.json()["revision"] for response in responses] == [1, 1]


def test_device_that_lost_a_response_does_not_conflict_with_itself(client):
    write_entry(client, "First", DEVICE_A, 0, device_revision=1)
    write_entry(client, "Second", DEVICE_A, 0, device_revision=2)
    assert get_text(client) == "Second"


def test_late_write_does_not_replace_a_newer_one(client):
    write_entry(client, "Second", DEVICE_A, 0, device_revision=2)
    write_entry(client, "First", DEVICE_A, 0, device_revision=1)
    assert get_text(client) == "Second"


def test_write_to_a_stale_revision_conflicts(client):
    write_entry(client, "From A", DEVICE_A, 0)
    assert (write_entry(client, "From B", DEVICE_B, 0).status_code, get_text(client)) == (
        409,
        "From A",
    )


@pytest.mark.parametrize(("device_revision", "code"), [(1, "superseded"), (2, "conflict")])
def test_conflict_tells_whether_the_write_was_applied_before(client, device_revision, code):
    write_entry(client, "From A", DEVICE_A, 0, device_revision=1)
    write_entry(client, "From B", DEVICE_B, 1)
    response = write_entry(client, "From A", DEVICE_A, 0, device_revision)
    assert (response.status_code, response.json()["code"]) == (409, code)


@pytest.mark.parametrize(("device_revision", "code"), [(1, "superseded"), (2, "gone")])
def test_deleted_entry_tells_whether_the_write_was_applied_before(client, device_revision, code):
    write_entry(client, "From A", DEVICE_A, 0, device_revision=1)
    client.delete(ENTRY_PATH)
    response = write_entry(client, "From A", DEVICE_A, 0, device_revision)
    assert (response.status_code, response.json()["code"]) == (410, code)


@pytest.mark.parametrize(("device_count", "code"), [(10, "superseded"), (11, "conflict")])
def test_entry_remembers_ten_earlier_devices(client, device_count, code):
    write_entry(client, "From A", DEVICE_A, 0)
    for index in range(device_count):
        write_entry(client, str(index), str(uuid.uuid4()), index + 1)
    assert write_entry(client, "From A", DEVICE_A, 0).json()["code"] == code


def test_deletion_of_a_stale_revision_conflicts(client):
    write_entry(client, "From A", DEVICE_A, 0)
    write_entry(client, "From B", DEVICE_B, 1)
    response = client.delete(ENTRY_PATH, params={"baseRevision": 1, "deviceId": DEVICE_A})
    assert (response.status_code, get_text(client)) == (409, "From B")


def test_late_deletion_does_not_remove_a_newer_edit_of_its_device(client):
    write_entry(client, "Newer", DEVICE_A, 0, device_revision=2)
    client.delete(ENTRY_PATH, params={"deviceId": DEVICE_A, "deviceRevision": 1})
    assert get_text(client) == "Newer"


def test_one_of_concurrent_writes_to_a_revision_succeeds(client):
    write_entry(client, "Original", DEVICE_A, 0)
    with ThreadPoolExecutor(5) as executor:
        responses = executor.map(
            lambda index: write_entry(client, str(index), str(uuid.uuid4()), 1), range(5)
        )
    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


@pytest.mark.parametrize("was_created", [True, False])
def test_late_write_leaves_a_deleted_entry_deleted(client, was_created):
    if was_created:
        client.post(ENTRY_PATH, json={"text": "Fog"})
    client.delete(ENTRY_PATH)
    responses = [client.put(ENTRY_PATH, json={"text": "Late"}), client.get(ENTRY_PATH)]
    assert [response.status_code for response in responses] == [410, 404]


def test_repeated_deletion_succeeds(client):
    client.post(ENTRY_PATH, json={"text": "Fog"})
    assert [client.delete(ENTRY_PATH).status_code for _ in range(2)] == [204, 204]


def test_changes_after_the_cursor_name_a_deletion(client):
    client.post(ENTRY_PATH, json={"text": "Fog"})
    client.delete(ENTRY_PATH)
    assert client.get("/diary", params={"since": 1}).json() == {
        "entries": [],
        "deletedIds": [ENTRY_ID],
        "cursor": 2,
        "hasMore": False,
    }


def test_changes_are_paged(client):
    for _ in range(201):
        client.post(f"/diary/{uuid.uuid4()}", json={"text": "Fog"})
    pages = [client.get("/diary", params={"since": since}).json() for since in (0, 200)]
    assert [(len(page["entries"]), page["hasMore"]) for page in pages] == [(200, True), (1, False)]


def test_entry_of_another_user_does_not_exist(client, other_pilgrim):
    client.post(ENTRY_PATH, json={"text": "Private", "photoIds": PHOTO_IDS})
    photo_url = upload_photo(client, photo_id=PHOTO_IDS[0]).json()["remoteUrl"]
    client.headers.update(other_pilgrim.headers)
    responses = [
        client.get(ENTRY_PATH),
        client.get(photo_url),
        client.post(ENTRY_PATH, json={}),
        client.put(ENTRY_PATH, json={}),
        client.delete(ENTRY_PATH),
        upload_photo(client),
    ]
    assert [response.status_code for response in responses] == [404] * 6
    assert client.get("/diary").json()["entries"] == []


def test_request_without_a_token_is_refused(client):
    del client.headers["Authorization"]
    assert client.get("/diary").status_code == 401


def test_text_limit_counts_code_points(client):
    responses = [client.put(ENTRY_PATH, json={"text": "🐚" * count}) for count in (5000, 5001)]
    assert [response.status_code for response in responses] == [200, 422]


@pytest.mark.parametrize(
    "body",
    [
        b'{"text": "\\u0000"}',
        b'{"text": "\\ud83d"}',
        b'{"lat": 42.8}',
        b'{"lat": NaN, "lng": 0}',
        b'{"createdAt": "0001-01-01T00:00:00+14:00"}',
        b'{"createdAt": "2027-05-18T10:00:00"}',
        b'{"baseRevision": 99999999999}',
        b'{"photoIds": ["../secret"]}',
        b'{"photoIds": ["%s", "%s"]}' % ((PHOTO_IDS[0].encode(),) * 2),
        b"[]",
        b"{",
    ],
)
def test_invalid_entry_is_refused_in_the_error_schema(client, body):
    response = client.put(ENTRY_PATH, content=body, headers={"Content-Type": "application/json"})
    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
