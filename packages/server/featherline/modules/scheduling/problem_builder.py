"""Translates between an event's matches and the scheduling rules, whose times are minutes since the Unix epoch."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from math import ceil

from featherline.core.clock import get_current_time
from featherline.modules.events.models import Event
from featherline.modules.scheduling.match_specs import build_match_specs
from featherline.modules.scheduling.schemas import BoardMatch
from featherline.modules.scheduling.settings import ScheduleSettings
from featherline.rules.scheduling.problem import Assignment, MatchSpec, Problem, TimeWindow

# For a started match with no usable time: it ended before anything else, so it constrains nothing.
DISTANT_PAST = Assignment(0, 0, None)


def convert_to_minute(moment: datetime) -> int:
    return int(moment.timestamp() // 60)


def convert_to_datetime(minute: int) -> datetime:
    return datetime.fromtimestamp(minute * 60, UTC)


def build_problem(
    event: Event, settings: ScheduleSettings, matches: Sequence[BoardMatch], earliest_start_at: datetime
) -> Problem:
    """Return the problem whose match indexes are those of `matches`."""
    specs = zip(build_match_specs(event.id, matches), matches, strict=True)
    is_under_way = not settings.days or earliest_start_at > settings.days[0].start_at
    return Problem(
        matches=tuple(add_fixed_assignment(spec, match, settings) for spec, match in specs),
        court_count=len(settings.court_names),
        windows=tuple(
            TimeWindow(convert_to_minute(day.start_at), convert_to_minute(day.end_at)) for day in settings.days
        ),
        rest_minutes=settings.rest_minutes,
        earliest_start_minute=ceil(earliest_start_at.timestamp() / 60) if is_under_way else None,
    )


def add_fixed_assignment(spec: MatchSpec, match: BoardMatch, settings: ScheduleSettings) -> MatchSpec:
    if match.has_started:
        assignment = build_actual_assignment(match, settings) or build_planned_assignment(match, settings)
        return replace(spec, fixed_assignment=assignment or DISTANT_PAST, has_started=True)
    if match.is_pinned:
        return replace(spec, fixed_assignment=build_planned_assignment(match, settings))
    return spec


def build_planned_assignment(match: BoardMatch, settings: ScheduleSettings) -> Assignment | None:
    if match.scheduled_at is None:
        return None
    start_minute = convert_to_minute(match.scheduled_at)
    return Assignment(start_minute, start_minute + match.duration_minutes, settings.find_court_index(match.court))


def build_actual_assignment(match: BoardMatch, settings: ScheduleSettings) -> Assignment | None:
    """Return None for a score that was entered outside the playing days, as its times say nothing about the play."""
    duration, now = timedelta(minutes=match.duration_minutes), get_current_time()
    start_at = match.started_at or match.called_at or (match.finished_at or now) - duration
    end_at = match.finished_at or max(start_at + duration, now)
    if {settings.get_local_date(start_at), settings.get_local_date(end_at)}.isdisjoint(
        day.date for day in settings.days
    ):
        return None
    return Assignment(convert_to_minute(start_at), convert_to_minute(end_at), settings.find_court_index(match.court))


def get_time_and_court(assignment: Assignment | None, settings: ScheduleSettings) -> tuple[datetime | None, str | None]:
    if assignment is None or assignment.court_index is None:
        return None, None
    return convert_to_datetime(assignment.start_minute), settings.court_names[assignment.court_index]
