import pytest

from featherline.modules.results.service import clear_result
from featherline.rules.scoring import Side
from tests.support.match_day import START_AT


def get_error(response):
    return response.status_code, response.json["message"]


def list_court_states(match_day):
    return [court["state"] for court in match_day.get_desk()["courts"]]


def test_call_notifies_player_of_court(client, match_day):
    match_day.move_to_minute(1)

    match_day.call_match(match_day.match, court="Court 3")

    assert client.get("/me/notifications", user=match_day.player).json["items"][0]["title"] == "Go to Court 3"


def test_call_emits_event_update_and_notification(match_day, socket_events):
    match_day.get_desk()
    socket_events.clear()

    match_day.call_match(match_day.match, court="Court 3")

    assert [event.name for event in socket_events] == ["event:update", "notification:new"]


def test_call_defaults_to_scheduled_court(match_day):
    match_day.schedule_matches()

    match_day.call_match(match_day.match)

    assert list_court_states(match_day) == ["called", "free", "free", "free"]


@pytest.mark.parametrize("court", [None, "Court 9"])
def test_call_without_known_court_returns_422(match_day, court):
    response = match_day.call_match(match_day.match, court=court)

    assert (response.status_code, list(response.json["fields"])) == (422, ["court"])


def test_call_to_occupied_court_returns_409(match_day):
    match_day.start_match(match_day.other_match, court="Court 1")

    assert get_error(match_day.call_match(match_day.match, court="Court 1")) == (409, "Court 1 is in use")


def test_concurrent_calls_to_one_court_admit_one(client, match_day):
    requests = [
        ("POST", f"/organiser/matches/{match.id}/call", match_day.scorer, {"version": match.version})
        for match in (match_day.match, match_day.other_match)
    ]
    match_day.schedule_matches()

    assert sorted(response.status_code for response in client.send_concurrently(requests)) == [200, 409]


@pytest.mark.parametrize(
    ("action", "expected_message"),
    [("start", "Mina Park is still on Court 1"), ("call", "Mina Park has been called to Court 1")],
)
def test_call_of_occupied_player_returns_409(match_day, action, expected_message):
    match_day.post_action(match_day.create_player_match(), action, {"court": "Court 1"})

    response = match_day.call_match(match_day.match, court="Court 2", ignoreRest=True)

    assert get_error(response) == (409, expected_message)


def test_call_of_resting_player_returns_409_with_local_time(match_day):
    match_day.event.time_zone = "Europe/Berlin"
    match_day.drawn.finish_match(match_day.match)

    response = match_day.call_match(match_day.create_player_match(), court="Court 2")

    assert get_error(response) == (409, "Mina Park is resting until 11:20")


def test_rest_ignored_at_call_stays_ignored_at_start(match_day):
    match = match_day.create_player_match()
    match_day.drawn.finish_match(match_day.match)
    match_day.call_match(match, court="Court 2", ignoreRest=True)

    assert match_day.start_match(match).json["status"] == "live"


def test_call_with_unknown_sides_returns_409(match_day):
    assert match_day.call_match(match_day.final, court="Court 1").json["code"] == "sides_unknown"


def test_undo_after_two_calls_restores_scheduled_court(match_day):
    match_day.schedule_matches()
    match_day.call_match(match_day.match, court="Court 2")
    match_day.call_match(match_day.match, court="Court 3")

    response = match_day.undo_call(match_day.match)

    assert (response.json["court"], list_court_states(match_day)) == ("Court 1", ["free"] * 4)


def test_undo_removes_notification(client, match_day):
    match_day.call_match(match_day.match, court="Court 2")

    match_day.undo_call(match_day.match)

    notifications = client.get("/me/notifications", user=match_day.player).json["items"]
    assert [notification["kind"] for notification in notifications] == ["draw_published"]


def test_undo_after_start_returns_409(match_day):
    match_day.start_match(match_day.match, court="Court 1")

    assert get_error(match_day.undo_call(match_day.match)) == (409, "This match has already started")


def test_start_uses_called_court_and_current_time(match_day):
    match_day.call_match(match_day.match, court="Court 2")
    match_day.move_to_minute(3)

    match = match_day.start_match(match_day.match).json

    assert (match["status"], match["court"], match["startedAt"]) == ("live", "Court 2", "2027-01-09T10:03:00Z")


def test_result_for_called_match_frees_court_and_dates_start_from_call(match_day):
    match_day.call_match(match_day.match, court="Court 2")
    match_day.move_to_minute(35)

    match_day.drawn.finish_match(match_day.match)

    assert (match_day.match.started_at, list_court_states(match_day)) == (START_AT, ["free"] * 4)


def test_cleared_result_restores_scheduled_court(match_day):
    match_day.schedule_matches()
    match_day.start_match(match_day.match, court="Court 2")

    clear_result(match_day.match, match_day.scorer, match_day.match.version)

    assert (match_day.match.court, list_court_states(match_day)) == ("Court 1", ["free"] * 4)


def test_change_of_sides_ends_call(match_day):
    match_day.drawn.finish_match(match_day.match)
    match_day.drawn.finish_match(match_day.other_match)
    match_day.call_match(match_day.final, court="Court 1", ignoreRest=True)
    state_before = list_court_states(match_day)[0]

    match_day.drawn.finish_match(match_day.match, Side.B)

    assert (state_before, list_court_states(match_day)[0]) == ("called", "free")


def test_player_cannot_call_own_match(client, match_day):
    body = {"version": match_day.match.version, "court": "Court 1"}

    response = client.post(f"/organiser/matches/{match_day.match.id}/call", user=match_day.player, json=body)

    assert response.status_code == 403
