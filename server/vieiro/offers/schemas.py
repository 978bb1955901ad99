import datetime as dt
from typing import Self

from pydantic import Field, model_validator

from vieiro.content.fields import LocalizedProse, LocalizedTitle
from vieiro.schemas import ApiModel, Latitude, LocalizedText, Longitude, ShortText


class OfferFields(ApiModel):
    """What an editor may set. Both dates are inclusive, in Europe/Madrid."""

    resource_id: ShortText
    title: LocalizedTitle
    text: LocalizedProse
    valid_from: dt.date
    valid_to: dt.date

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if self.valid_to < self.valid_from:
            raise ValueError(f"validTo={self.valid_to} is before validFrom={self.valid_from}")
        return self


class Offer(OfferFields):
    """Carries its business's name and position, which the installed package may lack."""

    id: str
    updated_at: dt.datetime
    resource_name: LocalizedText = Field(description="The business's name.")
    town: str | None = None
    lat: Latitude
    lng: Longitude
