from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.modules.events.caching import BY_EVENT_ID, cache_event_response
from featherline.modules.matches import event_queries
from featherline.modules.matches.live_scores import update_live_scores
from featherline.modules.matches.permissions import get_visible_match
from featherline.modules.matches.queries import load_match
from featherline.modules.matches.schemas import EventMatchesQuery, MatchPage, MatchResponse, TeamTiePage

blueprint = Blueprint("matches", __name__)


@blueprint.get("/events/<uuid:event_id>/matches")
@allow_guests
@cache_event_response(BY_EVENT_ID, update_body=update_live_scores)
@api_endpoint()
def list_event_matches(event_id: UUID, query: EventMatchesQuery) -> MatchPage:
    return event_queries.list_event_matches(event_id, query)


@blueprint.get("/events/<uuid:event_id>/team-ties")
@allow_guests
@cache_event_response(BY_EVENT_ID, update_body=update_live_scores)
@api_endpoint()
def list_team_ties(event_id: UUID, query: EventMatchesQuery) -> TeamTiePage:
    return event_queries.list_team_ties(event_id, query)


@blueprint.get("/matches/<uuid:match_id>")
@allow_guests
@api_endpoint()
def get_match(match_id: UUID) -> MatchResponse:
    return load_match(get_visible_match(match_id).id)


@blueprint.get("/matches/<uuid:match_id>/rubbers")
@allow_guests
@api_endpoint()
def list_rubbers(match_id: UUID) -> MatchPage:
    return MatchPage(items=event_queries.load_rubbers([get_visible_match(match_id).id]))
