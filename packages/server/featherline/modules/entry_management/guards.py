"""Locks, and the checks that keep a change to entries from contradicting a published draw."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError
from featherline.modules.draws.models import IS_DRAW_PUBLISHED, Draw, DrawSlot
from featherline.modules.draws.state import require_unpublished_category
from featherline.modules.entries.models import Entry
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category

IS_IN_PUBLISHED_DRAW = exists().where(DrawSlot.entry_id == Entry.id, Draw.id == DrawSlot.draw_id, IS_DRAW_PUBLISHED)


class EntryInPublishedDrawError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "draw_published", "This entry is in a published draw. Withdraw it or replace a player instead."
        )


def lock_category(category_id: UUID) -> Category:
    """Lock the category's event, then read the category again: it may have changed while the lock was awaited."""
    lock_event(get_or_404(Category, category_id).event_id)
    return get_or_404(Category, category_id)


def lock_entry(entry_id: UUID) -> Entry:
    lock_event(get_or_404(Entry, entry_id).event_id)
    return get_or_404(Entry, entry_id)


def require_unpublished_draw(category: Category) -> None:
    require_unpublished_category(category.id, f"The draw for {category.name} is already published")


def require_outside_published_draw(entry: Entry) -> None:
    if find_published_entry_ids([entry.id]):
        raise EntryInPublishedDrawError


def find_published_entry_ids(entry_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `entry_ids` that have a slot in a published draw."""
    return set(db.session.scalars(select(Entry.id).where(Entry.id.in_(entry_ids), IS_IN_PUBLISHED_DRAW)))
