import pytest

from featherline.modules.entries.models import EntryStatus
from tests.support.factories import UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.registration import FORM_DATA, create_submitted_entry, post_entry, publish_empty_draw


@pytest.fixture
def submitter(app):
    return UserFactory()


@pytest.fixture
def partner(app):
    return UserFactory()


@pytest.fixture
def entry(submitter, partner):
    return create_submitted_entry(submitter, partner, accepted_by=[partner])


def list_allowed_actions(client, entry, user):
    detail = client.get(f"/entries/{entry.id}", user=user).json
    return {name for name, value in detail.items() if name.startswith("can") and value}


def test_entry_is_not_visible_to_other_users(client, entry):
    assert client.get(f"/entries/{entry.id}", user=UserFactory()).status_code == 404


def test_detail_lists_each_members_actions(client, entry, submitter, partner):
    assert list_allowed_actions(client, entry, submitter) == {"canEdit", "canWithdraw", "canCancelInvites"}
    assert list_allowed_actions(client, entry, partner) == {"canEdit", "canLeave"}


def test_detail_allows_only_editing_after_the_draw(client, entry, submitter):
    publish_empty_draw(entry.category)

    assert list_allowed_actions(client, entry, submitter) == {"canEdit"}


def test_editing_changes_only_the_fields_sent(client, entry, submitter):
    changes = {"phone": "07700 900456", "club": None}

    response = client.patch(f"/entries/{entry.id}", user=submitter, json={"formData": changes})

    assert response.json["formData"] == FORM_DATA | changes


def test_invitee_cannot_edit_before_accepting(client, submitter, partner):
    entry = create_submitted_entry(submitter, partner)

    assert client.patch(f"/entries/{entry.id}", user=partner, json={"formData": FORM_DATA}).status_code == 403


def test_withdrawing_notifies_and_frees_the_partner(client, entry, submitter, partner):
    response = client.post(f"/entries/{entry.id}/withdraw", user=submitter)

    assert (response.json["status"], list_notification_kinds(partner)[-1]) == ("withdrawn", "entry_withdrawn")
    assert post_entry(client, entry.category, partner, UserFactory()).status_code == 201


def test_withdrawing_removes_open_invites(client, submitter, partner):
    entry = create_submitted_entry(submitter, partner)

    client.post(f"/entries/{entry.id}/withdraw", user=submitter)

    assert client.get("/me/invites", user=partner).json["items"] == []


def test_only_the_submitter_can_withdraw(client, entry, partner):
    assert client.post(f"/entries/{entry.id}/withdraw", user=partner).status_code == 403


def test_submitter_cannot_leave(client, entry, submitter):
    assert client.post(f"/entries/{entry.id}/leave", user=submitter).status_code == 409


@pytest.mark.parametrize(("teammate_count", "expected_status"), [(1, "pending_partner"), (3, "approved")])
def test_only_an_entry_left_short_returns_to_pending_partner(client, submitter, teammate_count, expected_status):
    teammates = UserFactory.create_batch(teammate_count)
    entry = create_submitted_entry(submitter, *teammates, accepted_by=teammates)
    entry.set_status(EntryStatus.APPROVED)

    client.post(f"/entries/{entry.id}/leave", user=teammates[0])

    assert (entry.status, len(entry.members)) == (expected_status, teammate_count)
    assert list_notification_kinds(submitter)[-1] == "entry_member_left"


def test_published_draw_prevents_withdrawing_and_leaving(client, entry, submitter, partner):
    publish_empty_draw(entry.category)

    assert client.post(f"/entries/{entry.id}/withdraw", user=submitter).json["code"] == "draw_published"
    assert client.post(f"/entries/{entry.id}/leave", user=partner).json["code"] == "draw_published"
