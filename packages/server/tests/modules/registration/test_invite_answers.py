from datetime import timedelta

import pytest

from featherline.core.database import commit_transaction, db
from featherline.modules.accounts.service import get_or_create_user
from featherline.modules.entries.invites import create_invite
from featherline.modules.entries.models import Entry, EntryStatus, InviteStatus
from featherline.modules.events.models import EventStatus
from featherline.modules.registration.tasks import expire_invites
from tests.support.factories import CategoryFactory, UserFactory, create_staff_user
from tests.support.notifications import list_notification_kinds
from tests.support.registration import FORM_DATA, create_submitted_entry, post_answer, post_entry


@pytest.fixture
def invite(app):
    entry = create_submitted_entry(UserFactory(), UserFactory(display_name="Theo Marsh", birth_year=1987))
    commit_transaction()
    return entry.invites[0]


@pytest.fixture
def organiser_invite(app):
    category = CategoryFactory(event__status=EventStatus.REGISTRATION_CLOSED)
    organiser, invitee = create_staff_user(category.event), UserFactory()
    entry = Entry(event_id=category.event_id, category=category, status=EntryStatus.PENDING_PARTNER)
    entry.is_preapproved = True
    db.session.add(entry)
    db.session.flush()
    return create_invite(entry, organiser, invitee, is_from_organiser=True)


def create_email_invite(email):
    category = CategoryFactory(discipline="XD")
    return create_submitted_entry(UserFactory(), category=category, invitees=[{"email": email}]).invites[0]


def test_invite_notifies_and_emails_the_invitee(client, sent_emails):
    invitee = UserFactory()

    post_entry(client, CategoryFactory(discipline="XD"), UserFactory(), invitee)

    assert list_notification_kinds(invitee) == ["invite_received"]
    assert [message.recipients for message in sent_emails] == [[invitee.email]]


def test_accepting_moves_a_doubles_entry_to_pending_review(client, invite):
    entry = post_answer(client, invite, "accept").json

    assert entry["status"] == "pending_review"
    assert entry["playerIds"] == [str(invite.inviter.player_id), str(invite.invitee.player_id)]


def test_team_stays_pending_partner_until_every_invite_is_accepted(client):
    entry = create_submitted_entry(*UserFactory.create_batch(4))

    statuses = [post_answer(client, invite, "accept").json["status"] for invite in entry.invites]

    assert statuses == ["pending_partner", "pending_partner", "pending_review"]


def test_declining_leaves_the_entry_pending_partner(client, invite):
    entry = post_answer(client, invite, "decline").json

    assert (entry["status"], entry["invites"][0]["status"]) == ("pending_partner", "declined")


@pytest.mark.parametrize(("answer", "expected_status"), [("accept", "accepted"), ("decline", "declined")])
def test_answer_is_emitted_to_both_players(client, invite, socket_events, answer, expected_status):
    post_answer(client, invite, answer)

    [event] = [event for event in socket_events if event.name == "invite:update"]
    assert event.payload == {"inviteId": str(invite.id), "entryId": str(invite.entry_id), "status": expected_status}
    assert set(event.rooms) == {f"user:{invite.inviter_user_id}", f"user:{invite.invitee_user_id}"}


@pytest.mark.parametrize(("answer", "expected_kind"), [("accept", "invite_accepted"), ("decline", "invite_declined")])
def test_repeated_answer_notifies_the_inviter_once(client, invite, answer, expected_kind):
    status_codes = [post_answer(client, invite, answer).status_code for _ in range(2)]

    assert (status_codes, list_notification_kinds(invite.inviter)) == ([200, 200], [expected_kind])


@pytest.mark.parametrize(("first_answer", "second_answer"), [("accept", "decline"), ("decline", "accept")])
def test_answer_cannot_be_changed(client, invite, first_answer, second_answer):
    post_answer(client, invite, first_answer)

    assert post_answer(client, invite, second_answer).status_code == 409


def test_only_the_invitee_can_answer(client, invite):
    assert client.post(f"/invites/{invite.id}/accept", user=invite.inviter).status_code == 404


def test_profile_supplies_the_fields_that_the_answer_omits(client, invite):
    form_data = post_answer(client, invite, "accept", formData={"gender": "m"}).json["formData"]

    assert form_data == {"name": "Theo Marsh", "gender": "m", "birthYear": 1987, "phone": None, "club": None}


def test_member_never_sees_another_members_form(client, invite):
    response = post_answer(client, invite, "accept")

    assert response.json["members"][0]["formData"] is None
    assert FORM_DATA["phone"] not in response.text


def test_accepting_while_in_another_entry_returns_409_naming_it(client, invite):
    category, partner = invite.entry.category, UserFactory(display_name="Lena Vogt")
    create_submitted_entry(invite.invitee, partner, category=category, accepted_by=[partner])

    response = post_answer(client, invite, "accept")

    assert response.status_code == 409
    assert response.json["message"] == f"You’re already entered in {category.name} with Lena Vogt"


@pytest.mark.parametrize(("age_minutes", "expected_status_code"), [(72 * 60 - 1, 200), (72 * 60, 409)])
def test_invite_expires_by_the_clock(client, invite, time_machine, age_minutes, expected_status_code):
    time_machine.move_to(invite.created_at + timedelta(minutes=age_minutes))

    assert post_answer(client, invite, "accept").status_code == expected_status_code


def test_periodic_task_expires_overdue_invites_and_notifies_once(invite, time_machine):
    time_machine.move_to(invite.expires_at)
    recent_invite = create_submitted_entry(*UserFactory.create_batch(2)).invites[0]
    commit_transaction()

    expire_invites()
    expire_invites()

    assert (invite.status, recent_invite.status) == (InviteStatus.EXPIRED, InviteStatus.SENT)
    assert list_notification_kinds(invite.inviter) == ["invite_expired"]


def test_invite_cannot_be_accepted_after_registration_closes(client, invite):
    invite.entry.category.event.status = EventStatus.REGISTRATION_CLOSED

    assert post_answer(client, invite, "accept").json["code"] == "registration_closed"


def test_email_invite_waits_for_the_first_sign_in(client):
    invite = create_email_invite("New.Player@example.com")

    response = client.get("/me/invites", user=get_or_create_user("new.player@example.com"))

    assert [item["id"] for item in response.json["items"]] == [str(invite.id)]


@pytest.mark.parametrize("path", ["/me/entries", "/me/todos", "/me/notifications"])
def test_declined_email_invite_does_not_reveal_the_account(client, path):
    invitee = UserFactory(display_name="Hidden Name")
    invite = create_email_invite(invitee.email)
    post_answer(client, invite, "decline")

    response = client.get(path, user=invite.inviter)

    assert len(response.json["items"]) == 1
    assert [value for value in ("Hidden Name", invitee.id, invitee.player_id) if str(value) in response.text] == []


def test_invite_address_is_shown_only_to_the_inviter(client):
    captain, teammate = UserFactory.create_batch(2)
    invitees = [{"email": "third@example.com"}, {"playerId": teammate.player_id}]
    entry = create_submitted_entry(captain, category=CategoryFactory(discipline="3v3"), invitees=invitees)

    responses = [client.get(f"/entries/{entry.id}", user=user) for user in (captain, teammate)]

    assert [response.json["invites"][0]["email"] for response in responses] == ["third@example.com", None]


@pytest.mark.parametrize(("answer", "expected_status"), [("accept", "approved"), ("decline", "withdrawn")])
def test_answer_decides_a_singles_entry_that_the_organiser_added(client, organiser_invite, answer, expected_status):
    assert post_answer(client, organiser_invite, answer).json["status"] == expected_status
