"""Usage: python -m dev.api COMMAND, from the repository root."""

import signal
import sys
import tempfile
from pathlib import Path

import alembic.command
import typer
import uvicorn
from fastapi import FastAPI

from dev.api.api_mode import add_api_mode_switch
from dev.api.app import create_dev_app
from dev.api.databases import (
    create_memory_database,
    create_temporary_database,
    open_migrated_database,
)
from dev.api.seeding import seed_database
from dev.api.services import create_dev_services
from dev.api.settings import DevSettings, load_server_settings
from vieiro.database import Database, create_database_engine
from vieiro.migrations import create_alembic_config
from vieiro.settings import Settings
from vieiro.tasks.worker import create_worker

SHUTDOWN_TIMEOUT_S = 2

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def run_server(app: FastAPI | str, reload_directories: list[str] | None = None) -> None:
    dev_settings = DevSettings()
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=dev_settings.api_host,
        port=dev_settings.api_port,
        reload=reload_directories is not None,
        reload_dirs=reload_directories,
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )


def create_seeded_app(settings: Settings, database: Database | None = None) -> FastAPI:
    """Ignores REDIS_URL: a worker in another process could not see this database."""
    settings = settings.model_copy(
        update={"redis_url": None, "meteogalicia_url": "", "smtp_host": None}
    )
    services = create_dev_services(settings, database)
    seed_database(services, DevSettings().open_data_dir)
    return create_dev_app(settings, services)


@cli.command("prepare")
def prepare_database(seed: bool = True) -> None:
    """Create, migrate and seed the database at DATABASE_URL."""
    settings = load_server_settings()
    database = open_migrated_database(settings.database_url)
    if seed:
        seed_database(create_dev_services(settings, database), DevSettings().open_data_dir)


@cli.command("serve")
def serve_api() -> None:
    """Serve the database at DATABASE_URL, restarting when the code changes."""
    run_server("dev.api.app:create_app_from_environment", ["server/vieiro", "dev/api"])


@cli.command("serve-temporary")
def serve_temporary_api(name_suffix: str) -> None:
    """Serve the seeded database vieiro_temporary_NAME_SUFFIX, which is dropped on exit."""
    settings = load_server_settings()
    with create_temporary_database(settings.database_url, name_suffix) as database_url:
        run_server(create_seeded_app(settings.model_copy(update={"database_url": database_url})))


@cli.command("serve-stand-in")
def serve_stand_in_api() -> None:
    """Serve seeded in-memory data, with the switch at /stand-in/mode."""
    with tempfile.TemporaryDirectory() as media_directory:
        settings = load_server_settings().model_copy(
            update={"media_directory": Path(media_directory)}
        )
        app = create_seeded_app(settings, create_memory_database())
        add_api_mode_switch(app)
        run_server(app)


@cli.command("check-migrations")
def check_migrations() -> None:
    """Run `alembic check` on a temporary database: the migrations must produce the models."""
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        create_database_engine(database_url).connect() as connection,
    ):
        alembic.command.check(create_alembic_config(connection))


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker on REDIS_URL."""
    settings = load_server_settings()
    worker = create_worker(settings.require_redis_url(), create_dev_services(settings))
    worker.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=2"])


def exit_after_cleanup(signal_number: int, _frame: object) -> None:
    """Unwinds the stack, which removes temporary data. A repeated signal cannot interrupt that."""
    signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(128 + signal_number)


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, exit_after_cleanup)
    cli()
