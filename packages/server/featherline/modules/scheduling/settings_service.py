from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.modules.events.locking import lock_event
from featherline.modules.matches.models import Match
from featherline.modules.scheduling.auto_schedule import delete_schedule_job
from featherline.modules.scheduling.models import DraftAssignment, SavedScheduleSettings
from featherline.modules.scheduling.schemas import ScheduleSettingsRequest
from featherline.modules.scheduling.settings import ScheduleSettings, get_schedule_settings, list_event_dates


def save_schedule_settings(event_id: UUID, request: ScheduleSettingsRequest) -> ScheduleSettings:
    """A date of the event that `request` omits has no play. A preview made with the old settings is deleted."""
    event = lock_event(event_id)
    hours_by_date: dict[str, list[str] | None] = {day.isoformat(): None for day in list_event_dates(event)}
    for index, day in enumerate(request.days):
        if day.date.isoformat() not in hours_by_date:
            raise InvalidFieldsError({f"days.{index}.date": "Choose one of the event’s days"})
        hours_by_date[day.date.isoformat()] = [day.start_time, day.end_time]

    rename_courts(event_id, get_schedule_settings(event).court_names, request.court_names)
    db.session.merge(
        SavedScheduleSettings(
            event_id=event_id,
            court_names=request.court_names,
            rest_minutes=request.rest_minutes,
            hours_by_date=hours_by_date,
        )
    )
    delete_schedule_job(event_id)
    return get_schedule_settings(event)


def rename_courts(event_id: UUID, old_names: Sequence[str], new_names: Sequence[str]) -> None:
    """A new name at the index of a removed one is a rename, and the court keeps its matches."""
    match_ids = select(Match.id).where(Match.event_id == event_id)
    for old_name, new_name in zip(old_names, new_names, strict=False):
        if old_name in new_names or new_name in old_names:
            continue
        for statement in (
            update(Match).where(Match.event_id == event_id, Match.court == old_name),
            update(DraftAssignment).where(DraftAssignment.match_id.in_(match_ids), DraftAssignment.court == old_name),
        ):
            db.session.execute(statement.values(court=new_name))
