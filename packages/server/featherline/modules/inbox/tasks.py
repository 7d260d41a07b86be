from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db
from featherline.core.jobs import schedule_periodic_task
from featherline.core.mail import MailServerError
from featherline.modules.inbox.emails import send_notification_email
from featherline.modules.notifications.models import Notification

MAX_RETRY_AGE = timedelta(days=3)

logger = structlog.get_logger()


@shared_task(name="inbox.send_pending_emails")
def send_pending_emails() -> None:
    """Send each pending email in its own transaction, so that a crash repeats at most one."""
    statement = select(Notification.id).where(Notification.is_email_pending).order_by(Notification.created_at)
    # `send_email` has logged the failure, and the remaining rows stay pending for the next periodic run.
    with suppress(MailServerError):
        for notification_id in db.session.scalars(statement).all():
            send_email_if_pending(notification_id)
            commit_transaction()


def send_email_if_pending(notification_id: UUID) -> None:
    """Skip a row that another worker has locked or already sent."""
    statement = select(Notification).where(Notification.id == notification_id, Notification.is_email_pending)
    notification = db.session.scalar(statement.with_for_update(skip_locked=True))
    if notification is None:
        return

    try:
        send_notification_email(notification)
    except (MailServerError, OperationalError):
        raise
    except Exception as error:
        # A message that is deferred or cannot be rendered must not block the later ones.
        logger.warning("notification_email_failed", notification_id=str(notification_id), exc_info=error)
        if get_current_time() - notification.created_at < MAX_RETRY_AGE:
            return
    notification.is_email_pending = False


schedule_periodic_task("inbox.send_pending_emails", timedelta(minutes=1))
