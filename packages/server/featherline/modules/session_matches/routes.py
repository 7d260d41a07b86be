from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import require_sign_in
from featherline.modules.matches.queries import load_match
from featherline.modules.matches.schemas import MatchPage, MatchResponse
from featherline.modules.play_sessions.permissions import get_hosted_session, get_visible_session
from featherline.modules.session_matches import queries, service
from featherline.modules.session_matches.next_match import suggest_next_match
from featherline.modules.session_matches.schemas import (
    NextMatchQuery,
    NextMatchResponse,
    SessionMatchRequest,
    SessionMatchVersion,
    SessionSummaryPage,
    UpdateSessionMatchRequest,
)

blueprint = Blueprint("session_matches", __name__)


@blueprint.get("/sessions/<uuid:session_id>/matches")
@allow_guests
@api_endpoint()
def list_session_matches(session_id: UUID, query: PageQuery) -> MatchPage:
    return queries.list_matches(get_visible_session(session_id).id, query)


@blueprint.post("/sessions/<uuid:session_id>/matches")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_session_match(session_id: UUID, json: SessionMatchRequest) -> MatchResponse:
    return load_match(service.create_match(get_hosted_session(session_id).id, json).id)


@blueprint.put("/sessions/<uuid:session_id>/matches/<uuid:match_id>")
@require_sign_in
@api_endpoint()
def update_session_match(session_id: UUID, match_id: UUID, json: UpdateSessionMatchRequest) -> MatchResponse:
    return load_match(service.update_match(get_hosted_session(session_id).id, match_id, json).id)


@blueprint.post("/sessions/<uuid:session_id>/matches/<uuid:match_id>/finish-as-one-game")
@require_sign_in
@api_endpoint()
def finish_session_match_as_one_game(session_id: UUID, match_id: UUID, json: SessionMatchVersion) -> MatchResponse:
    return load_match(service.finish_as_one_game(get_hosted_session(session_id).id, match_id, json.version).id)


@blueprint.delete("/sessions/<uuid:session_id>/matches/<uuid:match_id>")
@require_sign_in
@api_endpoint()
def delete_session_match(session_id: UUID, match_id: UUID) -> None:
    service.delete_match(get_hosted_session(session_id).id, match_id)


@blueprint.get("/sessions/<uuid:session_id>/next-match")
@require_sign_in
@api_endpoint()
def get_next_session_match(session_id: UUID, query: NextMatchQuery) -> NextMatchResponse:
    return suggest_next_match(get_hosted_session(session_id), query)


@blueprint.get("/sessions/<uuid:session_id>/summary")
@allow_guests
@api_endpoint()
def get_session_summary(session_id: UUID, query: PageQuery) -> SessionSummaryPage:
    return queries.list_summary_rows(get_visible_session(session_id).id, query)
