from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from featherline.rules.knockout import arrange_qualifiers, draw_knockout, list_bye_positions, suggest_seed_count
from featherline.rules.round_names import format_round_name
from tests.support.entrants import build_entrants


def get_seed_positions(slots, *seeds):
    return {position for position, slot in enumerate(slots, start=1) if slot and slot.seed in seeds}


def list_pairs(slots):
    return list(zip(slots[::2], slots[1::2], strict=True))


@pytest.mark.parametrize(
    ("size", "expected_positions"),
    [
        (8, [2, 7, 4]),
        (16, [2, 15, 6, 11, 4, 13, 8]),
        (32, [2, 31, 10, 23, 6, 27, 14, 19, 4, 29, 12, 21, 8, 25, 16]),
        (64, [2, 63, 18, 47, 10, 55, 26, 39, 6, 59, 22, 43, 14, 51, 30, 35]),
    ],
)
def test_bye_order(size, expected_positions):
    assert list_bye_positions(size)[: len(expected_positions)] == expected_positions


@pytest.mark.parametrize(
    ("size", "seeds", "expected_positions"),
    [
        (2, [2], {2}),
        (16, [1], {1}),
        (16, [2], {16}),
        (8, [3, 4], {3, 6}),
        (16, [3, 4], {5, 12}),
        (32, [3, 4], {9, 24}),
        (32, [5, 6, 7, 8], {5, 13, 20, 28}),
        (64, [3, 4], {17, 48}),
        (64, [5, 6, 7, 8], {9, 25, 40, 56}),
    ],
)
def test_seed_positions(size, seeds, expected_positions):
    assert get_seed_positions(draw_knockout(build_entrants(size, max(seeds)), 1), *seeds) == expected_positions


@pytest.mark.parametrize(("seed_count", "expected_positions"), [(3, {5}), (4, {5, 12})])
def test_seed_3_is_drawn_by_lot_only_in_a_full_tier(seed_count, expected_positions):
    draws = [draw_knockout(build_entrants(13, seed_count), random_seed) for random_seed in range(20)]

    assert {position for slots in draws for position in get_seed_positions(slots, 3)} == expected_positions


@pytest.mark.parametrize(("entry_count", "expected_count"), [(15, 2), (16, 4), (32, 8), (64, 16), (128, 32), (512, 32)])
def test_suggested_seed_count(entry_count, expected_count):
    assert suggest_seed_count(entry_count) == expected_count


def test_one_entry_is_refused():
    with pytest.raises(ValueError, match="entry_count must be at least 2, got 1"):
        draw_knockout(build_entrants(1), 1)


def test_random_seed_determines_the_draw():
    entrants = build_entrants(20, 4, "AAAABBBBCCCC")

    assert draw_knockout(entrants, 7) == draw_knockout(entrants, 7) != draw_knockout(entrants, 8)


@given(entry_count=st.integers(2, 128), seed_count=st.integers(0, 128), random_seed=st.integers(0, 1000))
def test_every_entry_has_one_slot_and_no_two_byes_meet(entry_count, seed_count, random_seed):
    entrants = build_entrants(entry_count, seed_count)

    slots = draw_knockout(entrants, random_seed)

    assert Counter(filter(None, slots)) == Counter(entrants)
    assert (None, None) not in list_pairs(slots)


@given(clubs=st.text("ABC", min_size=16, max_size=16), random_seed=st.integers(0, 1000))
def test_entries_of_one_club_meet_only_where_unavoidable(clubs, random_seed):
    slots = draw_knockout(build_entrants(16, clubs=clubs), random_seed)

    expected_count = max(0, max(Counter(clubs).values()) - 8)
    assert sum(upper.clubs == lower.clubs for upper, lower in list_pairs(slots)) == expected_count


@pytest.mark.parametrize("random_seed", range(10))
def test_two_entries_with_byes_are_separated_in_round_two(random_seed):
    slots = draw_knockout(build_entrants(5, clubs="AABBC"), random_seed)

    assert slots[0].clubs != slots[2].clubs


@given(group_count=st.integers(1, 64))
def test_qualifiers_of_one_group_are_in_opposite_halves(group_count):
    slots = arrange_qualifiers(group_count, 2)

    halves = slots[: len(slots) // 2], slots[len(slots) // 2 :]
    assert [sorted(slot.group_index for slot in half if slot) for half in halves] == [list(range(group_count))] * 2


def test_group_winners_get_the_byes():
    pairs = list_pairs(arrange_qualifiers(6, 2))

    assert [(upper or lower).rank for upper, lower in pairs if not (upper and lower)] == [1, 1, 1, 1]


def test_round_names():
    expected_names = ["Last 32", "Last 16", "Quarter-final", "Semi-final", "Final"]

    assert [format_round_name(round_number, 5) for round_number in range(1, 6)] == expected_names
