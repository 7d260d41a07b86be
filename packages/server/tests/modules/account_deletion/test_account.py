import re

import pytest
from flask_jwt_extended import decode_token

from featherline.core.realtime import socketio
from featherline.modules.accounts.tokens import issue_token
from featherline.modules.clubs.service import set_logo
from featherline.modules.entries.models import EntryMember
from tests.support.client import build_auth_headers
from tests.support.clubs import create_club, create_member
from tests.support.factories import CategoryFactory, MatchFactory, UserFactory
from tests.support.media import create_upload_url
from tests.support.registration import build_entry_body
from tests.support.storage_scan import count_rows


def test_signing_in_again_creates_a_fresh_profile(client, sent_emails):
    user = UserFactory(email="mina@example.com", is_platform_admin=True)
    client.delete("/me", user=user)

    client.post("/auth/code", json={"email": "mina@example.com"})
    code = re.search(r"\d{6}", sent_emails[-1].body)[0]
    profile = client.post("/auth/verify", json={"email": "mina@example.com", "code": code}).json["user"]

    assert profile["playerId"] != str(user.player_id)
    assert (profile["displayName"], profile["isPlatformAdmin"]) == (None, False)


def test_deletion_revokes_the_tokens_of_other_devices(client):
    user = UserFactory()
    other_device_headers = build_auth_headers(user)

    assert client.delete("/me", user=user).status_code == 204
    assert client.get("/me", headers=other_device_headers).status_code == 401


def test_token_issued_after_the_deletion_returns_401(client):
    user = UserFactory()
    client.delete("/me", user=user)

    assert client.get("/me", user=user).status_code == 401


def test_deletion_disconnects_the_users_sockets(client, monkeypatch):
    closed_rooms = []
    monkeypatch.setattr(socketio, "close_room", closed_rooms.append)
    user = UserFactory()
    token_id = decode_token(issue_token(user))["jti"]

    client.delete("/me", user=user)

    assert f"token:{token_id}" in closed_rooms


def test_two_anonymised_players_stay_distinct(client):
    users = UserFactory.create_batch(2)
    match = MatchFactory(finished=True, sides=[[user.player] for user in users])

    for user in users:
        client.delete("/me", user=user)

    response = client.get(f"/matches/{match.id}")
    players = [(player["id"], player["name"]) for player in response.json["sideA"] + response.json["sideB"]]
    assert players == [(str(user.player_id), "Anonymous player") for user in users]


def test_anonymised_player_is_not_in_search(client):
    client.delete("/me", user=UserFactory())

    assert client.get("/players?query=anonymous").json["items"] == []


def test_club_keeps_its_logo_and_gets_a_new_admin(client):
    user = UserFactory()
    club = create_club(user)
    set_logo(club, user, create_upload_url(user))
    member = create_member(club)

    client.delete("/me", user=user)

    response = client.get(f"/clubs/{club.id}")
    assert (response.json["adminIds"], response.json["memberCount"]) == ([str(member.id)], 1)
    assert client.get(response.json["logoUrl"]).status_code == 200


def test_concurrent_deletions_delete_once(client):
    responses = client.send_concurrently([("DELETE", "/me", UserFactory(), None)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 401, 401]


@pytest.mark.parametrize("deletion_index", [0, 4, 8])
def test_concurrent_writes_restore_no_personal_data(client, deletion_index):
    user = UserFactory()
    requests = [
        request
        for category in CategoryFactory.create_batch(4)
        for request in (
            ("POST", f"/categories/{category.id}/entries", user, build_entry_body()),
            ("PATCH", "/me", user, {"phone": "+44 7700 900987"}),
        )
    ]
    requests.insert(deletion_index, ("DELETE", "/me", user, None))

    responses = client.send_concurrently(requests)

    assert responses.pop(deletion_index).status_code == 204
    assert {response.status_code for response in responses} <= {200, 201, 401}
    assert (user.phone, user.display_name, user.player.name) == (None, None, "Anonymous player")
    assert count_rows(EntryMember.is_active | (EntryMember.form_data != {})) == 0
