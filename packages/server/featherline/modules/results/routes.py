from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.events.models import StaffRole
from featherline.modules.matches.permissions import get_managed_match
from featherline.modules.matches.queries import load_match
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.results import lineups, service
from featherline.modules.results.schemas import ResultVersion, SaveResultRequest, SetLineupRequest

blueprint = Blueprint("results", __name__)


@blueprint.put("/organiser/matches/<uuid:match_id>/result")
@require_sign_in
@api_endpoint()
def save_match_result(match_id: UUID, json: SaveResultRequest) -> MatchResponse:
    match = get_managed_match(match_id, StaffRole.SCORER)
    service.save_result(match, get_current_user(), json.version, json.to_result())
    return load_match(match_id)


@blueprint.delete("/organiser/matches/<uuid:match_id>/result")
@require_sign_in
@api_endpoint()
def clear_match_result(match_id: UUID, query: ResultVersion) -> MatchResponse:
    service.clear_result(get_managed_match(match_id, StaffRole.SCORER), get_current_user(), query.version)
    return load_match(match_id)


@blueprint.put("/organiser/matches/<uuid:match_id>/lineup")
@require_sign_in
@api_endpoint()
def set_rubber_lineup(match_id: UUID, json: SetLineupRequest) -> MatchResponse:
    lineups.set_lineup(get_managed_match(match_id), get_current_user(), json)
    return load_match(match_id)
