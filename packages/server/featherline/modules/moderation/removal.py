"""Removes flagged content. Other people's results are never removed with it."""

from sqlalchemy import select

from featherline.core.database import db, lock_or_404
from featherline.modules.accounts.models import User
from featherline.modules.clubs.models import Club
from featherline.modules.clubs.service import lock_member_events
from featherline.modules.matches.player_events import lock_player_events
from featherline.modules.media.references import release_upload
from featherline.modules.moderation.models import FlagSubject
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.modules.play_sessions.locking import emit_session_update, lock_session
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.play_sessions.service import cancel_session
from featherline.modules.players.models import Player
from featherline.modules.session_reports.models import SessionReport
from featherline.modules.session_reports.service import delete_report, delete_reports

REMOVED_PLAYER_NAME = "Unnamed player"
REMOVED_SESSION_TITLE = "Removed session"
REMOVED_SESSION_VENUE = "Removed by a moderator"


def remove_content(subject: FlagSubject) -> None:
    match subject:
        case SessionReport():
            delete_report(subject.id)
        case PlaySession():
            redact_session(subject)
        case Club():
            delete_club(subject)
        case Player():
            redact_profile(subject)


def redact_session(play_session: PlaySession) -> None:
    """The row stays for its matches. The host cannot edit it again, because it has ended or is cancelled."""
    lock_session(play_session.id, allow_cancelled=True)
    play_session.title = REMOVED_SESSION_TITLE
    play_session.venue = REMOVED_SESSION_VENUE
    play_session.level_note = play_session.fee_note = ""
    play_session.lat = play_session.lng = None
    for attendance in play_session.attendances:
        if attendance.is_guest:
            attendance.player.name = REMOVED_PLAYER_NAME
    delete_reports(SessionReport.session_id == play_session.id)

    if not play_session.has_ended:
        cancel_session(play_session.id)
    emit_session_update(play_session)


def delete_club(club: Club) -> None:
    members = select(User).where(User.club_id == club.id).order_by(User.id)
    # The order of `lock_membership`, and then the events of a member who joined in between.
    lock_member_events(club.id)
    db.session.execute(members.with_for_update(key_share=True, of=User))
    lock_or_404(Club, club.id)
    lock_member_events(club.id)

    for member in db.session.scalars(members).all():
        member.club_id = member.club_joined_at = member.player.club_name = None
        notify_users([member.id], NotificationKind.CLUB_MEMBER_REMOVED)
    if club.logo_url:
        release_upload(club.logo_url)
    db.session.delete(club)


def redact_profile(player: Player) -> None:
    """An account holder can then choose a new name and photo."""
    lock_player_events([player.id])
    user = lock_or_404(User, player.user_id) if player.user_id else None
    if lock_or_404(Player, player.id).anonymised:
        return

    if player.avatar_url:
        release_upload(player.avatar_url)
    player.name = REMOVED_PLAYER_NAME
    player.avatar_url = None
    player.is_searchable = False
    if user:
        user.display_name = None
    else:
        # Without an account, `club_name` is free text that an organiser typed.
        player.club_name = None
