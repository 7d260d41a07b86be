"""Routes for one entry."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.entrants.permissions import get_managed_entry
from featherline.modules.entrants.schemas import AddEntryRequest
from featherline.modules.entries.models import Entry
from featherline.modules.entry_management import editing, entrant_details, moving, review, service
from featherline.modules.entry_management.responses import load_managed_entries
from featherline.modules.entry_management.schemas import (
    EditEntrantRequest,
    EditEntryRequest,
    ManagedEntryResponse,
    MoveEntryRequest,
    ReviewEntryRequest,
)
from featherline.modules.events.permissions import get_managed_category

blueprint = Blueprint("entry_management", __name__, url_prefix="/organiser")


@blueprint.post("/categories/<uuid:category_id>/entries")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def add_entry(category_id: UUID, json: AddEntryRequest) -> ManagedEntryResponse:
    get_managed_category(category_id)
    return build_response(service.add_entry(category_id, get_current_user(), json))


@blueprint.get("/entries/<uuid:entry_id>")
@require_sign_in
@api_endpoint()
def get_organiser_entry(entry_id: UUID) -> ManagedEntryResponse:
    return build_response(get_managed_entry(entry_id))


@blueprint.patch("/entries/<uuid:entry_id>")
@require_sign_in
@api_endpoint()
def edit_entry(entry_id: UUID, json: EditEntryRequest) -> ManagedEntryResponse:
    get_managed_entry(entry_id)
    return build_response(editing.edit_entry(entry_id, get_current_user(), json))


@blueprint.patch("/entries/<uuid:entry_id>/members/<uuid:player_id>")
@require_sign_in
@api_endpoint()
def edit_entrant(entry_id: UUID, player_id: UUID, json: EditEntrantRequest) -> ManagedEntryResponse:
    get_managed_entry(entry_id)
    return build_response(entrant_details.edit_entrant(entry_id, player_id, get_current_user(), json))


@blueprint.post("/entries/<uuid:entry_id>/approve")
@require_sign_in
@api_endpoint()
def approve_entry(entry_id: UUID, json: ReviewEntryRequest) -> ManagedEntryResponse:
    get_managed_entry(entry_id)
    return build_response(review.approve_entry(entry_id, get_current_user(), json.reason))


@blueprint.post("/entries/<uuid:entry_id>/reject")
@require_sign_in
@api_endpoint()
def reject_entry(entry_id: UUID, json: ReviewEntryRequest) -> ManagedEntryResponse:
    get_managed_entry(entry_id)
    return build_response(review.reject_entry(entry_id, get_current_user(), json.reason))


@blueprint.post("/entries/<uuid:entry_id>/move")
@require_sign_in
@api_endpoint()
def move_entry(entry_id: UUID, json: MoveEntryRequest) -> ManagedEntryResponse:
    get_managed_entry(entry_id)
    return build_response(moving.move_entry(entry_id, get_current_user(), json.category_id))


def build_response(entry: Entry) -> ManagedEntryResponse:
    return load_managed_entries([entry.id], get_current_user())[0]
