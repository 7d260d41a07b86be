from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.draw_changes.notifications import recompute_and_notify
from featherline.modules.draws.models import IS_DRAW_PUBLISHED, Draw
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.status import deactivate_entry
from featherline.modules.entry_management.guards import lock_entry
from featherline.modules.entry_management.service import notify_members, record_entry_audit
from featherline.modules.notifications.models import NotificationKind


def withdraw_entry(entry_id: UUID, actor: User, reason: str | None = None) -> Entry:
    """In a published draw, earlier results stay and each remaining opponent gets a walkover. It is idempotent."""
    entry = lock_entry(entry_id)
    if entry.status is EntryStatus.REJECTED:
        raise ConflictError("entry_inactive", "This entry has been rejected")

    if entry.is_active:
        mark_withdrawn(entry, actor, reason)
        recompute_and_notify(entry.category_id, list_published_entry_draws(entry))
    return entry


def mark_withdrawn(entry: Entry, actor: User, reason: str | None) -> None:
    deactivate_entry(entry, EntryStatus.WITHDRAWN, reason)
    entry.seed = None
    record_entry_audit(entry, actor, AuditAction.ENTRY_WITHDRAWN)
    notify_members(entry, NotificationKind.ENTRY_WITHDRAWN)


def list_published_entry_draws(entry: Entry) -> Sequence[Draw]:
    statement = select(Draw).where(IS_DRAW_PUBLISHED, Draw.slots.any(entry_id=entry.id))
    return db.session.scalars(statement).all()
