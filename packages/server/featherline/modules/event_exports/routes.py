from uuid import UUID

import spectree
from flask import Blueprint, Response

from featherline.core.api import api
from featherline.core.search import normalize_search_text
from featherline.modules.accounts.authentication import require_sign_in
from featherline.modules.event_exports.entries import build_entries_table
from featherline.modules.event_exports.results import build_results_table
from featherline.modules.event_exports.schemas import ExportFormat, ExportQuery
from featherline.modules.event_exports.writers import Table, write_csv, write_xlsx
from featherline.modules.events.models import Event
from featherline.modules.events.permissions import get_managed_event

MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

blueprint = Blueprint("event_exports", __name__, url_prefix="/organiser")


@blueprint.get("/events/<uuid:event_id>/entries/export")
@require_sign_in
@api.validate(resp=spectree.Response(HTTP_200=None), operation_id="export_entries")
def export_entries(event_id: UUID, query: ExportQuery) -> Response:
    event = get_managed_event(event_id)
    return send_table(event, "Entries", build_entries_table(event), query.format)


@blueprint.get("/events/<uuid:event_id>/results/export")
@require_sign_in
@api.validate(resp=spectree.Response(HTTP_200=None), operation_id="export_results")
def export_results(event_id: UUID, query: ExportQuery) -> Response:
    event = get_managed_event(event_id)
    return send_table(event, "Results", build_results_table(event), query.format)


def send_table(event: Event, title: str, table: Table, export_format: ExportFormat) -> Response:
    content = write_csv(table) if export_format is ExportFormat.CSV else write_xlsx(table, title)
    file_name = f"{normalize_search_text(event.name, title).replace(' ', '-')}.{export_format}"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, mimetype=MEDIA_TYPES[export_format], headers=headers)
