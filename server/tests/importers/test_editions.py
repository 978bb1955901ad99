import pytest

from tests.importers.source_rows import build_reat_row, build_reat_rows

ROWS = build_reat_rows(20)
NEW_ROW = build_reat_row(signatura="H-LU-999", denominacion="NOVA", longitud="-7,57")


def import_edition(importer, rows, date=None):
    title = f"Fecha de referencia: {date}\n" if date else ""
    return importer.run_file(importer.write_csv("reat.csv", rows, title))


@pytest.fixture(autouse=True)
def october_edition(importer):
    import_edition(importer, ROWS, "2020-10-01")


def test_importing_again_reports_no_change(importer):
    report = import_edition(importer, ROWS, "2020-10-01")
    assert (report.added_count, report.updated_count, report.unchanged_count) == (0, 0, 20)


def test_importing_an_undated_copy_publishes_no_new_version(importer, guide):
    guide.publish()
    import_edition(importer, ROWS)
    assert guide.publish().version == 1


def test_a_changed_row_updates_its_resource_under_the_same_id(importer):
    ids = {item.id for item in importer.publish_resources()}
    import_edition(importer, [ROWS[0] | {"denominacion": "OUTRA"}, *ROWS[1:]], "2020-11-01")
    assert {item.id for item in importer.publish_resources()} == ids
    assert importer.publish_names()[0] == "Outra"


def test_a_row_that_left_a_newer_edition_is_retired(importer):
    assert import_edition(importer, ROWS[1:], "2020-11-01").retired_count == 1
    assert "Pouso 0" not in importer.publish_names()


def test_a_row_that_returns_regains_its_id(importer):
    ids = {item.id for item in importer.publish_resources()}
    import_edition(importer, ROWS[1:], "2020-11-01")
    import_edition(importer, ROWS, "2020-12-01")
    assert {item.id for item in importer.publish_resources()} == ids


@pytest.mark.parametrize(
    ("rows", "date"),
    [
        ([*ROWS[:5], NEW_ROW], "2020-11-01"),
        (ROWS[:19], "2020-10-01"),
        (ROWS[:19], None),
        ([ROWS[0] | {"latitud": "0"}, *ROWS[1:]], "2020-11-01"),
    ],
    ids=["newer sample", "cut copy", "undated cut copy", "rejected row"],
)
def test_a_partial_file_retires_nothing(importer, rows, date):
    assert import_edition(importer, rows, date).retired_count == 0


def test_a_download_that_stops_inside_a_row_retires_nothing(importer):
    path = importer.write_csv("reat.csv", ROWS, "Fecha de referencia: 2020-11-01\n")
    path.write_bytes(path.read_bytes()[:-40])
    assert importer.run_file(path).retired_count == 0


def test_an_older_edition_is_left_out_with_a_warning(importer):
    report = import_edition(importer, [*ROWS, NEW_ROW], "2020-09-01")
    assert report.added_count == 0
    assert report.warnings == [
        "the file is older than the imported data of 2020-10-01 and was not stored"
    ]


def test_a_dry_run_counts_changes_and_stores_none(importer):
    report = importer.run(importer.write_csv("reat.csv", [NEW_ROW]), dry_run=True)
    assert report.resource_count == 21
    assert len(importer.publish_resources()) == 20
