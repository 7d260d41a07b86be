from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.event_listing.schemas import EventPage
from featherline.modules.follows import queries, service
from featherline.modules.follows.models import FollowTargetType
from featherline.modules.follows.schemas import FollowedIdsResponse, FollowedPlayerPage

blueprint = Blueprint("follows", __name__)


@blueprint.put("/me/follows/<any(player, event):target_type>/<uuid:target_id>")
@require_sign_in
@api_endpoint()
def follow_target(target_type: str, target_id: UUID) -> None:
    service.follow_target(get_current_user(), FollowTargetType(target_type), target_id)


@blueprint.delete("/me/follows/<any(player, event):target_type>/<uuid:target_id>")
@require_sign_in
@api_endpoint()
def unfollow_target(target_type: str, target_id: UUID) -> None:
    service.unfollow_target(get_current_user(), FollowTargetType(target_type), target_id)


@blueprint.get("/me/follows")
@require_sign_in
@api_endpoint()
def get_followed_ids() -> FollowedIdsResponse:
    return queries.load_followed_ids(get_current_user().id)


@blueprint.get("/me/follows/players")
@require_sign_in
@api_endpoint()
def list_followed_players(query: PageQuery) -> FollowedPlayerPage:
    return queries.list_followed_players(get_current_user().id, query)


@blueprint.get("/me/follows/events")
@require_sign_in
@api_endpoint()
def list_followed_events(query: PageQuery) -> EventPage:
    return queries.list_followed_events(get_current_user().id, query)
