from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from featherline.rules.scoring import GameScore, ScoringFormat


@dataclass(frozen=True, kw_only=True)
class MatchProgress:
    """What is known of one match. It is in play from `started_at` until `finished_at`."""

    id: UUID
    category_id: UUID
    planned_duration: timedelta
    court: str | None
    player_ids: tuple[UUID, ...] = ()
    feeder_ids: tuple[UUID, ...] = ()
    scoring: ScoringFormat = field(default_factory=ScoringFormat)
    games: tuple[GameScore, ...] = ()

    scheduled_at: datetime | None = None
    called_at: datetime | None = None
    started_at: datetime | None = None
    finished_at: datetime | None = None
    # The desk called the match to a court other than the scheduled one.
    has_changed_court: bool = False


@dataclass(frozen=True)
class StartEstimate:
    match_id: UUID
    estimated_start_at: datetime
    delay_minutes: int
    # The matches that its court must finish first, the one in play included.
    matches_ahead_count: int
