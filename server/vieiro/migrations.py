"""Runs the Alembic migrations from Python."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from vieiro.settings import SERVER_DIRECTORY


def create_alembic_config(connection: Connection) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})


def upgrade_database(connection: Connection) -> None:
    command.upgrade(create_alembic_config(connection), "head")
