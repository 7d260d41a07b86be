from typing import Annotated, Literal

from pydantic import Field, ValidationInfo, field_validator

from featherline.core.schemas import RequestSchema, ResponseSchema
from featherline.rules.scoring import GameScore, ScoringFormat

PointCount = Annotated[int, Field(ge=0, le=150, strict=True)]


class ScoringInput(RequestSchema):
    game_target: Annotated[int, Field(ge=2, le=150)] = ScoringFormat.game_target
    point_cap: Annotated[int, Field(ge=2, le=150, validate_default=True)] = ScoringFormat.point_cap
    best_of: Literal[1, 3, 5] = 3

    @field_validator("point_cap")
    @classmethod
    def validate_point_cap(cls, point_cap: int, info: ValidationInfo) -> int:
        if point_cap < info.data.get("game_target", 0):
            raise ValueError("The cap can’t be below the points needed to win")
        return point_cap

    def to_format(self) -> ScoringFormat:
        return ScoringFormat(self.game_target, self.point_cap, self.best_of)


class GameInput(RequestSchema):
    a: PointCount
    b: PointCount

    def to_score(self) -> GameScore:
        return GameScore(self.a, self.b)


class ScoringResponse(ResponseSchema):
    game_target: int
    point_cap: int
    best_of: int


class GameResponse(ResponseSchema):
    a: int
    b: int
