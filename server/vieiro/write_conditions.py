"""Detects conflicts between devices that write the same row, and repeated requests."""

from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field

from vieiro.errors import ConflictError, GoneError
from vieiro.schemas import ApiModel

MAX_COUNTER = 2**31 - 1
MAX_SUPERSEDED_DEVICE_COUNT = 10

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
    id: str
    revision: int
    is_deleted: bool
    device_id: str | None
    device_revision: int | None
    superseded_revisions: dict[str, int] | None


def is_same_device(row: SyncedRow, condition: WriteCondition) -> bool:
    return condition.device_id is not None and row.device_id == str(condition.device_id)


def is_already_applied(row: SyncedRow, condition: WriteCondition) -> bool:
    """True for a repeated request, and for one that a later edit of its device has overtaken."""
    return (
        is_same_device(row, condition)
        and condition.device_revision is not None
        and condition.device_revision <= (row.device_revision or 0)
    )


def get_rejection_code(row: SyncedRow, condition: WriteCondition) -> str | None:
    """Tells a device that repeats an applied write that a later one has replaced it."""
    applied_revision = (row.superseded_revisions or {}).get(str(condition.device_id))
    if applied_revision is None or condition.device_revision is None:
        return None
    return "superseded" if condition.device_revision <= applied_revision else None


def check_base_revision(row: SyncedRow, condition: WriteCondition) -> None:
    # A device that lost the response to its own write has a stale base, but no conflict.
    if condition.base_revision in (None, row.revision) or is_same_device(row, condition):
        return
    raise ConflictError(
        f"id={row.id} is at revision={row.revision}, not baseRevision={condition.base_revision}",
        code=get_rejection_code(row, condition),
    )


def should_apply_write(row: SyncedRow, condition: WriteCondition, has_same_content: bool) -> bool:
    """False if the write changes nothing. Raises if the row is deleted or the write conflicts."""
    if row.is_deleted:
        raise GoneError(f"id={row.id} was deleted", code=get_rejection_code(row, condition))
    if is_already_applied(row, condition):
        return False
    if has_same_content:
        return is_same_device(row, condition)
    check_base_revision(row, condition)
    return True


def record_writer(row: SyncedRow, condition: WriteCondition) -> None:
    """Stores the device that writes the next revision, and remembers the one that it follows."""
    if row.device_id and row.device_revision is not None and not is_same_device(row, condition):
        revisions = dict(row.superseded_revisions or {})
        # The most recent device goes last, so the limit drops the oldest.
        revisions.pop(row.device_id, None)
        revisions[row.device_id] = row.device_revision
        row.superseded_revisions = dict(list(revisions.items())[-MAX_SUPERSEDED_DEVICE_COUNT:])
    row.device_id = str(condition.device_id) if condition.device_id else None
    row.device_revision = condition.device_revision
