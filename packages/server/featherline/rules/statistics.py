"""Win percentages and head-to-head totals."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from featherline.rules.scoring import GameScore, MatchStatus, ScoringFormat, Side, get_game_winner


@dataclass(frozen=True)
class CountedResult:
    """A finished or retired match that has a winner."""

    status: MatchStatus
    winner: Side
    games: Sequence[GameScore]
    scoring: ScoringFormat

    def swap_sides(self) -> "CountedResult":
        games = [GameScore(game.b, game.a) for game in self.games]
        return CountedResult(self.status, self.winner.opponent, games, self.scoring)


@dataclass(frozen=True)
class HeadToHeadTally:
    wins_a: int
    wins_b: int
    games_a: int
    games_b: int
    points_a: int
    points_b: int


def compute_win_percentage(won_count: int, played_count: int) -> float | None:
    """Round half up to one decimal place; the built-in `round` would turn 6.25 into 6.2."""
    if played_count == 0:
        return None
    return float((Decimal(100 * won_count) / played_count).quantize(Decimal("0.1"), ROUND_HALF_UP))


def compute_head_to_head_tally(results: Sequence[CountedResult]) -> HeadToHeadTally:
    all_games = [game for result in results for game in result.games]
    completed_games = [game for result in results for game in list_completed_games(result)]
    return HeadToHeadTally(
        wins_a=sum(result.winner is Side.A for result in results),
        wins_b=sum(result.winner is Side.B for result in results),
        games_a=sum(game.a > game.b for game in completed_games),
        games_b=sum(game.b > game.a for game in completed_games),
        points_a=sum(game.a for game in all_games),
        points_b=sum(game.b for game in all_games),
    )


def list_completed_games(result: CountedResult) -> Sequence[GameScore]:
    """Only a retirement interrupts a game. Other games count as stored, since imported scores can be irregular."""
    if result.status is MatchStatus.RETIRED and result.games and not get_game_winner(result.games[-1], result.scoring):
        return result.games[:-1]
    return result.games
