import pytest

from vieiro.content.schemas import Season
from vieiro.resources.seasons import parse_season


@pytest.mark.parametrize(
    ("text", "start", "end"),
    [
        ("01/03–31/10", "03-01", "10-31"),
        ("00/03–00/11", "03-01", "11-30"),
        ("?/03–15/11", "03-01", "11-15"),
        ("22/12–31/10", "12-22", "10-31"),
        ("Todo el año", "01-01", "12-31"),
        ("Nov-Feb", "11-01", "02-29"),
        ("Mar 15 - Oct 12", "03-15", "10-12"),
        ("Dec 24-26", "12-24", "12-26"),
        ("Dec 25", "12-25", "12-25"),
    ],
)
def test_a_season_becomes_a_month_day_range(text, start, end):
    assert parse_season(text) == Season(start=start, end=end)


@pytest.mark.parametrize("text", ["", "verano", "03/01-10/31", "31/04-31/10"])
def test_other_text_is_no_season(text):
    assert parse_season(text) is None
