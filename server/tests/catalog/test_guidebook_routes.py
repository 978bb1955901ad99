"""Checks the routes and stages that the repository ships."""

from itertools import pairwise

from vieiro.geo.distance import haversine_m


def test_guidebook_has_the_eight_routes_with_their_main_lines(guidebook):
    assert [(route.id, len(route.stage_ids), route.length_km) for route in guidebook.routes] == [
        ("french", 8, 154.9),
        ("fisterra-muxia", 5, 118.8),
        ("silver", 9, 222.8),
        ("portuguese", 6, 119.6),
        ("primitive", 8, 166.8),
        ("northern", 8, 190.7),
        ("arousa-ulla", 3, 55.2),
        ("winter", 9, 239.2),
    ]


def test_each_stage_starts_in_the_town_where_the_previous_one_ends(guidebook):
    stages = {stage.id: stage for stage in guidebook.stages}
    walks = [walk for route in guidebook.routes for walk in [route, *route.variants]]

    discontinuities = [
        (previous_id, stage_id)
        for walk in walks
        for previous_id, stage_id in pairwise(walk.stage_ids)
        if stages[previous_id].to_name != stages[stage_id].from_name
    ]

    # The Abres variant meets the main line in Mondoñedo, partway through northern-2.
    assert discontinuities == [("northern-abres-1", "northern-2")]


def test_villages_are_no_further_apart_than_their_km_marks_allow(guidebook):
    tolerance_km = 0.5

    misplaced_villages = [
        (stage.id, village.name)
        for stage in guidebook.stages
        for previous, village in pairwise(stage.villages)
        if haversine_m((previous.lat, previous.lng), (village.lat, village.lng)) / 1000
        > village.km - previous.km + tolerance_km
    ]

    assert misplaced_villages == []


def test_only_villages_outside_galicia_lack_a_municipality(guidebook):
    villages = [village for stage in guidebook.stages for village in stage.villages]

    assert {village.name for village in villages if village.municipality_id is None} == {
        "Lubián",
        "Las Médulas",
        "Puente de Domingo Flórez",
    }


def test_only_verin_to_xinzo_has_no_track(guidebook):
    assert [stage.id for stage in guidebook.stages if not stage.track_slices] == ["silver-verin-2"]
