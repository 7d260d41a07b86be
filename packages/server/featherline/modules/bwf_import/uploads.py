"""Import jobs: an upload is stored, then imported by a worker."""

from dataclasses import asdict
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, insert, select
from sqlalchemy.exc import OperationalError

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db, lock_or_404
from featherline.core.errors import TooLargeError
from featherline.core.jobs import enqueue_after_commit
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.bwf_import.importer import (
    FILE_TOO_LARGE_MESSAGE,
    MAX_FILE_BYTES,
    ImportReport,
    SourceFile,
    import_files,
)
from featherline.modules.bwf_import.models import BwfImport, BwfImportFile, BwfImportStatus
from featherline.modules.bwf_import.schemas import BwfImportPage, BwfImportResponse, CreateBwfImportRequest

RUN_IMPORT_TASK_NAME = "bwf_import.run_import"
MAX_FILE_NAME_LENGTH = 200
JOB_TIMEOUT = timedelta(minutes=30)


def create_import(user: User, form: CreateBwfImportRequest) -> BwfImport:
    job = BwfImport(created_by=user.id, event_name=form.event_name or None, file_count=len(form.files))
    db.session.add(job)
    db.session.flush()

    for position, file in enumerate(form.files, start=1):
        name = "".join(filter(str.isprintable, file.filename or ""))[-MAX_FILE_NAME_LENGTH:] or f"File {position}"
        data = file.stream.read(MAX_FILE_BYTES + 1)
        if len(data) > MAX_FILE_BYTES:
            raise TooLargeError(f"{name} is too large. {FILE_TOO_LARGE_MESSAGE}.")
        db.session.execute(insert(BwfImportFile).values(import_id=job.id, position=position, name=name, data=data))

    enqueue_after_commit(RUN_IMPORT_TASK_NAME, str(job.id))
    return job


def list_imports(query: PageQuery) -> BwfImportPage:
    statement = select(BwfImport).order_by(BwfImport.created_at.desc(), BwfImport.id.desc())
    rows, next_cursor = paginate_rows(statement, query)
    return BwfImportPage(items=[BwfImportResponse.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


def run_import(import_id: UUID) -> None:
    """Run a queued or interrupted job from its first file, committing its progress after each batch."""
    job = lock_or_404(BwfImport, import_id)
    if job.finished_at:
        return
    job.status = BwfImportStatus.RUNNING
    commit_transaction()

    try:
        import_files(list_uploaded_files(import_id), job.event_name, partial(save_progress, job))
    except OperationalError:
        # `requeue_pending_imports` retries the job until `JOB_TIMEOUT`.
        raise
    except Exception:
        db.session.rollback()
        end_import(job, BwfImportStatus.FAILED)
        commit_transaction()
        raise
    end_import(job, BwfImportStatus.FINISHED)


def list_uploaded_files(import_id: UUID) -> list[SourceFile]:
    def read_bytes(position: int) -> bytes:
        return db.session.scalars(select(BwfImportFile.data).filter_by(import_id=import_id, position=position)).one()

    statement = select(BwfImportFile.position, BwfImportFile.name, func.length(BwfImportFile.data))
    rows = db.session.execute(statement.filter_by(import_id=import_id).order_by(BwfImportFile.position))
    return [SourceFile(name, byte_count, partial(read_bytes, position)) for position, name, byte_count in rows]


def save_progress(job: BwfImport, report: ImportReport) -> None:
    job.processed_file_count = report.processed_file_count
    job.match_count = report.match_count
    job.changed_event_count = len(report.changed_event_ids)
    job.warnings = [asdict(warning) for warning in report.warnings]
    job.skipped_files = [asdict(skipped_file) for skipped_file in report.skipped_files]
    commit_transaction()


def end_import(job: BwfImport, status: BwfImportStatus) -> None:
    job.status = status
    job.finished_at = get_current_time()
    db.session.execute(delete(BwfImportFile).filter_by(import_id=job.id))


def requeue_pending_imports() -> None:
    """Recover the jobs whose message was lost or whose worker died."""
    for import_id in db.session.scalars(select(BwfImport.id).where(BwfImport.finished_at.is_(None))):
        enqueue_after_commit(RUN_IMPORT_TASK_NAME, str(import_id))


def fail_timed_out_imports() -> None:
    is_timed_out = BwfImport.finished_at.is_(None) & (BwfImport.created_at < get_current_time() - JOB_TIMEOUT)
    for job in db.session.scalars(select(BwfImport).where(is_timed_out).with_for_update()).all():
        end_import(job, BwfImportStatus.FAILED)
