from http import HTTPStatus
from uuid import UUID

import limits
from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.rate_limits import consume_rate_limit
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.entries.models import Entry
from featherline.modules.registration import invite_answers, invite_management, membership, submission
from featherline.modules.registration.permissions import get_visible_category, get_visible_entry
from featherline.modules.registration.responses import build_entry_detail
from featherline.modules.registration.schemas import (
    AcceptInviteRequest,
    EntryDetailResponse,
    InvitePlayersRequest,
    SubmitEntryRequest,
    UpdateOwnEntryRequest,
)

# Every invite sends an email. The limit allows two teams of the maximum size.
INVITE_LIMIT = limits.parse("40 per hour")

blueprint = Blueprint("registration", __name__)


@blueprint.post("/categories/<uuid:category_id>/entries")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def submit_entry(category_id: UUID, json: SubmitEntryRequest) -> EntryDetailResponse:
    category = get_visible_category(category_id)
    consume_invite_limit(len(json.invitees))
    return build_response(submission.submit_entry(category, get_current_user(), json))


@blueprint.get("/entries/<uuid:entry_id>")
@require_sign_in
@api_endpoint()
def get_own_entry(entry_id: UUID) -> EntryDetailResponse:
    return build_response(get_visible_entry(entry_id, get_current_user()))


@blueprint.patch("/entries/<uuid:entry_id>")
@require_sign_in
@api_endpoint()
def update_own_entry(entry_id: UUID, json: UpdateOwnEntryRequest) -> EntryDetailResponse:
    entry = get_visible_entry(entry_id, get_current_user())
    membership.update_own_form(entry, get_current_user(), json.form_data)
    return build_response(entry)


@blueprint.post("/entries/<uuid:entry_id>/withdraw")
@require_sign_in
@api_endpoint()
def withdraw_own_entry(entry_id: UUID) -> EntryDetailResponse:
    entry = get_visible_entry(entry_id, get_current_user())
    membership.withdraw_own_entry(entry, get_current_user())
    return build_response(entry)


@blueprint.post("/entries/<uuid:entry_id>/leave")
@require_sign_in
@api_endpoint()
def leave_entry(entry_id: UUID) -> None:
    membership.leave_entry(get_visible_entry(entry_id, get_current_user()), get_current_user())


@blueprint.post("/entries/<uuid:entry_id>/invites")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def invite_players(entry_id: UUID, json: InvitePlayersRequest) -> EntryDetailResponse:
    entry = get_visible_entry(entry_id, get_current_user())
    consume_invite_limit(len(json.invitees))
    invite_management.invite_players(entry, get_current_user(), json.invitees)
    return build_response(entry)


@blueprint.delete("/entries/<uuid:entry_id>/invites")
@require_sign_in
@api_endpoint()
def drop_invites(entry_id: UUID) -> EntryDetailResponse:
    entry = get_visible_entry(entry_id, get_current_user())
    invite_management.drop_invites(entry, get_current_user())
    return build_response(entry)


@blueprint.delete("/entries/<uuid:entry_id>/invites/<uuid:invite_id>")
@require_sign_in
@api_endpoint()
def cancel_invite(entry_id: UUID, invite_id: UUID) -> EntryDetailResponse:
    entry = get_visible_entry(entry_id, get_current_user())
    invite_management.cancel_invite(entry, get_current_user(), invite_id)
    return build_response(entry)


@blueprint.post("/invites/<uuid:invite_id>/accept")
@require_sign_in
@api_endpoint()
def accept_invite(invite_id: UUID, json: AcceptInviteRequest) -> EntryDetailResponse:
    return build_response(invite_answers.accept_invite(invite_id, get_current_user(), json.form_data))


@blueprint.post("/invites/<uuid:invite_id>/decline")
@require_sign_in
@api_endpoint()
def decline_invite(invite_id: UUID) -> EntryDetailResponse:
    return build_response(invite_answers.decline_invite(invite_id, get_current_user()))


def consume_invite_limit(invite_count: int) -> None:
    for _ in range(invite_count):
        consume_rate_limit(INVITE_LIMIT, f"invite:{get_current_user().id}", "Too many invites sent")


def build_response(entry: Entry) -> EntryDetailResponse:
    return build_entry_detail(entry, get_current_user())
