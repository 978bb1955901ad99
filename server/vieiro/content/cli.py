"""The operator's commands for the catalog and the content package."""

from pathlib import Path
from typing import Annotated

import typer

from vieiro.cache import RedisCache
from vieiro.catalog.reader import CATALOG_DIRECTORY, read_catalog
from vieiro.changes import announce_change
from vieiro.clock import SystemClock
from vieiro.console import begin_command_transaction
from vieiro.content.loading import load_catalog
from vieiro.content.publishing import (
    Publication,
    announce_publication,
    publish_content_package,
    restore_content_package,
)
from vieiro.settings import StorageSettings

app = typer.Typer()


@app.command("load-catalog")
def run_load_catalog(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)] = CATALOG_DIRECTORY,
) -> None:
    """Copy the catalog into the database, keeping imports and editors' corrections."""
    with begin_command_transaction() as session:
        catalog = read_catalog(directory)
        load_catalog(session, catalog, SystemClock().now())
        if cache := create_configured_cache():
            announce_change(session, cache, "events")
    typer.echo(
        f"Loaded {len(catalog.routes)} routes, {len(catalog.stages)} stages, "
        f"{len(catalog.resources)} resources and {len(catalog.festivals)} festivals."
    )


@app.command("publish")
def run_publish() -> None:
    """Publish the content as a new package version, unless it is unchanged."""
    with begin_command_transaction() as session:
        publication = publish_content_package(session, SystemClock().now())
        if cache := create_configured_cache():
            announce_publication(session, cache, publication)
    print_publication(publication)


@app.command("restore")
def run_restore(version: Annotated[int, typer.Argument(min=1, max=2**31 - 1)]) -> None:
    """Publish an earlier package again as a new version."""
    with begin_command_transaction() as session:
        publication = restore_content_package(session, version, SystemClock().now())
        if cache := create_configured_cache():
            announce_publication(session, cache, publication)
    print_publication(publication)


def create_configured_cache() -> RedisCache | None:
    redis_url = StorageSettings().redis_url
    return RedisCache(redis_url) if redis_url else None


def print_publication(publication: Publication) -> None:
    package = publication.package
    outcome = "Published" if publication.is_new else "Nothing changed since"
    typer.echo(f"{outcome} version {package.version} ({package.size_bytes:,} bytes).")
