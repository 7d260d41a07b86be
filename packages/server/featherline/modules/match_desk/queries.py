from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.events.models import Category, Event
from featherline.modules.match_desk.availability import list_active_matches, load_unavailable_players
from featherline.modules.match_desk.schemas import (
    CourtResponse,
    CourtState,
    MatchDeskQuery,
    MatchDeskResponse,
    UnavailablePlayer,
    WaitingMatch,
)
from featherline.modules.matches.court_calls import IS_CALL_ACTIVE, CourtCall
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_COURT_MATCH, load_matches
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.scheduling.settings import get_schedule_settings
from featherline.rules.scoring import MatchStatus, Side


class QueuedMatch(NamedTuple):
    id: UUID
    player_ids: Sequence[UUID]
    has_lineups: bool


def load_match_desk(event: Event, query: MatchDeskQuery) -> MatchDeskResponse:
    settings = get_schedule_settings(event)
    courts, other_active_matches = load_courts(event.id, settings.court_names)
    unavailable_players = load_unavailable_players(event.id, settings.rest_minutes)

    ready_ids, waiting_ids = [], []
    for match in list_queued_matches(event.id, query.category_id):
        if match.has_lineups and unavailable_players.keys().isdisjoint(match.player_ids):
            ready_ids.append(match.id)
        else:
            waiting_ids.append(match.id)

    waiting_matches = load_matches(waiting_ids[: query.limit])
    return MatchDeskResponse(
        server_time=get_current_time(),
        rest_minutes=settings.rest_minutes,
        courts=courts,
        other_active_matches=other_active_matches,
        ready_matches=load_matches(ready_ids[: query.limit]),
        ready_count=len(ready_ids),
        waiting_matches=[build_waiting_match(match, unavailable_players) for match in waiting_matches],
        waiting_count=len(waiting_ids),
    )


def load_courts(event_id: UUID, court_names: Sequence[str]) -> tuple[list[CourtResponse], list[MatchResponse]]:
    """Return the courts, and the active matches that have none to themselves because they began without the desk."""
    call_times = {match.id: match.called_at for match in list_active_matches(event_id)}
    matches_by_court: dict[str | None, MatchResponse] = {}
    other_matches = []
    for match in load_matches(list(call_times)):
        if match.court in court_names and match.court not in matches_by_court:
            matches_by_court[match.court] = match
        else:
            other_matches.append(match)

    def build_court(name: str) -> CourtResponse:
        match = matches_by_court.get(name)
        if match is None:
            return CourtResponse(name=name, state=CourtState.FREE, match=None, called_at=None)
        state = CourtState.CALLED if call_times[match.id] else CourtState.LIVE
        return CourtResponse(name=name, state=state, match=match, called_at=call_times[match.id])

    return [build_court(name) for name in court_names], other_matches


def list_queued_matches(event_id: UUID, category_id: UUID | None) -> list[QueuedMatch]:
    """Return the matches whose sides are known and that are neither called nor started, in the order of play."""
    statement = (
        select(Match.id, func.array_agg(MatchPlayer.player_id), func.count(MatchPlayer.side.distinct()) == len(Side))
        .select_from(Match)
        .join(Match.category)
        .outerjoin(Match.participants)
        .outerjoin(CourtCall, IS_CALL_ACTIVE)
        .where(Match.event_id == event_id, Match.is_published, IS_COURT_MATCH, Match.status == MatchStatus.SCHEDULED)
        .where(Match.entry_a_id.is_not(None), Match.entry_b_id.is_not(None), CourtCall.match_id.is_(None))
        .group_by(Match.id, Category.position)
        .order_by(Match.scheduled_at, Match.round_number, Category.position, Match.position, Match.id)
    )
    if category_id:
        statement = statement.where(Match.category_id == category_id)
    return [QueuedMatch(*row) for row in db.session.execute(statement)]


def build_waiting_match(match: MatchResponse, unavailable_players: dict[UUID, UnavailablePlayer]) -> WaitingMatch:
    players = match.side_a + match.side_b
    return WaitingMatch(
        match=match,
        unavailable_players=[unavailable_players[player.id] for player in players if player.id in unavailable_players],
        is_lineup_missing=not (match.side_a and match.side_b),
    )
