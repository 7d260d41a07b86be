"""Imports BWF files in batches. The command line, uploads and the seed all call `import_files`."""

import gc
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from featherline.core.database import db
from featherline.core.http import MEGABYTE
from featherline.modules.bwf_import.event_storage import (
    ChangeSet,
    list_undated_event_names,
    lock_imports,
    publish_changes,
    store_tournament,
)
from featherline.modules.bwf_import.parsing import FileContent, InvalidFileError, parse_file
from featherline.modules.bwf_import.player_storage import store_players
from featherline.modules.player_directory.popularity import refresh_popularity
from featherline.modules.players.models import Source

MAX_FILE_BYTES = 20 * MEGABYTE
FILE_TOO_LARGE_MESSAGE = f"A BWF file can be at most {MAX_FILE_BYTES // MEGABYTE} MB"
CONFLICT_MESSAGE = "It has a match, draw or tournament id that already belongs to another event or category"
NO_DATES_MESSAGE = "This event has no dates, so it stays hidden until its calendar or tournament detail is imported"
# Bounds memory, and lets the files of one tournament share one rewrite of its rows.
BATCH_BYTES = 16 * MEGABYTE


@dataclass(frozen=True)
class SourceFile:
    name: str
    byte_count: int
    read_bytes: Callable[[], bytes]


@dataclass(frozen=True)
class FileMessage:
    file_name: str
    message: str


@dataclass
class ImportReport:
    processed_file_count: int = 0
    # Records read, including byes and records that were already stored.
    match_count: int = 0
    changed_event_ids: set[UUID] = field(default_factory=set)
    warnings: list[FileMessage] = field(default_factory=list)
    skipped_files: list[FileMessage] = field(default_factory=list)


def list_source_files(paths: Iterable[Path]) -> list[SourceFile]:
    """A directory stands for the `.json` files anywhere below it."""
    file_paths: list[Path] = []
    for path in paths:
        file_paths += list_json_files(path) if path.is_dir() else [path]
    return [SourceFile(str(path), path.stat().st_size, path.read_bytes) for path in dict.fromkeys(file_paths)]


def list_json_files(directory: Path) -> list[Path]:
    """The files of one directory stay together, so that a tournament usually falls into one batch."""
    return sorted(filter(Path.is_file, directory.rglob("*.[jJ][sS][oO][nN]")), key=lambda path: (path.parent, path))


def import_files(
    files: Iterable[SourceFile],
    event_name: str | None = None,
    on_batch_stored: Callable[[ImportReport], None] | None = None,
) -> ImportReport:
    """Import `files`. The caller commits at the end, and may also commit in `on_batch_stored`.

    `event_name` is the event of matches that have no `tournamentCode`.
    """
    report = ImportReport()
    for batch in split_into_batches(files):
        import_batch(batch, event_name, report)
        if on_batch_stored:
            on_batch_stored(report)

    report.warnings += [FileMessage(name, NO_DATES_MESSAGE) for name in list_undated_event_names()]
    if report.changed_event_ids:
        refresh_popularity(Source.BWF)
    return report


def split_into_batches(files: Iterable[SourceFile]) -> Iterator[list[SourceFile]]:
    batch, byte_count = [], 0
    for file in files:
        batch.append(file)
        byte_count += file.byte_count
        if byte_count >= BATCH_BYTES:
            yield batch
            batch, byte_count = [], 0
    if batch:
        yield batch


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """A batch allocates many objects without cycles. Scanning them would take a fifth of its time."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@pause_garbage_collection()
def import_batch(files: list[SourceFile], event_name: str | None, report: ImportReport) -> None:
    contents = []
    for file in files:
        try:
            contents.append((file.name, read_file(file, event_name)))
        except InvalidFileError as error:
            report.skipped_files.append(FileMessage(file.name, str(error)))

    store_batch(contents, report)
    report.processed_file_count += len(files)


def read_file(file: SourceFile, event_name: str | None) -> FileContent:
    if file.byte_count > MAX_FILE_BYTES:
        raise InvalidFileError(FILE_TOO_LARGE_MESSAGE)
    try:
        return parse_file(file.read_bytes(), event_name)
    except OSError as error:
        raise InvalidFileError(f"This file can’t be read: {error.strerror}") from error


def store_batch(contents: list[tuple[str, FileContent]], report: ImportReport) -> None:
    """Store the named files together. If the batch is refused, store them one by one to find the file at fault."""
    try:
        changes = store_contents([content for _, content in contents])
    except (IntegrityError, InvalidFileError) as error:
        if len(contents) == 1:
            message = CONFLICT_MESSAGE if isinstance(error, IntegrityError) else str(error)
            report.skipped_files.append(FileMessage(contents[0][0], message))
        else:
            for named_content in contents:
                store_batch([named_content], report)
        return

    report.changed_event_ids |= changes.event_ids
    for file_name, content in contents:
        report.match_count += content.match_count
        report.warnings += [FileMessage(file_name, warning) for warning in content.warnings]


def store_contents(contents: list[FileContent]) -> ChangeSet:
    """Store all of `contents` or, on an exception, none of it."""
    merged = FileContent()
    for content in contents:
        for code, tournament in content.tournaments.items():
            merged.tournaments[code].merge_snapshot(tournament)
        for external_id, player in content.players.items():
            merged.players[external_id].merge_snapshot(player)

    lock_imports()
    with db.session.begin_nested():
        changes = ChangeSet(event_ids=set(store_players(merged.players)))
        for tournament in merged.tournaments.values():
            store_tournament(tournament, changes)
    publish_changes(changes)
    return changes
