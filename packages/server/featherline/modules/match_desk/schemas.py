from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.schemas import Name, RequestSchema, ResponseSchema
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.results.schemas import ResultVersion


class CourtState(StrEnum):
    FREE = auto()
    CALLED = auto()
    LIVE = auto()


class UnavailabilityReason(StrEnum):
    ON_COURT = auto()
    CALLED = auto()
    RESTING = auto()


class MatchDeskQuery(RequestSchema):
    category_id: UUID | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class CourtAssignmentRequest(ResultVersion):
    """Without `court`, the match keeps the one that it was called to or scheduled on."""

    court: Name | None = None
    ignore_rest: bool = False


class UnavailablePlayer(ResponseSchema):
    """`match_id` and `court` belong to the match that occupies the player. Only rest has an `available_at`."""

    player_id: UUID
    name: str
    reason: UnavailabilityReason
    match_id: UUID
    court: str | None
    available_at: datetime | None


class CourtResponse(ResponseSchema):
    name: str
    state: CourtState
    match: MatchResponse | None
    called_at: datetime | None


class WaitingMatch(ResponseSchema):
    match: MatchResponse
    unavailable_players: list[UnavailablePlayer]
    is_lineup_missing: bool


class MatchDeskResponse(ResponseSchema):
    server_time: datetime
    rest_minutes: int
    courts: list[CourtResponse]
    other_active_matches: list[MatchResponse]
    ready_matches: list[MatchResponse]
    ready_count: int
    waiting_matches: list[WaitingMatch]
    waiting_count: int
