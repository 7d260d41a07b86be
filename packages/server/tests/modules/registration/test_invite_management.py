import pytest

from featherline.modules.entries.models import EntryStatus
from featherline.modules.events.models import EventStatus
from tests.support.factories import UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.registration import create_submitted_entry, post_answer


@pytest.fixture
def captain(app):
    return UserFactory()


@pytest.fixture
def entry(captain):
    return create_submitted_entry(captain, UserFactory())


def post_invite(client, entry, user, invitee):
    return client.post(f"/entries/{entry.id}/invites", user=user, json={"invitees": [{"playerId": invitee.player_id}]})


def list_invites(response):
    return [(invite["inviteeUserId"], invite["status"]) for invite in response.json["invites"]]


def test_new_invite_replaces_a_declined_one(client, entry, captain):
    post_answer(client, entry.invites[0], "decline")
    replacement = UserFactory()

    assert list_invites(post_invite(client, entry, captain, replacement)) == [(str(replacement.id), "sent")]


def test_expired_invite_can_be_sent_again(client, entry, captain, time_machine):
    invitee = entry.invites[0].invitee
    time_machine.move_to(entry.invites[0].expires_at)

    assert list_invites(post_invite(client, entry, captain, invitee)) == [(str(invitee.id), "sent")]


def test_doubles_entry_has_one_open_invite_at_a_time(client, entry, captain):
    assert post_invite(client, entry, captain, UserFactory()).status_code == 422


def test_inviting_requires_open_registration(client, entry, captain):
    post_answer(client, entry.invites[0], "decline")
    entry.category.event.status = EventStatus.REGISTRATION_CLOSED

    assert post_invite(client, entry, captain, UserFactory()).json["code"] == "registration_closed"


def test_players_own_choice_of_partner_needs_review(client, entry, captain):
    entry.is_preapproved = True
    post_answer(client, entry.invites[0], "decline")
    post_invite(client, entry, captain, UserFactory())

    assert post_answer(client, entry.invites[0], "accept").json["status"] == "pending_review"


def test_approved_team_takes_no_invites(client, captain):
    teammates = UserFactory.create_batch(2)
    entry = create_submitted_entry(captain, *teammates, accepted_by=teammates)
    entry.set_status(EntryStatus.APPROVED)

    assert post_invite(client, entry, captain, UserFactory()).json["code"] == "entry_approved"


def test_only_the_captain_can_invite(client, captain):
    teammates = UserFactory.create_batch(2)
    entry = create_submitted_entry(captain, *teammates, accepted_by=teammates)

    assert post_invite(client, entry, teammates[0], UserFactory()).status_code == 403


def test_cancelled_invite_is_removed_for_the_invitee(client, entry, captain):
    invite_id, invitee = entry.invites[0].id, entry.invites[0].invitee

    response = client.delete(f"/entries/{entry.id}/invites/{invite_id}", user=captain)

    assert (response.json["status"], response.json["invites"]) == ("pending_partner", [])
    assert client.post(f"/invites/{invite_id}/accept", user=invitee).status_code == 404
    assert list_notification_kinds(invitee) == []


def test_accepted_invite_cannot_be_cancelled(client, entry, captain):
    post_answer(client, entry.invites[0], "accept")

    assert client.delete(f"/entries/{entry.id}/invites/{entry.invites[0].id}", user=captain).status_code == 409


def test_team_with_three_members_can_drop_its_open_invites(client, captain):
    teammates = UserFactory.create_batch(4)
    entry = create_submitted_entry(captain, *teammates, accepted_by=teammates[:2])

    response = client.delete(f"/entries/{entry.id}/invites", user=captain)

    assert (response.json["status"], len(response.json["playerIds"])) == ("pending_review", 3)


def test_team_with_two_members_cannot_drop_its_open_invites(client, captain):
    teammates = UserFactory.create_batch(3)
    entry = create_submitted_entry(captain, *teammates, accepted_by=teammates[:1])

    response = client.delete(f"/entries/{entry.id}/invites", user=captain)

    assert (response.status_code, response.json["message"]) == (409, "This entry needs at least 3 players")
