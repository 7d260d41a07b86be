from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.modules.players.models import Player
from featherline.modules.statistics.career import load_career_stats
from featherline.modules.statistics.head_to_head import load_head_to_head
from featherline.modules.statistics.schemas import CareerStatsResponse, HeadToHeadQuery, HeadToHeadResponse

blueprint = Blueprint("statistics", __name__)


@blueprint.get("/players/<uuid:player_id>/career-stats")
@allow_guests
@api_endpoint()
def get_career_stats(player_id: UUID) -> CareerStatsResponse:
    return load_career_stats(get_or_404(Player, player_id).id)


@blueprint.get("/head-to-head")
@allow_guests
@api_endpoint()
def get_head_to_head(query: HeadToHeadQuery) -> HeadToHeadResponse:
    return load_head_to_head(query)
