import pytest

from tests.contract.deployment import build_email_address, pick_fields
from tests.support.media import encode_image

USER_FIELDS = "id authUid displayName avatarUrl gender birthYear phone clubId deletedAt createdAt playerId"


@pytest.mark.parametrize("path", ["/health", "/health/ready"])
def test_health_route_returns_200(guest, path):
    assert guest.send_request("GET", path).status_code == 200


def test_code_response_is_the_same_for_known_and_unknown_addresses(guest, user):
    addresses = (user.profile["email"], build_email_address())

    known, unknown = (guest.call_route("POST", "/auth/code", {"email": address}) for address in addresses)

    assert known == unknown


def test_five_wrong_codes_lock_the_address(deployment, guest):
    address = build_email_address()
    code = deployment.request_code(address)
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"

    bodies = [{"email": address, "code": attempt} for attempt in [wrong_code] * 5 + [code]]
    responses = [guest.send_request("POST", "/auth/verify", body) for body in bodies]

    assert [response.status_code for response in responses] == [400] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 15 * 60


def test_user_has_the_fields_of_the_data_model(user):
    assert set(USER_FIELDS.split()) <= set(user.call_route("GET", "/me"))


def test_profile_update_returns_the_user(user):
    fields = {"displayName": "Mina Lee", "gender": "f", "birthYear": 1991, "phone": "+44 7700 900123"}

    assert pick_fields(user.call_route("PATCH", "/me", fields), fields) == fields


def test_player_has_the_fields_of_the_data_model(guest, user):
    expected_player = {"id": user.player_id, "userId": user.id, "source": "platform", "name": "Mina Park"}
    expected_player |= {"externalId": None, "nationality": None, "bioText": None, "anonymised": False}

    assert pick_fields(guest.call_route("GET", f"/players/{user.player_id}"), expected_player) == expected_player
    assert user.player_id in guest.list_ids("/players", query="park mina")


@pytest.mark.parametrize("path", ["/me/entries", "/me/invites", "/me/todos", "/me/matches", "/feed"])
def test_personal_list_needs_a_token_and_starts_empty(guest, user, path):
    assert (guest.get_error("GET", path), user.list_items(path)) == ((401, "Sign in to continue"), [])


def test_uploaded_photo_is_served_at_its_url(guest, user):
    url = user.call_route("POST", "/media", files={"file": ("photo.png", encode_image(image_format="PNG"))})["url"]

    assert guest.send_request("GET", url).headers["Content-Type"] == "image/jpeg"


def test_deletion_anonymises_the_player_and_frees_the_address(deployment, guest, user):
    user.call_route("DELETE", "/me")

    player = guest.call_route("GET", f"/players/{user.player_id}")
    assert (player["name"], player["anonymised"]) == ("Anonymous player", True)
    assert user.send_request("GET", "/me").status_code == 401
    assert deployment.sign_in(user.profile["email"]).player_id != user.player_id
