import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask

from dev.processes import run_gunicorn
from featherline.config import load_settings
from featherline.core.access import assert_access_declared
from featherline.core.database import db
from tests.support.live_servers import TIMEOUT_SECONDS


@pytest.mark.usefixtures("migrated_app")
@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/featherline"),
        ("REDIS_URL", "localhost"),
        ("CORS_ORIGINS", "*"),
        ("CORS_ORIGINS", "https://*.example.com"),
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


@pytest.mark.usefixtures("migrated_app")
@pytest.mark.parametrize(
    ("secret_key", "expected_reason"),
    [
        ("0123456789abcdef0123456789abcde", "has fewer than 32 characters"),
        ("secret" * 8, "has fewer than 8 distinct characters"),
        ("CHANGE_ME_to_a_long_random_value_0123", "is a placeholder"),
        ("your-secret-key-here-at-least-32-characters", "is a placeholder"),
    ],
)
def test_weak_secret_key_is_refused(monkeypatch, secret_key, expected_reason):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match=f"SECRET_KEY: .*{expected_reason}. Generate one with: openssl rand -hex 32$"):
        load_settings()


@pytest.mark.usefixtures("migrated_app")
@pytest.mark.parametrize(
    "secret_key",
    ["0123456789abcdef" * 2, "test-secret-key-00112233aabbccdd", "umpires exchange messages on court nine"],
)
def test_reasonable_secret_key_is_accepted(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    assert load_settings().secret_key.get_secret_value() == secret_key


@pytest.mark.usefixtures("migrated_app")
def test_gunicorn_exits_on_invalid_setting(capfd):
    with run_gunicorn(SECRET_KEY="short", WEB_CONCURRENCY="1") as (_, process):
        assert process.wait(TIMEOUT_SECONDS) != 0

    assert "Invalid setting SECRET_KEY" in capfd.readouterr().err


def test_route_without_declared_access_is_refused():
    app = Flask("test", static_folder=None)
    app.add_url_rule("/undeclared", "undeclared", lambda: "")

    with pytest.raises(RuntimeError, match="undeclared"):
        assert_access_declared(app)


@pytest.mark.filterwarnings("ignore:Computed default on .* cannot be modified")
def test_migrations_match_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata) == []
