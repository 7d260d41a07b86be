from datetime import timedelta
from uuid import uuid4

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import TooLargeError
from featherline.core.http import MEGABYTE
from featherline.core.jobs import enqueue_after_commit
from featherline.core.threads import run_in_native_thread
from featherline.modules.accounts.models import User
from featherline.modules.media.images import reencode_image
from featherline.modules.media.models import Upload
from featherline.modules.media.storage import get_image_path, write_file

MAX_PHOTO_BYTES = 10 * MEGABYTE
MAX_PHOTO_SIDE_PIXELS = 2048
UNUSED_UPLOAD_LIFETIME = timedelta(days=1)


def create_upload(content: bytes, user: User) -> Upload:
    if len(content) > MAX_PHOTO_BYTES:
        raise TooLargeError(f"That photo is too large. The limit is {MAX_PHOTO_BYTES // MEGABYTE} MB.")
    jpeg_content = run_in_native_thread(lambda: reencode_image(content, MAX_PHOTO_SIDE_PIXELS))

    upload_id = uuid4()
    upload = Upload(
        id=upload_id,
        owner_user_id=user.id,
        url=f"/media/{upload_id}.jpg",
        expires_at=get_current_time() + UNUSED_UPLOAD_LIFETIME,
    )
    db.session.add(upload)
    db.session.flush()

    write_file(get_image_path(upload_id), jpeg_content)
    enqueue_after_commit("media.create_thumbnail", str(upload_id))
    return upload
