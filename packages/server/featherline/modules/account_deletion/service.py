from functools import partial
from uuid import UUID

from sqlalchemy import delete, select, update

from featherline.core.clock import get_current_time
from featherline.core.database import db, run_after_commit
from featherline.core.jobs import enqueue_after_commit
from featherline.core.response_cache import delete_cached_responses
from featherline.modules.account_deletion.entries import erase_entry_data
from featherline.modules.account_deletion.staff_roles import erase_staff_roles
from featherline.modules.accounts.hashing import compute_keyed_hash
from featherline.modules.accounts.models import SignInCode, User, UserBlock
from featherline.modules.accounts.tokens import revoke_user_tokens
from featherline.modules.clubs.service import erase_club_data
from featherline.modules.entries.models import Entry, Invite
from featherline.modules.events.locking import lock_events
from featherline.modules.events.models import EventStaff
from featherline.modules.follows.models import EventFollow, PlayerFollow
from featherline.modules.matches.player_events import list_player_event_ids
from featherline.modules.media.models import Upload
from featherline.modules.moderation.models import Flag
from featherline.modules.notifications.models import Notification
from featherline.modules.play_sessions.service import erase_session_data
from featherline.modules.profiles.service import replace_avatar
from featherline.modules.session_reports.service import erase_report_data

ANONYMOUS_PLAYER_NAME = "Anonymous player"


def delete_account(user: User) -> None:
    """Erase the personal data of `user`. The user and player rows stay, so that results and audit records do."""
    # Every other write locks events before users, clubs and sessions.
    event_ids = list_related_event_ids(user)
    lock_events(event_ids)

    erase_club_data(user)
    erase_session_data(user)
    erase_report_data(user)
    erase_entry_data(user)
    erase_staff_roles(user)
    erase_uploads(user)
    erase_credentials(user)
    anonymise_user(user)
    delete_personal_rows(user)

    for event_id in event_ids:
        run_after_commit(partial(delete_cached_responses, str(event_id)))


def list_related_event_ids(user: User) -> set[UUID]:
    invited_event_ids = select(Entry.event_id).join(Invite).where(Invite.invitee_user_id == user.id)
    staffed_event_ids = select(EventStaff.event_id).where(EventStaff.user_id == user.id)
    return {*db.session.scalars(invited_event_ids.union(staffed_event_ids)), *list_player_event_ids([user.player_id])}


def erase_uploads(user: User) -> None:
    """An upload that is still referenced, such as a club's logo, stays."""
    replace_avatar(user, None)
    db.session.execute(update(Upload).where(Upload.owner_user_id == user.id).values(expires_at=get_current_time()))
    enqueue_after_commit("media.delete_unused_uploads")


def erase_credentials(user: User) -> None:
    assert user.email, "user.email is None only after the account has been deleted"
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == compute_keyed_hash(user.email)))
    revoke_user_tokens(user.id)


def anonymise_user(user: User) -> None:
    player = user.player
    player.name = ANONYMOUS_PLAYER_NAME
    player.short_name = player.nationality = player.bio_text = None
    player.anonymised = True
    player.is_searchable = False

    user.email = user.display_name = user.gender = user.birth_year = user.phone = None
    user.is_platform_admin = False
    user.deleted_at = get_current_time()


def delete_personal_rows(user: User) -> None:
    """Runs last: the earlier steps can add notifications, and erasing `email` waits for concurrent inserts."""
    for statement in (
        delete(Notification).where(Notification.user_id == user.id),
        delete(EventFollow).where(EventFollow.user_id == user.id),
        delete(PlayerFollow).where((PlayerFollow.user_id == user.id) | (PlayerFollow.target_id == user.player_id)),
        delete(UserBlock).where((UserBlock.blocker_id == user.id) | (UserBlock.blocked_id == user.id)),
        delete(Flag).where((Flag.reporter_id == user.id) | (Flag.player_id == user.player_id)),
    ):
        db.session.execute(statement)
