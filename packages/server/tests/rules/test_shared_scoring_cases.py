"""The umpire pad decides offline when a game or match is over; it and the server run the same table of cases."""

import json

import pytest

from featherline.config import SERVER_DIRECTORY
from featherline.rules.scoring import GameScore, ScoringFormat, get_game_winner, get_match_winner

CASES = json.loads((SERVER_DIRECTORY.parent / "shared/src/scoring/cases.json").read_text())


def parse_scoring(case):
    return ScoringFormat(case["scoring"]["gameTarget"], case["scoring"]["pointCap"], case["scoring"]["bestOf"])


@pytest.mark.parametrize("case", CASES["games"])
def test_game_winner_matches_shared_case(case):
    assert get_game_winner(GameScore(**case["game"]), parse_scoring(case)) == case["winner"]


@pytest.mark.parametrize("case", CASES["matches"])
def test_match_winner_matches_shared_case(case):
    games = [GameScore(**game) for game in case["games"]]

    assert get_match_winner(games, parse_scoring(case)) == case["winner"]
