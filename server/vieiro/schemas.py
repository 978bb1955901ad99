"""Base model and field types that every API schema shares."""

import datetime as dt
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

Language = Literal["gl", "es", "en", "de", "fr", "it", "pt"]
LocalizedText = dict[Language, str]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


# PostgreSQL cannot store U+0000 in text.
NO_NULL_CHARACTER = r"^[^\x00]*$"

ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=NO_NULL_CHARACTER)
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=5000, pattern=NO_NULL_CHARACTER)
]
PlaceName = Annotated[ShortText, Field(min_length=1)]


def convert_to_utc(timestamp: dt.datetime) -> dt.datetime:
    if not dt.MINYEAR < timestamp.year < dt.MAXYEAR:
        raise ValueError(f"year={timestamp.year} is out of range")
    return timestamp.astimezone(dt.UTC)


UtcTimestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


class ApiModel(BaseModel):
    """Uses snake_case attributes in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        # A ValidationError that reaches a log must not quote a diary or a token.
        hide_input_in_errors=True,
    )
