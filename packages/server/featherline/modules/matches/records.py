from sqlalchemy import ColumnElement, FromClause, func, select

from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_COUNTED
from featherline.modules.players.models import Player


def select_player_record(*match_filters: ColumnElement[bool]) -> FromClause:
    """Return a lateral subquery with `played` and `won` for the `Player` row of the enclosing statement.

    Unlike a GROUP BY over many players, it keeps the planner on each player's index range.
    """
    return (
        select(func.count().label("played"), func.count().filter(Match.winner == MatchPlayer.side).label("won"))
        .join_from(MatchPlayer, Match)
        .where(MatchPlayer.player_id == Player.id, IS_MATCH_COUNTED, *match_filters)
        .correlate(Player)
        .lateral("record")
    )
