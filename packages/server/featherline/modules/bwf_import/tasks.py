from datetime import timedelta
from uuid import UUID

from celery import shared_task

from featherline.core.jobs import schedule_periodic_task, skip_if_running
from featherline.modules.bwf_import import event_storage, uploads


@shared_task(name=uploads.RUN_IMPORT_TASK_NAME)
@skip_if_running
def run_import(import_id: str) -> None:
    uploads.run_import(UUID(import_id))


@shared_task(name="bwf_import.recover_pending_imports")
def recover_pending_imports() -> None:
    uploads.fail_timed_out_imports()
    uploads.requeue_pending_imports()


@shared_task(name="bwf_import.update_event_statuses")
def update_event_statuses() -> None:
    event_storage.update_event_statuses()


schedule_periodic_task("bwf_import.recover_pending_imports", timedelta(minutes=1))
schedule_periodic_task("bwf_import.update_event_statuses", timedelta(minutes=15))
