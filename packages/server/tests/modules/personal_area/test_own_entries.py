import pytest

from featherline.modules.entries.models import EntryStatus
from tests.support.factories import EntryFactory, UserFactory
from tests.support.registration import create_submitted_entry


def test_entries_are_listed_least_complete_first_across_pages(client):
    user = UserFactory()
    for status in ("pending_review", "rejected", "pending_partner", "approved"):
        EntryFactory(status=EntryStatus(status), players=[user.player])
    EntryFactory()

    first_page = client.get("/me/entries?limit=2", user=user).json
    last_page = client.get(f"/me/entries?cursor={first_page['nextCursor']}", user=user).json

    statuses = [entry["status"] for entry in first_page["items"] + last_page["items"]]
    assert (statuses, first_page["totalCount"]) == (["pending_partner", "pending_review", "approved", "rejected"], 4)


def test_entries_can_be_filtered_by_event(client):
    user = UserFactory()
    entry, _ = EntryFactory.create_batch(2, players=[user.player])

    response = client.get(f"/me/entries?eventId={entry.event_id}", user=user)

    assert [item["id"] for item in response.json["items"]] == [str(entry.id)]


def test_received_invite_names_the_inviter_and_event(client):
    user = UserFactory()
    entry = create_submitted_entry(UserFactory(display_name="Lena Vogt"), user)

    [invite] = client.get("/me/invites", user=user).json["items"]

    assert (invite["inviter"]["name"], invite["entry"]["eventName"]) == ("Lena Vogt", entry.category.event.name)


@pytest.mark.parametrize("path", ["/me/entries", "/me/invites", "/me/todos"])
def test_query_count_is_independent_of_row_count(client, record_queries, path):
    user = UserFactory()
    query_counts = []

    for _ in range(2):
        create_submitted_entry(user, *UserFactory.create_batch(2))
        create_submitted_entry(UserFactory(), user)
        with record_queries() as statements:
            client.get(path, user=user)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
