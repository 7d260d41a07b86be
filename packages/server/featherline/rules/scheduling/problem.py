"""The scheduler's input and output."""

from collections.abc import Hashable, Mapping
from dataclasses import dataclass
from functools import cached_property


@dataclass(frozen=True)
class Assignment:
    start_minute: int
    end_minute: int
    # None for a match that has a time but none of the problem's courts.
    court_index: int | None


@dataclass(frozen=True)
class TimeWindow:
    start_minute: int
    end_minute: int

    def contains_assignment(self, assignment: Assignment) -> bool:
        return self.start_minute <= assignment.start_minute and assignment.end_minute <= self.end_minute


@dataclass(frozen=True)
class MatchSpec:
    duration_minutes: int
    # The probability that each player takes part; 1 for a known player.
    probability_by_player: Mapping[Hashable, float]
    # Matches that must end, plus rest, before this one starts.
    feeder_indexes: tuple[int, ...] = ()
    # The preceding rubber of the same tie, which must start no later than this one.
    previous_rubber_index: int | None = None
    # Matches of one bracket either feed or exclude each other, so only those of one tie can conflict.
    bracket_key: Hashable | None = None
    tie_key: Hashable | None = None
    # Set for a pinned or started match.
    fixed_assignment: Assignment | None = None
    has_started: bool = False

    @cached_property
    def known_players(self) -> frozenset[Hashable]:
        return frozenset(player for player, probability in self.probability_by_player.items() if probability >= 1)

    def shares_known_player(self, other: "MatchSpec") -> bool:
        return not self.known_players.isdisjoint(other.known_players)


@dataclass(frozen=True)
class Problem:
    # In playing order within each draw.
    matches: tuple[MatchSpec, ...]
    court_count: int
    # Ascending and disjoint.
    windows: tuple[TimeWindow, ...]
    rest_minutes: int
    earliest_start_minute: int | None = None

    def __post_init__(self) -> None:
        if self.court_count < 1:
            raise ValueError(f"court_count must be at least 1, got {self.court_count}")
        for index, match in enumerate(self.matches):
            if any(feeder_index >= index for feeder_index in match.feeder_indexes):
                raise ValueError(f"feeder_indexes of match {index} must be below {index}, got {match.feeder_indexes}")


@dataclass(frozen=True)
class Schedule:
    # One per match; None for a match that does not fit in the windows.
    assignments: tuple[Assignment | None, ...]
    expected_conflict_count: float
    # The extension of the last window that makes every match fit.
    overflow_minutes: int
    # Pinned matches that start before their feeders can end, plus rest.
    infeasible_pin_indexes: tuple[int, ...]


def compute_gap_minutes(first: Assignment, second: Assignment) -> int:
    """Return the minutes between two matches in either order; negative if they overlap."""
    return max(second.start_minute - first.end_minute, first.start_minute - second.end_minute)
