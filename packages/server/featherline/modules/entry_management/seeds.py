from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.modules.entries.models import Entry
from featherline.modules.event_listing.queries import IS_ENTRY_ACTIVE
from featherline.modules.events.models import Category


def require_unused_seed(category: Category, seed: int | None) -> None:
    statement = select(Entry.id).where(Entry.category_id == category.id, Entry.seed == seed, IS_ENTRY_ACTIVE)
    if seed and db.session.scalar(statement.limit(1)):
        raise InvalidFieldsError({"seed": f"Another entry in {category.name} is already seed {seed}"})
