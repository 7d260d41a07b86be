"""The members of each group, and the order of a round robin."""

from collections.abc import Sequence
from math import ceil

from featherline.rules.allocation import Entrant, PositionConstraint, allocate_entrants, sort_by_seed
from featherline.rules.knockout import UNSEEDED_POOL

MIN_GROUP_SIZE = 2
MAX_GROUP_SIZE = 32


def suggest_group_count(entry_count: int, *, has_knockout: bool) -> int:
    """Groups of about 4 before a knockout, and of up to 8 without one."""
    return max(1, (entry_count + 2) // 4 if has_knockout else ceil(entry_count / 8))


def get_serpentine_index(rank_index: int, group_count: int) -> int:
    row_index, column_index = divmod(rank_index, group_count)
    return group_count - 1 - column_index if row_index % 2 else column_index


def draw_groups(entrants: Sequence[Entrant], group_count: int, random_seed: int) -> list[list[Entrant]]:
    """Seeds go to the groups in serpentine order, and the other entrants by lot."""
    ranked_entrants = sort_by_seed(entrants)
    group_indexes = [get_serpentine_index(rank_index, group_count) for rank_index in range(len(entrants))]
    constraints = [
        PositionConstraint(pool=index if entrant.seed else UNSEEDED_POOL, sections=((group_indexes[index], 1),))
        for index, entrant in enumerate(ranked_entrants)
    ]

    groups: list[list[Entrant]] = [[] for _ in range(group_count)]
    for index, entrant in enumerate(allocate_entrants(ranked_entrants, constraints, random_seed)):
        groups[group_indexes[index]].append(entrant)
    return groups


def list_round_robin_rounds(entry_count: int) -> list[list[tuple[int, int]]]:
    """Return each round's pairs of slot indexes, by the circle method. Indexes 0 and 1 meet in the last round."""
    indexes = list(range(entry_count + entry_count % 2))
    rounds = []
    for _ in indexes[1:]:
        pairs = [sorted((indexes[offset], indexes[-1 - offset])) for offset in range(len(indexes) // 2)]
        rounds.append([(first, second) for first, second in pairs if second < entry_count])
        indexes.insert(1, indexes.pop())
    return rounds
