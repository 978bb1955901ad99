"""Checks the descriptions that the repository ships."""

import re
from collections import Counter
from typing import get_args

import pytest

from vieiro.catalog.reader import CATALOG_DIRECTORY
from vieiro.schemas import Language

MIN_STAGE_WORD_COUNT = 70
MAX_STAGE_WORD_COUNT = 120
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+")
PHONE_PRICE_OR_TIME = re.compile(r"\d{3} ?\d{3} ?\d{3}|€|\d:\d\d")

pytestmark = pytest.mark.parametrize("language", get_args(Language))


@pytest.fixture
def distinct_stages(guidebook):
    """The stages that have their own text file, which excludes stages with same_as."""
    stage_ids = {path.stem for path in (CATALOG_DIRECTORY / "texts" / "stages").iterdir()}
    return [stage for stage in guidebook.stages if stage.id in stage_ids]


@pytest.fixture
def sights(guidebook):
    return [resource for resource in guidebook.resources if resource.type == "attraction"]


def test_every_route_has_an_introduction(guidebook, language):
    assert [route.id for route in guidebook.routes if not route.description.get(language)] == []


def test_every_route_has_practical_notes(guidebook, language):
    assert [route.id for route in guidebook.routes if not route.notes.get(language)] == []


def test_every_sight_has_a_description(sights, language):
    assert [sight.id for sight in sights if not sight.description.get(language)] == []


def test_every_stage_has_a_description_of_70_to_120_words(guidebook, language):
    word_counts = {
        stage.id: len(stage.description.get(language, "").split()) for stage in guidebook.stages
    }

    out_of_range = {
        stage_id: word_count
        for stage_id, word_count in word_counts.items()
        if not MIN_STAGE_WORD_COUNT <= word_count <= MAX_STAGE_WORD_COUNT
    }

    assert out_of_range == {}


def test_no_sentence_appears_in_two_stages(distinct_stages, language):
    sentence_counts = Counter(
        sentence
        for stage in distinct_stages
        for sentence in SENTENCE_BOUNDARY.split(stage.description[language])
    )

    assert [sentence for sentence, count in sentence_counts.items() if count > 1] == []


def test_no_description_repeats_another_language(guidebook, sights, language):
    untranslated_ids = [
        entry.id
        for entry in [*guidebook.routes, *guidebook.stages, *sights]
        if list(entry.description.values()).count(entry.description[language]) > 1
    ]

    assert untranslated_ids == []


def test_no_text_states_a_phone_number_price_or_time(guidebook, sights, language):
    texts = [
        *(entry.description for entry in [*guidebook.routes, *guidebook.stages, *sights]),
        *(route.notes for route in guidebook.routes),
    ]

    assert [text[language] for text in texts if PHONE_PRICE_OR_TIME.search(text[language])] == []
