"""The values that sources and editors state about a resource."""

import datetime as dt
from dataclasses import dataclass
from typing import Any, Literal

from pydantic import ConfigDict, Field

from vieiro.content import vocabulary
from vieiro.content.schemas import ScheduleRule, Season
from vieiro.schemas import ApiModel, Latitude, LocalizedText, Longitude

# Who wrote a record: the catalog or an editor, an official register, a third party's copy of a
# register, or mappers on the ground.
Authority = Literal["curated", "register", "secondary", "survey"]


class ResourceFields(ApiModel):
    """What one source says about a place, or the merge of several. None means not stated."""

    model_config = ConfigDict(extra="forbid")

    category: vocabulary.ResourceCategory
    lat: Latitude
    lng: Longitude
    approximate_position: bool | None = None
    name: LocalizedText | None = None
    aliases: list[str] | None = None
    description: LocalizedText | None = None
    address: str | None = None
    town: str | None = None
    phones: list[str] | None = None
    website: str | None = None
    opening_hours: LocalizedText | None = None
    schedule: list[ScheduleRule] | None = None
    season: Season | None = None
    facilities: list[vocabulary.Facility] | None = None
    rules: list[vocabulary.HostelRule] | None = None
    bed_count: int | None = Field(default=None, gt=0)
    price_eur: float | None = Field(default=None, ge=0, allow_inf_nan=False)
    price_date: dt.date | None = None
    official: bool | None = None
    reported_closed: bool | None = None
    closed_until: dt.date | None = Field(default=None, description="The closure's last day.")

    @property
    def signposted_name(self) -> str:
        return next(iter(self.name.values())) if self.name else ""

    def is_closed_on(self, date: dt.date) -> bool:
        has_reopened = self.closed_until is not None and self.closed_until < date
        return bool(self.reported_closed) and not has_reopened

    def to_json(self) -> dict[str, Any]:
        return self.model_dump(mode="json", exclude_none=True)


@dataclass(frozen=True, slots=True)
class Dataset:
    """One series of files from a source. A newer file of the series updates its records."""

    id: str
    authority: Authority


@dataclass(frozen=True, slots=True)
class Record:
    """One row of a dataset.

    `key` is unique within the dataset. Records that share an item of `external_ids`, such as
    `osm:node/123`, describe the same place. `fixed_id` forces the id of the merged resource.
    """

    key: str
    fields: ResourceFields
    source_ids: tuple[str, ...]
    date: dt.date
    external_ids: tuple[str, ...] = ()
    fixed_id: str | None = None
