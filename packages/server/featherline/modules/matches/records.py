from sqlalchemy import ColumnElement, FromClause, func, select

from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.players.models import Player


def select_player_record(match_filter: ColumnElement[bool]) -> FromClause:
    """Return a lateral subquery with `played` and `won` for the `Player` row of the enclosing statement."""
    return (
        select(func.count().label("played"), func.count().filter(Match.winner == MatchPlayer.side).label("won"))
        .join_from(MatchPlayer, Match)
        .where(MatchPlayer.player_id == Player.id, match_filter)
        .correlate(Player)
        .lateral("record")
    )
