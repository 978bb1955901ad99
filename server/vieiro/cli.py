"""The operator CLI."""

import json

import typer

from vieiro.accounts import cli as account_cli
from vieiro.catalog import cli as catalog_cli
from vieiro.console import begin_command_transaction
from vieiro.content import cli as content_cli
from vieiro.importers import cli as import_cli
from vieiro.media import cli as media_cli
from vieiro.migrations import upgrade_database

app = typer.Typer(
    help="Operate the Vieiro server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_show_locals=False,
)
app.add_typer(catalog_cli.app)
app.add_typer(account_cli.app)
app.add_typer(content_cli.app)
app.add_typer(import_cli.app)
app.add_typer(media_cli.app)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the latest schema."""
    with begin_command_transaction() as session:
        upgrade_database(session.connection())
    typer.echo("The database schema is up to date.")


@app.command("export-openapi")
def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    # Building the routers takes over a second, which no other command needs to spend.
    from vieiro.app import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2))
