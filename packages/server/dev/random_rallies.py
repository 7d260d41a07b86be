"""Random rally logs for the sample data, the simulator and the benchmark of estimates."""

from collections.abc import Sequence
from dataclasses import replace
from random import Random

from featherline.rules.rallies import GameLog
from featherline.rules.scoring import GameScore, ScoringFormat, Side, get_game_winner


def append_random_rally(
    game_logs: Sequence[GameLog], scoring: ScoringFormat, random: Random, win_probability_a: float = 0.5
) -> list[GameLog]:
    """Return the logs of an undecided match with one more rally, which opens a new game if the last one is over."""
    if not game_logs or get_game_winner(game_logs[-1].score, scoring):
        game_logs = [*game_logs, GameLog()]

    *finished_logs, current_log = game_logs
    winner = Side.A if random.random() < win_probability_a else Side.B
    return [*finished_logs, replace(current_log, rally_winners=(*current_log.rally_winners, winner))]


def generate_game_log(game: GameScore, random: Random) -> GameLog:
    """Return a log that ends at `game`, in which the leader wins the last rally. `game` must not have been extended."""
    leader = Side.A if game.a > game.b else Side.B
    earlier_winners = [leader] * (max(game.a, game.b) - 1) + [leader.opponent] * min(game.a, game.b)
    random.shuffle(earlier_winners)
    return GameLog(rally_winners=(*earlier_winners, leader))
