"""Who has already played with and against whom."""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import combinations, product
from uuid import UUID

from featherline.rules.rotation.queue import LineUp, PlayerIds

Pair = frozenset[UUID]


def list_partner_pairs(line_up: LineUp) -> list[Pair]:
    return [frozenset(pair) for side in (line_up.side_a, line_up.side_b) for pair in combinations(side, 2)]


def list_opponent_pairs(line_up: LineUp) -> list[Pair]:
    return [frozenset(pair) for pair in product(line_up.side_a, line_up.side_b)]


def generate_line_ups(player_ids: PlayerIds) -> Iterator[LineUp]:
    """Yield each split of `player_ids` into two equal sides, without mirror images."""
    first_id, *other_ids = player_ids
    for side_b in combinations(other_ids, len(player_ids) // 2):
        yield LineUp((first_id, *(player_id for player_id in other_ids if player_id not in side_b)), side_b)


class PairingHistory:
    def __init__(self, line_ups: Sequence[LineUp]) -> None:
        self.partner_counts = Counter(pair for line_up in line_ups for pair in list_partner_pairs(line_up))
        self.opponent_counts = Counter(pair for line_up in line_ups for pair in list_opponent_pairs(line_up))

    def count_partner_repeats(self, line_up: LineUp) -> int:
        return sum(self.partner_counts.get(pair, 0) for pair in list_partner_pairs(line_up))

    def count_opponent_repeats(self, line_up: LineUp) -> int:
        return sum(self.opponent_counts.get(pair, 0) for pair in list_opponent_pairs(line_up))

    def count_unused_line_ups(self, player_ids: PlayerIds) -> int:
        """Count the line-ups of `player_ids` in which every partnership is new."""
        return sum(self.count_partner_repeats(line_up) == 0 for line_up in generate_line_ups(player_ids))
