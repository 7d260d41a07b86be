from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.events.models import StaffRole
from featherline.modules.matches.permissions import get_managed_match, get_visible_match
from featherline.modules.umpiring import queries, service
from featherline.modules.umpiring.schemas import (
    RallyLogResponse,
    SaveRallyLogRequest,
    SaveRallyLogResponse,
    UmpirePadResponse,
)

blueprint = Blueprint("umpiring", __name__)


@blueprint.get("/matches/<uuid:match_id>/rally-log")
@allow_guests
@api_endpoint()
def get_rally_log(match_id: UUID) -> RallyLogResponse:
    return queries.load_rally_log(get_visible_match(match_id))


@blueprint.get("/organiser/matches/<uuid:match_id>/umpire-pad")
@require_sign_in
@api_endpoint()
def get_umpire_pad(match_id: UUID) -> UmpirePadResponse:
    return queries.load_umpire_pad(get_managed_match(match_id, StaffRole.SCORER))


@blueprint.put("/organiser/matches/<uuid:match_id>/rally-log")
@require_sign_in
@api_endpoint()
def save_rally_log(match_id: UUID, json: SaveRallyLogRequest) -> SaveRallyLogResponse:
    match = get_managed_match(match_id, StaffRole.SCORER)
    log = service.save_rally_log(match, get_current_user(), json)
    return SaveRallyLogResponse(
        sequence_number=log.sequence_number,
        version=match.version,
        status=match.status,
        games=match.games,
        winner=match.winner,
    )
