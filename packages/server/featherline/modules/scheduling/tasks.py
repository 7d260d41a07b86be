from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.exceptions import Ignore
from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db, get_or_404
from featherline.core.jobs import enqueue_after_commit, schedule_periodic_task, skip_if_running
from featherline.modules.events.models import Event
from featherline.modules.scheduling.auto_schedule import compute_job_result
from featherline.modules.scheduling.models import (
    JOB_PROGRESS_TIMEOUT,
    PENDING_JOB_STATUSES,
    ScheduleJob,
    ScheduleJobStatus,
)


@shared_task(name="scheduling.run_schedule_job")
@skip_if_running
def run_schedule_job(job_id: str) -> None:
    job = db.session.get(ScheduleJob, UUID(job_id))
    if job is None or job.result is not None or job.has_timed_out:
        return

    def report_progress(fraction: float) -> None:
        if not update_job(job_id, status=ScheduleJobStatus.RUNNING, progress_percent=round(100 * fraction)):
            raise Ignore(f"schedule job {job_id} was deleted")

    try:
        event = get_or_404(Event, job.event_id)
        result = compute_job_result(event, job.earliest_start_at, job.random_seed, report_progress)
    except OperationalError:
        # The job stays pending, and runs again when the database is back.
        raise
    except Exception:
        db.session.rollback()
        update_job(job_id, status=ScheduleJobStatus.FAILED)
        raise
    update_job(job_id, status=ScheduleJobStatus.READY, result=result.model_dump(mode="json"))


def update_job(job_id: str, **values: object) -> bool:
    """Commit `values` at once, so that a polling client sees them, and return whether the job still exists."""
    statement = update(ScheduleJob).where(ScheduleJob.id == UUID(job_id)).values(values).returning(ScheduleJob.id)
    job_exists = db.session.scalar(statement) is not None
    commit_transaction()
    return job_exists


@shared_task(name="scheduling.requeue_pending_jobs")
def requeue_pending_jobs() -> None:
    """Recover the jobs whose message was lost or whose worker died, before they time out."""
    statement = select(ScheduleJob.id).where(
        ScheduleJob.status.in_(PENDING_JOB_STATUSES), ScheduleJob.updated_at > get_current_time() - JOB_PROGRESS_TIMEOUT
    )
    for job_id in db.session.scalars(statement):
        enqueue_after_commit("scheduling.run_schedule_job", str(job_id))


schedule_periodic_task("scheduling.requeue_pending_jobs", timedelta(seconds=15))
