"""One of everything that a route can address, in a state in which each route can succeed."""

from dataclasses import dataclass

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db
from featherline.modules.accounts.hashing import compute_keyed_hash
from featherline.modules.accounts.models import SignInCode
from featherline.modules.accounts.sign_in import CODE_LIFETIME
from featherline.modules.accounts.tokens import issue_token
from featherline.modules.bwf_import.models import BwfImport
from featherline.modules.clubs.applications import create_application
from featherline.modules.clubs.membership import set_user_club
from featherline.modules.play_sessions.attendance import add_attendance
from tests.access.event_scenario import create_inactive_events, create_open_event, create_running_event
from tests.access.roles import ACCOUNT_NAMES, ADMIN, build_personal_data
from tests.support.clubs import create_club
from tests.support.factories import UserFactory
from tests.support.media import create_upload_url
from tests.support.moderation import create_photo_report, flag_subject
from tests.support.notifications import NotificationFactory
from tests.support.play_sessions import create_session


@dataclass(frozen=True)
class Scenario:
    tokens: dict[str, str]
    # Ids, versions and codes, by the name that the permission table uses.
    values: dict[str, object]


def create_scenario(client):
    users = {name: UserFactory(is_platform_admin=name in ADMIN, **build_personal_data(name)) for name in ACCOUNT_NAMES}
    subjects = {
        **{f"{name}_user": user for name, user in users.items()},
        **{f"{name}_player": user.player for name, user in users.items()},
        **create_club_data(users),
        **create_session_data(client, users),
        **create_running_event(client, users),
        **create_open_event(client, users),
        **create_inactive_events(users),
        **create_account_data(client, users),
    }
    values = {name: getattr(subject, "id", subject) for name, subject in subjects.items()}
    client.put(f"/me/follows/player/{values['member_player']}", user=users["stranger"])
    client.put(f"/me/follows/event/{values['event']}", user=users["stranger"])

    tokens = {name: issue_token(user) for name, user in users.items()}
    commit_transaction()
    return Scenario(tokens, values)


def create_club_data(users):
    club = create_club(users["club_admin"])
    set_user_club(users["member"], club)
    return {"club": club, "application": create_application(club.id, users["teammate"], "Hello")}


def create_session_data(client, users):
    host, member = users["host"], users["member"]
    play_session = create_session(host, lat=51.45, lng=-2.58)
    add_attendance(play_session, member.player, allow_waitlist=False)
    body = {"discipline": "MS", "sideA": [host.player_id], "sideB": [member.player_id], "games": [{"a": 21, "b": 9}]}
    match = client.post(f"/sessions/{play_session.id}/matches", user=host, json=body).json

    report = create_photo_report(play_session)
    for subject in (report, member.player):
        flag_subject(subject, users["teammate"])
    return {
        "session": play_session,
        "session_match": match["id"],
        "session_match_version": match["version"],
        "report": report,
    }


def create_account_data(client, users):
    email, code = "new@example.com", "123456"
    hashes = {"email_hash": compute_keyed_hash(email), "code_hash": compute_keyed_hash(email, code)}
    bwf_import = BwfImport(created_by=users["admin"].id, file_count=1)
    db.session.add_all([bwf_import, SignInCode(expires_at=get_current_time() + CODE_LIFETIME, **hashes)])
    return {
        "new_email": email,
        "sign_in_code": code,
        "handoff_code": client.post("/auth/handoff", user=UserFactory()).json["code"],
        "notification": NotificationFactory(user=users["member"]),
        "upload": create_upload_url(users["teammate"]).removeprefix("/media/").removesuffix(".jpg"),
        "bwf_import": bwf_import,
    }
