import datetime as dt

import pytest

from tests.catalog.builders import build_resource, build_source


def read_resource(files, **fields):
    files.write("resources/places.yaml", {"resources": [build_resource(**fields)]})
    return files.read().resources[0]


def test_type_follows_from_the_category(files):
    assert read_resource(files, category="out_of_hours").type == "emergency"


def test_first_phone_is_the_main_one(files):
    resource = read_resource(files, phones=["+34982000001", "+34600000002"])

    assert (resource.phone, resource.other_phones) == ("+34982000001", ["+34600000002"])


def test_opening_hours_become_a_schedule(files):
    resource = read_resource(files, opening_hours="Sa-Su 13:00-22:00")

    assert [rule.model_dump() for rule in resource.schedule] == [
        {"days": [5, 6], "intervals": [{"start_min": 780, "end_min": 1320}], "season": None}
    ]


def test_resource_has_the_date_of_its_first_source(files):
    files.write("sources.yaml", [build_source(), build_source(id="blog", date="2027-01-05")])

    resource = read_resource(files, source_ids=["survey", "blog"])

    assert resource.updated_at == dt.datetime(2026, 11, 1, tzinfo=dt.UTC)


def test_entry_overrides_the_defaults_of_its_file(files):
    entries = [build_resource(id="inn"), build_resource(id="pazo", price_eur=40)]
    files.write("resources/places.yaml", {"defaults": {"price_eur": 10}, "resources": entries})

    assert [resource.price_eur for resource in files.read().resources] == [10, 40]


def test_description_comes_from_the_sight_texts(files):
    files.write("texts/sights/coast.yaml", {"inn": {"en": "Old"}})

    assert read_resource(files).description == {"en": "Old"}


def test_text_for_an_unknown_sight_is_an_error(files):
    files.write("texts/sights/coast.yaml", {"tower": {"en": "Old"}})

    assert files.read_error() == "texts/sights/coast.yaml: tower: unknown id tower"


def test_id_is_unique_across_files(files):
    files.write("resources/a.yaml", {"resources": [build_resource()]})
    files.write("resources/b.yaml", {"resources": [build_resource()]})

    assert files.read_error() == "resources/b.yaml: resources.inn.id: duplicate id inn"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"category": "palace"}, "category"),
        ({"phones": ["982 000 001"]}, "phones.0"),
        ({"opening_hours": "mornings"}, "opening_hours"),
        ({"source_ids": ["blog"]}, "source_ids"),
        ({"source_ids": []}, "source_ids"),
        ({"lng": 7.6}, "lng"),
        ({"website": "javascript:alert(1)"}, "website"),
    ],
)
def test_malformed_resource_names_its_file_and_field(files, fields, expected_field):
    files.write("resources/places.yaml", {"resources": [build_resource(**fields)]})

    assert files.read_error().startswith(f"resources/places.yaml: resources.inn.{expected_field}: ")
