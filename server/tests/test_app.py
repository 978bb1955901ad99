from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from pydantic import BaseModel, ValidationError

from vieiro.app import create_api
from vieiro.content.models import EmergencyNumberRow
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.diary.schemas import DiaryEntryInput
from vieiro.errors import ConflictError, ContentTooLargeError
from vieiro.tasks.queue import enqueue_after_commit


class Note(BaseModel):
    text: str


@pytest.fixture
def probe_client(app):
    @app.post("/probe/note")
    def save_note(note: Note):
        return {"length": len(note.text)}

    @app.post("/probe/upload", max_body_size=1_000_000)
    def save_upload(note: Note):
        return {"length": len(note.text)}

    @app.post("/probe/task")
    def queue_task(session: SessionDependency, services: ServicesDependency, fail: bool = False):
        enqueue_after_commit(session, services.task_queue, "probe", {})
        if fail:
            raise ConflictError("revision=1 is stale")

    @app.post("/probe/quota")
    def exceed_quota():
        raise ContentTooLargeError("The photo quota is used up")

    @app.post("/probe/invalid-row")
    def add_invalid_row(session: SessionDependency):
        session.add(EmergencyNumberRow(sort_index=0, service="general", phone=None))

    @app.get("/probe/crash")
    def raise_unexpected_error():
        raise KeyError("secret")

    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


def test_health_check_succeeds(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_more_concurrent_requests_than_connections_all_succeed(client):
    with ThreadPoolExecutor(80) as executor:
        status_codes = set(executor.map(lambda _: client.get("/health").status_code, range(80)))
    assert status_codes == {200}


def test_unknown_path_uses_the_error_schema(client):
    assert client.get("/missing").json() == {"code": "not_found", "detail": "Not Found"}


def test_validation_error_names_the_field_without_its_value(probe_client):
    response = probe_client.post("/probe/note", json={"text": 12345})
    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_input",
        "detail": "text: Input should be a valid string",
        "fields": [{"field": "text", "message": "Input should be a valid string"}],
    }


def test_unexpected_error_reveals_no_internals(probe_client):
    response = probe_client.get("/probe/crash")
    assert response.json() == {"code": "internal_error", "detail": "Internal server error"}


def test_task_is_queued_when_the_request_commits(probe_client, services):
    probe_client.post("/probe/task")
    assert services.task_queue.pending_tasks == [("probe", {})]


def test_task_is_dropped_when_the_request_fails(probe_client, services):
    response = probe_client.post("/probe/task", params={"fail": True})
    assert (response.status_code, services.task_queue.pending_tasks) == (409, [])


def test_oversized_body_is_refused_with_the_error_schema(probe_client):
    response = probe_client.post("/probe/note", json={"text": "a" * 300_000})
    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_oversized_chunked_body_is_refused(probe_client):
    response = probe_client.post("/probe/note", content=(b"a" * 100_000 for _ in range(3)))
    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_endpoint_keeps_its_own_size_error(probe_client):
    assert probe_client.post("/probe/quota").json()["detail"] == "The photo quota is used up"


def test_failed_commit_is_not_reported_as_a_success(probe_client):
    assert probe_client.post("/probe/invalid-row").status_code == 500


def test_route_can_raise_its_body_size_limit(probe_client):
    response = probe_client.post("/probe/upload", json={"text": "a" * 300_000})
    assert response.json() == {"length": 300_000}


def test_operation_ids_are_unique():
    paths = create_api().openapi()["paths"].values()
    operation_ids = [operation["operationId"] for path in paths for operation in path.values()]
    assert len(operation_ids) == len(set(operation_ids))


def test_validation_error_of_a_schema_quotes_no_value():
    with pytest.raises(ValidationError) as error:
        DiaryEntryInput(text="Fog at dawn\x00")
    assert "Fog" not in str(error.value)


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", r'{"email": "a@example.org", "password": "\ud83d"}'),
        ("/auth/refresh", r'{"refreshToken": "\ud83d"}'),
        ("/editor/resources", r'{"changes": {"\ud83d": 1, "name": {"\ud83d": "a"}}}'),
        ("/editor/resources", '{"changes": {"category": "bar", "lat": NaN, "lng": Infinity}}'),
    ],
)
def test_json_with_half_an_emoji_or_nan_is_invalid_input(client, editor, path, body):
    headers = editor.headers | {"Content-Type": "application/json"}
    assert client.post(path, content=body, headers=headers).status_code == 422


def test_a_response_is_not_cacheable_by_default(client, pilgrim):
    assert client.get("/diary", headers=pilgrim.headers).headers["Cache-Control"] == "no-store"


def test_the_portal_can_read_an_unexpected_error(probe_client):
    response = probe_client.post("/probe/invalid-row", headers={"Origin": "http://portal.test"})
    assert response.json()["code"] == "internal_error"
    assert response.headers["Access-Control-Allow-Origin"] == "http://portal.test"
