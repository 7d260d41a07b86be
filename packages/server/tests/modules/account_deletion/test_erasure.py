"""Plants marker values in every personal field, and searches all storage for them after the deletion."""

import re

import pytest

from featherline.core.database import commit_transaction, db
from featherline.modules.accounts.hashing import compute_keyed_hash
from featherline.modules.accounts.models import SignInCode
from featherline.modules.clubs.applications import create_application
from featherline.modules.entries.models import EntryStatus
from featherline.modules.events.models import EventStaff, EventStatus, StaffRole
from featherline.modules.follows.models import FollowTargetType
from featherline.modules.follows.service import follow_target
from featherline.modules.profiles.schemas import UpdateProfileRequest
from featherline.modules.profiles.service import update_profile
from tests.support.clubs import create_club
from tests.support.draws import create_published_draw
from tests.support.factories import EntryFactory, EventFactory, MatchFactory, PlayerFactory, UserFactory
from tests.support.follows import create_follower
from tests.support.media import create_upload_url
from tests.support.moderation import create_photo_report, flag_subject
from tests.support.play_sessions import block_user, create_session
from tests.support.registration import create_submitted_entry
from tests.support.storage_scan import (
    count_rows,
    find_matching_columns,
    find_matching_redis_keys,
    list_media_files,
    list_referencing_columns,
)

EMAIL = "zyxmarker@example.com"
NAME = "Zyxmarker Name"
PRIVATE_DETAILS = {"gender": "other", "birthYear": 1913, "phone": "+44 7700 900987"}
FORM_DATA = {"name": NAME, "club": "Zyxmarker Club", **PRIVATE_DETAILS}
MARKER_PATTERN = re.compile(r'zyxmarker|7700 900987|^1913$|"birthYear": ?1913|^other$|"other"', re.IGNORECASE)

# Every foreign key to `users` or `players` is in one of these two.
DELETED_REFERENCES = {
    "club_admins.user_id",
    "club_applications.user_id",
    "event_follows.user_id",
    "event_staff.user_id",
    "flags.player_id",
    "flags.reporter_id",
    "notifications.user_id",
    "player_follows.target_id",
    "player_follows.user_id",
    "session_reports.author_id",
    "session_tokens.user_id",
    "user_blocks.blocked_id",
    "user_blocks.blocker_id",
}
RETENTION_REASONS = {
    "attendances.player_id": "Only for sessions that have started, and the cancelled ones that the user hosted",
    "audit_records.actor_user_id": "An event's history, which stores ids only",
    "bwf_imports.created_by": "An import job, which holds no personal data",
    "bwf_player_snapshots.player_id": "A BWF player has no account",
    "entry_players.player_id": "Only in published draws and withdrawn entries, with `form_data` erased",
    "invites.invitee_user_id": "A declined invite gives the inviter the to-do to pick another player",
    "invites.inviter_user_id": "The entry's other members still need its invites",
    "invites.replaced_player_id": "The organiser can still replace the player in a published draw",
    "match_players.player_id": "Other players' results stay complete",
    "notifications.actor_player_id": "Another user's notification, rendered with the anonymous name",
    "play_sessions.host_id": "A session holds other players' results",
    "players.owner_user_id": "Guests and name-only players are other people",
    "players.user_id": "Both rows are anonymised",
    "entries.submitted_by": "The entry may have other members or results",
    "uploads.owner_user_id": "Only a club's logo, which belongs to the club",
}


@pytest.fixture
def initial_media_files(app):
    return list_media_files()


@pytest.fixture
def user(client, initial_media_files):
    user = UserFactory(email=EMAIL)
    update_profile(user, UpdateProfileRequest(display_name=NAME, avatar_url=create_upload_url(user), **PRIVATE_DETAILS))
    create_upload_url(user)
    client.post("/auth/code", json={"email": EMAIL})
    client.post("/auth/handoff", user=user)

    create_community_data(user)
    create_tournament_data(client, user)
    commit_transaction()
    return user


