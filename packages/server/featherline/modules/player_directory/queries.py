from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from featherline.core.database import db
from featherline.core.errors import NotFoundError
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.follows.models import PlayerFollow
from featherline.modules.follows.queries import select_followed_ids
from featherline.modules.player_directory.schemas import PlayerListQuery, PlayerPage, PlayerResponse
from featherline.modules.player_directory.search import POPULARITY_ORDER, apply_player_search
from featherline.modules.players.models import Player

SELECT_PLAYER_RESPONSES = select(Player, User.club_id).outerjoin(User, User.id == Player.user_id)


def load_player(player_id: UUID) -> PlayerResponse:
    row = db.session.execute(SELECT_PLAYER_RESPONSES.where(Player.id == player_id)).first()
    if row is None:
        raise NotFoundError
    return build_player_response(*row)


def list_players(query: PlayerListQuery) -> PlayerPage:
    statement = SELECT_PLAYER_RESPONSES.where(Player.is_searchable)
    if query.external_id:
        statement = statement.where(Player.external_id == query.external_id)
    if query.query:
        return paginate_players(apply_player_search(statement, query.query), query)
    return paginate_players(statement.order_by(*POPULARITY_ORDER), query)


def list_suggested_players(user: User | None, query: PageQuery) -> PlayerPage:
    """Return the most popular players, except `user` and the players that `user` follows."""
    statement = SELECT_PLAYER_RESPONSES.where(Player.is_searchable).order_by(*POPULARITY_ORDER)
    if user:
        followed_ids = select_followed_ids(PlayerFollow, user.id)
        statement = statement.where(Player.id != user.player_id, Player.id.not_in(followed_ids))
    return paginate_players(statement, query)


def paginate_players(statement: Select[*tuple[Any, ...]], query: PageQuery) -> PlayerPage:
    rows, next_cursor = paginate_rows(statement, query)
    return PlayerPage(items=[build_player_response(*row) for row in rows], next_cursor=next_cursor)


def build_player_response(player: Player, club_id: UUID | None) -> PlayerResponse:
    return PlayerResponse.model_validate(player).model_copy(update={"club_id": club_id})
