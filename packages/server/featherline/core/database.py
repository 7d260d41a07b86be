"""The session, and the transaction that a request or job runs in."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

import psycopg
import structlog
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.orm import Session, SessionTransaction

from featherline.config import SERVER_DIRECTORY, Settings
from featherline.core.errors import REDIS_ERRORS, NotFoundError
from featherline.core.log_redaction import describe_error
from featherline.core.models import Base, Entity

EntityT = TypeVar("EntityT", bound=Entity)

# libpq otherwise waits for the operating system to detect an unreachable host, which takes up to hours.
NETWORK_TIMEOUTS = {"connect_timeout": 5, "keepalives_idle": 15, "keepalives_interval": 5, "tcp_user_timeout": 30_000}
IDLE_TRANSACTION_TIMEOUT_SECONDS = 120

db = SQLAlchemy(metadata=Base.metadata)
logger = structlog.get_logger()


def init_database(app: Flask, settings: Settings, *, is_api_process: bool) -> None:
    """Only an API process limits its statements and lock waits: imports and migrations may take minutes."""
    # Compiling a plan or starting parallel workers takes longer than most of these queries.
    options = "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0"
    if is_api_process:
        options += f" -c statement_timeout={settings.statement_timeout_seconds}s"
        options += f" -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"

    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        # Bound parameters hold personal data, and exception messages reach the log.
        "hide_parameters": True,
        "connect_args": {**NETWORK_TIMEOUTS, "options": options},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    with app.app_context():
        event.listen(db.engine, "checkout", reject_closed_connection)


def reject_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Make the pool replace a connection that the server has closed, without the round trip of `pool_pre_ping`."""
    try:
        # Neither read blocks. The first can return the server's shutdown notice, which precedes the end of the stream.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise DisconnectionError from error


def get_or_404(model: type[EntityT], entity_id: UUID) -> EntityT:
    entity = db.session.get(model, entity_id)
    if entity is None:
        raise NotFoundError
    return entity


def lock_or_404(model: type[EntityT], entity_id: UUID) -> EntityT:
    """Lock a row until the transaction ends. Objects that were loaded before the lock are reloaded on access."""
    db.session.flush()
    db.session.expire_all()
    entity = db.session.get(model, entity_id, with_for_update={"key_share": True, "of": model})
    if entity is None:
        raise NotFoundError
    return entity


def get_transaction_state() -> dict[str, Any]:
    """Return a dictionary that is cleared when the current transaction commits or rolls back."""
    state: dict[str, Any] = db.session.info
    return state


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit_transaction`. A rollback discards it."""
    get_transaction_state().setdefault("callbacks", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. A Redis outage does not fail a write that is already stored."""
    callbacks = get_transaction_state().pop("callbacks", [])
    db.session.commit()

    for callback in callbacks:
        try:
            callback()
        except REDIS_ERRORS as error:
            logger.warning("after_commit_callback_failed", error=describe_error(error))


@event.listens_for(Session, "after_transaction_end")
def clear_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
