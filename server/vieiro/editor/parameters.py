"""Request parameters that the editor operations share."""

from typing import Annotated, TypeVar

from fastapi import Path
from pydantic import Field
from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from vieiro.schemas import NO_NULL_CHARACTER, ApiModel

RowId = Annotated[str, Path(alias="id", max_length=200, pattern=NO_NULL_CHARACTER)]
Revision = Annotated[
    int, Field(ge=1, description="The revision that was edited. A stale one gets a 409.")
]

RowT = TypeVar("RowT")


class PageQuery(ApiModel):
    page_index: int = Field(default=0, ge=0, le=1_000_000)
    page_size: int = Field(default=25, ge=1, le=100)


def fetch_page(session: Session, query: Select[RowT], page: PageQuery) -> tuple[list[RowT], int]:
    """Returns the rows of one page and the row count of the whole query."""
    total_count = session.scalar(select(func.count()).select_from(query.order_by(None).subquery()))
    rows = session.scalars(query.offset(page.page_index * page.page_size).limit(page.page_size))
    return list(rows), total_count or 0
