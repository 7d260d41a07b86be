"""Whether an event's entries will fit its courts and hours, with or without draws."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.draws.schemas import GenerateDrawsRequest
from featherline.modules.entries.models import ACTIVE_ENTRY_STATUSES, Entry
from featherline.modules.events.models import Category, CategoryFormat, Event
from featherline.modules.matches.models import Match
from featherline.modules.scheduling.schemas import MAX_COURT_COUNT, CapacityQuery, CapacityResponse, CategoryCapacity
from featherline.modules.scheduling.settings import get_schedule_settings
from featherline.rules.disciplines import Discipline
from featherline.rules.groups import suggest_group_count
from featherline.rules.scheduling.capacity import (
    CategoryLoad,
    estimate_required_minutes,
    list_group_round_sizes,
    list_knockout_round_sizes,
)


def estimate_capacity(event: Event, query: CapacityQuery) -> CapacityResponse:
    settings = get_schedule_settings(event)
    categories, loads = estimate_category_loads(event, query)
    available_minutes = sum((day.end_at - day.start_at) // timedelta(minutes=1) for day in settings.days)
    required_minutes = estimate_required_minutes(loads, len(settings.court_names), settings.rest_minutes)
    sufficient_court_counts = (
        court_count
        for court_count in range(1, MAX_COURT_COUNT + 1)
        if estimate_required_minutes(loads, court_count, settings.rest_minutes) <= available_minutes
    )
    return CapacityResponse(
        match_count=sum(category.match_count for category in categories),
        required_minutes=required_minutes,
        available_minutes=available_minutes,
        spare_minutes=available_minutes - required_minutes,
        required_court_count=next(sufficient_court_counts, None),
        categories=categories,
    )


def estimate_category_loads(event: Event, query: CapacityQuery) -> tuple[list[CategoryCapacity], list[CategoryLoad]]:
    entry_counts = count_active_entries(event.id)
    drawn_round_sizes = load_drawn_round_sizes(event.id)
    categories, loads = [], []
    for category in event.categories:
        is_assumed_full = query.basis == "max_entries" and category.id not in drawn_round_sizes
        entry_count = category.max_entries if is_assumed_full else entry_counts.get(category.id, 0)
        round_sizes = drawn_round_sizes.get(category.id) or predict_round_sizes(category, entry_count)
        rubber_count = len(category.rubbers) if category.discipline is Discipline.TEAM else 1
        load = CategoryLoad(category.match_minutes, tuple(size * rubber_count for size in round_sizes))
        loads.append(load)
        categories.append(
            CategoryCapacity(
                category_id=category.id,
                name=category.name,
                entry_count=entry_count,
                match_count=sum(load.round_sizes),
                match_minutes=category.match_minutes,
            )
        )
    return categories, loads


def predict_round_sizes(category: Category, entry_count: int) -> tuple[int, ...]:
    """Assume a draw with the default options."""
    if category.format is CategoryFormat.KNOCKOUT:
        return list_knockout_round_sizes(entry_count)

    has_knockout = category.format is CategoryFormat.GROUPS_KNOCKOUT
    group_count = suggest_group_count(entry_count, has_knockout=has_knockout)
    qualifier_count = min(group_count * GenerateDrawsRequest().qualifiers_per_group, entry_count) if has_knockout else 0
    return list_group_round_sizes(entry_count, group_count) + list_knockout_round_sizes(qualifier_count)


def count_active_entries(event_id: UUID) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Entry.category_id, func.count().label("entry_count"))
        .where(Entry.event_id == event_id, Entry.status.in_(ACTIVE_ENTRY_STATUSES))
        .group_by(Entry.category_id)
    )
    return {row.category_id: row.entry_count for row in rows}


def load_drawn_round_sizes(event_id: UUID) -> dict[UUID, list[int]]:
    rows = db.session.execute(
        select(Draw.category_id, func.count())
        .join(Match, Match.draw_id == Draw.id)
        .where(Match.event_id == event_id)
        .group_by(Draw.category_id, Draw.draw_type, Match.round_number)
        .order_by(Draw.draw_type == DrawType.KNOCKOUT, Match.round_number)
    )
    round_sizes = defaultdict(list)
    for category_id, match_count in rows:
        round_sizes[category_id].append(match_count)
    return round_sizes
