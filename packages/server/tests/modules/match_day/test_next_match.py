import pytest

from featherline.modules.draws.ties import list_tie_rubbers
from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import Side
from tests.support.draws import create_published_draw
from tests.support.factories import CategoryFactory, EntryFactory, PlayerFactory, UserFactory
from tests.support.match_day import add_minutes


def get_next_match(match_day):
    return match_day.client.get("/me/next-match", user=match_day.player).json["nextMatch"]


def test_next_match_has_court_and_estimate(match_day):
    match_day.schedule_matches()
    match_day.match.scheduled_at = add_minutes(20)
    match_day.start_match(match_day.other_match)

    next_match = get_next_match(match_day)

    assert next_match["match"]["court"] == "Court 1"
    assert next_match["estimate"] == {
        "matchId": str(match_day.match.id),
        "estimatedStartAt": "2027-01-09T10:30:00Z",
        "delayMinutes": 10,
        "matchesAheadCount": 1,
    }


def test_unscheduled_match_has_no_estimate(match_day):
    next_match = get_next_match(match_day)

    assert (next_match["match"]["id"], next_match["estimate"]) == (str(match_day.match.id), None)


def test_called_match_precedes_scheduled_one(match_day):
    match_day.schedule_matches()
    match_day.call_match(match_day.create_player_match(), court="Court 4")

    next_match = get_next_match(match_day)

    assert (next_match["match"]["court"], next_match["calledAt"]) == ("Court 4", "2027-01-09T10:00:00Z")


def test_match_expected_first_precedes_delayed_one(match_day):
    match_day.schedule_matches()
    later_match = match_day.create_player_match()
    later_match.court, later_match.scheduled_at = "Court 2", add_minutes(10)
    match_day.start_match(match_day.other_match)

    assert get_next_match(match_day)["match"]["id"] == str(later_match.id)


def test_tie_is_next_match_until_player_is_in_a_lineup(match_day):
    match_day.player = UserFactory()
    category = CategoryFactory(event=match_day.event, discipline=Discipline.TEAM, rubbers=["MS"])
    team = EntryFactory(category=category, players=[match_day.player.player, *PlayerFactory.create_batch(2)])
    tie = create_published_draw(entries=[team, EntryFactory(category=category)]).get_match(1, 1)
    initial_discipline = get_next_match(match_day)["match"]["discipline"]

    list_tie_rubbers(tie)[0].set_player_ids([match_day.player.player_id], [])

    assert (initial_discipline, get_next_match(match_day)["match"]["discipline"]) == ("team", "MS")


def test_winner_gets_next_round(match_day):
    match_day.drawn.finish_match(match_day.match)

    assert get_next_match(match_day)["match"]["round"] == "Final"


def test_eliminated_player_has_no_next_match(match_day):
    match_day.drawn.finish_match(match_day.match, Side.B)

    assert get_next_match(match_day) is None


@pytest.mark.parametrize("status", [EventStatus.DRAFT, EventStatus.FINISHED])
def test_inactive_event_has_no_next_match(match_day, status):
    match_day.event.status = status

    assert get_next_match(match_day) is None


def test_past_event_has_no_next_match(match_day):
    match_day.move_to_minute(3 * 24 * 60)

    assert get_next_match(match_day) is None
