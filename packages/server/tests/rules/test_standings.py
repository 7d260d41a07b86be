import pytest

from featherline.rules.advancement import MatchState
from featherline.rules.score_totals import ScoreTotals, compute_game_totals
from featherline.rules.scoring import GameScore, MatchStatus, Side
from featherline.rules.standings import Group, GroupMatch, TieBreak, compute_standings


def build_match(entry_ids, *games, status=MatchStatus.FINISHED, totals=None):
    """The first of the two letters in `entry_ids` wins."""
    scores = [GameScore(*game) for game in games or [(21, 15), (21, 15)]]
    return GroupMatch(MatchState(*entry_ids, status, Side.A), totals or compute_game_totals(scores))


def compute_order(entry_ids, matches, random_seed=0):
    return [(row.entry_id, row.decided_by) for row in compute_standings(Group(entry_ids, matches, random_seed))]


def test_matches_won_need_no_tie_break():
    matches = [build_match("CB"), build_match("CA"), build_match("BA")]

    assert compute_order("ABC", matches) == [("C", None), ("B", None), ("A", None)]


def test_own_match_decides_between_two_despite_game_difference():
    close_games = (21, 19), (5, 21), (21, 19)
    matches = [build_match("BA", *close_games), *map(build_match, ["AC", "AD", "BC", "DB", "CD"])]

    assert compute_order("ABCD", matches) == [(entry_id, TieBreak.HEAD_TO_HEAD) for entry_id in "BACD"]


def test_point_difference_decides_between_three():
    matches = [
        build_match("AB", (21, 10), (21, 10)),
        build_match("BC", (21, 19), (21, 19)),
        build_match("CA", (21, 15), (21, 15)),
    ]

    standings = compute_standings(Group("ABC", matches))

    assert [(row.entry_id, row.totals.differences[-1]) for row in standings] == [("A", 10), ("C", 8), ("B", -18)]
    assert {row.decided_by for row in standings} == {TieBreak.POINT_DIFFERENCE}


def test_own_match_decides_when_game_difference_over_the_whole_group_leaves_two_level():
    matches = [
        *map(build_match, ["AB", "BC", "CA", "CD"]),
        build_match("AD", (21, 19), (0, 21), (21, 19)),
        build_match("BD", (21, 0), (19, 21), (21, 0)),
    ]

    expected_order = [("C", TieBreak.GAME_DIFFERENCE), ("A", TieBreak.HEAD_TO_HEAD), ("B", TieBreak.HEAD_TO_HEAD)]
    assert compute_order("ABCD", matches)[:3] == expected_order


def test_lot_follows_the_random_seed():
    matches = list(map(build_match, ["AB", "BC", "CA"]))

    order = compute_order("ABC", matches, random_seed=1)

    assert order == compute_order("ABC", matches, random_seed=1) != compute_order("ABC", matches, random_seed=5)
    assert {decided_by for _, decided_by in order} == {TieBreak.LOT}


def test_no_lot_is_drawn_before_the_group_ends():
    matches = [GroupMatch(MatchState(*entry_ids), ScoreTotals()) for entry_ids in ["AB", "BC", "CA"]]

    assert compute_order("ABC", matches) == [("A", None), ("B", None), ("C", None)]


@pytest.mark.parametrize("status", [MatchStatus.WALKOVER, MatchStatus.RETIRED])
def test_entry_that_does_not_complete_the_group_is_last_and_its_results_are_left_out(status):
    matches = [*map(build_match, ["AB", "AC", "BC", "BD", "CD"]), build_match("DA", status=status)]

    standings = compute_standings(Group("ABCD", matches))

    expected_rows = [("B", 2, 2, False), ("C", 2, 1, False), ("D", 2, 0, False), ("A", 0, 0, True)]
    assert [(row.entry_id, row.played, row.won, row.is_excluded) for row in standings] == expected_rows


def test_teams_rank_by_rubber_difference_before_game_difference():
    matches = [
        build_match("AB", totals=ScoreTotals(3, 2, 8, 4)),
        build_match("BC", totals=ScoreTotals(4, 1, 8, 6)),
        build_match("CA", totals=ScoreTotals(3, 2, 6, 7)),
    ]

    assert compute_order("ABC", matches) == [(entry_id, TieBreak.RUBBER_DIFFERENCE) for entry_id in "BAC"]
