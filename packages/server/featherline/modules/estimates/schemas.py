from datetime import datetime
from uuid import UUID

from featherline.core.schemas import ResponseSchema
from featherline.modules.matches.schemas import MatchResponse


class StartEstimateResponse(ResponseSchema):
    match_id: UUID
    estimated_start_at: datetime
    delay_minutes: int
    matches_ahead_count: int


class EventEstimatesResponse(ResponseSchema):
    computed_at: datetime
    estimates: list[StartEstimateResponse]


class UpcomingMatch(ResponseSchema):
    """`estimate` is null for a team tie, and for a match that is unscheduled or more than a day away."""

    match: MatchResponse
    estimate: StartEstimateResponse | None
    called_at: datetime | None = None


class OwnNextMatchResponse(ResponseSchema):
    next_match: UpcomingMatch | None
