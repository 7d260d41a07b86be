from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.entries.models import Entry
from featherline.modules.entry_management.guards import lock_category, require_unpublished_draw
from featherline.modules.event_listing.queries import IS_ENTRY_ACTIVE
from featherline.modules.events.models import Category


def require_unused_seed(category: Category, seed: int | None) -> None:
    statement = select(Entry.id).where(Entry.category_id == category.id, Entry.seed == seed, IS_ENTRY_ACTIVE)
    if seed and db.session.scalar(statement.limit(1)):
        raise InvalidFieldsError({"seed": f"Another entry in {category.name} is already seed {seed}"})


def set_seeds(category_id: UUID, actor: User, entry_ids: list[UUID]) -> None:
    """Seed `entry_ids` from 1 in order, and clear the seed of every other active entry."""
    category = lock_category(category_id)
    require_unpublished_draw(category)

    entries = db.session.scalars(select(Entry).where(Entry.category_id == category.id, IS_ENTRY_ACTIVE)).all()
    seeds_by_entry_id = {entry_id: seed for seed, entry_id in enumerate(entry_ids, start=1)}
    if sum(entry.id in seeds_by_entry_id for entry in entries) != len(entry_ids):
        raise InvalidFieldsError({"entryIds": f"Choose each seed once, from the current entries in {category.name}"})

    for entry in entries:
        entry.seed = seeds_by_entry_id.get(entry.id)
    record_audit(
        category.event_id,
        actor,
        AuditAction.SEEDS_CHANGED,
        category_id=category.id,
        details={"seedCount": len(entry_ids)},
    )
