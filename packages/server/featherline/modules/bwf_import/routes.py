from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.core.http import MEGABYTE
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user
from featherline.modules.bwf_import import uploads
from featherline.modules.bwf_import.models import BwfImport
from featherline.modules.bwf_import.schemas import BwfImportPage, BwfImportResponse, CreateBwfImportRequest
from featherline.modules.platform_admins.access import require_platform_admin

MAX_UPLOAD_BYTES = 100 * MEGABYTE

blueprint = Blueprint("bwf_import", __name__)


@blueprint.post("/admin/bwf-imports")
@require_platform_admin
@api_endpoint(HTTPStatus.CREATED, max_body_bytes=MAX_UPLOAD_BYTES)
def create_bwf_import(form: CreateBwfImportRequest) -> BwfImportResponse:
    return BwfImportResponse.model_validate(uploads.create_import(get_current_user(), form))


@blueprint.get("/admin/bwf-imports")
@require_platform_admin
@api_endpoint()
def list_bwf_imports(query: PageQuery) -> BwfImportPage:
    return uploads.list_imports(query)


@blueprint.get("/admin/bwf-imports/<uuid:import_id>")
@require_platform_admin
@api_endpoint()
def get_bwf_import(import_id: UUID) -> BwfImportResponse:
    return BwfImportResponse.model_validate(get_or_404(BwfImport, import_id))
