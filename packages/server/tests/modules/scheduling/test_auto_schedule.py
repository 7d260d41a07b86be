from datetime import date, timedelta
from unittest.mock import Mock

import pytest
from celery.exceptions import Ignore

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction
from featherline.modules.events.models import CategoryFormat
from featherline.modules.scheduling import auto_schedule
from featherline.modules.scheduling.match_specs import build_match_specs
from featherline.modules.scheduling.models import ScheduleJobStatus
from featherline.modules.scheduling.queries import load_board_matches
from featherline.modules.scheduling.tasks import run_schedule_job, update_job
from featherline.rules.disciplines import Discipline
from tests.support.factories import UserFactory
from tests.support.scheduling import (
    ScheduleClient,
    build_change,
    build_datetime,
    create_one_day_draw,
    format_timestamp,
    get_board_match,
)

TEAM_CATEGORY = {"discipline": Discipline.TEAM, "rubbers": ["MS", "WS", "XD"]}


@pytest.fixture
def queued_job(schedule, monkeypatch):
    monkeypatch.setattr(auto_schedule, "enqueue_after_commit", Mock())
    return schedule.run_job()


@pytest.fixture
def published_schedule(schedule, time_machine):
    """Matches on one court at 09:00, 09:30 and 10:30, none of which has started by 12:00."""
    schedule.save_settings(courtNames=["Court 1"])
    schedule.apply_new_job()
    schedule.publish_draft()
    time_machine.move_to(build_datetime("12:00"), tick=False)
    return schedule


def list_utc_times(board):
    return [match["scheduledAt"] and match["scheduledAt"][11:16] for match in board["matches"]]


def test_job_is_previewed_without_changing_the_draft(schedule):
    job = schedule.run_job()

    preview = schedule.send_job_request("GET", job, "/preview").json

    assert (job["status"], job["progressPercent"], job["result"]["movedCount"]) == ("ready", 100, 3)
    assert list_utc_times(preview) == ["09:00", "09:00", "09:50"]
    assert list_utc_times(schedule.get_board()) == [None, None, None]


@pytest.mark.parametrize(
    ("arguments", "expected_count"),
    [
        ({"entry_count": 11, "options": {"has_third_place_match": True}}, 11),
        ({"entry_count": 5, "format": CategoryFormat.GROUPS}, 10),
        ({"entry_count": 9, "format": CategoryFormat.GROUPS_KNOCKOUT, "options": {"group_count": 3}}, 14),
        ({"entry_count": 4, **TEAM_CATEGORY}, 9),
    ],
)
def test_every_format_is_scheduled_without_conflicts(client, arguments, expected_count):
    summary = ScheduleClient(client, create_one_day_draw(**arguments)).apply_new_job()["summary"]

    assert (summary["matchCount"], summary["scheduledCount"]) == (expected_count, expected_count)
    assert summary["conflictCount"] == 0


@pytest.mark.parametrize(
    ("arguments", "expected_feeder_count", "expected_probabilities"),
    [
        ({"entry_count": 3}, 1, [0.5, 0.5, 1]),
        ({"entry_count": 4, "format": CategoryFormat.GROUPS_KNOCKOUT}, 6, [0.5] * 4),
        ({"entry_count": 4, **TEAM_CATEGORY}, 6, [1 / 3] * 12),
    ],
)
def test_final_has_its_feeders_and_possible_players(app, arguments, expected_feeder_count, expected_probabilities):
    event_id = create_one_day_draw(**arguments).category.event_id

    final = build_match_specs(event_id, load_board_matches(event_id))[-1]

    assert len(set(final.feeder_indexes)) == expected_feeder_count
    assert sorted(final.probability_by_player.values()) == pytest.approx(expected_probabilities)


def test_published_tie_starts_with_its_first_rubber(client):
    drawn = create_one_day_draw(2, **TEAM_CATEGORY)
    schedule = ScheduleClient(client, drawn)
    schedule.apply_new_job()

    schedule.publish_draft()

    assert client.get(f"/matches/{drawn.get_match(1, 1).id}").json["scheduledAt"] == format_timestamp("09:00")


def test_job_says_by_how_much_the_matches_do_not_fit(schedule):
    schedule.save_settings("09:00", "10:10")

    result = schedule.run_job()["result"]

    assert (result["overflowMinutes"], result["unscheduledCount"]) == (20, 1)


def test_pinned_match_stays(schedule, drawn):
    schedule.change_draft(build_change(drawn.get_match(1, 2), "11:00", isPinned=True))

    assert list_utc_times(schedule.apply_new_job()) == ["09:00", "11:00", "11:50"]


def test_rerun_starts_now_and_leaves_a_live_match_on_its_court(published_schedule, drawn, time_machine):
    drawn.start_match(drawn.get_match(1, 1))
    time_machine.move_to(build_datetime("12:10"), tick=False)

    assert list_utc_times(published_schedule.apply_new_job()) == ["09:00", "12:30", "13:30"]


