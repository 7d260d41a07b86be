from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.entrants.permissions import get_managed_entry
from featherline.modules.entrants.schemas import AddEntryRequest
from featherline.modules.entries.models import Entry
from featherline.modules.entries.responses import build_entry_response
from featherline.modules.entries.schemas import EntryResponse
from featherline.modules.entry_management import review, service
from featherline.modules.entry_management.schemas import ReviewEntryRequest
from featherline.modules.events.permissions import get_managed_category

blueprint = Blueprint("entry_management", __name__, url_prefix="/organiser")


@blueprint.post("/categories/<uuid:category_id>/entries")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def add_entry(category_id: UUID, json: AddEntryRequest) -> EntryResponse:
    get_managed_category(category_id)
    return build_response(service.add_entry(category_id, get_current_user(), json))


@blueprint.post("/entries/<uuid:entry_id>/approve")
@require_sign_in
@api_endpoint()
def approve_entry(entry_id: UUID, json: ReviewEntryRequest) -> EntryResponse:
    get_managed_entry(entry_id)
    return build_response(review.approve_entry(entry_id, get_current_user(), json.reason))


@blueprint.post("/entries/<uuid:entry_id>/reject")
@require_sign_in
@api_endpoint()
def reject_entry(entry_id: UUID, json: ReviewEntryRequest) -> EntryResponse:
    get_managed_entry(entry_id)
    return build_response(review.reject_entry(entry_id, get_current_user(), json.reason))


def build_response(entry: Entry) -> EntryResponse:
    return build_entry_response(entry, get_current_user(), is_organiser=True)
