from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from featherline.core.pagination import PageQuery
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_LISTED, paginate_matches
from featherline.modules.matches.schemas import MatchPage


def list_player_matches(player_id: UUID, query: PageQuery) -> MatchPage:
    return paginate_matches(select_player_match_ids(player_id, IS_MATCH_LISTED), query)


def select_player_match_ids(player_id: UUID, condition: ColumnElement[bool]) -> Select[UUID]:
    """Select the player's matches that satisfy `condition`, newest first."""
    return (
        select(MatchPlayer.match_id)
        .join(Match)
        .where(MatchPlayer.player_id == player_id, condition)
        .order_by(MatchPlayer.activity_at.desc(), MatchPlayer.match_id.desc())
    )
