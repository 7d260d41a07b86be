"""How long an event takes, from the sizes of its rounds alone."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil

from featherline.rules.scheduling.time_grid import compute_tick_minutes


@dataclass(frozen=True)
class CategoryLoad:
    match_minutes: int
    # The number of matches in each round, in playing order.
    round_sizes: tuple[int, ...]


def list_knockout_round_sizes(entry_count: int) -> tuple[int, ...]:
    if entry_count < 2:
        return ()
    next_round_entry_count = 1 << (entry_count - 1).bit_length() - 1
    return (entry_count - next_round_entry_count, *list_knockout_round_sizes(next_round_entry_count))


def list_group_round_sizes(entry_count: int, group_count: int) -> tuple[int, ...]:
    group_sizes = [len(range(index, entry_count, group_count)) for index in range(group_count)]
    round_count_by_size = {size: size if size % 2 else size - 1 for size in group_sizes if size >= 2}
    return tuple(
        sum(size // 2 for size in group_sizes if round_index < round_count_by_size.get(size, 0))
        for round_index in range(max(round_count_by_size.values(), default=0))
    )


def compute_lower_bound_minutes(loads: Sequence[CategoryLoad], court_count: int, rest_minutes: int) -> int:
    """Return playing minutes that no schedule within one day can beat.

    A round's tail is the time that the later rounds of its category need. All rounds with at least a given tail
    must share the courts and end that long before the event does.
    """
    tick_minutes = compute_tick_minutes(load.match_minutes for load in loads)
    rounds = [
        (later_round_count * (load.match_minutes + rest_minutes), load.match_minutes, round_size)
        for load in loads
        for later_round_count, round_size in enumerate(reversed(load.round_sizes))
    ]
    bound_minutes = court_minutes = 0
    for tail_minutes, match_minutes, round_size in sorted(rounds, reverse=True):
        court_minutes += match_minutes * round_size
        elapsed_minutes = ceil(court_minutes / court_count / tick_minutes) * tick_minutes
        bound_minutes = max(bound_minutes, max(elapsed_minutes, match_minutes) + tail_minutes)
    return bound_minutes


def estimate_required_minutes(loads: Sequence[CategoryLoad], court_count: int, rest_minutes: int) -> int:
    """Return the lower bound plus one match length, the margin that the scheduler typically needs."""
    played_loads = [load for load in loads if load.round_sizes]
    margin_minutes = max((load.match_minutes for load in played_loads), default=0)
    return compute_lower_bound_minutes(played_loads, court_count, rest_minutes) + margin_minutes
