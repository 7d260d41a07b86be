from datetime import UTC, datetime, timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.modules.play_sessions.service import erase_session_data
from tests.support.factories import UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.play_sessions import build_session_body, create_attendee, create_session


@pytest.fixture
def host(app):
    return UserFactory()


@pytest.fixture
def play_session(host):
    return create_session(host)


def test_host_attends_new_session(client, host):
    response = client.post("/sessions", user=host, json=build_session_body())

    assert (response.status_code, response.json["status"], response.json["myAttendance"]) == (201, "open", "hosting")
    assert [attendee["userId"] for attendee in response.json["attendees"]] == [str(host.id)]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("capacity", 1),
        ("capacity", 201),
        ("title", " "),
        ("endAt", "2020-01-01T00:00:00Z"),
        ("endAt", "2099-01-01T00:00:00Z"),
        ("timeZone", "Europe/Bristol"),
        ("courtCount", 0),
        ("lat", 51.45),
    ],
)
def test_invalid_field_returns_422(client, host, field, value):
    response = client.post("/sessions", user=host, json=build_session_body(**{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_capacity_cannot_go_below_attendance(client, host, play_session):
    create_attendee(play_session)
    create_attendee(play_session)

    response = client.patch(f"/sessions/{play_session.id}", user=host, json={"capacity": 2})

    assert response.json["fields"] == {"capacity": "3 people are going. Enter 3 or more."}


def test_null_coordinates_clear_map_pin(client, host):
    play_session = create_session(host, lat=51.45, lng=-2.59)

    assert client.patch(f"/sessions/{play_session.id}", user=host, json={"lat": None, "lng": None}).json["lat"] is None


@pytest.mark.parametrize("field", ["venue", "startAt", "endAt"])
def test_move_notifies_attendees_by_email(client, host, play_session, sent_emails, field):
    attendee = create_attendee(play_session)
    moved_body = build_session_body(play_session.start_at + timedelta(hours=1), venue="South Hall")

    client.patch(f"/sessions/{play_session.id}", user=host, json={field: moved_body[field]})

    assert list_notification_kinds(attendee) == ["session_moved"]
    assert [email.recipients for email in sent_emails] == [[attendee.email]]


def test_edit_with_same_time_and_venue_notifies_nobody(client, host, play_session):
    attendee = create_attendee(play_session)

    response = client.patch(
        f"/sessions/{play_session.id}", user=host, json=build_session_body(play_session.start_at, feeNote="£7")
    )

    assert (response.json["feeNote"], list_notification_kinds(attendee)) == ("£7", [])


def test_repeated_cancel_emails_attendees_once(client, host, play_session, sent_emails):
    attendee = create_attendee(play_session)

    statuses = [client.post(f"/sessions/{play_session.id}/cancel", user=host).json["status"] for _ in range(2)]

    assert statuses == ["cancelled"] * 2
    assert [email.recipients for email in sent_emails] == [[attendee.email]]


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("POST", "/cancel")])
def test_done_session_cannot_be_edited_or_cancelled(client, host, play_session, time_machine, method, suffix):
    time_machine.move_to(play_session.end_at)

    assert client.open(f"/sessions/{play_session.id}{suffix}", method=method, user=host).json["code"] == "session_ended"


@pytest.mark.parametrize(
    ("start_at", "expected_times"),
    [
        ("2030-03-26T19:00:00Z", ("2030-04-02T18:00:00Z", "2030-04-02T20:00:00Z")),
        ("2030-10-22T18:00:00Z", ("2030-10-29T19:00:00Z", "2030-10-29T21:00:00Z")),
    ],
)
@pytest.mark.parametrize(("stored_zone", "request_zone"), [("Europe/London", "Asia/Seoul"), (None, "Europe/London")])
def test_repeat_keeps_local_time_across_clock_change(
    client, host, time_machine, start_at, expected_times, stored_zone, request_zone
):
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC))
    play_session = create_session(host, start_at=datetime.fromisoformat(start_at), timeZone=stored_zone)

    body = client.post(f"/sessions/{play_session.id}/repeat", user=host, json={"timeZone": request_zone}).json

    assert (body["startAt"], body["endAt"]) == expected_times


def test_repeat_copies_settings_without_attendees(client, host):
    play_session = create_session(host, courtCount=3, scoring={"bestOf": 1})
    create_attendee(play_session)

    body = client.post(f"/sessions/{play_session.id}/repeat", user=host).json

    assert (body["courtCount"], body["scoring"]["bestOf"], body["attendeeCount"]) == (3, 1, 1)


def test_repeat_of_old_session_skips_past_weeks(client, host):
    start_at = get_current_time() - timedelta(days=10)

    body = client.post(f"/sessions/{create_session(host, start_at=start_at).id}/repeat", user=host).json

    assert datetime.fromisoformat(body["startAt"]) == start_at + timedelta(weeks=2)


def test_simultaneous_repeats_create_one_session(client, host, play_session):
    responses = client.send_concurrently([("POST", f"/sessions/{play_session.id}/repeat", host, {})] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_erasure_cancels_only_unstarted_hosted_sessions(host, play_session):
    started_session = create_session(host, start_at=get_current_time())

    erase_session_data(host)

    assert (play_session.cancelled_at is not None, started_session.cancelled_at) == (True, None)


def test_erasure_gives_future_attendance_to_waitlist(host):
    play_session = create_session(host, capacity=2)
    attendee, waitlisted_user = create_attendee(play_session), create_attendee(play_session)

    erase_session_data(attendee)

    assert [attendance.user_id for attendance in play_session.attendees] == [host.id, waitlisted_user.id]


def test_erasure_keeps_past_attendance(host):
    play_session = create_session(host, start_at=get_current_time())
    attendee = create_attendee(play_session)

    erase_session_data(attendee)

    assert attendee.id in play_session.user_ids
