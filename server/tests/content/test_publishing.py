import datetime as dt
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from tests.content.builders import build_first_stage, build_resource
from vieiro.content.models import PackageRow
from vieiro.content.publishing import publish_content_package
from vieiro.errors import InvalidInputError, NotFoundError
from vieiro.geo.track import decode_track

SURVEYED_POINTS = [(42.8, -7.60, 400), (42.8, -7.58, 460), (42.8, -7.56, 430)]


def test_route_counts_the_main_line_only(guide):
    [route] = guide.load_and_publish().routes
    assert (route.from_name, route.to_name, route.length_km) == ("Alba", "Deza", 14.0)
    assert route.stage_ids == ["coast-1", "coast-2"]


def test_stage_without_a_track_is_approximate_and_keeps_the_catalog_km_marks(guide):
    stage = guide.load_and_publish().stages[0]
    assert stage.track_quality == "approximate"
    assert [village.km for village in stage.villages] == [0, 1.0, 3.4]


def test_approximate_profile_is_sampled_every_100_m_between_the_villages(guide):
    elevations_m = guide.load_and_publish().stages[0].elevations_m
    assert (len(elevations_m), elevations_m[5], elevations_m[10]) == (35, 425, 450)


def test_stage_without_known_elevations_has_no_profile(guide):
    assert guide.load_and_publish().stages[1].elevations_m == []


def test_published_vertices_are_at_most_100_m_apart(guide):
    track = decode_track(guide.load_and_publish().stages[1].geometry)
    assert np.diff(track.distances_m).max() <= 100


def test_imported_track_replaces_the_measured_figures(guide):
    guide.store_track(SURVEYED_POINTS)
    stage = guide.load_and_publish().stages[0]
    assert (stage.track_quality, stage.track_km) == ("surveyed", 3.26)
    assert (stage.ascent_m, stage.descent_m, stage.max_elevation_m) == (60, 30, 460)


def test_official_length_outranks_the_imported_track(guide):
    guide.store_track(SURVEYED_POINTS)
    stage = guide.load_and_publish().stages[0]
    assert (stage.km, stage.km_source) == (3.5, "official")


def test_stage_without_an_official_length_is_labelled_measured(guide):
    guide.files.write("stages/coast-1.yaml", build_first_stage(official={}))
    guide.store_track(SURVEYED_POINTS)
    stage = guide.load_and_publish().stages[0]
    assert (stage.km, stage.km_source) == (3.3, "measured")


def test_villages_are_projected_onto_the_imported_track(guide):
    guide.store_track(SURVEYED_POINTS)
    assert [village.km for village in guide.load_and_publish().stages[0].villages] == [
        0,
        0.82,
        3.26,
    ]


def test_start_marks_follow_the_imported_lengths_on_variants_too(guide):
    guide.store_track(SURVEYED_POINTS)
    assert [stage.start_km for stage in guide.load_and_publish().stages] == [0, 3.26, 3.26]


def test_track_without_elevations_keeps_the_catalog_climb(guide):
    guide.store_track([(42.8, -7.60, np.nan), (42.8, -7.56, np.nan)])
    stage = guide.load_and_publish().stages[0]
    assert (stage.track_quality, stage.ascent_m, stage.elevations_m[0]) == ("surveyed", 100, 400)


def test_duration_is_labelled_official_or_estimated(guide):
    stages = guide.load_and_publish().stages[:2]
    durations = [(stage.duration_min, stage.duration_source) for stage in stages]
    assert durations == [(55, "estimated"), (150, "official")]


def test_boat_stage_gets_no_walking_estimate(guide):
    guide.files.write("stages/coast-1.yaml", build_first_stage(mode="boat"))
    assert guide.load_and_publish().stages[0].duration_min is None


def test_resource_within_2_km_of_the_line_but_not_of_its_vertices_is_placed(guide):
    guide.store_track([(42.8, -7.60, 400), (42.8, -7.56, 400)])
    guide.resources = [build_resource(lat=42.815, lng=-7.58)]
    [placement] = guide.load_and_publish().resources[0].placements
    assert (placement.stage_id, placement.distance_from_track_m) == ("coast-1", 1668)


def test_km_mark_on_an_approximate_line_is_interpolated_between_the_villages(guide):
    guide.resources = [build_resource(lat=42.8, lng=-7.595)]
    [placement] = guide.load_and_publish().resources[0].placements
    assert placement.distance_along_route_km == 0.5


def test_public_holidays_are_galician_and_cover_two_years(guide):
    public_holidays = guide.load_and_publish().public_holidays
    assert {day.year for day in public_holidays} == {2027, 2028}
    assert dt.date(2027, 5, 17) in public_holidays


def test_public_holiday_on_a_sunday_is_listed(guide):
    assert dt.date(2027, 7, 25) in guide.load_and_publish().public_holidays


def test_unchanged_content_publishes_no_new_version(guide, clock):
    guide.load_and_publish()
    clock.advance(hours=1)
    guide.load()
    publication = guide.run(publish_content_package)
    assert (publication.package.version, publication.is_new) == (1, False)


def test_new_version_leaves_the_earlier_archive_unchanged(guide, database):
    guide.load()
    first_archive = guide.run(publish_content_package).package.archive
    guide.resources = []
    assert guide.load_and_publish().version == 2
    with database.begin_transaction() as session:
        assert session.get(PackageRow, 1).archive == first_archive


def test_concurrent_publications_create_one_version(guide):
    guide.load()
    with ThreadPoolExecutor(3) as executor:
        assert list(executor.map(lambda _: guide.publish().version, range(3))) == [1, 1, 1]


def test_empty_database_cannot_be_published(guide):
    with pytest.raises(InvalidInputError, match="run `vieiro load-catalog`"):
        guide.publish()


def test_reversed_track_blocks_publishing_and_names_the_stage(guide):
    guide.store_track(SURVEYED_POINTS[::-1])
    with pytest.raises(InvalidInputError, match=r"coast-1: the track starts 3\.3 km from Alba"):
        guide.load_and_publish()


def test_resource_without_a_credited_source_blocks_publishing(guide):
    guide.resources = [build_resource(source_ids=["rumour"])]
    with pytest.raises(InvalidInputError, match="cafe-alba: source rumour has no licence"):
        guide.load_and_publish()


def test_restoring_publishes_the_earlier_content_as_a_new_version(guide):
    guide.load_and_publish()
    guide.resources = []
    guide.load_and_publish()
    package = guide.restore(1)
    assert (package.version, [item.id for item in package.resources]) == (3, ["cafe-alba"])


def test_restoring_an_unknown_version_fails(guide):
    with pytest.raises(NotFoundError, match="version=7"):
        guide.restore(7)
