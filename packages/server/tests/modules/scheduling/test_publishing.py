import pytest
from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.audit.models import AuditAction, AuditRecord
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.players.models import Source
from tests.support.factories import MatchFactory, PlayerFactory, UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.scheduling import build_change, format_timestamp, get_board_match


def create_match_with_user(drawn, **fields):
    user = UserFactory()
    return MatchFactory(category=drawn.category, sides=([user.player], [PlayerFactory()]), **fields), user


def put_match_schedule(client, match, user):
    body = {"scheduledAt": "2099-01-10T15:00:00+01:00", "court": "Court 3"}
    return client.put(f"/organiser/matches/{match.id}/schedule", json=body, user=user)


def test_publish_shows_the_draft_to_the_public(client, schedule, drawn):
    match = drawn.get_match(1, 1)
    schedule.change_draft(build_change(match, "10:00", "Court 2"))

    board = schedule.publish_draft().json

    public_match = client.get(f"/matches/{match.id}").json
    assert (public_match["scheduledAt"], public_match["court"]) == (format_timestamp("10:00"), "Court 2")
    assert board["summary"]["unpublishedChangeCount"] == 0


def test_publish_notifies_only_the_affected_players(schedule, drawn):
    (moved_match, moved_user), (kept_match, kept_user) = create_match_with_user(drawn), create_match_with_user(drawn)
    schedule.change_draft(build_change(moved_match, "10:00"), build_change(kept_match, "11:00"))
    schedule.publish_draft()

    schedule.change_draft(build_change(moved_match, "12:00"))
    schedule.publish_draft()

    assert list_notification_kinds(kept_user) == [NotificationKind.SCHEDULE_PUBLISHED]
    assert list_notification_kinds(moved_user)[1:] == [NotificationKind.MATCH_RESCHEDULED]


def test_match_of_a_draft_draw_notifies_nobody(schedule, drawn):
    match, user = create_match_with_user(drawn, is_published=False)
    schedule.change_draft(build_change(match, "10:00"))

    schedule.publish_draft()

    assert list_notification_kinds(user) == []


def test_repeated_publish_is_audited_once(schedule, drawn):
    schedule.change_draft(build_change(drawn.get_match(1, 1), "10:00"))

    schedule.publish_draft()
    schedule.publish_draft()

    statement = select(AuditRecord.details).where(AuditRecord.action == AuditAction.SCHEDULE_PUBLISHED)
    assert db.session.scalars(statement).all() == [{"matchCount": 1}]


def test_publish_skips_a_match_that_has_started_since_the_change(schedule, drawn):
    match = drawn.get_match(1, 1)
    schedule.change_draft(build_change(match, "10:00"))
    drawn.start_match(match)

    assert get_board_match(schedule.publish_draft().json, match)["scheduledAt"] is None


def test_direct_change_takes_effect_at_once_and_replaces_the_draft(client, schedule, drawn, socket_events):
    match = drawn.get_match(1, 1)
    schedule.change_draft(build_change(match, "10:00"))
    socket_events.clear()

    response = put_match_schedule(client, match, drawn.organiser)

    assert (response.json["scheduledAt"], response.json["court"]) == (format_timestamp("14:00"), "Court 3")
    assert [event.name for event in socket_events] == ["event:update"]
    assert schedule.get_board()["summary"]["unpublishedChangeCount"] == 0


@pytest.mark.parametrize(("source", "is_staff"), [(Source.PLATFORM, False), (Source.BWF, True)])
def test_direct_change_needs_an_organiser_of_a_platform_event(client, drawn, source, is_staff):
    drawn.category.event.source = source
    user = drawn.organiser if is_staff else UserFactory()

    assert put_match_schedule(client, drawn.get_match(1, 1), user).status_code == 403
