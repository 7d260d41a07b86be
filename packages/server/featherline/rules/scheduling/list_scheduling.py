"""Critical-path list scheduling: each task in turn takes the first tick and court that break no hard constraint."""

from collections.abc import Sequence
from dataclasses import dataclass
from random import Random

from featherline.rules.scheduling.search_model import CERTAIN_CONFLICT_COST, SearchModel
from featherline.rules.scheduling.time_grid import build_range_mask, expand_to_start_mask, find_first_free_court

# Tasks that all randomised attempts of one search may assign together.
ATTEMPT_TASK_BUDGET = 12_000
MAX_ATTEMPT_COUNT = 100


@dataclass(frozen=True)
class Solution:
    model: SearchModel
    starts: list[int]
    court_indexes: list[int]

    @property
    def lateness_minutes(self) -> int:
        """The most by which a task misses its latest start; 0 for a feasible solution."""
        ticks = max((self.starts[task.index] - task.latest_start for task in self.model.tasks), default=0)
        return max(ticks, 0) * self.model.grid.tick_minutes

    @property
    def end_minute(self) -> int:
        grid = self.model.grid
        ends = (grid.get_minute(self.starts[task.index]) + task.match.duration_minutes for task in self.model.tasks)
        return max(ends, default=grid.end_minute)


def compute_priorities(model: SearchModel) -> list[int]:
    """Return latest starts that also leave time for the later group matches of each task's players."""
    priorities = [task.latest_start for task in model.tasks]
    for task in reversed(model.tasks):
        lags = dict(task.lag_by_successor)
        if task.match.bracket_key is None:
            for neighbour, cost in task.cost_by_neighbour.items():
                if neighbour > task.index and cost == CERTAIN_CONFLICT_COST:
                    lags[neighbour] = task.duration + model.rest_ticks
        priorities[task.index] = min([task.latest_start, *(priorities[other] - lag for other, lag in lags.items())])
    return priorities


def build_greedy_solution(model: SearchModel, forbidden_cost: int) -> Solution:
    return assign_tasks(model, compute_priorities(model), forbidden_cost)


def shorten_solution(solution: Solution, forbidden_cost: int, random: Random) -> Solution:
    """Return the best of `solution` and several attempts with randomly perturbed priorities."""
    model = solution.model
    priorities = compute_priorities(model)
    solutions = [solution]
    for _ in range(min(MAX_ATTEMPT_COUNT, ATTEMPT_TASK_BUDGET // (len(model.tasks) + 1))):
        keys: list[float] = []
        for task in model.tasks:
            key = priorities[task.index] + random.random() * (task.duration + model.rest_ticks)
            keys.append(max([key, *(keys[predecessor] for predecessor in task.lag_by_predecessor)]))
        solutions.append(assign_tasks(model, keys, forbidden_cost))
    return select_shortest_solution(solutions)


def select_shortest_solution(solutions: Sequence[Solution]) -> Solution:
    return min(solutions, key=lambda solution: (solution.lateness_minutes, solution.end_minute))


def assign_tasks(
    model: SearchModel, sort_keys: Sequence[float], forbidden_cost: int, min_starts: Sequence[int] | None = None
) -> Solution:
    """Assign the tasks in the order of `sort_keys`, avoiding every conflict that costs `forbidden_cost` or more."""
    busy_masks = list(model.busy_masks)
    blocked_masks = [0] * len(model.tasks)
    starts = list(min_starts or (task.earliest_start for task in model.tasks))
    court_indexes = [0] * len(model.tasks)

    for task in sorted(model.tasks, key=lambda task: sort_keys[task.index]):
        min_start = max([starts[task.index], *(starts[other] + lag for other, lag in task.lag_by_predecessor.items())])
        blocked_starts = expand_to_start_mask(blocked_masks[task.index], task.duration) | build_range_mask(0, min_start)
        for mask, cost in task.fixed_costs:
            if cost >= forbidden_cost:
                blocked_starts |= mask

        start, court_index = find_first_free_court(busy_masks, task.duration, blocked_starts)
        starts[task.index], court_indexes[task.index] = start, court_index
        busy_masks[court_index] |= build_range_mask(start, start + task.duration)
        rest_mask = build_range_mask(start - model.rest_ticks, start + task.duration + model.rest_ticks)
        for neighbour, cost in task.cost_by_neighbour.items():
            if cost >= forbidden_cost:
                blocked_masks[neighbour] |= rest_mask
    return Solution(model, starts, court_indexes)
