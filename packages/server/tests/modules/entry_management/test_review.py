import pytest

from featherline.modules.entries.models import EntryStatus
from tests.support.factories import EntryFactory, UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.organiser import OrganiserClient, create_draw_slots


@pytest.fixture
def organiser(client):
    return OrganiserClient(client)


def test_repeated_approval_notifies_the_member_once(organiser):
    user = UserFactory()
    entry = EntryFactory(category=organiser.create_category(), status=EntryStatus.PENDING_REVIEW, players=[user.player])

    statuses = [organiser.send_request("POST", f"/entries/{entry.id}/approve").json["status"] for _ in range(2)]

    assert (statuses, list_notification_kinds(user)) == (["approved", "approved"], ["entry_approved"])


def test_rejection_emails_the_reason(organiser, sent_emails):
    user = UserFactory()
    entry = EntryFactory(category=organiser.create_category(), players=[user.player])

    organiser.send_request("POST", f"/entries/{entry.id}/reject", {"reason": "Graded too high for this level"})

    [email] = sent_emails
    assert email.recipients == [user.email]
    assert "Graded too high for this level" in email.body


@pytest.mark.parametrize("status", [EntryStatus.PENDING_PARTNER, EntryStatus.WITHDRAWN])
def test_incomplete_or_withdrawn_entry_is_not_approved(organiser, status):
    entry = EntryFactory(category=organiser.create_category(), status=status)

    assert organiser.send_request("POST", f"/entries/{entry.id}/approve").status_code == 409


@pytest.mark.parametrize(("max_entries", "expected_status"), [(2, 200), (1, 409)])
def test_reversing_a_rejection_needs_capacity(organiser, max_entries, expected_status):
    category = EntryFactory(category=organiser.create_category(max_entries=max_entries)).category
    entry = EntryFactory(category=category, status=EntryStatus.REJECTED)

    assert organiser.send_request("POST", f"/entries/{entry.id}/approve").status_code == expected_status


def test_rejection_is_not_reversed_once_the_player_has_entered_again(organiser):
    entry = EntryFactory(category=organiser.create_category(), status=EntryStatus.REJECTED)
    EntryFactory(category=entry.category, players=[entry.members[0].player])

    assert organiser.send_request("POST", f"/entries/{entry.id}/approve").json["code"] == "already_entered"


def test_entry_in_a_published_draw_is_not_rejected(organiser):
    entry = EntryFactory(category=organiser.create_category())
    create_draw_slots(entry.category, [entry])

    assert organiser.send_request("POST", f"/entries/{entry.id}/reject").json["code"] == "draw_published"


def post_bulk_action(organiser, action, entries, **fields):
    body = {"entryIds": [entry.id for entry in entries], **fields}
    return organiser.send_request("POST", f"{organiser.event_path}/entries/{action}", body)


def test_bulk_approval_reports_the_entries_that_it_skipped(organiser):
    category = organiser.create_category()
    complete = EntryFactory(category=category, status=EntryStatus.PENDING_REVIEW)
    incomplete = EntryFactory(category=category, status=EntryStatus.PENDING_PARTNER)

    result = post_bulk_action(organiser, "approve", [complete, incomplete]).json

    assert (result["succeededCount"], complete.status) == (1, "approved")
    assert result["skipped"] == [{"entryId": str(incomplete.id), "message": "This entry is still waiting for a player"}]


def test_bulk_rejection_skips_entries_in_a_published_draw(organiser):
    entries = EntryFactory.create_batch(2, category=organiser.create_category())
    create_draw_slots(entries[0].category, entries[:1])

    post_bulk_action(organiser, "reject", entries)

    assert [entry.status for entry in entries] == ["approved", "rejected"]


def test_bulk_paid_mark_changes_only_the_listed_entries(organiser):
    entries = EntryFactory.create_batch(2, category=organiser.create_category())

    post_bulk_action(organiser, "paid", entries[:1], isPaid=True)

    assert [entry.is_paid for entry in entries] == [True, False]


def test_bulk_action_refuses_an_entry_of_another_event(organiser):
    entry = EntryFactory()

    assert (post_bulk_action(organiser, "reject", [entry]).status_code, entry.status) == (422, "approved")
