from datetime import UTC, datetime

import pytest

from featherline.modules.entries.models import EntryStatus
from featherline.modules.inbox.templates import MESSAGE_TEMPLATES
from featherline.modules.notifications.models import NotificationKind
from tests.support.factories import EntryFactory, MatchFactory, PlayerFactory, UserFactory
from tests.support.notifications import NotificationFactory


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def render_notification(client, user):
    def create_and_fetch(kind, **subject_ids):
        notification = NotificationFactory(user=user, kind=kind, event_id=None, **subject_ids)
        return client.get(f"/me/notifications/{notification.id}", user=user).json

    return create_and_fetch


def get_unread_count(client, user):
    return client.get("/me/notifications/unread-count", user=user).json["unreadCount"]


def test_every_kind_has_template():
    assert set(MESSAGE_TEMPLATES) == set(NotificationKind)


def test_inbox_renders_every_kind_with_one_query(client, user, record_queries):
    for kind in NotificationKind:
        NotificationFactory(user=user, kind=kind)

    with record_queries() as statements:
        items = client.get("/me/notifications", user=user).json["items"]

    assert {item["kind"] for item in items if item["title"] and item["body"]} == set(NotificationKind)
    assert len([statement for statement in statements if "events" in statement]) == 1


def test_rejection_includes_reason(render_notification):
    entry = EntryFactory(
        status=EntryStatus.REJECTED, status_reason="Over {35} only", category__name="MS A", category__event__name="Cup"
    )

    body = render_notification(NotificationKind.ENTRY_REJECTED, entry_id=entry.id)["body"]

    assert body == "The organiser didn’t accept your entry for MS A at Cup. Reason: Over {35} only"


def test_rejection_omits_reason_of_later_approval(render_notification):
    entry = EntryFactory(status=EntryStatus.APPROVED, status_reason="Fee received")

    assert "Fee received" not in render_notification(NotificationKind.ENTRY_REJECTED, entry_id=entry.id)["body"]


def test_match_call_names_court(render_notification):
    match = MatchFactory(court="Court 3")

    assert render_notification(NotificationKind.MATCH_CALLED, match_id=match.id)["title"] == "Go to Court 3"


def test_rescheduled_time_is_in_event_time_zone(render_notification):
    match = MatchFactory(
        scheduled_at=datetime(2027, 1, 8, 23, 30, tzinfo=UTC),
        court="Court 2",
        category__event__time_zone="Australia/Sydney",
    )

    body = render_notification(NotificationKind.MATCH_RESCHEDULED, match_id=match.id)["body"]

    assert body.endswith("now Sat 9 Jan at 10:30, Court 2.")


def test_parent_ids_are_derived_from_match(render_notification):
    match = MatchFactory()

    item = render_notification(NotificationKind.MATCH_CALLED, match_id=match.id)

    assert (item["eventId"], item["categoryId"]) == (str(match.event_id), str(match.category_id))


def test_actor_name_is_rendered_at_read_time(client, user):
    actor = PlayerFactory(name="Theo Marsh")
    NotificationFactory(user=user, kind=NotificationKind.INVITE_ACCEPTED, actor_player_id=actor.id)
    actor.name = "Anonymous player"

    [item] = client.get("/me/notifications", user=user).json["items"]

    assert item["title"] == "Anonymous player accepted the invite"


def test_inbox_pages_own_notifications_newest_first(client, user):
    older, newer = NotificationFactory.create_batch(2, user=user)
    NotificationFactory()

    first_page = client.get("/me/notifications?limit=1", user=user).json
    second_page = client.get(f"/me/notifications?cursor={first_page['nextCursor']}", user=user).json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [str(newer.id), str(older.id)]


def test_marking_one_read_leaves_others_unread(client, user):
    notification, *_ = NotificationFactory.create_batch(3, user=user)

    client.post(f"/me/notifications/{notification.id}/read", user=user)

    assert get_unread_count(client, user) == 2


def test_marking_all_read_affects_only_current_user(client, user):
    other_user = UserFactory()
    for recipient in (user, user, other_user):
        NotificationFactory(user=recipient)

    client.post("/me/notifications/read", user=user)

    assert [get_unread_count(client, recipient) for recipient in (user, other_user)] == [0, 1]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read")])
def test_notification_of_other_user_returns_404(client, user, method, suffix):
    path = f"/me/notifications/{NotificationFactory().id}{suffix}"

    assert client.open(path, method=method, user=user).status_code == 404
