"""Who belongs to a club and who administers it."""

from uuid import UUID

from sqlalchemy import delete, select, update

from featherline.core.clock import get_current_time
from featherline.core.database import db, lock_or_404
from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.clubs.models import (
    IS_APPLICATION_PENDING,
    Club,
    ClubAdmin,
    ClubApplication,
    ClubApplicationStatus,
)
from featherline.modules.clubs.permissions import list_admin_ids
from featherline.modules.clubs.win_counts import recount_wins
from featherline.modules.matches.player_events import lock_player_events
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users


def lock_membership(user: User, club_id: UUID | None) -> None:
    """Lock what moving `user` to `club_id` changes. The order (events, user, clubs by id) prevents deadlocks."""
    lock_player_events([user.player_id])
    lock_or_404(User, user.id)
    for locked_club_id in sorted(filter(None, {user.club_id, club_id})):
        lock_or_404(Club, locked_club_id)


def set_user_club(user: User, club: Club | None) -> None:
    """The one way to change a membership. The caller holds `lock_membership`."""
    previous_club_id = user.club_id
    user.club_id = club.id if club else None
    user.club_joined_at = get_current_time() if club else None
    user.player.club_name = club.name if club else None
    db.session.execute(delete(ClubAdmin).where(ClubAdmin.user_id == user.id))

    changed_club_ids = list(filter(None, [previous_club_id, user.club_id]))
    recount_wins(changed_club_ids)
    for club_id in changed_club_ids:
        ensure_admin(club_id, user)


def ensure_admin(club_id: UUID, moved_user: User) -> None:
    """A club with members always has an admin: the longest-standing member takes over."""
    if list_admin_ids(club_id):
        return

    members = select(User.id).where(User.club_id == club_id).order_by(User.club_joined_at, User.id)
    successor_id = db.session.scalar(members.limit(1))
    if successor_id is None:
        reject_pending_applications(club_id)
    else:
        db.session.add(ClubAdmin(club_id=club_id, user_id=successor_id))
        notify_users({successor_id} - {moved_user.id}, NotificationKind.CLUB_ADMIN_APPOINTED, club_id=club_id)


def reject_pending_applications(club_id: UUID) -> None:
    applicant_ids = db.session.scalars(
        update(ClubApplication)
        .where(ClubApplication.club_id == club_id, IS_APPLICATION_PENDING)
        .values(status=ClubApplicationStatus.REJECTED, decided_at=get_current_time())
        .returning(ClubApplication.user_id)
    )
    notify_users(applicant_ids, NotificationKind.CLUB_APPLICATION_REJECTED, club_id=club_id)


def move_user(user: User, club: Club | None) -> None:
    """Apply the user's own choice, and notify the previous club's admins. The caller holds `lock_membership`."""
    previous_club_id = user.club_id
    set_user_club(user, club)
    if previous_club_id:
        kind = NotificationKind.CLUB_MEMBER_LEFT
        notify_users(list_admin_ids(previous_club_id), kind, club_id=previous_club_id, actor_player_id=user.player_id)


def leave_club(club_id: UUID, user: User) -> None:
    lock_membership(user, club_id)
    if user.club_id == club_id:
        move_user(user, None)


def remove_member(club_id: UUID, member: User) -> None:
    lock_membership(member, club_id)
    require_membership(club_id, member)

    set_user_club(member, None)
    notify_users([member.id], NotificationKind.CLUB_MEMBER_REMOVED, club_id=club_id)


def appoint_admin(club_id: UUID, member: User) -> None:
    lock_or_404(Club, club_id)
    require_membership(club_id, member)

    if member.id not in list_admin_ids(club_id):
        db.session.add(ClubAdmin(club_id=club_id, user_id=member.id))
        notify_users([member.id], NotificationKind.CLUB_ADMIN_APPOINTED, club_id=club_id)


def require_membership(club_id: UUID, user: User) -> None:
    if user.club_id != club_id:
        raise ConflictError("not_a_member", "This player isn’t a member of the club")
