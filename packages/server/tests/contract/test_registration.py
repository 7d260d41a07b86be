from datetime import datetime, timedelta

import pytest

from tests.contract.deployment import build_email_address, pick_fields

FORM_DATA = {"name": "Mina Park", "gender": "f", "birthYear": 1991, "phone": "+44 7700 900123", "club": "Riverside"}


def submit_entry(user, category, *invitees, form_data=FORM_DATA):
    body = {"formData": form_data, "invitees": invitees}
    return user.send_request("POST", f"/categories/{category['id']}/entries", body)


@pytest.fixture
def doubles_entry(tournament, user, other_user):
    return submit_entry(user, tournament.create_category(discipline="XD"), {"playerId": other_user.player_id}).json()


@pytest.fixture
def invite(doubles_entry, other_user):
    return other_user.list_items("/me/invites")[0]


def test_entry_has_the_fields_of_the_data_model(tournament, user):
    category = tournament.create_category()

    entry = submit_entry(user, category).json()

    expected_entry = {"categoryId": category["id"], "playerIds": [user.player_id], "submittedBy": user.id}
    expected_entry |= {"formData": FORM_DATA, "status": "pending_review"}
    assert pick_fields(entry, expected_entry) == expected_entry
    assert user.list_ids("/me/entries") == [entry["id"]]


def test_invite_has_the_fields_of_the_data_model(doubles_entry, invite, other_user):
    expected_invite = {"entryId": doubles_entry["id"], "inviteeUserId": other_user.id, "status": "sent"}
    lifetime = datetime.fromisoformat(invite["expiresAt"]) - datetime.fromisoformat(doubles_entry["createdAt"])

    assert pick_fields(invite, expected_invite) == expected_invite
    assert round(lifetime / timedelta(hours=1)) == 72


def test_unanswered_invite_is_a_todo_for_both_players(doubles_entry, user, other_user):
    entry_ids = [todo["entryId"] for player in (user, other_user) for todo in player.list_items("/me/todos")]

    assert (doubles_entry["status"], entry_ids) == ("pending_partner", [doubles_entry["id"]] * 2)


@pytest.mark.parametrize(
    ("answer", "body", "expected_status"),
    [
        ("accept", None, "pending_review"),
        ("accept", {}, "pending_review"),
        ("accept", {"formData": FORM_DATA}, "pending_review"),
        ("decline", None, "pending_partner"),
        ("decline", {"formData": FORM_DATA}, "pending_partner"),
    ],
)
def test_answer_returns_the_entry(invite, other_user, answer, body, expected_status):
    entry = other_user.call_route("POST", f"/invites/{invite['id']}/{answer}", body)

    assert (entry["id"], entry["status"]) == (invite["entryId"], expected_status)


def test_answer_reaches_the_inviters_room(invite, user, other_user, subscribe_to_room):
    socket = subscribe_to_room(user, f"user:{user.id}")

    other_user.call_route("POST", f"/invites/{invite['id']}/accept")

    expected_update = {"inviteId": invite["id"], "entryId": invite["entryId"], "status": "accepted"}
    assert socket.wait_for_event("notification:new")["kind"] == "invite_accepted"
    assert socket.payload_queues["invite:update"].queue[-1] == expected_update


def test_email_invite_waits_for_the_first_sign_in(deployment, tournament, user):
    address = build_email_address()
    entry = submit_entry(user, tournament.create_category(discipline="WD"), {"email": address}).json()

    assert [invite["entryId"] for invite in deployment.sign_in(address).list_items("/me/invites")] == [entry["id"]]


def test_players_invite_cannot_be_accepted_after_registration_closes(tournament, invite, other_user):
    tournament.set_status("registration_closed")

    assert other_user.send_request("POST", f"/invites/{invite['id']}/accept").status_code == 409


def test_organisers_invite_can_be_accepted_after_registration_closes(tournament, user):
    tournament.set_status("registration_closed")
    entry = tournament.add_entry(tournament.create_category(), [{"playerId": user.player_id}])

    accepted_entry = user.call_route("POST", f"/invites/{user.list_ids('/me/invites')[0]}/accept")

    assert (entry["status"], entry["playerIds"]) == ("pending_partner", [])
    assert (accepted_entry["status"], accepted_entry["playerIds"]) == ("approved", [user.player_id])


def test_full_category_returns_409_and_creates_no_entry(tournament, user):
    category = tournament.create_category(maxEntries=1)
    tournament.add_entries(category, 1)

    response = submit_entry(user, category)

    assert (response.status_code, response.json()["message"]) == (409, "Category full")
    assert user.list_items("/me/entries") == []


def test_invalid_form_returns_a_message_per_field_path(tournament, user):
    response = submit_entry(user, tournament.create_category(), form_data=FORM_DATA | {"name": "", "birthYear": 91})

    assert (response.status_code, set(response.json()["fields"])) == (422, {"formData.name", "formData.birthYear"})


@pytest.mark.parametrize("body", [None, {"reason": "As agreed"}])
@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "approved"), ("reject", "rejected"), ("withdraw", "withdrawn")]
)
def test_review_returns_the_entry(tournament, user, action, expected_status, body):
    entry = submit_entry(user, tournament.create_category()).json()

    reviewed_entry = tournament.organiser.call_route("POST", f"/organiser/entries/{entry['id']}/{action}", body)

    assert (reviewed_entry["id"], reviewed_entry["status"]) == (entry["id"], expected_status)
