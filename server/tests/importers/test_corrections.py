import pytest

from tests.content.builders import build_resource
from tests.importers.source_rows import build_sergas_row, build_shop
from vieiro.errors import ConflictError, InvalidInputError
from vieiro.resources.editing import (
    correct_resource,
    create_resource,
    get_resource,
    set_resource_hidden,
)
from vieiro.resources.models import ResourceRow


def import_cafe(importer, **values):
    importer.run(importer.write_geojson("shops.geojson", [build_shop(**values)]))


def add_cafe_to_catalog(guide):
    guide.resources = [build_resource(external_ids=["osm:node/1"])]
    guide.load()


@pytest.fixture
def cafe_id(importer):
    import_cafe(importer, hours="09:00-14:00")
    return importer.publish_resources()[0].id


def test_a_correction_survives_an_import_that_updates_other_fields(importer, guide, cafe_id):
    guide.run(correct_resource, cafe_id, 1, {"name": {"gl": "O Solpor"}})
    import_cafe(importer, name="Café Sol Novo", web="https://example.org")
    [resource] = importer.publish_resources()
    assert (resource.name, resource.website) == ({"gl": "O Solpor"}, "https://example.org")


def test_a_hidden_resource_stays_hidden_after_an_import(importer, guide, cafe_id):
    guide.run(set_resource_hidden, cafe_id, 1, True)
    import_cafe(importer, web="https://example.org")
    assert importer.publish_resources() == []


def test_clearing_the_hours_also_clears_the_schedule(importer, guide, cafe_id):
    guide.run(correct_resource, cafe_id, 1, {"opening_hours": None})
    assert importer.publish_resources()[0].schedule is None


def test_restoring_the_sources_value_removes_the_correction(guide, cafe_id):
    guide.run(correct_resource, cafe_id, 1, {"category": "bar"})
    assert guide.run(correct_resource, cafe_id, 2, {"category": "cafe"}).corrections == {}


def test_a_corrected_phone_is_stored_in_e164(importer, guide, cafe_id):
    guide.run(correct_resource, cafe_id, 1, {"phones": ["982 000 001"]})
    assert importer.publish_resources()[0].phone == "+34982000001"


def test_an_edit_of_a_stale_revision_is_a_conflict(guide, cafe_id):
    guide.run(correct_resource, cafe_id, 1, {"town": "Brea"})
    with pytest.raises(ConflictError):
        guide.run(correct_resource, cafe_id, 1, {"town": "Cea"})


@pytest.mark.parametrize(
    "values",
    [
        {"lat": 40.4},
        {"category": None},
        {"phones": ["12"]},
        {"website": "javascript:go()"},
        {"x": 1},
    ],
)
def test_an_invalid_correction_is_refused(guide, cafe_id, values):
    with pytest.raises(InvalidInputError):
        guide.run(correct_resource, cafe_id, 1, values)


def test_a_correction_follows_a_place_that_joins_the_catalog(importer, guide, cafe_id):
    guide.run(correct_resource, cafe_id, 1, {"address": "Praza Nova, 1"})
    add_cafe_to_catalog(guide)
    [resource] = importer.publish_resources()
    assert (resource.id, resource.address) == ("cafe-alba", "Praza Nova, 1")


def test_the_former_id_of_a_merged_place_still_resolves(guide, cafe_id):
    add_cafe_to_catalog(guide)
    with guide.database.begin_transaction() as session:
        assert get_resource(session, cafe_id).id == "cafe-alba"


def test_the_package_lists_the_former_id_of_a_merged_place(importer, guide, cafe_id):
    add_cafe_to_catalog(guide)
    assert importer.publish_resources()[0].former_ids == [cafe_id]


def test_a_place_that_is_merged_twice_names_its_last_successor(guide, cafe_id):
    add_cafe_to_catalog(guide)
    guide.resources = [build_resource(id="cafe-nova", external_ids=["osm:node/1"])]
    guide.load()
    assert guide.get_row(ResourceRow, cafe_id).merged_into_id == "cafe-nova"


def test_a_created_resource_keeps_its_id_when_an_import_lists_it(importer, guide):
    values = {"category": "cafe", "name": {"gl": "Café Sol"}, "lat": 42.801, "lng": -7.58}
    row = guide.run(create_resource, values)
    import_cafe(importer)
    assert [resource.id for resource in importer.publish_resources()] == [row.id]


def test_a_renamed_health_centre_keeps_its_id(importer):
    others = [
        build_sergas_row(identifier=f"{index}/85/B", kind="Farmacias", lat=42.5 + index / 100)
        for index in range(10)
    ]
    first = importer.import_resource(importer.write_csv("a.csv", [build_sergas_row(), *others]))
    renamed_row = build_sergas_row(name="CENTRO SAUDE ARCA")
    second = importer.import_resource(importer.write_csv("a.csv", [renamed_row, *others]))
    assert (second.id, second.name) == (first.id, {"gl": "Centro de saúde Arca"})
