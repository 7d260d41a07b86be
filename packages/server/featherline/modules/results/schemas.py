from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.schemas import RequestSchema, StorableInteger
from featherline.modules.scoring.schemas import GameInput
from featherline.rules.scoring import MatchStatus, Side
from featherline.rules.team_ties import MatchResult

LineupPlayerIds = Annotated[list[UUID], Field(max_length=3)]


class ResultVersion(RequestSchema):
    version: StorableInteger


class SaveResultRequest(ResultVersion):
    status: MatchStatus
    games: list[GameInput] = Field(default_factory=list, max_length=5)
    winner: Side | None = None

    def to_result(self) -> MatchResult:
        return MatchResult(self.status, tuple(game.to_score() for game in self.games), self.winner)


class SetLineupRequest(ResultVersion):
    """An omitted side keeps its line-up, and an empty list clears it."""

    side_a: LineupPlayerIds | None = None
    side_b: LineupPlayerIds | None = None
