from uuid import UUID

from pydantic import JsonValue

from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.entrants.schemas import AddEntryRequest
from featherline.modules.entrants.service import create_preapproved_entry
from featherline.modules.entries.checks import require_capacity
from featherline.modules.entries.models import Entry
from featherline.modules.entry_management.guards import lock_category, require_unpublished_draw
from featherline.modules.entry_management.seeds import require_unused_seed
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users


def add_entry(category_id: UUID, actor: User, request: AddEntryRequest) -> Entry:
    category = lock_category(category_id)
    require_unpublished_draw(category)
    require_capacity(category)
    require_unused_seed(category, request.seed)

    entry = create_preapproved_entry(category, actor, request)
    record_entry_audit(entry, actor, AuditAction.ENTRY_ADDED)
    return entry


def record_entry_audit(entry: Entry, actor: User, action: AuditAction, **details: JsonValue) -> None:
    record_audit(entry.event_id, actor, action, category_id=entry.category_id, entry_id=entry.id, details=details)


def notify_members(entry: Entry, kind: NotificationKind) -> None:
    notify_users(entry.user_ids, kind, by_email=True, event_id=entry.event_id, entry_id=entry.id)
