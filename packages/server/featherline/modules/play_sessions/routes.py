from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, get_optional_user, require_sign_in
from featherline.modules.play_sessions import attendance, queries, service
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.play_sessions.permissions import get_hosted_session, get_visible_session
from featherline.modules.play_sessions.schemas import (
    AddGuestRequest,
    CreateSessionRequest,
    RepeatSessionRequest,
    SessionListQuery,
    SessionPage,
    SessionResponse,
    UpdateAttendeeRequest,
    UpdateSessionRequest,
)

blueprint = Blueprint("play_sessions", __name__)


def build_response(play_session: PlaySession) -> SessionResponse:
    return queries.build_session_response(play_session, get_optional_user())


@blueprint.get("/sessions")
@allow_guests
@api_endpoint()
def list_sessions(query: SessionListQuery) -> SessionPage:
    return queries.list_upcoming_sessions(get_optional_user(), query)


@blueprint.get("/me/sessions")
@require_sign_in
@api_endpoint()
def list_my_sessions(query: SessionListQuery) -> SessionPage:
    return queries.list_user_sessions(get_current_user(), query)


@blueprint.post("/sessions")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_session(json: CreateSessionRequest) -> SessionResponse:
    return build_response(service.create_session(get_current_user(), json))


@blueprint.get("/sessions/<uuid:session_id>")
@allow_guests
@api_endpoint()
def get_session(session_id: UUID) -> SessionResponse:
    return build_response(get_visible_session(session_id))


@blueprint.patch("/sessions/<uuid:session_id>")
@require_sign_in
@api_endpoint()
def update_session(session_id: UUID, json: UpdateSessionRequest) -> SessionResponse:
    return build_response(service.update_session(get_hosted_session(session_id).id, json))


@blueprint.post("/sessions/<uuid:session_id>/cancel")
@require_sign_in
@api_endpoint()
def cancel_session(session_id: UUID) -> SessionResponse:
    return build_response(service.cancel_session(get_hosted_session(session_id).id))


@blueprint.post("/sessions/<uuid:session_id>/repeat")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def repeat_session(session_id: UUID, json: RepeatSessionRequest) -> SessionResponse:
    return build_response(service.repeat_session(get_hosted_session(session_id).id, get_current_user(), json.time_zone))


@blueprint.put("/sessions/<uuid:session_id>/attendance")
@require_sign_in
@api_endpoint()
def join_session(session_id: UUID) -> SessionResponse:
    return build_response(attendance.join_session(get_visible_session(session_id).id, get_current_user()))


@blueprint.delete("/sessions/<uuid:session_id>/attendance")
@require_sign_in
@api_endpoint()
def leave_session(session_id: UUID) -> SessionResponse:
    return build_response(attendance.leave_session(get_visible_session(session_id).id, get_current_user()))


@blueprint.put("/sessions/<uuid:session_id>/waitlist")
@require_sign_in
@api_endpoint()
def join_session_waitlist(session_id: UUID) -> SessionResponse:
    play_session = get_visible_session(session_id)
    return build_response(attendance.join_session(play_session.id, get_current_user(), allow_waitlist=True))


@blueprint.post("/sessions/<uuid:session_id>/guests")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def add_session_guest(session_id: UUID, json: AddGuestRequest) -> SessionResponse:
    return build_response(attendance.add_guest(get_hosted_session(session_id).id, json.name))


@blueprint.patch("/sessions/<uuid:session_id>/attendees/<uuid:player_id>")
@require_sign_in
@api_endpoint()
def update_session_attendee(session_id: UUID, player_id: UUID, json: UpdateAttendeeRequest) -> SessionResponse:
    if player_id != get_current_user().player_id:
        get_hosted_session(session_id)
    return build_response(attendance.set_sitting_out(session_id, player_id, is_sitting_out=json.is_sitting_out))


@blueprint.delete("/sessions/<uuid:session_id>/attendees/<uuid:player_id>")
@require_sign_in
@api_endpoint()
def remove_session_attendee(session_id: UUID, player_id: UUID) -> SessionResponse:
    return build_response(attendance.remove_attendee(get_hosted_session(session_id).id, player_id))
