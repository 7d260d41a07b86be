from sqlalchemy import select

from featherline.core.database import commit_transaction, db
from featherline.modules.media.models import Upload
from featherline.modules.media.storage import get_thumbnail_path
from featherline.modules.media.tasks import requeue_missing_thumbnails
from tests.support.factories import UserFactory
from tests.support.media import create_upload_url


def test_missing_thumbnail_is_created_again(app):
    create_upload_url(UserFactory())
    commit_transaction()
    thumbnail_path = get_thumbnail_path(db.session.scalars(select(Upload.id)).one())
    thumbnail_path.unlink()

    requeue_missing_thumbnails()

    assert thumbnail_path.exists()
