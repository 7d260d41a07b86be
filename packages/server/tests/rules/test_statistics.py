import pytest

from featherline.rules.scoring import GameScore, MatchStatus, ScoringFormat, Side
from featherline.rules.statistics import (
    CountedResult,
    HeadToHeadTally,
    compute_head_to_head_tally,
    compute_win_percentage,
)


def build_result(winner, *scores, status=MatchStatus.FINISHED):
    return CountedResult(status, winner, [GameScore(*score) for score in scores], ScoringFormat())


@pytest.mark.parametrize(
    ("won_count", "played_count", "expected"), [(1, 16, 6.3), (41, 64, 64.1), (1, 3, 33.3), (0, 5, 0.0), (0, 0, None)]
)
def test_win_percentage_rounds_half_up(won_count, played_count, expected):
    assert compute_win_percentage(won_count, played_count) == expected


def test_tally_sums_wins_games_and_points():
    results = [build_result(Side.A, (21, 18), (22, 20)), build_result(Side.B, (21, 19), (16, 21), (18, 21))]

    assert compute_head_to_head_tally(results) == HeadToHeadTally(1, 1, games_a=3, games_b=2, points_a=98, points_b=99)


def test_game_interrupted_by_retirement_counts_for_points_only():
    result = build_result(Side.B, (21, 15), (7, 4), status=MatchStatus.RETIRED)

    assert compute_head_to_head_tally([result]) == HeadToHeadTally(0, 1, games_a=1, games_b=0, points_a=28, points_b=19)


def test_irregular_game_of_finished_match_counts():
    assert compute_head_to_head_tally([build_result(Side.A, (21, 15), (21, 20))]).games_a == 2
