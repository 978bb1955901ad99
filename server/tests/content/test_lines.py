from vieiro.content.lines import project_villages
from vieiro.content.schemas import Village
from vieiro.geo.track import Track


def project_km_marks(track_points, marks):
    villages = [Village(name="Alba", lat=42.8, lng=lng, km=km) for km, lng in marks]
    return [village.km for village in project_villages(villages, Track.from_points(track_points))]


def test_village_that_the_track_passes_twice_gets_the_pass_near_its_catalog_mark():
    out_and_back = [(42.8, -7.60), (42.8, -7.56), (42.8, -7.60)]
    assert project_km_marks(out_and_back, [(0, -7.60), (5.6, -7.59), (6.5, -7.60)]) == [
        0,
        5.71,
        6.53,
    ]


def test_km_marks_never_decrease():
    marks = [(0, -7.60), (1.5, -7.58), (1.6, -7.585), (3.3, -7.56)]
    assert project_km_marks([(42.8, -7.60), (42.8, -7.56)], marks) == [0, 1.63, 1.63, 3.26]
