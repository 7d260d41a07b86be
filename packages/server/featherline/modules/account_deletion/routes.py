from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.account_deletion import preview, service
from featherline.modules.account_deletion.schemas import DeletionPreviewResponse
from featherline.modules.accounts.authentication import get_current_user, lock_current_user, require_sign_in

blueprint = Blueprint("account_deletion", __name__)


@blueprint.get("/me/deletion-preview")
@require_sign_in
@api_endpoint()
def get_deletion_preview() -> DeletionPreviewResponse:
    return preview.build_deletion_preview(get_current_user())


@blueprint.delete("/me")
@require_sign_in
@api_endpoint()
def delete_account() -> None:
    service.delete_account(lock_current_user())
