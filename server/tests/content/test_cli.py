import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from tests.content.builders import build_first_stage
from vieiro.cli import app
from vieiro.content.models import RouteRow

pytestmark = pytest.mark.usefixtures("cli_environment")


def run_command(*arguments):
    return CliRunner().invoke(app, [str(argument) for argument in arguments])


def test_shipped_catalog_is_served_after_loading_and_publishing(client):
    assert run_command("load-catalog").output.startswith("Loaded 8 routes, 65 stages")
    assert run_command("publish").output.startswith("Published version 1")
    assert len(client.get("/content/routes").json()["routes"]) == 8


def test_publishing_twice_says_that_nothing_changed(guide):
    run_command("load-catalog", guide.files.directory)
    run_command("publish")
    assert run_command("publish").output.startswith("Nothing changed since version 1")


def test_malformed_catalog_names_its_file_and_field_and_changes_nothing(guide):
    guide.files.write("stages/coast-1.yaml", build_first_stage(mode="horse"))
    result = run_command("load-catalog", guide.files.directory)
    assert result.exit_code == 1
    assert "coast-1.yaml: mode:" in result.output
    assert guide.get_row(RouteRow, "coast") is None


def test_restoring_an_unknown_version_prints_one_line():
    result = run_command("restore", 9)
    assert result.output == "Error: Content package version=9 does not exist\n"


def test_missing_database_names_the_setting(monkeypatch, database_url):
    url = make_url(database_url)
    missing_url = url.set(database=f"{url.database}_missing")
    monkeypatch.setenv("DATABASE_URL", missing_url.render_as_string(hide_password=False))
    result = run_command("publish")
    assert (result.exit_code, "DATABASE_URL is unavailable" in result.output) == (1, True)


def test_malformed_database_url_prints_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "vieiro")
    assert run_command("publish").output.startswith("Error: DATABASE_URL is not a URL")
