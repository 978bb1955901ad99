"""What the operator CLI's commands share."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from vieiro.database import Database, create_database_engine
from vieiro.errors import VieiroError
from vieiro.settings import StorageSettings


def exit_with_error(message: str) -> NoReturn:
    typer.secho(f"Error: {message}", fg=typer.colors.RED, err=True)
    raise typer.Exit(code=1)


@contextmanager
def begin_command_transaction() -> Iterator[Session]:
    """Runs a command in one transaction and prints an expected failure without a traceback."""
    try:
        engine = create_database_engine(StorageSettings().database_url)
    except (ArgumentError, ValueError):
        exit_with_error("DATABASE_URL is not a URL such as postgresql://user@host/vieiro")
    try:
        with Database(engine).begin_transaction() as session:
            yield session
    except VieiroError as error:
        exit_with_error(error.detail)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(f"the database at DATABASE_URL is unavailable: {cause}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error("the database at DATABASE_URL lacks a table; run `vieiro migrate`")
    finally:
        engine.dispose()
