from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select

from featherline.core.database import db
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.events.locking import lock_events


def select_entered_event_ids(player_ids: Collection[UUID]) -> Select[UUID]:
    return select(Entry.event_id).join(EntryMember).where(EntryMember.player_id.in_(player_ids))


def lock_player_events(player_ids: Collection[UUID]) -> None:
    """Lock every event that one of the platform players has entered.

    Call it before changing a player's name, club or avatar, so that cached responses follow.
    """
    lock_events(db.session.scalars(select_entered_event_ids(player_ids)))
