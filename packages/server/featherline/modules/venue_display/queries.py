from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import NotFoundError
from featherline.modules.estimates.cache import get_estimates_by_match_id
from featherline.modules.estimates.schemas import UpcomingMatch
from featherline.modules.events.models import Event
from featherline.modules.match_desk.queries import load_courts
from featherline.modules.matches.court_calls import IS_CALL_ACTIVE, CourtCall
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_matches
from featherline.modules.players.models import Source
from featherline.modules.scheduling.settings import get_schedule_settings
from featherline.modules.venue_display.schemas import VenueCourtResponse, VenueDisplayResponse
from featherline.rules.scoring import MatchStatus

NEXT_MATCH_COUNT = 2


def load_venue_display(event: Event) -> VenueDisplayResponse:
    if event.source is not Source.PLATFORM:
        raise NotFoundError("BWF tournaments have no venue display")

    courts, other_active_matches = load_courts(event.id, get_schedule_settings(event).court_names)
    next_matches = load_next_matches(event.id)
    return VenueDisplayResponse(
        event_name=event.name,
        venue=event.venue,
        time_zone=event.time_zone,
        courts=[VenueCourtResponse(**dict(court), next_matches=next_matches[court.name]) for court in courts],
        other_active_matches=other_active_matches,
    )


def load_next_matches(event_id: UUID) -> defaultdict[str | None, list[UpcomingMatch]]:
    """Return each court's first uncalled matches, in the order in which they are expected to start."""
    estimates = get_estimates_by_match_id(event_id)
    rows = db.session.execute(
        select(Match.id, Match.court, Match.scheduled_at)
        .outerjoin(CourtCall, IS_CALL_ACTIVE)
        .where(Match.event_id == event_id, Match.is_published, Match.status == MatchStatus.SCHEDULED)
        .where(Match.court.is_not(None), Match.scheduled_at.is_not(None), CourtCall.match_id.is_(None))
        .order_by(Match.scheduled_at)
    ).all()
    start_times = {
        row.id: estimates[row.id].estimated_start_at if row.id in estimates else row.scheduled_at for row in rows
    }

    ids_by_court = defaultdict(list)
    for row in sorted(rows, key=lambda row: start_times[row.id]):
        ids_by_court[row.court].append(row.id)

    next_matches = defaultdict(list)
    for match in load_matches([match_id for ids in ids_by_court.values() for match_id in ids[:NEXT_MATCH_COUNT]]):
        next_matches[match.court].append(UpcomingMatch(match=match, estimate=estimates.get(match.id)))
    return next_matches
