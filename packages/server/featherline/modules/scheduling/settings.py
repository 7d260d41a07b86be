"""An event's courts, playing hours and minimum rest."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from featherline.core.database import db
from featherline.modules.events.models import Event
from featherline.modules.scheduling.models import SavedScheduleSettings
from featherline.modules.scheduling.schemas import PlayingDayResponse, ScheduleSettingsResponse

DEFAULT_COURT_NAMES = ("Court 1", "Court 2", "Court 3", "Court 4")
DEFAULT_REST_MINUTES = 20
DEFAULT_HOURS = ["09:00", "18:00"]


@dataclass(frozen=True)
class PlayingDay:
    """`start_time` and `end_time` are local; `start_at` and `end_at` are the same instants in UTC."""

    date: date
    start_time: time
    end_time: time
    start_at: datetime
    end_at: datetime


@dataclass(frozen=True)
class ScheduleSettings:
    court_names: tuple[str, ...]
    rest_minutes: int
    time_zone: ZoneInfo
    days: tuple[PlayingDay, ...]

    def find_court_index(self, court: str | None) -> int | None:
        return self.court_names.index(court) if court in self.court_names else None

    def get_local_date(self, moment: datetime) -> date:
        return moment.astimezone(self.time_zone).date()


def get_schedule_settings(event: Event) -> ScheduleSettings:
    """Return the saved settings or the defaults. A date that was added to the event later has the default hours."""
    saved = db.session.get(SavedScheduleSettings, event.id)
    time_zone = ZoneInfo(event.time_zone or "UTC")
    hours_by_date = saved.hours_by_date if saved else {}
    days = [
        build_playing_day(day, time.fromisoformat(hours[0]), time.fromisoformat(hours[1]), time_zone)
        for day in list_event_dates(event)
        if (hours := hours_by_date.get(day.isoformat(), DEFAULT_HOURS))
    ]
    return ScheduleSettings(
        court_names=tuple(saved.court_names) if saved else DEFAULT_COURT_NAMES,
        rest_minutes=saved.rest_minutes if saved else DEFAULT_REST_MINUTES,
        time_zone=time_zone,
        days=tuple(days),
    )


def list_event_dates(event: Event) -> list[date]:
    day_count = (event.end_date - event.start_date).days + 1
    return [event.start_date + timedelta(days=offset) for offset in range(day_count)]


def build_playing_day(day: date, start_time: time, end_time: time, time_zone: ZoneInfo) -> PlayingDay:
    """An `end_time` of 00:00 is the midnight at the end of `day`."""
    end_date = day + timedelta(days=1) if end_time == time.min else day
    return PlayingDay(
        date=day,
        start_time=start_time,
        end_time=end_time,
        start_at=datetime.combine(day, start_time, time_zone).astimezone(UTC),
        end_at=datetime.combine(end_date, end_time, time_zone).astimezone(UTC),
    )


def build_settings_response(settings: ScheduleSettings) -> ScheduleSettingsResponse:
    days = [
        PlayingDayResponse(
            date=day.date,
            start_time=f"{day.start_time:%H:%M}",
            end_time=f"{day.end_time:%H:%M}",
            start_at=day.start_at,
            end_at=day.end_at,
        )
        for day in settings.days
    ]
    return ScheduleSettingsResponse(
        court_names=settings.court_names,
        rest_minutes=settings.rest_minutes,
        time_zone=settings.time_zone.key,
        days=days,
    )
