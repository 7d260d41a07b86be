from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.schemas import MAX_INTEGER, RequestSchema, ResponseSchema
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.results.schemas import ResultVersion
from featherline.modules.scoring.schemas import GameInput, GameResponse
from featherline.rules.rallies import INITIAL_SCORE, GameLog
from featherline.rules.scoring import MatchStatus, Side

# A game with the highest point cap, 150, ends at 150–149 at the latest.
MAX_RALLY_COUNT = 299


class GameLogInput(RequestSchema):
    start_score: GameInput | None = None
    rally_winners: Annotated[list[Side], Field(max_length=MAX_RALLY_COUNT)]
    first_serving_side: Side | None = None
    first_server_id: UUID | None = None
    first_receiver_id: UUID | None = None

    def to_game_log(self) -> GameLog:
        return GameLog(
            start_score=self.start_score.to_score() if self.start_score else INITIAL_SCORE,
            rally_winners=tuple(self.rally_winners),
            first_serving_side=self.first_serving_side,
            first_server_id=self.first_server_id,
            first_receiver_id=self.first_receiver_id,
        )


class SaveRallyLogRequest(ResultVersion):
    """The whole log. `sequence_number` rises with each change, undo included; `version` is the last one seen."""

    device_id: Annotated[str, Field(min_length=1, max_length=64)]
    sequence_number: Annotated[int, Field(ge=1, le=MAX_INTEGER)]
    is_takeover: bool = False
    games: Annotated[list[GameLogInput], Field(min_length=1, max_length=5)]
    serving_side: Side | None = None
    server_id: UUID | None = None

    def to_game_logs(self) -> list[GameLog]:
        return [game.to_game_log() for game in self.games]


class GameLogResponse(ResponseSchema):
    start_score: GameResponse
    rally_winners: list[Side]
    first_serving_side: Side | None
    first_server_id: UUID | None
    first_receiver_id: UUID | None


class RallyLogResponse(ResponseSchema):
    """`games` adds up to the match's score at `version`."""

    version: int
    games: list[GameLogResponse]
    serving_side: Side | None
    server_id: UUID | None


class UmpirePadResponse(ResponseSchema):
    """`device_id` is the pad that wrote the current score, or null if none did."""

    match: MatchResponse
    rally_log: RallyLogResponse
    device_id: str | None
    sequence_number: int


class SaveRallyLogResponse(ResponseSchema):
    sequence_number: int
    version: int
    status: MatchStatus
    games: list[GameResponse]
    winner: Side | None
