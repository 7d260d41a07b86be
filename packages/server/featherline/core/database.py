"""The session, and the transaction that a request or job runs in."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

import structlog
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import event, make_url
from sqlalchemy.orm import Session, SessionTransaction

from featherline.config import SERVER_DIRECTORY, Settings
from featherline.core.errors import REDIS_ERRORS, NotFoundError
from featherline.core.models import Base, Entity

EntityT = TypeVar("EntityT", bound=Entity)

db = SQLAlchemy(metadata=Base.metadata)
logger = structlog.get_logger()


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        # Bound parameters hold personal data, and exception messages reach the log.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))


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
            logger.warning("after_commit_callback_failed", error_type=type(error).__name__)


@event.listens_for(Session, "after_transaction_end")
def clear_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
