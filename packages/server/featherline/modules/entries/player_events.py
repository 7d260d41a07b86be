from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.events.locking import lock_event


def lock_player_events(player_ids: Collection[UUID]) -> Sequence[UUID]:
    """Lock every event that shows one of the platform players, and return the event ids.

    Call it before changing a player's name, club or avatar, so that cached responses follow.
    """
    statement = select(Entry.event_id).join(EntryMember).where(EntryMember.player_id.in_(player_ids))
    # A fixed order prevents deadlocks between transactions that lock several events.
    event_ids = db.session.scalars(statement.distinct().order_by(Entry.event_id)).all()
    for event_id in event_ids:
        lock_event(event_id)
    return event_ids
