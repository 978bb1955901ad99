import pytest
from typer.testing import CliRunner

from tests.importers.builders import build_kml
from vieiro.cli import app

pytestmark = pytest.mark.usefixtures("cli_environment")


def run_import(*arguments):
    return CliRunner().invoke(app, ["import", *map(str, arguments)])


def test_the_report_counts_rows_and_lists_skipped_files(tmp_path):
    (tmp_path / "east.kml").write_text(build_kml())
    (tmp_path / "index.csv").write_text("file\neast.kml\n")
    lines = run_import(tmp_path).output.splitlines()
    assert lines[1].split() == ["1", "0", "0", "0", "0", "0", "0", "Track", "(east.kml)"]
    assert lines[2] == "Skipped index.csv: no importer knows its columns"


def test_a_dry_run_says_that_nothing_was_stored(tmp_path):
    (tmp_path / "east.kml").write_text(build_kml())
    assert run_import(tmp_path, "--dry-run").output.endswith("Dry run: nothing was stored.\n")


def test_a_missing_path_is_one_error_line(tmp_path):
    result = run_import(tmp_path / "absent")
    assert result.exit_code == 1
    assert result.output == f"Error: {tmp_path / 'absent'}: no such file or directory\n"
