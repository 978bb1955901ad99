import io
import zipfile

import pytest

from tests.content.builders import build_first_stage
from tests.importers.builders import build_kml
from vieiro.importers.errors import ImportFailedError
from vieiro.importers.tracks.service import get_track_id

GPX = """<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk>
<trkseg><trkpt lat="42.8" lon="-7.60"><ele>400</ele></trkpt>
<trkpt lat="42.8" lon="-7.58"><ele>480</ele></trkpt></trkseg>
<trkseg><trkpt lat="42.8" lon="-7.58"><ele>480</ele></trkpt>
<trkpt lat="42.8" lon="-7.56"><ele>450</ele></trkpt></trkseg></trk></gpx>"""


def build_kmz(kml):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("doc.kml", kml)
    return output.getvalue()


def publish_first_stage(guide):
    return guide.publish().stages[0]


def load_slices(guide, *slices):
    guide.files.write("stages/coast-1.yaml", build_first_stage(track_slices=list(slices)))
    guide.load()


@pytest.fixture
def two_part_stage(guide):
    load_slices(
        guide,
        {"track_id": "west", "from_km": 0, "to_km": 1.632},
        {"track_id": "east", "from_km": 0, "to_km": 1.632},
    )


@pytest.mark.parametrize(
    ("name", "content"),
    [("east.kml", build_kml()), ("east.KMZ", build_kmz(build_kml())), ("east.gpx", GPX)],
    ids=["kml", "kmz", "gpx"],
)
def test_an_imported_track_gives_the_stage_its_length_and_climb(importer, guide, name, content):
    importer.run(importer.write(name, content))
    stage = publish_first_stage(guide)
    assert stage.track_quality == "surveyed"
    assert (stage.track_km, stage.ascent_m, stage.descent_m) == (3.26, 80, 30)


def test_a_reversed_slice_is_measured_from_the_far_end(importer, guide):
    load_slices(guide, {"track_id": "east", "from_km": 0, "to_km": 3.263, "reversed": True})
    importer.run(importer.write("east.kml", build_kml("-7.5,42.8,0 -7.56,42.8,450 -7.6,42.8,400")))
    elevations_m = publish_first_stage(guide).elevations_m
    assert (elevations_m[0], elevations_m[-1]) == (400, 450)


def test_a_track_that_runs_the_wrong_way_is_refused(importer):
    with pytest.raises(ImportFailedError, match=r"east\.kml: .* would start 3\.3 km from Alba"):
        importer.run(importer.write("east.kml", build_kml("-7.56,42.8 -7.6,42.8")))


def test_a_stage_stays_approximate_while_one_of_its_tracks_is_missing(importer, two_part_stage):
    report = importer.run(importer.write("west.kml", build_kml("-7.60,42.8 -7.58,42.8")))
    assert report.surveyed_stage_count == 0


def test_the_tracks_of_a_stage_may_arrive_in_separate_imports(importer, guide, two_part_stage):
    importer.run(importer.write("west.kml", build_kml("-7.60,42.8 -7.58,42.8")))
    importer.run(importer.write("east.kml", build_kml("-7.58,42.8 -7.56,42.8")))
    assert publish_first_stage(guide).track_quality == "surveyed"


def test_tracks_that_do_not_meet_are_refused(importer, two_part_stage):
    importer.run(importer.write("west.kml", build_kml("-7.60,42.8 -7.58,42.8")))
    with pytest.raises(ImportFailedError, match=r"east\.kml: .* starts 1632 m from"):
        importer.run(importer.write("east.kml", build_kml("-7.56,42.8 -7.58,42.8")))


def test_loading_the_catalog_again_keeps_the_tracks(importer, guide):
    importer.run(importer.write("east.kml", build_kml()))
    assert guide.load_and_publish().stages[0].track_quality == "surveyed"


def test_implausible_elevations_give_way_to_the_catalogs_climb(importer, guide):
    importer.run(importer.write("east.kml", build_kml("-7.6,42.8,-226.99 -7.56,42.8,-226.99")))
    assert publish_first_stage(guide).ascent_m == 100


def test_a_dry_run_reports_the_track_and_stores_nothing(importer, guide):
    report = importer.run(importer.write("east.kml", build_kml()), dry_run=True)
    assert report.surveyed_stage_count == 1
    assert publish_first_stage(guide).track_quality == "approximate"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_kml("-7.6,42.8 -7.5,north"), "coordinates: 'north -7.5' is not a latitude"),
        (build_kml("-7.6,42.8 -7.5,nan"), "coordinates: 'nan -7.5' is not a latitude"),
        (build_kml("-7.6,42.8"), "coordinates: the file has no line"),
        (build_kml("-7.6,42.8 0,0 -7.56,42.8"), "coordinates: point 2 is 4819 km from"),
        (build_kml("42.8,-7.6 42.8,-7.56"), "coordinates: the track lies outside Galicia"),
        (build_kml("-7.6,42.8 -7.59,42.8"), "track east: coordinates: the line is 0.82 km long"),
        (build_kml()[:-20], "the file is not valid XML"),
        ('<!DOCTYPE kml [<!ENTITY a "1">]><kml>&a;</kml>', "XML entity declarations"),
    ],
)
def test_a_malformed_track_names_its_file_and_field(importer, content, expected_message):
    with pytest.raises(ImportFailedError) as error:
        importer.run(importer.write("east.kml", content))
    assert error.value.detail.startswith(f"east.kml: {expected_message}")


def test_one_malformed_track_leaves_the_rest_of_the_directory_unstored(importer, guide):
    importer.write("east.kml", build_kml())
    importer.write("west.kml", build_kml("broken"))
    with pytest.raises(ImportFailedError):
        importer.run()
    assert publish_first_stage(guide).track_quality == "approximate"


def test_a_track_that_is_too_short_does_not_replace_the_stored_one(importer, guide):
    importer.run(importer.write("east.kml", build_kml()))
    with pytest.raises(ImportFailedError):
        importer.run(importer.write("east.kml", build_kml("-7.6,42.8 -7.59,42.8")))
    assert publish_first_stage(guide).track_km == 3.26


def test_two_files_of_one_track_are_refused(importer):
    importer.write("east.kml", build_kml())
    importer.write("east.gpx", GPX)
    with pytest.raises(ImportFailedError, match=r"east\.kml: track east is also in east\.gpx"):
        importer.run()


def test_an_archive_that_expands_beyond_the_limit_is_refused(importer):
    with pytest.raises(ImportFailedError, match=r"expands to 21\.0 MB; the limit is 20 MB"):
        importer.run(importer.write("east.kmz", build_kmz(" " * 21_000_000)))


def test_a_file_that_no_importer_knows_is_listed_as_skipped(importer):
    importer.write("east.kml", build_kml())
    importer.write("notes.md", "Downloaded in May")
    importer.write("index.csv", "file,length_km\neast.kml,3.26\n")
    assert [file.file_name for file in importer.run().skipped_files] == ["index.csv", "notes.md"]


@pytest.mark.parametrize("file_stem", ["ES01c_26a_o_cebreiro-triacastela", "es01c-26a (1)"])
def test_the_track_id_is_the_start_of_the_file_name(file_stem):
    assert get_track_id(file_stem) == "ES01c_26a"
