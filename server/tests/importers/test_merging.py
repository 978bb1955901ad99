import pytest

from tests.content.builders import build_resource
from tests.importers.source_rows import build_reat_row, build_shop, build_waypoint


def test_both_spellings_of_an_openstreetmap_id_are_one_place(importer):
    importer.write_geojson("shops.geojson", [build_shop("n1", "Café Sol")])
    importer.write_geojson(
        "services.geojson", [build_waypoint("node/1", name="Lúa", subtype="cafe")]
    )
    assert sorted(importer.import_resource().source_ids) == ["open-pilgrimages", "osm"]


def test_the_register_gives_the_facts_and_the_map_gives_the_name_and_position(importer):
    importer.write_csv("reat.csv", [build_reat_row(denominacion="O MUIÑO", plazas="12")])
    waypoint = build_waypoint(name="Hotel O Muíño", subtype="hotel", capacity=30, lat=42.803)
    importer.write_geojson("lodging.geojson", [waypoint])
    resource = importer.import_resource()
    assert (resource.category, resource.bed_count) == ("guesthouse", 12)
    assert (resource.name, resource.lat) == ({"gl": "Hotel O Muíño"}, 42.803)


def test_the_report_counts_a_row_that_joined_a_known_place(importer):
    importer.run(importer.write_csv("reat.csv", [build_reat_row()]))
    waypoints = [build_waypoint("node/1", name="O Muiño"), build_waypoint("node/2", name="Lúa")]
    report = importer.run_file(importer.write_geojson("lodging.geojson", waypoints))
    assert (report.added_count, report.merged_count) == (2, 1)


def test_a_node_and_its_building_are_one_place(importer):
    shops = [build_shop("n1"), build_shop("w2", lat=42.8011)]
    assert importer.run(importer.write_geojson("shops.geojson", shops)).resource_count == 1


@pytest.mark.parametrize(
    "other_shop",
    [
        build_shop("n2", "Café Lúa"),
        build_shop("n2", "Café Sol II"),
        build_shop("n2", "Café Sol", lat=42.803),
        build_shop("n2", "Café Sol", tag="shop=convenience"),
    ],
    ids=["other name", "numbered name", "other branch", "other trade"],
)
def test_distinct_neighbours_stay_apart(importer, other_shop):
    path = importer.write_geojson("shops.geojson", [build_shop("n1", "Café Sol"), other_shop])
    assert importer.run(path).resource_count == 2


def test_a_hostel_and_a_guesthouse_of_one_house_are_both_listed(importer):
    rows = [build_reat_row(), build_reat_row(signatura="H-LU-2", tipo="ALBERGUES TURÍSTICOS")]
    assert importer.run(importer.write_csv("reat.csv", rows)).resource_count == 2


@pytest.mark.parametrize(
    ("registered_name", "signposted_name"),
    [("HOSPEDERIA VIA LUCIS", "Casa Diocesana Via Lucis"), ("PARADOR DE ALBA", "Parador Nacional")],
)
def test_a_generic_word_does_not_tell_two_lodgings_apart(
    importer, registered_name, signposted_name
):
    importer.write_csv("reat.csv", [build_reat_row(denominacion=registered_name)])
    importer.write_geojson("lodging.geojson", [build_waypoint(name=signposted_name, lat=42.8015)])
    assert importer.run().resource_count == 1


@pytest.mark.parametrize(("name", "expected"), [("Casa O Muíño", 1), ("Casa Valiña", 2)])
def test_distant_lodgings_with_one_phone_merge_only_if_named_alike(importer, name, expected):
    importer.write_csv("reat.csv", [build_reat_row(telefono="982000001")])
    waypoint = build_waypoint(name=name, lat=42.812, contact={"phone": "982000001"})
    importer.write_geojson("lodging.geojson", [waypoint])
    assert importer.run().resource_count == expected


def test_a_catalog_resource_keeps_its_id_and_name_and_gains_missing_fields(importer, guide):
    guide.resources = [build_resource(external_ids=["osm:node/1"])]
    guide.load()
    importer.write_geojson(
        "shops.geojson", [build_shop(name="Bar Rosa", web="https://example.org")]
    )
    resource = importer.import_resource()
    assert (resource.id, resource.name) == ("cafe-alba", {"gl": "Café Alba"})
    assert (resource.website, resource.aliases) == ("https://example.org", ["Bar Rosa"])


def test_two_catalog_resources_never_merge(guide):
    guide.resources = [build_resource(id="cafe-alba"), build_resource(id="cafe-alba-2")]
    assert len(guide.load_and_publish().resources) == 2


def test_a_resource_that_leaves_the_catalog_is_no_longer_published(guide):
    guide.resources = [build_resource()]
    guide.load()
    guide.resources = []
    assert guide.load_and_publish().resources == []


def test_an_id_survives_a_later_source_with_a_higher_priority(importer):
    first = importer.import_resource(
        importer.write_geojson("a.geojson", [build_waypoint(name="O Muiño")])
    )
    second = importer.import_resource(importer.write_csv("reat.csv", [build_reat_row()]))
    assert second.id == first.id
