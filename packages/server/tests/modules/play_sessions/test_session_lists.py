from datetime import timedelta
from uuid import uuid4

import pytest
from itsdangerous import URLSafeSerializer

from featherline.core.clock import get_current_time
from featherline.core.realtime import can_join_room
from featherline.modules.play_sessions.service import cancel_session
from tests.support.client import build_auth_headers
from tests.support.factories import UserFactory
from tests.support.play_sessions import block_user, create_attendee, create_session, get_host

BRISTOL = {"lat": 51.4545, "lng": -2.5879}
BATH = {"lat": 51.3811, "lng": -2.359}


def create_session_in(hours, title, **fields):
    return create_session(start_at=get_current_time() + timedelta(hours=hours), title=title, **fields)


def list_titles(client, path="/sessions", user=None, **query):
    """Read one item per page, so that every ordering also exercises its cursor."""
    page = client.get(path, user=user, query_string={"limit": 1, **query}).json
    titles = [item["title"] for item in page["items"]]
    if page["nextCursor"]:
        titles += list_titles(client, path, user, **query | {"cursor": page["nextCursor"]})
    return titles


@pytest.mark.parametrize(
    ("location", "expected_order"), [({}, ["No pin", "Bath", "Bristol"]), (BRISTOL, ["Bristol", "Bath", "No pin"])]
)
def test_list_orders_by_distance_with_location_and_by_date_without(client, location, expected_order):
    create_session_in(2, "Bath", **BATH)
    create_session_in(3, "Bristol", **BRISTOL)
    create_session_in(1, "No pin")

    assert list_titles(client, **location) == expected_order


def test_session_to_the_north_precedes_further_ones_at_the_same_latitude(client):
    for title, lat, lng in [("North", 52, 0), ("East", 51, 5), ("Further east", 51, 6)]:
        create_session(title=title, lat=lat, lng=lng)

    assert list_titles(client, lat=51, lng=0) == ["North", "East", "Further east"]


@pytest.mark.parametrize(("lat", "lng", "expected_metres"), [(1, 0, 111_195), (0, 180, 20_015_087), (1e-320, 0, 0)])
def test_distance_is_great_circle_metres(client, lat, lng, expected_metres):
    create_session(lat=lat, lng=lng)

    assert client.get("/sessions?lat=1e-300&lng=0").json["items"][0]["distanceMetres"] == expected_metres


def test_cursor_omits_coordinates(client):
    create_session(**BATH)
    create_session(**BATH)

    cursor = client.get("/sessions", query_string={"limit": 1, "lat": 61.2345, "lng": 72.3456}).json["nextCursor"]

    _, bookmark = URLSafeSerializer("unknown").loads_unsafe(cursor)
    assert "61.23" not in bookmark
    assert "72.34" not in bookmark


def test_list_omits_done_and_cancelled_sessions(client):
    create_session_in(-1, "Under way")
    create_session_in(-3, "Done")
    cancel_session(create_session().id)

    assert list_titles(client) == ["Under way"]


def test_list_item_shows_counts_and_own_state(client):
    play_session = create_session(capacity=2)
    _, waitlisted_user = create_attendee(play_session), create_attendee(play_session)

    item = client.get("/sessions", user=waitlisted_user).json["items"][0]

    expected = {"status": "full", "attendeeCount": 2, "waitlistCount": 1, "myAttendance": "waitlisted"}
    assert {name: item[name] for name in expected} == expected


def test_my_sessions_lists_upcoming_then_past(client):
    user = create_attendee(create_session_in(24, "Tomorrow"))
    for hours, title in [(-48, "Oldest"), (48, "Later"), (-24, "Yesterday")]:
        create_session_in(hours, title, host=user)
    create_session()

    assert list_titles(client, "/me/sessions", user) == ["Tomorrow", "Later", "Yesterday", "Oldest"]


def test_blocked_hosts_session_is_hidden_from_blocker(client):
    play_session, blocker = create_session(), UserFactory()
    block_user(blocker, get_host(play_session))

    assert list_titles(client, user=blocker) == []
    assert client.get(f"/sessions/{play_session.id}", user=blocker).status_code == 404
    assert not can_join_room(f"session:{play_session.id}", blocker.id)


def test_blocker_can_leave_blocked_hosts_session(client):
    play_session = create_session()
    blocker = create_attendee(play_session)
    block_user(blocker, get_host(play_session))

    assert client.delete(f"/sessions/{play_session.id}/attendance", user=blocker).json["myAttendance"] == "none"


def test_session_room_admits_signed_out_user_only_if_session_exists(app):
    assert [can_join_room(f"session:{room_id}", None) for room_id in (create_session().id, uuid4())] == [True, False]


@pytest.mark.parametrize(
    ("path", "expected_query_count"), [("/sessions?lat=51&lng=-2", 2), ("/me/sessions", 2), ("/sessions/{}", 4)]
)
def test_read_uses_fixed_query_count(client, record_queries, path, expected_query_count):
    host = UserFactory()
    for _ in range(3):
        play_session = create_session(host)
        create_attendee(play_session)
        create_attendee(play_session)
    path, headers = path.format(play_session.id), build_auth_headers(host)

    with record_queries() as statements:
        client.get(path, headers=headers)

    assert len(statements) == expected_query_count
