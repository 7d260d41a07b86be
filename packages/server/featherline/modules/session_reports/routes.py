from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, get_optional_user, require_sign_in
from featherline.modules.play_sessions.permissions import get_hosted_session, get_visible_session
from featherline.modules.session_reports import queries, service
from featherline.modules.session_reports.models import SessionReport
from featherline.modules.session_reports.schemas import (
    CreateSessionReportRequest,
    SessionReportPage,
    SessionReportResponse,
)

blueprint = Blueprint("session_reports", __name__)


@blueprint.get("/sessions/<uuid:session_id>/reports")
@allow_guests
@api_endpoint()
def list_session_reports(session_id: UUID, query: PageQuery) -> SessionReportPage:
    return queries.list_reports(get_visible_session(session_id).id, get_optional_user(), query)


@blueprint.post("/sessions/<uuid:session_id>/reports")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_session_report(session_id: UUID, json: CreateSessionReportRequest) -> SessionReportResponse:
    report = service.create_report(get_hosted_session(session_id).id, get_current_user(), json)
    return SessionReportResponse.model_validate(report)


@blueprint.delete("/session-reports/<uuid:report_id>")
@require_sign_in
@api_endpoint()
def delete_session_report(report_id: UUID) -> None:
    get_hosted_session(get_or_404(SessionReport, report_id).session_id)
    service.delete_report(report_id)
