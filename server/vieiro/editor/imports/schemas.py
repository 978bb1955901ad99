import datetime as dt
import uuid
from typing import Literal

from vieiro.importers.schemas import ImportReport
from vieiro.schemas import ApiModel

# checking (the dry run) leads to checked, and applying to applied. Either can lead to failed.
ImportStatus = Literal["checking", "checked", "applying", "applied", "failed"]


class ImportProgress(ApiModel):
    step: str
    finished_count: int
    step_count: int


class ImportJobSummary(ApiModel):
    id: uuid.UUID
    status: ImportStatus
    file_names: list[str]
    created_at: dt.datetime


class ImportJob(ImportJobSummary):
    report: ImportReport | None
    error: str | None
    progress: ImportProgress | None = None
