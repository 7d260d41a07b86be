from pathlib import Path

import click
from flask import Blueprint

from featherline.core.database import commit_transaction
from featherline.core.schemas import collapse_whitespace
from featherline.modules.bwf_import.event_storage import delete_events
from featherline.modules.bwf_import.importer import ImportReport, import_files, list_source_files

blueprint = Blueprint("bwf_commands", __name__, cli_group="bwf")
blueprint.cli.help = "Import saved BWF files."


@blueprint.cli.command("import")
@click.argument("paths", metavar="PATH...", nargs=-1, required=True, type=click.Path(exists=True, path_type=Path))
@click.option("--event", "event_name", default="", metavar="NAME", help="The event of files without a tournamentCode.")
def import_paths(paths: tuple[Path, ...], event_name: str) -> None:
    """Import BWF files, or the .json files in directories. Exits with 1 if a file was skipped."""
    files = list_source_files(paths)
    if not files:
        raise click.ClickException("No .json files found")

    def commit_batch(report: ImportReport) -> None:
        commit_transaction()
        click.echo(f"{report.processed_file_count}/{len(files)} files", err=True)

    report = import_files(files, collapse_whitespace(event_name) or None, commit_batch)
    commit_transaction()
    print_summary(report)
    if report.skipped_files:
        raise SystemExit(1)


def print_summary(report: ImportReport) -> None:
    for label, file_messages in (("Warning", report.warnings), ("Skipped", report.skipped_files)):
        for file_message in file_messages:
            click.echo(f"{label}: {file_message.file_name}: {file_message.message}")

    click.echo(
        f"Files imported: {report.processed_file_count - len(report.skipped_files):,}. "
        f"Files skipped: {len(report.skipped_files):,}. Match records read: {report.match_count:,}. "
        f"Events changed: {len(report.changed_event_ids):,}. Warnings: {len(report.warnings):,}."
    )


@blueprint.cli.command("remove")
@click.argument("name")
@click.confirmation_option(prompt="Remove this event with its matches and follows?")
def remove_event(name: str) -> None:
    """Remove the imported event called NAME, such as one that a mistyped --event created."""
    if not delete_events(name):
        raise click.ClickException(f"No BWF event is called {name!r}")
    commit_transaction()
    click.echo(f"Removed {name}")
