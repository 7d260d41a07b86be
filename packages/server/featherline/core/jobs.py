"""Celery set-up. A task runs in an application context and in one transaction, like a request.

A message can be lost with Redis or delivered twice. Every task is therefore safe to repeat, and work that must happen
is also recorded in a row, from which a periodic task queues it again.
"""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import wraps
from typing import Any

import structlog
from celery import Celery, Task
from celery.exceptions import Ignore, Retry
from celery.signals import setup_logging
from flask import Flask, current_app
from sqlalchemy import func, select

from featherline.config import Settings
from featherline.core.broker import build_broker_settings
from featherline.core.database import commit_transaction, db, get_transaction_state, run_after_commit
from featherline.core.log_redaction import describe_error
from featherline.core.logs import get_request_id

beat_schedule: dict[str, dict[str, Any]] = {}
logger = structlog.get_logger()


def init_jobs(app: Flask, settings: Settings) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: object, **keyword_arguments: object) -> None:
            request_id = (self.request.headers or {}).get("request_id")
            with log_task_errors(self.name, request_id), app.app_context():
                self.run(*arguments, **keyword_arguments)
                commit_transaction()

    celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        build_broker_settings(settings),
        beat_schedule=beat_schedule,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    celery.set_default()
    app.extensions["celery"] = celery


@setup_logging.connect
def configure_celery_logging(loglevel: int, **_: object) -> None:
    """Keep the application's handler. Celery's debug lines quote task arguments, and its failure lines exceptions."""
    logging.getLogger().setLevel(max(loglevel, logging.INFO))
    logging.getLogger("celery.app.trace").addFilter(lambda record: "%(exc)s" not in record.msg)
    logging.captureWarnings(True)


@contextmanager
def log_task_errors(task_name: str, request_id: str | None) -> Iterator[None]:
    with structlog.contextvars.bound_contextvars(task=task_name, request_id=request_id):
        try:
            yield
        except Ignore:
            raise
        except Retry as retry:
            logger.warning("task_retry_scheduled", error=describe_error(retry.exc or retry))
            raise
        except Exception as error:
            logger.error("task_failed", exc_info=error)
            raise


def enqueue_after_commit(task_name: str, *arguments: str | int) -> None:
    """Queue the task once, however often the transaction asks for it with the same `arguments`."""
    queued_calls = get_transaction_state().setdefault("queued_calls", set())
    if (task_name, arguments) in queued_calls:
        return
    queued_calls.add((task_name, arguments))

    celery: Celery = current_app.extensions["celery"]
    signature = celery.signature(task_name, args=arguments)
    headers = {"request_id": request_id} if (request_id := get_request_id()) else {}
    # `argsrepr` keeps the arguments, which can hold an address or a code, out of Celery's monitoring events.
    run_after_commit(lambda: signature.apply_async(argsrepr="(...)", headers=headers, retry=False))


def skip_if_running(run_job: Callable[[str], None]) -> Callable[[str], None]:
    """Let one worker at a time run a job id. PostgreSQL releases the lock of a worker that dies."""

    @wraps(run_job)
    def run_with_lock(job_id: str) -> None:
        # The lock has its own connection, because a job commits its progress.
        with db.engine.begin() as connection:
            if connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtextextended(job_id, 0)))):
                run_job(job_id)
                commit_transaction()

    return run_with_lock


def schedule_periodic_task(task_name: str, interval: timedelta) -> None:
    beat_schedule[task_name] = {
        "task": task_name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }
