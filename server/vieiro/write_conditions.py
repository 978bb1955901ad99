"""Detects conflicts between devices that write the same row, and repeated requests."""

from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field

from vieiro.errors import ConflictError
from vieiro.schemas import ApiModel

MAX_COUNTER = 2**31 - 1

Counter = Annotated[int, Field(ge=0, le=MAX_COUNTER)]


class WriteCondition(ApiModel):
    """Detects conflicts between devices. Without baseRevision the last write wins."""

    base_revision: Counter | None = Field(
        default=None, description="The revision that the change was made to; 0 for a new row."
    )
    device_id: UUID | None = None
    device_revision: Counter | None = Field(
        default=None, description="Increases with each edit of the row on that device."
    )


class SyncedRow(Protocol):
    @property
    def id(self) -> str: ...
    @property
    def revision(self) -> int: ...
    @property
    def device_id(self) -> str | None: ...
    @property
    def device_revision(self) -> int | None: ...


def is_same_device(row: SyncedRow, condition: WriteCondition) -> bool:
    return condition.device_id is not None and row.device_id == str(condition.device_id)


def is_already_applied(row: SyncedRow, condition: WriteCondition) -> bool:
    """True for a repeated request, and for one that a later edit of its device has overtaken."""
    return (
        is_same_device(row, condition)
        and condition.device_revision is not None
        and condition.device_revision <= (row.device_revision or 0)
    )


def check_base_revision(row: SyncedRow, condition: WriteCondition) -> None:
    # A device that lost the response to its own write has a stale base, but no conflict.
    if condition.base_revision in (None, row.revision) or is_same_device(row, condition):
        return
    raise ConflictError(
        f"id={row.id} is at revision={row.revision}, not baseRevision={condition.base_revision}"
    )
