import pytest

from vieiro.geo.index import TrackIndex
from vieiro.geo.track import Track

INDEX = TrackIndex({"stage": Track.from_points([(42.80, -7.60), (42.80, -7.56)])})


def test_a_position_near_the_line_but_far_from_both_vertices_is_found():
    [[projection]] = INDEX.find_nearby_tracks([(42.815, -7.58)], 2000)
    assert projection.distance_from_track_m == pytest.approx(1668, abs=2)
    assert projection.distance_along_m == pytest.approx(1632, abs=15)


def test_a_position_just_beyond_the_limit_is_not_found():
    assert INDEX.find_nearby_tracks([(42.8181, -7.58)], 2000) == [[]]


def test_no_positions_give_no_results():
    assert INDEX.find_nearby_tracks([], 2000) == []
