import typer

from vieiro.clock import SystemClock
from vieiro.console import begin_command_transaction
from vieiro.media.pruning import prune_content_photos, prune_user_media
from vieiro.settings import StorageSettings

app = typer.Typer()


@app.command("prune-media")
def run_prune_media() -> None:
    """Delete the files over a day old that no diary, book, gallery or recent package has."""
    media_directory = StorageSettings().media_directory
    now = SystemClock().now()
    with begin_command_transaction() as session:
        deleted_count = prune_user_media(session, media_directory, now)
        deleted_count += prune_content_photos(session, media_directory, now)
    typer.echo(f"Deleted files: {deleted_count}.")
