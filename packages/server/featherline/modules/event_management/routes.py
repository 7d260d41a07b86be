from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.event_listing.queries import load_category, load_event
from featherline.modules.event_listing.schemas import CategoryResponse, EventResponse
from featherline.modules.event_management import categories, service
from featherline.modules.event_management.schemas import CreateCategoryRequest, CreateEventRequest, UpdateEventRequest
from featherline.modules.events.permissions import get_managed_event

blueprint = Blueprint("event_management", __name__, url_prefix="/organiser")


@blueprint.post("/events")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_event(json: CreateEventRequest) -> EventResponse:
    return load_event(service.create_event(get_current_user(), json).id)


@blueprint.patch("/events/<uuid:event_id>")
@require_sign_in
@api_endpoint()
def update_event(event_id: UUID, json: UpdateEventRequest) -> EventResponse:
    get_managed_event(event_id)
    return load_event(service.update_event(event_id, json).id)


@blueprint.post("/events/<uuid:event_id>/categories")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_category(event_id: UUID, json: CreateCategoryRequest) -> CategoryResponse:
    get_managed_event(event_id)
    return load_category(categories.create_category(event_id, json).id)
