from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.estimates.cache import get_estimates_by_match_id
from featherline.modules.estimates.schemas import UpcomingMatch
from featherline.modules.events.models import Event, EventStatus
from featherline.modules.matches.court_calls import IS_CALL_ACTIVE, CourtCall
from featherline.modules.matches.event_queries import UNSCHEDULED_SORT_TIME
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_match
from featherline.modules.personal_area.match_queries import select_player_match_ids
from featherline.rules.scoring import MatchStatus


class UnstartedMatch(NamedTuple):
    id: UUID
    event_id: UUID
    tie_id: UUID | None
    scheduled_at: datetime | None
    called_at: datetime | None


def find_next_match(user: User) -> UpcomingMatch | None:
    """Return the match that the user has been called to, or else the one that is expected to start first."""
    matches = list_unstarted_matches(user.player_id)
    if not matches:
        return None
    estimates = get_estimates_by_match_id(matches[0].event_id)

    def get_sort_key(match: UnstartedMatch) -> tuple[bool, datetime]:
        start_at = estimates[match.id].estimated_start_at if match.id in estimates else match.scheduled_at
        return match.called_at is None, start_at or UNSCHEDULED_SORT_TIME

    match = min(matches, key=get_sort_key)
    return UpcomingMatch(match=load_match(match.id), estimate=estimates.get(match.id), called_at=match.called_at)


def list_unstarted_matches(player_id: UUID) -> list[UnstartedMatch]:
    """A team tie stands for its rubbers until the player is in a line-up."""
    # An event's last day can still be in progress when the UTC date has moved on.
    earliest_end_date = get_current_time().date() - timedelta(days=1)
    statement = (
        select(Match.id, Event.id, Match.tie_id, Match.scheduled_at, CourtCall.called_at)
        .select_from(Match)
        .join(Match.event)
        .outerjoin(CourtCall, IS_CALL_ACTIVE)
        .where(Match.id.in_(select_player_match_ids(player_id)))
        .where(Match.is_published, Match.status == MatchStatus.SCHEDULED)
        .where(Event.status.not_in([EventStatus.DRAFT, EventStatus.FINISHED]), Event.end_date >= earliest_end_date)
        .order_by(CourtCall.called_at, Match.scheduled_at, Event.start_date, Match.round_number, Match.position)
    )
    matches = [UnstartedMatch(*row) for row in db.session.execute(statement)]
    tie_ids = {match.tie_id for match in matches}
    return [match for match in matches if match.id not in tie_ids]
