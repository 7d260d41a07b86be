from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.jobs import enqueue_after_commit, schedule_periodic_task
from featherline.modules.media.images import reencode_image
from featherline.modules.media.models import Upload
from featherline.modules.media.storage import delete_files, get_image_path, get_thumbnail_path, write_file

THUMBNAIL_SIDE_PIXELS = 400
MAX_THUMBNAIL_RETRY_AGE = timedelta(days=3)


@shared_task(name="media.create_thumbnail")
def create_thumbnail(upload_id: str) -> None:
    # The row lock makes a concurrent deletion wait, so that it also deletes the thumbnail.
    if upload := db.session.get(Upload, UUID(upload_id), with_for_update=True):
        content = reencode_image(get_image_path(upload.id).read_bytes(), THUMBNAIL_SIDE_PIXELS)
        write_file(get_thumbnail_path(upload.id), content)


@shared_task(name="media.requeue_missing_thumbnails")
def requeue_missing_thumbnails() -> None:
    statement = select(Upload.id).where(Upload.created_at > get_current_time() - MAX_THUMBNAIL_RETRY_AGE)
    for upload_id in db.session.scalars(statement):
        if not get_thumbnail_path(upload_id).exists():
            enqueue_after_commit("media.create_thumbnail", str(upload_id))


@shared_task(name="media.delete_unused_uploads")
def delete_unused_uploads() -> None:
    """Deletes the files before the commit, so that after a failure the next run finds their rows again."""
    statement = delete(Upload).where(Upload.reference_count == 0, Upload.expires_at <= get_current_time())
    for upload_id in db.session.scalars(statement.returning(Upload.id)):
        delete_files(upload_id)


schedule_periodic_task("media.delete_unused_uploads", timedelta(hours=1))
schedule_periodic_task("media.requeue_missing_thumbnails", timedelta(hours=1))
