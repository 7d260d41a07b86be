"""Each test checks the outcome that the preview announces, and that the deletion then has it."""

from datetime import timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.entries.models import EntryStatus, InviteStatus
from featherline.modules.events.models import Event, EventStatus, StaffRole
from featherline.modules.notifications.models import NotificationKind
from tests.support.draws import create_draft_draw, create_published_draw
from tests.support.factories import CategoryFactory, EntryFactory, EventFactory, UserFactory, create_staff_user
from tests.support.notifications import list_notification_kinds
from tests.support.play_sessions import create_attendee, create_session, get_host
from tests.support.registration import create_submitted_entry
from tests.support.storage_scan import count_rows


def preview_and_delete(client, user):
    """Delete the account, and return the outcomes that its preview listed."""
    preview = client.get("/me/deletion-preview", user=user).json
    assert client.delete("/me", user=user).status_code == 204
    db.session.expire_all()
    return [effect["outcome"] for effects in preview.values() for effect in effects]


def get_staff_roles(event):
    return {staff.user: staff.role for staff in event.staff}


def test_event_passes_to_the_longest_standing_co_organiser(client):
    event = EventFactory()
    owner, scorer = create_staff_user(event, StaffRole.OWNER), create_staff_user(event, StaffRole.SCORER)
    successor, organiser = create_staff_user(event), create_staff_user(event)

    assert preview_and_delete(client, owner) == ["event_transferred"]
    assert get_staff_roles(event) == {scorer: "scorer", successor: "owner", organiser: "organiser"}
    assert event.status is EventStatus.REGISTRATION_OPEN


def test_preview_names_the_event_and_its_successor(client):
    event = EventFactory(name="Winter Open")
    owner, successor = create_staff_user(event, StaffRole.OWNER), create_staff_user(event)

    [effect] = client.get("/me/deletion-preview", user=owner).json["events"]

    assert effect["name"] == "Winter Open"
    assert effect["description"] == f"Your co-organiser {successor.email} will become its owner."


@pytest.mark.parametrize(
    ("status", "expected_status"), [("registration_open", "registration_closed"), ("finished", "finished")]
)
def test_event_without_a_co_organiser_stays_readable_with_registration_closed(client, status, expected_status):
    event = EventFactory(status=EventStatus(status))

    assert preview_and_delete(client, create_staff_user(event, StaffRole.OWNER)) == ["event_ownerless"]
    assert client.get(f"/events/{event.id}").json["status"] == expected_status


def test_draft_without_a_co_organiser_is_deleted(client):
    drawn = create_draft_draw(event__status=EventStatus.DRAFT)
    event_id = drawn.category.event_id
    drawn.category.event.staff[0].role = StaffRole.OWNER
    EntryFactory(category=drawn.category, players=[drawn.organiser.player])

    assert sorted(preview_and_delete(client, drawn.organiser)) == ["entry_withdrawn", "event_deleted"]
    assert count_rows(Event.id == event_id) == 0


def test_co_organiser_only_loses_their_role(client):
    event = EventFactory()
    owner = create_staff_user(event, StaffRole.OWNER)

    assert preview_and_delete(client, create_staff_user(event)) == ["staff_role_removed"]
    assert get_staff_roles(event) == {owner: "owner"}


def test_concurrent_deletion_of_owner_and_successor_leaves_the_event_ownerless(client):
    event = EventFactory()
    users = [create_staff_user(event, StaffRole.OWNER), create_staff_user(event)]

    client.send_concurrently([("DELETE", "/me", user, None) for user in users])

    assert (event.staff, event.status) == ([], EventStatus.REGISTRATION_CLOSED)


def test_entry_without_other_members_is_withdrawn_with_its_invites(client):
    user = UserFactory()
    entry = create_submitted_entry(user, UserFactory())

    assert preview_and_delete(client, user) == ["entry_withdrawn"]
    assert (entry.status, entry.invites) == (EntryStatus.WITHDRAWN, [])


def test_partner_keeps_the_entry_and_can_pick_another_player(client):
    user, partner = UserFactory.create_batch(2)
    entry = create_submitted_entry(user, partner, accepted_by=[partner])

    assert preview_and_delete(client, user) == ["entry_left"]
    assert (entry.status, entry.player_ids) == (EntryStatus.PENDING_PARTNER, [partner.player_id])
    assert list_notification_kinds(partner)[-1] is NotificationKind.ENTRY_MEMBER_LEFT
    assert client.get(f"/entries/{entry.id}", user=partner).json["maxInviteeCount"] == 1


def test_open_invite_is_declined(client):
    user = UserFactory()
    entry = create_submitted_entry(UserFactory(), user)

    preview_and_delete(client, user)

    assert [invite.status for invite in entry.invites] == [InviteStatus.DECLINED]


def test_entry_in_a_published_draw_stays(client):
    user, category = UserFactory(), CategoryFactory(event__status=EventStatus.IN_PROGRESS)
    entry = EntryFactory(category=category, players=[user.player])
    create_published_draw(entries=[entry, EntryFactory(category=category)])

    assert preview_and_delete(client, user) == ["entry_anonymised"]
    assert (entry.status, entry.player_ids) == (EntryStatus.APPROVED, [user.player_id])


def test_unstarted_hosted_session_is_cancelled(client):
    play_session = create_session()
    attendee = create_attendee(play_session)

    assert preview_and_delete(client, get_host(play_session)) == ["session_cancelled"]
    assert client.get(f"/sessions/{play_session.id}").json["status"] == "cancelled"
    assert list_notification_kinds(attendee) == [NotificationKind.SESSION_CANCELLED]


def test_started_hosted_session_continues(client):
    play_session = create_session(start_at=get_current_time() - timedelta(hours=1))

    assert preview_and_delete(client, get_host(play_session)) == []
    assert client.get(f"/sessions/{play_session.id}").json["status"] == "open"


def test_future_attendance_passes_to_the_waitlist(client):
    play_session = create_session(capacity=2)
    user, waitlisted_user = create_attendee(play_session), create_attendee(play_session)

    assert preview_and_delete(client, user) == ["session_left"]
    assert [attendance.user_id for attendance in play_session.attendees] == [play_session.host_id, waitlisted_user.id]
