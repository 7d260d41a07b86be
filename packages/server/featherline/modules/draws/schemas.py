from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from featherline.core.pagination import Page
from featherline.core.schemas import RequestSchema, ResponseSchema, StorableInteger
from featherline.modules.draws.models import DrawType
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.players.schemas import PlayerSummary
from featherline.rules.standings import TieBreak


class GenerateDrawsRequest(RequestSchema):
    group_count: Annotated[int, Field(ge=1, le=256)] | None = None
    qualifiers_per_group: Literal[1, 2] = 2
    has_third_place_match: bool = False
    random_seed: StorableInteger | None = None


class DrawEntryResponse(ResponseSchema):
    entry_id: UUID | None = None
    seed: int | None = None
    team_name: str | None = None
    players: list[PlayerSummary] = Field(default_factory=list)
    is_withdrawn: bool = False


class DrawSlotResponse(DrawEntryResponse):
    position: int
    is_bye: bool
    # For a slot that a group feeds, such as "Winner, Group A"; it remains after the qualifier is known.
    placeholder: str | None


class StandingResponse(DrawEntryResponse):
    entry_id: UUID
    rank: int
    played: int
    won: int
    lost: int
    rubbers_won: int
    rubbers_lost: int
    games_won: int
    games_lost: int
    points_won: int
    points_lost: int
    decided_by: TieBreak | None
    is_excluded: bool
    is_qualified: bool


class DrawResponse(ResponseSchema):
    id: UUID
    category_id: UUID
    name: str
    draw_type: DrawType
    published_at: datetime | None
    round_count: int
    qualifier_count: int
    third_place_match_id: UUID | None
    slots: list[DrawSlotResponse]
    matches: list[MatchResponse]
    standings: list[StandingResponse]


class DrawPage(Page[DrawResponse]):
    pass


class ManagedDrawPage(DrawPage):
    is_published: bool
    # The draft no longer has the approved entries and their seeds, so it cannot be published.
    is_outdated: bool
    random_seed: int | None
    approved_entry_count: int
    suggested_seed_count: int
    suggested_group_count: int


class StartedMatchDetails(ResponseSchema):
    match: MatchResponse
