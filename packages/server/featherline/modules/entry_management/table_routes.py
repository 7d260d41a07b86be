"""Routes that read or change many entries."""

from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.entry_management import bulk, queries, seeds
from featherline.modules.entry_management.schemas import (
    BulkEntryResult,
    BulkPaidRequest,
    BulkReviewRequest,
    EntryTableQuery,
    EventPlayerPage,
    EventPlayerQuery,
    ManagedEntryPage,
    SetSeedsRequest,
)
from featherline.modules.events.permissions import get_managed_category, get_managed_event

blueprint = Blueprint("entry_table", __name__, url_prefix="/organiser")


@blueprint.get("/events/<uuid:event_id>/entries")
@require_sign_in
@api_endpoint()
def list_managed_entries(event_id: UUID, query: EntryTableQuery) -> ManagedEntryPage:
    get_managed_event(event_id)
    return queries.list_managed_entries(event_id, get_current_user(), query)


@blueprint.get("/events/<uuid:event_id>/entrants")
@require_sign_in
@api_endpoint()
def search_event_players(event_id: UUID, query: EventPlayerQuery) -> EventPlayerPage:
    get_managed_event(event_id)
    return queries.search_event_players(event_id, query)


@blueprint.post("/events/<uuid:event_id>/entries/approve")
@require_sign_in
@api_endpoint()
def approve_entries(event_id: UUID, json: BulkReviewRequest) -> BulkEntryResult:
    get_managed_event(event_id)
    return bulk.approve_entries(event_id, get_current_user(), json)


@blueprint.post("/events/<uuid:event_id>/entries/reject")
@require_sign_in
@api_endpoint()
def reject_entries(event_id: UUID, json: BulkReviewRequest) -> BulkEntryResult:
    get_managed_event(event_id)
    return bulk.reject_entries(event_id, get_current_user(), json)


@blueprint.post("/events/<uuid:event_id>/entries/paid")
@require_sign_in
@api_endpoint()
def set_paid_marks(event_id: UUID, json: BulkPaidRequest) -> BulkEntryResult:
    get_managed_event(event_id)
    return bulk.set_paid_marks(event_id, get_current_user(), json)


@blueprint.put("/categories/<uuid:category_id>/seeds")
@require_sign_in
@api_endpoint()
def set_seeds(category_id: UUID, json: SetSeedsRequest) -> None:
    get_managed_category(category_id)
    seeds.set_seeds(category_id, get_current_user(), json.entry_ids)
