from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.modules.event_listing import queries
from featherline.modules.event_listing.schemas import EventListQuery, EventPage, EventResponse
from featherline.modules.events.caching import BY_EVENT_ID, cache_event_response

blueprint = Blueprint("event_listing", __name__)


@blueprint.get("/events")
@allow_guests
@api_endpoint()
def list_events(query: EventListQuery) -> EventPage:
    return queries.list_events(query)


@blueprint.get("/events/<uuid:event_id>")
@allow_guests
@cache_event_response(BY_EVENT_ID)
@api_endpoint()
def get_event(event_id: UUID) -> EventResponse:
    return queries.load_event(event_id)
