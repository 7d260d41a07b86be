from collections.abc import Iterable
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from featherline.core.database import db
from featherline.core.jobs import enqueue_after_commit
from featherline.core.realtime import emit_after_commit
from featherline.modules.notifications.models import Notification, NotificationKind
from featherline.modules.notifications.schemas import NotificationCreated


class NotificationSubject(TypedDict, total=False):
    actor_player_id: UUID | None
    event_id: UUID | None
    entry_id: UUID | None
    match_id: UUID | None
    session_id: UUID | None
    club_id: UUID | None


def notify_users(
    user_ids: Iterable[UUID], kind: NotificationKind, *, by_email: bool = False, **subject: Unpack[NotificationSubject]
) -> None:
    """Add an inbox row and a socket event for each user. `by_email` also reaches a closed app."""
    recipient_ids = set(user_ids)
    for user_id in recipient_ids:
        notification = Notification(id=uuid4(), user_id=user_id, kind=kind, is_email_pending=by_email, **subject)
        db.session.add(notification)
        emit_after_commit(NotificationCreated(notification_id=notification.id, kind=kind), [f"user:{user_id}"])

    if by_email and recipient_ids:
        enqueue_after_commit("inbox.send_pending_emails")
