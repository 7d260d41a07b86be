"""How many players each pair of matches is expected to share."""

from collections import defaultdict
from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from itertools import combinations

from featherline.rules.scheduling.problem import Assignment, MatchSpec, compute_gap_minutes

IndexPair = tuple[int, int]


@dataclass(frozen=True)
class PairWeights:
    """Each pair holds two match indexes in ascending order."""

    weight_by_pair: dict[IndexPair, float]
    # Pairs that share a known player.
    certain_pairs: set[IndexPair]


def compute_pair_weights(matches: Sequence[MatchSpec]) -> PairWeights:
    appearances_by_player: dict[Hashable, list[tuple[int, float]]] = defaultdict(list)
    for index, match in enumerate(matches):
        for player, probability in match.probability_by_player.items():
            appearances_by_player[player].append((index, probability))

    weight_by_pair: dict[IndexPair, float] = defaultdict(float)
    certain_pairs = set()
    for appearances in appearances_by_player.values():
        for (first, first_probability), (second, second_probability) in combinations(appearances, 2):
            if matches[first].has_started and matches[second].has_started:
                continue
            probability = first_probability * second_probability
            if probability >= 1:
                certain_pairs.add((first, second))
            if probability >= 1 or can_conflict(matches[first], matches[second]):
                weight_by_pair[first, second] += probability
    return PairWeights(dict(weight_by_pair), certain_pairs)


def can_conflict(first: MatchSpec, second: MatchSpec) -> bool:
    if first.bracket_key is None or first.bracket_key != second.bracket_key:
        return True
    return first.tie_key is not None and first.tie_key == second.tie_key


def count_expected_conflicts(
    weights: PairWeights, assignments: Sequence[Assignment | None], rest_minutes: int
) -> float:
    """Return the expected number of times that a player is short of rest."""
    total = 0.0
    for (first_index, second_index), weight in weights.weight_by_pair.items():
        first, second = assignments[first_index], assignments[second_index]
        if first and second and compute_gap_minutes(first, second) < rest_minutes:
            total += weight
    return total
