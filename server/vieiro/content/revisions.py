"""Optimistic locking for the rows that editors change."""

import datetime as dt
from collections.abc import Mapping
from typing import Any, TypeVar

from sqlalchemy.orm import Mapped, Session, declared_attr, mapped_column

from vieiro.database import Base
from vieiro.errors import ConflictError, NotFoundError


class RevisedRow(Base):
    """Every UPDATE increments revision, and fails if another transaction did so first."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column()
    updated_at: Mapped[dt.datetime]

    @declared_attr.directive
    def __mapper_args__(cls) -> dict[str, Any]:  # noqa: N805
        return {"version_id_col": cls.revision}


RowT = TypeVar("RowT", bound=RevisedRow)


def get_row(session: Session, model: type[RowT], row_id: str) -> RowT:
    row = session.get(model, row_id)
    if row is None:
        raise NotFoundError(f"id={row_id!r} is not in {model.__tablename__}")
    return row


def get_row_at_revision(
    session: Session, model: type[RowT], row_id: str, expected_revision: int
) -> RowT:
    row = get_row(session, model, row_id)
    if row.revision != expected_revision:
        raise ConflictError(
            f"{row_id} is at revision={row.revision}, not at revision={expected_revision}"
        )
    return row


def find_changed_values(row: RevisedRow, values: Mapping[str, object]) -> dict[str, object]:
    return {name: value for name, value in values.items() if getattr(row, name) != value}


def save_row(
    session: Session, row: RevisedRow, values: Mapping[str, object], now: dt.datetime
) -> bool:
    """Returns whether anything changed. Equal values keep the revision and updated_at."""
    changed_values = find_changed_values(row, values)
    if not changed_values:
        return False
    for name, value in changed_values.items():
        setattr(row, name, value)
    row.updated_at = now
    session.add(row)
    session.flush()
    return True
