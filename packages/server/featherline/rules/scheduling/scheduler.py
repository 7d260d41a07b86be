"""Auto-schedule: meets the hard constraints, then minimises expected conflicts, then the finishing time."""

from random import Random

from featherline.rules.scheduling.annealing import ProgressCallback, minimise_conflicts
from featherline.rules.scheduling.list_scheduling import (
    Solution,
    assign_tasks,
    build_greedy_solution,
    select_shortest_solution,
    shorten_solution,
)
from featherline.rules.scheduling.pair_weights import PairWeights, compute_pair_weights, count_expected_conflicts
from featherline.rules.scheduling.problem import Assignment, Problem, Schedule
from featherline.rules.scheduling.search_model import CERTAIN_CONFLICT_COST, SearchModel, build_search_model
from featherline.rules.scheduling.time_grid import MIN_TICK_MINUTES, compute_tick_minutes

MIN_CONFLICT_COST = 1


def compute_schedule(problem: Problem, seed: int = 0, report_progress: ProgressCallback = lambda _: None) -> Schedule:
    """Return the same schedule for the same `problem` and `seed`. `report_progress` receives fractions up to 1."""
    report_progress(0)
    random = Random(seed)
    weights = compute_pair_weights(problem.matches)
    models = [build_search_model(problem, weights, tick_minutes) for tick_minutes in list_tick_lengths(problem)]

    if conflict_free := find_conflict_free_solution(models, random):
        solutions = [conflict_free]
    else:
        initial = find_initial_solution(models, random)
        starts = minimise_conflicts(initial, random, report_progress)
        # The search only counts free courts. Choosing them around fixed matches can delay a task, so keep both.
        solutions = [initial, assign_tasks(initial.model, starts, CERTAIN_CONFLICT_COST, min_starts=starts)]

    report_progress(1)
    return min((build_schedule(problem, weights, solution) for solution in solutions), key=rank_schedule)


def list_tick_lengths(problem: Problem) -> list[int]:
    """Return the longest tick that divides every duration and, if it wastes time, a shorter one."""
    durations = [match.duration_minutes for match in problem.matches if match.fixed_assignment is None]
    has_unaligned_times = len(durations) < len(problem.matches) or problem.earliest_start_minute is not None
    fine_tick = MIN_TICK_MINUTES if has_unaligned_times else compute_tick_minutes([*durations, problem.rest_minutes])
    return sorted({compute_tick_minutes(durations), fine_tick}, reverse=True)


def find_conflict_free_solution(models: list[SearchModel], random: Random) -> Solution | None:
    solution = select_shortest_solution([build_greedy_solution(model, MIN_CONFLICT_COST) for model in models])
    return None if solution.lateness_minutes else shorten_solution(solution, MIN_CONFLICT_COST, random)


def find_initial_solution(models: list[SearchModel], random: Random) -> Solution:
    """Return a feasible solution on the coarsest grid that has one, or else the least late solution."""
    solutions = []
    for model in models:
        solution = build_greedy_solution(model, CERTAIN_CONFLICT_COST)
        if solution.lateness_minutes:
            solution = shorten_solution(solution, CERTAIN_CONFLICT_COST, random)
        if not solution.lateness_minutes:
            return solution
        solutions.append(solution)
    return select_shortest_solution(solutions)


def build_schedule(problem: Problem, weights: PairWeights, solution: Solution) -> Schedule:
    grid = solution.model.grid
    by_index = {index: match.fixed_assignment for index, match in enumerate(problem.matches) if match.fixed_assignment}
    assignments = [match.fixed_assignment for match in problem.matches]
    for task, start, court_index in zip(solution.model.tasks, solution.starts, solution.court_indexes, strict=True):
        start_minute = grid.get_minute(start)
        assignment = Assignment(start_minute, start_minute + task.match.duration_minutes, court_index)
        by_index[task.match_index] = assignment
        if assignment.end_minute <= grid.end_minute:
            assignments[task.match_index] = assignment

    return Schedule(
        assignments=tuple(assignments),
        expected_conflict_count=count_expected_conflicts(weights, assignments, problem.rest_minutes),
        overflow_minutes=max(solution.end_minute - grid.end_minute, 0),
        infeasible_pin_indexes=find_infeasible_pins(problem, by_index),
    )


def find_infeasible_pins(problem: Problem, assignment_by_index: dict[int, Assignment]) -> tuple[int, ...]:
    return tuple(
        index
        for index, match in enumerate(problem.matches)
        if not match.has_started
        and any(
            assignment_by_index[feeder].end_minute + problem.rest_minutes > assignment_by_index[index].start_minute
            for feeder in match.feeder_indexes
        )
    )


def rank_schedule(schedule: Schedule) -> tuple[int, int, float]:
    return len(schedule.infeasible_pin_indexes), schedule.overflow_minutes, schedule.expected_conflict_count
