"""The positions of seeds, byes and qualifiers in a knockout draw. Positions start at 1."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from featherline.rules.allocation import Entrant, PositionConstraint, allocate_entrants, sort_by_seed

UNSEEDED_POOL = -1
# One certain meeting of a club's entries outweighs all the possible meetings in a draw.
CERTAIN_MEETING_WEIGHT = 10_000
POSSIBLE_MEETING_WEIGHT = 1


@dataclass(frozen=True)
class Qualifier:
    group_index: int
    rank: int


def compute_round_count(entry_count: int) -> int:
    return max(entry_count - 1, 0).bit_length()


def compute_draw_size(entry_count: int) -> int:
    if entry_count < 2:
        raise ValueError(f"entry_count must be at least 2, got {entry_count}")
    return 1 << compute_round_count(entry_count)


def suggest_seed_count(entry_count: int) -> int:
    return next((threshold // 4 for threshold in (128, 64, 32, 16) if entry_count >= threshold), 2)


def list_bye_positions(size: int) -> list[int]:
    """Return one position of each first-round match, in the order in which byes take them."""
    bit_count = compute_round_count(size // 4)
    bit_reversed_indexes = sorted(range(size // 4), key=lambda index: f"{index:0{bit_count}b}"[::-1])
    return [position for index in bit_reversed_indexes for position in (2 * index + 2, size - 2 * index - 1)]


def list_entry_positions(entry_count: int) -> list[int]:
    """Return the positions that are not byes, from the one for seed 1 downwards."""
    size = compute_draw_size(entry_count)
    if size == 2:
        return [1, 2]
    bye_positions = list_bye_positions(size)
    return [*map(get_opponent_position, bye_positions), *reversed(bye_positions)][:entry_count]


def get_opponent_position(position: int) -> int:
    return position + 1 if position % 2 else position - 1


def draw_knockout(entrants: Sequence[Entrant], random_seed: int) -> list[Entrant | None]:
    """Return the entrant of each position, and `None` for a bye."""
    ranked_entrants = sort_by_seed(entrants)
    positions = list_entry_positions(len(entrants))
    occupied_positions = set(positions)
    constraints = [
        # The tiers of seeds are 1, 2, 3/4, 5/8 and so on.
        PositionConstraint(
            pool=rank_index.bit_length() if entrant.seed else UNSEEDED_POOL,
            sections=list_first_match_sections(positions[rank_index], occupied_positions),
        )
        for rank_index, entrant in enumerate(ranked_entrants)
    ]

    allocated = dict(zip(positions, allocate_entrants(ranked_entrants, constraints, random_seed), strict=True))
    return [allocated.get(position) for position in range(1, compute_draw_size(len(entrants)) + 1)]


def list_first_match_sections(position: int, occupied_positions: Collection[int]) -> tuple[tuple[int, int], ...]:
    """An entry with a bye plays its first match in round 2, against another entry of its block of four positions."""
    block_index = (position - 1) // 4
    block_entry_count = sum(4 * block_index + offset in occupied_positions for offset in range(1, 5))
    pair_id, block_id = (position - 1) // 2, -1 - block_index

    if block_entry_count == 2:
        return ((block_id, CERTAIN_MEETING_WEIGHT),)
    if block_entry_count == 3:
        return (pair_id, CERTAIN_MEETING_WEIGHT), (block_id, POSSIBLE_MEETING_WEIGHT)
    return ((pair_id, CERTAIN_MEETING_WEIGHT),)


def arrange_qualifiers(group_count: int, qualifier_count: int) -> list[Qualifier | None]:
    """Group winners take the seeds' positions, and so the byes. A runner-up goes to the other half."""
    positions = list_entry_positions(group_count * qualifier_count)
    size = compute_draw_size(len(positions))
    free_positions = positions[group_count:]

    qualifiers: list[Qualifier | None] = [None] * size
    for group_index, winner_position in enumerate(positions[:group_count]):
        qualifiers[winner_position - 1] = Qualifier(group_index, rank=1)
        if qualifier_count == 2:
            is_winner_in_top_half = winner_position <= size // 2
            position = next(free for free in free_positions if (free <= size // 2) != is_winner_in_top_half)
            free_positions.remove(position)
            qualifiers[position - 1] = Qualifier(group_index, rank=2)
    return qualifiers
