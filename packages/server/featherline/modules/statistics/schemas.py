from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, ValidationInfo, field_validator

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import ResponseSchema
from featherline.modules.matches.schemas import MatchResponse
from featherline.rules.disciplines import Discipline


def wrap_single_value(value: object) -> object:
    """SpecTree passes a query parameter that occurs once as a string."""
    return [value] if isinstance(value, str) else value


LineUp = Annotated[list[UUID], Field(min_length=1, max_length=3), BeforeValidator(wrap_single_value)]


class HeadToHeadQuery(PageQuery):
    side_a: LineUp
    side_b: LineUp

    @field_validator("side_a", "side_b")
    @classmethod
    def reject_repeated_players(cls, player_ids: list[UUID]) -> list[UUID]:
        if len(set(player_ids)) != len(player_ids):
            raise ValueError("Choose each player only once")
        return player_ids

    @field_validator("side_b")
    @classmethod
    def validate_opponents(cls, side_b: list[UUID], info: ValidationInfo) -> list[UUID]:
        side_a = info.data.get("side_a", [])
        if set(side_a) & set(side_b):
            raise ValueError("A player can’t be on both sides")
        if side_a and len(side_a) != len(side_b):
            raise ValueError("Choose the same number of players for each side")
        return side_b


class HeadToHeadResponse(ResponseSchema):
    """The totals cover every counted match and refer to the query's sides. Each match keeps its own sides."""

    wins_a: int
    wins_b: int
    games_a: int
    games_b: int
    points_a: int
    points_b: int
    matches: list[MatchResponse]
    next_cursor: str | None


class WinLossRecord(ResponseSchema):
    played: int
    won: int
    lost: int
    win_pct: float | None


class DisciplineRecord(WinLossRecord):
    discipline: Discipline


class RecentResult(ResponseSchema):
    match_id: UUID
    is_win: bool


class CareerStatsResponse(Page[DisciplineRecord]):
    """`recentResults` is newest first."""

    totals: WinLossRecord
    recent_results: list[RecentResult]
