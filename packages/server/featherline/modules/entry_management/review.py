"""Approval and rejection. Repeating either changes nothing and notifies nobody."""

from uuid import UUID

from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.entries.checks import require_capacity, require_not_entered
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.status import deactivate_entry
from featherline.modules.entry_management.guards import lock_entry, require_outside_published_draw
from featherline.modules.entry_management.service import notify_members, record_entry_audit
from featherline.modules.notifications.models import NotificationKind


def approve_entry(entry_id: UUID, actor: User, reason: str | None = None) -> Entry:
    entry = lock_entry(entry_id)
    apply_approval(entry, actor, reason)
    return entry


def reject_entry(entry_id: UUID, actor: User, reason: str | None = None) -> Entry:
    entry = lock_entry(entry_id)
    require_outside_published_draw(entry)
    apply_rejection(entry, actor, reason)
    return entry


def apply_approval(entry: Entry, actor: User, reason: str | None) -> None:
    if entry.status is EntryStatus.APPROVED:
        return
    require_approvable(entry, actor)

    entry.set_status(EntryStatus.APPROVED)
    entry.status_reason = reason
    record_entry_audit(entry, actor, AuditAction.ENTRY_APPROVED)
    notify_members(entry, NotificationKind.ENTRY_APPROVED)


def apply_rejection(entry: Entry, actor: User, reason: str | None) -> None:
    if entry.status is EntryStatus.REJECTED:
        return
    require_not_withdrawn(entry)

    deactivate_entry(entry, EntryStatus.REJECTED, reason)
    entry.seed = None
    record_entry_audit(entry, actor, AuditAction.ENTRY_REJECTED)
    notify_members(entry, NotificationKind.ENTRY_REJECTED)


def require_approvable(entry: Entry, actor: User) -> None:
    """A rejection can be reversed. A withdrawal cannot, because it may have been the players' own decision."""
    require_not_withdrawn(entry)
    if entry.status is EntryStatus.REJECTED:
        require_capacity(entry.category)
        require_not_entered(entry.category, entry.player_ids, actor)
    if entry.status is EntryStatus.PENDING_PARTNER or not entry.has_enough_members:
        raise ConflictError("entry_incomplete", "This entry is still waiting for a player")


def require_not_withdrawn(entry: Entry) -> None:
    if entry.status is EntryStatus.WITHDRAWN:
        raise ConflictError("entry_withdrawn", "This entry has been withdrawn")
