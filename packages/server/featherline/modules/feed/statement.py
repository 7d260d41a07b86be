"""The feed's SQL. The order is: live matches, recent results, upcoming matches (soonest first), earlier matches.

A bounded set of candidates is read from indexes and sorted. Visibility is then checked only until a page is full.
"""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    Subquery,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on

from featherline.core.clock import get_current_time
from featherline.modules.feed.schemas import FeedSection
from featherline.modules.follows.models import EventFollow, Follow, PlayerFollow
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_LISTED
from featherline.rules.scoring import MatchStatus, Side

SECTIONS = list(FeedSection)

# Matches from longer than this before today belong to `FeedSection.EARLIER`.
RECENT_PERIOD = timedelta(days=2)

# Shared equally by the follows of one type, so that the cost grows neither with careers nor with their number.
MAX_EARLIER_MATCH_COUNT = 3000

# A followed event's whole schedule would fill the feed, so its matches appear only this long before they are due.
EVENT_LOOKAHEAD = timedelta(hours=1)

SELECT_PLAYER_MATCHES = select(MatchPlayer.activity_at, MatchPlayer.match_id).where(
    MatchPlayer.player_id == PlayerFollow.target_id
)
SELECT_EVENT_MATCHES = select(Match.activity_at, Match.id).where(
    Match.event_id == EventFollow.target_id, Match.activity_at < bindparam("event_lookahead_end")
)

IS_SCHEDULED = Match.status == MatchStatus.SCHEDULED

# Exceeds twice the microseconds from 1970 to `MAX_YEAR`, so the sort keys of two sections never overlap.
SECTION_KEY_RANGE = 10**16


def build_sort_key(section: FeedSection, activity_at: ColumnElement[datetime]) -> ColumnElement[int]:
    """Combine the section and the time, since PostgreSQL sorts one integer several times faster than two keys."""
    microseconds = cast(func.date_part("epoch", activity_at) * 1_000_000, BigInteger)
    section_key = SECTIONS.index(section) * SECTION_KEY_RANGE
    return section_key + microseconds if section is FeedSection.UPCOMING else section_key - microseconds


def get_section(sort_key: int) -> FeedSection:
    return SECTIONS[round(sort_key / SECTION_KEY_RANGE)]


def select_candidates(model: type[Follow], match_statement: Select[datetime, UUID]) -> Select[*tuple[Any, ...]]:
    """For each of the user's follows in `model`, select every recent row of `match_statement` and some earlier ones."""
    is_own_follow = model.user_id == bindparam("user_id")
    follow_count = select(func.count()).select_from(model).where(is_own_follow).correlate(None).scalar_subquery()
    activity_at, match_id = match_statement.selected_columns
    is_recent = activity_at >= bindparam("recent_start")

    recent = match_statement.correlate(model).where(is_recent)
    earlier = match_statement.correlate(model).where(~is_recent).order_by(activity_at.desc(), match_id.desc())
    matches = union_all(recent, earlier.limit(MAX_EARLIER_MATCH_COUNT // follow_count)).lateral()
    has_followed_player = literal(model is PlayerFollow).label("has_followed_player")
    return select(matches, has_followed_player).join_from(model, matches, true()).where(is_own_follow)


def select_sorted_candidates() -> Subquery:
    """Select one row per match, in display order. A followed player takes precedence over a followed event."""
    candidates = union_all(
        select_candidates(PlayerFollow, SELECT_PLAYER_MATCHES), select_candidates(EventFollow, SELECT_EVENT_MATCHES)
    ).subquery()
    activity_at, match_id, has_followed_player = candidates.columns

    key_by_status = case(
        (Match.status == MatchStatus.LIVE, build_sort_key(FeedSection.LIVE, activity_at)),
        (IS_SCHEDULED, build_sort_key(FeedSection.UPCOMING, activity_at)),
        else_=build_sort_key(FeedSection.RECENT, activity_at),
    )
    sort_key = case(
        (activity_at < bindparam("recent_start"), build_sort_key(FeedSection.EARLIER, activity_at)),
        else_=select(key_by_status).where(Match.activity_at == activity_at, Match.id == match_id).scalar_subquery(),
    )
    sort_keys = (sort_key.label("sort_key"), match_id)

    statement = select(*sort_keys, has_followed_player).ext(distinct_on(*sort_keys))
    # OFFSET 0 stops PostgreSQL from moving the outer query's visibility check below the sort.
    return statement.order_by(*sort_keys, has_followed_player.desc()).offset(0).subquery("candidates")


def build_feed_statement() -> Select[*tuple[Any, ...]]:
    candidates = select_sorted_candidates()
    is_candidate = Match.id == candidates.c.match_id
    known_side_count = select(func.count(MatchPlayer.side.distinct())).where(MatchPlayer.match_id == Match.id)
    is_visible = and_(IS_MATCH_LISTED, known_side_count.scalar_subquery() == len(Side))
    created_at = case((IS_SCHEDULED, func.least(Match.created_at, Match.activity_at)), else_=Match.activity_at)
    return (
        select(candidates, select(created_at).where(is_candidate).label("created_at"))
        .where(select(is_visible).where(is_candidate).scalar_subquery())
        .order_by(candidates.c.sort_key, candidates.c.match_id)
    )


SELECT_FEED_ROWS = build_feed_statement()


def select_feed_rows(user_id: UUID) -> Select[*tuple[Any, ...]]:
    now = get_current_time()
    # Moves once a day, so a match keeps its section while the user pages.
    recent_start = datetime.combine(now.date(), time.min, UTC) - RECENT_PERIOD
    return SELECT_FEED_ROWS.params(
        user_id=user_id, recent_start=recent_start, event_lookahead_end=now + EVENT_LOOKAHEAD
    )
