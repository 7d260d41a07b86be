"""Simulated annealing on start ticks. Every move keeps the hard constraints."""

from collections.abc import Callable, Iterable
from itertools import starmap
from math import ceil, log, sqrt
from random import Random

from featherline.rules.scheduling.list_scheduling import Solution
from featherline.rules.scheduling.search_model import CONFLICT_COST
from featherline.rules.scheduling.search_state import FIELD_BITS, FIELD_MASK, SearchState, estimate_table_bytes

ProgressCallback = Callable[[float], None]

# The temperature is this factor times the square root of the expected conflicts per task, so a crowded problem, whose
# moves have larger cost differences, is searched at a higher temperature.
START_TEMPERATURE_FACTOR = 0.5
END_TEMPERATURE_FACTOR = 0.09
STAGE_COUNT = 50
SWEEPS_PER_STAGE = 12
MIN_PROPOSALS_PER_STAGE = 1_400
MAX_PROPOSALS_PER_STAGE = 40_000
MAX_TABLE_BYTES = 100_000_000


def minimise_conflicts(solution: Solution, random: Random, report_progress: ProgressCallback) -> list[int]:
    """Return improved start ticks for the tasks of `solution`."""
    if estimate_table_bytes(solution) > MAX_TABLE_BYTES:
        return solution.starts

    state = SearchState(solution)
    task_count = len(state.tasks)
    proposal_count = min(max(SWEEPS_PER_STAGE * task_count, MIN_PROPOSALS_PER_STAGE), MAX_PROPOSALS_PER_STAGE)
    for stage in range(1, STAGE_COUNT + 1):
        progress = stage / STAGE_COUNT
        factor = START_TEMPERATURE_FACTOR * (END_TEMPERATURE_FACTOR / START_TEMPERATURE_FACTOR) ** progress
        mean_cost = sum(starmap(state.get_cost, enumerate(state.starts))) / task_count
        temperature = factor * sqrt(min(mean_cost, CONFLICT_COST) * CONFLICT_COST) if stage < STAGE_COUNT else 0
        for _ in range(ceil(proposal_count / task_count)):
            run_sweep(state, temperature, random.random)
        report_progress(progress)

    while shift_tasks_earlier(state):
        pass
    return state.starts


def run_sweep(state: SearchState, temperature: float, get_random: Callable[[], float]) -> None:
    """Propose one random start for each task: a move if a court is free then, otherwise a swap."""
    starts, min_starts, max_starts, cost_rows = state.starts, state.min_starts, state.max_starts, state.cost_rows
    for index, start in enumerate(starts):
        min_start = min_starts[index]
        if min_start == max_starts[index]:
            continue
        target = min_start + int(get_random() * (max_starts[index] - min_start))
        if target >= start:
            target += 1

        row = cost_rows[index]
        increase = (row >> target * FIELD_BITS & FIELD_MASK) - (row >> start * FIELD_BITS & FIELD_MASK)
        margin = -temperature * log(1 - get_random()) - increase
        if margin >= 0 and state.has_free_court(index, target):
            state.move_task(index, target)
        elif (partner := find_swap_partner(state, index, target, margin)) is not None:
            state.swap_tasks(index, partner)


def find_swap_partner(state: SearchState, index: int, target: int, max_increase: float) -> int | None:
    """Return an equally long task at `target` that can take the start of task `index` within `max_increase`."""
    task, start = state.tasks[index], state.starts[index]
    are_apart = abs(target - start) >= task.duration + state.rest_ticks
    partners: Iterable[int] = state.tasks_by_duration_and_start[task.duration][target]
    if max_increase < 0:
        # A swap that only the partner gains from is found when the partner proposes it.
        partners = filter(task.cost_by_neighbour.get, partners) if are_apart else ()

    min_starts, max_starts = state.min_starts, state.max_starts
    for partner in partners:
        if not min_starts[partner] <= start <= max_starts[partner]:
            continue
        row = state.cost_rows[partner]
        increase = (row >> start * FIELD_BITS & FIELD_MASK) - (row >> target * FIELD_BITS & FIELD_MASK)
        if are_apart and partner in task.cost_by_neighbour:
            # Both rows count a conflict with the other task at the start that it leaves.
            increase -= 2 * task.cost_by_neighbour[partner]
        if increase <= max_increase and partner not in task.lag_by_successor and partner not in task.lag_by_predecessor:
            return partner
    return None


def shift_tasks_earlier(state: SearchState) -> bool:
    """Move each task to its earliest start that costs no more, and return whether any task moved."""
    has_moved = False
    for index in sorted(range(len(state.starts)), key=state.starts.__getitem__):
        cost = state.get_cost(index, state.starts[index])
        for target in range(state.min_starts[index], state.starts[index]):
            if state.has_free_court(index, target) and state.get_cost(index, target) <= cost:
                state.move_task(index, target)
                has_moved = True
                break
    return has_moved
