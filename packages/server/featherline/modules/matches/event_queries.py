"""The public match lists of one event."""

from collections import defaultdict
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from featherline.core.database import db
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH, load_matches, paginate_matches
from featherline.modules.matches.schemas import (
    EventMatchesQuery,
    MatchPage,
    MatchResponse,
    TeamTiePage,
    TeamTieResponse,
)

UNSCHEDULED_SORT_TIME = datetime(9999, 1, 1, tzinfo=UTC)


def list_event_matches(event_id: UUID, query: EventMatchesQuery) -> MatchPage:
    return paginate_matches(select_event_match_ids(event_id, query).where(IS_COURT_MATCH), query)


def list_team_ties(event_id: UUID, query: EventMatchesQuery) -> TeamTiePage:
    tie_page = paginate_matches(select_event_match_ids(event_id, query).where(~IS_COURT_MATCH), query)

    rubbers_by_tie_id = defaultdict(list)
    for rubber in load_rubbers([tie.id for tie in tie_page.items]):
        rubbers_by_tie_id[rubber.tie_id].append(rubber)

    items = [build_team_tie(tie, rubbers_by_tie_id[tie.id]) for tie in tie_page.items]
    return TeamTiePage(items=items, next_cursor=tie_page.next_cursor)


def load_rubbers(tie_ids: list[UUID]) -> list[MatchResponse]:
    statement = select(Match.id).where(Match.tie_id.in_(tie_ids)).order_by(Match.position)
    return load_matches(db.session.scalars(statement).all())


def select_event_match_ids(event_id: UUID, query: EventMatchesQuery) -> Select[UUID]:
    """Order by planned time. A result changes no sort key, so pages stay consistent during play."""
    sort_time = func.coalesce(Match.scheduled_at, Match.scheduled_date, UNSCHEDULED_SORT_TIME)
    statement = select(Match.id).where(Match.event_id == event_id, Match.is_published)
    if query.category_id:
        statement = statement.where(Match.category_id == query.category_id)
    return statement.order_by(sort_time, Match.round_number, Match.position, Match.id)


def build_team_tie(tie: MatchResponse, rubbers: list[MatchResponse]) -> TeamTieResponse:
    return TeamTieResponse(
        id=tie.id,
        category_id=tie.category_id,
        team_a=tie.label_a,
        team_b=tie.label_b,
        score_a=sum(game.a for game in tie.games),
        score_b=sum(game.b for game in tie.games),
        match_ids=[rubber.id for rubber in rubbers],
        tie=tie,
        rubbers=rubbers,
    )
