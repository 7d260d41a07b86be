"""Celery set-up. A task runs in an application context and in one transaction, like a request."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app

from featherline.config import Settings
from featherline.core.database import commit_transaction, run_after_commit

beat_schedule: dict[str, dict[str, Any]] = {}


def init_jobs(app: Flask, settings: Settings) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: object, **keyword_arguments: object) -> None:
            with app.app_context():
                self.run(*arguments, **keyword_arguments)
                commit_transaction()

    celery = Celery(app.name, task_cls=TransactionalTask, broker=str(settings.redis_url))
    celery.conf.update(
        beat_schedule=beat_schedule,
        task_ignore_result=True,
        # A task whose worker dies is delivered again, so every task must be safe to repeat.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_after_commit(task_name: str, *arguments: str | int) -> None:
    celery: Celery = current_app.extensions["celery"]
    # `argsrepr` keeps the arguments, which can hold an address or a code, out of the worker's log.
    run_after_commit(lambda: celery.signature(task_name, args=arguments).apply_async(argsrepr="(...)", retry=False))


def schedule_periodic_task(task_name: str, interval: timedelta) -> None:
    beat_schedule[task_name] = {
        "task": task_name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }
