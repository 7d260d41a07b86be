from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.events.locking import lock_events
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match, MatchPlayer


def list_player_event_ids(player_ids: Collection[UUID]) -> Sequence[UUID]:
    """Return the events that show one of the players. A replaced player has matches there but no entry."""
    entered_event_ids = select(Entry.event_id).join(EntryMember).where(EntryMember.player_id.in_(player_ids))
    played_event_ids = select(Event.id).join(Match).join(MatchPlayer).where(MatchPlayer.player_id.in_(player_ids))
    return db.session.scalars(entered_event_ids.union(played_event_ids)).all()


def lock_player_events(player_ids: Collection[UUID]) -> None:
    """Call before changing a platform player's name, club or avatar, so that cached responses follow."""
    lock_events(list_player_event_ids(player_ids))
