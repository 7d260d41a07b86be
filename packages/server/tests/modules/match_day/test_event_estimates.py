import pytest
from redis import ConnectionError as RedisConnectionError

from featherline.core.resources import get_redis
from featherline.modules.draws.ties import list_tie_rubbers
from featherline.modules.estimates.cache import get_event_estimates
from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from tests.support.draws import create_published_draw
from tests.support.factories import CategoryFactory
from tests.support.match_day import add_minutes


@pytest.fixture(autouse=True)
def schedule_matches(match_day):
    match_day.schedule_matches()


def get_estimates(match_day):
    return match_day.client.get(f"/events/{match_day.event.id}/estimates")


def list_delays(match_day):
    return [estimate["delayMinutes"] for estimate in get_estimates(match_day).json["estimates"]]


def test_late_start_delays_later_matches(match_day):
    match_day.move_to_minute(10)
    match_day.start_match(match_day.match)

    assert get_estimates(match_day).json["estimates"][-1] == {
        "matchId": str(match_day.final.id),
        "estimatedStartAt": "2027-01-09T11:30:00Z",
        "delayMinutes": 10,
        "matchesAheadCount": 2,
    }


def test_estimates_follow_clock_without_any_write(match_day):
    match_day.start_match(match_day.match)
    initial_delays = list_delays(match_day)

    match_day.move_to_minute(40)

    assert (initial_delays, list_delays(match_day)) == ([0, 0], [16, 16])


def test_rally_does_not_invalidate_cached_estimates(client, match_day, pad, record_queries):
    path = get_estimates(match_day).request.path
    pad.save_log("A")

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == 1


@pytest.fixture
def redis_outage(match_day, monkeypatch):
    def raise_connection_error(*_, **__):
        raise RedisConnectionError

    monkeypatch.setattr(get_redis(), "execute_command", raise_connection_error)


def test_estimates_are_computed_without_redis(match_day, redis_outage):
    assert list_delays(match_day) == [0, 0, 0]


def test_estimates_are_computed_once_per_interval_without_redis(match_day, redis_outage, record_queries):
    get_event_estimates(match_day.event.id)

    with record_queries() as statements:
        get_event_estimates(match_day.event.id)

    assert statements == []


def test_unplayed_match_moves_to_next_morning_overnight(match_day):
    match_day.start_match(match_day.match)
    match_day.drawn.finish_match(match_day.match)

    match_day.move_to_minute(12 * 60)

    assert get_estimates(match_day).json["estimates"][0]["estimatedStartAt"] == "2027-01-10T09:00:00Z"


def test_rubber_waits_for_rubbers_of_feeder_ties(match_day):
    category = CategoryFactory(event=match_day.event, discipline=Discipline.TEAM, rubbers=["MS"])
    rubbers = [list_tie_rubbers(tie)[0] for tie in create_published_draw(category=category).list_matches()]
    for court_number, rubber in enumerate(rubbers, start=2):
        rubber.court, rubber.scheduled_at = f"Court {court_number}", add_minutes(120)

    assert list_delays(match_day)[-3:] == [0, 0, 50]


def test_finished_event_has_no_estimates(match_day):
    match_day.event.status = EventStatus.FINISHED

    assert list_delays(match_day) == []


def test_draft_event_returns_404_to_guest(match_day):
    match_day.event.status = EventStatus.DRAFT

    assert get_estimates(match_day).status_code == 404
