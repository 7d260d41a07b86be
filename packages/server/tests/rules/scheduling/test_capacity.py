import pytest

from featherline.rules.scheduling.capacity import (
    CategoryLoad,
    compute_lower_bound_minutes,
    list_group_round_sizes,
    list_knockout_round_sizes,
)


@pytest.mark.parametrize(("entry_count", "expected_sizes"), [(1, ()), (2, (1,)), (8, (4, 2, 1)), (11, (3, 4, 2, 1))])
def test_knockout_rounds_exclude_byes(entry_count, expected_sizes):
    assert list_knockout_round_sizes(entry_count) == expected_sizes


@pytest.mark.parametrize(
    ("entry_count", "group_count", "expected_sizes"), [(1, 1, ()), (5, 1, (2, 2, 2, 2, 2)), (9, 2, (4, 4, 4, 2, 2))]
)
def test_group_rounds_add_up_all_groups(entry_count, group_count, expected_sizes):
    assert list_group_round_sizes(entry_count, group_count) == expected_sizes


@pytest.mark.parametrize(("court_count", "expected_minutes"), [(1, 240), (2, 180), (64, 150)])
def test_lower_bound_covers_the_courts_and_the_rest_between_rounds(court_count, expected_minutes):
    assert compute_lower_bound_minutes([CategoryLoad(30, (4, 2, 1))], court_count, 30) == expected_minutes
