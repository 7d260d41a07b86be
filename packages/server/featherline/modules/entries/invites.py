"""Creates, closes and removes invites. The caller holds the event's lock, and then calls `refresh_entry_status`."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import ForbiddenError
from featherline.core.realtime import emit_after_commit
from featherline.modules.accounts.models import User
from featherline.modules.accounts.service import has_blocked
from featherline.modules.entries.models import Entry, Invite, InviteStatus
from featherline.modules.entries.schemas import InviteUpdate
from featherline.modules.notifications.models import Notification, NotificationKind
from featherline.modules.notifications.service import notify_users

INVITE_LIFETIME = timedelta(hours=72)

NOTIFICATION_KINDS = {
    InviteStatus.ACCEPTED: NotificationKind.INVITE_ACCEPTED,
    InviteStatus.DECLINED: NotificationKind.INVITE_DECLINED,
    InviteStatus.EXPIRED: NotificationKind.INVITE_EXPIRED,
}


def create_invite(
    entry: Entry, inviter: User, invitee: User, *, is_by_email: bool = False, is_from_organiser: bool = False
) -> Invite:
    """Invite `invitee` to `entry`, which is already flushed, and notify them."""
    if has_blocked(invitee.id, inviter.id):
        raise ForbiddenError(f"You can’t invite {invitee.email if is_by_email else invitee.player.name}")

    invite = Invite(
        id=uuid4(),
        inviter=inviter,
        invitee=invitee,
        is_by_email=is_by_email,
        is_from_organiser=is_from_organiser,
        status=InviteStatus.SENT,
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    entry.invites.append(invite)

    emit_invite_update(invite)
    notify_users(
        [invitee.id],
        NotificationKind.INVITE_RECEIVED,
        by_email=True,
        actor_player_id=inviter.player_id,
        event_id=entry.event_id,
        entry_id=entry.id,
    )
    return invite


def resolve_invite(invite: Invite, status: InviteStatus) -> None:
    """Record that `invite` was accepted, was declined or expired, and notify the inviter and the other members."""
    entry = invite.entry
    invite.status = status
    emit_invite_update(invite)

    member_ids = [] if invite.replaced_player_id else entry.user_ids
    organiser_ids = [invite.inviter.id] if invite.is_from_organiser and not invite.inviter.deleted_at else []
    notify_users(
        {*member_ids, *organiser_ids} - {invite.invitee.id},
        NOTIFICATION_KINDS[status],
        by_email=True,
        actor_player_id=invite.visible_player.id if invite.visible_player else None,
        event_id=entry.event_id,
        entry_id=entry.id,
    )


def remove_invite(invite: Invite) -> None:
    """Delete `invite` and the invitee's notification of it. Clients see an open invite as expired."""
    if invite.status is InviteStatus.SENT:
        invite.status = InviteStatus.EXPIRED
    emit_invite_update(invite)

    db.session.execute(
        delete(Notification).where(
            Notification.user_id == invite.invitee.id,
            Notification.entry_id == invite.entry.id,
            Notification.kind == NotificationKind.INVITE_RECEIVED,
        )
    )
    invite.entry.invites.remove(invite)


def emit_invite_update(invite: Invite) -> None:
    payload = InviteUpdate(invite_id=invite.id, entry_id=invite.entry.id, status=invite.status)
    user_ids = {invite.inviter.id, invite.invitee.id, *invite.entry.user_ids}
    emit_after_commit(payload, [f"user:{user_id}" for user_id in user_ids])
