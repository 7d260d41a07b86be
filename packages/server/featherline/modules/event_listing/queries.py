from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from featherline.core.database import db
from featherline.core.pagination import paginate_rows
from featherline.core.search import build_search_filter
from featherline.modules.draws.models import HAS_PUBLISHED_DRAW
from featherline.modules.entries.models import ACTIVE_ENTRY_STATUSES, Entry, EntryMember
from featherline.modules.event_listing.schemas import (
    CategoryResponse,
    EventListQuery,
    EventPage,
    EventResponse,
    EventSummary,
)
from featherline.modules.events.models import IS_EVENT_LISTED, Category, Event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.rules.scoring import MatchStatus

IS_ENTRY_ACTIVE = Entry.status.in_(ACTIVE_ENTRY_STATUSES)

SELECT_EVENT_SUMMARIES = select(
    Event,
    select(func.count()).where(Category.event_id == Event.id).label("category_count"),
    select(func.count())
    .where(Match.event_id == Event.id, Match.status == MatchStatus.LIVE, IS_COURT_MATCH)
    .label("live_match_count"),
)

SELECT_CATEGORIES = select(
    Category,
    select(func.count()).where(Entry.category_id == Category.id, IS_ENTRY_ACTIVE).scalar_subquery(),
    HAS_PUBLISHED_DRAW,
).order_by(Category.position)


def list_events(query: EventListQuery) -> EventPage:
    statement = SELECT_EVENT_SUMMARIES.where(IS_EVENT_LISTED).order_by(Event.sort_key, Event.id)
    if query.source:
        statement = statement.where(Event.source == query.source)
    if query.status:
        statement = statement.where(Event.status == query.status)
    if query.date_from:
        statement = statement.where(Event.end_date >= query.date_from)
    if query.date_to:
        statement = statement.where(Event.start_date <= query.date_to)
    if query.query:
        statement = statement.where(build_search_filter(Event.search_text, query.query))

    rows, next_cursor = paginate_rows(statement, query)
    return EventPage(items=[build_event_summary(*row) for row in rows], next_cursor=next_cursor)


def load_event(event_id: UUID) -> EventResponse:
    summary = build_event_summary(*db.session.execute(SELECT_EVENT_SUMMARIES.where(Event.id == event_id)).one())
    player_count = db.session.scalar(
        select(func.count(EntryMember.player_id.distinct()))
        .join(Entry)
        .where(Entry.event_id == event_id, IS_ENTRY_ACTIVE)
    )
    categories = load_categories(Category.event_id == event_id)
    return EventResponse(**dict(summary), categories=categories, player_count=player_count)


def load_category(category_id: UUID) -> CategoryResponse:
    return load_categories(Category.id == category_id)[0]


def load_categories(condition: ColumnElement[bool]) -> list[CategoryResponse]:
    return [
        CategoryResponse.model_validate(category).model_copy(
            update={"entry_count": entry_count, "has_published_draw": has_published_draw}
        )
        for category, entry_count, has_published_draw in db.session.execute(SELECT_CATEGORIES.where(condition))
    ]


def build_event_summary(event: Event, category_count: int, live_match_count: int) -> EventSummary:
    counts = {"category_count": category_count, "live_match_count": live_match_count}
    return EventSummary.model_validate(event).model_copy(update=counts)
