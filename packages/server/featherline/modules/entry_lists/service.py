from dataclasses import dataclass
from pathlib import PurePath
from uuid import UUID

from featherline.core.errors import ConflictError, TooLargeError
from featherline.core.http import MEGABYTE
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.entry_lists.category_labels import CategoryMatcher
from featherline.modules.entry_lists.csv_reader import read_csv
from featherline.modules.entry_lists.grouping import group_rows
from featherline.modules.entry_lists.layout import SheetLayout, build_layout
from featherline.modules.entry_lists.parsing import ListedEntry, parse_entry
from featherline.modules.entry_lists.planning import plan_import
from featherline.modules.entry_lists.report import build_report
from featherline.modules.entry_lists.schemas import EntryImportOptions, EntryImportReport, RowOutcome, SheetOptions
from featherline.modules.entry_lists.sheets import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    InvalidFileError,
    Sheet,
    TooManyRowsError,
)
from featherline.modules.entry_lists.storage import insert_entries
from featherline.modules.entry_lists.xlsx_reader import read_xlsx
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Event

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both XLS files and password-protected XLSX files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class EntryList:
    encoding: str | None
    layouts: list[SheetLayout]
    options: EntryImportOptions


def read_entry_list(data: bytes, file_name: str, options: EntryImportOptions) -> EntryList:
    sheets, encoding = read_sheets(data, file_name, options.encoding)
    options_by_index = {sheet_options.sheet_index: sheet_options for sheet_options in options.sheets}
    layouts = [
        build_layout(sheet, options_by_index.get(index, SheetOptions(sheet_index=index)))
        for index, sheet in enumerate(sheets)
        if sheet.rows
    ]
    if not layouts:
        raise InvalidFileError("This file is empty")
    if sum(len(layout.data_rows) for layout in layouts) > MAX_ROW_COUNT:
        raise TooManyRowsError
    return EntryList(encoding, layouts, options)


def read_sheets(data: bytes, file_name: str, encoding: str | None) -> tuple[list[Sheet], str | None]:
    if len(data) > MAX_FILE_BYTES:
        raise TooLargeError(f"An entry list can be at most {MAX_FILE_BYTES // MEGABYTE} MB")
    if data.startswith(COMPOUND_FILE_SIGNATURE):
        raise InvalidFileError("This is an old XLS file or has a password. Save it as XLSX or CSV, without a password.")
    if data.startswith(ZIP_SIGNATURE):
        return read_xlsx(data), None

    sheet, detected_encoding = read_csv(data, PurePath(file_name).stem, encoding)
    return [sheet], detected_encoding


def preview_import(event: Event, entry_list: EntryList) -> EntryImportReport:
    return build_report(entry_list.encoding, entry_list.layouts, plan_entries(event, entry_list))


def import_entries(event_id: UUID, actor: User, entry_list: EntryList) -> EntryImportReport:
    """Store the rows that are ready. They are planned again under the lock, because the event may have changed."""
    event = lock_event(event_id)
    entries = plan_entries(event, entry_list)
    if any(entry.outcome is RowOutcome.QUESTION for entry in entries):
        raise ConflictError("unanswered_questions", "Say which player each shared name stands for, then import again")

    report = build_report(entry_list.encoding, entry_list.layouts, entries)
    if ready_entries := [entry for entry in entries if entry.is_ready]:
        insert_entries(event, actor, ready_entries)
        record_audit(event.id, actor, AuditAction.ENTRIES_IMPORTED, details={"entryCount": len(ready_entries)})
    return report


def plan_entries(event: Event, entry_list: EntryList) -> list[ListedEntry]:
    matcher = CategoryMatcher(event.categories, entry_list.options.category_ids)
    layouts = [layout for layout in entry_list.layouts if layout.player_numbers and not layout.is_skipped]
    entries = [parse_entry(group, matcher) for layout in layouts for group in group_rows(layout, matcher)]
    plan_import(event.id, entries, entry_list.options.answers)
    return entries
