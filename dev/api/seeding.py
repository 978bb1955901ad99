"""Fills a migrated database with the catalog, the open data and the demo content."""

from collections.abc import Sequence
from pathlib import Path

import typer
from vieiro.content.loading import load_catalog
from vieiro.content.publishing import publish_content_package

from dev.api.demo import DEMO_SEEDERS, DemoSeeder
from vieiro.catalog.reader import read_catalog
from vieiro.services import Services


def seed_database(
    services: Services,
    open_data_directory: Path | None,
    demo_seeders: Sequence[DemoSeeder] = DEMO_SEEDERS,
) -> None:
    now = services.clock.now()
    with services.database.begin_transaction() as session:
        typer.echo("Loading the catalog")
        load_catalog(session, read_catalog(), now)
        for seed_demo_content in demo_seeders:
            seed_demo_content(session, services)
        typer.echo("Publishing the content package")
        publish_content_package(session, now)
