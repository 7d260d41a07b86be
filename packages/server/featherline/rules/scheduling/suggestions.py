"""Finds a time and court that resolve a match's conflicts without moving any other match."""

from collections.abc import Mapping

from featherline.rules.scheduling.conflicts import apply_actual_times
from featherline.rules.scheduling.problem import Assignment, Problem
from featherline.rules.scheduling.time_grid import (
    build_range_mask,
    build_time_grid,
    compute_tick_minutes,
    find_first_free_court,
)


class FreeSlotFinder:
    def __init__(self, problem: Problem, planned: Mapping[int, Assignment]) -> None:
        self.problem = problem
        self.assignments = apply_actual_times(problem, planned)
        self.grid = build_time_grid(problem, compute_tick_minutes(match.duration_minutes for match in problem.matches))
        self.tick_masks = {
            index: self.grid.build_overlap_mask(assignment.start_minute, assignment.end_minute, self.grid.tick_minutes)
            for index, assignment in self.assignments.items()
        }

    def find_free_slot(self, index: int) -> Assignment | None:
        """Return the first valid slot from the current start of match `index` onward or, failing that, before it."""
        duration_minutes = self.problem.matches[index].duration_minutes
        busy_masks, blocked_starts, max_end_minute = self.collect_constraints(index)

        for min_tick in (self.grid.find_first_tick(self.assignments[index].start_minute), 0):
            tick, court_index = find_first_free_court(
                busy_masks, self.grid.count_ticks(duration_minutes), blocked_starts | build_range_mask(0, min_tick)
            )
            start_minute = self.grid.get_minute(tick)
            if start_minute + duration_minutes <= max_end_minute:
                return Assignment(start_minute, start_minute + duration_minutes, court_index)
        return None

    def collect_constraints(self, index: int) -> tuple[list[int], int, int]:
        """Return each court's busy ticks, the blocked start ticks, and the last minute at which the match may end."""
        match, rest = self.problem.matches[index], self.problem.rest_minutes
        busy_masks = [self.grid.closed_mask] * self.problem.court_count
        blocked_starts = 0
        max_end_minute = self.grid.end_minute

        for other_index, other in self.assignments.items():
            if other_index == index:
                continue
            other_match = self.problem.matches[other_index]
            if other.court_index is not None:
                busy_masks[other.court_index] |= self.tick_masks[other_index]
            if other_index in match.feeder_indexes:
                blocked_starts |= build_range_mask(0, self.grid.find_first_tick(other.end_minute + rest))
            elif index in other_match.feeder_indexes:
                max_end_minute = min(max_end_minute, other.start_minute - rest)
            elif match.shares_known_player(other_match):
                blocked_starts |= self.grid.build_overlap_mask(
                    other.start_minute - rest, other.end_minute + rest, match.duration_minutes
                )
        return busy_masks, blocked_starts, max_end_minute
