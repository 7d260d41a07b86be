"""The local search's schedule, with the tables that price and validate a move in constant time."""

from collections import defaultdict

from featherline.rules.scheduling.list_scheduling import Solution
from featherline.rules.scheduling.search_model import CONFLICT_COST, Task
from featherline.rules.scheduling.time_grid import build_range_mask

# A cost row is one integer with a 32-bit field per start tick, so one addition updates a whole range of ticks.
FIELD_BITS = 32
FIELD_MASK = (1 << FIELD_BITS) - 1
LATE_TICK_COST = 8 * CONFLICT_COST
MAX_PRICED_LATE_TICKS = 32


def count_search_ticks(solution: Solution) -> int:
    return max(max(task.latest_start, solution.starts[task.index]) + task.duration for task in solution.model.tasks)


def estimate_table_bytes(solution: Solution) -> int:
    tick_count = count_search_ticks(solution)
    return (len(solution.starts) + tick_count // 2) * tick_count * FIELD_BITS // 8


class SearchState:
    def __init__(self, solution: Solution) -> None:
        model = solution.model
        self.tasks = model.tasks
        self.rest_ticks = model.rest_ticks
        self.starts = list(solution.starts)
        self.tick_count = count_search_ticks(solution)
        self.durations = [task.duration for task in self.tasks]
        ticks = range(self.tick_count)

        # A late task may keep its initial start, but no task may become later than that.
        self.start_limits = [max(task.latest_start, self.starts[task.index]) for task in self.tasks]
        self.min_starts = [self.compute_min_start(task.index) for task in self.tasks]
        self.max_starts = [self.compute_max_start(task.index) for task in self.tasks]

        self.free_court_counts = [sum(not mask >> tick & 1 for mask in model.busy_masks) for tick in ticks]
        self.full_mask = sum(1 << tick for tick in ticks if not self.free_court_counts[tick])
        self.tasks_by_duration_and_start: dict[int, list[list[int]]] = {
            duration: [[] for _ in ticks] for duration in set(self.durations)
        }

        self.unit_row = sum(1 << tick * FIELD_BITS for tick in ticks)
        self.prefix_rows = [
            self.unit_row & build_range_mask(0, tick * FIELD_BITS)
            for tick in range(self.tick_count + self.rest_ticks + 1)
        ]
        self.neighbour_groups = [self.group_neighbours(task) for task in self.tasks]
        self.cost_rows = [self.build_fixed_cost_row(task) for task in self.tasks]
        for index, start in enumerate(self.starts):
            self.tasks_by_duration_and_start[self.durations[index]][start].append(index)
            self.add_free_courts(index, start, -1)
            for duration, groups in self.neighbour_groups[index]:
                self.add_costs(groups, self.build_conflict_row(index, start, duration))

    def get_cost(self, index: int, start: int) -> int:
        return self.cost_rows[index] >> start * FIELD_BITS & FIELD_MASK

    def has_free_court(self, index: int, start: int) -> bool:
        span = (1 << self.durations[index]) - 1
        return not self.full_mask & span << start & ~(span << self.starts[index])

    def move_task(self, index: int, start: int) -> None:
        self.add_free_courts(index, self.starts[index], 1)
        self.add_free_courts(index, start, -1)
        self.set_start(index, start)

    def swap_tasks(self, first: int, second: int) -> None:
        """The two tasks must be equally long, so that the free courts stay the same."""
        first_start = self.starts[first]
        self.set_start(first, self.starts[second])
        self.set_start(second, first_start)

    def set_start(self, index: int, start: int) -> None:
        old_start = self.starts[index]
        self.starts[index] = start
        tasks_by_start = self.tasks_by_duration_and_start[self.durations[index]]
        tasks_by_start[old_start].remove(index)
        tasks_by_start[start].append(index)

        for duration, groups in self.neighbour_groups[index]:
            row = self.build_conflict_row(index, start, duration) - self.build_conflict_row(index, old_start, duration)
            self.add_costs(groups, row)
        for successor in self.tasks[index].lag_by_successor:
            self.min_starts[successor] = self.compute_min_start(successor)
        for predecessor in self.tasks[index].lag_by_predecessor:
            self.max_starts[predecessor] = self.compute_max_start(predecessor)

    def compute_min_start(self, index: int) -> int:
        task = self.tasks[index]
        min_start = task.earliest_start
        for predecessor, lag in task.lag_by_predecessor.items():
            if self.starts[predecessor] + lag > min_start:
                min_start = self.starts[predecessor] + lag
        return min_start

    def compute_max_start(self, index: int) -> int:
        max_start = self.start_limits[index]
        for successor, lag in self.tasks[index].lag_by_successor.items():
            if self.starts[successor] - lag < max_start:
                max_start = self.starts[successor] - lag
        return max_start

    def add_free_courts(self, index: int, start: int, court_count: int) -> None:
        free_court_counts = self.free_court_counts
        for tick in range(start, start + self.durations[index]):
            was_full = free_court_counts[tick] <= 0
            free_court_counts[tick] += court_count
            if was_full != (free_court_counts[tick] <= 0):
                self.full_mask ^= 1 << tick

    def add_costs(self, neighbours_by_cost: dict[int, list[int]], row: int) -> None:
        cost_rows = self.cost_rows
        for cost, neighbours in neighbours_by_cost.items():
            scaled_row = cost * row
            for neighbour in neighbours:
                cost_rows[neighbour] += scaled_row

    def build_conflict_row(self, index: int, start: int, neighbour_duration: int) -> int:
        """Return a row with 1 at each start tick where a neighbour conflicts with task `index` at `start`."""
        first_tick = start - self.rest_ticks - neighbour_duration + 1
        row = self.prefix_rows[start + self.durations[index] + self.rest_ticks]
        return row - self.prefix_rows[first_tick] if first_tick > 0 else row

    def build_fixed_cost_row(self, task: Task) -> int:
        """Return the costs that depend on no other task: lateness, and conflicts with fixed matches."""
        row = 0
        for tick in range(max(task.latest_start + 1, 0), self.start_limits[task.index] + 1):
            row += LATE_TICK_COST * min(tick - task.latest_start, MAX_PRICED_LATE_TICKS) << tick * FIELD_BITS
        for mask, cost in task.fixed_costs:
            ticks = range(min(mask.bit_length(), self.tick_count))
            row += sum(cost << tick * FIELD_BITS for tick in ticks if mask >> tick & 1)
        return row

    def group_neighbours(self, task: Task) -> list[tuple[int, dict[int, list[int]]]]:
        """Group by duration, then by cost, because the members of a group get the same update."""
        groups: dict[int, dict[int, list[int]]] = defaultdict(lambda: defaultdict(list))
        for neighbour, cost in task.cost_by_neighbour.items():
            groups[self.durations[neighbour]][cost].append(neighbour)
        return list(groups.items())
