import pytest

from featherline.rules.scoring import GameScore, MatchStatus, ScoringFormat, Side
from featherline.rules.team_ties import MatchResult, compute_tie_result, compute_tie_totals
from tests.support.draws import build_win


@pytest.mark.parametrize(
    ("stops_when_decided", "expected_status", "expected_winner"),
    [(True, MatchStatus.FINISHED, Side.A), (False, MatchStatus.LIVE, None)],
)
def test_only_a_knockout_tie_stops_once_decided(stops_when_decided, expected_status, expected_winner):
    rubbers = [build_win()] * 3 + [MatchResult()] * 2

    result = compute_tie_result(rubbers, ScoringFormat(), stops_when_decided=stops_when_decided)

    assert result == MatchResult(expected_status, (GameScore(3, 0),), expected_winner)


def test_points_decide_a_tie_that_is_level_on_rubbers_and_games():
    rubbers = [build_win(Side.A, losing_points=19), build_win(Side.B, losing_points=5)]

    assert compute_tie_result(rubbers, ScoringFormat(), stops_when_decided=True).winner is Side.B


def test_tie_of_double_walkovers_is_a_double_walkover():
    double_walkover = MatchResult(MatchStatus.WALKOVER)

    assert compute_tie_result([double_walkover] * 3, ScoringFormat(), stops_when_decided=True) == double_walkover


def test_totals_leave_out_the_unfinished_game_of_a_retirement():
    rubber = MatchResult(MatchStatus.RETIRED, (GameScore(21, 15), GameScore(7, 4)), Side.B)

    assert compute_tie_totals([rubber], ScoringFormat()).differences == (-1, 1, 6)
