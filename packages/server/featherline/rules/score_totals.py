"""Rubbers, games and points, won and lost, summed over matches."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from featherline.rules.scoring import GameScore, Side


class ScoreTotals(NamedTuple):
    rubbers_won: int = 0
    rubbers_lost: int = 0
    games_won: int = 0
    games_lost: int = 0
    points_won: int = 0
    points_lost: int = 0

    @property
    def differences(self) -> tuple[int, int, int]:
        return (
            self.rubbers_won - self.rubbers_lost,
            self.games_won - self.games_lost,
            self.points_won - self.points_lost,
        )

    def orient_to(self, side: Side) -> "ScoreTotals":
        """Convert side A's totals to those of `side`."""
        if side is Side.A:
            return self
        return ScoreTotals(
            self.rubbers_lost, self.rubbers_won, self.games_lost, self.games_won, self.points_lost, self.points_won
        )


def sum_totals(totals: Iterable[ScoreTotals]) -> ScoreTotals:
    return ScoreTotals(*map(sum, zip(*totals, strict=True)))


def compute_game_totals(finished_games: Sequence[GameScore]) -> ScoreTotals:
    """Return side A's totals."""
    return ScoreTotals(
        games_won=sum(game.a > game.b for game in finished_games),
        games_lost=sum(game.a < game.b for game in finished_games),
        points_won=sum(game.a for game in finished_games),
        points_lost=sum(game.b for game in finished_games),
    )
