"""Which scores are possible, and who has won (Laws of Badminton, section 7)."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum


class Side(StrEnum):
    A = "A"
    B = "B"

    @property
    def opponent(self) -> "Side":
        return Side.B if self is Side.A else Side.A


class MatchStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    FINISHED = "finished"
    WALKOVER = "walkover"
    RETIRED = "retired"

    @property
    def is_complete(self) -> bool:
        return self not in (MatchStatus.SCHEDULED, MatchStatus.LIVE)


@dataclass(frozen=True)
class ScoringFormat:
    game_target: int = 21
    point_cap: int = 30
    best_of: int = 3


@dataclass(frozen=True)
class GameScore:
    a: int
    b: int


class InvalidResultError(ValueError):
    """`field_path` is `games`, `games.<index>`, `winner` or `status`; `message` is shown to the user."""

    def __init__(self, field_path: str, message: str) -> None:
        super().__init__(message)
        self.field_path = field_path
        self.message = message


def ends_game(leading_points: int, trailing_points: int, scoring: ScoringFormat) -> bool:
    has_winning_lead = leading_points >= scoring.game_target and leading_points - trailing_points >= 2
    return has_winning_lead or leading_points >= scoring.point_cap


def is_reachable_score(game: GameScore, scoring: ScoringFormat) -> bool:
    """Return whether play can arrive at `game`, finished or not."""
    leading_points, trailing_points = max(game.a, game.b), min(game.a, game.b)
    return 0 <= trailing_points < scoring.point_cap and not ends_game(leading_points - 1, trailing_points, scoring)


def get_game_winner(game: GameScore, scoring: ScoringFormat) -> Side | None:
    """Return the winner of a finished game, or `None` for an unfinished or impossible score."""
    if is_reachable_score(game, scoring) and ends_game(max(game.a, game.b), min(game.a, game.b), scoring):
        return Side.A if game.a > game.b else Side.B
    return None


def get_match_winner(games: Sequence[GameScore], scoring: ScoringFormat) -> Side | None:
    game_winners = [get_game_winner(game, scoring) for game in games]
    return next((side for side in Side if game_winners.count(side) > scoring.best_of // 2), None)


def validate_games(games: Sequence[GameScore], scoring: ScoringFormat, *, allow_unfinished_last: bool = False) -> None:
    for game_index, game in enumerate(games):
        field_path = f"games.{game_index}"
        if get_match_winner(games[:game_index], scoring):
            raise InvalidResultError(field_path, "The match was already won before this game")

        may_be_unfinished = allow_unfinished_last and game_index == len(games) - 1
        if not (get_game_winner(game, scoring) or (may_be_unfinished and is_reachable_score(game, scoring))):
            rule = f"A game is won at {scoring.game_target} with a 2-point lead, or at {scoring.point_cap}"
            raise InvalidResultError(field_path, f"Invalid score {game.a}–{game.b}. {rule}.")


def validate_result(
    status: MatchStatus, games: Sequence[GameScore], winner: Side | None, scoring: ScoringFormat
) -> Side | None:
    """Raise `InvalidResultError` unless `status`, `games` and `winner` agree; return the match's winner."""
    if status is MatchStatus.SCHEDULED:
        raise InvalidResultError("status", "Choose how the match ended, or clear its result")
    if status is MatchStatus.WALKOVER:
        if games:
            raise InvalidResultError("games", "A walkover has no games")
        return winner

    validate_games(games, scoring, allow_unfinished_last=status is not MatchStatus.FINISHED)
    winner_by_games = get_match_winner(games, scoring)

    if status is MatchStatus.FINISHED:
        if winner_by_games is None:
            raise InvalidResultError("games", "Neither side has won enough games to finish the match")
        if winner not in (None, winner_by_games):
            raise InvalidResultError("winner", "The games show that the other side won")
        return winner_by_games

    if winner_by_games:
        raise InvalidResultError("status", "These games finish the match")
    if status is MatchStatus.RETIRED and winner is None:
        raise InvalidResultError("winner", "Choose who won")
    if status is MatchStatus.LIVE and winner:
        raise InvalidResultError("winner", "A match in play has no winner yet")
    return winner
