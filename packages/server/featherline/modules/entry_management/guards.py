"""Locks, and the checks that keep a change to entries from contradicting a published draw."""

from uuid import UUID

from sqlalchemy import exists, select

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError
from featherline.modules.draws.models import Draw, DrawSlot
from featherline.modules.entries.models import Entry
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category

IS_IN_PUBLISHED_DRAW = exists().where(
    DrawSlot.entry_id == Entry.id, Draw.id == DrawSlot.draw_id, Draw.published_at.is_not(None)
)


def lock_category(category_id: UUID) -> Category:
    """Lock the category's event, then read the category again: it may have changed while the lock was awaited."""
    lock_event(get_or_404(Category, category_id).event_id)
    return get_or_404(Category, category_id)


def lock_entry(entry_id: UUID) -> Entry:
    lock_event(get_or_404(Entry, entry_id).event_id)
    return get_or_404(Entry, entry_id)


def require_unpublished_draw(category: Category) -> None:
    if db.session.scalar(select(exists().where(Draw.category_id == category.id, Draw.published_at.is_not(None)))):
        raise ConflictError("draw_published", f"The draw for {category.name} is already published")


def require_outside_published_draw(entry: Entry) -> None:
    if db.session.scalar(select(Entry.id).where(Entry.id == entry.id, IS_IN_PUBLISHED_DRAW)):
        message = "This entry is in a published draw. Withdraw it or replace a player instead."
        raise ConflictError("draw_published", message)
