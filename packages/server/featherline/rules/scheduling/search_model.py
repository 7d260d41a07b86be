"""A problem in ticks. Each movable match becomes a task; fixed matches become constraints on tasks and courts."""

from dataclasses import dataclass, field

from featherline.rules.scheduling.pair_weights import PairWeights
from featherline.rules.scheduling.problem import MatchSpec, Problem
from featherline.rules.scheduling.time_grid import TimeGrid, build_time_grid

# Costs are integers. One expected conflict costs CONFLICT_COST; a known player's conflict exceeds any sum of those.
CONFLICT_COST = 1 << 10
CERTAIN_CONFLICT_COST = 1 << 20


@dataclass
class Task:
    """A movable match. Times and lags are in ticks, and other tasks are identified by their index in the model."""

    index: int
    match_index: int
    match: MatchSpec
    duration: int
    # The last start that lets this task and its successors meet the last window's end and every pin.
    latest_start: int
    earliest_start: int = 0
    # The minimum difference between the two start ticks.
    lag_by_predecessor: dict[int, int] = field(default_factory=dict)
    lag_by_successor: dict[int, int] = field(default_factory=dict)
    cost_by_neighbour: dict[int, int] = field(default_factory=dict)
    # Conflicts with fixed matches: a mask of start ticks, and the cost of starting in it.
    fixed_costs: list[tuple[int, int]] = field(default_factory=list)


@dataclass(frozen=True)
class SearchModel:
    grid: TimeGrid
    rest_ticks: int
    tasks: list[Task]
    # Per court, the ticks that are closed or taken by a fixed match.
    busy_masks: list[int]


def build_search_model(problem: Problem, weights: PairWeights, tick_minutes: int) -> SearchModel:
    grid = build_time_grid(problem, tick_minutes)
    task_by_match: dict[int, Task] = {}
    for match_index, match in enumerate(problem.matches):
        if match.fixed_assignment is None:
            task_by_match[match_index] = Task(
                index=len(task_by_match),
                match_index=match_index,
                match=match,
                duration=grid.count_ticks(match.duration_minutes),
                latest_start=grid.find_last_tick(grid.end_minute - match.duration_minutes),
            )

    add_precedence_constraints(problem, grid, task_by_match)
    add_conflict_costs(problem, grid, task_by_match, weights)
    tasks = list(task_by_match.values())
    for task in reversed(tasks):
        for successor, lag in task.lag_by_successor.items():
            task.latest_start = min(task.latest_start, tasks[successor].latest_start - lag)
    return SearchModel(grid, grid.count_ticks(problem.rest_minutes), tasks, build_busy_masks(problem, grid))


def list_start_lags(problem: Problem, match: MatchSpec) -> list[tuple[int, int]]:
    """Return each predecessor's match index, with the minimum minutes from its start to the start of `match`."""
    lags = [] if match.previous_rubber_index is None else [(match.previous_rubber_index, 0)]
    for feeder_index in match.feeder_indexes:
        feeder = problem.matches[feeder_index]
        fixed = feeder.fixed_assignment
        duration_minutes = fixed.end_minute - fixed.start_minute if fixed else feeder.duration_minutes
        lags.append((feeder_index, duration_minutes + problem.rest_minutes))
    return lags


def add_precedence_constraints(problem: Problem, grid: TimeGrid, task_by_match: dict[int, Task]) -> None:
    for match_index, match in enumerate(problem.matches):
        task = task_by_match.get(match_index)
        for predecessor_index, lag_minutes in list_start_lags(problem, match):
            predecessor = task_by_match.get(predecessor_index)
            fixed_predecessor = problem.matches[predecessor_index].fixed_assignment
            if task and predecessor:
                lag = grid.count_ticks(lag_minutes)
                task.lag_by_predecessor[predecessor.index] = predecessor.lag_by_successor[task.index] = lag
            elif task and fixed_predecessor:
                first_tick = grid.find_first_tick(fixed_predecessor.start_minute + lag_minutes)
                task.earliest_start = max(task.earliest_start, first_tick)
            elif predecessor and match.fixed_assignment and not match.has_started:
                last_tick = grid.find_last_tick(match.fixed_assignment.start_minute - lag_minutes)
                predecessor.latest_start = min(predecessor.latest_start, last_tick)


def add_conflict_costs(problem: Problem, grid: TimeGrid, task_by_match: dict[int, Task], weights: PairWeights) -> None:
    rest = problem.rest_minutes
    for pair, weight in weights.weight_by_pair.items():
        cost = CERTAIN_CONFLICT_COST if pair in weights.certain_pairs else round(weight * CONFLICT_COST) or 1
        first, second = task_by_match.get(pair[0]), task_by_match.get(pair[1])
        if first and second:
            first.cost_by_neighbour[second.index] = second.cost_by_neighbour[first.index] = cost
            continue

        task = first or second
        fixed = problem.matches[pair[0]].fixed_assignment or problem.matches[pair[1]].fixed_assignment
        if task and fixed:
            mask = grid.build_overlap_mask(
                fixed.start_minute - rest, fixed.end_minute + rest, task.match.duration_minutes
            )
            task.fixed_costs.append((mask, cost))


def build_busy_masks(problem: Problem, grid: TimeGrid) -> list[int]:
    masks = [grid.closed_mask] * problem.court_count
    for match in problem.matches:
        fixed = match.fixed_assignment
        if fixed and fixed.court_index is not None:
            masks[fixed.court_index] |= grid.build_overlap_mask(fixed.start_minute, fixed.end_minute, grid.tick_minutes)
    return masks
