"""The feed's SQL. The order is: live matches, recent results, upcoming matches (soonest first), earlier matches.

Matches are read in consecutive time windows, and the window is the first sort key. PostgreSQL therefore sorts
incrementally and stops once a page is full, instead of reading the whole career of every followed player.
"""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Float, FromClause, Select, bindparam, case, false, func, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from featherline.core.clock import get_current_time
from featherline.modules.feed.schemas import FeedSection
from featherline.modules.follows.models import EventFollow, PlayerFollow
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_LISTED
from featherline.rules.scoring import MatchStatus, Side

SECTIONS = list(FeedSection)

# How long before today each window starts. The first has no end; the others make up `FeedSection.EARLIER`.
WINDOW_AGES = [timedelta(days=day_count) for day_count in (2, 10, 45, 200, 900, 36_500)]

# A followed event's whole schedule would fill the feed, so its matches appear only this long before they are due.
EVENT_LOOKAHEAD = timedelta(hours=1)

TIMESTAMP_ARRAY = ARRAY(DateTime(timezone=True))
WINDOWS = (
    func.unnest(bindparam("window_starts", type_=TIMESTAMP_ARRAY), bindparam("window_ends", type_=TIMESTAMP_ARRAY))
    .table_valued("start_at", "end_at", with_ordinality="window_number")
    .render_derived("windows")
)


def select_followed_matches() -> FromClause:
    """Select each followed match of one window once, with whether a followed player is in it."""
    by_player = (
        select(MatchPlayer.match_id, true().label("is_by_player"))
        .join(PlayerFollow, PlayerFollow.target_id == MatchPlayer.player_id)
        .where(PlayerFollow.user_id == bindparam("user_id"))
        .where(MatchPlayer.activity_at >= WINDOWS.c.start_at, MatchPlayer.activity_at < WINDOWS.c.end_at)
    )
    by_event = (
        select(Match.id, false())
        .join(EventFollow, EventFollow.target_id == Match.event_id)
        .where(EventFollow.user_id == bindparam("user_id"), Match.activity_at < bindparam("event_lookahead_end"))
        .where(Match.activity_at >= WINDOWS.c.start_at, Match.activity_at < WINDOWS.c.end_at)
    )
    matches = union_all(by_player.correlate(WINDOWS), by_event.correlate(WINDOWS)).lateral()
    has_followed_player = func.bool_or(matches.c.is_by_player).label("has_followed_player")
    return select(matches.c.match_id, has_followed_player).group_by(matches.c.match_id).lateral("followed_matches")


def build_feed_statement() -> Select[*tuple[Any, ...]]:
    followed_matches = select_followed_matches()
    known_side_count = select(func.count(MatchPlayer.side.distinct())).where(MatchPlayer.match_id == Match.id)
    is_scheduled = Match.status == MatchStatus.SCHEDULED
    section_index = case(
        (WINDOWS.c.window_number > 1, SECTIONS.index(FeedSection.EARLIER)),
        (Match.status == MatchStatus.LIVE, SECTIONS.index(FeedSection.LIVE)),
        (is_scheduled, SECTIONS.index(FeedSection.UPCOMING)),
        else_=SECTIONS.index(FeedSection.RECENT),
    ).label("section_index")
    epoch_seconds = func.date_part("epoch", Match.activity_at, type_=Float)
    time_order = case((section_index == SECTIONS.index(FeedSection.UPCOMING), epoch_seconds), else_=-epoch_seconds)
    created_at = case((is_scheduled, func.least(Match.created_at, Match.activity_at)), else_=Match.activity_at)

    # sqlakeyset cannot tell two CASE expressions apart, so the sort keys are named columns of a subquery.
    rows = (
        select(Match.id, followed_matches.c.has_followed_player, created_at.label("created_at"))
        .add_columns(WINDOWS.c.window_number, section_index, time_order.label("time_order"))
        .join_from(WINDOWS, followed_matches, true())
        .join(Match, Match.id == followed_matches.c.match_id)
        .where(IS_MATCH_LISTED, known_side_count.scalar_subquery() == len(Side))
        .subquery("feed_rows")
    )
    return select(rows).order_by(rows.c.window_number, rows.c.section_index, rows.c.time_order, rows.c.id)


SELECT_FEED_ROWS = build_feed_statement()


def select_feed_rows(user_id: UUID) -> Select[*tuple[Any, ...]]:
    now = get_current_time()
    # The windows move once a day, so a match keeps its sort key while the user pages.
    window_starts = [datetime.combine(now.date(), time.min, UTC) - age for age in WINDOW_AGES]
    return SELECT_FEED_ROWS.params(
        user_id=user_id,
        window_starts=window_starts,
        window_ends=[datetime.max.replace(tzinfo=UTC), *window_starts[:-1]],
        event_lookahead_end=now + EVENT_LOOKAHEAD,
    )
