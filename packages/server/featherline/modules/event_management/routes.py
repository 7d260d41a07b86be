from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.event_listing.queries import load_category
from featherline.modules.event_listing.schemas import CategoryResponse
from featherline.modules.event_management import categories, duplication, queries, service
from featherline.modules.event_management.schemas import (
    CreateCategoryRequest,
    CreateEventRequest,
    DuplicateEventRequest,
    ManagedEventPage,
    ManagedEventResponse,
    ReorderCategoriesRequest,
    UpdateCategoryRequest,
    UpdateEventRequest,
)
from featherline.modules.events.models import StaffRole
from featherline.modules.events.permissions import get_managed_category, get_managed_event

blueprint = Blueprint("event_management", __name__, url_prefix="/organiser")


@blueprint.get("/events")
@require_sign_in
@api_endpoint()
def list_managed_events(query: PageQuery) -> ManagedEventPage:
    return queries.list_managed_events(get_current_user(), query)


@blueprint.post("/events")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_event(json: CreateEventRequest) -> ManagedEventResponse:
    event = service.create_event(get_current_user(), json)
    return queries.load_managed_event(event.id, get_current_user())


@blueprint.get("/events/<uuid:event_id>")
@require_sign_in
@api_endpoint()
def get_organiser_event(event_id: UUID) -> ManagedEventResponse:
    get_managed_event(event_id, StaffRole.SCORER)
    return queries.load_managed_event(event_id, get_current_user())


@blueprint.patch("/events/<uuid:event_id>")
@require_sign_in
@api_endpoint()
def update_event(event_id: UUID, json: UpdateEventRequest) -> ManagedEventResponse:
    get_managed_event(event_id)
    service.update_event(event_id, json)
    return queries.load_managed_event(event_id, get_current_user())


@blueprint.delete("/events/<uuid:event_id>")
@require_sign_in
@api_endpoint()
def delete_draft_event(event_id: UUID) -> None:
    get_managed_event(event_id, StaffRole.OWNER)
    service.delete_draft_event(event_id)


@blueprint.post("/events/<uuid:event_id>/duplicate")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def duplicate_event(event_id: UUID, json: DuplicateEventRequest) -> ManagedEventResponse:
    event = duplication.duplicate_event(get_managed_event(event_id), get_current_user(), json)
    return queries.load_managed_event(event.id, get_current_user())


@blueprint.post("/events/<uuid:event_id>/categories")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_category(event_id: UUID, json: CreateCategoryRequest) -> CategoryResponse:
    get_managed_event(event_id)
    return load_category(categories.create_category(event_id, json).id)


@blueprint.put("/events/<uuid:event_id>/category-order")
@require_sign_in
@api_endpoint()
def reorder_categories(event_id: UUID, json: ReorderCategoriesRequest) -> ManagedEventResponse:
    get_managed_event(event_id)
    categories.reorder_categories(event_id, json.category_ids)
    return queries.load_managed_event(event_id, get_current_user())


@blueprint.patch("/categories/<uuid:category_id>")
@require_sign_in
@api_endpoint()
def update_category(category_id: UUID, json: UpdateCategoryRequest) -> CategoryResponse:
    get_managed_category(category_id)
    return load_category(categories.update_category(category_id, json).id)


@blueprint.delete("/categories/<uuid:category_id>")
@require_sign_in
@api_endpoint()
def delete_category(category_id: UUID) -> None:
    get_managed_category(category_id)
    categories.delete_category(category_id)
