import pytest
import shapely

from tests.catalog.builders import build_village
from tests.content.builders import build_first_stage
from vieiro.resources.models import MunicipalityRow


@pytest.fixture(autouse=True)
def published_guide(guide):
    villages = [
        build_village("Alba", 0, lng=-7.70, municipality_id="27001"),
        build_village("Brea", 1.0, lng=-7.63, municipality_id="27002"),
        build_village("Cea", 3.4, lng=-7.56, municipality_id="27002"),
    ]
    municipalities = [{"id": "27001", "name": "Val"}, {"id": "27002", "name": "Monte"}]
    guide.files.write("municipalities.yaml", municipalities)
    guide.files.write("stages/coast-1.yaml", build_first_stage(villages=villages))
    guide.load_and_publish()


@pytest.fixture
def imported_boundary(database):
    with database.begin_transaction() as session:
        boundary = shapely.box(-7.8, 42.9, -7.5, 43.0).wkb
        session.add(MunicipalityRow(id="27003", name="Serra", boundary=boundary))


def get_place_key(client, **params):
    return client.get("/weather", params=params).json()["placeKey"]


def test_town_is_found_whatever_its_case(client):
    assert get_place_key(client, town="ALBA") == "27001:42.80,-7.70"


def test_position_in_a_stage_town_shares_the_town_forecast(client):
    assert get_place_key(client, lat=42.81, lng=-7.69) == "27001:42.80,-7.70"


def test_position_takes_the_nearest_village_without_boundaries(client):
    assert get_place_key(client, lat=42.95, lng=-7.63) == "27002:42.80,-7.63"


def test_position_takes_the_municipality_that_contains_it(imported_boundary, client):
    assert get_place_key(client, lat=42.9512, lng=-7.6345) == "27003:42.95,-7.63"


def test_position_beyond_the_boundaries_is_not_covered(imported_boundary, client):
    assert client.get("/weather", params={"lat": 42.85, "lng": -7.63}).status_code == 404


@pytest.mark.parametrize("params", [{"lat": 40.42, "lng": -3.7}, {"town": "Madrid"}])
def test_place_outside_galicia_is_not_covered(client, params):
    response = client.get("/weather", params=params)
    assert (response.status_code, response.json()["code"]) == (404, "outside_coverage")


@pytest.mark.parametrize("params", [{}, {"lat": 42.8}, {"lat": "nan", "lng": -7.6}])
def test_incomplete_place_is_rejected(client, params):
    assert client.get("/weather", params=params).status_code == 422
