"""The report of an import."""

from pydantic import Field

from vieiro.schemas import ApiModel


class RejectedRow(ApiModel):
    location: str = Field(description="For example `line 12` or `feature 3`.")
    reason: str


class FileReport(ApiModel):
    file_name: str
    format_name: str
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    merged_count: int = Field(default=0, description="Added rows that joined a known place.")
    retired_count: int = Field(default=0, description="Stored rows that left a newer edition.")
    ignored_count: int = Field(default=0, description="Rows of no use to a pilgrim.")
    rejected_rows: list[RejectedRow] = Field(default_factory=list)
    warnings: list[str] = Field(default_factory=list)


class SkippedFile(ApiModel):
    file_name: str
    reason: str


class ImportReport(ApiModel):
    dry_run: bool
    files: list[FileReport]
    skipped_files: list[SkippedFile]
    stage_count: int
    surveyed_stage_count: int
    resource_count: int = Field(description="Stored places, whether or not near a stage.")
