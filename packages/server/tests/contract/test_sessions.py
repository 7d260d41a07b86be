import pytest

from tests.contract.deployment import pick_fields

SESSION_FIELDS = {
    "title": "After-work singles",
    "venue": "North Hall",
    "startAt": "2099-01-12T18:00:00Z",
    "endAt": "2099-01-12T20:00:00Z",
    "capacity": 2,
    "levelNote": "Any level",
    "feeNote": "£5",
}


@pytest.fixture
def play_session(user):
    return user.call_route("POST", "/sessions", SESSION_FIELDS)


@pytest.fixture
def full_session(play_session, other_user):
    return other_user.call_route("PUT", f"/sessions/{play_session['id']}/attendance")


@pytest.fixture
def post_match(full_session, user, other_user):
    def post(game, **fields):
        body = {"discipline": "MS", "sideA": [user.player_id], "sideB": [other_user.player_id], "games": [game]}
        return user.send_request("POST", f"/sessions/{full_session['id']}/matches", body | fields)

    return post


def test_session_has_the_fields_of_the_data_model(guest, user, play_session):
    expected_session = SESSION_FIELDS | {"hostId": user.id, "lat": None, "lng": None, "status": "open"}

    response = guest.call_route("GET", f"/sessions/{play_session['id']}")

    assert pick_fields(response, expected_session) == expected_session
    assert play_session["id"] in guest.list_ids("/sessions")


def test_attendance_has_the_fields_of_the_data_model(user, play_session):
    [attendee] = play_session["attendees"]

    assert (attendee["sessionId"], attendee["userId"], "joinedAt" in attendee) == (play_session["id"], user.id, True)


def test_full_session_returns_409(deployment, full_session):
    error = deployment.create_user("Ada Lin").get_error("PUT", f"/sessions/{full_session['id']}/attendance")

    assert (full_session["status"], error) == ("full", (409, "Session full"))


def test_leaving_reopens_the_session(full_session, other_user):
    assert other_user.call_route("DELETE", f"/sessions/{full_session['id']}/attendance")["status"] == "open"


@pytest.mark.parametrize("room", ["session:{id}", "user:{hostId}"])
def test_join_reaches_the_room(play_session, user, other_user, subscribe_to_room, room):
    socket = subscribe_to_room(user, room.format(**play_session))

    other_user.call_route("PUT", f"/sessions/{play_session['id']}/attendance")

    expected_update = {"sessionId": play_session["id"], "status": "full", "attendeeCount": 2}
    assert socket.wait_for_event("session:update") == expected_update


def test_game_without_a_two_point_lead_returns_422(post_match):
    assert post_match({"a": 21, "b": 20}).status_code == 422


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({}, "live"), ({"scoring": {"gameTarget": 21, "pointCap": 30, "bestOf": 1}}, "finished")],
)
def test_one_valid_game_is_accepted(post_match, fields, expected_status):
    assert post_match({"a": 22, "b": 20}, **fields).json()["status"] == expected_status


def test_match_reaches_the_session_room(guest, full_session, post_match, subscribe_to_room):
    socket = subscribe_to_room(guest, f"session:{full_session['id']}")

    match = post_match({"a": 21, "b": 9}).json()

    assert socket.wait_for_event("match:update")["matchId"] == match["id"]


def test_report_has_the_fields_of_the_data_model(user, play_session):
    report = user.call_route("POST", f"/sessions/{play_session['id']}/reports", {"text": "Good games", "photoUrls": []})

    assert {"id", "sessionId", "authorId", "text", "photoUrls", "createdAt"} <= set(report)
