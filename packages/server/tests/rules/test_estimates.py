from datetime import timedelta
from uuid import uuid4

import pytest

from benchmarks.estimates import measure_mean_errors
from benchmarks.simulated_day import DAY_START_AT, PLANNED_DURATION, REST, SimulatedDay
from featherline.rules.estimates.models import MatchProgress
from featherline.rules.estimates.start_times import estimate_start_times
from featherline.rules.scoring import GameScore

MINUTE = timedelta(minutes=1)
CATEGORY_ID = uuid4()


def build_match(court="1", **fields):
    """A 30-minute match. Each `*_at` field is given in minutes from the start of the day."""
    fields = {name: DAY_START_AT + value * MINUTE if name.endswith("_at") else value for name, value in fields.items()}
    return MatchProgress(id=uuid4(), category_id=CATEGORY_ID, planned_duration=PLANNED_DURATION, court=court, **fields)


def estimate_last_start_minute(matches, current_minute):
    estimates = estimate_start_times(matches, REST, DAY_START_AT + current_minute * MINUTE)
    estimate = next(estimate for estimate in estimates if estimate.match_id == matches[-1].id)
    return (estimate.estimated_start_at - DAY_START_AT) / MINUTE


def test_estimate_is_never_before_scheduled_time():
    matches = [build_match(started_at=0, finished_at=15), build_match(scheduled_at=30)]

    assert estimate_last_start_minute(matches, 16) == 30


def test_called_match_starts_before_scheduled_time():
    assert estimate_last_start_minute([build_match(scheduled_at=30, called_at=16)], 17) == 17


def test_match_waits_for_its_court():
    assert estimate_last_start_minute([build_match(started_at=10), build_match(scheduled_at=30)], 15) == 40


def test_match_point_frees_court_within_a_minute():
    live_match = build_match(started_at=10, games=(GameScore(21, 5), GameScore(20, 3)))

    assert 25 < estimate_last_start_minute([live_match, build_match(scheduled_at=0)], 25) < 26


def test_match_waits_for_player_on_another_court_to_rest():
    player_ids = (uuid4(),)
    matches = [
        build_match(started_at=0, player_ids=player_ids),
        build_match("2", scheduled_at=0, player_ids=player_ids),
    ]

    assert estimate_last_start_minute(matches, 5) == 50


def test_match_waits_for_feeder_that_is_scheduled_later():
    feeder = build_match(scheduled_at=60)

    assert estimate_last_start_minute([feeder, build_match("2", scheduled_at=0, feeder_ids=(feeder.id,))], 0) == 110


def test_ready_match_overtakes_one_with_resting_player():
    player_ids = (uuid4(),)
    matches = [
        build_match(started_at=30, finished_at=60, player_ids=player_ids),
        build_match(scheduled_at=30, player_ids=player_ids),
        build_match(scheduled_at=60),
    ]

    assert estimate_last_start_minute(matches, 60) == 60


def test_observed_durations_lengthen_later_matches():
    finished_matches = [build_match(str(index), started_at=0, finished_at=45) for index in range(60)]
    matches = [*finished_matches, build_match(started_at=45), build_match(scheduled_at=60)]

    assert estimate_last_start_minute(matches, 45) == pytest.approx(90, abs=0.5)


def test_result_entered_hours_late_does_not_change_durations():
    matches = [build_match(started_at=0, finished_at=300), build_match(started_at=300), build_match(scheduled_at=60)]

    assert estimate_last_start_minute(matches, 300) == 330


def test_observed_changeover_separates_matches():
    matches = [
        build_match(started_at=0, finished_at=30),
        build_match(scheduled_at=30, started_at=34),
        build_match(scheduled_at=60),
    ]

    assert estimate_last_start_minute(matches, 35) == 68


@pytest.mark.parametrize(("has_changed_court", "expected_minute"), [(False, 50), (True, 30)])
def test_match_takes_first_free_court_only_if_desk_changes_courts(has_changed_court, expected_minute):
    matches = [
        build_match("1", started_at=0, has_changed_court=has_changed_court),
        build_match("2", started_at=20),
        build_match("2", scheduled_at=30),
    ]

    assert estimate_last_start_minute(matches, 20) == expected_minute


def test_due_match_is_assumed_in_play_where_only_results_are_entered():
    matches = [build_match(finished_at=35), build_match(scheduled_at=30), build_match(scheduled_at=60)]

    assert estimate_last_start_minute(matches, 55) == 65


@pytest.mark.parametrize(
    ("seed", "are_courts_shared", "has_live_scores"),
    [(1, True, True), (2, True, False), (3, False, True), (4, False, False)],
)
def test_estimate_an_hour_ahead_has_at_most_half_the_printed_error(seed, are_courts_shared, has_live_scores):
    day = SimulatedDay(seed, are_courts_shared=are_courts_shared)

    errors = measure_mean_errors(day, has_live_scores=has_live_scores)

    assert errors.estimate_minutes <= errors.printed_minutes / 2


def test_simulated_day_runs_15_percent_long():
    matches = SimulatedDay(1, are_courts_shared=True).played_matches.values()

    ratios = [(match.finished_at - match.started_at) / PLANNED_DURATION for match in matches]

    assert sum(ratios) / len(ratios) == pytest.approx(1.15)
