import pytest

from featherline.rules.rallies import GameLog, estimate_remaining_rallies, validate_game_logs
from featherline.rules.scoring import GameScore, InvalidResultError, ScoringFormat, Side


@pytest.mark.parametrize(
    ("scores", "expected_count"),
    [([(21, 5), (21, 5)], 0), ([(21, 5), (5, 21), (29, 29)], 1), ([(21, 5), (5, 21), (29, 28)], 1.5)],
)
def test_remaining_rallies_follow_score(scores, expected_count):
    assert estimate_remaining_rallies([GameScore(*score) for score in scores], ScoringFormat()) == expected_count


def test_remaining_rallies_are_computed_for_longest_game():
    assert 150 < estimate_remaining_rallies([], ScoringFormat(150, 150, 1)) < 299


@pytest.mark.parametrize(("start_score", "winners"), [((20, 19), "ABBAA"), ((25, 4), "B" * 21)])
def test_rally_after_end_of_game_is_rejected_despite_valid_final_score(start_score, winners):
    with pytest.raises(InvalidResultError):
        validate_game_logs([GameLog(GameScore(*start_score), tuple(map(Side, winners)))], ScoringFormat())