def test_rerun_leaves_a_called_match_on_its_court(published_schedule, drawn, time_machine):
    published_schedule.call_match(drawn.get_match(1, 1))
    time_machine.move_to(build_datetime("12:10"), tick=False)

    assert list_utc_times(published_schedule.apply_new_job()) == ["09:00", "12:30", "13:30"]


def test_apply_skips_a_match_that_was_called_after_the_run(published_schedule, drawn):
    job = published_schedule.run_job()
    published_schedule.call_match(drawn.get_match(1, 1))

    assert list_utc_times(published_schedule.send_job_request("POST", job, "/apply").json)[0] == "09:00"


def test_publish_skips_a_match_that_was_called_after_the_apply(published_schedule, drawn):
    published_schedule.apply_new_job()
    published_schedule.call_match(drawn.get_match(1, 1))

    assert list_utc_times(published_schedule.publish_draft().json)[0] == "09:00"


def test_called_match_cannot_be_moved_in_the_draft(published_schedule, drawn):
    published_schedule.call_match(drawn.get_match(1, 1))

    response = published_schedule.change_draft(build_change(drawn.get_match(1, 1), "15:00"))

    assert (response.status_code, response.json["code"]) == (409, "match_called")


def test_rest_is_elapsed_time_on_the_day_of_a_clock_change(client):
    day = date(2099, 3, 29)
    schedule = ScheduleClient(client, create_one_day_draw(event__start_date=day, event__end_date=day))
    schedule.save_settings("00:30", "03:00", day)

    board = schedule.apply_new_job()

    assert list_utc_times(board) == ["00:30", "00:30", "01:30"]
    assert board["summary"]["days"][0]["finishesAt"] == board["settings"]["days"][0]["endAt"]


def test_apply_skips_a_match_that_was_pinned_after_the_run(schedule, drawn):
    job = schedule.run_job()
    schedule.change_draft(build_change(drawn.get_match(2, 1), "17:00", isPinned=True))

    board = schedule.send_job_request("POST", job, "/apply").json

    assert get_board_match(board, drawn.get_match(2, 1))["scheduledAt"] == format_timestamp("17:00")


def test_new_settings_delete_the_preview(schedule):
    job = schedule.run_job()
    schedule.save_settings()

    assert schedule.send_job_request("POST", job, "/apply").status_code == 404


def test_queued_job_cannot_be_applied(schedule, queued_job):
    assert schedule.send_job_request("POST", queued_job, "/apply").json["code"] == "schedule_not_ready"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(30, "queued"), (61, "failed")])
def test_job_without_a_worker_times_out(schedule, queued_job, time_machine, elapsed_seconds, expected_status):
    time_machine.move_to(get_current_time() + timedelta(seconds=elapsed_seconds))

    assert schedule.send_job_request("GET", queued_job).json["status"] == expected_status


def test_progress_report_resets_the_timeout(schedule, queued_job, time_machine):
    time_machine.move_to(get_current_time() + timedelta(seconds=40))
    update_job(queued_job["id"], status=ScheduleJobStatus.RUNNING)
    time_machine.shift(timedelta(seconds=40))

    assert schedule.send_job_request("GET", queued_job).json["status"] == "running"


def test_queued_job_does_not_block_the_next_job(schedule, queued_job):
    next_job = schedule.run_job()

    run_schedule_job(next_job["id"])

    assert schedule.send_job_request("GET", next_job).json["status"] == "ready"


def test_job_that_raises_is_marked_as_failed(schedule, queued_job, monkeypatch):
    monkeypatch.setattr(auto_schedule, "compute_schedule", Mock(side_effect=MemoryError))

    with pytest.raises(MemoryError):
        run_schedule_job(queued_job["id"])

    assert schedule.send_job_request("GET", queued_job).json["status"] == "failed"


def test_deleted_job_is_not_computed(drawn, queued_job, monkeypatch):
    monkeypatch.setattr(auto_schedule, "compute_schedule", compute_schedule := Mock())
    auto_schedule.delete_schedule_job(drawn.category.event_id)
    commit_transaction()

    run_schedule_job(queued_job["id"])

    compute_schedule.assert_not_called()


def test_job_that_is_deleted_while_running_stops_at_its_next_report(drawn, queued_job, monkeypatch):
    event_id = drawn.category.event_id

    def delete_job_and_report(_problem, _seed, report_progress):
        auto_schedule.delete_schedule_job(event_id)
        report_progress(0.5)

    monkeypatch.setattr(auto_schedule, "compute_schedule", delete_job_and_report)

    with pytest.raises(Ignore):
        run_schedule_job(queued_job["id"])


def test_job_is_hidden_from_other_users(schedule, queued_job):
    schedule.user = UserFactory()

    assert schedule.send_job_request("GET", queued_job).status_code == 403
