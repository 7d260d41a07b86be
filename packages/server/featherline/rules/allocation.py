"""Allocates entries to positions by lot, and separates entries of one club."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from random import Random
from uuid import UUID

# An attempt compares about entry_count² swaps, so a large draw gets fewer attempts.
COMPARISON_BUDGET = 50_000
MAX_ATTEMPT_COUNT = 30


@dataclass(frozen=True)
class Entrant:
    entry_id: UUID
    seed: int | None = None
    # A pair or team may span several clubs.
    clubs: frozenset[str] = frozenset()


@dataclass(frozen=True)
class PositionConstraint:
    # Positions of one pool exchange their entrants by lot.
    pool: int
    # `(section id, weight)` of each set of positions in which two entrants should not share a club.
    sections: tuple[tuple[int, int], ...]


def sort_by_seed(entrants: Sequence[Entrant]) -> list[Entrant]:
    return sorted(entrants, key=lambda entrant: (entrant.seed is None, entrant.seed))


def allocate_entrants(
    entrants: Sequence[Entrant], constraints: Sequence[PositionConstraint], random_seed: int
) -> list[Entrant]:
    """Permute `entrants` within each pool. `constraints` describes the position at the same index.

    This is a min-conflicts search, which restarts from a new lot while conflicts remain.
    """
    random = Random(random_seed)
    allocations = []
    for _ in range(min(MAX_ATTEMPT_COUNT, 1 + COMPARISON_BUDGET // len(entrants) ** 2)):
        allocation = Allocation(entrants, constraints, random)
        allocation.minimize_cost()
        allocations.append(allocation)
        if allocation.cost == 0:
            break

    best_allocation = min(allocations, key=lambda allocation: allocation.cost)
    return [best_allocation.entrants[index] for index in range(len(entrants))]


class Allocation:
    """Entrants by index, first drawn by lot. `cost` is the weighted number of pairs that share a club and a section."""

    def __init__(self, entrants: Sequence[Entrant], constraints: Sequence[PositionConstraint], random: Random) -> None:
        self.constraints = constraints
        self.random = random
        self.entrants: dict[int, Entrant] = {}
        self.club_counts: Counter[tuple[int, str]] = Counter()
        self.cost = 0

        self.indexes_by_pool = defaultdict(list)
        for index, constraint in enumerate(constraints):
            self.indexes_by_pool[constraint.pool].append(index)

        for pool, indexes in self.indexes_by_pool.items():
            for index, source_index in zip(indexes, self.shuffle_pool(pool), strict=True):
                self.entrants[index] = entrants[source_index]
                self.update_club_counts(index, 1)

    def shuffle_pool(self, pool: int) -> list[int]:
        indexes = self.indexes_by_pool[pool]
        return self.random.sample(indexes, len(indexes))

    def update_club_counts(self, index: int, increment: int) -> None:
        """Add (`increment` 1) or subtract (-1) the clubs of the entrant at `index`."""
        for section_id, weight in self.constraints[index].sections:
            for club in self.entrants[index].clubs:
                count = self.club_counts[section_id, club]
                self.club_counts[section_id, club] = count + increment
                self.cost += increment * weight * min(count, count + increment)

    def has_conflict(self, index: int) -> bool:
        sections, clubs = self.constraints[index].sections, self.entrants[index].clubs
        return any(self.club_counts[section_id, club] > 1 for section_id, _ in sections for club in clubs)

    def swap_entrants(self, index: int, other_index: int) -> None:
        self.update_club_counts(index, -1)
        self.update_club_counts(other_index, -1)
        self.entrants[index], self.entrants[other_index] = self.entrants[other_index], self.entrants[index]
        self.update_club_counts(index, 1)
        self.update_club_counts(other_index, 1)

    def minimize_cost(self) -> None:
        previous_cost = None
        while self.cost != previous_cost:
            previous_cost = self.cost
            for index in filter(self.has_conflict, range(len(self.constraints))):
                self.apply_best_swap(index)

    def apply_best_swap(self, index: int) -> None:
        """Apply the first swap that lowers the cost, or else one that keeps it, which may allow a later improvement."""
        initial_cost, neutral_index = self.cost, None
        for candidate_index in self.list_swap_candidates(index):
            self.swap_entrants(index, candidate_index)
            if self.cost < initial_cost:
                return
            if self.cost == initial_cost:
                neutral_index = candidate_index
            self.swap_entrants(index, candidate_index)

        if neutral_index is not None:
            self.swap_entrants(index, neutral_index)

    def list_swap_candidates(self, index: int) -> list[int]:
        """Entrants with equal sections and clubs are interchangeable, so one of them represents all."""
        candidates = {
            (self.constraints[other_index].sections, self.entrants[other_index].clubs): other_index
            for other_index in self.shuffle_pool(self.constraints[index].pool)
            if self.entrants[other_index].clubs != self.entrants[index].clubs
        }
        return list(candidates.values())
