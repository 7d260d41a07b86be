"""Allocates entries to positions by lot, and separates entries of one club."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from random import Random
from uuid import UUID

# A pass compares up to entry_count² swaps, so a large draw gets fewer passes.
COMPARISON_BUDGET = 200_000
MIN_PASS_COUNT = 2
MAX_PASS_COUNT = 50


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
    """Permute `entrants` within each pool. `constraints` describes the position at the same index."""
    random = Random(random_seed)
    indexes_by_pool = defaultdict(list)
    for index, constraint in enumerate(constraints):
        indexes_by_pool[constraint.pool].append(index)

    allocation = Allocation(constraints)
    for indexes in indexes_by_pool.values():
        for index, source_index in zip(indexes, random.sample(indexes, len(indexes)), strict=True):
            allocation.add_entrant(index, entrants[source_index])

    # A min-conflicts search. Swaps of equal cost are accepted, so that it can leave a local minimum.
    for _ in range(min(MAX_PASS_COUNT, max(MIN_PASS_COUNT, COMPARISON_BUDGET // len(entrants) ** 2))):
        for index, constraint in enumerate(constraints):
            if allocation.has_conflict(index):
                pool_indexes = indexes_by_pool[constraint.pool]
                allocation.apply_best_swap(index, random.sample(pool_indexes, len(pool_indexes)))

    return [allocation.entrants[index] for index in range(len(entrants))]


class Allocation:
    """Entrants by index. Its cost is the weighted number of pairs that share a club and a section."""

    def __init__(self, constraints: Sequence[PositionConstraint]) -> None:
        self.sections = [constraint.sections for constraint in constraints]
        self.entrants: dict[int, Entrant] = {}
        self.club_counts: Counter[tuple[int, str]] = Counter()

    def add_entrant(self, index: int, entrant: Entrant) -> int:
        self.entrants[index] = entrant
        return self.update_club_counts(index, 1)

    def update_club_counts(self, index: int, increment: int) -> int:
        """Count (`increment` 1) or discount (-1) the entrant at `index`, and return the change in cost."""
        cost_delta = 0
        for section_id, weight in self.sections[index]:
            for club in self.entrants[index].clubs:
                count = self.club_counts[section_id, club]
                self.club_counts[section_id, club] = count + increment
                cost_delta += increment * weight * min(count, count + increment)
        return cost_delta

    def has_conflict(self, index: int) -> bool:
        clubs = self.entrants[index].clubs
        return any(self.club_counts[section_id, club] > 1 for section_id, _ in self.sections[index] for club in clubs)

    def swap_entrants(self, index: int, other_index: int) -> int:
        """Exchange two entrants, and return the change in cost."""
        entrant, other_entrant = self.entrants[index], self.entrants[other_index]
        removal_delta = self.update_club_counts(index, -1) + self.update_club_counts(other_index, -1)
        return removal_delta + self.add_entrant(index, other_entrant) + self.add_entrant(other_index, entrant)

    def apply_best_swap(self, index: int, candidate_indexes: Sequence[int]) -> None:
        """Apply the first swap that lowers the cost, or else one that keeps it."""
        neutral_index = None
        for candidate_index in candidate_indexes:
            if self.entrants[candidate_index].clubs == self.entrants[index].clubs:
                continue
            cost_delta = self.swap_entrants(index, candidate_index)
            if cost_delta < 0:
                return
            self.swap_entrants(index, candidate_index)
            if cost_delta == 0:
                neutral_index = candidate_index

        if neutral_index is not None:
            self.swap_entrants(index, neutral_index)
