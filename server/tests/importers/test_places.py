import osmium
import pytest

from tests.importers.source_rows import build_boundary, build_feature, build_shop, build_waypoint
from vieiro.content.schemas import Season
from vieiro.importers.errors import ImportFailedError

EXTRACT = """<osm version="0.6">
<node id="1" lat="42.801" lon="-7.581"><tag k="amenity" v="drinking_water"/></node>
<node id="2" lat="42.801" lon="-7.59">
  <tag k="amenity" v="drinking_water"/><tag k="access" v="private"/></node>
<node id="3" lat="42.802" lon="-7.572"/><node id="4" lat="42.802" lon="-7.570"/>
<node id="5" lat="42.804" lon="-7.570"/><node id="6" lat="42.804" lon="-7.572"/>
<way id="7"><nd ref="3"/><nd ref="4"/><nd ref="5"/><nd ref="6"/><nd ref="3"/>
  <tag k="tourism" v="hostel"/><tag k="name" v="Albergue Sol"/><tag k="capacity" v="20"/>
  <tag k="contact:phone" v="+34 600 000 001"/><tag k="internet_access" v="wlan"/></way>
<way id="8"><nd ref="3"/><nd ref="4"/><nd ref="5"/><nd ref="6"/><nd ref="3"/></way>
<relation id="9"><member type="way" ref="8" role="outer"/><tag k="type" v="multipolygon"/>
  <tag k="tourism" v="museum"/><tag k="name" v="Museo do Pan"/></relation>
</osm>"""


def write_pbf(importer):
    xml_path = importer.write("galicia.osm", EXTRACT)
    pbf_path = importer.directory / "galicia-latest.osm.pbf"
    with osmium.SimpleWriter(pbf_path) as writer:
        for item in osmium.FileProcessor(xml_path):
            writer.add(item)
    return pbf_path


def test_an_extract_gives_public_nodes_ways_and_multipolygons(importer):
    importer.run(write_pbf(importer))
    positions = {item.category: (item.lat, item.lng) for item in importer.publish_resources()}
    assert positions == {
        "water": (42.801, -7.581),
        "private_hostel": (42.803, -7.571),
        "museum": (42.803, -7.571),
    }


def test_an_extract_gives_a_hostel_its_phone_beds_and_facilities(importer):
    importer.run(importer.write("galicia.osm", EXTRACT))
    [hostel] = [item for item in importer.publish_resources() if item.type == "hostel"]
    assert (hostel.phone, hostel.bed_count, hostel.facilities) == ("+34600000001", 20, ["wifi"])


@pytest.mark.parametrize(
    ("name", "content"),
    [("a.osm.pbf", "<html>"), ("a.osm", '<!DOCTYPE osm [<!ENTITY a "1">]><osm version="0.6"/>')],
)
def test_a_broken_extract_is_refused(importer, name, content):
    with pytest.raises(ImportFailedError, match="not a valid OpenStreetMap extract"):
        importer.run(importer.write(name, content))


def test_a_shop_of_no_use_to_a_pilgrim_is_ignored(importer):
    path = importer.write_geojson("shops.geojson", [build_shop(tag="shop=car")])
    assert importer.run_file(path).ignored_count == 1


def test_parsed_hours_are_published_as_a_schedule_only(importer):
    importer.write_geojson("shops.geojson", [build_shop(hours="Mo-Sa 09:00-14:00")])
    resource = importer.import_resource()
    assert (resource.schedule[0].days, resource.opening_hours) == ([0, 1, 2, 3, 4, 5], {})


def test_hours_that_do_not_parse_keep_their_text(importer):
    importer.write_geojson("shops.geojson", [build_shop(hours="Abre con cita")])
    resource = importer.import_resource()
    assert (resource.schedule, resource.opening_hours) == (None, {"es": "Abre con cita"})


@pytest.mark.parametrize(
    ("text", "expected"),
    [("www.example.org", "https://www.example.org"), ("javascript:go()", None)],
)
def test_a_website_is_an_http_address_or_absent(importer, text, expected):
    importer.write_geojson("shops.geojson", [build_shop(web=text)])
    assert importer.import_resource().website == expected


def test_unnamed_means_no_name(importer):
    importer.write_geojson("services.geojson", [build_waypoint(name="Unnamed", subtype="fountain")])
    assert importer.import_resource().name == {}


def test_open_months_across_new_year_become_one_season(importer):
    waypoint = build_waypoint(seasonalAvailability={"openMonths": [1, 11, 12]})
    importer.write_geojson("lodging.geojson", [waypoint])
    assert importer.import_resource().season == Season(start="11-01", end="01-31")


def test_a_generalised_monument_has_an_approximate_position(importer):
    properties = {
        "id": "BIC.1",
        "nome": "Petróglifo",
        "interese": "ARQ",
        "localizacion_xeneralizada": True,
    }
    importer.write_geojson("patrimonio.geojson", [build_feature(properties)])
    resource = importer.import_resource()
    assert (resource.category, resource.approximate_position) == ("archaeological_site", True)


def test_a_station_is_a_train_amenity(importer):
    station = build_feature({"id": "1", "nome": "Virxe Do Mar", "servizos_dia": 4})
    importer.write_geojson("tren.geojson", [station])
    resource = importer.import_resource()
    assert (resource.category, resource.name) == ("train", {"gl": "Virxe do Mar"})


def test_a_place_within_2_km_of_the_line_is_placed_on_the_stage(importer):
    importer.write_geojson("shops.geojson", [build_shop(lat=42.815, lng=-7.59)])
    [placement] = importer.import_resource().placements
    assert placement.stage_id == "coast-1"
    assert placement.distance_from_track_m == 1668
    assert placement.distance_along_route_km == pytest.approx(1.0, abs=0.02)


def test_a_place_beyond_2_km_is_not_published(importer):
    importer.run(importer.write_geojson("shops.geojson", [build_shop(lat=42.819)]))
    assert importer.publish_resources() == []


@pytest.mark.parametrize(("lat", "expected"), [(42.801, "Brea"), (42.815, "Sarria")])
def test_the_town_is_a_close_village_or_else_the_municipality(importer, lat, expected):
    importer.write_geojson("concellos.geojson", [build_boundary("27057", "Sarria", -7.7, -7.5)])
    importer.write_geojson("shops.geojson", [build_shop(lat=lat, lng=-7.59)])
    assert importer.import_resource().town == expected


def test_a_boundary_is_published_only_where_a_stage_passes(importer, guide):
    boundaries = [
        build_boundary("27057", "Sarria", -7.7, -7.5),
        build_boundary("15066", "O Pino", -8.4, -8.3),
    ]
    importer.run(importer.write_geojson("concellos.geojson", boundaries))
    municipalities = guide.load_and_publish().municipalities
    assert {item.name: bool(item.boundary) for item in municipalities} == {
        "O Pino": False,
        "Sarria": True,
    }
