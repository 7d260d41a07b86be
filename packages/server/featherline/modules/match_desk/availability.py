"""Which courts and players are occupied now, by actual rather than planned times."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, or_, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.match_desk.schemas import UnavailabilityReason, UnavailablePlayer
from featherline.modules.matches.court_calls import IS_CALL_ACTIVE, CourtCall
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.modules.players.models import Player
from featherline.rules.scoring import MatchStatus

# Needs an outer join to `CourtCall` on `IS_CALL_ACTIVE`.
IS_LIVE_OR_CALLED = or_(Match.status == MatchStatus.LIVE, CourtCall.match_id.is_not(None))

REASONS_BY_STATUS = {
    MatchStatus.LIVE: UnavailabilityReason.ON_COURT,
    MatchStatus.SCHEDULED: UnavailabilityReason.CALLED,
    MatchStatus.FINISHED: UnavailabilityReason.RESTING,
    MatchStatus.RETIRED: UnavailabilityReason.RESTING,
}


class ActiveMatch(NamedTuple):
    id: UUID
    court: str | None
    # Null once the match is live.
    called_at: datetime | None


def list_active_matches(event_id: UUID) -> list[ActiveMatch]:
    """Return the live matches in start order, then the called ones."""
    statement = (
        select(Match.id, Match.court, CourtCall.called_at)
        .outerjoin(CourtCall, IS_CALL_ACTIVE)
        .where(Match.event_id == event_id, Match.is_published, IS_COURT_MATCH, IS_LIVE_OR_CALLED)
        .order_by(Match.started_at, Match.id)
    )
    return [ActiveMatch(*row) for row in db.session.execute(statement)]


def load_unavailable_players(event_id: UUID, rest_minutes: int) -> dict[UUID, UnavailablePlayer]:
    """Map player ids to their strongest reason: on court, then called, then resting after their latest match."""
    rest = timedelta(minutes=rest_minutes)
    is_recently_played = and_(Match.status != MatchStatus.WALKOVER, Match.finished_at > get_current_time() - rest)
    statement = (
        select(MatchPlayer.player_id, Player.name, Match.id, Match.status, Match.court, Match.finished_at)
        .select_from(Match)
        .join(Match.participants)
        .join(MatchPlayer.player)
        .outerjoin(CourtCall, IS_CALL_ACTIVE)
        .where(Match.event_id == event_id, Match.is_published, or_(IS_LIVE_OR_CALLED, is_recently_played))
        .order_by(Match.status == MatchStatus.LIVE, Match.finished_at.nulls_last())
    )
    return {
        row.player_id: UnavailablePlayer(
            player_id=row.player_id,
            name=row.name,
            reason=REASONS_BY_STATUS[row.status],
            match_id=row.id,
            court=row.court,
            available_at=row.finished_at + rest if row.finished_at else None,
        )
        for row in db.session.execute(statement)
    }
