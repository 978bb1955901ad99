"""Each test run migrates its own temporary database on the PostgreSQL server at DATABASE_URL."""

import datetime as dt
import secrets

import pytest
import redis
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from tests.accounts.builders import create_signed_in_user
from tests.content.builders import Guide
from tests.fakes import FakeCache, FakeClock, RecordingMailer, RecordingTaskQueue
from tests.weather.fakes import FixedWeatherSource
from vieiro.app import create_app
from vieiro.database import Database, create_database_engine
from vieiro.media.store import FileMediaStore
from vieiro.migrations import upgrade_database
from vieiro.models import Base
from vieiro.services import Services
from vieiro.settings import Settings, StorageSettings

REDIS_URL = StorageSettings().redis_url or "redis://127.0.0.1:6379/0"


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(StorageSettings().database_url)
    database_name = f"vieiro_test_{secrets.token_hex(6)}"
    admin_engine = create_database_engine(
        server_url.set(database="postgres").render_as_string(hide_password=False)
    )
    with admin_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(
            text(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
        )
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
    admin_engine.dispose()


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        upgrade_database(connection)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """Transactions really commit; every table is emptied after the test."""
    yield Database(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(database):
    """One open transaction, for service tests. A client request does not see its rows."""
    with database.begin_transaction() as session:
        yield session
        session.rollback()


@pytest.fixture
def clock():
    return FakeClock(dt.datetime(2027, 5, 18, 10, 0, tzinfo=dt.UTC))


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        media_directory=tmp_path / "media",
        cors_origins=["http://portal.test"],
    )


@pytest.fixture
def services(database, clock, settings):
    return Services(
        database=database,
        clock=clock,
        cache=FakeCache(clock),
        task_queue=RecordingTaskQueue(),
        weather_source=FixedWeatherSource(clock),
        media_store=FileMediaStore(settings.media_directory),
        mailer=RecordingMailer(),
    )


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def guide(tmp_path, database, clock):
    """A small catalog that a test can change, load and publish."""
    return Guide(tmp_path / "catalog", database, clock)


@pytest.fixture
def cli_environment(database, settings, monkeypatch):
    """Points the operator CLI at the test database."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    monkeypatch.delenv("REDIS_URL", raising=False)


@pytest.fixture
def pilgrim(services, settings):
    return create_signed_in_user(services, settings, "uxia@example.com")


@pytest.fixture
def other_pilgrim(services, settings):
    return create_signed_in_user(services, settings, "jonas@example.com")


@pytest.fixture
def editor(services, settings):
    return create_signed_in_user(services, settings, "editor@example.com", "editor")


@pytest.fixture
def namespace():
    """A unique prefix for keys on the Redis server at REDIS_URL."""
    namespace = f"vieiro-test-{secrets.token_hex(6)}"
    yield namespace
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"*{namespace}*"):
            client.delete(key)
