from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.entries.player_events import select_entered_event_ids
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match, MatchPlayer


def list_player_event_ids(player_ids: Collection[UUID]) -> Sequence[UUID]:
    """Return the events that show one of the players. A replaced player has matches there but no entry."""
    played_event_ids = select(Event.id).join(Match).join(MatchPlayer).where(MatchPlayer.player_id.in_(player_ids))
    return db.session.scalars(select_entered_event_ids(player_ids).union(played_event_ids)).all()
