from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.http import MEGABYTE
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.entry_lists import service
from featherline.modules.entry_lists.schemas import EntryImportForm, EntryImportReport
from featherline.modules.entry_lists.sheets import MAX_FILE_BYTES
from featherline.modules.events.permissions import get_managed_event

# Leaves room for the `options` part beside a file of the maximum size.
MAX_BODY_BYTES = MAX_FILE_BYTES + MEGABYTE // 2

blueprint = Blueprint("entry_lists", __name__, url_prefix="/organiser")


@blueprint.post("/events/<uuid:event_id>/entries/import/preview")
@require_sign_in
@api_endpoint(max_body_bytes=MAX_BODY_BYTES)
def preview_entry_import(event_id: UUID, form: EntryImportForm) -> EntryImportReport:
    return service.preview_import(get_managed_event(event_id), read_upload(form))


@blueprint.post("/events/<uuid:event_id>/entries/import")
@require_sign_in
@api_endpoint(max_body_bytes=MAX_BODY_BYTES)
def import_entries(event_id: UUID, form: EntryImportForm) -> EntryImportReport:
    get_managed_event(event_id)
    return service.import_entries(event_id, get_current_user(), read_upload(form))


def read_upload(form: EntryImportForm) -> service.EntryList:
    return service.read_entry_list(form.file.read(), form.file.filename or "", form.options)
