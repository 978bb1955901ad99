"""The catalog's command in the operator CLI."""

from pathlib import Path
from typing import Annotated

import typer

from vieiro.catalog.bundle import BUNDLED_CONTENT_PATH, serialize_bundled_content
from vieiro.catalog.files import CatalogError
from vieiro.catalog.reader import read_catalog
from vieiro.console import exit_with_error

app = typer.Typer()


@app.command("export-bundled-content")
def export_bundled_content(
    output_path: Annotated[
        Path, typer.Option("--output", dir_okay=False, help="The file to write.")
    ] = BUNDLED_CONTENT_PATH,
) -> None:
    """Write the emergency numbers and health centres that ship inside the app."""
    try:
        output_path.write_text(serialize_bundled_content(read_catalog()), encoding="utf-8")
    except (CatalogError, OSError) as error:
        exit_with_error(str(error))
    typer.echo(f"Wrote {output_path}")
