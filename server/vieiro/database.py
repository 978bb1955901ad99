"""The declarative base, portable column types and transaction handling."""

import datetime as dt
import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, ClassVar

from sqlalchemy import (
    DateTime,
    Dialect,
    Engine,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

logger = logging.getLogger(__name__)

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s_%(referred_table_name)s",
    "pk": "pk_%(table_name)s",
}
POOL_SIZE = 10
CONNECT_TIMEOUT_S = 5
AFTER_COMMIT_KEY = "after_commit_callbacks"


class UtcDateTime(TypeDecorator[dt.datetime]):
    """Stores aware datetimes and returns them in UTC, also on SQLite, which drops the offset."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: dt.datetime | None, dialect: Dialect) -> dt.datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"datetime {value.isoformat()} has no time zone")
        return value.astimezone(dt.UTC)

    def process_result_value(
        self, value: dt.datetime | None, dialect: Dialect
    ) -> dt.datetime | None:
        if value is None:
            return None
        return value.astimezone(dt.UTC) if value.tzinfo else value.replace(tzinfo=dt.UTC)


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {dt.datetime: UtcDateTime}


def remove_error_details(context: ExceptionContext) -> None:
    """Keeps row values out of tracebacks: PostgreSQL quotes them after a message's first line."""
    for error in (context.original_exception, context.sqlalchemy_exception):
        if error is not None and error.args:
            error.args = (str(error.args[0]).partition("\n")[0],)


def create_database_engine(database_url: str) -> Engine:
    """Connects to PostgreSQL through psycopg 3, whichever driver database_url names."""
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )
    event.listen(engine, "handle_error", remove_error_details)
    return engine


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defers a side effect until the transaction has committed. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


class Database:
    def __init__(self, engine: Engine, max_concurrent_requests: int = POOL_SIZE) -> None:
        """max_concurrent_requests bounds the request transactions that are open at one time."""
        self.engine = engine
        self.max_concurrent_requests = max_concurrent_requests
        self._session_factory = sessionmaker(engine, expire_on_commit=False)

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commits on success and then runs the deferred callbacks; rolls back on an exception."""
        with self._session_factory.begin() as session:
            yield session
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            try:
                callback()
            except Exception:
                # The data is committed, so the caller must not report the write as failed.
                logger.exception("After-commit callback %r failed", callback)
