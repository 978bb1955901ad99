"""Checks the resources that the repository ships."""

from collections import Counter

import pytest

from vieiro.geo.distance import haversine_m
from vieiro.resources.categories import CARE_CATEGORIES


def get_nearest_distance_m(origin, resources):
    positions = [(resource.lat, resource.lng) for resource in resources]
    return haversine_m((origin.lat, origin.lng), positions).min()


@pytest.fixture
def official_hostels(guidebook):
    return [item for item in guidebook.resources if item.type == "hostel" and item.official]


def test_guidebook_has_every_official_hostel(official_hostels):
    assert len(official_hostels) == 78


def test_official_hostels_have_beds_hours_rules_and_a_dated_price(official_hostels):
    incomplete_ids = [
        hostel.id
        for hostel in official_hostels
        if not (hostel.bed_count and hostel.schedule and hostel.rules and hostel.price_date)
    ]

    assert incomplete_ids == []


def test_hostels_that_a_source_reports_closed_are_marked(official_hostels):
    assert {hostel.id for hostel in official_hostels if hostel.reported_closed} == {
        "albergue-de-calvor",
        "albergue-de-barbadelo",
        "albergue-de-ferrol",
        "albergue-casa-da-pescaderia",
    }


def test_guidebook_has_every_public_emergency_department(guidebook):
    assert Counter(item.category for item in guidebook.resources)["emergency_department"] == 14


def test_every_care_resource_has_a_phone_and_an_address(guidebook):
    resources = [item for item in guidebook.resources if item.category in CARE_CATEGORIES]

    assert [item.id for item in resources if not (item.phone and item.address)] == []


def test_every_stage_town_has_an_out_of_hours_point_within_20_km(guidebook):
    points = [item for item in guidebook.resources if item.category == "out_of_hours"]
    towns = [stage.villages[index] for stage in guidebook.stages for index in (0, -1)]

    assert {town.name for town in towns if get_nearest_distance_m(town, points) > 20_000} == set()


def test_no_publisher_record_is_restated_twice(guidebook):
    counts = Counter(item_id for item in guidebook.resources for item_id in item.external_ids)

    assert [external_id for external_id, count in counts.items() if count > 1] == []


def test_no_name_is_in_upper_case(guidebook):
    assert [item.id for item in guidebook.resources if item.name["gl"].isupper()] == []
