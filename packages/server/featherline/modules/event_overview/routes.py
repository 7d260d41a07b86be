from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import require_sign_in
from featherline.modules.event_overview.queries import load_overview
from featherline.modules.event_overview.schemas import EventOverview
from featherline.modules.events.permissions import get_managed_event

blueprint = Blueprint("event_overview", __name__)


@blueprint.get("/organiser/events/<uuid:event_id>/overview")
@require_sign_in
@api_endpoint()
def get_event_overview(event_id: UUID) -> EventOverview:
    return load_overview(get_managed_event(event_id))
