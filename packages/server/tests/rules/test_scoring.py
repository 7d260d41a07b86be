import pytest

from featherline.rules.scoring import (
    GameScore,
    InvalidResultError,
    MatchStatus,
    ScoringFormat,
    Side,
    get_game_winner,
    validate_result,
)

TO_21 = ScoringFormat(21, 30, 3)
TO_15 = ScoringFormat(15, 21, 3)


def build_games(*scores):
    return [GameScore(*score) for score in scores]


@pytest.mark.parametrize(
    ("scoring", "score"),
    [(TO_21, score) for score in [(21, 0), (21, 19), (22, 20), (30, 28), (30, 29)]]
    + [(TO_15, score) for score in [(15, 13), (16, 14), (21, 19), (21, 20)]],
)
def test_finished_game_is_won_by_leading_side(scoring, score):
    winners = [get_game_winner(game, scoring) for game in build_games(score, score[::-1])]

    assert winners == [Side.A, Side.B]


@pytest.mark.parametrize(
    ("scoring", "score"),
    [(TO_21, score) for score in [(21, 20), (22, 19), (23, 20), (30, 27), (31, 29), (30, 30), (-1, 21)]]
    + [(TO_15, score) for score in [(15, 14), (17, 14), (21, 18), (22, 20)]],
)
def test_unfinished_or_impossible_game_has_no_winner(scoring, score):
    assert get_game_winner(GameScore(*score), scoring) is None


@pytest.mark.parametrize(
    ("status", "scores", "winner", "expected_winner"),
    [
        (MatchStatus.FINISHED, [(21, 15), (19, 21), (18, 21)], None, Side.B),
        (MatchStatus.RETIRED, [(21, 15), (7, 4)], Side.B, Side.B),
        (MatchStatus.WALKOVER, [], Side.A, Side.A),
        (MatchStatus.WALKOVER, [], None, None),
        (MatchStatus.LIVE, [(21, 15), (29, 29)], None, None),
    ],
)
def test_valid_result_returns_winner(status, scores, winner, expected_winner):
    assert validate_result(status, build_games(*scores), winner, TO_21) is expected_winner


@pytest.mark.parametrize(
    ("status", "scores", "winner", "expected_field_path"),
    [
        (MatchStatus.FINISHED, [(21, 15), (21, 20)], None, "games.1"),
        (MatchStatus.FINISHED, [(21, 15), (21, 15), (21, 15)], None, "games.2"),
        (MatchStatus.FINISHED, [(21, 15)], None, "games"),
        (MatchStatus.FINISHED, [(21, 15), (21, 15)], Side.B, "winner"),
        (MatchStatus.RETIRED, [(7, 4)], None, "winner"),
        (MatchStatus.RETIRED, [(25, 4)], Side.A, "games.0"),
        (MatchStatus.LIVE, [(7, 4), (1, 0)], None, "games.0"),
        (MatchStatus.LIVE, [(21, 4), (21, 4)], None, "status"),
        (MatchStatus.WALKOVER, [(21, 0)], Side.A, "games"),
    ],
)
def test_invalid_result_names_field(status, scores, winner, expected_field_path):
    with pytest.raises(InvalidResultError) as raised:
        validate_result(status, build_games(*scores), winner, TO_21)

    assert raised.value.field_path == expected_field_path
