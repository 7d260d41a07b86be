"""Counts the rows that store an upload's URL. An upload without references is deleted."""

from sqlalchemy import update

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.core.jobs import enqueue_after_commit
from featherline.modules.accounts.models import User
from featherline.modules.media.models import Upload


def attach_upload(url: str, user: User, field_path: str) -> None:
    """Add a reference to `url`, or raise a 422 on `field_path` unless `user` uploaded it."""
    statement = update(Upload).where(Upload.url == url, Upload.owner_user_id == user.id)
    if not db.session.scalar(statement.values(reference_count=Upload.reference_count + 1).returning(Upload.id)):
        raise InvalidFieldsError({field_path: "This photo is no longer available. Add it again."})


def release_upload(url: str) -> None:
    """Remove a reference to `url`. If it was the last, the files are deleted after the commit."""
    statement = update(Upload).where(Upload.url == url, Upload.reference_count > 0)
    db.session.execute(statement.values(reference_count=Upload.reference_count - 1, expires_at=get_current_time()))
    enqueue_after_commit("media.delete_unused_uploads")


def replace_upload(current_url: str | None, new_url: str | None, user: User, field_path: str) -> None:
    """Move the reference of a single-photo field. An unchanged URL need not belong to `user`."""
    if new_url == current_url:
        return
    if new_url:
        attach_upload(new_url, user, field_path)
    if current_url:
        release_upload(current_url)
