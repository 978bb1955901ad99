"""What an editor may change in a route or a stage."""

from typing import Annotated

from pydantic import AfterValidator, Field

from vieiro.content import vocabulary
from vieiro.content.corrections import EditableFields
from vieiro.schemas import Language, LocalizedText, LongText, PlaceName, ShortText


def drop_blank_translations(text: LocalizedText) -> LocalizedText:
    return {language: translation for language, translation in text.items() if translation}


def require_fallback_language(text: LocalizedText) -> LocalizedText:
    if "es" not in text and "gl" not in text:
        raise ValueError("a text in es or gl is required, because the other languages fall back")
    return text


LocalizedProse = Annotated[dict[Language, LongText], AfterValidator(drop_blank_translations)]
LocalizedTitle = Annotated[
    dict[Language, ShortText],
    AfterValidator(drop_blank_translations),
    AfterValidator(require_fallback_language),
]


class RouteFields(EditableFields):
    name: LocalizedTitle
    description: LocalizedProse
    notes: LocalizedProse
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    official: bool
    reversible: bool


class StageFields(EditableFields):
    from_name: PlaceName
    to_name: PlaceName
    description: LocalizedProse
    official_km: float | None = Field(gt=0, le=200, description="Null shows the measured length.")
    official_duration_min: int | None = Field(gt=0, le=1440, description="Null shows an estimate.")
    difficulty: vocabulary.Difficulty | None
