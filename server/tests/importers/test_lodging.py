import datetime as dt
import json

import pytest

from tests.importers.source_rows import (
    build_feature,
    build_official_hostel_row,
    build_reat_row,
    build_waypoint,
)
from vieiro.content.schemas import Season
from vieiro.importers.sources.addresses import clean_address
from vieiro.resources.models import RecordRow

TITLE = "Directorio de alojamientos \n Fecha de referencia: 2026-10-01 \n Área \n \n \n"
GALICIAN_COLUMNS = {
    "signatura": "sinatura",
    "longitud": "lonxitude",
    "latitud": "latitude",
    "municipio": "concello",
    "plazas": "prazas",
    "direccion": "enderezo",
}


def test_a_directory_row_becomes_a_properly_spelled_resource(importer):
    importer.write_csv("reat.csv", [build_reat_row(telefono="982 000 001 / 600 000 002")], TITLE)
    resource = importer.import_resource()
    assert (resource.name, resource.category) == ({"gl": "Pensión O Muiño"}, "guesthouse")
    assert (resource.lat, resource.lng, resource.address) == (42.801, -7.58, "Rúa Maior, 4")
    assert (resource.phone, resource.other_phones) == ("+34982000001", ["+34600000002"])


def test_a_resource_keeps_its_source_licence_and_date(importer, guide):
    importer.run(importer.write_csv("reat.csv", [build_reat_row()], TITLE))
    package = guide.publish()
    [source] = [
        source for source in package.sources if source.id in package.resources[0].source_ids
    ]
    assert (source.id, source.licence, source.date) == (
        "reat",
        "CC BY-SA 4.0",
        dt.date(2026, 10, 1),
    )


def test_the_galician_edition_gives_the_same_records(importer):
    row = build_reat_row()
    importer.run(importer.write_csv("esp.csv", [row]))
    galician_row = {GALICIAN_COLUMNS.get(column, column): value for column, value in row.items()}
    assert importer.run_file(importer.write_csv("gal.csv", [galician_row])).unchanged_count == 1


def test_zero_beds_means_unknown(importer):
    importer.write_csv("reat.csv", [build_reat_row(plazas="0")])
    assert importer.import_resource().bed_count is None


@pytest.mark.parametrize("kind", ["VIVIENDAS DE USO TURÍSTICO", "Vivenda turística"])
def test_a_private_home_is_not_stored(importer, kind):
    assert (
        importer.run(importer.write_csv("reat.csv", [build_reat_row(tipo=kind)])).resource_count
        == 0
    )


def test_the_promotional_email_is_not_stored(importer, guide):
    importer.run(importer.write_csv("reat.csv", [build_reat_row()]))
    record = guide.get_row(RecordRow, ("reat-directory", "H-LU-000001"))
    assert "owner@example.org" not in json.dumps(record.fields)


def test_a_row_with_an_extra_field_is_rejected_without_its_content(importer):
    path = importer.write_csv("reat.csv", [build_reat_row()], TITLE)
    with path.open("a") as file:
        file.write("H-LU-2;00000000T;SOL;;PENSIONES;;8;-7,5;42,8;;;;ALBA\n")
    [row] = importer.run_file(path).rejected_rows
    assert (row.location, row.reason) == ("line 8", "the row has 13 fields and the header has 12")


def test_an_official_hostel_is_published_far_from_every_stage(importer):
    rows = [build_official_hostel_row(latitud="43,4"), build_reat_row(latitud="43,5")]
    importer.write_csv("reat.csv", rows)
    resource = importer.import_resource()
    assert (resource.category, resource.official, resource.placements) == (
        "public_hostel",
        True,
        [],
    )


def test_an_official_hostel_has_one_identity_in_the_directory_and_the_map(importer):
    importer.write_csv("reat.csv", [build_official_hostel_row(latitud="42,815")])
    properties = {
        "signatura": None,
        "nome": "XUNTA",
        "tipoloxia": "Albergue",
        "especialidade": "XACOBEO",
    }
    feature_id = "sen-signatura-alba-albergue-de-peregrinos-de-alba"
    importer.write_geojson("map.geojson", [build_feature(properties, feature_id=feature_id)])
    assert importer.run().resource_count == 1


def test_a_link_beats_the_nearest_hostel(importer):
    importer.write_csv("reat.csv", [build_official_hostel_row()])
    neighbour = build_waypoint("node/1", contact={"phone": "600000001"})
    linked = build_waypoint("node/2", name="Xunta", lat=42.803, contact={"phone": "600000002"})
    importer.write_geojson("lodging.geojson", [neighbour, linked])
    link = {
        "reat_feature_id": "sen-signatura-alba-albergue-de-peregrinos-de-alba",
        "osm_id": "node/2",
    }
    importer.write_csv("links.csv", [link])
    importer.run()
    phones = {resource.official: resource.phone for resource in importer.publish_resources()}
    assert phones == {True: "+34600000002", False: "+34600000001"}


def test_a_registered_hostel_that_mappers_mark_closed_is_reported_closed(importer):
    importer.write_csv("reat.csv", [build_official_hostel_row()])
    importer.write_geojson("lodging.geojson", [build_waypoint(host="public", closed=True)])
    assert importer.import_resource().reported_closed is True


def test_the_contact_list_does_not_make_a_hostel_official(importer):
    properties = {"n": "Escola", "g": "aloxa", "t": "Xacobeo", "c": "Alba", "reat": ""}
    importer.write_geojson("contacts.geojson", [build_feature(properties)])
    assert importer.import_resource().official is False


def test_the_hostel_list_adds_admission_hours_and_a_season(importer):
    importer.write_csv("reat.csv", [build_reat_row(tipo="ALBERGUES TURÍSTICOS")])
    hostel = {
        "id_reat": "H-LU-000001",
        "nombre": "O Muiño",
        "red_xunta": 0,
        "lat": 42.81,
        "lon": -7.58,
        "horario_admision": "13:00–22:00",
        "apertura": "00/03–00/10",
    }
    importer.write("albergues.json", json.dumps({"generado": "2026-11-25", "albergues": [hostel]}))
    resource = importer.import_resource()
    assert resource.season == Season(start="03-01", end="10-31")
    assert resource.schedule[0].intervals[0].end_min == 1320


@pytest.mark.parametrize(
    ("last_day", "expected"), [("2000-02-05", None), ("2100-02-05", True), ("", True)]
)
def test_a_hostel_is_reported_closed_until_its_closure_has_ended(importer, last_day, expected):
    hostel = {"id_reat": "H-LU-1", "nombre": "O Muiño", "red_xunta": 0, "lat": 42.81, "lon": -7.58}
    closure = {"cierre_desde": "1999-10-05", "cierre_hasta": last_day}
    importer.write("albergues.json", json.dumps({"albergues": [hostel | closure]}))
    assert importer.import_resource().reported_closed is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("CALLE CONCELLO (DO) 013", "RUA DO CONCELLO 13"),
        ("CALLE RUA CALDE S/N", "RUA CALDE"),
        ("URBANIZACION URBANIZACION SOL 17", "URBANIZACION SOL 17"),
        ("CALDEIRERIA (DA), Nº 2", "CALDEIRERIA, 2"),
        ("R/CALEXA, 92", "RUA CALEXA, 92"),
        (" Nº 92", "VENTOSA, 92"),
        (", S/N", "VENTOSA"),
    ],
)
def test_a_register_address_is_rewritten_as_signposted(text, expected):
    assert clean_address(text, hamlet="Ventosa") == expected
