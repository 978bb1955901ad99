from vieiro.geo.elevation import compute_climb, sample_elevations
from vieiro.geo.track import Track


def test_noise_of_two_metres_is_no_ascent():
    assert compute_climb([400, 402] * 50 + [400]) == (0, 0)


def test_a_slope_in_one_metre_steps_counts_in_full():
    assert compute_climb(range(400, 501)) == (100, 0)


def test_descent_is_summed_separately():
    assert compute_climb([400, 450, 420, 430]) == (60, 30)


def test_samples_are_evenly_spaced_along_the_track():
    track = Track.from_points([(42.80, -7.6, 400), (42.81, -7.6, 500), (42.84, -7.6, 200)])
    assert sample_elevations(track, 5) == [400, 500, 400, 300, 200]


def test_a_track_without_elevations_has_no_samples():
    assert sample_elevations(Track.from_points([(42.80, -7.6), (42.81, -7.6)]), 5) == []
