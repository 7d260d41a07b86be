from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.modules.estimates.cache import get_interval_index
from featherline.modules.events.caching import BY_EVENT_ID, cache_event_response
from featherline.modules.events.models import Event
from featherline.modules.venue_display.queries import load_venue_display
from featherline.modules.venue_display.schemas import VenueDisplayResponse

blueprint = Blueprint("venue_display", __name__)


def compute_display_version(revision: int) -> int:
    """Neither term ever decreases, so the sum changes with every write and with every refresh of the estimates."""
    return revision + get_interval_index()


@blueprint.get("/events/<uuid:event_id>/venue-display")
@allow_guests
@cache_event_response(BY_EVENT_ID, compute_version=compute_display_version)
@api_endpoint()
def get_venue_display(event_id: UUID) -> VenueDisplayResponse:
    return load_venue_display(get_or_404(Event, event_id))
