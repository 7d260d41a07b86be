"""Finds the constraints that a hand-edited schedule breaks."""

from collections import defaultdict
from collections.abc import Hashable, Iterator, Mapping
from dataclasses import dataclass
from enum import StrEnum, auto

from featherline.rules.scheduling.problem import Assignment, Problem, compute_gap_minutes


class ConflictKind(StrEnum):
    PLAYER_OVERLAP = auto()
    SHORT_REST = auto()
    FEEDER_ORDER = auto()
    COURT_DOUBLE_BOOKED = auto()
    OUTSIDE_HOURS = auto()
    NO_COURT = auto()


@dataclass(frozen=True)
class Conflict:
    kind: ConflictKind
    # The match to move, which has not started.
    match_index: int
    other_match_index: int | None = None
    player: Hashable | None = None


def find_conflicts(problem: Problem, planned: Mapping[int, Assignment]) -> list[Conflict]:
    """Return the conflicts in time order. `planned` maps the index of each scheduled match to its assignment."""
    effective = apply_actual_times(problem, planned)
    conflicts = [
        *find_player_conflicts(problem, effective),
        *find_feeder_conflicts(problem, effective),
        *find_court_conflicts(problem, planned),
        *find_venue_conflicts(problem, planned),
    ]
    open_conflicts = [conflict for conflict in conflicts if not problem.matches[conflict.match_index].has_started]
    return sorted(open_conflicts, key=lambda conflict: planned[conflict.match_index].start_minute)


def apply_actual_times(problem: Problem, planned: Mapping[int, Assignment]) -> dict[int, Assignment]:
    started = ((index, match.fixed_assignment) for index, match in enumerate(problem.matches) if match.has_started)
    return {**planned, **{index: assignment for index, assignment in started if assignment}}


def find_player_conflicts(problem: Problem, assignments: Mapping[int, Assignment]) -> Iterator[Conflict]:
    assignments_by_player: dict[Hashable, dict[int, Assignment]] = defaultdict(dict)
    for index, assignment in assignments.items():
        for player in problem.matches[index].known_players:
            assignments_by_player[player][index] = assignment

    for player, player_assignments in assignments_by_player.items():
        for index, other_index in find_close_pairs(problem, player_assignments, problem.rest_minutes):
            is_overlap = compute_gap_minutes(assignments[index], assignments[other_index]) < 0
            kind = ConflictKind.PLAYER_OVERLAP if is_overlap else ConflictKind.SHORT_REST
            yield Conflict(kind, index, other_index, player)


def find_feeder_conflicts(problem: Problem, assignments: Mapping[int, Assignment]) -> Iterator[Conflict]:
    for index, assignment in assignments.items():
        match = problem.matches[index]
        # Once the feeder's winner is known, the same problem is reported as that player's conflict.
        feeders = [
            feeder
            for feeder in match.feeder_indexes
            if feeder in assignments and not match.shares_known_player(problem.matches[feeder])
        ]
        last_feeder = max(feeders, key=lambda feeder: assignments[feeder].end_minute, default=None)
        if last_feeder is None:
            continue
        if assignment.start_minute < assignments[last_feeder].end_minute + problem.rest_minutes:
            yield Conflict(ConflictKind.FEEDER_ORDER, index, last_feeder)


def find_court_conflicts(problem: Problem, assignments: Mapping[int, Assignment]) -> Iterator[Conflict]:
    assignments_by_court: dict[int, dict[int, Assignment]] = defaultdict(dict)
    for index, assignment in assignments.items():
        actual = problem.matches[index].fixed_assignment or assignment
        # A match that was played early releases its planned time. An overrun is the match desk's concern.
        end_minute = min(assignment.end_minute, actual.end_minute)
        if assignment.court_index is not None and end_minute > assignment.start_minute:
            assignments_by_court[assignment.court_index][index] = Assignment(assignment.start_minute, end_minute, None)

    for court_assignments in assignments_by_court.values():
        for index, other_index in find_close_pairs(problem, court_assignments, min_gap_minutes=0):
            yield Conflict(ConflictKind.COURT_DOUBLE_BOOKED, index, other_index)


def find_venue_conflicts(problem: Problem, assignments: Mapping[int, Assignment]) -> Iterator[Conflict]:
    for index, assignment in assignments.items():
        if not any(window.contains_assignment(assignment) for window in problem.windows):
            yield Conflict(ConflictKind.OUTSIDE_HOURS, index)
        if assignment.court_index is None:
            yield Conflict(ConflictKind.NO_COURT, index)


def find_close_pairs(
    problem: Problem, assignments: Mapping[int, Assignment], min_gap_minutes: int
) -> Iterator[tuple[int, int]]:
    """Yield at most one pair of indexes per match: the later match first, unless it has started."""
    previous, *indexes = sorted(assignments, key=lambda index: assignments[index].start_minute)
    for index in indexes:
        if compute_gap_minutes(assignments[previous], assignments[index]) < min_gap_minutes:
            yield (previous, index) if problem.matches[index].has_started else (index, previous)
        if assignments[index].end_minute >= assignments[previous].end_minute:
            previous = index
