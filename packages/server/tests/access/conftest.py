from datetime import UTC, datetime

import pytest
import time_machine

from featherline.core.database import db
from featherline.core.resources import get_settings
from tests.access.sandbox import Sandbox
from tests.access.scenario import create_scenario
from tests.support.storage import clear_storage

FROZEN_TIME = datetime(2027, 1, 9, 10, tzinfo=UTC)


@pytest.fixture(scope="package")
def workspace_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("workspace")
    (directory / "assets").mkdir()
    for name in ("index.html", "assets/app.js"):
        (directory / name).touch()
    return directory


@pytest.fixture(scope="package")
def sandbox(migrated_app, workspace_directory):
    """The scenario, in a transaction that every session joins and that is never committed."""
    with migrated_app.app_context():
        engines, settings = db.engines, get_settings()

    with (
        engines[None].connect() as connection,
        pytest.MonkeyPatch.context() as monkeypatch,
        time_machine.travel(FROZEN_TIME, tick=False),
    ):
        # Sessions bind to `db.engines`. A job's lock needs a separate connection from `db.engine`.
        monkeypatch.setitem(engines, None, connection)
        monkeypatch.setattr(type(db), "engine", connection.engine)
        monkeypatch.setattr(settings, "workspace_directory", workspace_directory)
        # On a connection that is inside a savepoint, a session commits by releasing a savepoint of its own.
        connection.begin_nested()
        with migrated_app.app_context():
            clear_storage()
            scenario = create_scenario(migrated_app.test_client())
        yield Sandbox(migrated_app, connection, scenario)
