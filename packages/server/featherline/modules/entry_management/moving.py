from uuid import UUID

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.entries.checks import require_capacity, require_not_entered
from featherline.modules.entries.models import Entry
from featherline.modules.entries.status import refresh_entry_status
from featherline.modules.entry_management.guards import (
    lock_entry,
    require_outside_published_draw,
    require_unpublished_draw,
)
from featherline.modules.entry_management.service import notify_members, record_entry_audit
from featherline.modules.events.models import Category
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.registration.permissions import require_active_entry
from featherline.rules.entry_composition import find_player_count_problem


def move_entry(entry_id: UUID, actor: User, category_id: UUID) -> Entry:
    """Move the entry, with its status, invites and paid mark but without its seed."""
    entry = lock_entry(entry_id)
    target = db.session.get(Category, category_id)
    if target is None or target.event_id != entry.event_id:
        raise InvalidFieldsError({"categoryId": "Choose a category of this event"})
    if target is entry.category:
        return entry
    require_movable(entry, target, actor)

    entry.category = target
    entry.seed = None
    for member in entry.members:
        member.category_id = target.id
    refresh_entry_status(entry)
    db.session.flush()

    record_entry_audit(entry, actor, AuditAction.ENTRY_MOVED)
    notify_members(entry, NotificationKind.ENTRY_MOVED)
    return entry


def require_movable(entry: Entry, target: Category, actor: User) -> None:
    require_active_entry(entry)
    require_outside_published_draw(entry)
    require_unpublished_draw(target)
    require_capacity(target)
    require_not_entered(target, entry.player_ids, actor)

    # An entry that is short of a player may still move between categories of the same entry size.
    if target.discipline.max_player_count != entry.category.discipline.max_player_count:
        player_count = len(entry.members) + len(entry.unaccepted_invites)
        if problem := find_player_count_problem(target.name, target.discipline, player_count):
            raise ConflictError("wrong_player_count", problem)
