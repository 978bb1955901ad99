import numpy as np
import pytest

from vieiro.geo.distance import haversine_m
from vieiro.geo.track import (
    Track,
    decode_track,
    densify_track,
    encode_track,
    simplify_track,
    slice_track,
)

NORTHWARD_TRACK = Track.from_points([(42.80, -7.6, 400), (42.81, -7.6, 500), (42.82, -7.6, 400)])


def test_one_degree_of_latitude_measures_111_km():
    assert haversine_m((42, -8), (43, -8)) == pytest.approx(111_195, abs=1)


def test_a_slice_has_the_requested_length():
    assert slice_track(NORTHWARD_TRACK, 500, 1500).length_m == pytest.approx(1000)


def test_a_slice_interpolates_its_end_elevations():
    elevations_m = slice_track(NORTHWARD_TRACK, 556, 1668).elevations_m
    assert elevations_m.round().tolist() == [450, 500, 450]


def test_densifying_limits_the_vertex_spacing():
    assert np.diff(densify_track(NORTHWARD_TRACK, 100).distances_m).max() <= 100


def test_densifying_keeps_the_length():
    assert densify_track(NORTHWARD_TRACK, 100).length_m == pytest.approx(2223.9, abs=0.1)


def test_simplifying_drops_a_collinear_vertex():
    coordinates = simplify_track(NORTHWARD_TRACK, 10).coordinates
    assert coordinates.round(5).tolist() == [[42.8, -7.6], [42.82, -7.6]]


def test_an_encoded_track_decodes_to_the_same_coordinates():
    coordinates = decode_track(encode_track(NORTHWARD_TRACK)).coordinates
    assert coordinates.tolist() == [[42.8, -7.6], [42.81, -7.6], [42.82, -7.6]]
