"""Creates the development, temporary and in-memory databases."""

import secrets
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, QueuePool, create_engine, event, make_url, text
from sqlalchemy.exc import ArgumentError, DBAPIError

from vieiro.console import exit_with_error
from vieiro.database import Database, create_database_engine
from vieiro.migrations import upgrade_database
from vieiro.models import Base


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yields a connection to the maintenance database and the quoted name in database_url."""
    try:
        engine = create_database_engine(replace_database_name(database_url, "postgres"))
        quoted_name = engine.dialect.identifier_preparer.quote(
            make_url(database_url).database or ""
        )
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            yield connection, quoted_name
        engine.dispose()
    except (ArgumentError, ValueError):
        exit_with_error("DATABASE_URL is not a URL such as postgresql://user@host/vieiro")
    except DBAPIError as error:
        exit_with_error(f"cannot use PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}")


def open_migrated_database(database_url: str) -> Database:
    """Creates the database unless it exists."""
    with connect_to_server(database_url) as (connection, quoted_name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        upgrade_database(connection)
    return Database(engine)


@contextmanager
def create_temporary_database(server_url: str, name_suffix: str | None = None) -> Iterator[str]:
    """Yields the URL of a new, migrated database on the server of server_url, then drops it."""
    with connect_to_server(server_url):
        database_name = f"vieiro_temporary_{name_suffix or secrets.token_hex(6)}"
        database_url = replace_database_name(server_url, database_name)
    try:
        open_migrated_database(database_url).engine.dispose()
        yield database_url
    finally:
        with connect_to_server(database_url) as (connection, quoted_name):
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def connect_to_memory() -> sqlite3.Connection:
    # isolation_level=None leaves BEGIN to SQLAlchemy, which savepoints need.
    connection = sqlite3.connect(":memory:", check_same_thread=False, isolation_level=None)
    connection.execute("PRAGMA foreign_keys = ON")
    return connection


def create_memory_database() -> Database:
    """The pool lends its one connection to one thread at a time, which serializes transactions."""
    engine = create_engine(
        "sqlite://", creator=connect_to_memory, poolclass=QueuePool, pool_size=1, max_overflow=0
    )
    event.listen(engine, "begin", lambda connection: connection.exec_driver_sql("BEGIN"))
    Base.metadata.create_all(engine)
    return Database(engine, max_concurrent_requests=1)
