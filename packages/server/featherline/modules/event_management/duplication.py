"""Copies an event's details, categories, courts and playing hours to new dates. Entries and staff are not copied."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.event_management.categories import create_category
from featherline.modules.event_management.schemas import (
    CreateCategoryRequest,
    CreateEventRequest,
    DuplicateEventRequest,
)
from featherline.modules.event_management.service import create_event
from featherline.modules.events.models import Event
from featherline.modules.scheduling.models import SavedScheduleSettings


def duplicate_event(original: Event, owner: User, request: DuplicateEventRequest) -> Event:
    date_offset = request.start_date - original.start_date
    changes = {
        "name": request.name,
        "start_date": request.start_date,
        "end_date": original.end_date + date_offset,
        "registration_closes_at": shift_closing_time(original, date_offset),
    }
    details = CreateEventRequest.model_validate(original, from_attributes=True)
    event = create_event(owner, details.model_copy(update=changes))

    for category in list(original.categories):
        create_category(event.id, CreateCategoryRequest.model_validate(category, from_attributes=True))
    copy_schedule_settings(original, event, date_offset)
    return event


def shift_closing_time(event: Event, date_offset: timedelta) -> datetime | None:
    """Keep the local time of day, also across a daylight saving change."""
    if event.registration_closes_at is None:
        return None
    return event.registration_closes_at.astimezone(ZoneInfo(event.time_zone or "UTC")) + date_offset


def copy_schedule_settings(original: Event, event: Event, date_offset: timedelta) -> None:
    settings = db.session.get(SavedScheduleSettings, original.id)
    if settings is None:
        return

    hours_by_date = {str(date.fromisoformat(day) + date_offset): hours for day, hours in settings.hours_by_date.items()}
    db.session.add(
        SavedScheduleSettings(
            event_id=event.id,
            court_names=settings.court_names,
            rest_minutes=settings.rest_minutes,
            hours_by_date=hours_by_date,
        )
    )
