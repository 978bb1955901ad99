import pytest

from vieiro.resources.phones import parse_phones


@pytest.mark.parametrize(
    "text",
    [
        "982 000 001 / 600 000 002",
        "982000001;600000002",
        "+34 982 00 00 01, 600-000-002",
        "982000001 - 600000002",
        "Tel. 982 000 001 y 600 000 002",
    ],
)
def test_two_numbers_in_one_field_are_both_read(text):
    assert parse_phones(text) == ["+34982000001", "+34600000002"]


def test_an_emergency_number_gets_no_country_code():
    assert parse_phones("112") == ["112"]


def test_a_foreign_number_keeps_its_country_code():
    assert parse_phones("+351 276 000 001") == ["+351276000001"]


@pytest.mark.parametrize("text", ["", "0", "98200", "sin teléfono"])
def test_text_without_a_valid_number_gives_none(text):
    assert parse_phones(text) == []


@pytest.mark.parametrize("text", ["982,000,172", "982.000.172", "982000172 / 173"])
def test_three_digits_of_a_longer_number_are_not_a_short_number(text):
    assert parse_phones(text) == ["+34982000172"]
