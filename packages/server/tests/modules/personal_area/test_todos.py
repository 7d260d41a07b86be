import pytest

from featherline.modules.entries.models import EntryStatus
from featherline.modules.events.models import EventStatus
from tests.support.factories import UserFactory
from tests.support.registration import FORM_DATA, create_submitted_entry, post_answer


@pytest.fixture
def user(app):
    return UserFactory()


def list_todos(client, user):
    return [(todo["kind"], todo["needsAction"]) for todo in client.get("/me/todos", user=user).json["items"]]


def test_open_invite_needs_only_the_invitee(client, user):
    invitee = UserFactory()
    create_submitted_entry(user, invitee)

    assert list_todos(client, user) == [("invite_sent", False)]
    assert list_todos(client, invitee) == [("invite_received", True)]


def test_declined_invite_asks_the_captain_to_pick_another_player(client, user):
    invite = create_submitted_entry(user, UserFactory()).invites[0]

    post_answer(client, invite, "decline")

    assert (list_todos(client, user), list_todos(client, invite.invitee)) == ([("pick_player", True)], [])


def test_expiry_changes_todos_before_the_periodic_task_runs(client, user, time_machine):
    invite = create_submitted_entry(user, UserFactory()).invites[0]
    time_machine.move_to(invite.expires_at)

    [todo] = client.get("/me/todos", user=user).json["items"]

    assert (todo["kind"], todo["invite"]["status"]) == ("pick_player", "expired")
    assert list_todos(client, invite.invitee) == []


def test_partner_leaving_asks_the_captain_to_pick_another_player(client, user):
    partner = UserFactory()
    entry = create_submitted_entry(user, partner, accepted_by=[partner])

    client.post(f"/entries/{entry.id}/leave", user=partner)

    assert list_todos(client, user) == [("pick_player", True)]


def test_invite_is_no_todo_after_registration_closes(client, user):
    create_submitted_entry(UserFactory(), user).category.event.status = EventStatus.REGISTRATION_CLOSED

    assert list_todos(client, user) == []


def test_missing_field_is_a_todo_until_it_is_filled(client, user):
    entry = create_submitted_entry(user, formData=FORM_DATA | {"phone": "", "club": ""})
    assert list_todos(client, user) == [("missing_fields", True), ("awaiting_review", False)]

    client.patch(f"/entries/{entry.id}", user=user, json={"formData": {"phone": "07700 900456"}})

    assert list_todos(client, user) == [("awaiting_review", False)]


@pytest.mark.parametrize("status", [EntryStatus.APPROVED, EntryStatus.REJECTED, EntryStatus.WITHDRAWN])
def test_decided_entry_has_no_todos(client, user, status):
    create_submitted_entry(user).set_status(status)

    assert list_todos(client, user) == []


def test_finished_event_has_no_todos(client, user):
    create_submitted_entry(user).category.event.status = EventStatus.FINISHED

    assert list_todos(client, user) == []


def test_pages_cover_every_todo_and_count_all_actions(client, user):
    entries = [create_submitted_entry(UserFactory(), user) for _ in range(3)]

    first_page = client.get("/me/todos?limit=2", user=user).json
    last_page = client.get(f"/me/todos?limit=2&cursor={first_page['nextCursor']}", user=user).json

    todos = first_page["items"] + last_page["items"]
    assert [todo["entryId"] for todo in todos] == [str(entry.id) for entry in entries]
    assert (last_page["actionCount"], last_page["nextCursor"]) == (3, None)
