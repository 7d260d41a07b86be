import pytest
from flask_jwt_extended import decode_token
from socketio.exceptions import ConnectionError as SocketConnectionError

from featherline.core.database import commit_transaction
from featherline.modules.accounts.tokens import issue_token
from featherline.modules.events.models import EventStatus, StaffRole
from tests.support.draws import create_published_draw
from tests.support.factories import EntryFactory, EventFactory, MatchFactory, UserFactory, create_staff_user
from tests.support.live_servers import build_token_headers


def create_token(user):
    token = issue_token(user) if user else None
    commit_transaction()
    return token


def create_handoff_token(server, token):
    code = server.send_request("POST", "/auth/handoff", token).json()["code"]
    return server.send_request("POST", "/auth/handoff/redeem", json={"code": code}).json()["token"]


def test_write_on_one_instance_reaches_socket_on_the_other(live_servers, connect_socket):
    user = UserFactory()
    event_id = EntryFactory(players=[user.player]).event_id
    token = create_token(user)
    socket = connect_socket(live_servers[0])
    socket.subscribe_to_room(f"event:{event_id}")

    live_servers[1].send_request("PATCH", "/me", token, json={"displayName": "Renamed"})

    assert socket.wait_for_event("event:update") == {"eventId": str(event_id), "revision": 2}


def test_rally_on_one_instance_reaches_spectator_on_the_other(live_servers, connect_socket):
    drawn = create_published_draw()
    match, token = drawn.get_match(1, 1), create_token(drawn.organiser)
    socket = connect_socket(live_servers[0])
    socket.subscribe_to_room(f"match:{match.id}")
    body = {"version": match.version, "deviceId": "pad", "sequenceNumber": 1, "games": [{"rallyWinners": ["B"]}]}

    live_servers[1].send_request("PUT", f"/organiser/matches/{match.id}/rally-log", token, json=body)

    assert socket.wait_for_event("match:update")["games"] == [{"a": 0, "b": 1}]


def test_write_on_one_instance_reaches_cached_read_on_the_other(app, live_servers):
    user = UserFactory()
    match = MatchFactory(category=EntryFactory(players=[user.player]).category, sides=([user.player], []))
    token = create_token(user)
    path = f"/events/{match.event_id}/matches"
    live_servers[0].send_request("GET", path)

    live_servers[1].send_request("PATCH", "/me", token, json={"displayName": "Renamed"})

    assert live_servers[0].send_request("GET", path).json()["items"][0]["sideA"][0]["name"] == "Renamed"


def test_user_room_admits_only_its_owner(live_servers, connect_socket):
    owner = UserFactory()
    tokens = [create_token(user) for user in (owner, UserFactory(), None)]

    sockets = [connect_socket(live_servers[0], auth={"token": token}) for token in tokens]

    assert [socket.subscribe_to_room(f"user:{owner.id}") for socket in sockets] == [True, False, False]


def test_draft_event_room_admits_only_staff(live_servers, connect_socket):
    event = EventFactory(status=EventStatus.DRAFT)
    tokens = [create_token(user) for user in (create_staff_user(event, StaffRole.SCORER), UserFactory(), None)]

    sockets = [connect_socket(live_servers[0], auth={"token": token}) for token in tokens]

    assert [socket.subscribe_to_room(f"event:{event.id}") for socket in sockets] == [True, False, False]


@pytest.mark.parametrize("room", ["", "event:", "event:1", "unknown:00000000-0000-0000-0000-000000000000", 7, None])
def test_malformed_room_is_refused(live_servers, connect_socket, room):
    assert connect_socket(live_servers[0]).subscribe_to_room(room) is False


def test_handshake_accepts_token_in_header(live_servers, connect_socket):
    user = UserFactory()

    socket = connect_socket(live_servers[0], headers=build_token_headers(create_token(user)))

    assert socket.subscribe_to_room(f"user:{user.id}") is True


def test_handshake_refuses_malformed_token(live_servers, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(live_servers[0], auth={"token": "malformed"})


@pytest.mark.parametrize("handoff_count", [0, 1, 2])
def test_sign_out_closes_sockets_of_token_and_its_descendants(live_servers, connect_socket, handoff_count):
    root_token = socket_token = create_token(UserFactory())
    for _ in range(handoff_count):
        socket_token = create_handoff_token(live_servers[0], socket_token)
    socket = connect_socket(live_servers[0], auth={"token": socket_token})

    live_servers[1].send_request("POST", "/auth/sign-out", root_token)

    assert socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT


def test_socket_cannot_leave_the_room_of_its_token(live_servers, connect_socket):
    token = create_token(UserFactory())
    socket = connect_socket(live_servers[0], auth={"token": token})
    socket.call("unsubscribe", {"room": f"token:{decode_token(token)['jti']}"})

    live_servers[1].send_request("POST", "/auth/sign-out", token)

    assert socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT
