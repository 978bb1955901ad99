import json

from typer.testing import CliRunner

from tests.catalog.builders import build_resource, build_source
from vieiro.catalog.bundle import BUNDLED_CONTENT_PATH, serialize_bundled_content
from vieiro.cli import app


def test_file_in_the_app_matches_the_catalog(tmp_path):
    output_path = tmp_path / "emergency.json"

    CliRunner().invoke(app, ["export-bundled-content", "--output", str(output_path)])

    is_current = output_path.read_bytes() == BUNDLED_CONTENT_PATH.read_bytes()
    assert is_current, f"{BUNDLED_CONTENT_PATH.name} is stale; run `vieiro export-bundled-content`"


def test_bundle_holds_only_care_resources_and_their_sources(files):
    files.write("sources.yaml", [build_source(), build_source(id="health")])
    centre = build_resource(id="centre", category="health_centre", source_ids=["health"])
    files.write("resources/all.yaml", {"resources": [build_resource(), centre]})

    content = json.loads(serialize_bundled_content(files.read()))

    assert [resource["id"] for resource in content["resources"]] == ["centre"]
    assert [source["id"] for source in content["sources"]] == ["health"]


def test_bundled_resource_has_the_package_format(files):
    centre = build_resource(category="health_centre", external_ids=["sergas:1"])
    files.write("resources/all.yaml", {"resources": [centre]})

    content = json.loads(serialize_bundled_content(files.read()))

    assert content["resources"] == [
        {
            "id": "inn",
            "type": "health",
            "category": "health_centre",
            "name": {"gl": "Inn"},
            "description": {},
            "lat": 42.8,
            "lng": -7.6,
            "address": "",
            "openingHours": {},
            "facilities": [],
            "photoUrls": [],
            "official": False,
            "updatedAt": "2026-11-01T00:00:00Z",
            "sourceIds": ["survey"],
            "placements": [],
            "town": "Alba",
        }
    ]


def test_export_into_a_missing_directory_prints_an_error(tmp_path):
    output_path = tmp_path / "missing" / "emergency.json"

    result = CliRunner().invoke(app, ["export-bundled-content", "--output", str(output_path)])

    assert result.exit_code == 1
    assert "No such file or directory" in result.output
