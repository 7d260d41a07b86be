from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.feed import public_queries, queries
from featherline.modules.feed.schemas import FeedPage, LiveMatchPage
from featherline.modules.matches.schemas import MatchPage

blueprint = Blueprint("feed", __name__)


@blueprint.get("/feed")
@require_sign_in
@api_endpoint()
def list_feed_items(query: PageQuery) -> FeedPage:
    return queries.list_feed_items(get_current_user().id, query)


@blueprint.get("/matches/live")
@allow_guests
@api_endpoint()
def list_live_matches(query: PageQuery) -> LiveMatchPage:
    return public_queries.list_live_matches(query)


@blueprint.get("/matches/recent")
@allow_guests
@api_endpoint()
def list_recent_results(query: PageQuery) -> MatchPage:
    return public_queries.list_recent_results(query)
