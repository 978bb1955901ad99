import pytest

from tests.catalog.builders import build_stage, build_village

START = build_village("Alba", 0)
END = build_village("Cea", 9)


def test_official_length_is_shown_and_measured_length_scales_the_marks(files):
    stage = files.read_stage("coast-1")

    assert (stage.km, stage.km_source, stage.track_km) == (10.5, "official", 9.0)


def test_measured_length_is_shown_without_an_official_one(files):
    files.write("stages/coast-1.yaml", build_stage(official={}))

    stage = files.read_stage("coast-1")

    assert (stage.km, stage.km_source) == (9.0, "measured")


def test_duration_is_estimated_from_length_and_ascent(files):
    files.write("stages/coast-1.yaml", build_stage(official={}))

    stage = files.read_stage("coast-1")

    assert (stage.duration_min, stage.duration_source) == (150, "estimated")


def test_boat_stage_has_no_estimated_duration(files):
    files.write("stages/coast-1.yaml", build_stage(mode="boat", official={}))

    assert files.read_stage("coast-1").duration_min is None


def test_unmeasured_stage_has_no_ascent_or_profile(files):
    villages = [START | {"elevation_m": 400}, END | {"elevation_m": 600}]
    files.write(
        "stages/coast-1.yaml", build_stage(official={"km": 9}, measured=None, villages=villages)
    )

    stage = files.read_stage("coast-1")

    assert (stage.ascent_m, stage.approximate_profile) == (None, [])


def test_approximate_line_passes_through_waypoints_in_km_order(files):
    waypoint = {"km": 2, "lat": 42.9, "lng": -7.7}
    files.write("stages/coast-1.yaml", build_stage(villages=[START, END], waypoints=[waypoint]))

    line = files.read_stage("coast-1").approximate_line

    assert line == [(42.8, -7.6), (42.9, -7.7), (42.8, -7.6)]


def test_shared_stage_takes_the_description_of_the_defining_stage(files):
    files.write("stages/coast-2.yaml", {"same_as": "coast-1"})
    files.write("texts/stages/coast-1.yaml", {"description": {"en": "Flat"}})

    assert files.read_stage("coast-2").description == {"en": "Flat"}


def test_shared_stage_replaces_the_official_figures_as_a_whole(files):
    files.write("stages/coast-2.yaml", {"same_as": "coast-1", "official": {"duration_min": 200}})

    stage = files.read_stage("coast-2")

    assert (stage.duration_min, stage.difficulty) == (200, None)


def test_shared_stage_that_joins_later_shifts_the_km_marks(files):
    measured = build_stage()["measured"] | {"km": 8.8}
    files.write(
        "stages/coast-2.yaml", {"same_as": "coast-1", "joins_at_km": 0.2, "measured": measured}
    )

    assert [village.km for village in files.read_stage("coast-2").villages] == [0, 3.8, 8.8]


@pytest.mark.parametrize(
    ("document", "expected_error"),
    [
        ({"same_as": "coast-9"}, "same_as: unknown id coast-9"),
        (build_stage(vilages=[]), "vilages: Extra inputs are not permitted"),
        (build_stage(official={"km": "10,5"}), "official.km: Input should be a valid number"),
        (build_stage(official={}, measured=None), "official.km or measured.km is required"),
        (build_stage(villages=[START, END | {"lat": -7.6}]), "villages.1.lat: Input should be"),
        (build_stage(villages=[START, END | {"km": 8}]), "end at km=9.0"),
        (
            build_stage(villages=[START, build_village("Brea", 12), END]),
            "villages: km=9.0 of Cea is out of order",
        ),
        (
            build_stage(villages=[START, END | {"municipality_id": "99999"}]),
            "villages.1.municipality_id: unknown id 99999",
        ),
        (
            build_stage(waypoints=[{"km": 12, "lat": 42.8, "lng": -7.6}]),
            "waypoints: km=12.0 is not before km=9.0",
        ),
        (
            build_stage(track_slices=[{"track_id": "A", "from_km": 5, "to_km": 2}]),
            "track_slices.0: Value error, to_km=2.0 is not greater than from_km=5.0",
        ),
    ],
)
def test_malformed_stage_names_its_file_and_field(files, document, expected_error):
    files.write("stages/coast-2.yaml", document)

    error = files.read_error()

    assert error.startswith("stages/coast-2.yaml: ")
    assert expected_error in error


def test_yaml_syntax_error_names_its_file_and_line(files):
    (files.directory / "stages/coast-1.yaml").write_text("mode: foot\nofficial: km: 3\n")

    error = files.read_error()

    assert error.startswith("stages/coast-1.yaml: ")
    assert "line 2" in error
