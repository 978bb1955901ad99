"""The `vieiro import` command."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TextColumn

from vieiro.catalog.reader import read_catalog
from vieiro.console import begin_command_transaction
from vieiro.importers.schemas import FileReport, ImportReport
from vieiro.importers.service import import_path
from vieiro.media.store import FileMediaStore
from vieiro.settings import StorageSettings

app = typer.Typer()

_COUNT_HEADINGS = ("added", "updated", "unchanged", "merged", "retired", "ignored", "rejected")


@app.command("import")
def import_files(
    path: Annotated[Path, typer.Argument(help="A file, or a directory to search recursively.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report without storing.")] = False,
) -> None:
    """Import tracks, places and photos. Run `vieiro publish` afterwards."""
    console = Console(stderr=True)
    columns = [BarColumn(), MofNCompleteColumn(), TextColumn("{task.description}", markup=False)]
    progress = Progress(*columns, console=console, transient=True, disable=not console.is_terminal)
    task_id = progress.add_task("Starting")

    def show_progress(step: str, finished_count: int, step_count: int) -> None:
        progress.update(task_id, description=step, completed=finished_count, total=step_count)

    with begin_command_transaction() as session, progress:
        report = import_path(
            session,
            path,
            read_catalog().stages,
            FileMediaStore(StorageSettings().media_directory),
            dry_run=dry_run,
            report_progress=show_progress,
        )
    typer.echo("\n".join(format_report(report)))


def format_report(report: ImportReport) -> list[str]:
    """Return a table with one line a format, then each rejected row, warning and skipped file."""
    lines = ["".join(f"{heading:>10}" for heading in _COUNT_HEADINGS)]
    for format_name in dict.fromkeys(file.format_name for file in report.files):
        files = [file for file in report.files if file.format_name == format_name]
        totals = [sum(counts) for counts in zip(*map(_list_counts, files), strict=True)]
        origin = files[0].file_name if len(files) == 1 else f"{len(files)} files"
        lines.append("".join(f"{total:>10}" for total in totals) + f"  {format_name} ({origin})")
    for file in report.files:
        for row in file.rejected_rows:
            lines.append(f"Rejected {file.file_name}, {row.location}: {row.reason}")
        lines += [f"Warning for {file.file_name}: {warning}" for warning in file.warnings]
    lines += [f"Skipped {file.file_name}: {file.reason}" for file in report.skipped_files]
    lines.append(
        f"Stages with a surveyed track: {report.surveyed_stage_count} of {report.stage_count}. "
        f"Places: {report.resource_count}."
    )
    lines.append("Dry run: nothing was stored." if report.dry_run else "Next: `vieiro publish`.")
    return lines


def _list_counts(file: FileReport) -> list[int]:
    return [
        file.added_count,
        file.updated_count,
        file.unchanged_count,
        file.merged_count,
        file.retired_count,
        file.ignored_count,
        len(file.rejected_rows),
    ]
