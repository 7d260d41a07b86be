from uuid import UUID

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.core.errors import NotFoundError
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.inbox.rendering import SELECT_NOTIFICATION_ROWS, render_notification
from featherline.modules.inbox.schemas import NotificationPage, NotificationResponse
from featherline.modules.notifications.models import Notification


def list_notifications(user_id: UUID, query: PageQuery) -> NotificationPage:
    statement = SELECT_NOTIFICATION_ROWS.where(Notification.user_id == user_id)
    rows, next_cursor = paginate_rows(statement.order_by(Notification.created_at.desc(), Notification.id.desc()), query)
    return NotificationPage(items=[render_notification(row) for row in rows], next_cursor=next_cursor)


def load_notification(user_id: UUID, notification_id: UUID) -> NotificationResponse:
    statement = SELECT_NOTIFICATION_ROWS.where(Notification.user_id == user_id, Notification.id == notification_id)
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError
    return render_notification(row)


def count_unread_notifications(user_id: UUID) -> int:
    statement = select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    return db.session.scalars(statement).one()
