import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask

from featherline.config import load_settings
from featherline.core.access import assert_access_declared
from featherline.core.database import db


@pytest.mark.usefixtures("migrated_app")
@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/featherline"),
        ("REDIS_URL", "localhost"),
        ("SECRET_KEY", "a" * 31),
        ("PUBLIC_URL", "example.com"),
        ("MAIL_PORT", "70000"),
        ("MAIL_USE_TLS", "maybe"),
    ],
)
def test_invalid_setting_names_its_variable(monkeypatch, variable_name, value):
    monkeypatch.setenv(variable_name, value)

    with pytest.raises(SystemExit, match=f"^Invalid setting {variable_name}: "):
        load_settings()


@pytest.mark.usefixtures("migrated_app")
def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit, match="Invalid setting SECRET_KEY: Field required"):
        load_settings()


def test_route_without_declared_access_is_refused():
    app = Flask("test", static_folder=None)
    app.add_url_rule("/undeclared", "undeclared", lambda: "")

    with pytest.raises(RuntimeError, match="undeclared"):
        assert_access_declared(app)


@pytest.mark.filterwarnings("ignore:Computed default on .* cannot be modified")
def test_migrations_match_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata) == []
