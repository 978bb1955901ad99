import json

import pytest

from tests.importers.source_rows import build_boundary, build_feature, build_sergas_row, build_shop
from vieiro.resources.models import RecordRow

HOSPITALS = "Hospitales y centros de especialidades"


def build_pharmacy_row(**values):
    pharmacy = {"kind": "Farmacias", "urgent": "", "identifier": "C-355-F", "name": "C-355-F"}
    return build_sergas_row(**pharmacy | values)


def build_hospital_row(**values):
    hospital = {"kind": HOSPITALS, "urgent": "Sí", "ownership": "Público", "name": "HOSPITAL SOL"}
    return build_sergas_row(**hospital | values)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("CENTRO SAUDE PINO (O)", "Centro de saúde O Pino"),
        ("CENTRO SAUDE A GUDIÑA", "Centro de saúde A Gudiña"),
        ("CENTRO SAUDE DODRO", "Centro de saúde Dodro"),
        ("CONSULTORIO URDILDE", "Consultorio Urdilde"),
        ("PAC+USM EDIFICIO H. CLINICO", "PAC Hospital Clínico"),
    ],
)
def test_a_centre_is_named_as_on_its_sign(importer, name, expected):
    importer.write_csv("sergas.csv", [build_sergas_row(name=name)])
    assert importer.import_resource().name == {"gl": expected}


def test_a_place_name_regains_its_accent_from_the_municipalities(importer):
    importer.write_geojson("concellos.geojson", [build_boundary("15006", "Arzúa", -7.7, -7.5)])
    importer.write_csv("sergas.csv", [build_sergas_row(name="CENTRO SAUDE ARZUA")])
    assert importer.import_resource().name == {"gl": "Centro de saúde Arzúa"}


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (build_sergas_row(), ("health", "health_centre")),
        (build_sergas_row(urgent="Sí"), ("emergency", "out_of_hours")),
        (build_pharmacy_row(), ("health", "pharmacy")),
        (build_hospital_row(), ("emergency", "emergency_department")),
        (build_hospital_row(urgent="No"), ("health", "hospital")),
        (build_hospital_row(ownership="Privado"), ("health", "hospital")),
        (build_hospital_row(centre="HOSPITAIS DE SAUDE MENTAL"), ("health", "hospital")),
    ],
)
def test_only_public_general_care_is_an_emergency_service(importer, row, expected):
    importer.write_csv("sergas.csv", [row])
    resource = importer.import_resource()
    assert (resource.type, resource.category) == expected


def test_two_sites_with_one_identifier_are_two_resources(importer):
    annex = build_hospital_row(name="HOSPITAL LUA", urgent="No", lat=42.802)
    importer.run(importer.write_csv("sergas.csv", [build_hospital_row(), annex]))
    assert importer.publish_names() == ["Hospital Lua", "Hospital Sol"]


def test_a_far_health_centre_is_published_but_a_far_pharmacy_is_not(importer):
    importer.write_csv("sergas.csv", [build_sergas_row(lat=43.3), build_pharmacy_row(lat=43.3)])
    assert importer.import_resource().category == "health_centre"


def test_a_pharmacy_is_not_named_by_its_licence_code(importer):
    importer.write_csv("sergas.csv", [build_pharmacy_row()])
    assert importer.import_resource().name == {}


def test_a_pharmacy_owner_is_not_stored(importer, guide):
    importer.run(importer.write_csv("sergas.csv", [build_pharmacy_row()]))
    record = guide.get_row(RecordRow, ("sergas", "C-355-F c 355 f"))
    assert "APELIDO" not in json.dumps(record.fields)


@pytest.mark.parametrize(
    ("mapped_name", "expected"),
    [("Farmacia Central", {"gl": "Farmacia Central"}), ("Farmacia Lda. Nome Apelido", {})],
)
def test_a_pharmacy_takes_its_mapped_name_unless_that_names_a_person(
    importer, mapped_name, expected
):
    importer.write_csv("sergas.csv", [build_pharmacy_row()])
    shop = build_shop(name=mapped_name, tag="amenity=pharmacy", lat=42.8015)
    importer.write_geojson("shops.geojson", [shop])
    assert importer.import_resource().name == expected


def test_impossible_coordinates_reject_the_row_with_its_line_number(importer):
    rows = [build_sergas_row(), build_pharmacy_row(lat=2585005, lng=13867)]
    [row] = importer.run_file(importer.write_csv("sergas.csv", rows)).rejected_rows
    assert row.location == "line 3"
    assert row.reason == "latitude=2585005.0, longitude=13867.0 is outside Galicia"


def test_a_position_far_from_the_stated_municipality_is_approximate(importer):
    importer.write_geojson("concellos.geojson", [build_boundary("15066", "O Pino", -8.4, -8.3)])
    importer.write_csv("sergas.csv", [build_sergas_row()])
    resource = importer.import_resource()
    assert (resource.town, resource.approximate_position) == ("O Pino", True)


def test_only_defibrillators_that_a_passer_by_can_reach_are_kept(importer):
    devices = [("Pavillón", "Outros"), ("Vehículo policía", "Outros"), ("Nave", "Empresa privada")]
    features = [
        build_feature({"id": name, "ubicacion": name, "tipo": kind}) for name, kind in devices
    ]
    importer.write_geojson("aed.geojson", features)
    resource = importer.import_resource()
    assert (resource.name, resource.type) == ({"gl": "Pavillón"}, "emergency")
