from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, case, func, or_, select, union_all

from featherline.core.clock import get_current_time
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import EntryMember
from featherline.modules.events.models import Event, EventStatus
from featherline.modules.matches.event_queries import UNSCHEDULED_SORT_TIME
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_COURT_MATCH, paginate_matches
from featherline.modules.matches.schemas import MatchPage
from featherline.modules.personal_area.schemas import MatchPeriod, OwnMatchesQuery
from featherline.modules.play_sessions.models import PlaySession
from featherline.rules.scoring import MatchStatus

IS_MATCH_UNDECIDED = Match.status.in_([MatchStatus.SCHEDULED, MatchStatus.LIVE])


def list_own_matches(user: User, query: OwnMatchesQuery) -> MatchPage:
    """Unlike the public history, this includes unlisted events."""
    statement = (
        select(Match.id)
        .outerjoin(Event, Event.id == Match.event_id)
        .where(Match.id.in_(select_player_match_ids(user.player_id)))
        .where(Match.is_published, Event.status.is_distinct_from(EventStatus.DRAFT))
    )
    if query.event_id:
        statement = statement.where(Match.event_id == query.event_id)

    if query.period is MatchPeriod.UPCOMING:
        return paginate_matches(filter_upcoming_matches(statement), query)
    return paginate_matches(statement.where(~IS_MATCH_UNDECIDED).order_by(Match.activity_at.desc(), Match.id), query)


def select_player_match_ids(player_id: UUID) -> CompoundSelect[UUID]:
    """A team tie has no players, so it is found through the player's entry."""
    entry_ids = select(EntryMember.entry_id).where(EntryMember.player_id == player_id)
    return union_all(
        select(MatchPlayer.match_id).where(MatchPlayer.player_id == player_id),
        select(Match.id).where(~IS_COURT_MATCH, Match.entry_a_id.in_(entry_ids)),
        select(Match.id).where(~IS_COURT_MATCH, Match.entry_b_id.in_(entry_ids)),
    )


def filter_upcoming_matches(statement: Select[UUID]) -> Select[UUID]:
    """Order live matches first, then by planned time."""
    live_rank = case((Match.status == MatchStatus.LIVE, 1), else_=2)
    planned_time = func.coalesce(Match.scheduled_at, UNSCHEDULED_SORT_TIME)
    return (
        statement.outerjoin(PlaySession, PlaySession.id == Match.session_id)
        .where(IS_MATCH_UNDECIDED, build_playable_filter())
        .order_by(live_rank, planned_time, Match.round_number, Match.id)
    )


def build_playable_filter() -> ColumnElement[bool]:
    """Exclude the matches that were left open when their event or session ended."""
    is_session_running = and_(PlaySession.cancelled_at.is_(None), PlaySession.end_at > get_current_time())
    return or_(Event.status != EventStatus.FINISHED, is_session_running)
