from datetime import timedelta

from featherline.core.clock import get_current_time
from featherline.modules.clubs.applications import create_application
from featherline.modules.clubs.service import set_logo
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.play_sessions.attendance import add_guest
from featherline.modules.profiles.service import replace_avatar
from tests.support.clubs import create_club
from tests.support.factories import MatchFactory, PlayerFactory, UserFactory
from tests.support.media import create_upload_url
from tests.support.moderation import create_photo_report, flag_subject
from tests.support.notifications import list_notification_kinds
from tests.support.play_sessions import create_attendee, create_session, get_host
from tests.support.results import A_WINS


def flag_and_resolve(client, admin, subject, action="remove"):
    flag_subject(subject)
    assert client.post(f"/admin/flagged-subjects/{subject.id}/{action}", user=admin).status_code == 204
    assert client.get("/admin/flagged-subjects", user=admin).json["items"] == []


def test_dismissal_keeps_the_content(client, admin):
    club = create_club()

    flag_and_resolve(client, admin, club, "dismiss")

    assert client.get(f"/clubs/{club.id}").status_code == 200


def test_content_without_an_open_flag_cannot_be_removed(client, admin):
    assert client.post(f"/admin/flagged-subjects/{create_club().id}/remove", user=admin).status_code == 404


def test_removed_report_loses_its_photos(client, admin):
    play_session = create_session()
    report = create_photo_report(play_session)
    [photo_url] = report.photo_urls

    flag_and_resolve(client, admin, report)

    assert client.get(f"/sessions/{play_session.id}/reports").json["items"] == []
    assert client.get(photo_url).status_code == 404


def test_removed_session_is_redacted_and_cancelled(client, admin):
    play_session = create_session(levelNote="Spam", feeNote="Spam", title="Spam", venue="Spam", lat=51.4, lng=-2.6)
    attendee = create_attendee(play_session)
    add_guest(play_session.id, "Spam")
    create_photo_report(play_session)

    flag_and_resolve(client, admin, play_session)

    response = client.get(f"/sessions/{play_session.id}")
    assert "Spam" not in response.text
    assert (response.json["status"], response.json["lat"]) == ("cancelled", None)
    assert client.get(f"/sessions/{play_session.id}/reports").json["items"] == []
    assert list_notification_kinds(attendee) == [NotificationKind.SESSION_CANCELLED]


def test_removed_past_session_keeps_its_results(client, admin):
    play_session = create_session(start_at=get_current_time() - timedelta(days=1))
    host, winner = get_host(play_session), create_attendee(play_session)
    body = {"discipline": "MS", "sideA": [winner.player_id], "sideB": [host.player_id], "games": A_WINS}
    client.post(f"/sessions/{play_session.id}/matches", user=host, json=body)

    flag_and_resolve(client, admin, play_session)

    assert client.get(f"/players/{winner.player_id}/career-stats").json["totals"]["won"] == 1


def test_removed_club_is_deleted_with_its_logo_and_memberships(client, admin):
    member = UserFactory()
    club, logo_url = create_club(member), create_upload_url(member)
    club_path = f"/clubs/{club.id}"
    set_logo(club, member, logo_url)
    create_application(club.id, UserFactory(), None)

    flag_and_resolve(client, admin, club)

    assert [client.get(path).status_code for path in (club_path, logo_url)] == [404, 404]
    assert (member.club_id, member.club_name) == (None, None)
    assert list_notification_kinds(member) == [NotificationKind.CLUB_MEMBER_REMOVED]


def test_removed_profile_loses_its_name_and_avatar_in_cached_responses(client, admin):
    user = UserFactory()
    avatar_url = create_upload_url(user)
    replace_avatar(user, avatar_url)
    matches_path = f"/events/{MatchFactory(sides=([user.player], [PlayerFactory()])).event_id}/matches"
    client.get(matches_path)

    flag_and_resolve(client, admin, user.player)

    [player] = client.get(matches_path).json["items"][0]["sideA"]
    assert (player["name"], player["avatarUrl"], user.display_name) == ("Unnamed player", None, None)
    assert client.get(avatar_url).status_code == 404


def test_removed_name_only_player_loses_the_typed_club(client, admin):
    player = PlayerFactory(club_name="Spam")

    flag_and_resolve(client, admin, player)

    assert (player.name, player.club_name) == ("Unnamed player", None)
