from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from featherline.core.pagination import Page
from featherline.core.schemas import Name, RequestSchema, ResponseSchema, StorableInteger
from featherline.modules.players.schemas import PlayerSummary
from featherline.modules.scoring.schemas import GameInput, ScoringInput
from featherline.rules.disciplines import Discipline
from featherline.rules.rotation.suggestion import SuggestionReason


def validate_session_discipline(discipline: Discipline) -> Discipline:
    if discipline is Discipline.TEAM:
        raise ValueError("Choose singles, doubles or 3v3")
    return discipline


class SessionMatchRequest(RequestSchema):
    discipline: Annotated[Discipline, AfterValidator(validate_session_discipline)]
    side_a: list[UUID] = Field(max_length=3)
    side_b: list[UUID] = Field(max_length=3)
    games: list[GameInput] = Field(default_factory=list, max_length=5, description="Empty starts the match.")
    scoring: ScoringInput | None = None
    court: Name | None = None


class SessionMatchVersion(RequestSchema):
    version: StorableInteger


class UpdateSessionMatchRequest(SessionMatchRequest, SessionMatchVersion):
    pass


class NextMatchQuery(RequestSchema):
    side_size: Annotated[int, Field(ge=1, le=3)] = 2
    shuffle_seed: StorableInteger = 0


class SuggestedMatch(ResponseSchema):
    discipline: Discipline
    side_a: list[PlayerSummary]
    side_b: list[PlayerSummary]
    reasons: list[SuggestionReason]
    line_up_count: int


class NextMatchResponse(ResponseSchema):
    court: str | None = Field(description="The first free court; null when every court is in use.")
    suggestion: SuggestedMatch | None = Field(description="Null when too few players are available.")
    queue: list[PlayerSummary] = Field(description="Players who are neither on court nor sitting out, next due first.")


class SessionSummaryRow(ResponseSchema):
    player: PlayerSummary
    played: int
    won: int


class SessionSummaryPage(Page[SessionSummaryRow]):
    pass
