from sqlalchemy import text

from featherline.core.database import db
from featherline.core.resources import get_redis


def clear_storage():
    """Delete every row of the test database and every key of the test Redis index."""
    db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in reversed(db.metadata.sorted_tables))))
    db.session.commit()
    get_redis().flushdb()
