from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import require_sign_in
from featherline.modules.audit_log import queries
from featherline.modules.audit_log.schemas import AuditLogPage, AuditLogQuery
from featherline.modules.events.permissions import get_managed_event

blueprint = Blueprint("audit_log", __name__)


@blueprint.get("/organiser/events/<uuid:event_id>/audit-log")
@require_sign_in
@api_endpoint()
def list_audit_records(event_id: UUID, query: AuditLogQuery) -> AuditLogPage:
    get_managed_event(event_id)
    return queries.list_audit_records(event_id, query)
