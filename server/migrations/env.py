"""Alembic environment. Uses the caller's connection, or else connects to DATABASE_URL."""

from typing import Literal

from alembic import context
from sqlalchemy import Connection

from vieiro.database import UtcDateTime, create_database_engine
from vieiro.models import Base
from vieiro.settings import StorageSettings


def render_item(kind: str, item: object, autogen_context: object) -> str | Literal[False]:
    """Keeps application types out of generated revisions."""
    return "sa.DateTime(timezone=True)" if isinstance(item, UtcDateTime) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(StorageSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
