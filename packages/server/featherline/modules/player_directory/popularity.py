"""Popularity is stored, so that a search reads it from an index instead of counting matches."""

from sqlalchemy import func, select, update

from featherline.core.database import db
from featherline.modules.follows.models import PlayerFollow
from featherline.modules.matches.models import MatchPlayer
from featherline.modules.players.models import Player, Source

FOLLOWER_WEIGHT = 5


def refresh_popularity(source: Source | None = None) -> None:
    """Set each searchable player's `popularity` to their match count plus `FOLLOWER_WEIGHT` per follower.

    `source` limits the update to the players of that source.
    """
    match_count = select(func.count()).where(MatchPlayer.player_id == Player.id).scalar_subquery()
    follower_count = select(func.count()).where(PlayerFollow.target_id == Player.id).scalar_subquery()
    popularity = match_count + FOLLOWER_WEIGHT * follower_count

    stale_ids = select(Player.id).where(Player.is_searchable, Player.popularity != popularity)
    if source:
        stale_ids = stale_ids.where(Player.source == source)
    # Skipping locked rows prevents a deadlock with an import; the next run updates them.
    unlocked_ids = stale_ids.with_for_update(key_share=True, skip_locked=True).correlate(None)
    statement = update(Player).where(Player.id.in_(unlocked_ids)).values(popularity=popularity)
    db.session.execute(statement, execution_options={"synchronize_session": False})
