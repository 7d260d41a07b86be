"""Counts of the matches that a player has played and won."""

from typing import Any

from sqlalchemy import ColumnElement, FromClause, Select, func, select

from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_COUNTED
from featherline.modules.players.models import Player

SELECT_RECORD = (
    select(func.count().label("played"), func.count().filter(Match.winner == MatchPlayer.side).label("won"))
    .join_from(MatchPlayer, Match)
    .where(IS_MATCH_COUNTED)
)


def select_player_record(match_filter: ColumnElement[bool]) -> FromClause:
    """Return a lateral subquery with `played` and `won` for the `Player` row of the enclosing statement."""
    return SELECT_RECORD.where(MatchPlayer.player_id == Player.id, match_filter).correlate(Player).lateral("record")


def select_records_by_player(match_filter: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select `played`, `won` and `player_id` for each player with a counted match that passes `match_filter`."""
    return SELECT_RECORD.add_columns(MatchPlayer.player_id).where(match_filter).group_by(MatchPlayer.player_id)
