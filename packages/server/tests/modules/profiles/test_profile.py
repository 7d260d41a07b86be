import pytest

from tests.support.factories import EntryFactory, MatchFactory, PlayerFactory, UserFactory
from tests.support.media import create_upload_url


def test_profile_has_the_account_and_player_ids(client):
    user = UserFactory()

    profile = client.get("/me", user=user).json

    assert (profile["email"], profile["playerId"], profile["clubId"]) == (user.email, str(user.player_id), None)


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_profile_requires_sign_in(client, method):
    assert client.open("/me", method=method).status_code == 401


def test_update_stores_every_field(client):
    user = UserFactory()
    changes = {"displayName": "Mina Park", "gender": "f", "birthYear": 1991, "phone": "+44 7700 900123"}

    client.patch("/me", user=user, json=changes)

    assert client.get("/me", user=user).json.items() >= changes.items()


def test_null_clears_only_an_optional_field(client):
    user = UserFactory(display_name="Mina Park", birth_year=1991, phone="07700 900123")

    profile = client.patch("/me", user=user, json={"displayName": None, "phone": None}).json

    assert (profile["displayName"], profile["birthYear"], profile["phone"]) == ("Mina Park", 1991, None)


def test_each_invalid_field_has_a_message(client):
    changes = {"displayName": " ", "gender": "x", "birthYear": 3000, "phone": "12"}

    response = client.patch("/me", user=UserFactory(), json=changes)

    assert (response.status_code, set(response.json["fields"])) == (422, set(changes))


@pytest.mark.parametrize(("profile_field", "player_field"), [("displayName", "name"), ("avatarUrl", "avatarUrl")])
def test_public_field_changes_in_cached_event_responses(client, profile_field, player_field):
    user = UserFactory()
    entry = EntryFactory(players=[user.player])
    MatchFactory(category=entry.category, sides=([user.player], [PlayerFactory()]))
    value = {"displayName": "Mina Park", "avatarUrl": create_upload_url(user)}[profile_field]
    client.get(f"/events/{entry.event_id}/matches")

    client.patch("/me", user=user, json={profile_field: value})

    assert client.get(f"/events/{entry.event_id}/matches").json["items"][0]["sideA"][0][player_field] == value


def test_avatar_must_be_the_users_own_upload(client):
    response = client.patch("/me", user=UserFactory(), json={"avatarUrl": create_upload_url(UserFactory())})

    assert (response.status_code, list(response.json["fields"])) == (422, ["avatarUrl"])


def test_omitted_avatar_is_kept(client):
    user = UserFactory()
    url = create_upload_url(user)
    client.patch("/me", user=user, json={"avatarUrl": url})

    assert client.patch("/me", user=user, json={"gender": "f"}).json["avatarUrl"] == url


def test_null_removes_the_avatar_and_its_file(client):
    user = UserFactory()
    url = create_upload_url(user)
    client.patch("/me", user=user, json={"avatarUrl": url})

    profile = client.patch("/me", user=user, json={"avatarUrl": None}).json

    assert (profile["avatarUrl"], client.get(url).status_code) == (None, 404)
