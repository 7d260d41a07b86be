"""Each change has a `/preview` route that takes the same body, raises the same errors and writes nothing."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.draw_changes import reserves
from featherline.modules.draw_changes.preview import preview_change
from featherline.modules.draw_changes.replacement import replace_player
from featherline.modules.draw_changes.schemas import (
    DrawChangePreview,
    PromoteReserveRequest,
    ReplacePlayerRequest,
    SwapSlotsRequest,
)
from featherline.modules.draw_changes.slots import swap_slots
from featherline.modules.draw_changes.withdrawal import withdraw_entry
from featherline.modules.draws.queries import list_managed_draws
from featherline.modules.draws.schemas import ManagedDrawPage
from featherline.modules.entrants.permissions import get_managed_entry
from featherline.modules.entrants.schemas import AddEntryRequest
from featherline.modules.entries.models import Entry
from featherline.modules.entries.responses import build_entry_response
from featherline.modules.entries.schemas import EntryPage, EntryResponse
from featherline.modules.entry_management.schemas import ReviewEntryRequest
from featherline.modules.events.permissions import get_managed_category

blueprint = Blueprint("draw_changes", __name__, url_prefix="/organiser")


@blueprint.post("/categories/<uuid:category_id>/draws/swap")
@require_sign_in
@api_endpoint()
def swap_draw_slots(category_id: UUID, json: SwapSlotsRequest) -> ManagedDrawPage:
    category = get_managed_category(category_id)
    swap_slots(category, get_current_user(), json)
    return list_managed_draws(category)


@blueprint.post("/categories/<uuid:category_id>/draws/swap/preview")
@require_sign_in
@api_endpoint()
def preview_slot_swap(category_id: UUID, json: SwapSlotsRequest) -> DrawChangePreview:
    category = get_managed_category(category_id)
    return preview_change(category, lambda: swap_slots(category, get_current_user(), json))


@blueprint.post("/entries/<uuid:entry_id>/withdraw")
@require_sign_in
@api_endpoint()
def withdraw_managed_entry(entry_id: UUID, json: ReviewEntryRequest) -> EntryResponse:
    get_managed_entry(entry_id)
    return build_response(withdraw_entry(entry_id, get_current_user(), json.reason))


@blueprint.post("/entries/<uuid:entry_id>/withdraw/preview")
@require_sign_in
@api_endpoint()
def preview_withdrawal(entry_id: UUID, json: ReviewEntryRequest) -> DrawChangePreview:
    category = get_managed_entry(entry_id).category
    return preview_change(category, lambda: withdraw_entry(entry_id, get_current_user(), json.reason))


@blueprint.get("/categories/<uuid:category_id>/reserves")
@require_sign_in
@api_endpoint()
def list_reserves(category_id: UUID, query: PageQuery) -> EntryPage:
    get_managed_category(category_id)
    return reserves.list_reserves(category_id, get_current_user(), query)


@blueprint.post("/categories/<uuid:category_id>/reserves")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def add_reserve(category_id: UUID, json: AddEntryRequest) -> EntryResponse:
    get_managed_category(category_id)
    return build_response(reserves.add_reserve(category_id, get_current_user(), json))


@blueprint.post("/entries/<uuid:entry_id>/promote")
@require_sign_in
@api_endpoint()
def promote_reserve(entry_id: UUID, json: PromoteReserveRequest) -> EntryResponse:
    get_managed_entry(entry_id)
    return build_response(reserves.promote_reserve(entry_id, get_current_user(), json.slot))


@blueprint.post("/entries/<uuid:entry_id>/promote/preview")
@require_sign_in
@api_endpoint()
def preview_reserve_promotion(entry_id: UUID, json: PromoteReserveRequest) -> DrawChangePreview:
    category = get_managed_entry(entry_id).category
    return preview_change(category, lambda: reserves.promote_reserve(entry_id, get_current_user(), json.slot))


@blueprint.post("/entries/<uuid:entry_id>/replace-player")
@require_sign_in
@api_endpoint()
def replace_entry_player(entry_id: UUID, json: ReplacePlayerRequest) -> EntryResponse:
    get_managed_entry(entry_id)
    return build_response(replace_player(entry_id, get_current_user(), json))


@blueprint.post("/entries/<uuid:entry_id>/replace-player/preview")
@require_sign_in
@api_endpoint()
def preview_player_replacement(entry_id: UUID, json: ReplacePlayerRequest) -> DrawChangePreview:
    category = get_managed_entry(entry_id).category
    return preview_change(category, lambda: replace_player(entry_id, get_current_user(), json))


def build_response(entry: Entry) -> EntryResponse:
    return build_entry_response(entry, get_current_user(), is_organiser=True)
