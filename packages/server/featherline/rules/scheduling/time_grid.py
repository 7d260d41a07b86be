"""Maps minutes to ticks, the equal time steps that the search works in.

A set of ticks is an integer bit mask. The time between two windows shrinks to a few closed ticks, and the last window
is unbounded, so that a schedule that does not fit can still be built and its overflow measured.
"""

from bisect import bisect_left
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise
from math import ceil, gcd

from featherline.rules.scheduling.problem import Problem

MIN_TICK_MINUTES = 5
# Later times map to the same tick, which bounds the masks when a match is pinned far past the last window.
MAX_MINUTES_PAST_END = 2 * 24 * 60


@dataclass(frozen=True)
class TimeGrid:
    tick_minutes: int
    # The start of each tick, up to and including the first tick of the last window.
    start_minutes: tuple[int, ...]
    closed_mask: int
    end_minute: int

    def count_ticks(self, minutes: int) -> int:
        return -(-minutes // self.tick_minutes)

    def get_minute(self, tick: int) -> int:
        listed_tick = min(tick, len(self.start_minutes) - 1)
        return self.start_minutes[listed_tick] + (tick - listed_tick) * self.tick_minutes

    def find_first_tick(self, min_minute: int) -> int:
        """Return the first tick that starts at or after `min_minute`."""
        if min_minute <= self.start_minutes[-1]:
            return bisect_left(self.start_minutes, min_minute)
        min_minute = min(min_minute, self.end_minute + MAX_MINUTES_PAST_END)
        return len(self.start_minutes) - 1 + self.count_ticks(min_minute - self.start_minutes[-1])

    def find_last_tick(self, max_minute: int) -> int:
        """Return the last tick that starts at or before `max_minute`, or -1."""
        return self.find_first_tick(max_minute + 1) - 1

    def build_overlap_mask(self, start_minute: int, end_minute: int, duration_minutes: int) -> int:
        """Return the ticks at which an interval of `duration_minutes` would overlap the given one."""
        first_tick = self.find_first_tick(start_minute - duration_minutes + 1)
        return build_range_mask(first_tick, self.find_first_tick(end_minute))


def build_range_mask(start_bit: int, stop_bit: int) -> int:
    """Return the bits of `range(start_bit, stop_bit)` that are not negative."""
    start_bit = max(start_bit, 0)
    return (1 << stop_bit) - (1 << start_bit) if stop_bit > start_bit else 0


def expand_to_start_mask(mask: int, duration: int) -> int:
    """Return the start ticks at which a match of `duration` ticks would cover a tick of `mask`."""
    for _ in range(duration - 1):
        mask |= mask >> 1
    return mask


def find_first_free_court(busy_masks: Iterable[int], duration: int, blocked_starts: int) -> tuple[int, int]:
    """Return the earliest start tick outside `blocked_starts`, and the lowest index of a court that is free then."""
    masks = [expand_to_start_mask(busy_mask, duration) | blocked_starts for busy_mask in busy_masks]
    lowest_clear_bits = [~mask & (mask + 1) for mask in masks]
    earliest_bit = min(lowest_clear_bits)
    return earliest_bit.bit_length() - 1, lowest_clear_bits.index(earliest_bit)


def compute_tick_minutes(durations: Iterable[int]) -> int:
    """Return the longest tick that divides all `durations`, each rounded up to a multiple of `MIN_TICK_MINUTES`."""
    return (gcd(*(ceil(minutes / MIN_TICK_MINUTES) for minutes in durations)) or 1) * MIN_TICK_MINUTES


def build_time_grid(problem: Problem, tick_minutes: int) -> TimeGrid:
    earliest_minute = problem.earliest_start_minute
    if earliest_minute is None:
        earliest_minute = problem.windows[0].start_minute if problem.windows else 0
    windows = [window for window in problem.windows if window.end_minute > earliest_minute]
    if not windows:
        return TimeGrid(tick_minutes, (earliest_minute,), closed_mask=0, end_minute=earliest_minute)

    def get_first_minute(window_start: int) -> int:
        return max(window_start, earliest_minute + (window_start - earliest_minute) % tick_minutes)

    start_minutes: list[int] = []
    closed_mask = 0
    for window, next_window in pairwise(windows):
        stop_minute = min(window.end_minute + problem.rest_minutes, next_window.start_minute - tick_minutes) + 1
        minutes = range(get_first_minute(window.start_minute), stop_minute, tick_minutes)
        for minute in minutes:
            # The last tick is always closed, so that no match spans two windows.
            if minute + tick_minutes > window.end_minute or minute == minutes[-1]:
                closed_mask |= 1 << len(start_minutes)
            start_minutes.append(minute)

    start_minutes.append(get_first_minute(windows[-1].start_minute))
    return TimeGrid(tick_minutes, tuple(start_minutes), closed_mask, windows[-1].end_minute)
