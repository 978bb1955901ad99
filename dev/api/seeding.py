"""Fills a migrated database with the catalog, the open data and the demo content."""

from collections.abc import Sequence
from pathlib import Path

import typer

from dev.api.demo import DEMO_SEEDERS, DemoSeeder
from vieiro.catalog.files import CatalogError
from vieiro.catalog.reader import read_catalog
from vieiro.console import exit_with_error
from vieiro.content.loading import load_catalog
from vieiro.content.publishing import publish_content_package
from vieiro.errors import VieiroError
from vieiro.importers.service import import_path
from vieiro.services import Services


def seed_database(
    services: Services,
    open_data_directory: Path | None,
    demo_seeders: Sequence[DemoSeeder] = DEMO_SEEDERS,
) -> None:
    """Runs in one transaction. Bad input ends the process with one line that names it."""
    try:
        catalog = read_catalog()
        with services.database.begin_transaction() as session:
            typer.echo("Loading the catalog")
            load_catalog(session, catalog, services.clock.now())
            if open_data_directory is not None:
                typer.echo(f"Importing OPEN_DATA_DIR={open_data_directory}")
                report = import_path(
                    session, open_data_directory, catalog.stages, services.media_store
                )
                typer.echo(
                    f"{report.surveyed_stage_count} surveyed stages, {report.resource_count} places"
                )
            for seed_demo_content in demo_seeders:
                seed_demo_content(session, services)
            publication = publish_content_package(session, services.clock.now())
    except (CatalogError, VieiroError) as error:
        exit_with_error(str(error))
    typer.echo(f"The content package is at version {publication.package.version}")
