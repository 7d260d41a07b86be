from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.events.models import StaffRole
from featherline.modules.events.permissions import get_managed_event
from featherline.modules.match_desk import service
from featherline.modules.match_desk.queries import load_match_desk
from featherline.modules.match_desk.schemas import CourtAssignmentRequest, MatchDeskQuery, MatchDeskResponse
from featherline.modules.matches.permissions import get_managed_match
from featherline.modules.matches.queries import load_match
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.results.schemas import ResultVersion

blueprint = Blueprint("match_desk", __name__, url_prefix="/organiser")


@blueprint.get("/events/<uuid:event_id>/match-desk")
@require_sign_in
@api_endpoint()
def get_match_desk(event_id: UUID, query: MatchDeskQuery) -> MatchDeskResponse:
    return load_match_desk(get_managed_event(event_id, StaffRole.SCORER), query)


@blueprint.post("/matches/<uuid:match_id>/call")
@require_sign_in
@api_endpoint()
def call_match_to_court(match_id: UUID, json: CourtAssignmentRequest) -> MatchResponse:
    service.call_match(get_managed_match(match_id, StaffRole.SCORER), json)
    return load_match(match_id)


@blueprint.delete("/matches/<uuid:match_id>/call")
@require_sign_in
@api_endpoint()
def undo_court_call(match_id: UUID, query: ResultVersion) -> MatchResponse:
    service.undo_call(get_managed_match(match_id, StaffRole.SCORER), query.version)
    return load_match(match_id)


@blueprint.post("/matches/<uuid:match_id>/start")
@require_sign_in
@api_endpoint()
def start_event_match(match_id: UUID, json: CourtAssignmentRequest) -> MatchResponse:
    service.start_match(get_managed_match(match_id, StaffRole.SCORER), get_current_user(), json)
    return load_match(match_id)
