"""Scores derived from rally logs, and the number of rallies that a match has left."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from featherline.rules.scoring import (
    GameScore,
    InvalidResultError,
    ScoringFormat,
    Side,
    get_game_winner,
    is_reachable_score,
)

INITIAL_SCORE = GameScore(0, 0)


@dataclass(frozen=True)
class GameLog:
    """`start_score` holds the points that were played before the log began."""

    start_score: GameScore = INITIAL_SCORE
    rally_winners: tuple[Side, ...] = ()
    first_serving_side: Side | None = None
    first_server_id: UUID | None = None
    first_receiver_id: UUID | None = None

    @property
    def score(self) -> GameScore:
        return GameScore(
            self.start_score.a + self.rally_winners.count(Side.A),
            self.start_score.b + self.rally_winners.count(Side.B),
        )


def add_point(game: GameScore, side: Side) -> GameScore:
    return GameScore(game.a + 1, game.b) if side is Side.A else GameScore(game.a, game.b + 1)


def validate_game_logs(game_logs: Sequence[GameLog], scoring: ScoringFormat) -> None:
    """Raise `InvalidResultError` for a rally after the end of its game, which the final score may not reveal."""
    for game_index, game_log in enumerate(game_logs):
        game = game_log.start_score
        for winner in game_log.rally_winners:
            if get_game_winner(game, scoring) or not is_reachable_score(game, scoring):
                raise InvalidResultError(f"games.{game_index}", f"No rally can follow {game.a}–{game.b}")
            game = add_point(game, winner)


def reconcile_game_logs(game_logs: Sequence[GameLog], games: Sequence[GameScore]) -> list[GameLog]:
    """Return one log per game. A log that does not add up to its game is replaced by one that starts at that score."""
    return [
        game_logs[index] if index < len(game_logs) and game_logs[index].score == game else GameLog(start_score=game)
        for index, game in enumerate(games)
    ]


def estimate_remaining_rallies(games: Sequence[GameScore], scoring: ScoringFormat) -> float:
    """Return the expected number of rallies to the end of the match, if each side wins half of them."""

    def estimate_rally_count(win_count_a: int, win_count_b: int, game: GameScore = INITIAL_SCORE) -> float:
        if max(win_count_a, win_count_b) > scoring.best_of // 2:
            return 0
        rally_count, win_probability_a = forecast_game(game, scoring)
        return (
            rally_count
            + win_probability_a * estimate_rally_count(win_count_a + 1, win_count_b)
            + (1 - win_probability_a) * estimate_rally_count(win_count_a, win_count_b + 1)
        )

    winners = [get_game_winner(game, scoring) for game in games]
    current_game = games[-1] if games and winners[-1] is None else INITIAL_SCORE
    return estimate_rally_count(winners.count(Side.A), winners.count(Side.B), current_game)


@lru_cache(maxsize=30_000)
def forecast_game(game: GameScore, scoring: ScoringFormat) -> tuple[float, float]:
    """Return the expected number of rallies left in the reachable score `game`, and the probability that A wins it."""
    if winner := get_game_winner(game, scoring):
        return 0, float(winner is Side.A)

    count_after_a, probability_after_a = forecast_game(add_point(game, Side.A), scoring)
    count_after_b, probability_after_b = forecast_game(add_point(game, Side.B), scoring)
    return 1 + (count_after_a + count_after_b) / 2, (probability_after_a + probability_after_b) / 2
