from uuid import uuid4

import pytest

from featherline.modules.play_sessions.attendance import add_guest
from featherline.modules.players.models import Source
from tests.support.clubs import create_club
from tests.support.factories import PlayerFactory, UserFactory
from tests.support.moderation import build_flag_body, create_photo_report, flag_subject
from tests.support.play_sessions import create_session

LIST_PATH = "/admin/flagged-subjects"


def flag_one_subject_of_each_type():
    host = UserFactory(display_name="Mina Park")
    play_session = create_session(host, feeNote="£6")
    add_guest(play_session.id, "Guest Gus")
    for subject in (create_photo_report(play_session), play_session, create_club(host), host.player):
        flag_subject(subject)


def test_admin_sees_the_content_of_each_subject_oldest_first(client, admin):
    flag_one_subject_of_each_type()

    items = client.get(LIST_PATH, user=admin).json["items"]

    assert [(item["subjectType"], item["title"], item["paragraphs"], len(item["imageUrls"])) for item in items] == [
        ("report", "By Mina Park", ["Good games"], 1),
        ("session", "After-work doubles", ["Hosted by Mina Park", "North Hall", "£6", "Guest: Guest Gus"], 0),
        ("club", "Riverside Smash", ["Bristol"], 0),
        ("player", "Mina Park", ["Riverside Smash"], 0),
    ]


def test_repeated_flag_replaces_the_reason_and_note(client, admin):
    club, reporter = create_club(), UserFactory(display_name="Theo Marsh")
    flag_subject(club, reporter)

    client.post("/flags", user=reporter, json=build_flag_body(club, reason="other", note="Not a club"))

    [flag] = client.get(LIST_PATH, user=admin).json["items"][0]["latestFlags"]
    assert (flag["reporterName"], flag["reason"], flag["note"]) == ("Theo Marsh", "other", "Not a club")


def test_subject_counts_all_flags_and_lists_the_latest_ten(client, admin):
    club = create_club()
    for index in range(11):
        flag_subject(club, note=str(index))

    [item] = client.get(LIST_PATH, user=admin).json["items"]

    assert item["flagCount"] == 11
    assert [int(flag["note"]) for flag in item["latestFlags"]] == list(range(10, 0, -1))


def test_list_continues_from_its_cursor(client, admin):
    flag_one_subject_of_each_type()
    cursor = client.get(f"{LIST_PATH}?limit=3", user=admin).json["nextCursor"]

    page = client.get(LIST_PATH, query_string={"cursor": cursor}, user=admin).json

    assert ([item["subjectType"] for item in page["items"]], page["nextCursor"]) == (["player"], None)


def test_list_uses_a_fixed_number_of_queries(client, admin, record_queries):
    query_counts = []
    for _ in range(2):
        flag_one_subject_of_each_type()
        client.get("/health")
        with record_queries() as statements:
            client.get(LIST_PATH, user=admin)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({"subjectType": "session"}, 404), ({"reason": "boring"}, 422), ({"note": "x" * 1001}, 422), ({}, 204)],
)
def test_flag_fields_are_validated(client, fields, expected_status):
    response = client.post("/flags", user=UserFactory(), json=build_flag_body(create_club(), **fields))

    assert response.status_code == expected_status


@pytest.mark.parametrize("attributes", [{"source": Source.BWF}, {"anonymised": True}])
def test_bwf_or_anonymised_player_cannot_be_flagged(client, attributes):
    response = client.post("/flags", user=UserFactory(), json=build_flag_body(PlayerFactory(**attributes)))

    assert (response.status_code, response.json["code"]) == (409, "not_flaggable")


def test_flag_past_the_hourly_limit_returns_429(client):
    user, body = UserFactory(), build_flag_body(PlayerFactory())

    statuses = [client.post("/flags", user=user, json=body).status_code for _ in range(21)]

    assert statuses == [204] * 20 + [429]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", LIST_PATH),
        ("POST", LIST_PATH + "/{id}/dismiss"),
        ("POST", LIST_PATH + "/{id}/remove"),
        ("GET", "/admin/ownerless-events"),
        ("PUT", "/admin/events/{id}/owner"),
    ],
)
def test_admin_routes_return_403_to_other_users(client, method, path):
    assert client.open(path.format(id=uuid4()), method=method, user=UserFactory()).status_code == 403
