from uuid import UUID

from sqlalchemy import update

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.notifications.models import Notification


def mark_notifications_read(user_id: UUID, notification_id: UUID | None = None) -> None:
    """Mark one of the user's notifications as read, or all of them when `notification_id` is `None`."""
    statement = update(Notification).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    db.session.execute(statement.values(read_at=get_current_time()))
