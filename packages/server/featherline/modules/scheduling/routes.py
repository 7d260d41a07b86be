from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.events.models import Event, StaffRole
from featherline.modules.events.permissions import get_managed_event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_match
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.scheduling import auto_schedule, draft, publishing
from featherline.modules.scheduling.board import load_board
from featherline.modules.scheduling.capacity import estimate_capacity
from featherline.modules.scheduling.models import ScheduleJob
from featherline.modules.scheduling.schemas import (
    CapacityQuery,
    CapacityResponse,
    DraftChangesRequest,
    MatchScheduleRequest,
    ScheduleBoardResponse,
    ScheduleJobRequest,
    ScheduleJobResponse,
    ScheduleSettingsRequest,
    ScheduleSettingsResponse,
)
from featherline.modules.scheduling.settings import build_settings_response, get_schedule_settings
from featherline.modules.scheduling.settings_service import save_schedule_settings

blueprint = Blueprint("scheduling", __name__, url_prefix="/organiser")


@blueprint.get("/events/<uuid:event_id>/schedule/settings")
@require_sign_in
@api_endpoint()
def get_event_schedule_settings(event_id: UUID) -> ScheduleSettingsResponse:
    return build_settings_response(get_schedule_settings(get_managed_event(event_id, StaffRole.SCORER)))


@blueprint.put("/events/<uuid:event_id>/schedule/settings")
@require_sign_in
@api_endpoint()
def update_event_schedule_settings(event_id: UUID, json: ScheduleSettingsRequest) -> ScheduleSettingsResponse:
    return build_settings_response(save_schedule_settings(get_managed_event(event_id).id, json))


@blueprint.get("/events/<uuid:event_id>/schedule/capacity")
@require_sign_in
@api_endpoint()
def get_schedule_capacity(event_id: UUID, query: CapacityQuery) -> CapacityResponse:
    return estimate_capacity(get_managed_event(event_id), query)


@blueprint.get("/events/<uuid:event_id>/schedule")
@require_sign_in
@api_endpoint()
def get_schedule_board(event_id: UUID) -> ScheduleBoardResponse:
    return load_board(get_managed_event(event_id))


@blueprint.patch("/events/<uuid:event_id>/schedule/draft")
@require_sign_in
@api_endpoint()
def change_schedule_draft(event_id: UUID, json: DraftChangesRequest) -> ScheduleBoardResponse:
    event = get_managed_event(event_id)
    draft.change_draft(event_id, json.changes)
    return load_board(event)


@blueprint.delete("/events/<uuid:event_id>/schedule/draft")
@require_sign_in
@api_endpoint()
def discard_schedule_draft(event_id: UUID) -> ScheduleBoardResponse:
    event = get_managed_event(event_id)
    draft.discard_draft(event_id)
    return load_board(event)


@blueprint.post("/events/<uuid:event_id>/schedule/publish")
@require_sign_in
@api_endpoint()
def publish_schedule(event_id: UUID) -> ScheduleBoardResponse:
    event = get_managed_event(event_id)
    publishing.publish_draft(event_id, get_current_user())
    return load_board(event)


@blueprint.put("/matches/<uuid:match_id>/schedule")
@require_sign_in
@api_endpoint()
def set_match_schedule(match_id: UUID, json: MatchScheduleRequest) -> MatchResponse:
    event = get_managed_event(get_or_404(Match, match_id).event_id)
    publishing.reschedule_match(event.id, match_id, json, get_current_user())
    return load_match(match_id)


@blueprint.post("/events/<uuid:event_id>/schedule/jobs")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def start_schedule_job(event_id: UUID, json: ScheduleJobRequest) -> ScheduleJobResponse:
    return auto_schedule.build_job_response(auto_schedule.start_schedule_job(get_managed_event(event_id).id, json))


@blueprint.get("/schedule-jobs/<uuid:job_id>")
@require_sign_in
@api_endpoint()
def get_schedule_job(job_id: UUID) -> ScheduleJobResponse:
    _, job = get_managed_job(job_id)
    return auto_schedule.build_job_response(job)


@blueprint.get("/schedule-jobs/<uuid:job_id>/preview")
@require_sign_in
@api_endpoint()
def preview_schedule_job(job_id: UUID) -> ScheduleBoardResponse:
    return auto_schedule.build_preview(*get_managed_job(job_id))


@blueprint.post("/schedule-jobs/<uuid:job_id>/apply")
@require_sign_in
@api_endpoint()
def apply_schedule_job(job_id: UUID) -> ScheduleBoardResponse:
    event, _ = get_managed_job(job_id)
    auto_schedule.apply_schedule_job(event.id, job_id)
    return load_board(event)


def get_managed_job(job_id: UUID) -> tuple[Event, ScheduleJob]:
    job = get_or_404(ScheduleJob, job_id)
    return get_managed_event(job.event_id), job
