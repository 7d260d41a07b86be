from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.estimates import cache
from featherline.modules.estimates.next_match import find_next_match
from featherline.modules.estimates.schemas import EventEstimatesResponse, OwnNextMatchResponse
from featherline.modules.events.caching import BY_EVENT_ID, cache_event_response

blueprint = Blueprint("estimates", __name__)


@blueprint.get("/events/<uuid:event_id>/estimates")
@allow_guests
@cache_event_response(BY_EVENT_ID, compute_version=lambda _revision: cache.get_interval_index())
@api_endpoint()
def get_event_estimates(event_id: UUID) -> EventEstimatesResponse:
    return cache.get_event_estimates(event_id)


@blueprint.get("/me/next-match")
@require_sign_in
@api_endpoint()
def get_own_next_match() -> OwnNextMatchResponse:
    return OwnNextMatchResponse(next_match=find_next_match(get_current_user()))
