import pytest

from tests.editor.builders import build_jpeg, publish_draft, update_cafe, upload_photo

pytestmark = pytest.mark.usefixtures("published_guide")

RELEASE = {"version": "1.2.0", "storeUrl": "https://store.example/vieiro"}


def list_reviewed_items(editor_client):
    review = editor_client.get("/editor/review").json()
    return [item for changes in review["changes"] for item in changes["items"]]


def put_release(editor_client, release, previous_release):
    update = {"release": release, "previousRelease": previous_release}
    return editor_client.put("/editor/app-releases/ios", json=update)


def test_the_review_shows_each_changed_value(editor_client):
    update_cafe(editor_client, changes={"phones": ["982 000 001"]})
    assert list_reviewed_items(editor_client) == [
        {
            "id": "cafe-alba",
            "label": "Café Alba",
            "kind": "changed",
            "fields": [{"name": "phone", "before": None, "after": "+34982000001"}],
        }
    ]


def test_the_review_lists_a_stage_whose_gallery_changed(editor_client):
    photo = upload_photo(editor_client, build_jpeg()).json() | {"credit": "Ana"}
    stage = editor_client.get("/editor/stages/coast-1").json()
    editor_client.put("/editor/stages/coast-1", json=stage | {"photos": [photo]})
    assert [item["label"] for item in list_reviewed_items(editor_client)] == ["Alba – Cea"]


def test_publishing_creates_the_next_version(editor_client):
    update_cafe(editor_client, changes={"town": "Brea"})
    publish_draft(editor_client)
    assert editor_client.get("/content/version").json()["version"] == 2


def test_content_that_changed_after_the_review_is_not_published(editor_client):
    draft_sha256 = editor_client.get("/editor/review").json()["draftSha256"]
    update_cafe(editor_client, changes={"town": "Brea"})
    response = editor_client.post("/editor/packages", json={"draftSha256": draft_sha256})
    assert (response.status_code, len(editor_client.get("/editor/packages").json())) == (409, 1)


def test_restoring_adds_a_version_that_names_its_origin(editor_client):
    update_cafe(editor_client, changes={"town": "Brea"})
    publish_draft(editor_client)
    package = editor_client.post("/editor/packages/1/restore").json()["package"]
    assert (package["version"], package["restoredFromVersion"]) == (3, 1)


def test_a_release_is_reported_to_the_app(editor_client):
    put_release(editor_client, RELEASE, None)
    assert editor_client.get("/app-version").json() == {"ios": RELEASE}


def test_a_release_can_be_withdrawn(editor_client):
    put_release(editor_client, RELEASE, None)
    assert put_release(editor_client, None, RELEASE).json() == {}


def test_a_release_that_another_editor_set_is_not_overwritten(editor_client):
    put_release(editor_client, RELEASE, None)
    assert put_release(editor_client, RELEASE | {"version": "1.1.0"}, None).status_code == 409
