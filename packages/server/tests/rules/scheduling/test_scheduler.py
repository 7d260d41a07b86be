from dataclasses import replace
from itertools import combinations

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks import schedule_instances
from featherline.rules.scheduling.problem import TimeWindow, compute_gap_minutes
from featherline.rules.scheduling.scheduler import compute_schedule
from tests.support.scheduling import build_problem, build_spec


def compute_starts(problem):
    return [assignment and assignment.start_minute for assignment in compute_schedule(problem).assignments]


def generate_club_problem(slack, seed=11):
    return schedule_instances.build_problem(schedule_instances.generate_instance([42], 4, slack, seed))[1]


def assert_hard_constraints(problem, schedule):
    assignments = {index: assignment for index, assignment in enumerate(schedule.assignments) if assignment}
    for index, assignment in assignments.items():
        match = problem.matches[index]
        if match.fixed_assignment:
            assert assignment == match.fixed_assignment
            continue
        assert any(window.contains_assignment(assignment) for window in problem.windows)
        assert assignment.start_minute >= (problem.earliest_start_minute or 0)
        for feeder in match.feeder_indexes:
            assert assignment.start_minute >= assignments[feeder].end_minute + problem.rest_minutes

    for first, second in combinations(assignments, 2):
        if problem.matches[first].fixed_assignment and problem.matches[second].fixed_assignment:
            continue
        gap_minutes = compute_gap_minutes(assignments[first], assignments[second])
        if assignments[first].court_index == assignments[second].court_index:
            assert gap_minutes >= 0
        if problem.matches[first].shares_known_player(problem.matches[second]):
            assert gap_minutes >= problem.rest_minutes


@st.composite
def generate_problems(draw):
    court_count = draw(st.integers(1, 3))
    matches = [
        build_spec(
            draw(st.dictionaries(st.sampled_from("abcdef"), st.sampled_from([0.25, 0.5, 0.5, 1]), min_size=2)),
            minutes=draw(st.sampled_from([20, 22, 30, 45])),
            feeders=draw(st.sets(st.integers(0, index - 1), max_size=1)) if index else (),
            fixed_at=draw(st.sampled_from([None] * 12 + [7, 60, 200])),
            court_index=draw(st.integers(0, court_count - 1)),
        )
        for index in range(draw(st.integers(4, 12)))
    ]
    return build_problem(
        *matches,
        court_count=court_count,
        windows=draw(st.sampled_from([[(0, 300)], [(0, 130), (1440, 1600)], [(0, 120), (120, 400)]])),
        rest_minutes=draw(st.sampled_from([0, 17, 30])),
        earliest_start_minute=draw(st.sampled_from([None, 13, 125])),
    )


@settings(max_examples=40)
@given(generate_problems())
def test_every_schedule_meets_the_hard_constraints(problem):
    schedule = compute_schedule(problem)

    assert_hard_constraints(problem, schedule)
    assert (None in schedule.assignments) == (schedule.overflow_minutes > 0)


def test_final_starts_exactly_one_rest_after_its_feeders():
    problem = build_problem(build_spec("ab"), build_spec("cd"), build_spec(feeders=[0, 1]), rest_minutes=20)

    assert compute_starts(problem) == [0, 0, 50]


def test_match_that_would_overrun_a_day_moves_to_the_next():
    problem = build_problem(build_spec(minutes=45), build_spec(), court_count=1, windows=[(0, 60), (1440, 1500)])

    assert compute_starts(problem) == [0, 1440]


def test_possible_conflict_is_avoided_before_the_finishing_time_is_minimised():
    problem = build_problem(build_spec({"a": 0.5}), build_spec({"a": 0.25}))

    assert compute_starts(problem) == [0, 60]


def test_least_likely_conflict_is_chosen_when_one_is_unavoidable():
    matches = [build_spec({"a": probability}) for probability in (1, 0.5, 0.25)]

    assert compute_schedule(build_problem(*matches, windows=[(0, 90)])).expected_conflict_count == 0.125


def test_final_and_third_place_match_can_be_simultaneous():
    matches = [build_spec({"a": 0.5}, bracket_key="MS") for _ in range(2)]

    assert compute_starts(build_problem(*matches)) == [0, 0]


def test_rubber_starts_no_earlier_than_the_previous_rubber():
    problem = build_problem(build_spec("a", fixed_at=0), build_spec("a"), build_spec("b", previous_rubber_index=1))

    assert compute_starts(problem) == [0, 60, 60]


def test_feeder_of_a_pinned_match_takes_priority():
    problem = build_problem(build_spec(), build_spec(), build_spec(feeders=[1], fixed_at=60), court_count=1)

    assert compute_starts(problem) == [30, 0, 60]


def test_pin_that_leaves_no_time_for_its_feeder_is_reported():
    problem = build_problem(build_spec(), build_spec(feeders=[0], fixed_at=30))

    assert compute_schedule(problem).infeasible_pin_indexes == (1,)


def test_rerun_waits_for_the_rest_after_a_started_match():
    problem = build_problem(build_spec("a", fixed_at=7, has_started=True), build_spec("a"), earliest_start_minute=20)

    assert compute_starts(problem) == [7, 70]


def test_conflict_between_started_matches_is_not_counted():
    started = build_spec("a", fixed_at=0, has_started=True)

    assert compute_schedule(build_problem(started, started)).expected_conflict_count == 0


def test_overflow_is_the_extension_that_makes_the_matches_fit():
    problem = build_problem(*[build_spec()] * 5, court_count=1, windows=[(0, 100)])

    schedule = compute_schedule(problem)

    assert (schedule.overflow_minutes, schedule.assignments.count(None)) == (50, 2)
    assert compute_schedule(replace(problem, windows=(TimeWindow(0, 150),))).overflow_minutes == 0


def test_nothing_is_scheduled_after_the_last_window_has_ended():
    schedule = compute_schedule(build_problem(build_spec(), earliest_start_minute=700))

    assert (schedule.assignments, schedule.overflow_minutes) == ((None,), 30)


def test_problem_with_only_fixed_matches_is_unchanged():
    assert compute_starts(build_problem(build_spec(fixed_at=45))) == [45]


@pytest.mark.parametrize("seed", range(11, 15))
def test_club_event_fits_within_one_match_of_the_lower_bound(seed):
    problem = generate_club_problem(slack=0, seed=seed)

    schedule = compute_schedule(problem)

    assert_hard_constraints(problem, schedule)
    assert schedule.overflow_minutes == 0


def test_club_event_with_spare_time_has_few_expected_conflicts():
    assert compute_schedule(generate_club_problem(slack=0.4)).expected_conflict_count < 2


def test_same_seed_gives_the_same_schedule():
    problem = generate_club_problem(slack=0)

    assert compute_schedule(problem, seed=5) == compute_schedule(problem, seed=5) != compute_schedule(problem, seed=6)


def test_progress_rises_from_0_to_1():
    fractions = []

    compute_schedule(generate_club_problem(slack=0), report_progress=fractions.append)

    assert fractions == sorted(fractions)
    assert {0, 0.5, 1} <= set(fractions)


def test_problem_rejects_a_feeder_that_follows_its_match():
    with pytest.raises(ValueError, match="feeder_indexes of match 0"):
        build_problem(build_spec(feeders=[1]), build_spec())
