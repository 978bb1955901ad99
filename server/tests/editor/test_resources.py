import pytest

from tests.content.builders import build_resource
from tests.editor.builders import CAFE_PATH, publish_draft, update_cafe

pytestmark = pytest.mark.usefixtures("published_guide")

NEW_HOSTEL = {"category": "private_hostel", "name": {"gl": "Pousada"}, "lat": 42.8, "lng": -7.58}


def search_ids(editor_client, **parameters):
    page = editor_client.get("/editor/resources", params=parameters).json()
    return [item["id"] for item in page["items"]]


def test_a_correction_is_shown_beside_the_source_value(editor_client):
    draft = update_cafe(editor_client, changes={"town": "Brea"}).json()
    assert (draft["fields"]["town"], draft["sourceFields"]["town"]) == ("Brea", "Alba")


def test_a_resource_names_its_sources(editor_client):
    assert [source["id"] for source in editor_client.get(CAFE_PATH).json()["sources"]] == ["survey"]


def test_saving_the_source_value_removes_the_correction(editor_client):
    update_cafe(editor_client, changes={"town": "Brea"})
    assert search_ids(editor_client, subset="corrected") == ["cafe-alba"]
    update_cafe(editor_client, changes={"town": "Alba"})
    assert search_ids(editor_client, subset="corrected") == []


def test_blank_inputs_are_no_correction_of_unstated_values(editor_client):
    blank_values = {
        "address": " ",
        "phones": [],
        "reportedClosed": False,
        "description": {"de": ""},
    }
    assert update_cafe(editor_client, changes=blank_values).status_code == 200
    assert search_ids(editor_client, subset="corrected") == []


def test_a_price_of_zero_is_stored(editor_client):
    assert update_cafe(editor_client, changes={"priceEur": 0}).json()["fields"]["priceEur"] == 0


def test_a_stale_revision_changes_nothing(editor_client):
    update_cafe(editor_client, changes={"town": "Brea"})
    response = update_cafe(editor_client, revision=1, changes={"town": "Cea"}, isHidden=True)
    draft = editor_client.get(CAFE_PATH).json()
    assert (response.status_code, draft["fields"]["town"], draft["status"]) == (
        409,
        "Brea",
        "visible",
    )


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"phones": ["982 000 001", "12"]}, "changes.phones.1"),
        ({"lat": 40.4}, "changes.lat"),
        ({"town": "Al\x00ba"}, "changes.town"),
        ({"schedule": [{"days": [], "intervals": []}]}, "changes.schedule.0"),
        (
            {"schedule": [{"days": [0], "intervals": [{"startMin": 600, "endMin": 540}]}]},
            "changes.schedule.0",
        ),
    ],
)
def test_an_invalid_value_is_reported_with_its_field(editor_client, changes, expected_field):
    response = update_cafe(editor_client, changes=changes)
    assert [item["field"] for item in response.json()["fields"]] == [expected_field]


def test_the_position_cannot_be_cleared(editor_client):
    assert update_cafe(editor_client, changes={"lat": None}).status_code == 422


def test_a_created_resource_is_in_the_next_package(editor_client):
    resource_id = editor_client.post("/editor/resources", json={"changes": NEW_HOSTEL}).json()["id"]
    publish_draft(editor_client)
    [resource] = editor_client.get(f"/content/resources/{resource_id}").json()["resources"]
    assert resource["name"] == {"gl": "Pousada"}


def test_a_hidden_resource_leaves_the_next_package(editor_client):
    update_cafe(editor_client, isHidden=True)
    publish_draft(editor_client)
    assert editor_client.get("/content/resources/cafe-alba").status_code == 404


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({"search": "ALBA cafe"}, ["cafe-alba"]),
        ({"search": "hotel-deza"}, ["hotel-deza"]),
        ({"search": "%"}, []),
        ({"type": "lodging"}, ["hotel-deza"]),
        ({"subset": "untranslated"}, ["hotel-deza"]),
        ({"sort": "name", "descending": True}, ["hotel-deza", "cafe-alba"]),
        ({"pageSize": 1, "pageIndex": 1}, ["hotel-deza"]),
    ],
)
def test_search_filters_sorts_and_pages(editor_client, guide, parameters, expected_ids):
    hotel = {"type": "lodging", "category": "hotel", "description": {"es": "Un hotel."}}
    guide.resources.append(build_resource(id="hotel-deza", name={"gl": "Pazo"}, lng=-7.46, **hotel))
    guide.load()
    assert search_ids(editor_client, **parameters) == expected_ids


def test_the_last_day_of_a_closure_is_stored(editor_client):
    changes = {"reportedClosed": True, "closedUntil": "2027-02-05"}
    fields = update_cafe(editor_client, changes=changes).json()["fields"]
    assert fields["closedUntil"] == "2027-02-05"
