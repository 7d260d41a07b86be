"""Auto-schedule jobs: start one, compute its result, preview it and apply it to the draft."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select

from featherline.core.clock import get_current_time
from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError
from featherline.core.jobs import enqueue_after_commit
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.modules.scheduling.board import build_board
from featherline.modules.scheduling.draft import change_draft
from featherline.modules.scheduling.models import ScheduleJob, ScheduleJobStatus
from featherline.modules.scheduling.problem_builder import build_problem, get_time_and_court
from featherline.modules.scheduling.queries import load_board_matches
from featherline.modules.scheduling.schemas import (
    MAX_SCHEDULED_MATCH_COUNT,
    BoardMatch,
    DraftChange,
    ProposedAssignment,
    ScheduleBoardResponse,
    ScheduleJobRequest,
    ScheduleJobResponse,
    ScheduleJobResult,
)
from featherline.modules.scheduling.settings import get_schedule_settings
from featherline.rules.scheduling.annealing import ProgressCallback
from featherline.rules.scheduling.scheduler import compute_schedule


def start_schedule_job(event_id: UUID, request: ScheduleJobRequest) -> ScheduleJob:
    lock_event(event_id, emit_update=False)
    match_count = db.session.execute(
        select(func.count()).where(Match.event_id == event_id, IS_COURT_MATCH)
    ).scalar_one()
    if match_count == 0:
        raise ConflictError("no_matches", "Make a draw first, so that there are matches to schedule")
    if match_count > MAX_SCHEDULED_MATCH_COUNT:
        raise ConflictError("too_many_matches", f"Auto-schedule handles up to {MAX_SCHEDULED_MATCH_COUNT:,} matches")

    delete_schedule_job(event_id)
    job = ScheduleJob(
        event_id=event_id, random_seed=request.seed, earliest_start_at=request.earliest_start_at or get_current_time()
    )
    db.session.add(job)
    db.session.flush()
    enqueue_after_commit("scheduling.run_schedule_job", str(job.id))
    return job


def build_job_response(job: ScheduleJob) -> ScheduleJobResponse:
    response = ScheduleJobResponse.model_validate(job)
    if job.has_timed_out:
        response.status = ScheduleJobStatus.FAILED
    return response


def delete_schedule_job(event_id: UUID) -> None:
    """A running job stops at its next progress report."""
    db.session.execute(delete(ScheduleJob).where(ScheduleJob.event_id == event_id))


def compute_job_result(
    event: Event, earliest_start_at: datetime, seed: int, report_progress: ProgressCallback
) -> ScheduleJobResult:
    settings = get_schedule_settings(event)
    matches = load_board_matches(event.id)
    problem = build_problem(event, settings, matches, earliest_start_at)
    schedule = compute_schedule(problem, seed, report_progress)

    proposals = []
    moved_count = 0
    for match, spec, assignment in zip(matches, problem.matches, schedule.assignments, strict=True):
        if spec.fixed_assignment is None:
            scheduled_at, court = get_time_and_court(assignment, settings)
            proposals.append(ProposedAssignment(match_id=match.id, scheduled_at=scheduled_at, court=court))
            moved_count += (scheduled_at, court) != (match.scheduled_at, match.court)

    return ScheduleJobResult(
        moved_count=moved_count,
        unscheduled_count=schedule.assignments.count(None),
        overflow_minutes=schedule.overflow_minutes,
        expected_conflict_count=round(schedule.expected_conflict_count, 2),
        infeasible_pin_match_ids=[matches[index].id for index in schedule.infeasible_pin_indexes],
        assignments=proposals,
    )


def build_preview(event: Event, job: ScheduleJob) -> ScheduleBoardResponse:
    """Return the board as it would be after applying `job`, with `is_changed` on the matches that the job moves."""
    matches = load_board_matches(event.id)
    change_by_id = {change.match_id: change for change in list_draft_changes(get_job_result(job), matches)}
    for match in matches:
        match.is_changed = match.id in change_by_id
        if change := change_by_id.get(match.id):
            match.scheduled_at, match.court = change.scheduled_at, change.court
    return build_board(event, matches)


def apply_schedule_job(event_id: UUID, job_id: UUID) -> None:
    lock_event(event_id, emit_update=False)
    job = get_or_404(ScheduleJob, job_id)
    apply_job_result(event_id, get_job_result(job))
    job.status = ScheduleJobStatus.APPLIED


def apply_job_result(event_id: UUID, result: ScheduleJobResult) -> None:
    change_draft(event_id, list_draft_changes(result, load_board_matches(event_id)))


def get_job_result(job: ScheduleJob) -> ScheduleJobResult:
    if job.result is None:
        raise ConflictError("schedule_not_ready", "This schedule isn’t ready yet")
    return ScheduleJobResult.model_validate(job.result)


def list_draft_changes(result: ScheduleJobResult, matches: list[BoardMatch]) -> list[DraftChange]:
    """Skip the matches that were called, started, pinned or deleted after the job ran."""
    proposal_by_id = {proposal.match_id: proposal for proposal in result.assignments}
    return [
        DraftChange(match_id=match.id, scheduled_at=proposal.scheduled_at, court=proposal.court)
        for match in matches
        if (proposal := proposal_by_id.get(match.id))
        and not (match.has_started or match.is_pinned)
        and (proposal.scheduled_at, proposal.court) != (match.scheduled_at, match.court)
    ]
