from uuid import UUID

import limits
from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.core.rate_limits import consume_rate_limit
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.moderation import blocks, flags
from featherline.modules.moderation.schemas import BlockedPlayerPage, CreateFlagRequest

FLAG_LIMIT = limits.parse("20 per hour")

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/flags")
@require_sign_in
@api_endpoint()
def create_flag(json: CreateFlagRequest) -> None:
    user = get_current_user()
    consume_rate_limit(FLAG_LIMIT, f"flag:{user.id}", "Too many reports sent")
    flags.create_flag(user, json)


@blueprint.get("/me/blocks")
@require_sign_in
@api_endpoint()
def list_blocked_players(query: PageQuery) -> BlockedPlayerPage:
    return blocks.list_blocked_players(get_current_user(), query)


@blueprint.put("/me/blocks/<uuid:player_id>")
@require_sign_in
@api_endpoint()
def block_player(player_id: UUID) -> None:
    blocks.block_player(get_current_user(), player_id)


@blueprint.delete("/me/blocks/<uuid:player_id>")
@require_sign_in
@api_endpoint()
def unblock_player(player_id: UUID) -> None:
    blocks.unblock_player(get_current_user(), player_id)
