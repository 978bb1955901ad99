import typer

from vieiro.clock import SystemClock
from vieiro.console import begin_command_transaction
from vieiro.media.pruning import prune_user_media
from vieiro.settings import StorageSettings

app = typer.Typer()


@app.command("prune-media")
def run_prune_media() -> None:
    """Delete the users' files that are over a day old and belong to no photo or book."""
    media_directory = StorageSettings().media_directory
    with begin_command_transaction() as session:
        deleted_count = prune_user_media(session, media_directory, SystemClock().now())
    typer.echo(f"Deleted files: {deleted_count}.")
