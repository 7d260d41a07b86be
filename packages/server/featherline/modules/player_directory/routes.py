from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_optional_user
from featherline.modules.matches.schemas import MatchPage
from featherline.modules.player_directory import history, queries
from featherline.modules.player_directory.schemas import PlayerListQuery, PlayerPage, PlayerResponse
from featherline.modules.players.models import Player

blueprint = Blueprint("player_directory", __name__)


@blueprint.get("/players")
@allow_guests
@api_endpoint()
def list_players(query: PlayerListQuery) -> PlayerPage:
    return queries.list_players(query)


@blueprint.get("/players/suggestions")
@allow_guests
@api_endpoint()
def list_suggested_players(query: PageQuery) -> PlayerPage:
    return queries.list_suggested_players(get_optional_user(), query)


@blueprint.get("/players/<uuid:player_id>")
@allow_guests
@api_endpoint()
def get_player(player_id: UUID) -> PlayerResponse:
    return queries.load_player(player_id)


@blueprint.get("/players/<uuid:player_id>/matches")
@allow_guests
@api_endpoint()
def list_player_matches(player_id: UUID, query: PageQuery) -> MatchPage:
    return history.list_player_matches(get_or_404(Player, player_id).id, query)
