import os
from contextlib import contextmanager
from typing import NamedTuple
from urllib.parse import urlsplit

import flask_migrate
import pytest
from hypothesis import HealthCheck, settings
from sqlalchemy import event

from dev.databases import add_database_suffix, recreate_database
from dev.environment import apply_default_environment
from featherline.app import create_app
from featherline.core.database import db
from featherline.core.mail import mail
from featherline.core.realtime import socketio
from tests.support.client import ApiClient
from tests.support.storage import clear_storage

# Each pytest-xdist worker takes one Redis index, counting from this one.
FIRST_REDIS_INDEX = 8

settings.register_profile("seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
settings.load_profile("seeded")


class SocketEvent(NamedTuple):
    name: str
    payload: dict
    rooms: list[str]


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory):
    """The application on its own database and Redis index, next to those of `DATABASE_URL` and `REDIS_URL`."""
    apply_default_environment()
    worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
    redis_url = urlsplit(os.environ["REDIS_URL"])._replace(path=f"/{FIRST_REDIS_INDEX + worker_index}").geturl()
    if redis_url == os.environ["REDIS_URL"]:
        pytest.exit(f"REDIS_URL must use an index below {FIRST_REDIS_INDEX}: the tests flush the others")

    os.environ.update(
        DATABASE_URL=add_database_suffix(os.environ["DATABASE_URL"], f"test_{worker_index}"),
        REDIS_URL=redis_url,
        PUBLIC_URL="http://localhost:8080",
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
    )
    recreate_database(os.environ["DATABASE_URL"])

    app = create_app()
    app.test_client_class = ApiClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    app.extensions["mail"].suppress = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """An application context on an empty database and Redis index."""
    with migrated_app.app_context():
        clear_storage()
        yield migrated_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def sent_emails(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def socket_events(monkeypatch):
    """The events that were emitted, in order."""
    events = []
    monkeypatch.setattr(socketio, "emit", lambda name, payload, to: events.append(SocketEvent(name, payload, to)))
    return events


@pytest.fixture
def record_queries(app):
    """A context manager that yields the list of SELECT statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            if statement.startswith(("SELECT", "WITH")):
                statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(db.engine, "before_cursor_execute", append_statement)

    return record
