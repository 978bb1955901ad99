import pytest

from tests.editor.builders import update_cafe

pytestmark = pytest.mark.usefixtures("published_guide")


def update_record(editor_client, path, **fields):
    record = editor_client.get(path).json()
    return editor_client.put(path, json=record | {"fields": record["fields"] | fields})


def test_a_stage_correction_is_shown_beside_the_catalog_value(editor_client):
    stage = update_record(editor_client, "/editor/stages/coast-1", officialKm=3.7).json()
    assert (stage["fields"]["officialKm"], stage["sourceFields"]["officialKm"]) == (3.7, 3.5)


def test_a_stage_lists_the_languages_that_its_description_lacks(editor_client):
    description = {"gl": "Curta.", "es": "Corta.", "en": "Short.", "de": " "}
    stage = update_record(editor_client, "/editor/stages/coast-1", description=description).json()
    assert stage["missingLanguages"] == ["de", "fr", "it", "pt"]


def test_a_route_saved_from_a_stale_revision_is_refused(editor_client):
    stale_route = editor_client.get("/editor/routes/coast").json()
    update_record(editor_client, "/editor/routes/coast", color="#AA0000")
    assert editor_client.put("/editor/routes/coast", json=stale_route).status_code == 409


def test_the_overview_counts_a_partly_translated_resource(editor_client):
    update_cafe(editor_client, changes={"description": {"es": "Un café."}})
    assert editor_client.get("/editor/overview").json()["untranslatedCounts"]["resources"] == 1
