from itertools import chain, combinations

import pytest
from hypothesis import given
from hypothesis import strategies as st

from featherline.rules.groups import draw_groups, list_round_robin_rounds
from featherline.rules.round_names import format_group_name
from tests.support.entrants import build_entrants


def test_seeds_are_distributed_in_serpentine_order():
    groups = draw_groups(build_entrants(8, seed_count=8), 2, random_seed=1)

    assert [[entrant.seed for entrant in group] for group in groups] == [[1, 4, 5, 8], [2, 3, 6, 7]]


def test_group_sizes_differ_by_at_most_one():
    assert sorted(map(len, draw_groups(build_entrants(14), 4, random_seed=1))) == [3, 3, 4, 4]


@given(clubs=st.permutations("AAAABBBBCCCCDDDD"), random_seed=st.integers(0, 1000))
def test_entries_of_one_club_are_in_different_groups(clubs, random_seed):
    groups = draw_groups(build_entrants(16, 4, clubs), 4, random_seed)

    assert [len({entrant.clubs for entrant in group}) for group in groups] == [4, 4, 4, 4]


def test_five_entries_play_ten_matches_in_five_rounds():
    assert list(map(len, list_round_robin_rounds(5))) == [2, 2, 2, 2, 2]


@given(entry_count=st.integers(2, 32))
def test_each_pair_meets_once_and_nobody_plays_twice_in_a_round(entry_count):
    rounds = list_round_robin_rounds(entry_count)

    assert sorted(chain(*rounds)) == list(combinations(range(entry_count), 2))
    assert all(len(set(chain(*pairs))) == 2 * len(pairs) for pairs in rounds)


@pytest.mark.parametrize(("group_index", "expected_name"), [(0, "Group A"), (25, "Group Z"), (26, "Group AA")])
def test_group_names(group_index, expected_name):
    assert format_group_name(group_index) == expected_name
