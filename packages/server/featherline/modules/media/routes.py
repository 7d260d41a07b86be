from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

import limits
from flask import Blueprint, Response, send_from_directory

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.rate_limits import consume_rate_limit
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.media import service
from featherline.modules.media.schemas import MediaResponse, UploadMediaForm
from featherline.modules.media.storage import get_image_path, get_thumbnail_path

UPLOAD_LIMIT = limits.parse("100 per hour")
MULTIPART_OVERHEAD_BYTES = 16 * 1024
IMAGE_CACHE_LIFETIME = timedelta(days=365)
FALLBACK_CACHE_LIFETIME = timedelta(minutes=1)

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED, max_body_bytes=service.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_media(form: UploadMediaForm) -> MediaResponse:
    user = get_current_user()
    consume_rate_limit(UPLOAD_LIMIT, f"upload:{user.id}", "Too many photos uploaded")
    return MediaResponse.model_validate(service.create_upload(form.file.read(), user))


@blueprint.get("/media/<uuid:upload_id>.jpg")
@allow_guests
def get_media_image(upload_id: UUID) -> Response:
    return send_image(get_image_path(upload_id), IMAGE_CACHE_LIFETIME)


@blueprint.get("/media/<uuid:upload_id>.thumb.jpg")
@allow_guests
def get_media_thumbnail(upload_id: UUID) -> Response:
    """Falls back to the full image until the task has written the thumbnail."""
    thumbnail_path = get_thumbnail_path(upload_id)
    if thumbnail_path.exists():
        return send_image(thumbnail_path, IMAGE_CACHE_LIFETIME)
    return send_image(get_image_path(upload_id), FALLBACK_CACHE_LIFETIME)


def send_image(path: Path, cache_lifetime: timedelta) -> Response:
    return send_from_directory(path.parent, path.name, max_age=int(cache_lifetime.total_seconds()))
