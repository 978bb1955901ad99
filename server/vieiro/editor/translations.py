"""Finds the languages that a record still lacks."""

from typing import get_args

from vieiro.schemas import Language, LocalizedText

LANGUAGES: tuple[Language, ...] = get_args(Language)


def list_missing_languages(*texts: LocalizedText | None) -> list[Language]:
    """A text that is empty in every language has nothing to translate, and is ignored."""
    written_texts = [text for text in texts if text]
    return [code for code in LANGUAGES if any(not text.get(code) for text in written_texts)]
