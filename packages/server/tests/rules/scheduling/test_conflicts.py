import pytest

from featherline.rules.scheduling.conflicts import Conflict, ConflictKind, find_conflicts
from featherline.rules.scheduling.problem import Assignment
from featherline.rules.scheduling.suggestions import FreeSlotFinder
from tests.support.scheduling import build_problem, build_spec


def build_plan(*starts_and_courts):
    return {index: Assignment(start, start + 30, court) for index, (start, court) in enumerate(starts_and_courts)}


@pytest.mark.parametrize(
    ("start_minute", "expected_kinds"), [(15, [ConflictKind.PLAYER_OVERLAP]), (40, [ConflictKind.SHORT_REST]), (50, [])]
)
def test_player_needs_the_minimum_rest(start_minute, expected_kinds):
    problem = build_problem(build_spec("ab"), build_spec("ac"), rest_minutes=20)

    conflicts = find_conflicts(problem, build_plan((0, 0), (start_minute, 1)))

    assert conflicts == [Conflict(kind, 1, 0, "a") for kind in expected_kinds]


def test_match_before_its_feeder_is_a_conflict():
    problem = build_problem(build_spec("ab"), build_spec(feeders=[0]))

    assert find_conflicts(problem, build_plan((120, 0), (0, 0))) == [Conflict(ConflictKind.FEEDER_ORDER, 1, 0)]


def test_overlap_on_one_court_is_a_conflict():
    conflicts = find_conflicts(build_problem(build_spec(), build_spec()), build_plan((0, 0), (20, 0)))

    assert conflicts == [Conflict(ConflictKind.COURT_DOUBLE_BOOKED, 1, 0)]


@pytest.mark.parametrize(
    ("start_and_court", "expected_kind"), [((580, 0), ConflictKind.OUTSIDE_HOURS), ((0, None), ConflictKind.NO_COURT)]
)
def test_match_needs_a_court_within_the_hours(start_and_court, expected_kind):
    assert find_conflicts(build_problem(build_spec()), build_plan(start_and_court)) == [Conflict(expected_kind, 0)]


def test_actual_times_replace_planned_ones():
    problem = build_problem(build_spec("a", fixed_at=15, has_started=True), build_spec("a"))

    assert find_conflicts(problem, build_plan((0, 0), (60, 0))) == [Conflict(ConflictKind.SHORT_REST, 1, 0, "a")]


def test_two_started_matches_have_no_conflict():
    started = build_spec("a", fixed_at=0, has_started=True)

    assert find_conflicts(build_problem(started, started), build_plan((0, 0), (0, 0))) == []


def test_suggestion_is_the_first_free_court_after_the_rest():
    problem = build_problem(build_spec("a"), build_spec("a"), build_spec("b"))

    finder = FreeSlotFinder(problem, build_plan((0, 0), (30, 0), (60, 0)))

    assert finder.find_free_slot(1) == Assignment(60, 90, 1)


def test_suggestion_is_earlier_when_no_later_slot_precedes_the_next_round():
    problem = build_problem(build_spec("a"), build_spec("a"), build_spec(feeders=[1]))

    finder = FreeSlotFinder(problem, build_plan((60, 0), (90, 0), (150, 0)))

    assert finder.find_free_slot(1) == Assignment(0, 30, 0)


def test_full_day_has_no_suggestion():
    problem = build_problem(build_spec("a"), build_spec("a"), windows=[(0, 60)])

    assert FreeSlotFinder(problem, build_plan((0, 0), (30, 0))).find_free_slot(1) is None
