"""Reads an event's progress and runs the estimator on it."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, or_, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.draws.feeders import load_feeder_match_ids
from featherline.modules.estimates.schemas import EventEstimatesResponse, StartEstimateResponse
from featherline.modules.events.models import Category, Event, EventStatus
from featherline.modules.matches.court_calls import IS_CALL_ACTIVE, CourtCall
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.modules.players.models import Source
from featherline.modules.scheduling.settings import PlayingDay, get_schedule_settings
from featherline.rules.estimates.models import MatchProgress
from featherline.rules.estimates.start_times import estimate_start_times
from featherline.rules.scoring import GameScore, MatchStatus, ScoringFormat

# Matches further than this from now, in either direction, say nothing about each other's times.
HORIZON = timedelta(hours=24)
# After the playing hours, this long without play means that the day is over.
IDLE_TIMEOUT = timedelta(hours=1)

SELECT_PROGRESS = (
    select(
        *Match.__table__.c["id", "category_id", "court", "games", "scheduled_at", "started_at", "finished_at"],
        *Match.__table__.c["game_target", "point_cap", "best_of"],
        Category.match_minutes,
        select(func.array_agg(MatchPlayer.player_id)).where(MatchPlayer.match_id == Match.id).label("player_ids"),
        case((IS_CALL_ACTIVE, CourtCall.called_at)).label("called_at"),
        (CourtCall.scheduled_court != Match.court).label("has_changed_court"),
    )
    .select_from(Match)
    .join(Match.category)
    .outerjoin(CourtCall, CourtCall.match_id == Match.id)
    .where(Match.event_id == bindparam("event_id"), Match.is_published, IS_COURT_MATCH)
    .where(
        or_(
            Match.status == MatchStatus.LIVE,
            IS_CALL_ACTIVE,
            and_(Match.status == MatchStatus.SCHEDULED, Match.scheduled_at <= bindparam("window_end")),
            and_(Match.status != MatchStatus.WALKOVER, Match.finished_at >= bindparam("window_start")),
        )
    )
    .order_by(Match.round_number, Match.position, Match.id)
)


def compute_event_estimates(event: Event) -> EventEstimatesResponse:
    now = get_current_time()
    if event.source is not Source.PLATFORM or event.status is EventStatus.FINISHED:
        return EventEstimatesResponse(computed_at=now, estimates=[])

    settings = get_schedule_settings(event)
    matches = load_match_progress(event.id, now)
    rest = timedelta(minutes=settings.rest_minutes)
    estimates = estimate_start_times(matches, rest, find_resume_time(matches, settings.days, now))
    return EventEstimatesResponse(
        computed_at=now, estimates=[StartEstimateResponse.model_validate(estimate) for estimate in estimates]
    )


def find_resume_time(matches: Sequence[MatchProgress], days: Sequence[PlayingDay], now: datetime) -> datetime:
    """Return `now`, or the next day's start once play has stopped for the night."""
    activity_times = (match.finished_at or match.started_at or match.called_at for match in matches)
    if any(activity_at and now - activity_at < IDLE_TIMEOUT for activity_at in activity_times):
        return now
    return next((next_day.start_at for day, next_day in pairwise(days) if day.end_at < now < next_day.start_at), now)


def load_match_progress(event_id: UUID, now: datetime) -> list[MatchProgress]:
    parameters = {"event_id": event_id, "window_start": now - HORIZON, "window_end": now + HORIZON}
    rows = db.session.execute(SELECT_PROGRESS, parameters).all()
    feeder_ids = load_court_feeder_ids({row.category_id for row in rows if row.finished_at is None})
    return [
        MatchProgress(
            id=row.id,
            category_id=row.category_id,
            planned_duration=timedelta(minutes=row.match_minutes),
            court=row.court,
            player_ids=tuple(row.player_ids or ()),
            feeder_ids=feeder_ids.get(row.id, ()),
            scoring=ScoringFormat(row.game_target, row.point_cap, row.best_of),
            games=tuple(GameScore(**game) for game in row.games),
            scheduled_at=row.scheduled_at,
            called_at=row.called_at,
            started_at=row.started_at,
            finished_at=row.finished_at,
            has_changed_court=bool(row.has_changed_court),
        )
        for row in rows
    ]


def load_court_feeder_ids(category_ids: Collection[UUID]) -> dict[UUID, tuple[UUID, ...]]:
    """Return each match's feeders, with every team tie replaced by its rubbers."""
    rubber_ids = defaultdict(list)
    statement = select(Match.tie_id, Match.id).where(Match.category_id.in_(category_ids), Match.tie_id.is_not(None))
    for tie_id, rubber_id in db.session.execute(statement):
        rubber_ids[tie_id].append(rubber_id)

    return {
        match_id: tuple(court_id for feeder_id in feeder_ids for court_id in rubber_ids.get(feeder_id, [feeder_id]))
        for match_id, feeder_ids in load_feeder_match_ids(*category_ids).items()
    }