def create_community_data(user):
    other_user = UserFactory()
    other_club = create_club(other_user)
    create_club(user)
    create_application(other_club.id, user, "Zyxmarker message")
    create_photo_report(create_session(user), "Zyxmarker report")

    follow_target(user, FollowTargetType.PLAYER, other_user.player_id)
    follow_target(user, FollowTargetType.EVENT, EventFactory().id)
    create_follower(user.player)
    block_user(user, other_user)
    block_user(other_user, user)
    flag_subject(other_club, user, note="Zyxmarker note")
    flag_subject(user.player, note=f"About {NAME}")


def create_tournament_data(client, user):
    db.session.add(EventStaff(event_id=EventFactory().id, user_id=user.id, role=StaffRole.OWNER))
    create_submitted_entry(user, *UserFactory.create_batch(2), formData=FORM_DATA)
    create_submitted_entry(user, formData=FORM_DATA).set_status(EntryStatus.REJECTED)
    create_submitted_entry(UserFactory(), user)

    drawn = create_finished_draw(user)
    client.get(f"/categories/{drawn.category.id}/draws")
    match_without_entry = MatchFactory(finished=True, sides=([user.player], [PlayerFactory()]))
    client.get(f"/events/{match_without_entry.event_id}/matches")


def create_finished_draw(user):
    entry = create_submitted_entry(user, formData=FORM_DATA)
    entry.set_status(EntryStatus.APPROVED)
    entry.category.event.status = EventStatus.IN_PROGRESS
    drawn = create_published_draw(entries=[entry, EntryFactory(category=entry.category)])
    drawn.finish_match(drawn.get_match(1, 1))
    return drawn


def list_columns_that_reference(user):
    columns = list_referencing_columns("users", "players")
    return {str(column) for column in columns if count_rows(column.in_([user.id, user.player_id]))}


def test_every_foreign_key_to_a_user_or_player_has_a_deletion_rule(app):
    columns = list_referencing_columns("users", "players")

    assert set(map(str, columns)) == DELETED_REFERENCES | set(RETENTION_REASONS)


def test_deletion_leaves_only_the_references_that_have_a_retention_reason(client, user):
    assert list_columns_that_reference(user) >= DELETED_REFERENCES

    client.delete("/me", user=user)

    assert list_columns_that_reference(user) <= set(RETENTION_REASONS)


def test_deletion_leaves_no_marker_in_any_column(client, user):
    assert find_matching_columns(MARKER_PATTERN) == {
        *(f"users.{name}" for name in ("email", "display_name", "gender", "birth_year", "phone")),
        "players.name",
        "players.search_text",
        "entry_players.form_data",
        "club_applications.message",
        "session_reports.text",
        "flags.note",
    }

    client.delete("/me", user=user)

    assert find_matching_columns(MARKER_PATTERN) == set()
    assert count_rows(SignInCode.email_hash == compute_keyed_hash(EMAIL)) == 0


def test_deletion_leaves_no_marker_in_redis(client, user):
    assert len(find_matching_redis_keys(MARKER_PATTERN)) == 2

    client.delete("/me", user=user)

    assert find_matching_redis_keys(MARKER_PATTERN) == []


def test_deletion_removes_every_uploaded_file_and_thumbnail(client, user, initial_media_files):
    assert len(list_media_files() - initial_media_files) == 6

    client.delete("/me", user=user)

    assert list_media_files() == initial_media_files


def test_deletion_keeps_the_opponents_statistics(client):
    user = UserFactory()
    opponent_id = create_finished_draw(user).entries[1].player_ids[0]
    expected_stats = client.get(f"/players/{opponent_id}/career-stats").json

    client.delete("/me", user=user)

    assert expected_stats["totals"]["played"] == 1
    assert client.get(f"/players/{opponent_id}/career-stats").json == expected_stats


def test_cached_match_list_shows_an_anonymous_player_with_the_same_scores(client):
    user = UserFactory()
    path = f"/events/{create_finished_draw(user).category.event_id}/matches"
    [original_match] = client.get(path).json["items"]

    client.delete("/me", user=user)

    [match] = client.get(path).json["items"]
    names = {player["id"]: player["name"] for player in match["sideA"] + match["sideB"]}
    assert (names[str(user.player_id)], match["games"]) == ("Anonymous player", original_match["games"])
