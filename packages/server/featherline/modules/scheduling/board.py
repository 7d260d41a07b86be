"""The schedule board: the draft, its conflicts and its summary figures."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache

from featherline.core.clock import get_current_time
from featherline.modules.events.models import Event
from featherline.modules.scheduling.conflict_messages import ConflictDescriber
from featherline.modules.scheduling.problem_builder import build_planned_assignment, build_problem
from featherline.modules.scheduling.queries import load_board_matches
from featherline.modules.scheduling.schemas import BoardDaySummary, BoardMatch, BoardSummary, ScheduleBoardResponse
from featherline.modules.scheduling.settings import (
    PlayingDay,
    ScheduleSettings,
    build_settings_response,
    get_schedule_settings,
)
from featherline.rules.scheduling.conflicts import Conflict, ConflictKind, find_conflicts
from featherline.rules.scheduling.suggestions import FreeSlotFinder

MAX_LISTED_CONFLICT_COUNT = 100


def load_board(event: Event) -> ScheduleBoardResponse:
    return build_board(event, load_board_matches(event.id))


def build_board(event: Event, matches: list[BoardMatch]) -> ScheduleBoardResponse:
    settings = get_schedule_settings(event)
    problem = build_problem(event, settings, matches, get_current_time())
    planned = {
        index: assignment
        for index, match in enumerate(matches)
        if (assignment := build_planned_assignment(match, settings))
    }
    conflicts = find_conflicts(problem, planned)

    finder = FreeSlotFinder(problem, planned)
    find_free_slot = cache(finder.find_free_slot)
    describer = ConflictDescriber(settings, matches, finder.assignments)
    return ScheduleBoardResponse(
        settings=build_settings_response(settings),
        slot_minutes=finder.grid.tick_minutes,
        summary=summarise_board(settings, matches, conflicts),
        matches=matches,
        conflicts=[
            describer.describe_conflict(conflict, find_free_slot(conflict.match_index))
            for conflict in conflicts[:MAX_LISTED_CONFLICT_COUNT]
        ],
    )


def summarise_board(
    settings: ScheduleSettings, matches: Sequence[BoardMatch], conflicts: Sequence[Conflict]
) -> BoardSummary:
    return BoardSummary(
        match_count=len(matches),
        scheduled_count=sum(match.has_started or match.scheduled_at is not None for match in matches),
        unpublished_change_count=sum(match.is_changed for match in matches),
        conflict_count=len(conflicts),
        rest_warning_count=sum(conflict.kind is ConflictKind.SHORT_REST for conflict in conflicts),
        days=[summarise_day(settings, day, matches) for day in settings.days],
    )


def summarise_day(settings: ScheduleSettings, day: PlayingDay, matches: Sequence[BoardMatch]) -> BoardDaySummary:
    """Court use is the booked share of all courts between the day's first start and its last finish."""
    bookings = [
        (match.scheduled_at, timedelta(minutes=match.duration_minutes))
        for match in matches
        if match.scheduled_at and settings.get_local_date(match.scheduled_at) == day.date
    ]
    if not bookings:
        return BoardDaySummary(date=day.date, match_count=0, finishes_at=None, court_use_percent=None)

    finishes_at = max(start_at + duration for start_at, duration in bookings)
    available_time = (finishes_at - min(start_at for start_at, _ in bookings)) * len(settings.court_names)
    booked_time = sum((duration for _, duration in bookings), timedelta())
    return BoardDaySummary(
        date=day.date,
        match_count=len(bookings),
        finishes_at=finishes_at,
        court_use_percent=min(round(100 * booked_time / available_time), 100),
    )
