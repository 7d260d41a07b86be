from datetime import date, datetime
from uuid import UUID

from featherline.core.pagination import Page, PageQuery
from featherline.core.realtime import SocketPayload
from featherline.core.schemas import ResponseSchema
from featherline.modules.players.schemas import PlayerSummary
from featherline.modules.scoring.schemas import GameResponse, ScoringResponse
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side


class EventMatchesQuery(PageQuery):
    category_id: UUID | None = None


class MatchResponse(ResponseSchema):
    id: UUID
    event_id: UUID | None
    event_name: str | None
    time_zone: str | None
    session_id: UUID | None
    session_title: str | None
    # When the session ends or was cancelled. After it, a `live` match reads "Not finished".
    session_end_at: datetime | None
    category_id: UUID | None
    category_name: str | None
    draw_id: UUID | None
    tie_id: UUID | None
    external_id: str | None

    discipline: Discipline
    round: str
    round_number: int
    position: int
    scoring: ScoringResponse

    side_a: list[PlayerSummary]
    side_b: list[PlayerSummary]
    entry_a_id: UUID | None
    entry_b_id: UUID | None
    seed_a: int | None
    seed_b: int | None
    label_a: str | None
    label_b: str | None

    status: MatchStatus
    games: list[GameResponse]
    winner: Side | None
    version: int

    court: str | None
    scheduled_at: datetime | None
    scheduled_date: date | None
    started_at: datetime | None
    finished_at: datetime | None


class MatchPage(Page[MatchResponse]):
    pass


class TeamTieResponse(ResponseSchema):
    id: UUID
    category_id: UUID | None
    team_a: str | None
    team_b: str | None
    score_a: int
    score_b: int
    match_ids: list[UUID]
    tie: MatchResponse
    rubbers: list[MatchResponse]


class TeamTiePage(Page[TeamTieResponse]):
    pass


class StaleVersionDetails(ResponseSchema):
    match: MatchResponse


class MatchUpdate(SocketPayload):
    event_name = "match:update"

    match_id: UUID
    version: int
    games: list[GameResponse]
    status: MatchStatus
    winner: Side | None
