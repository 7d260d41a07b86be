"""Actions on many entries. An entry that refuses the action is reported, and the others still change."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import Entry
from featherline.modules.entries.responses import ENTRY_LOAD_OPTIONS
from featherline.modules.entry_management.editing import set_paid_mark
from featherline.modules.entry_management.guards import EntryInPublishedDrawError, find_published_entry_ids
from featherline.modules.entry_management.review import apply_approval, apply_rejection
from featherline.modules.entry_management.schemas import (
    BulkEntryResult,
    BulkPaidRequest,
    BulkReviewRequest,
    SkippedEntry,
)
from featherline.modules.events.locking import lock_event


def approve_entries(event_id: UUID, actor: User, request: BulkReviewRequest) -> BulkEntryResult:
    entries = lock_entries(event_id, request.entry_ids)
    return apply_action(entries, lambda entry: apply_approval(entry, actor, request.reason))


def reject_entries(event_id: UUID, actor: User, request: BulkReviewRequest) -> BulkEntryResult:
    entries = lock_entries(event_id, request.entry_ids)
    published_entry_ids = find_published_entry_ids(request.entry_ids)

    def reject_unpublished_entry(entry: Entry) -> None:
        if entry.id in published_entry_ids:
            raise EntryInPublishedDrawError
        apply_rejection(entry, actor, request.reason)

    return apply_action(entries, reject_unpublished_entry)


def set_paid_marks(event_id: UUID, actor: User, request: BulkPaidRequest) -> BulkEntryResult:
    entries = lock_entries(event_id, request.entry_ids)
    return apply_action(entries, lambda entry: set_paid_mark(entry, actor, request.is_paid))


def lock_entries(event_id: UUID, entry_ids: list[UUID]) -> list[Entry]:
    lock_event(event_id)
    statement = select(Entry).where(Entry.event_id == event_id, Entry.id.in_(entry_ids)).order_by(Entry.created_at)
    entries = list(db.session.scalars(statement.options(*ENTRY_LOAD_OPTIONS)))
    if len(entries) != len(set(entry_ids)):
        raise InvalidFieldsError({"entryIds": "Some of these entries aren’t in this event. Refresh and try again."})
    return entries


def apply_action(entries: list[Entry], action: Callable[[Entry], None]) -> BulkEntryResult:
    """`action` must raise its `ConflictError` before it changes anything."""
    skipped = []
    for entry in entries:
        try:
            action(entry)
        except ConflictError as error:
            skipped.append(SkippedEntry(entry_id=entry.id, message=error.message))
    return BulkEntryResult(succeeded_count=len(entries) - len(skipped), skipped=skipped)
